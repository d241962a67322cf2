import { booksOf } from '@homepoker/core';
import { expect, test } from 'vitest';
import { newGuest } from '../testing/person.ts';
import { startTable } from '../testing/server.ts';

const tableOf = async (person) => (await person.home()).tables[0];

test('members see the table, and only its host the invite link', async () => {
  const { asha, ben, table } = await startTable();
  await asha.ok(`PATCH /api/tables/${table.id}`, { name: "Friday'; --" });
  expect(await tableOf(ben)).toMatchObject({
    name: "Friday'; --",
    inviteCode: null,
    members: { length: 3 },
  });
  expect((await tableOf(asha)).inviteCode).toBe(table.inviteCode);
});

test('replacing the link voids the old one', async () => {
  const { server, asha, table } = await startTable();
  const dev = await server.signIn('Dev');
  const { code } = await asha.ok(`POST /api/tables/${table.id}/invite`);
  expect((await dev.request(`POST /api/invites/${table.inviteCode}`)).status).toBe(404);
  expect(await dev.ok(`GET /api/invites/${code}`)).toMatchObject({
    name: 'Thursday',
    hostName: 'Asha',
    joined: false,
  });
  await Promise.all([dev.ok(`POST /api/invites/${code}`), dev.ok(`POST /api/invites/${code}`)]);
  expect((await tableOf(dev)).members).toHaveLength(4);
});

test('a removed member keeps the games they played and their debts, and nothing else', async () => {
  const { asha, ben, table } = await startTable();
  const played = await ben.playGame(
    [
      [asha.player, 5],
      [ben.player, -5],
    ],
    { tableId: table.id },
  );
  const planned = await ben.createGame({ tableId: table.id });
  await asha.ok(`DELETE /api/tables/${table.id}/members/${ben.id}`);

  expect(booksOf(await ben.game(played.id))).toEqual(booksOf(played));
  expect(await ben.home()).toMatchObject({
    tables: [],
    games: [{ id: played.id }],
    debts: [{ amount: -500 }],
  });
  expect(await asha.game(planned.id)).toMatchObject({ hostId: asha.id, seats: [{ name: 'Asha' }] });
  expect((await ben.request(`GET /api/games/${planned.id}`)).status).toBe(404);
  expect((await ben.request(`POST /api/invites/${table.inviteCode}`)).status).toBe(404);
});

test('a night that a removed member ran offline is kept as a one-off game', async () => {
  const { asha, ben, table } = await startTable();
  await asha.ok(`DELETE /api/tables/${table.id}/members/${ben.id}`);
  const night = await ben.playGame(
    [
      [asha.player, 5],
      [ben.player, -5],
    ],
    { tableId: table.id, scheduledAt: Date.now(), repeat: 'weekly' },
  );

  expect(night).toMatchObject({
    status: 'closed',
    tableId: null,
    repeat: null,
    seats: [{ userId: ben.id }, { name: 'Asha', userId: null }],
  });
  expect(await ben.home()).toMatchObject({ games: [{ id: night.id }], debts: [{ amount: -500 }] });
  expect(await asha.home()).toMatchObject({ games: [], debts: [] });
  expect((await tableOf(asha)).guests).toEqual([]);
});

test('the host hands the table over before leaving', async () => {
  const { asha, ben, table } = await startTable();
  const leave = `DELETE /api/tables/${table.id}/members/${asha.id}`;
  expect((await asha.request(leave)).body.message).toMatch(/another member the host/);
  await asha.ok(`PUT /api/tables/${table.id}/host`, { userId: ben.id });
  await asha.ok(leave);
  expect(await tableOf(ben)).toMatchObject({ hostId: ben.id, members: { length: 2 } });
});

test('a guest is the same person next time, picked or typed', async () => {
  const { asha, table } = await startTable();
  const play = async (players) =>
    (await asha.startGame(players, { tableId: table.id })).seats
      .slice(1)
      .map(({ guestId }) => guestId);
  const [elif, femi] = await play([newGuest('Elif'), newGuest('Femi')]);
  const again = await play([
    newGuest('femi'),
    newGuest('Elif'),
    { id: elif, kind: 'guest', name: 'Elif' },
  ]);
  expect([again[0], again[2]]).toEqual([femi, elif]);
  expect((await tableOf(asha)).guests.map(({ name }) => name).sort()).toEqual([
    'Elif',
    'Elif',
    'Femi',
  ]);
});

test('a table holds 500 people', async () => {
  const { server, asha, table } = await startTable();
  const guests = (from, count) =>
    Array.from({ length: count }, (_, index) => newGuest(`Guest ${from + index}`));
  for (const [from, count] of [
    [0, 199],
    [199, 199],
    [398, 99],
  ])
    await asha.startGame(guests(from, count), { tableId: table.id });
  const { id } = await asha.createGame({ tableId: table.id });
  expect((await asha.try(id, { type: 'start', players: guests(500, 1) })).message).toMatch(
    /500 people/,
  );
  const late = await (await server.signIn('Dev')).request(`POST /api/invites/${table.inviteCode}`);
  expect(late.body.message).toMatch(/500 people/);
});

test("a one-off game's link seats its holder, until they are taken out", async () => {
  const { asha, ben } = await startTable();
  const { id } = await asha.createGame();
  const { code } = await asha.ok(`GET /api/games/${id}/invite`);
  expect(await asha.ok(`GET /api/games/${id}/invite`)).toEqual({ code });
  expect(await ben.ok(`POST /api/invites/${code}`)).toMatchObject({
    kind: 'game',
    id,
    joined: true,
  });
  await ben.do(id, { type: 'rsvp', player: ben.player, rsvp: 'yes' });
  await asha.do(id, { type: 'removeSeat', seatId: ben.id });
  expect((await ben.request(`POST /api/invites/${code}`)).status).toBe(404);
});

test('a removed host gets no way back in by the watch link or guest codes that they made', async () => {
  const { server, table, asha, ben } = await startTable();
  const dev = newGuest('Dev');
  const play = (host) =>
    host.playGame(
      [
        [host.player, 5],
        [dev, -5],
      ],
      { tableId: table.id },
    );
  const codeFrom = async (host, { id }, allNights) =>
    (await host.ok(`POST /api/games/${id}/seats/${dev.id}/code`, { allNights })).code;
  const allNights = await codeFrom(asha, await play(asha), true);
  const planned = await asha.createGame({ tableId: table.id });
  const watch = await asha.ok(`POST /api/games/${planned.id}/watch`);
  await asha.ok(`PUT /api/tables/${table.id}/host`, { userId: ben.id });
  await ben.ok(`DELETE /api/tables/${table.id}/members/${asha.id}`);
  const later = await play(ben);

  const spectator = await asha.connect({ type: 'spectate', code: watch.code });
  await expect.poll(spectator.isClosed).toBe(true);
  expect(spectator.inbox).toEqual([{ type: 'linkOff' }]);
  const alias = await server.signIn('Not Asha');
  expect((await alias.request('POST /api/claims', { code: allNights })).status).toBe(404);
  await alias.ok('POST /api/claims', { code: await codeFrom(ben, later, true) });
});
