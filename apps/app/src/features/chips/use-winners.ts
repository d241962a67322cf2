import { itemAt, potsOf, type TableHand } from '@homepoker/holdem';
import { useState } from 'react';

export interface OpenPot {
  readonly index: number;
  readonly count: number;
  readonly chips: number;
  readonly seatIds: readonly string[];
}

/**
 * Each pot's winners, as far as the host's answers decide them, and the pot to ask about next.
 * Whoever won a pot has also beaten everyone in any later one, so that needs no question.
 */
function settle(
  hand: TableHand,
  answers: readonly (readonly string[])[],
): { winners: string[][]; open: OpenPot | null } {
  const pots = potsOf(hand.betting);
  const unused = [...answers];
  const winners: string[][] = [];
  for (const [index, { chips, players }] of pots.entries()) {
    const seatIds = players.map((player) => itemAt(hand.seatIds, player));
    const known =
      seatIds.length === 1 ? seatIds : seatIds.filter((id) => winners.at(-1)?.includes(id));
    const named = known.length > 0 ? known : unused.shift();
    if (!named) return { winners, open: { index, count: pots.length, chips, seatIds } };
    winners.push([...named]);
  }
  return { winners, open: null };
}

export interface Winners {
  readonly pot: OpenPot | null;
  readonly chosen: readonly string[];
  readonly toggle: (seatId: string) => void;
  /** Moves on to the next pot, or awards them all. */
  readonly confirm: () => void;
  /** Null unless a pot has been answered and can be asked again. */
  readonly startAgain: (() => void) | null;
}

/** The host's way through a showdown. `hand` is null at any other time. */
export function useWinners(
  hand: TableHand | null,
  award: (winners: string[][]) => unknown,
): Winners {
  const key = hand && `${hand.no} ${hand.betting.moves.length}`;
  const blank = { key, answers: [] as string[][], chosen: [] as string[] };
  const [saved, setDraft] = useState(blank);
  const draft = saved.key === key ? saved : blank;
  const { answers, chosen } = draft;
  return {
    pot: hand && settle(hand, answers).open,
    chosen,
    toggle: (seatId) =>
      setDraft({
        ...draft,
        chosen: chosen.includes(seatId)
          ? chosen.filter((id) => id !== seatId)
          : [...chosen, seatId],
      }),
    confirm() {
      if (!hand) return;
      const next = [...answers, chosen];
      const { winners, open } = settle(hand, next);
      setDraft(open ? { ...blank, answers: next } : blank);
      if (!open) award(winners);
    },
    startAgain: answers.length > 0 ? () => setDraft(blank) : null,
  };
}
