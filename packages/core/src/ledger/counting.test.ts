import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  booksOf,
  chipRateOf,
  chipsOnTable,
  chipsToMoney,
  likelyCauses,
  proposeAdjustments,
} from '../index.ts';
import { Night, SEED, units } from '../testing/index.ts';

const LETTERS = 'ABCDEFGHI';
const results = ({ game }) => booksOf(game).players.map(({ result }) => result / 100);

function countChips(night, seatId, chips) {
  const amount = chipsToMoney(chips, chipRateOf(night.game));
  return night.do({ type: 'cashOut', seatId, amount, chips, playsOn: false });
}

describe('counting in chips', () => {
  test('a right count balances, though each stack rounds up', () => {
    const night = Night.started('ABC', { chipsPerBuyIn: 3000 });
    [1000, 1000, 7000].forEach((chips, index) => countChips(night, LETTERS[index], chips));
    expect(results(night)).toEqual([-13.33, -13.33, 26.66]);
  });

  test('the chips left to count are exact, though the money counted is rounded', () => {
    const night = Night.started('ABC', { chipsPerBuyIn: 3000 });
    countChips(night, 'A', 1001);
    night.cashOut('B', 10);
    expect(chipsOnTable(night.game)).toBe(6499);
    countChips(night, 'C', 6499);
    expect(booksOf(night.game).onTable).toBe(0);
  });

  test('a wrong count shows, though the rounded stacks add up to the pot', () => {
    const night = Night.started('ABC', { currency: 'JPY', buyIn: units(100), chipsPerBuyIn: 1000 });
    [995, 995, 995].forEach((chips, index) => countChips(night, LETTERS[index], chips));
    expect(booksOf(night.game).onTable).toBe(units(1));
  });

  test('any division of the chips balances, within a step of each stack', async () => {
    const cuts = fc.array(fc.double({ min: 0, max: 1, noNaN: true }), {
      minLength: 1,
      maxLength: 8,
    });
    const stakes = fc.constantFrom(['USD', 1], ['JPY', 100]);
    await fc.assert(
      fc.property(
        cuts,
        fc.integer({ min: 1, max: 50_000 }),
        stakes,
        (at, chipsPerBuyIn, [currency, step]) => {
          const night = Night.started(LETTERS.slice(0, at.length + 1), { currency, chipsPerBuyIn });
          const all = chipsPerBuyIn * (at.length + 1);
          const edges = [0, ...at.map((cut) => Math.floor(cut * all)).sort((a, b) => a - b), all];
          const stacks = edges.slice(1).map((edge, index) => edge - edges[index]);
          stacks.forEach((chips, index) => countChips(night, LETTERS[index], chips));
          const { onTable, players } = booksOf(night.game);
          expect(onTable).toBe(0);
          for (const [index, { moneyOut }] of players.entries()) {
            expect(Math.abs(moneyOut - (stacks[index] * 2000) / chipsPerBuyIn)).toBeLessThan(step);
          }
        },
      ),
      { seed: SEED },
    );
  });

  test('the chip value cannot change under a counted cash-out', () => {
    const night = Night.started('AB', { chipsPerBuyIn: 1000 });
    const entryId = countChips(night, 'A', 500);
    const change = { type: 'setChips', chipsPerBuyIn: 2000, chipSet: [] };
    expect(night.try(change).code).toBe('undoBlocked');
    night.do({ type: 'undo', entryId });
    night.do(change);
    const stale = { type: 'cashOut', seatId: 'A', amount: units(10), chips: 500, playsOn: false };
    expect(night.try(stale).code).toBe('outOfDate');
    expect(night.try({ ...change, chipsPerBuyIn: 0 }).code).toBe('invalid');
  });
});

describe('books that are off', () => {
  const adjust = (night, fix) => ({
    type: 'adjust',
    adjustments: proposeAdjustments(night.game, fix),
  });

  test.each([
    [{ seatId: 'B' }, [30, 5, -35]],
    ['everyone', [28.33, 8.33, -36.66]],
    ['winners', [26.25, 8.75, -35]],
  ])('are fixed by %j, once, and one undo takes it back', (fix, fixed) => {
    const night = Night.withResults([30, 10, -35]);
    const action = adjust(night, fix);
    night.do(action);
    expect(results(night)).toEqual(fixed);
    expect(night.try(action).code).toBe('outOfDate');
    night.do({ type: 'undo', entryId: night.game.entries.at(-1).id });
    expect(results(night)).toEqual([30, 10, -35]);
  });

  test('take a missed rebuy without asking for that player to be counted again', () => {
    const night = Night.withResults([30, 10, -25]);
    night.do({ type: 'missedRebuy', seatId: 'C', amount: units(20) });
    expect(results(night)).toEqual([30, 10, -45]);
    expect(likelyCauses(night.game)).toEqual([]);
    const again = { type: 'cashOut', seatId: 'C', amount: units(5), playsOn: false };
    expect(night.try(again).code).toBe('alreadyCashedOut');
    night.do({ type: 'undo', entryId: night.game.entries.at(-2).id });
    night.do(again);
  });

  test('have no winners to share among when everyone lost', () => {
    expect(proposeAdjustments(Night.withResults([-1, -2]).game, 'winners')).toEqual([]);
  });

  test.each([
    [[45, 15], []],
    [[45, 15, 20], [{ kind: 'buyInsMissing', count: 1 }]],
    [[15, 5, 0], [{ kind: 'buyInsSpare', count: 2 }]],
    [[45, 12], [{ kind: 'missingCashOut', seatIds: ['C'] }]],
    [[45, 17], [{ kind: 'missingCashOut', seatIds: ['C'] }]],
    [[54, 15, 0], [{ kind: 'typo', entry: { seatId: 'A' }, amount: units(45) }]],
    [[45, 150, 0], [{ kind: 'typo', entry: { seatId: 'B' }, amount: units(15) }]],
    [[45, 14, 0], []],
  ])('with cash-outs %j of 60 suggest %j', (cashOuts, causes) => {
    const night = Night.started('ABC');
    cashOuts.forEach((figure, index) => night.cashOut(LETTERS[index], figure));
    expect(likelyCauses(night.game)).toMatchObject(causes);
  });

  test('point to a rebuy entered twice, and to an adjustment that a correction made spare', () => {
    const night = Night.started('AB');
    const rebuy = { type: 'rebuy', seatId: 'B', multiplier: 1 };
    night.do(rebuy);
    const entryId = night.do(rebuy, { afterMs: 400 });
    night.cashOut('A', 60);
    night.cashOut('B', 0);
    night.do({ type: 'settle' });
    expect(likelyCauses(night.game)).toMatchObject([
      { kind: 'repeatedRebuy', entry: { id: entryId } },
    ]);
    night.do(adjust(night, 'everyone'));
    night.do({ type: 'undo', entryId });
    expect(likelyCauses(night.game)[0].kind).toBe('spareAdjustment');
  });
});
