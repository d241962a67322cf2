import { LIMITS } from '../limits.ts';
import { type Refusal, refuse } from '../refusal.ts';
import type { Amount } from './amount.ts';
import { smallestUnit } from './currency.ts';

/** For messages made at start-up, where `toLocaleString` would first load the locale data. */
export function withCommas(whole: number): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, ',');
}

export const NEGATIVE: Refusal = refuse('invalid', 'An amount cannot be negative.');
export const TOO_LARGE: Refusal = refuse(
  'limit',
  `An amount can be at most ${withCommas(LIMITS.amountInUnits)}.`,
);

export function amountFault(amount: Amount, currency: string): Refusal | null {
  if (amount < 0) return NEGATIVE;
  if (amount > LIMITS.amountInUnits * 100) return TOO_LARGE;
  if (amount % smallestUnit(currency) !== 0) {
    return refuse('invalid', `${currency} is counted in whole units.`);
  }
  return null;
}

export function positiveAmountFault(amount: Amount, currency: string): Refusal | null {
  return amount === 0
    ? refuse('invalid', 'Enter an amount above 0.')
    : amountFault(amount, currency);
}
