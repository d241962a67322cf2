import { expect, test } from 'vitest';
import {
  booksOf,
  endGameAsShown,
  proposePayments,
  quickAmounts,
  seatsInPlay,
  seatsPresent,
  summarise,
} from '../index.ts';
import { member, Night, sentences, units } from '../testing/index.ts';

const party = (buyIn = 0) => Night.started('ABC', { type: 'diwali', buyIn: units(buyIn) });
const putIn = (seatId, figure) => ({ type: 'boxIn', seatId, amount: units(figure) });
const takeOut = (seatId, figure) => ({ type: 'boxOut', seatId, amount: units(figure) });

test('Start seats everyone and buys nobody in', () => {
  const night = party(100);
  expect(night.game.entries).toEqual([]);
  expect(seatsInPlay(night.game)).toEqual(['A', 'B', 'C']);
  expect(summarise(night.game, 'A').playerCount).toBe(3);
  expect(night.try({ type: 'rebuy', seatId: 'A', multiplier: 1 }).code).toBe('notAllowed');
  expect(Night.started().try(putIn('A', 5)).code).toBe('notAllowed');
});

test("an untick that syncs late from the host's other device hides nobody who has put in", () => {
  const night = party();
  night.do(putIn('B', 50));
  night.do({ type: 'invite', players: [member('B'), member('C')], rsvp: 'no' });
  expect(seatsInPlay(night.game)).toEqual(['A', 'B']);
  expect(seatsPresent(night.game).map(({ id }) => id)).toEqual(['A', 'B']);
});

test('quick amounts come from the buy-in, or else from the first put-ins', () => {
  expect(quickAmounts(party(100).game)).toEqual([100, 200, 400].map(units));
  const night = party();
  for (const figure of [51, 51, 101, 501, 11]) night.do(putIn('A', figure));
  expect(quickAmounts(night.game)).toEqual([51, 101, 501].map(units));
});

test('the box never goes below 0, by entry or by undo', () => {
  const night = party();
  const entryId = night.do(putIn('A', 50));
  expect(night.try(takeOut('B', 60)).message).toBe('The box holds only $50.');
  night.do(takeOut('B', 40));
  expect(night.try({ type: 'undo', entryId }).message).toMatch(/Undo the take-out of \$40 first/);
  night.do(putIn('A', 500));
  night.do({ type: 'undo', entryId });
  expect(booksOf(night.game).onTable).toBe(units(460));
});

test('its cash is not charged twice, unless it was on paper; loans are settled either way', () => {
  const night = party();
  night.do(putIn('A', 50));
  night.do(putIn('B', 50));
  night.do({
    type: 'recordPayments',
    payments: [{ fromSeatId: 'C', toSeatId: 'B', amount: 1000 }],
  });
  night.do(takeOut('A', 80));
  night.do({ type: 'settle' });
  expect(night.try(endGameAsShown(night.game)).message).toBe('The box still holds $20.');
  night.do(takeOut('B', 20));
  expect(booksOf(night.game).players.map(({ result }) => result)).toEqual([30, -30].map(units));
  expect(sentences(proposePayments(night.game))).toEqual(['B→C 10']);
  night.do({ type: 'setBox', box: 'paper' });
  night.end();
  expect(sentences(night.game.transfers)).toEqual(['B→A 30', 'B→C 10']);
});
