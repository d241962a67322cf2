import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { endGameAsShown, fewestPayments, proposePayments, standardPayments } from '../index.ts';
import { member, Night, SEED, sentences } from '../testing/index.ts';

const zeroSum = (most, size) =>
  fc
    .array(fc.integer({ min: -most, max: most }), { ...size, size: 'max' })
    .map((some) => [...some, 0 - some.reduce((a, b) => a + b, 0)]);
const asBalances = (nets) => new Map(nets.map((net, index) => [`seat${index}`, net]));

function leftAfter(balances, payments) {
  const left = new Map(balances);
  for (const { fromSeatId, toSeatId, amount } of payments) {
    left.set(fromSeatId, left.get(fromSeatId) + amount);
    left.set(toSeatId, left.get(toSeatId) - amount);
  }
  return [...left.values()].filter(Boolean);
}

/** Tries every way of passing the first open balance on to someone else. */
function bruteForce([first, ...rest]) {
  if (first === undefined) return 0;
  if (first === 0) return bruteForce(rest);
  const ways = rest.flatMap((other, index) =>
    other * first < 0 ? 1 + bruteForce(rest.with(index, other + first)) : [],
  );
  return Math.min(...ways);
}

describe('fewest payments', () => {
  test.each([[[-50, -40, 30, 20, 20, 20]], [[65, 35, 20, -55, -50, -15]]])('%j takes 4', (nets) => {
    const night = Night.withResults(nets, { plan: 'fewest' });
    expect(proposePayments(night.game, 'standard')).toHaveLength(5);
    night.end();
    expect(night.game.transfers).toHaveLength(4);
  });

  test('is the minimum that brute force finds, and the standard plan where that ties', async () => {
    await fc.assert(
      fc.property(zeroSum(12, { maxLength: 9 }), (nets) => {
        const balances = asBalances(nets);
        const [fewest, standard] = [fewestPayments(balances), standardPayments(balances)];
        expect(fewest).toHaveLength(bruteForce(nets));
        expect(leftAfter(balances, fewest)).toEqual([]);
        if (fewest.length === standard.length) expect(fewest).toEqual(standard);
      }),
      { seed: SEED, numRuns: 400 },
    );
  });

  test('finds five groups hidden among 20 balances', () => {
    // Each group's figures are too large for the others to cancel.
    const groups = [1, 100, 1e4, 1e6, 1e8].map((scale) => [7, 6, -9, -4].map((n) => n * scale));
    const nets = [0, 1, 2, 3].flatMap((index) => groups.map((group) => group[index]));
    expect(fewestPayments(asBalances(nets))).toHaveLength(15);
  });

  test('settles up to 200 people, in no more payments than the standard plan', async () => {
    await fc.assert(
      fc.property(zeroSum(300, { minLength: 20, maxLength: 199 }), (nets) => {
        const balances = asBalances(nets);
        const fewest = fewestPayments(balances);
        expect(leftAfter(balances, fewest)).toEqual([]);
        expect(fewest.length).toBeLessThanOrEqual(standardPayments(balances).length);
      }),
      { seed: SEED, numRuns: 20 },
    );
  });
});

describe('through a banker', () => {
  const throughBanker = (bankerSeatId) => ({ type: 'setPlan', plan: 'banker', bankerSeatId });

  test('everyone settles with one person, who need not have played', () => {
    const night = Night.withResults([60, -50, 20, -30]);
    night.do(throughBanker('B'));
    expect(sentences(proposePayments(night.game))).toEqual(['D→B 30', 'B→A 60', 'B→C 20']);
    night.do({ type: 'invite', players: [member('H')], rsvp: 'yes' });
    night.do(throughBanker('H'));
    night.end();
    expect(sentences(night.game.transfers)).toEqual(['B→H 50', 'D→H 30', 'H→A 60', 'H→C 20']);
  });

  test('the host stands in for a remembered banker who is not there', () => {
    const night = Night.withResults([10, -30, 20], { plan: 'banker', bankerSeatId: 'Z' });
    expect(sentences(proposePayments(night.game))).toEqual(['B→A 30', 'A→C 20']);
  });

  test('End game is refused if another device has changed the plan', () => {
    const night = Night.withResults([10, -30, 20]);
    const seen = endGameAsShown(night.game);
    night.do(throughBanker('A'));
    expect(night.try(seen).code).toBe('outOfDate');
  });
});
