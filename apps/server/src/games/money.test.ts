import { endGameAsShown, openDebts } from '@homepoker/core';
import { units } from '@homepoker/core/testing';
import { expect, test } from 'vitest';
import { newGuest } from '../testing/person.ts';
import { startTable } from '../testing/server.ts';

test('costs, chips, adjustments and Reopen outlast a restart, and the table keeps the set-up', async () => {
  const { server, table, asha, ben } = await startTable();
  const elif = newGuest('Elif');
  const { id } = await asha.startGame([asha.player, ben.player, elif], { tableId: table.id });
  const chipSet = [
    { colour: 'red', value: 5 },
    { colour: 'white', value: 1 },
  ];
  const settling = await asha.do(
    id,
    { type: 'setChips', chipsPerBuyIn: 200, chipSet },
    { type: 'setPlan', plan: 'banker', bankerSeatId: elif.id },
    { type: 'addCost', seatId: ben.id, amount: 1001, sharerIds: [elif.id, asha.id], note: 'Pizza' },
    { type: 'cashOut', seatId: asha.id, amount: units(61), chips: 610, playsOn: false },
    { type: 'settle' },
    { type: 'adjust', adjustments: [{ seatId: asha.id, amount: units(-1) }] },
  );
  const [{ id: transferId }] = (await asha.do(id, endGameAsShown(settling))).transfers;
  const closed = await ben.do(id, { type: 'markPartPaid', transferId, paidSoFar: units(4) });
  const home = await ben.ok('GET /api/home');
  expect(home.debts).toMatchObject([{ amount: -599, paidSoFar: units(4) }]);
  expect(home.debts).toEqual(openDebts(closed, ben.id));
  const [{ setup, players }] = home.tables[0].lastGames;
  const guestId = home.tables[0].guests[0].id;
  expect(setup).toMatchObject({
    chipsPerBuyIn: 200,
    chipSet,
    plan: 'banker',
    bankerSeatId: guestId,
  });
  expect(players.map((player) => player.id)).toEqual([asha.id, ben.id, guestId]);

  const reopened = await asha.do(id, { type: 'reopen' });
  await server.restart();
  expect(await ben.game(id)).toEqual(reopened);
  expect((await ben.ok('GET /api/home')).debts).toEqual([]);
});

test('a take-out that syncs late cannot overdraw the box', async () => {
  const { asha, ben } = await startTable();
  const { id } = await asha.startGame([asha.player, ben.player], { type: 'diwali', buyIn: 0 });
  const takeOut = { type: 'boxOut', seatId: ben.id, amount: units(30) };
  await asha.do(id, { type: 'boxIn', seatId: asha.id, amount: units(50) });
  const refusals = await Promise.all([asha.try(id, takeOut), asha.try(id, takeOut)]);
  expect(refusals.filter(Boolean)).toEqual([
    { code: 'boxShort', message: 'The box holds only $20.' },
  ]);
});

test('a payment handle reaches only those who owe its owner', async () => {
  const { table, asha, ben, carla } = await startTable();
  const profile = { displayName: 'Ben', currency: 'USD' };
  await ben.ok('PUT /api/profile', { ...profile, paymentHandle: ' ben@okbank ' });
  expect((await ben.ok('PUT /api/profile', profile)).paymentHandle).toBe('ben@okbank');
  const game = await asha.playGame(
    [
      [asha.player, 0],
      [ben.player, 10],
      [carla.player, -10],
    ],
    { tableId: table.id },
  );
  const seenBy = async (person) =>
    JSON.stringify([await person.ok('GET /api/home'), await person.game(game.id)]);
  expect((await carla.ok('GET /api/home')).handles).toEqual([
    { userId: ben.id, handle: 'ben@okbank' },
  ]);
  expect(await seenBy(asha)).not.toContain('okbank');
  await carla.do(game.id, { type: 'markPaid', transferId: game.transfers[0].id, paid: true });
  expect(await seenBy(carla)).not.toContain('okbank');

  const tooLong = await ben.request('PUT /api/profile', {
    ...profile,
    paymentHandle: 'x'.repeat(101),
  });
  expect(tooLong.body.message).toMatch(/at most 100 characters/);
  expect(
    (await ben.ok('PUT /api/profile', { ...profile, paymentHandle: '' })).paymentHandle,
  ).toBeNull();
});

test('a game goes to one member at a time, who need not have a seat', async () => {
  const { server, table, asha, ben, carla } = await startTable();
  const { id } = await asha.startGame([asha.player, ben.player], { tableId: table.id });
  const hand = async (from, to) =>
    (await from.request(`PUT /api/games/${id}/host`, { userId: to.id })).body.code;
  const rebuy = { type: 'rebuy', seatId: ben.id, multiplier: 1 };
  expect(await hand(asha, await server.signIn('Sam'))).toBe('notAtTable');
  expect(await hand(asha, carla)).toBeUndefined();
  expect((await asha.try(id, rebuy)).code).toBe('notHost');
  expect(await hand(asha, asha)).toBe('notHost');
  expect((await carla.do(id, rebuy)).entries.map(({ kind }) => kind).slice(2)).toEqual([
    'handOver',
    'rebuy',
  ]);
});

test('a one-off game is not handed to a deleted account, which could never hand it back', async () => {
  const { asha, ben } = await startTable();
  const { id } = await asha.createGame();
  const { code } = await asha.ok(`POST /api/games/${id}/invite`);
  await ben.ok(`POST /api/invites/${code}`);
  await asha.do(id, { type: 'start', players: [asha.player, ben.player] });
  await ben.ok('DELETE /api/account');
  const reply = await asha.request(`PUT /api/games/${id}/host`, { userId: ben.id });
  expect(reply.body.code).toBe('notAtTable');
});

test('the settlement of a game that ended through a banker lists each payment once', async () => {
  const { table, asha, ben, carla } = await startTable();
  const results = [
    [ben.player, -10],
    [carla.player, 10],
  ];
  const { id } = await asha.playGame(results, { tableId: table.id, plan: 'banker' });
  expect((await ben.ok(`GET /api/games/${id}/settlement`)).payments).toEqual([
    { fromSeatId: ben.id, toSeatId: asha.id, amount: units(10) },
    { fromSeatId: asha.id, toSeatId: carla.id, amount: units(10) },
  ]);
});

test('a box kept offline loses nothing when one of the party leaves the table', async () => {
  const { table, asha, ben } = await startTable();
  const setup = { tableId: table.id, type: 'diwali' };
  const { id } = await asha.startGame([asha.player, ben.player], setup);
  await ben.ok(`DELETE /api/tables/${table.id}/members/${ben.id}`);
  expect(await asha.try(id, { type: 'boxIn', seatId: ben.id, amount: units(5) })).toBeNull();
});

test('a member who was seated as a guest while away can take the game and hand it back', async () => {
  const { table, asha, ben } = await startTable();
  await ben.ok(`DELETE /api/tables/${table.id}/members/${ben.id}`);
  const { id, seats } = await asha.startGame([asha.player, ben.player], { tableId: table.id });
  await ben.ok(`POST /api/invites/${table.inviteCode}`);
  await asha.ok(`PUT /api/games/${id}/host`, { userId: ben.id });
  await ben.ok(`PUT /api/games/${id}/host`, { userId: asha.id });
  expect(await asha.game(id)).toMatchObject({ hostId: asha.id, seats });
});
