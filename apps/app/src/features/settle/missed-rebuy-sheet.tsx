import { booksOf, refuse } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { PersonChoice } from '@/features/game/person-choice';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { useSave } from '@/ui/use-save';

const NOBODY = refuse('invalid', 'Choose who rebought.');

export function MissedRebuySheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { game, money, attempt } = useCurrentGame();
  const [seatId, setSeatId] = useState<string | null>(null);
  const { error, run } = useSave();
  const save = async (): Promise<unknown> =>
    (await run(() =>
      seatId === null ? NOBODY : attempt({ type: 'missedRebuy', seatId, amount: game.buyIn }),
    )) && onClose();
  return (
    <Sheet
      title={`Missed rebuy of ${money(game.buyIn)}`}
      subtitle="Their cash-out stays as it is"
      onClose={onClose}
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          <Button kind="gold" label="Save rebuy" onPress={save} />
        </>
      }
    >
      <PersonChoice
        label="Who rebought"
        seatIds={booksOf(game).players.map(({ seat }) => seat.id)}
        value={seatId}
        onChange={setSeatId}
      />
    </Sheet>
  );
}
