import { type Amount, minus, plus, sum, times, ZERO } from '../money/amount.ts';
import { smallestUnit } from '../money/currency.ts';
import { split } from '../money/split.ts';
import { icmValues } from './icm.ts';

// In each of these, `prizes` are those still to be won and `stacks` are in seat order.

export function equalDeal(players: number, prizes: readonly Amount[], currency: string): Amount[] {
  return split(sum(prizes), Array<number>(players).fill(1), smallestUnit(currency));
}

/** Everyone takes the prize they are already sure of, and the rest goes by chips. */
export function chipCountDeal(
  stacks: readonly number[],
  prizes: readonly Amount[],
  currency: string,
): Amount[] {
  const sureOf = prizes[stacks.length - 1] ?? ZERO;
  const rest = minus(sum(prizes), times(sureOf, stacks.length));
  return split(rest, stacks, smallestUnit(currency)).map((share) => plus(share, sureOf));
}

export function icmDeal(
  stacks: readonly number[],
  prizes: readonly Amount[],
  currency: string,
): Amount[] {
  const values = icmValues(stacks, prizes);
  // Equal stacks get one weight, so that seat order and not rounding noise places an odd cent.
  const weights = stacks.map((stack) => values[stacks.indexOf(stack)] ?? 0);
  return split(sum(prizes), weights, smallestUnit(currency));
}
