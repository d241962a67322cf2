import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  balancesOf,
  debtsByPerson,
  debtTotals,
  endGameAsShown,
  mostPayable,
  openDebts,
  proposePayments,
} from '../index.ts';
import { Night, SEED, sentences, units } from '../testing/index.ts';

const proposal = (night) => sentences(proposePayments(night.game));
const setPayment = (fromSeatId, toSeatId, figure, replacesId = null) => ({
  type: 'setPayment',
  fromSeatId,
  toSeatId,
  amount: units(figure),
  replacesId,
});

describe('the standard proposal', () => {
  test.each([
    [
      [60, -60, 20, -20],
      ['B→A 60', 'D→C 20'],
    ],
    [
      [100, 30, -60, -40, -30],
      ['E→B 30', 'C→A 60', 'D→A 40'],
    ],
    [
      [10, 10, -10, -10],
      ['C→A 10', 'D→B 10'],
    ],
  ])('%j', (results, payments) => {
    expect(proposal(Night.withResults(results))).toEqual(payments);
  });

  test.each([[[-50, -40, 30, 20, 20, 20]], [[65, 35, 20, -55, -50, -15]]])(
    '%j takes 5',
    (results) => {
      expect(proposal(Night.withResults(results))).toHaveLength(5);
    },
  );

  test('Points have results and no payments', () => {
    const night = Night.withResults([5, -5], { currency: 'PTS' });
    night.end();
    expect(night.game).toMatchObject({ status: 'closed', transfers: [] });
  });

  test('settles everyone, around whatever the host sets', async () => {
    const results = fc
      .array(fc.integer({ min: -90, max: 90 }), { minLength: 1, maxLength: 11 })
      .map((some) => [...some, -some.reduce((a, b) => a + b)]);
    const letter = fc.constantFrom(...'ABCDEF'.split(''));
    const edits = fc.array(fc.tuple(letter, letter, fc.integer({ min: 1, max: 40 })));
    await fc.assert(
      fc.property(results, edits, (nets, tried) => {
        const night = Night.withResults(nets);
        expect(proposal(night).length).toBeLessThanOrEqual(
          Math.max(0, nets.filter(Boolean).length - 1),
        );
        const kept = tried.map((edit) => setPayment(...edit)).filter((edit) => !night.try(edit));
        night.end();
        const left = new Map(balancesOf(night.game));
        for (const { fromSeatId, toSeatId, amount } of night.game.transfers) {
          left.set(fromSeatId, left.get(fromSeatId) + amount);
          left.set(toSeatId, left.get(toSeatId) - amount);
        }
        expect([...left.values()]).toEqual(nets.map(() => 0));
        expect(sentences(night.game.transfers.filter(({ manual }) => manual))).toEqual(
          sentences(kept),
        );
      }),
      { seed: SEED },
    );
  });
});

describe("the host's edits", () => {
  test('are kept, and the rest is worked out around them', () => {
    const night = Night.withResults([60, -60, 20, -20]);
    expect(mostPayable(night.game, { fromSeatId: 'D', toSeatId: 'A' }, null)).toBe(units(20));
    const transferId = night.do(setPayment('D', 'A', 20));
    expect(proposal(night)).toEqual(['D→A 20', 'B→A 40', 'B→C 20']);
    night.do({ type: 'clearPayment', transferId });
    expect(proposal(night)).toEqual(['B→A 60', 'D→C 20']);
  });

  test('are refused above what the two can settle', () => {
    const night = Night.withResults([60, -60, 20, -20]);
    expect(night.try(setPayment('D', 'A', 21)).message).toBe(
      'The most this payment can be is $20.',
    );
    expect(night.try(setPayment('A', 'C', 1)).message).toMatch(/nothing left/);
  });

  test('block End game when a correction makes one too large', () => {
    const night = Night.withResults([60, -60]);
    const manualId = night.do(setPayment('B', 'A', 60));
    const [outA, outB] = night.game.entries.slice(-2);
    night.do({ type: 'correctCashOut', entryId: outA.id, amount: units(1050) });
    night.do({ type: 'correctCashOut', entryId: outB.id, amount: units(950) });
    expect(proposePayments(night.game)[0]).toMatchObject({ manualId, tooLarge: true });
    expect(night.try(endGameAsShown(night.game)).code).toBe('paymentTooLarge');
    night.do(setPayment('B', 'A', 50, manualId));
    night.end();
    expect(sentences(night.game.transfers)).toEqual(['B→A 50']);
  });
});

describe('End game', () => {
  test.each([
    [[25, -20], 'Cash-outs are $5 more than the pot.'],
    [[15, -20], 'Cash-outs are $5 less than the pot.'],
  ])('is blocked at %j', (results, message) => {
    const night = Night.withResults(results);
    expect(night.try(endGameAsShown(night.game))).toEqual({ code: 'booksOff', message });
  });

  test('is refused when the figures are not the ones the host saw', () => {
    const night = Night.withResults([60, -60, 20, -20]);
    const seen = endGameAsShown(night.game);
    expect(night.try(endGameAsShown(Night.withResults([50, -50, 20, -20]).game)).code).toBe(
      'outOfDate',
    );
    expect(night.try({ ...seen, payments: seen.payments.slice(1) }).code).toBe('outOfDate');
    night.do(setPayment('D', 'A', 20));
    expect(night.try(seen).code).toBe('outOfDate');
  });

  test('keeps the payments the host saw when only the seat order differs', () => {
    const night = Night.withResults([10, 10, -10, -10]);
    const seen = endGameAsShown(night.game);
    const [a, b, c, d] = night.game.seats;
    night.game = { ...night.game, seats: [a, b, d, c] };
    night.do(seen);
    expect(sentences(night.game.transfers)).toEqual(['C→A 10', 'D→B 10']);
  });
});

describe('after the game', () => {
  test('a member marks only their own payments, and one never changes another', () => {
    const night = Night.withResults([60, -60, 20, -20]);
    night.end();
    const [first, second] = night.game.transfers;
    const mark = ({ id }, by) =>
      night.try({ type: 'markPaid', transferId: id, paid: true }, { by });
    expect(mark(first, 'C').code).toBe('notHost');
    expect(mark(second, 'C')).toBeNull();
    expect(night.game.transfers).toEqual([
      first,
      { ...second, paidSoFar: second.amount, paidAt: night.nowMs },
    ]);
    expect(openDebts(night.game, 'D')).toEqual([]);
    expect(night.try({ type: 'rebuy', seatId: 'A', multiplier: 1 }).message).toMatch(/ended/);
  });

  test('debts are netted by person, and never across currencies', () => {
    const debts = [[[60, -60]], [[-25, 25]], [[-500, 500], { currency: 'JPY' }]].flatMap(
      ([results, setup]) => {
        const night = Night.withResults(results, setup);
        night.end();
        return openDebts(night.game, 'A');
      },
    );
    const people = debtsByPerson(debts);
    expect(
      people.map(({ currency, amount, lines }) => [currency, amount / 100, lines.length]),
    ).toEqual([
      ['JPY', -500, 1],
      ['USD', 35, 2],
    ]);
    expect(debtTotals(people)).toEqual([
      { currency: 'JPY', owedToMe: 0, owedByMe: units(500) },
      { currency: 'USD', owedToMe: units(35), owedByMe: 0 },
    ]);
  });
});
