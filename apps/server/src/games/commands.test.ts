import { booksOf, openDebts } from '@homepoker/core';
import { CASH_SETUP, units } from '@homepoker/core/testing';
import { expect, test } from 'vitest';
import { newId } from '../secrets.ts';
import { newGuest } from '../testing/person.ts';
import { startTable } from '../testing/server.ts';

async function liveGame() {
  const world = await startTable();
  const { id } = await world.asha.startGame([world.asha.player, world.ben.player], {
    tableId: world.table.id,
  });
  return { ...world, id, rebuy: { type: 'rebuy', seatId: world.ben.id, multiplier: 2 } };
}

const codes = ({ receipts }) => receipts.map(({ refusal }) => refusal?.code ?? null);

test('a command sent many times at once is applied once', async () => {
  const { asha } = await startTable();
  const id = newId();
  const commands = [
    { type: 'createGame', setup: CASH_SETUP, hostName: 'Asha' },
    { type: 'start', players: [asha.player] },
    { type: 'rebuy', seatId: asha.id, multiplier: 2 },
  ].map((action) => asha.command(id, action));
  const replies = await Promise.all([1, 2, 3, 4].map(() => asha.post([...commands, commands[2]])));
  expect(replies.flatMap(codes)).toEqual(Array(16).fill(null));
  expect(booksOf(await asha.game(id)).pot).toBe(units(60));
});

test('a program ends a game with the settlement that the server works out', async () => {
  const { asha, ben, id } = await liveGame();
  const route = `GET /api/games/${id}/settlement`;
  const cashOut = (seatId, amount) => ({ type: 'cashOut', seatId, amount, playsOn: false });
  await asha.do(id, cashOut(asha.id, units(35)), { type: 'settle' });
  expect(await ben.ok(route)).toMatchObject({ onTable: units(5), payments: [] });

  await asha.do(id, cashOut(ben.id, units(5)));
  const settlement = await ben.ok(route);
  expect(settlement).toEqual({
    onTable: 0,
    results: [
      { seatId: asha.id, result: units(15) },
      { seatId: ben.id, result: units(-15) },
    ],
    payments: [{ fromSeatId: ben.id, toSeatId: asha.id, amount: units(15) }],
  });
  const { status, transfers } = await asha.do(id, { ...settlement, type: 'endGame' });
  expect(status).toBe('closed');
  await asha.do(id, { type: 'markPaid', transferId: transfers[0].id, paid: true });
  expect(await ben.ok(route)).toEqual(settlement);
});

test('racing devices lose no entry', async () => {
  const { server, asha, id, rebuy } = await liveGame();
  const laptop = await server.signIn('Asha');
  await Promise.all(
    Array.from({ length: 20 }, (_, index) => (index % 2 ? asha : laptop).do(id, rebuy)),
  );
  await server.restart();
  expect(booksOf(await asha.game(id)).pot).toBe(units(40 + 20 * 40));
});

test('a retry gets the same refusal, and an id cannot be reused', async () => {
  const { asha, id, rebuy } = await liveGame();
  const early = asha.command(id, { type: 'clearPayment', transferId: newId() });
  expect(codes(await asha.post([early]))).toEqual(['wrongStatus']);
  await asha.do(id, { type: 'settle' });
  expect(codes(await asha.post([early, { ...early, action: rebuy }]))).toEqual([
    'wrongStatus',
    'idTaken',
  ]);
});

test('a bad command is refused alone, naming its fault', async () => {
  const { asha, id, rebuy } = await liveGame();
  const bad = [
    [{ ...rebuy, multiplier: 3 }, /multiplier/],
    [{ type: 'buyIn', seatId: asha.id, amount: 1.5 }, /amount/],
    [{ type: 'buyIn', seatId: asha.id, amount: -100 }, /negative/],
    [{ type: 'buyIn', seatId: asha.id, amount: 1e12 + 1 }, /10,000,000,000/],
    [{ type: 'addPlayers', players: [newGuest('x'.repeat(61))] }, /60 characters/],
    [{ type: 'addPlayers', players: [newGuest('a\0')] }, /control characters/],
    [{ type: 'addPlayers', players: Array(201).fill(newGuest('x')) }, /200 seats/],
    [{ type: 'shuffle' }, /type/],
    [null, /object/],
  ];
  const { receipts } = await asha.post(
    [...bad.map(([action]) => action), rebuy].map((action) => asha.command(id, action)),
  );
  expect(receipts.map(({ refusal }) => refusal?.message)).toEqual([
    ...bad.map(([, reason]) => expect.stringMatching(reason)),
    undefined,
  ]);
});

test('a request past the limit is refused by name', async () => {
  const { asha } = await startTable();
  expect(await asha.request('POST /api/tables', { name: 'x'.repeat(300_000) })).toEqual({
    status: 413,
    body: { code: 'limit', message: 'A request can be at most 256 kB.' },
  });
});

test('only accounts at the table are seated as themselves, under their own names', async () => {
  const { server, asha, carla, id } = await liveGame();
  const stranger = await server.signIn('Sam');
  const { seats } = await asha.do(id, {
    type: 'addPlayers',
    players: [{ ...stranger.player, name: 'Typed' }],
  });
  expect(seats.at(-1)).toMatchObject({ userId: null, name: 'Typed' });
  expect((await stranger.home()).games).toEqual([]);
  const game = await asha.do(id, {
    type: 'addPlayers',
    players: [{ ...carla.player, name: 'Someone else' }],
  });
  expect(game.seats.at(-1).name).toBe('Carla');
});

test('a reply and a push carry only the entries that changed', async () => {
  const { asha, ben, id, rebuy } = await liveGame();
  const socket = await ben.connect();
  socket.send({ type: 'watch', gameId: id, since: 0 });
  const [{ update: whole }] = await socket.take();
  expect(whole.game.entries).toHaveLength(2);

  const commands = [rebuy, { type: 'undo', entryId: whole.game.entries[0].id }].map((action) =>
    asha.command(id, action),
  );
  const { updates } = await asha.post(commands, { [id]: whole.version });
  expect(updates[0].game.entries.map(({ kind, undoneBy }) => [kind, undoneBy])).toEqual([
    ['buyin', asha.id],
    ['rebuy', null],
  ]);
  await expect.poll(() => socket.inbox).toEqual([{ type: 'game', update: updates[0] }]);
});

test('a closed game comes back from the database as it was decided, and Home lists its debts', async () => {
  const { server, asha, ben, carla, table } = await startTable();
  const results = [
    [asha.player, 60.5],
    [ben.player, -40],
    [newGuest('明'), -30.5],
    [carla.player, 10],
  ];
  const { id, transfers } = await asha.playGame(results, { tableId: table.id });
  const game = await carla.do(id, { type: 'markPaid', transferId: transfers[0].id, paid: true });
  await server.restart();
  expect(await ben.game(id)).toEqual(game);
  const debts = await Promise.all(
    [asha, ben, carla].map(async (person) => (await person.home()).debts),
  );
  expect(debts).toEqual([asha, ben, carla].map((person) => openDebts(game, person.id)));
  expect(debts.map((list) => list.length)).toEqual([2, 1, 0]);
});

test('a night recorded offline is kept when one of its players has left the table', async () => {
  const { asha, ben, table } = await startTable();
  await ben.ok(`DELETE /api/tables/${table.id}/members/${ben.id}`);
  await asha.playGame(
    [
      [asha.player, 5],
      [ben.player, -5],
    ],
    { tableId: table.id },
  );
  expect((await asha.home()).debts).toMatchObject([{ amount: units(5), person: { name: 'Ben' } }]);
  expect(await ben.home()).toMatchObject({ games: [], debts: [] });
});

test('a member who left is not taken for a guest of the same name', async () => {
  const { asha, ben, table } = await startTable();
  await asha.playGame(
    [
      [asha.player, 20],
      [newGuest('Ben'), -20],
    ],
    { tableId: table.id },
  );
  await ben.ok(`DELETE /api/tables/${table.id}/members/${ben.id}`);
  await asha.playGame(
    [
      [asha.player, -20],
      [ben.player, 20],
    ],
    { tableId: table.id },
  );
  expect(new Set((await asha.home()).debts.map(({ person }) => person.id)).size).toBe(2);
});

test('a guest can be removed, typed and picked again in one batch', async () => {
  const { asha, table } = await startTable();
  const { seats } = await asha.startGame([newGuest('Gus')], { tableId: table.id });
  const gus = { id: seats[1].guestId, kind: 'guest', name: 'Gus' };
  const invite = (player) => ({ type: 'invite', players: [player], rsvp: 'yes' });
  const { id } = await asha.createGame({ tableId: table.id });
  await asha.do(id, invite(gus));
  const game = await asha.do(
    id,
    { type: 'removeSeat', seatId: gus.id },
    invite(newGuest('Gus')),
    invite(gus),
  );
  expect(game.seats.map(({ name }) => name)).toEqual(['Asha', 'Gus', 'Gus']);
});
