import { booksOf, magnitude, type PlayerBooks } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { AmountPad, useTypedAmount } from '@/ui/amount-pad';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { dotted } from '@/ui/words';

let gameToCount: string | null = null;

/** Makes Settle-up open on the keypad, but only on the device whose host asked for it. */
export function countChipsNext(gameId: string | null): void {
  gameToCount = gameId;
}

export function shouldCountChips(gameId: string): boolean {
  return gameToCount === gameId;
}

interface CountSheetProps {
  readonly uncounted: readonly PlayerBooks[];
  readonly onClose: () => void;
}

/** Takes each missing cash-out in turn. */
export function CountSheet({ uncounted, onClose }: CountSheetProps): ReactElement | null {
  const [skippedIds, setSkippedIds] = useState<readonly string[]>([]);
  const [player, next] = [
    ...uncounted.filter(({ seat }) => !skippedIds.includes(seat.id)),
    ...skippedIds.flatMap((id) => uncounted.filter(({ seat }) => seat.id === id)),
  ];
  if (!player) return null;
  const seatId = player.seat.id;
  const skip = (): void => setSkippedIds([...skippedIds.filter((id) => id !== seatId), seatId]);
  return (
    <PlayerCount
      key={seatId}
      player={player}
      after={uncounted.length - 1}
      onSkip={next && skip}
      onClose={onClose}
    />
  );
}

interface PlayerCountProps {
  readonly player: PlayerBooks;
  /** How many others are still to count. */
  readonly after: number;
  readonly onSkip: (() => void) | undefined;
  readonly onClose: () => void;
}

function PlayerCount({ player, after, onSkip, onClose }: PlayerCountProps): ReactElement {
  const { game, nameOf, money, attempt } = useCurrentGame();
  const { onTable } = booksOf(game);
  const seatId = player.seat.id;
  const typed = useTypedAmount(game.currency, after === 0 && onTable > 0 ? onTable : null);
  const save = (): Promise<boolean> =>
    typed.submit((amount) => attempt({ type: 'cashOut', seatId, amount, playsOn: false }));
  return (
    <Sheet
      title={`Cash out ${nameOf(seatId)}`}
      subtitle={dotted(
        `${money(player.moneyIn)} in`,
        after === 0 ? 'last to count' : `${after} more to count`,
      )}
      onClose={onClose}
      footer={
        <Row>
          {onSkip && <Button label="Skip" onPress={onSkip} />}
          <Button grow kind="gold" label={after === 0 ? 'Save' : 'Save and next'} onPress={save} />
        </Row>
      }
    >
      <AmountPad
        label="Cash-out"
        typed={typed}
        hint={`${onTable < 0 ? 'Over the pot by' : 'Left to count:'} ${money(magnitude(onTable))}`}
        onEnter={save}
      />
    </Sheet>
  );
}
