import { describe, expect, test } from 'vitest';
import {
  balanceLeft,
  balancesOf,
  booksOf,
  handOver,
  openDebts,
  proposePayments,
  settlingNow,
  upFrontPayments,
} from '../index.ts';
import { bustOut, member, Night, sentences, tournamentSetup, units } from '../testing/index.ts';

const balances = ({ game }) => [...balancesOf(game).values()].map((amount) => amount / 100);
const results = ({ game }) => booksOf(game).players.map(({ result }) => result / 100);
const proposal = ({ game }) => sentences(proposePayments(game));
const pay = (fromSeatId, toSeatId, figure) => ({
  type: 'recordPayments',
  payments: [{ fromSeatId, toSeatId, amount: units(figure) }],
});
const cost = (seatId, figure, sharers) => ({
  type: 'addCost',
  seatId,
  amount: units(figure),
  sharerIds: sharers.split(''),
  note: 'Food',
});

describe('payments during the game', () => {
  test('20 handed to the banker and then lost leaves nothing owed', () => {
    const night = Night.started('AH');
    night.do(pay('A', 'H', 20));
    night.cashOut('A', 0);
    night.cashOut('H', 40);
    expect(results(night)).toEqual([-20, 20]);
    expect(balances(night)).toEqual([0, 0]);
  });

  test('paying up front is one action with one undo, and mixes with credit', () => {
    const night = Night.started('ABCD');
    night.do(pay('C', 'A', 5));
    const due = upFrontPayments(night.game, 'A');
    expect(sentences(due)).toEqual(['B→A 20', 'C→A 15', 'D→A 20']);
    const id = night.do({ type: 'recordPayments', payments: due.slice(0, 2) });
    for (const [seatId, out] of Object.entries({ A: 20, B: 60, C: 0, D: 0 }))
      night.cashOut(seatId, out);
    expect(proposal(night)).toEqual(['A→B 40', 'D→B 20']);
    night.do({ type: 'undo', entryId: `${id}.1` });
    expect(proposal(night)).toEqual(['D→B 20', 'C→B 15', 'A→B 5']);
  });

  test('an early leaver settles on the spot', () => {
    const night = Night.started('ABC');
    expect(settlingNow(night.game, 'C')).toBeNull();
    night.cashOut('C', 8);
    const payment = settlingNow(night.game, 'C');
    expect(sentences([payment])).toEqual(['C→A 12']);
    night.do({ type: 'recordPayments', payments: [payment] });
    expect(settlingNow(night.game, 'C')).toBeNull();
  });

  test('those who left and settled on the spot are not asked to pay up front', () => {
    const night = Night.started('ABCDE');
    for (const [seatId, out] of Object.entries({ B: 8, C: 30, D: 20 })) night.cashOut(seatId, out);
    night.do(pay('B', 'A', 12));
    night.do(pay('A', 'C', 10));
    expect(sentences(upFrontPayments(night.game, 'A'))).toEqual(['D→A 20', 'E→A 20']);
  });

  test('someone who settled and came back pays up front only for what they bought since', () => {
    const night = Night.started('ABCD');
    night.do(pay('D', 'A', 20));
    for (const [seatId, out] of Object.entries({ B: 5, C: 30, D: 20 })) night.cashOut(seatId, out);
    night.do(pay('B', 'A', 15));
    night.do(pay('A', 'C', 10));
    for (const seatId of 'BCD') night.do({ type: 'rebuy', seatId, multiplier: 1 });
    night.do(pay('C', 'A', 5));
    expect(sentences(upFrontPayments(night.game, 'A'))).toEqual(['B→A 20', 'C→A 15', 'D→A 20']);
  });

  test('so does a player who settled their bounties and then re-entered', () => {
    const night = Night.started(
      'ABCD',
      tournamentSetup({ bounty: units(5), reentryAllowed: true }),
    );
    night.do(bustOut('D', 'B'));
    night.do(bustOut('B', 'C'));
    night.do({ type: 'recordPayments', payments: [settlingNow(night.game, 'B')] });
    night.do({ type: 'reenter', seatId: 'B' });
    expect(sentences(upFrontPayments(night.game, 'A'))).toEqual(['B→A 20', 'C→A 20', 'D→A 20']);
  });

  test.each([
    [pay('A', 'A', 5), {}, /two different/],
    [pay('A', 'Z', 5), {}, /not in this game/],
    [pay('A', 'B', 0), {}, /above 0/],
    [pay('A', 'B', 5), { currency: 'PTS' }, /nobody pays/],
    [cost('A', 5, ''), {}, /at least one/],
    [cost('A', 5, 'AZ'), {}, /not in this game/],
    [cost('A', 5.5, 'AB'), { currency: 'JPY' }, /whole units/],
  ])('refuses %j', (action, setup, reason) => {
    expect(Night.started('AB', setup).try(action).message).toMatch(reason);
  });
});

describe('shared costs', () => {
  test('5 and 10 for food, shared by three, is split once', () => {
    const night = Night.withResults([0, 0, 0]);
    night.do(cost('A', 5, 'ABC'));
    night.do(cost('A', 10, 'CBA'));
    expect(balances(night)).toEqual([10, -5, -5]);
    expect(results(night)).toEqual([0, 0, 0]);
  });

  test('are split in whole yen, and can involve someone who did not play', () => {
    const night = Night.withResults([0, 0, 0], { currency: 'JPY' });
    night.do({ type: 'invite', players: [member('H')], rsvp: 'yes' });
    night.do(cost('H', 500, 'ABC'));
    expect(balances(night)).toEqual([-167, -167, -166, 500]);
    expect(night.try({ type: 'removeSeat', seatId: 'H' }).code).toBe('seatInUse');
  });
});

describe('after the game', () => {
  const markPart = ({ id }, figure) => ({
    type: 'markPartPaid',
    transferId: id,
    paidSoFar: units(figure),
  });

  test('part of a payment can be marked, by both its people, and counts once', () => {
    const night = Night.withResults([60, -60]);
    night.end();
    const [transfer] = night.game.transfers;
    night.do(markPart(transfer, 25));
    night.do(markPart(transfer, 25), { by: 'B' });
    expect(openDebts(night.game, 'B')).toMatchObject([{ amount: units(-35) }]);
    expect(balanceLeft(night.game, 'A')).toBe(units(35));
    expect(night.try(markPart(transfer, 61)).message).toBe('Only $35 is left to pay.');
    expect(night.try(markPart(transfer, -1)).code).toBe('invalid');
    night.do(markPart(transfer, 60));
    expect(openDebts(night.game, 'B')).toEqual([]);
  });

  test('a part that syncs late takes nothing back from a payment marked paid since', () => {
    const night = Night.withResults([60, -60]);
    night.end();
    const [transfer] = night.game.transfers;
    night.do({ type: 'markPaid', transferId: transfer.id, paid: true });
    night.do(markPart(transfer, 25), { by: 'B' });
    expect(openDebts(night.game, 'B')).toEqual([]);
    night.do({ type: 'markPaid', transferId: transfer.id, paid: false, backTo: units(25) });
    expect(openDebts(night.game, 'B')).toMatchObject([{ amount: units(-35) }]);
  });

  test('a mark that arrives after Reopen says to make it again', () => {
    const night = Night.withResults([60, -60]);
    night.end();
    const [transfer] = night.game.transfers;
    night.do({ type: 'reopen' });
    const late = () => night.try(markPart(transfer, 25), { by: 'B' }).message;
    expect(late()).toMatch(/Mark it again once the game has ended/);
    night.end();
    expect(late()).toMatch(/reopened.*Mark it again/);
  });

  test('on Reopen what was paid stays paid, and only the difference is proposed', () => {
    const night = Night.withResults([60, -60, 20, -20]);
    const [outA, outB] = night.game.entries.slice(4);
    night.end();
    const [fromB, fromD] = night.game.transfers;
    night.do({ type: 'markPaid', transferId: fromB.id, paid: true });
    night.do(markPart(fromD, 5));
    expect(night.try({ type: 'reopen' }, { by: 'B' }).code).toBe('notHost');

    const entryId = night.do({ type: 'reopen' });
    expect(night.game.entries.at(-1)).toMatchObject({ kind: 'reopen', createdBy: 'A' });
    expect(night.try({ type: 'undo', entryId }).code).toBe('undoBlocked');
    night.do({ type: 'correctCashOut', entryId: outA.id, amount: units(1050) });
    night.do({ type: 'correctCashOut', entryId: outB.id, amount: units(950) });
    night.end();
    expect(sentences(night.game.transfers)).toEqual(['D→C 15', 'A→B 10']);
    expect(night.try(markPart(fromD, 10)).code).toBe('notFound');
  });
});

test('only the new host can hand a game back', () => {
  const night = Night.started('AB');
  const hand = (from, to) =>
    handOver(night.game, member(to), { id: from + to, userId: from, at: 0 });
  night.game = hand('A', 'B');
  expect(night.game.entries.at(-1)).toMatchObject({ kind: 'handOver', targetSeatId: 'B' });
  expect(night.try({ type: 'settle' }).code).toBe('notHost');
  expect(hand('A', 'A').code).toBe('notHost');
  expect(hand('B', 'A').hostId).toBe('A');
});
