import { DAY_MS } from '@homepoker/core/repeating';
import { units } from '@homepoker/core/testing';
import { expect, test } from 'vitest';
import { newGuest } from '../testing/person.ts';
import { startTable } from '../testing/server.ts';

const HOUR_MS = 3_600_000;
const WEEK_MS = 7 * DAY_MS;

async function planner() {
  const made = await startTable();
  const { server, table, asha, ben, carla } = made;
  const names = new Map([asha, ben, carla].map(({ id, player }) => [id, player.name]));
  const soon = Math.floor(Date.now() / HOUR_MS) * HOUR_MS + 2 * DAY_MS;
  return {
    ...made,
    soon,
    plan: (setup) => asha.createGame({ tableId: table.id, scheduledAt: soon, ...setup }),
    play: (results, setup) => asha.playGame(results, { tableId: table.id, ...setup }),
    /** "invitation Ben", for each push since it was last called. */
    told: async () =>
      (await server.takePushes())
        .map(({ userId, message }) => `${message.type} ${names.get(userId)}`)
        .sort(),
    upcoming: async () => {
      await server.advance(0);
      const { games } = await ben.home();
      return games
        .filter(({ status }) => status === 'scheduled')
        .sort((a, b) => a.scheduledAt - b.scheduledAt);
    },
  };
}

const answer = (person, { id }, rsvp) =>
  person.do(id, { type: 'rsvp', player: person.player, rsvp });
const edit = (changes) => ({ type: 'editGame', changes });

test('members hear of an invitation, a change, the night itself and a cancellation', async () => {
  const { server, asha, ben, carla, soon, plan, told } = await planner();
  await plan({ scheduledAt: null });
  expect(await told()).toEqual([]);
  const game = await plan();
  expect(await told()).toEqual(['invitation Ben', 'invitation Carla']);

  await answer(ben, game, 'yes');
  await answer(carla, game, 'no');
  await asha.do(game.id, edit({ name: 'Renamed' }));
  expect(await told()).toEqual([]);
  await asha.do(game.id, edit({ place: '12 Hill Road' }));
  expect(await told()).toEqual(['gameChanged Ben']);
  await asha.do(game.id, edit({ scheduledAt: soon + DAY_MS }));
  expect(await told()).toEqual(['gameChanged Ben', 'gameChanged Carla']);

  await server.advance(2 * DAY_MS);
  expect(await told()).toEqual([]);
  await server.restart();
  await server.advance(DAY_MS - 2 * HOUR_MS);
  expect(await told()).toEqual(['gameReminder Asha', 'gameReminder Ben']);
  await asha.do(game.id, { type: 'cancel' });
  expect(await told()).toEqual(['gameCancelled Ben']);
});

test('of two racing for the last seat one waits, and hears when it is free', async () => {
  const { server, asha, ben, carla, plan, told } = await planner();
  const game = await plan({ seatLimit: 2, place: '12 Hill Road' });
  await Promise.all([answer(ben, game, 'yes'), answer(carla, game, 'yes')]);
  await told();
  await server.restart();
  const { seats } = await asha.game(game.id);
  expect(seats.map(({ rsvp }) => rsvp)).toEqual(['yes', 'yes', 'waiting']);

  const { code } = await asha.ok(`POST /api/games/${game.id}/watch`);
  const watched = JSON.stringify(await (await asha.connect({ type: 'spectate', code })).take());
  expect(watched).toContain(seats[1].name);
  expect(watched).not.toMatch(new RegExp(`Hill Road|${seats[2].name}`));

  await answer(seats[1].userId === ben.id ? ben : carla, game, 'no');
  expect(await told()).toEqual([`seatFreed ${seats[2].name}`]);
});

test('a series makes its next night once, when this one starts or is called off', async () => {
  const { server, asha, ben, soon, plan, told, upcoming } = await planner();
  const first = await plan({ repeat: 'weekly', place: 'Hill Road', seatLimit: 6 });
  await answer(ben, first, 'yes');
  await told();
  await asha.do(first.id, { type: 'start', players: [asha.player, ben.player] });
  const [second] = await upcoming();
  expect(second).toMatchObject({
    scheduledAt: soon + WEEK_MS,
    place: 'Hill Road',
    seatLimit: 6,
    myRsvp: 'invited',
  });
  expect(await told()).toEqual(['invitation Ben', 'invitation Carla']);
  await asha.do(first.id, { type: 'settle' });
  await server.restart();
  expect(await upcoming()).toHaveLength(1);

  await asha.do(second.id, edit({ scheduledAt: soon + WEEK_MS + DAY_MS }), { type: 'cancel' });
  const [third] = await upcoming();
  expect(third.scheduledAt).toBe(soon + 2 * WEEK_MS);
  await asha.do(third.id, edit({ repeat: null }), { type: 'cancel' });
  expect(await upcoming()).toEqual([]);
});

test.each([
  ['Friday game', 'Saturday game'],
  ['Friday night lights', 'Friday night lights'],
])('a monthly "%s" that next falls on a Saturday is "%s"', async (name, nextName) => {
  const { asha, plan, upcoming } = await planner();
  // Friday 30 January in Los Angeles, and then Saturday 28 February.
  const when = { scheduledAt: Date.UTC(2099, 0, 31, 4), timeZone: 'America/Los_Angeles' };
  const { id } = await plan({ ...when, name, repeat: 'monthly' });
  await asha.do(id, { type: 'cancel' });
  expect(await upcoming()).toMatchObject([
    { name: nextName, scheduledAt: Date.UTC(2099, 2, 1, 4) },
  ]);
});

test('a missed night can still be started, and three in a row pause the series', async () => {
  const { server, asha, soon, plan, upcoming } = await planner();
  await plan({ repeat: 'weekly' });
  for (let week = 0; week < 5; week += 1) await server.advance(WEEK_MS);
  const missed = await upcoming();
  expect(missed.map(({ scheduledAt }) => (scheduledAt - soon) / WEEK_MS)).toEqual([0, 1, 2]);
  await asha.do(missed[0].id, { type: 'start', players: [asha.player] });
  await asha.do(missed[2].id, { type: 'cancel' });
  expect((await upcoming()).map(({ scheduledAt }) => (scheduledAt - soon) / WEEK_MS)).toEqual([
    1, 5,
  ]);
});

test('an edit that arrives after the series has moved on does not start a second', async () => {
  const { server, asha, plan, upcoming } = await planner();
  const { id } = await plan({ repeat: 'weekly' });
  await server.advance(3 * DAY_MS);
  await asha.do(id, edit({ repeat: 'weekly', place: 'Hill Road' }));
  expect((await upcoming()).map(({ repeat }) => repeat)).toEqual([null, 'weekly']);
});

test('a series ends with the calendar, and Home still loads', async () => {
  const { asha, plan, upcoming } = await planner();
  const { id } = await plan({ scheduledAt: Date.UTC(9999, 11, 29), repeat: 'weekly' });
  await asha.do(id, { type: 'cancel' });
  expect(await upcoming()).toEqual([]);
});

test('the calendar file keeps text as text, and a later one replaces it', async () => {
  const { asha, ben, plan } = await planner();
  const { id } = await plan({
    name: 'Poker; BEGIN:VALARM, \\n',
    place: 'Flat 2,\r\nEND:VEVENT',
    scheduledAt: Date.UTC(2099, 6, 4, 0, 31),
    timeZone: 'America/Los_Angeles',
  });
  const lines = async () => (await ben.ok(`GET /api/games/${id}/calendar`)).text.split('\r\n');
  expect(await lines()).toEqual(
    expect.arrayContaining([
      `UID:${id}@homepoker`,
      'SEQUENCE:1',
      'DTSTART:20990704T003100Z',
      'SUMMARY:Poker\\; BEGIN:VALARM\\, \\\\n',
      'LOCATION:Flat 2\\, END:VEVENT',
    ]),
  );
  await asha.do(id, { type: 'cancel' });
  expect(await lines()).toEqual(expect.arrayContaining(['SEQUENCE:2', 'STATUS:CANCELLED']));
});

test('a payer is reminded a day later of what they still owe, all games netted', async () => {
  const { server, asha, ben, carla, play } = await planner();
  await play([
    [ben.player, 25],
    [asha.player, -25],
  ]);
  const { id, transfers } = await play([
    [asha.player, 70],
    [ben.player, -60],
    [carla.player, -10],
  ]);
  const transferId = transfers.find(({ fromSeatId }) => fromSeatId === carla.id).id;
  await carla.do(id, { type: 'markPaid', transferId, paid: true });
  await server.advance(DAY_MS - HOUR_MS);
  expect(await server.takePushes()).toEqual([]);
  await server.advance(HOUR_MS);
  expect(await server.takePushes()).toMatchObject([{ userId: ben.id, body: 'You pay Asha $35' }]);
});

test('a payee nudges a payer once a day, however many taps race', async () => {
  const { server, asha, ben, play } = await planner();
  await play([
    [asha.player, 30],
    [ben.player, -20],
    [newGuest('Elif'), -10],
  ]);
  const nudge = async (from, to) =>
    (await from.request('POST /api/nudges', { userId: to.id })).status;
  expect((await asha.ok('GET /api/nudges')).payers).toEqual([{ userId: ben.id, nudgedAt: null }]);
  expect(await nudge(ben, asha)).toBe(404);

  const raced = await Promise.all([1, 2, 3].map(() => nudge(asha, ben)));
  expect(raced.sort()).toEqual([200, 409, 409]);
  expect(await server.takePushes()).toMatchObject([
    { userId: ben.id, title: 'Asha sent a reminder', message: { amount: units(20) } },
  ]);
  expect(await ben.ok('GET /api/nudges')).toEqual({ payers: [], nudgedBy: [asha.id] });
  await server.advance(DAY_MS - HOUR_MS);
  expect(await nudge(asha, ben)).toBe(409);
  await server.advance(HOUR_MS);
  expect(await nudge(asha, ben)).toBe(200);
});
