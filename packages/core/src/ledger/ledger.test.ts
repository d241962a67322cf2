import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { booksOf, findRepeats, proposePayments, uncountedPlayers } from '../index.ts';
import { guest, Night, SEED, units } from '../testing/index.ts';

const booksFor = (night, id) => booksOf(night.game).players.find(({ seat }) => seat.id === id);

test('a 2× rebuy adds twice the buy-in, and undo marks it without deleting it', () => {
  const night = Night.started();
  const entryId = night.do({ type: 'rebuy', seatId: 'B', multiplier: 2 });
  expect(booksFor(night, 'B')).toMatchObject({ moneyIn: units(60), buyIns: 3 });
  expect(booksOf(night.game).pot).toBe(units(120));
  night.do({ type: 'undo', entryId });
  expect(booksOf(night.game).pot).toBe(units(80));
  expect(night.game.entries.at(-1)).toMatchObject({
    kind: 'rebuy',
    undoneBy: 'A',
    undoneAt: night.nowMs,
  });
});

test('in 1.10 and 2.20, out 3.30, is level', () => {
  const night = Night.started('A', { buyIn: units(1.1) });
  night.do({ type: 'buyIn', seatId: 'A', amount: units(2.2) });
  night.cashOut('A', 3.3);
  expect(booksFor(night, 'A').result).toBe(0);
  expect(proposePayments(night.game)).toEqual([]);
});

test('only the host records', () => {
  expect(Night.started().try({ type: 'rebuy', seatId: 'B', multiplier: 1 }, { by: 'B' })).toEqual({
    code: 'notHost',
    message: 'Only the host can change this',
  });
});

test('players arrive late, cash out in part, and return', () => {
  const night = Night.started('A');
  night.do({ type: 'addPlayers', players: [guest('L')] });
  night.cashOut('L', 5, true);
  expect(booksFor(night, 'L').playing).toBe(true);
  night.cashOut('L', 10);
  expect(night.try({ type: 'cashOut', seatId: 'L', amount: 0, playsOn: false }).code).toBe(
    'alreadyCashedOut',
  );
  night.do({ type: 'rebuy', seatId: 'L', multiplier: 1 });
  expect(booksFor(night, 'L')).toMatchObject({
    playing: true,
    moneyIn: units(40),
    moneyOut: units(15),
  });
});

test('a correction replaces the cash-out it names, until it is undone', () => {
  const night = Night.started();
  const first = night.cashOut('B', 50);
  const correction = night.do({ type: 'correctCashOut', entryId: first, amount: units(55) });
  expect(booksFor(night, 'B').moneyOut).toBe(units(55));
  expect(night.try({ type: 'correctCashOut', entryId: first, amount: 0 }).code).toBe(
    'alreadyCorrected',
  );
  expect(night.try({ type: 'undo', entryId: first }).message).toBe(
    "Undo this player's correction to $55 first.",
  );
  night.do({ type: 'undo', entryId: correction });
  expect(booksFor(night, 'B').moneyOut).toBe(units(50));
});

test('undoing the only buy-in behind a cash-out names the cash-out', () => {
  const night = Night.started('AB');
  night.cashOut('B', 30);
  expect(night.try({ type: 'undo', entryId: night.game.entries[1].id }).message).toBe(
    "Undo this player's cash-out of $30 first.",
  );
});

test('a missing cash-out is zero only once the books balance without it', () => {
  const night = Night.started('ABC');
  night.cashOut('A', 40);
  expect(uncountedPlayers(booksOf(night.game)).map(({ seat }) => seat.id)).toEqual(['B', 'C']);
  night.cashOut('B', 20);
  expect(uncountedPlayers(booksOf(night.game))).toEqual([]);
});

test('a likely repeat is recorded and pointed out', () => {
  const night = Night.started();
  const rebuy = (options) => night.do({ type: 'rebuy', seatId: 'B', multiplier: 1 }, options);
  rebuy({ afterMs: 500 });
  const doubleTap = rebuy({ afterMs: 2_000 });
  rebuy({ afterMs: 2_001 });
  const otherDevice = rebuy({ afterMs: 120_000, deviceId: 'laptop' });
  rebuy({ afterMs: 120_001 });
  expect([...findRepeats(night.game.entries)]).toEqual([
    [doubleTap, 'doubleTap'],
    [otherDevice, 'otherDevice'],
  ]);
  expect(booksFor(night, 'B').buyIns).toBe(6);
});

test('a missed rebuy that both devices add is pointed out too', () => {
  const night = Night.withResults([0, 0]);
  const missed = { type: 'missedRebuy', seatId: 'B', amount: units(20) };
  night.do(missed);
  const again = night.do(missed, { deviceId: 'laptop' });
  expect([...findRepeats(night.game.entries)]).toEqual([[again, 'otherDevice']]);
});

test('limits are refused by name', () => {
  const night = Night.started('A', { buyIn: units(10_000_000_000) });
  expect(night.try({ type: 'rebuy', seatId: 'A', multiplier: 2 }).message).toMatch(
    /10,000,000,000/,
  );
  night.game = { ...night.game, entries: Array(5_000).fill(night.game.entries[0]) };
  expect(night.try({ type: 'buyIn', seatId: 'A', amount: 1 }).message).toMatch(/5,000 entries/);
});

test('the books equal a plain sum over the log, whatever was tried', async () => {
  const step = fc.record({
    type: fc.constantFrom('rebuy', 'buyIn', 'cashOut', 'correctCashOut', 'undo'),
    seatId: fc.constantFrom('A', 'B', 'C'),
    amount: fc.nat(9_999),
    multiplier: fc.constantFrom(1, 2, 4),
    playsOn: fc.boolean(),
    pick: fc.nat(),
  });
  await fc.assert(
    fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
      const night = Night.started('ABC');
      for (const action of steps) {
        const { entries } = night.game;
        night.try({ ...action, entryId: entries[action.pick % entries.length].id });
      }
      const standing = night.game.entries.filter((entry) => entry.undoneAt === null);
      const counted = standing.filter(
        ({ id }) => !standing.some((entry) => entry.replacesId === id),
      );
      const total = (kinds) =>
        counted
          .filter(({ kind }) => kinds.includes(kind))
          .reduce((sum, { amount }) => sum + amount, 0);
      expect(booksOf(night.game)).toMatchObject({
        pot: total(['buyin', 'rebuy']),
        cashedOut: total(['cashout', 'partCashout']),
      });
    }),
    { seed: SEED },
  );
});
