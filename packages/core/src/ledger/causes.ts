import type { Game } from '../game/game.ts';
import { type Amount, negate, plus, sum } from '../money/amount.ts';
import { booksOf, uncountedPlayers } from './books.ts';
import { type Entry, isUndone } from './entry.ts';
import { standingCashOuts } from './recording.ts';
import { findRepeats } from './repeats.ts';

export type Cause =
  | { readonly kind: 'missingCashOut'; readonly seatIds: readonly string[] }
  /** Undoing the entry would balance the books. */
  | { readonly kind: 'spareAdjustment' | 'repeatedRebuy'; readonly entry: Entry }
  /** The cash-out is one slip of the thumb from the amount that would balance them. */
  | { readonly kind: 'typo'; readonly entry: Entry; readonly amount: Amount }
  | { readonly kind: 'buyInsMissing' | 'buyInsSpare'; readonly count: number };

const MOST_TYPOS = 3;
const MOST_BUY_INS = 4;

/** A 0 too many or too few, or two neighbouring digits swapped. */
function isSlip(typed: Amount, meant: Amount): boolean {
  if (typed === meant * 10 || meant === typed * 10) return true;
  const digits = String(typed);
  return Array.from(digits.slice(1)).some(
    (digit, index) =>
      `${digits.slice(0, index)}${digit}${digits[index]}${digits.slice(index + 2)}` ===
      String(meant),
  );
}

/** What could have put the books off, the likeliest first. */
export function likelyCauses(game: Game): Cause[] {
  const books = booksOf(game);
  const { onTable } = books;
  if (onTable === 0 || game.type !== 'cash') return [];
  const causes: Cause[] = [];

  const seatIds = uncountedPlayers(books).map(({ seat }) => seat.id);
  if (seatIds.length > 0) causes.push({ kind: 'missingCashOut', seatIds });

  const adjustments = game.entries.filter((one) => one.kind === 'adjustment' && !isUndone(one));
  const last = adjustments.at(-1);
  const lastFix = adjustments.filter(({ groupId }) => groupId === last?.groupId);
  if (last && sum(lastFix.map(({ amount }) => amount)) === negate(onTable)) {
    causes.push({ kind: 'spareAdjustment', entry: last });
  }

  const repeats = findRepeats(game.entries);
  const repeated = game.entries.find(({ id, amount }) => repeats.has(id) && amount === onTable);
  if (repeated) causes.push({ kind: 'repeatedRebuy', entry: repeated });

  const count = Math.abs(onTable) / game.buyIn;
  if (!repeated && Number.isInteger(count) && count <= MOST_BUY_INS) {
    causes.push({ kind: onTable < 0 ? 'buyInsMissing' : 'buyInsSpare', count });
  }

  const typos = standingCashOuts(game)
    .map((entry) => ({ kind: 'typo' as const, entry, amount: plus(entry.amount, onTable) }))
    .filter(({ entry, amount }) => entry.chips === null && isSlip(entry.amount, amount));
  return [...causes, ...typos.slice(0, MOST_TYPOS)];
}
