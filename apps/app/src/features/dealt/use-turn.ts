import { isInHand, optionsOf, seatToAct } from '@homepoker/holdem';
import { useEffect, useEffectEvent, useState } from 'react';
import { confirmByTouch } from '@/platform/haptics';
import type { Dealer } from './use-dealer';

export interface MyTurn {
  /** Names the turn, while the viewer has a decision to make. */
  readonly turnKey: string | null;
  /** Null when the viewer is not in the hand. */
  readonly checksOrFolds: boolean | null;
  readonly setChecksOrFolds: (wanted: boolean) => void;
}

/** The viewer's turn, and "Check/fold", which plays it for them once. */
export function useMyTurn({ view, move }: Dealer): MyTurn {
  const { shared, own } = typeof view === 'object' ? view : { shared: null, own: null };
  const hand = shared?.table.hand ?? null;
  const isMine = shared !== null && own !== null && seatToAct(shared.table) === own.seatId;
  const turnKey = isMine && hand ? `${hand.no} ${hand.betting.moves.length}` : null;
  const street = hand && `${hand.no} ${hand.betting.street}`;
  const [askedOn, setAskedOn] = useState<string | null>(null);
  const isAsked = street !== null && askedOn === street;

  const onTurn = useEffectEvent(() => {
    if (!isAsked || !hand) return confirmByTouch();
    const kind = optionsOf(hand.betting)?.call === 0 ? 'call' : 'fold';
    void move({ kind }).then(() => setAskedOn(null));
  });
  useEffect(() => {
    if (turnKey !== null) onTurn();
  }, [turnKey]);

  const canAct =
    own !== null &&
    isInHand(hand, own.seatId) &&
    hand?.betting.players[hand.seatIds.indexOf(own.seatId)]?.stack !== 0;
  return {
    turnKey: isAsked ? null : turnKey,
    checksOrFolds: canAct && hand?.betting.toAct !== null ? isAsked : null,
    setChecksOrFolds: (wanted) => setAskedOn(wanted ? street : null),
  };
}
