import { expect, test } from 'vitest';
import { booksOf, guestMaker, summarise, withoutMember } from '../index.ts';
import { guest, member, Night, units } from '../testing/index.ts';

test('a buy-in of 0 is refused', () => {
  expect(() => new Night({ buyIn: units(0) })).toThrow(/above 0/);
});

test('Start buys in the ticked players only, once each', () => {
  const night = new Night();
  night.do({ type: 'invite', players: [guest('B'), guest('C')], rsvp: 'yes' });
  night.do({ type: 'start', players: [guest('C'), guest('C'), guest('D')] });
  expect(booksOf(night.game).players.map(({ seat, moneyIn }) => [seat.id, moneyIn])).toEqual([
    ['C', units(20)],
    ['D', units(20)],
  ]);
  expect(summarise(night.game, 'A')).toMatchObject({ playerCount: 2, pot: units(40) });
});

test('a started game cannot be cancelled, nor a stopped one started', () => {
  const live = Night.started();
  expect(live.try({ type: 'cancel' }).code).toBe('wrongStatus');
  live.do({ type: 'settle' });
  expect(live.try({ type: 'start', players: [member('A')] }).code).toBe('wrongStatus');
  const cancelled = new Night();
  cancelled.do({ type: 'cancel' });
  expect(cancelled.try({ type: 'start', players: [member('A')] }).message).toMatch(/cancelled/);
});

test('Keep playing returns to a running game', () => {
  const night = Night.started();
  night.do({ type: 'settle' });
  expect(night.game.endedAt).toBe(night.nowMs);
  night.do({ type: 'keepPlaying' });
  expect(night.game).toMatchObject({ status: 'live', endedAt: null });
});

test('members answer only for themselves', () => {
  const night = new Night();
  night.do({ type: 'rsvp', player: member('B'), rsvp: 'maybe' }, { by: 'B' });
  expect(summarise(night.game, 'B').myRsvp).toBe('maybe');
  for (const player of [member('A'), member('C'), guest('C')]) {
    expect(night.try({ type: 'rsvp', player, rsvp: 'no' }, { by: 'B' }).code).toBe('notHost');
  }
});

test('a member who answered while the host was offline keeps one seat', () => {
  const night = new Night();
  night.do({ type: 'rsvp', player: member('B'), rsvp: 'no' }, { by: 'B' });
  night.do({ type: 'start', players: [member('A'), member('B')] });
  expect(night.game.seats.map(({ id, rsvp }) => [id, rsvp])).toEqual([
    ['A', 'yes'],
    ['B', 'yes'],
  ]);
});

test('the 201st seat is refused', () => {
  const night = new Night();
  const players = Array.from({ length: 199 }, (_, index) => guest(`G${index}`));
  night.do({ type: 'invite', players, rsvp: 'yes' });
  expect(night.try({ type: 'invite', players: [guest('X')], rsvp: 'yes' }).message).toMatch(
    /200 seats/,
  );
});

test('leaving a table never changes a result', () => {
  const night = Night.withResults([5, -5]);
  night.do({ type: 'invite', players: [member('W')], rsvp: 'no' });
  const after = ['A', 'W'].reduce((game, id) => withoutMember(game, id, member('T')), night.game);
  expect(after.hostId).toBe('T');
  expect(after.seats.map((seat) => seat.id)).toEqual(['A', 'B', 'T']);
  expect(booksOf(after)).toEqual(booksOf(night.game));
});

test("a second device's Start adds its players, and buys nobody in twice", () => {
  const night = Night.started('AB');
  const { startedAt } = night.game;
  night.do({ type: 'start', players: [member('B'), guest('Z')] }, { deviceId: 'laptop' });
  expect(night.game.entries.map(({ seatId }) => seatId)).toEqual(['A', 'B', 'Z']);
  expect(night.game.startedAt).toBe(startedAt);
});

test('a guest typed on two devices has one seat and one buy-in, and keeps the entries of both', () => {
  const night = Night.started('AB');
  const [onPhone, onLaptop] = ['Gus', 'gus '].map((name) => guestMaker(night.game)(name));
  night.do({ type: 'addPlayers', players: [onPhone] });
  night.do({ type: 'addPlayers', players: [onLaptop] }, { deviceId: 'laptop' });
  night.do({ type: 'rebuy', seatId: onLaptop.id, multiplier: 1 }, { deviceId: 'laptop' });
  expect(booksOf(night.game).players.map(({ buyIns }) => buyIns)).toEqual([1, 1, 2]);

  night.do({ type: 'addPlayers', players: ['Gus', 'Gus'].map(guestMaker(night.game)) });
  expect(night.game.seats.map(({ name }) => name)).toEqual(['A', 'B', 'Gus', 'Gus', 'Gus']);
  expect(guestMaker({ id: 'another', seats: [] })('Gus').id).not.toBe(onPhone.id);
});
