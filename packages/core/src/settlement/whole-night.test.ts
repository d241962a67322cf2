import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  booksOf,
  chipRateOf,
  chipsToMoney,
  endGameAsShown,
  PLANS,
  proposeAdjustments,
  smallestUnit,
  upFrontPayments,
} from '../index.ts';
import { member, Night, SEED } from '../testing/index.ts';

// F is there, and buys in only if a move has them do so.
const PEOPLE = 'ABCDEF'.split('');
const person = fc.constantFrom(...PEOPLE);

/** Each makes an action out of the game and a roll of the dice. */
const MOVES = {
  rebuy: (_, { one }) => ({ type: 'rebuy', seatId: one, multiplier: 2 }),
  missed: (_, { one, amount }) => ({ type: 'missedRebuy', seatId: one, amount }),
  part: (_, { one, amount }) => ({ type: 'cashOut', seatId: one, amount, playsOn: true }),
  leave: (game, { one, number }) => ({
    type: 'cashOut',
    seatId: one,
    playsOn: false,
    ...inChips(game, number * 7),
  }),
  correct: (game, { number, amount }) => ({
    type: 'correctCashOut',
    entryId: pick(game.entries, number)?.id,
    amount,
  }),
  boxIn: (_, { one, amount }) => ({ type: 'boxIn', seatId: one, amount }),
  boxOut: (_, { one, amount }) => ({ type: 'boxOut', seatId: one, amount }),
  box: (_, { number }) => ({ type: 'setBox', box: pick(['cash', 'paper'], number) }),
  lend: (_, { one, other, amount }) => ({
    type: 'recordPayments',
    payments: [{ fromSeatId: one, toSeatId: other, amount }],
  }),
  upFront: (game, { one }) => ({ type: 'recordPayments', payments: upFrontPayments(game, one) }),
  cost: (_, { one, amount, some }) => ({
    type: 'addCost',
    seatId: one,
    amount,
    sharerIds: some,
    note: null,
  }),
  undo: (game, { number }) => ({ type: 'undo', entryId: pick(game.entries, number)?.id }),
  plan: (_, { one, number }) => ({ type: 'setPlan', plan: pick(PLANS, number), bankerSeatId: one }),
};

const pick = (list, number) => list[number % list.length];

function inChips(game, chips) {
  const rate = chipRateOf(game);
  return rate ? { chips, amount: chipsToMoney(chips, rate) } : { amount: chips * 100 };
}

const roll = fc.record({
  move: fc.constantFrom(...Object.keys(MOVES)),
  one: person,
  other: person,
  some: fc.subarray(PEOPLE, { minLength: 1 }),
  number: fc.integer({ min: 1, max: 2_000 }),
});
const round = fc.record({
  moves: fc.array(roll, { maxLength: 25, size: 'max' }),
  edits: fc.array(roll, { maxLength: 6 }),
  fix: fc.constantFrom('everyone', 'winners', { seatId: 'B' }),
  paidShares: fc.array(fc.constantFrom(0, 0.3, 1), { minLength: 1 }),
});
const stakes = fc.record({
  currency: fc.constantFrom('USD', 'JPY'),
  kind: fc.constantFrom(
    { type: 'diwali' },
    { type: 'cash' },
    { type: 'cash', chipsPerBuyIn: 3000 },
  ),
});

function close(night, { edits, fix }, unit) {
  night.do({ type: 'settle' });
  const { onTable } = booksOf(night.game);
  if (night.game.type === 'diwali') night.try({ type: 'boxOut', seatId: 'C', amount: onTable });
  for (const way of [fix, 'everyone']) {
    night.try({ type: 'adjust', adjustments: proposeAdjustments(night.game, way) });
  }
  for (const { one, other, number } of edits) {
    night.try({
      type: 'setPayment',
      fromSeatId: one,
      toSeatId: other,
      amount: (number % 9) * unit,
      replacesId: null,
    });
  }
  if (night.try(endGameAsShown(night.game))?.code !== 'paymentTooLarge') return;
  for (const { id } of night.game.transfers) night.do({ type: 'clearPayment', transferId: id });
  night.end();
}

/** Shares worked out here in whole steps, the odd ones going to the earlier sharers. */
function costBalances(costs, unit) {
  const balances = Object.fromEntries(PEOPLE.map((id) => [id, 0]));
  for (const alike of Map.groupBy(costs, ({ sharerIds }) => sharerIds.join()).values()) {
    let steps = 0;
    for (const { seatId, amount } of alike) {
      balances[seatId] += amount;
      steps += amount / unit;
    }
    alike[0].sharerIds.forEach((id, index, { length }) => {
      balances[id] -= Math.ceil((steps - index) / length) * unit;
    });
  }
  return balances;
}

test("once all is paid, each player's cash flow is their result plus their shared-cost balance", async () => {
  const used = new Set();
  await fc.assert(
    fc.property(
      stakes,
      fc.array(round, { minLength: 1, maxLength: 3 }),
      ({ currency, kind }, rounds) => {
        const unit = smallestUnit(currency);
        const night = Night.started('ABCDE', { currency, ...kind });
        night.do({ type: 'invite', players: [member('F')], rsvp: 'yes' });

        // Every handing over of money, noted as it happens, under the id that could undo it.
        const handed = [];
        for (const [index, { moves, paidShares, ...ending }] of rounds.entries()) {
          for (const { move, ...dice } of moves) {
            const action = MOVES[move](night.game, { ...dice, amount: dice.number * unit });
            if (night.try(action)) continue;
            used.add(move);
            const id = night.game.entries.at(-1)?.id;
            if (action.type === 'recordPayments')
              handed.push(...action.payments.map((payment) => ({ ...payment, id })));
          }
          close(night, ending, unit);
          expect(night.game.status).toBe('closed');

          const isLast = index === rounds.length - 1;
          const marked = night.game.transfers.map((transfer, position) => {
            const share = isLast ? 1 : pick(paidShares, position);
            const amount = Math.floor((transfer.amount * share) / unit) * unit;
            night.do({ type: 'markPartPaid', transferId: transfer.id, paidSoFar: amount });
            return { ...transfer, amount };
          });
          const tapId = isLast ? 'end' : night.do({ type: 'reopen' });
          handed.push(
            ...marked.map((payment, position) => ({ ...payment, id: `${tapId}.${position}` })),
          );
          if (!isLast) night.do({ type: 'keepPlaying' });
        }

        const { entries, type, box } = night.game;
        const standing = entries.filter(({ undoneAt }) => undoneAt === null);
        const undoneIds = new Set(entries.filter(({ undoneAt }) => undoneAt).map(({ id }) => id));
        const flow = Object.fromEntries(PEOPLE.map((id) => [id, 0]));
        for (const { id, fromSeatId, toSeatId, amount } of handed) {
          if (undoneIds.has(id)) continue;
          flow[fromSeatId] -= amount;
          flow[toSeatId] += amount;
        }
        for (const { kind: entered, seatId, amount } of type === 'diwali' && box === 'cash'
          ? standing
          : []) {
          flow[seatId] += ({ boxIn: -1, boxOut: 1 }[entered] ?? 0) * amount;
        }
        const due = costBalances(
          standing.filter((entry) => entry.kind === 'cost'),
          unit,
        );
        for (const { seat, result } of booksOf(night.game).players) due[seat.id] += result;
        expect(flow).toEqual(due);
      },
    ),
    { seed: SEED, numRuns: 300 },
  );
  expect([...used].sort()).toEqual(Object.keys(MOVES).sort());
});
