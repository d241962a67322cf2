import { endGameAsShown } from '@homepoker/core';
import { units } from '@homepoker/core/testing';
import { expect, test } from 'vitest';
import { newGuest } from '../testing/person.ts';
import { startTable } from '../testing/server.ts';

test('a game counts on the day that it started where it was played', async () => {
  const { server, asha } = await startTable();
  server.skewMs = Date.parse('2026-12-31T17:31-08:00') - Date.now();
  await asha.playGame([[asha.player, 0]], { timeZone: 'America/Los_Angeles' });
  const { years, currencies } = await asha.ok('GET /api/stats?to=2026-12');
  expect([years, currencies[0].best.day]).toEqual([['2026'], '2026-12-31']);
  expect((await asha.ok('GET /api/stats?from=2027-01')).currencies).toEqual([]);
});

test('a game closed with no entries is in History and in no stats', async () => {
  const { asha, table } = await startTable();
  const { id, entries } = await asha.startGame([asha.player], { tableId: table.id });
  const undone = await asha.do(id, { type: 'undo', entryId: entries[0].id }, { type: 'settle' });
  await asha.do(id, endGameAsShown(undone));
  expect((await asha.ok('GET /api/history')).games).toMatchObject([{ id, myResult: null }]);
  expect((await asha.ok('GET /api/stats')).currencies).toEqual([]);
  expect((await asha.ok(`GET /api/tables/${table.id}/standings`)).standings).toEqual([]);
});

test('games that close at the same moment all count, and page without a gap', async () => {
  const { server, asha, ben, carla, table } = await startTable();
  const startsAt = Date.now();
  const settling = [];
  for (let night = 0; night < 24; night += 1) {
    const [host, other] = night % 2 ? [asha, ben] : [ben, asha];
    const { id } = await host.createGame({ tableId: table.id });
    const start = { type: 'start', players: [host.player, other.player] };
    await host.post([{ ...host.command(id, start), at: startsAt }]);
    const win = { type: 'cashOut', seatId: asha.id, amount: units(40), playsOn: false };
    settling.push([host, await host.do(id, win, { type: 'settle' })]);
  }
  await Promise.all(settling.map(([host, game]) => host.do(game.id, endGameAsShown(game))));

  const { standings, rivals } = await ben.ok(`GET /api/tables/${table.id}/standings`);
  expect(standings[0].rows[0]).toMatchObject({ games: 24, wins: 24, net: units(480) });
  expect(rivals).toMatchObject([{ games: 24, ahead: 0, behind: 24 }]);

  const first = await carla.ok('GET /api/history');
  server.skewMs = 1_000;
  await asha.playGame([[asha.player, 0]], { tableId: table.id });
  const second = await carla.ok(`GET /api/history?before=${first.next}`);
  expect(second.next).toBeNull();
  expect([...first.games, ...second.games].map(({ id }) => id).sort()).toEqual(
    settling.map(([, game]) => game.id).sort(),
  );
});

test('the most played currency comes first, however many played the other', async () => {
  const { asha, ben, table } = await startTable();
  const play = (currency, ...players) =>
    asha.playGame(
      players.map((player) => [player, 0]),
      { tableId: table.id, currency },
    );
  await play('EUR', asha.player, ben.player);
  for (let night = 0; night < 3; night += 1) await play('USD', asha.player);
  const { standings } = await asha.ok(`GET /api/tables/${table.id}/standings`);
  const { currencies } = await asha.ok('GET /api/stats');
  expect([standings[0].currency, currencies[0].currency]).toEqual(['USD', 'USD']);
});

test('someone who has left a table sees only the games that they played there', async () => {
  const { asha, ben, table } = await startTable();
  const atTable = { tableId: table.id };
  const gil = newGuest('Gil');
  const together = await asha.playGame(
    [
      [asha.player, 10],
      [ben.player, -10],
    ],
    atTable,
  );
  const without = await asha.playGame(
    [
      [asha.player, 5],
      [gil, -5],
    ],
    atTable,
  );
  await ben.ok(`DELETE /api/tables/${table.id}/members/${ben.id}`);

  for (const query of ['', `?tableId=${table.id}`]) {
    expect((await ben.ok(`GET /api/history${query}`)).games).toMatchObject([{ id: together.id }]);
  }
  expect((await ben.ok(`GET /api/rivals/${asha.id}`)).totals[0].theirs).toMatchObject([
    { total: units(10) },
  ]);
  for (const stranger of [without.seats[1].guestId, ben.id]) {
    expect((await ben.request(`GET /api/rivals/${stranger}`)).status).toBe(404);
    expect((await ben.ok(`GET /api/rivals/${stranger}/games`)).games).toEqual([]);
  }
});

test.each([
  ['/api/stats?from=2027-13', 'Expected a month'],
  ['/api/stats?currency=ZZZ', 'Expected an ISO 4217 code'],
  ['/api/history?before=soon', 'Expected the `next`'],
])('%s is refused with the reason', async (path, reason) => {
  const { status, body } = await (await startTable()).asha.request(`GET ${path}`);
  expect([status, body.message]).toEqual([400, expect.stringContaining(reason)]);
});
