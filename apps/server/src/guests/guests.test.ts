import { units } from '@homepoker/core/testing';
import { CODE_GUESSES } from '@homepoker/protocol';
import { expect, test } from 'vitest';
import { newGuest } from '../testing/person.ts';
import { startTable } from '../testing/server.ts';

async function tableWithGuests() {
  const made = await startTable();
  const { asha, table } = made;
  /** A night at which each named guest loses 10 to Asha. */
  const play = (names, setup) =>
    asha.playGame(
      [[asha.player, 10 * names.length], ...names.map((name) => [newGuest(name), -10])],
      { tableId: table.id, ...setup },
    );
  const roster = async () => (await asha.home()).tables[0].guests;
  const guestPath = async (name) =>
    `/api/tables/${table.id}/guests/${(await roster()).find((guest) => guest.name === name).id}`;
  const merge = async (name, into) =>
    asha.request(`POST ${await guestPath(name)}/merge`, {
      intoId: (await guestPath(into)).split('/').at(-1),
    });
  const issue = async (game, allNights = false) =>
    (await asha.ok(`POST ${codePath(game)}`, { allNights })).code;
  return { ...made, play, roster, guestPath, merge, issue };
}

const codePath = ({ id, seats }) =>
  `/api/games/${id}/seats/${seats.find((seat) => seat.guestId).id}/code`;
const names = (people) => people.map(({ name }) => name);
const claim = (person, code) => person.request('POST /api/claims', { code });

test('a rename reaches every night, and those who have one open', async () => {
  const { asha, ben, play, guestPath } = await tableWithGuests();
  const [first, second] = [await play(['Elf']), await play(['Elf'])];
  const socket = await ben.connect();
  socket.send({ type: 'watch', gameId: first.id, since: 0 });
  await socket.take();
  await asha.ok(`PATCH ${await guestPath('Elf')}`, { name: ' Elif ' });
  const pushed = (await socket.take()).find(({ type }) => type === 'game');
  expect(names(pushed.update.game.seats)).toEqual(['Asha', 'Elif']);
  expect(names((await ben.game(second.id)).seats)).toEqual(['Asha', 'Elif']);
});

test("a game's host renames its guests, unless they are on another host's roster", async () => {
  const { ben, table } = await tableWithGuests();
  const [elf, dve] = [newGuest('Elf'), newGuest('Dve')];
  const oneOff = await ben.startGame([ben.player, elf]);
  const atTable = await ben.startGame([ben.player, dve], { tableId: table.id });
  const rename = (game, seat, name) =>
    ben.request(`PATCH /api/games/${game.id}/seats/${seat.id}`, { name });

  expect((await rename(oneOff, elf, 'Elif')).status).toBe(200);
  expect((await rename(oneOff, ben, 'Benny')).body.message).toBe('No guest has that seat.');
  expect(names((await ben.game(oneOff.id)).seats)).toEqual(['Ben', 'Elif']);
  expect((await rename(atTable, dve, 'Dev')).body.code).toBe('notAllowed');
  expect(names((await ben.game(atTable.id)).seats)).toEqual(['Ben', 'Dve']);
});

test('a merge joins two histories, unless both played in one game', async () => {
  const { asha, play, roster, merge, issue } = await tableWithGuests();
  const nights = [await play(['Mike']), await play(['Michael'])];
  await play(['Mike', 'Dev'], { name: 'Big night' });
  const [seatCode, allCode] = [await issue(nights[0]), await issue(nights[1], true)];

  expect((await merge('Mike', 'Dev')).body.message).toMatch(/^Both have a seat in Big night on /);
  expect(names((await asha.game(nights[0].id)).seats)).toEqual(['Asha', 'Mike']);

  expect((await merge('Mike', 'Michael')).status).toBe(200);
  expect(names(await roster())).toEqual(['Michael', 'Dev']);
  const merged = await asha.game(nights[0].id);
  expect(merged).toEqual({ ...nights[0], seats: merged.seats });
  const owedBy = (await asha.home()).debts.map(({ person }) => person.name);
  expect(owedBy.sort()).toEqual(['Dev', 'Michael', 'Michael', 'Michael']);

  const sam = await asha.server.signIn('Sam');
  expect((await claim(sam, allCode)).status).toBe(404);
  expect((await claim(sam, seatCode)).body.games).toHaveLength(1);
});

test('a name entered twice but played once can be merged either way', async () => {
  const { asha, table, roster, merge } = await tableWithGuests();
  const [mike, michael, mick] = ['Mike', 'Michael', 'Mick'].map(newGuest);
  const { id } = await asha.createGame({ tableId: table.id });
  await asha.do(id, { type: 'invite', players: [mike, michael, mick], rsvp: 'no' });
  expect((await merge('Mike', 'Michael')).status).toBe(409);
  await asha.do(id, { type: 'start', players: [michael] });
  const cashOut = { type: 'cashOut', seatId: michael.id, amount: units(20), playsOn: false };
  const results = [{ seatId: michael.id, result: 0 }];
  await asha.do(id, cashOut, { type: 'settle' }, { type: 'endGame', results, payments: [] });

  expect((await merge('Mike', 'Michael')).status).toBe(200);
  expect((await merge('Michael', 'Mick')).status).toBe(200);
  expect(names(await roster())).toEqual(['Mick']);
  expect((await asha.game(id)).seats.slice(1)).toMatchObject([{ id: michael.id, name: 'Mick' }]);
});

test('a claim brings the seat and its open payment, but not the table', async () => {
  const { server, ben, play, roster, issue } = await tableWithGuests();
  const [night, other] = [await play(['Elif']), await play(['Elif'])];
  const code = await issue(night);
  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{4}-[2-9A-HJKMNP-Z]{4}$/);
  const seen = JSON.stringify([await ben.game(night.id), await ben.home()]);
  expect(seen).not.toMatch(new RegExp(code.replace('-', '-?')));

  const sam = await server.signIn('Sam');
  const asTyped = ` ${code.toLowerCase().replace('-', ' ')}\n`;
  const preview = await sam.ok('POST /api/claims/preview', { code: asTyped });
  expect(preview).toEqual({
    guestName: 'Elif',
    games: [
      {
        id: night.id,
        name: night.name,
        playedAt: night.startedAt,
        timeZone: 'UTC',
        currency: 'USD',
        result: units(-10),
      },
    ],
    openPayments: [{ personName: 'Asha', amount: units(-10), currency: 'USD' }],
  });
  expect((await sam.home()).games).toEqual([]);

  expect((await claim(sam, asTyped)).body).toEqual(preview);
  expect(await sam.home()).toMatchObject({
    tables: [],
    games: [{ id: night.id, myResult: units(-10) }],
    debts: [{ amount: units(-10) }],
  });
  expect((await sam.request(`GET /api/games/${other.id}`)).status).toBe(404);
  expect(names(await roster())).toEqual(['Elif']);
  await sam.do(night.id, { type: 'markPaid', transferId: night.transfers[0].id, paid: true });
});

test('a wrong code, a used code and a second seat each have their own message', async () => {
  const { server, asha, ben, table, play, roster, issue } = await tableWithGuests();
  const first = await play(['Elif']);
  const withBen = [
    [ben.player, 5],
    [newGuest('Elif'), -5],
  ];
  await asha.playGame(withBen, { tableId: table.id, name: 'Big night' });
  const [voided, code] = [await issue(first), await issue(first, true)];
  const [sam, tom] = [await server.signIn('Sam'), await server.signIn('Tom')];
  const message = async (person, typed) => (await claim(person, typed)).body.message;

  expect(await message(sam, voided)).toMatch(/not right/);
  expect(await message(ben, code)).toMatch(/^You already have a seat in Big night on /);
  expect(names((await ben.game(first.id)).seats)).toEqual(['Asha', 'Elif']);
  expect((await claim(sam, code)).body.games).toHaveLength(2);
  expect(await roster()).toEqual([]);
  expect(await message(tom, code)).toBe('That code has already been used.');
  expect(await message(sam, code)).toMatch(/used, by you/);
});

test('a night that the guest missed is not claimed, and does not block the rest', async () => {
  const { asha, ben, table, play, roster, issue } = await tableWithGuests();
  const played = await play(['Benny']);
  const invite = { type: 'invite', players: [newGuest('Benny')], rsvp: 'no' };
  const cancelled = await asha.createGame({ tableId: table.id });
  await asha.do(cancelled.id, invite, { type: 'cancel' });
  const { id } = await asha.startGame([ben.player], { tableId: table.id });
  const cashOut = { type: 'cashOut', seatId: ben.id, amount: units(20), playsOn: false };
  const end = { type: 'endGame', results: [{ seatId: ben.id, result: 0 }], payments: [] };
  await asha.do(id, invite, cashOut, { type: 'settle' }, end);

  const idleSeat = codePath(await asha.game(id));
  expect((await asha.request(`POST ${idleSeat}`, { allNights: false })).status).toBe(404);
  expect((await asha.ok(`GET ${codePath(played)}`)).nights).toBe(1);
  const { games } = (await claim(ben, await issue(played, true))).body;
  expect(games).toMatchObject([{ id: played.id }]);
  expect(names((await asha.game(id)).seats)).toEqual(['Asha', 'Ben']);
  expect(await roster()).toEqual([]);
});

test("seating last time's players again finds the guest whose night was claimed", async () => {
  const { server, asha, table, play, roster, issue } = await tableWithGuests();
  await play(['Elif']);
  const last = await play(['Elif']);
  await claim(await server.signIn('Elif K'), await issue(last));
  const [{ players }] = (await asha.home()).tables[0].lastGames;
  const next = await asha.startGame(players, { tableId: table.id });
  expect(next.seats[1].guestId).toBe(last.seats[1].guestId);
  expect(names(await roster())).toEqual(['Elif']);
});

test('only a guest who never played, and is not expected, leaves the roster', async () => {
  const { asha, table, play, roster, guestPath } = await tableWithGuests();
  await play(['Elif'], { name: 'Big night' });
  const { id } = await asha.createGame({ tableId: table.id, name: 'Next night' });
  await asha.do(id, { type: 'invite', players: [newGuest('Typo')], rsvp: 'yes' });
  const remove = async (name) => (await asha.request(`DELETE ${await guestPath(name)}`)).body;
  expect((await remove('Elif')).message).toMatch(/^They have a seat in Big night on /);
  expect((await remove('Typo')).message).toMatch(/^They have a seat in Next night on /);
  await asha.do(id, { type: 'cancel' });
  expect(await remove('Typo')).toEqual({});
  expect(names(await roster())).toEqual(['Elif']);
});

test("only the table's host makes or reads a code for all nights", async () => {
  const { asha, ben, table, play, issue } = await tableWithGuests();
  const ashas = await play(['Elif']);
  const bens = await ben.playGame([[newGuest('Elif'), 0]], { tableId: table.id });
  const code = await issue(ashas, true);
  expect(await asha.ok(`GET ${codePath(ashas)}`)).toEqual({ code, allNights: true, nights: 2 });
  expect(await ben.ok(`GET ${codePath(bens)}`)).toEqual({
    code: null,
    allNights: false,
    nights: 1,
  });
  expect((await ben.request(`POST ${codePath(bens)}`, { allNights: true })).status).toBe(403);
});

test.each([
  ['at a table', {}],
  ['in a one-off game', { tableId: null }],
])('of racing claims %s, exactly one wins', async (_, setup) => {
  const { server, asha, play, issue } = await tableWithGuests();
  const night = await play(['Elif'], setup);
  const code = await issue(night);
  const rivals = await Promise.all(['P', 'Q', 'R', 'S', 'T'].map((name) => server.signIn(name)));
  const replies = await Promise.all(rivals.map((rival) => claim(rival, code)));
  const winners = rivals.filter((__, index) => replies[index].status === 200);
  expect(winners).toHaveLength(1);
  expect(replies.filter(({ body }) => /already been used/.test(body.message))).toHaveLength(4);
  expect((await asha.game(night.id)).seats[1].userId).toBe(winners[0].id);
});

test('guessing is stopped, on the preview and the claim alike', async () => {
  const { server, play, issue } = await tableWithGuests();
  const code = await issue(await play(['Elif']));
  const sam = await server.signIn('Sam');
  for (let tries = 0; tries < CODE_GUESSES.perUser; tries += 1)
    await sam.request('POST /api/claims/preview', { code: `wrong ${tries}` });
  expect((await claim(sam, code)).status).toBe(429);
});
