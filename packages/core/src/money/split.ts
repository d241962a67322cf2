import Big from 'big.js';
import { type Amount, toAmount } from './amount.ts';

/**
 * Shares a total by weight, in steps of `unit`, so that the parts add up.
 * Leftover steps go to the largest remainders, and ties to the earlier share.
 */
export function split(total: Amount, weights: readonly Big.BigSource[], unit: Amount): Amount[] {
  if (total % unit !== 0) throw new RangeError(`${total} is not a multiple of ${unit}`);
  const steps = Math.abs(total) / unit;
  if (weights.length > 0 && weights.every((weight) => weight === 1)) {
    // The remainders all tie. Shared costs split this way at every tap, and need no long division.
    const odd = steps % weights.length;
    const each = (steps - odd) / weights.length;
    return weights.map((_, at) => toAmount(Math.sign(total) * (at < odd ? each + 1 : each) * unit));
  }
  const totalWeight = weights.reduce<Big>((soFar, weight) => soFar.plus(weight), new Big(0));
  const shares = weights.map((weight) => {
    const scaled = new Big(weight).times(steps);
    const remainder = scaled.mod(totalWeight);
    return { steps: scaled.minus(remainder).div(totalWeight).toNumber(), remainder };
  });
  const leftover = shares.reduce((left, share) => left - share.steps, steps);
  const byRemainder = [...shares].sort((a, b) => b.remainder.cmp(a.remainder));
  for (const share of byRemainder.slice(0, leftover)) share.steps += 1;
  return shares.map((share) => toAmount(Math.sign(total) * share.steps * unit));
}
