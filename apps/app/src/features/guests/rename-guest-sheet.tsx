import { findSeat, type Game, nameFault } from '@homepoker/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTable } from '@/data/home';
import { useApiMutation } from '@/data/queries';
import type { ClosableProps, MenuItem } from '@/features/game-menu/menu-item';
import { useCurrentGame } from '@/features/game/current-game';
import { PersonChoice } from '@/features/game/person-choice';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { FormField } from '@/ui/form-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

function guestSeatIds({ seats }: Game): string[] {
  return seats.flatMap(({ id, userId }) => (userId === null ? id : []));
}

function RenameGuestSheet({ onClose }: ClosableProps): ReactElement {
  const { game } = useCurrentGame();
  const table = useTable(game.tableId);
  const [seatId, setSeatId] = useState<string | null>(null);
  const rename = useApiMutation('PATCH /api/games/:gameId/seats/:seatId', onClose);
  const { control, handleSubmit, reset } = useForm({ defaultValues: { name: '' } });
  const save = (): void =>
    void handleSubmit((body) => {
      if (seatId !== null) rename.mutate({ params: { gameId: game.id, seatId }, body });
    })();
  if (table && table.hostId !== game.hostId) {
    return (
      <Sheet title="Rename a guest" onClose={onClose}>
        <Text tone="muted">{`These guests are on the roster of ${table.name}. Ask its host to rename one.`}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Rename a guest"
      onClose={onClose}
      footer={
        <Button
          kind="gold"
          label="Save name"
          disabled={seatId === null}
          busy={rename.isPending}
          onPress={save}
        />
      }
    >
      <PersonChoice
        label="Guest"
        seatIds={guestSeatIds(game)}
        value={seatId}
        onChange={(id) => {
          setSeatId(id);
          reset({ name: findSeat(game, id)?.name });
        }}
      />
      {seatId !== null && (
        <FormField
          control={control}
          name="name"
          check={nameFault}
          label="New name"
          hint={game.tableId === null ? undefined : 'It changes in all their games.'}
          autoCapitalize="words"
          onSubmitEditing={save}
        />
      )}
      <ErrorText>{rename.error?.message}</ErrorText>
    </Sheet>
  );
}

export const renameGuestItem: MenuItem = {
  title: 'Rename a guest',
  detail: 'Mend a mistyped name',
  icon: Pencil,
  isOffered: ({ game, isHost }) => isHost && guestSeatIds(game).length > 0,
  Sheet: RenameGuestSheet,
};
