import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sum } from '../money/amount.ts';
import { SEED, units } from '../testing/index.ts';
import { chipCountDeal, equalDeal, icmDeal } from './deals.ts';
import { icmValues } from './icm.ts';
import { offeredSteps, prizesOf } from './payouts.ts';
import { percentFault, percentTotalFault } from './setup-faults.ts';
import { PAYOUT_STEPS } from './setup.ts';
import { suggestPaidPlaces, suggestPayoutPct } from './suggested-payouts.ts';

const inUnits = (amounts) => amounts.map((amount) => amount / 100);
const prizes = (pool, payoutPct, payoutStep = 0, currency = 'USD') =>
  inUnits(prizesOf(units(pool), { payoutPct, payoutStep }, currency));

describe('payouts', () => {
  test('100.01 at 50/30/20 is 50.01, 30 and 20', () => {
    expect(prizes(100.01, [50, 30, 20])).toEqual([50.01, 30, 20]);
  });

  test('52.4, 32.3 and 15.3 make 100, and any other total says how far off it is', () => {
    expect(percentTotalFault([52.4, 32.3, 15.3])).toBeNull();
    expect(percentTotalFault([50, 30, 19.9]).message).toBe(
      'The prizes add up to 99.9%: 0.1% short.',
    );
    expect(percentTotalFault([70, 35]).message).toBe('The prizes add up to 105%: 5% over.');
  });

  test('lower places round down, and the remainder goes to first', () => {
    expect(prizes(190, [50, 30, 20], 5)).toEqual([100, 55, 35]);
    expect(prizes(1001, [50, 30, 20], 0, 'JPY')).toEqual([501, 300, 200]);
  });

  test('a step that would leave a place with nothing is not offered, and not used', () => {
    expect(offeredSteps(units(45), [50, 30, 20], 'USD')).toEqual([0, 1, 5]);
    expect(prizes(45, [50, 30, 20], 100)).toEqual([30, 10, 5]);
  });

  test('every suggestion is a valid set of percentages that fits its field', () => {
    for (let size = 1; size <= 200; size += 1) {
      expect(suggestPaidPlaces(size)).toBeLessThanOrEqual(
        Math.min(size, suggestPaidPlaces(size + 1)),
      );
      const payoutPct = suggestPayoutPct(size);
      expect(percentTotalFault(payoutPct)).toBeNull();
      expect(payoutPct.map((each, at) => percentFault(each, payoutPct[at - 1]))).toEqual(
        Array(size).fill(null),
      );
    }
  });

  test('prizes add up to the pool, and never rise down the places', async () => {
    const places = fc.integer({ min: 1, max: 30 });
    await fc.assert(
      fc.property(
        fc.nat(1e9),
        places,
        fc.constantFrom(...PAYOUT_STEPS),
        (pool, paid, payoutStep) => {
          const paidOut = prizesOf(pool, { payoutPct: suggestPayoutPct(paid), payoutStep }, 'USD');
          expect(sum(paidOut)).toBe(pool);
          expect(paidOut).toEqual(paidOut.toSorted((a, b) => b - a));
        },
      ),
      { seed: SEED },
    );
  });
});

/** The model as it is defined: first place by chips, then the same among the rest. */
function icmByEveryOrder(stacks, [prize, ...lower]) {
  const total = stacks.reduce((a, b) => a + b, 0);
  const values = stacks.map(() => 0);
  if (prize === undefined) return values;
  stacks.forEach((stack, winner) => {
    const rest = icmByEveryOrder(stacks.toSpliced(winner, 1), lower).toSpliced(winner, 0, prize);
    rest.forEach((value, player) => (values[player] += (value * stack) / total));
  });
  return values;
}

describe('deals', () => {
  const deal = (suggest, stacks, left) => inUnits(suggest(stacks, left.map(units), 'USD'));

  test('ICM gives the worked values', () => {
    expect(deal(icmDeal, [50, 30, 20], [70, 30])).toEqual([45.18, 32.25, 22.57]);
    expect(deal(icmDeal, [5000, 3000, 2000], [500, 300, 200])).toEqual([383.93, 327.5, 288.57]);
  });

  test('an odd cent goes by seat order', () => {
    expect(deal(icmDeal, [7, 7, 7], [70, 30])).toEqual([33.34, 33.33, 33.33]);
    expect(deal(equalDeal, 3, [70, 30])).toEqual([33.34, 33.33, 33.33]);
  });

  test('a chip count first gives everyone the prize they are sure of', () => {
    expect(deal(chipCountDeal, [5000, 3000, 2000], [500, 300, 200])).toEqual([400, 320, 280]);
    expect(deal(chipCountDeal, [50, 30, 20], [70, 30])).toEqual([50, 30, 20]);
  });

  test('ICM agrees with the sum over every finishing order', async () => {
    const stacks = fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 2, maxLength: 6 });
    await fc.assert(
      fc.property(stacks, fc.integer({ min: 1, max: 6 }), (chips, paid) => {
        const left = suggestPayoutPct(paid);
        const exact = icmByEveryOrder(chips, left);
        icmValues(chips, left).forEach((value, at) => expect(value).toBeCloseTo(exact[at], 9));
      }),
      { seed: SEED },
    );
  });

  test.each([
    [30, 30],
    [200, 30],
    [200, 200],
  ])('ICM for %i players and %i prizes shares out the whole pool', (players, paid) => {
    const left = suggestPayoutPct(paid);
    const values = icmValues(
      Array.from({ length: players }, (_, at) => 1000 + at * at),
      left,
    );
    expect(values.reduce((a, b) => a + b)).toBeCloseTo(100, 9);
    expect(values).toEqual(values.toSorted((a, b) => a - b));
  });
});
