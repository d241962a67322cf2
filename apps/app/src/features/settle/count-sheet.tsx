import { booksOf, magnitude, type PlayerBooks } from '@homepoker/core';
import { type ReactElement, useRef, useState } from 'react';
import { CountPad } from '@/features/chip-count/count-pad';
import { useCount } from '@/features/chip-count/use-count';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { dotted } from '@/ui/words';

// Longer than a keyboard waits before it repeats a held key.
const PAUSE_BEFORE_OFFER_MS = 800;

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
  const typed = useCount(game, after === 0);
  const save = (): Promise<boolean> =>
    typed.submit((counted) => attempt({ type: 'cashOut', seatId, ...counted, playsOn: false }));
  // Enter, doubled or held down on the player before, must not take the offered amount unseen.
  const [shownAt] = useState(Date.now);
  const enterAt = useRef(shownAt);
  function saveByKey(): void {
    const hasPaused = Date.now() - enterAt.current > PAUSE_BEFORE_OFFER_MS;
    enterAt.current = Date.now();
    if (hasPaused || !typed.takesOffer) void save();
  }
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
      <CountPad
        label="Cash-out"
        typed={typed}
        hintsAtTable
        hint={`${onTable < 0 ? 'Over the pot by' : 'Left to count:'} ${money(magnitude(onTable))}`}
        onEnter={saveByKey}
      />
    </Sheet>
  );
}
