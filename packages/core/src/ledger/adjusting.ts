import type { Game } from '../game/game.ts';
import type { Rules } from '../game/rule.ts';
import { type Amount, sum, ZERO } from '../money/amount.ts';
import { smallestUnit } from '../money/currency.ts';
import { split } from '../money/split.ts';
import { isRefusal, refuse } from '../refusal.ts';
import { booksOf, type PlayerBooks } from './books.ts';
import { recordGroup } from './log.ts';

export interface Adjustment {
  readonly seatId: string;
  readonly amount: Amount;
}

export interface AdjustAction {
  readonly type: 'adjust';
  readonly adjustments: readonly Adjustment[];
}

/** Who takes the difference: one person, everyone equally, or the winners in proportion. */
export type Fix = { readonly seatId: string } | 'everyone' | 'winners';

function weightIn(fix: Fix, { seat, result }: PlayerBooks): number {
  if (fix === 'winners') return Math.max(result, 0);
  return Number(fix === 'everyone' || fix.seatId === seat.id);
}

/** The changes to cash-outs that balance the books. None when the fix applies to nobody. */
export function proposeAdjustments(game: Game, fix: Fix): Adjustment[] {
  const { players, onTable } = booksOf(game);
  const sharers = players.filter((player) => weightIn(fix, player) > 0);
  const weights = sharers.map((player) => weightIn(fix, player));
  const amounts = split(onTable, weights, smallestUnit(game.currency));
  return sharers
    .map(({ seat }, index) => ({ seatId: seat.id, amount: amounts[index] ?? ZERO }))
    .filter(({ amount }) => amount !== 0);
}

export const adjustingRules: Rules<AdjustAction> = {
  adjust: {
    by: 'host',
    during: ['settling'],
    types: ['cash'],
    apply(game, { adjustments }, tap) {
      const details = adjustments.map(({ seatId, amount }) => ({
        seatId,
        amount,
        kind: 'adjustment' as const,
      }));
      const adjusted = recordGroup(game, tap, details);
      const closesGap = (): boolean =>
        sum(adjustments.map(({ amount }) => amount)) === booksOf(game).onTable;
      return isRefusal(adjusted) || closesGap()
        ? adjusted
        : refuse('outOfDate', 'The figures have changed. Look at the difference again.');
    },
  },
};
