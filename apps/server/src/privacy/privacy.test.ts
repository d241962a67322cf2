import { booksOf } from '@homepoker/core';
import { DEALT_SETUP, tournamentSetup, units } from '@homepoker/core/testing';
import { nameDigest } from '@homepoker/ledger-io/games';
import { expect, test } from 'vitest';
import { newId } from '../secrets.ts';
import { contentsOf } from '../testing/contents.ts';
import { DealtTable } from '../testing/dealt.ts';
import { newGuest } from '../testing/person.ts';
import { startTable } from '../testing/server.ts';
import { GAMES_A_PAGE } from './my-data.ts';

const NAME = 'Zebulon Quillfeather';

/** The tables in which any value matches, whichever features made them. */
async function tablesHolding({ services }, pattern) {
  const contents = await contentsOf(services.database);
  return Object.keys(contents).filter((name) => pattern.test(contents[name].join()));
}

async function join(server, table) {
  const person = await server.signIn(NAME);
  await person.ok('PUT /api/profile', {
    displayName: NAME,
    currency: 'USD',
    paymentHandle: 'zq@okbank',
  });
  if (table) await person.ok(`POST /api/invites/${table.inviteCode}`);
  return person;
}

async function importNight(host, tableId, whos) {
  const url = `/api/tables/${tableId}/imports/${newId()}`;
  const people = whos.map(([who, name]) => ({ who, nameDigests: [nameDigest(name)] }));
  const head = { source: 'old.csv', arrival: 'history', timeZone: 'UTC', gameCount: 1, people };
  const results = people.map((_, person) => ({ person, moneyIn: null, net: 0 }));
  const night = { key: nameDigest('night'), name: 'Old', currency: 'USD', startedAt: 1e12 };
  await host.ok(`PUT ${url}`, head);
  await host.ok(`PUT ${url}/games`, { from: 0, games: [{ ...night, results, fix: null }] });
  await host.ok(`POST ${url}/save`);
  await host.server.advance(1_000);
}

/** The guest stays on the roster, is imported by name, and is then merged with a nickname. */
async function claimOneOfThreeNights(host, { id: tableId }, person) {
  const play = (name) => host.playGame([[newGuest(name), 0]], { tableId });
  const [claimed, unclaimed, nicknamed] = [await play(NAME), await play(NAME), await play('Quill')];
  const { id: seatId, guestId } = claimed.seats[1];
  await importNight(host, tableId, [[{ id: guestId }, NAME]]);
  const path = `/api/games/${claimed.id}/seats/${seatId}/code`;
  const { code } = await host.ok(`POST ${path}`, { allNights: false });
  await person.ok('POST /api/claims', { code });
  const intoId = nicknamed.seats[1].guestId;
  await host.ok(`POST /api/tables/${tableId}/guests/${guestId}/merge`, { intoId });
  return unclaimed;
}

/** Leaves the person in the middle of everything else that the server keeps. */
async function useEveryFeature({ server, table, asha }, person) {
  const atTable = { tableId: table.id };
  const players = [asha.player, person.player];
  await person.ok('POST /api/account-key');
  await person.ok('POST /api/device-links');
  await person.ok('PATCH /api/notifications', { blinds: false });
  await person.ok('POST /api/nudges', { userId: asha.id });
  await person.createGame({ ...atTable, scheduledAt: Date.now() + 1e9, repeat: 'weekly' });
  const tournament = await person.startGame(players, { ...tournamentSetup(), ...atTable });
  expect(
    await person.try(tournament.id, { type: 'invite', players: [person.player], rsvp: 'NO' }),
  ).not.toBeNull();
  await importNight(asha, table.id, [[{ id: person.id }, NAME]]);

  const { id } = await asha.startGame(players, { ...DEALT_SETUP, ...atTable });
  const playHand = async (dealt) => {
    await dealt.wait();
    await dealt.play('fold');
    await dealt.wait();
  };
  await playHand(new DealtTable(server, id, [asha, person]));
  await playHand(await DealtTable.sit(server, '2', [asha, person]));
}

test("after a deletion no table holds the person's name or handle, and others' books are unchanged", async () => {
  const { server, table, asha, ben } = await startTable();
  const zeb = await join(server, table);
  const atTable = { tableId: table.id };
  const night = await zeb.playGame(
    [
      [zeb.player, 30],
      [asha.player, -20],
      [newGuest('Elif'), -10],
    ],
    atTable,
  );
  await useEveryFeature({ server, table, asha }, zeb);
  // A night claimed as a guest, and one at a table that he was seated at without being a member.
  const claimed = await ben.playGame([[newGuest(NAME), 0]]);
  const { code } = await ben.ok(`POST /api/games/${claimed.id}/seats/${claimed.seats[1].id}/code`, {
    allNights: false,
  });
  await zeb.ok('POST /api/claims', { code });
  const elsewhere = await ben.ok('POST /api/tables', { name: 'Elsewhere' });
  const unclaimed = await claimOneOfThreeNights(ben, elsewhere, zeb);
  const third = await ben.ok('POST /api/tables', { name: 'Third' });
  const standIn = await ben.startGame([zeb.player], { tableId: third.id });
  const socket = await zeb.connect();
  await socket.take();
  const traces = new RegExp(`Zebulon|Quill|okbank|${nameDigest(NAME)}`, 'i');
  expect(await tablesHolding(server, traces)).toEqual(
    expect.arrayContaining(['guests', 'identities', 'nameMatches', 'users']),
  );

  await zeb.ok('DELETE /api/account');
  // Asha's phone was offline, and still knows him by name.
  await asha.startGame([asha.player, zeb.player], atTable);
  expect(await tablesHolding(server, traces)).toEqual([]);
  expect((await socket.take()).at(-1)).toEqual({ type: 'signedOut' });
  expect((await zeb.request('GET /api/home')).status).toBe(401);

  const after = await asha.game(night.id);
  expect([after.entries, after.transfers]).toEqual([night.entries, night.transfers]);
  expect(booksOf(after).players.map(({ seat, result }) => [seat.name, result])).toEqual([
    ['Former player', units(30)],
    ['Asha', units(-20)],
    ['Elif', units(-10)],
  ]);
  expect((await asha.home()).debts).toMatchObject([{ person: { name: 'Former player' } }]);
  for (const { id } of [claimed, unclaimed, standIn])
    expect((await ben.game(id)).seats[1].name).toBe('Former player');

  const again = await server.signIn(NAME);
  expect(again.id).not.toBe(zeb.id);
  expect(await again.home()).toMatchObject({ tables: [], games: [] });
});

test('hosted tables and games pass to a member', async () => {
  const { server, table, asha, ben, carla } = await startTable();
  const live = await asha.startGame([asha.player, carla.player], { tableId: table.id });
  const oneOff = await asha.createGame();
  await carla.ok(`POST /api/invites/${(await asha.ok(`GET /api/games/${oneOff.id}/invite`)).code}`);
  await asha.ok('DELETE /api/account');
  await server.restart();

  const [passed] = (await ben.home()).tables;
  expect([passed.hostId, passed.members.map(({ name }) => name)]).toEqual([
    ben.id,
    ['Ben', 'Carla'],
  ]);
  await ben.do(live.id, { type: 'rebuy', seatId: carla.id, multiplier: 1 });
  expect(await carla.game(oneOff.id)).toMatchObject({
    hostId: carla.id,
    seats: [{ name: 'Carla' }],
  });
});

test('with nobody to pass them to, they are closed and their links end', async () => {
  const { server, ben } = await startTable();
  const zeb = await join(server);
  const table = await zeb.ok('POST /api/tables', { name: 'Alone' });
  const { id } = await zeb.createGame();
  const invite = await zeb.ok(`GET /api/games/${id}/invite`);
  const { code } = await zeb.ok(`POST /api/games/${id}/watch`);
  await zeb.ok('DELETE /api/account');
  for (const dead of [table.inviteCode, invite.code])
    expect((await ben.request(`POST /api/invites/${dead}`)).status).toBe(404);
  expect(await (await ben.connect({ type: 'spectate', code })).take()).toEqual([
    { type: 'linkOff' },
  ]);
});

test('two members who delete at once leave the table to the third', async () => {
  const { table, asha, ben, carla } = await startTable();
  const { id } = await asha.startGame([asha.player, ben.player], { tableId: table.id });
  await Promise.all([asha, ben].map((person) => person.ok('DELETE /api/account')));
  expect((await carla.home()).tables).toMatchObject([
    { hostId: carla.id, members: [{ id: carla.id }] },
  ]);
  expect((await carla.game(id)).hostId).toBe(carla.id);
});

test("my data has each of my games once, and nobody's secrets", async () => {
  const { table, asha, ben } = await startTable();
  const { key } = await asha.ok('POST /api/account-key');
  const mine = [];
  for (let count = 0; count <= GAMES_A_PAGE; count += 1) mine.push((await asha.createGame()).id);
  await ben.createGame({ tableId: table.id });

  const data = await asha.ok('GET /api/my-data');
  expect(data).toMatchObject({
    account: { displayName: 'Asha' },
    identities: [{ provider: 'google', subject: 'Asha' }],
    tables: [{ name: 'Thursday', isHost: true }],
  });
  for (const secret of [key, asha.session, table.inviteCode])
    expect(JSON.stringify(data)).not.toContain(secret);

  const first = await asha.ok('GET /api/my-data/games');
  const second = await asha.ok(`GET /api/my-data/games?after=${first.next}`);
  expect(second.next).toBeNull();
  expect([...first.games, ...second.games].map(({ id }) => id).sort()).toEqual(mine.sort());
});
