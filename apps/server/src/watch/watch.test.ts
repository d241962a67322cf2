import { booksOf, proposePayments } from '@homepoker/core';
import { DEALT_SETUP, units } from '@homepoker/core/testing';
import { expect, test } from 'vitest';
import { newId } from '../secrets.ts';
import { DealtTable } from '../testing/dealt.ts';
import { newGuest } from '../testing/person.ts';
import { startTable } from '../testing/server.ts';

async function watchedNight() {
  const { server, table, asha, ben, carla } = await startTable();
  const elif = newGuest('Elif');
  const { id } = await asha.createGame({ tableId: table.id });
  await carla.do(id, { type: 'rsvp', player: carla.player, rsvp: 'no' });
  await asha.do(id, { type: 'start', players: [asha.player, ben.player, elif] });
  const link = `/api/games/${id}/watch`;
  const spectate = (code) => asha.connect({ type: 'spectate', code });
  return { server, table, asha, ben, carla, elif, id, link, spectate };
}

const cashOut = ({ id }, figure) => ({
  type: 'cashOut',
  seatId: id,
  amount: units(figure),
  playsOn: false,
});

test('a link is off until the host makes one, and no other code opens the game', async () => {
  const { asha, table, id, link, spectate } = await watchedNight();
  expect(await asha.ok(`GET ${link}`)).toEqual({ code: null });
  const { code } = await asha.ok(`POST ${link}`);
  expect(code).toMatch(/^[A-Z2-9]{16}$/);
  expect(await asha.ok(`GET ${link}`)).toEqual({ code });
  for (const wrong of [id, table.inviteCode, code.slice(1)]) {
    expect(await (await spectate(wrong)).take()).toEqual([{ type: 'linkOff' }]);
  }
  expect(await (await spectate(code.toLowerCase())).take()).toMatchObject([{ type: 'game' }]);
  expect((await asha.request(`POST /api/invites/${code}`)).status).toBe(404);
});

test('a spectator follows the books and the payments, and learns no id', async () => {
  const { asha, ben, carla, elif, table, id, link, spectate } = await watchedNight();
  const socket = await spectate((await asha.ok(`POST ${link}`)).code);
  const [first] = await socket.take();
  const real = await asha.do(id, cashOut(asha, 45), cashOut(ben, 15), cashOut(elif, 0), {
    type: 'settle',
  });
  const [second] = await socket.take();
  expect(second.update.game.entries).toHaveLength(3);

  const entries = [first, second].flatMap(({ update }) => update.game.entries);
  const game = { ...second.update.game, entries };
  const nameOf = (seatId) => game.seats.find((seat) => seat.id === seatId).name;
  expect(booksOf(game).players.map(({ seat, result }) => [seat.name, result])).toEqual([
    ['Asha', units(25)],
    ['Ben', units(-5)],
    ['Elif', units(-20)],
  ]);
  expect(
    proposePayments(game).map((pay) => [nameOf(pay.fromSeatId), nameOf(pay.toSeatId), pay.amount]),
  ).toEqual([
    ['Elif', 'Asha', units(20)],
    ['Ben', 'Asha', units(5)],
  ]);

  const sent = JSON.stringify([first, second]);
  const seatIds = real.seats.flatMap((seat) => [seat.id, seat.guestId ?? seat.userId]);
  const secrets = [id, table.id, table.inviteCode, asha.deviceId, carla.deviceId, 'Carla'];
  expect([...secrets, ...seatIds].filter((secret) => sent.includes(secret))).toEqual([]);
});

test.each(['POST', 'DELETE'])('%s ends the old link for those who have it open', async (method) => {
  const { server, asha, link, spectate } = await watchedNight();
  const { code } = await asha.ok(`POST ${link}`);
  const socket = await spectate(code);
  await socket.take();
  await asha.ok(`${method} ${link}`);
  await server.hub.idle();
  await expect.poll(socket.isClosed).toBe(true);
  expect(socket.inbox).toEqual([{ type: 'linkOff' }]);
  expect(await (await spectate(code)).take()).toEqual([{ type: 'linkOff' }]);
});

test('a spectator who asks for another game is cut off', async () => {
  const { asha, link, spectate } = await watchedNight();
  const other = await asha.createGame();
  const socket = await spectate((await asha.ok(`POST ${link}`)).code);
  await socket.take();
  socket.send({ type: 'watch', gameId: other.id, since: 0 });
  await expect.poll(socket.isClosed).toBe(true);
  expect(socket.inbox).toEqual([]);
});

test('a spectator of a dealt game gets no card, handle or account id', async () => {
  const { server, table, asha, ben, spectate } = await watchedNight();
  await ben.ok('PUT /api/profile', { displayName: 'Ben', currency: 'USD', paymentHandle: 'b@ok' });
  const { id } = await asha.startGame([asha.player, ben.player], {
    ...DEALT_SETUP,
    tableId: table.id,
  });
  const socket = await spectate((await asha.ok(`POST /api/games/${id}/watch`)).code);
  const dealt = new DealtTable(server, id, [asha, ben]);
  await dealt.wait();
  await dealt.play(...Array(8).fill('call'));
  await dealt.wait();
  const sent = await socket.take();
  expect(booksOf(sent[0].update.game).pot).toBe(units(40));
  expect(JSON.stringify(sent)).not.toMatch(
    new RegExp(`"[2-9TJQKA][cdhs]"|b@ok|${asha.id}|${ben.id}`),
  );
  socket.send({ type: 'follow', dealerId: id });
  await expect.poll(socket.isClosed).toBe(true);
  expect(socket.inbox).toEqual([]);
});

test("an imported game's entries do not give its id away", async () => {
  const { server, table, asha, ben } = await startTable();
  const path = `/api/tables/${table.id}/imports/${newId()}`;
  const people = [asha, ben].map(({ id }) => ({ who: { id }, nameDigests: [] }));
  const head = { source: 'Old', arrival: 'history', timeZone: 'UTC', gameCount: 1, people };
  const results = [500, -500].map((net, person) => ({ person, moneyIn: 2_000, net }));
  const night = { key: 'a'.repeat(24), name: 'Old', currency: 'USD', startedAt: 0, results };
  await asha.ok(`PUT ${path}`, head);
  await asha.ok(`PUT ${path}/games`, { from: 0, games: [{ ...night, fix: null }] });
  await asha.ok(`POST ${path}/save`);
  await server.advance(1_000);
  const [{ id }] = (await asha.ok('GET /api/history')).games;
  const { code } = await asha.ok(`POST /api/games/${id}/watch`);
  const [{ update }] = await (await asha.connect({ type: 'spectate', code })).take();
  expect(booksOf(update.game).players.map(({ result }) => result)).toEqual([500, -500]);
  expect(JSON.stringify(update)).not.toContain(id);
});
