import Big from 'big.js';
import { LIMITS } from '../limits.ts';
import { type Amount, minus, plus, toAmount, ZERO } from '../money/amount.ts';
import { smallestUnit } from '../money/currency.ts';
import { split } from '../money/split.ts';
import { type Refusal, refuse } from '../refusal.ts';
import type { Entry } from './entry.ts';

export const CHIP_COLOURS = [
  'white',
  'red',
  'blue',
  'green',
  'black',
  'purple',
  'yellow',
  'orange',
  'pink',
  'grey',
] as const;
export type ChipColour = (typeof CHIP_COLOURS)[number];

export interface ChipKind {
  readonly colour: ChipColour;
  /** What one counts for in a chip total. */
  readonly value: number;
}

export interface ChipSetup {
  /** The chip total that one buy-in gets. Null when cash-outs are typed only as money. */
  readonly chipsPerBuyIn: number | null;
  readonly chipSet: readonly ChipKind[];
}

/** A ratio, since one chip is often worth a fraction of a hundredth. */
export interface ChipRate {
  readonly chips: number;
  readonly amount: Amount;
  readonly currency: string;
}

export function chipRateOf(
  game: ChipSetup & { readonly buyIn: Amount; readonly currency: string },
): ChipRate | null {
  const { chipsPerBuyIn: chips, buyIn: amount, currency } = game;
  return chips === null ? null : { chips, amount, currency };
}

export function chipCountFault(chips: number, least: 0 | 1 = 0): Refusal | null {
  if (!Number.isInteger(chips)) return refuse('invalid', 'Chips are counted in whole numbers.');
  if (chips < least) return refuse('invalid', 'Enter a number above 0.');
  if (chips <= LIMITS.chips) return null;
  return refuse('limit', `A chip count can be at most ${LIMITS.chips.toLocaleString('en-US')}.`);
}

export function chipSetupFault({ chipsPerBuyIn, chipSet }: ChipSetup): Refusal | null {
  if (new Set(chipSet.map(({ colour }) => colour)).size < chipSet.length) {
    return refuse('invalid', 'Each colour can be in the set once.');
  }
  const counts = [chipsPerBuyIn ?? 1, ...chipSet.map(({ value }) => value)];
  return counts.map((count) => chipCountFault(count, 1)).find(Boolean) ?? null;
}

/** To the nearest amount that can be paid. One past every limit stands for anything larger. */
export function chipsToMoney(chips: number, rate: ChipRate): Amount {
  const unit = smallestUnit(rate.currency);
  const steps = new Big(rate.amount / unit).times(chips).div(rate.chips).round();
  return toAmount(Math.min(steps.times(unit).toNumber(), Number.MAX_SAFE_INTEGER));
}

export function moneyToChips(amount: Amount, rate: ChipRate): number {
  return new Big(amount).times(rate.chips).div(rate.amount).round().toNumber();
}

/**
 * What each seat gains or loses when the chips are valued together and then shared out, instead
 * of being rounded one stack at a time. A right count therefore always balances.
 */
export function chipRounding(cashOuts: readonly Entry[], rate: ChipRate): Map<string, Amount> {
  const counted = cashOuts.filter(({ chips }) => chips);
  const weights = counted.map(({ chips }) => chips ?? 0);
  const total = chipsToMoney(
    weights.reduce((a, b) => a + b, 0),
    rate,
  );
  const shares = split(total, weights, smallestUnit(rate.currency));
  const rounding = new Map<string, Amount>();
  for (const [index, { seatId, amount }] of counted.entries()) {
    rounding.set(seatId, plus(rounding.get(seatId) ?? ZERO, minus(shares[index] ?? ZERO, amount)));
  }
  return rounding;
}
