import { type Amount, minus, sum, toAmount } from '../money/amount.ts';
import { smallestUnit } from '../money/currency.ts';
import { split } from '../money/split.ts';
import { PAYOUT_STEPS, type PayoutStep, type TournamentSetup } from './setup.ts';

type Payouts = Pick<TournamentSetup, 'payoutPct' | 'payoutStep'>;

function stepsFor(exact: readonly Amount[]): PayoutStep[] {
  return PAYOUT_STEPS.filter((step) => exact.slice(1).every((prize) => prize >= step * 100));
}

/** The roundings that leave every paid place with something. */
export function offeredSteps(
  pool: Amount,
  payoutPct: readonly number[],
  currency: string,
): PayoutStep[] {
  return stepsFor(split(pool, payoutPct, smallestUnit(currency)));
}

/** The prize for each paid place. While the pool is too small for the step, a finer one is used. */
export function prizesOf(pool: Amount, payouts: Payouts, currency: string): Amount[] {
  const exact = split(pool, payouts.payoutPct, smallestUnit(currency));
  const step = 100 * Math.max(...stepsFor(exact).filter((each) => each <= payouts.payoutStep));
  if (step === 0) return exact;
  const lower = exact.slice(1).map((prize) => toAmount(prize - (prize % step)));
  return [minus(pool, sum(lower)), ...lower];
}
