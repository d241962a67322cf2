import { distinctNames, FORMER_PLAYER } from '@homepoker/core';
import Crown from 'lucide-react-native/icons/crown';
import { type ReactElement, useState } from 'react';
import { useTable } from '@/data/home';
import { useApiMutation } from '@/data/queries';
import { useSync } from '@/data/session';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { ChipChoice } from '@/ui/choices';
import { Labelled } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { count } from '@/ui/words';
import type { ClosableProps, MenuItem } from './menu-item';

function HandOverSheet({ onClose }: ClosableProps): ReactElement {
  const { game } = useCurrentGame();
  const seated = game.seats.flatMap(({ userId: id, name }) =>
    id === null || name === FORMER_PLAYER ? [] : { id, name },
  );
  const people = (useTable(game.tableId)?.members ?? seated).filter(({ id }) => id !== game.hostId);
  const names = distinctNames(people);
  const [userId, setUserId] = useState<string | null>(null);
  const handOver = useApiMutation('PUT /api/games/:gameId/host', onClose);
  const isOffline = useSync(({ connection }) => connection === 'offline');
  const unsent = useSync(
    ({ unsent: all }) => all.filter(({ gameId }) => gameId === game.id).length,
  );
  return (
    <Sheet
      title="Hand over the game"
      subtitle="Only the new host can hand it back"
      onClose={onClose}
      footer={
        <Button
          kind="gold"
          label={userId === null ? 'Hand over' : `Make ${names.get(userId)} the host`}
          disabled={userId === null || isOffline || unsent > 0}
          busy={handOver.isPending}
          onPress={() =>
            userId && handOver.mutate({ params: { gameId: game.id }, body: { userId } })
          }
        />
      }
    >
      {people.length === 0 ? (
        <Text tone="muted">
          A host needs an account, and nobody else here has one. Invite them first.
        </Text>
      ) : (
        <Labelled label="New host" error={handOver.error?.message}>
          <ChipChoice
            label="New host"
            options={[...names].map(([value, label]) => ({ value, label }))}
            value={userId}
            onChange={setUserId}
          />
        </Labelled>
      )}
      {(isOffline || unsent > 0) && (
        <Notice
          tone="pending"
          title="Handing over needs a connection"
          detail={
            unsent > 0 ? `${count(unsent, 'entry', 'entries')} must be sent first.` : undefined
          }
        />
      )}
    </Sheet>
  );
}

export const handOverItem: MenuItem = {
  title: 'Hand over',
  detail: 'Let another member keep the score',
  icon: Crown,
  isOffered: ({ isHost }) => isHost,
  Sheet: HandOverSheet,
};
