import { chipsBehind, potTotal, runningHand, seatToAct, total, turnOf } from '@homepoker/holdem';
import { drawing, moveBy, SEED } from '@homepoker/holdem/testing';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DealtTable } from '../testing/dealt.ts';
import { startServer } from '../testing/server.ts';
import { loadTable } from './table-rows.ts';

const DAY_MS = 86_400_000;

async function crowd(size) {
  const server = await startServer();
  // Early in a UTC day, so that no test meets midnight.
  server.skewMs = DAY_MS - (Date.now() % DAY_MS);
  const people = [];
  for (let index = 0; index < size; index += 1) people.push(await server.signIn(`Player${index}`));
  return { server, people };
}

const lobby = (person) => person.ok('GET /api/public');
const sit = (person, id) => person.request(`PUT /api/public/tables/${id}/seat`);
const leave = (person, id) => person.request(`DELETE /api/public/tables/${id}/seat`);
const topUp = (person) => person.request('POST /api/public/top-up');

/** Both sit with all their chips, and the first loses them. */
async function bust(server, loser, winner) {
  const table = await DealtTable.sit(server, '4', [loser, winner]);
  await table.wait();
  const { shared, own } = await table.view(loser);
  const holes = shared.table.hand.seatIds.map((id) => (id === own.seatId ? '4h 5d' : 'Ah Ad'));
  await table.stackDeck(holes, '2c 7d 9s Jc Qh');
  await table.play('allIn');
  expect((await topUp(loser)).status).toBe(409);
  await table.play('call');
  await table.wait();
  await leave(winner, '4');
}

test('a hand moves play chips and Public stats, and strangers see only nicknames', async () => {
  const { server, people } = await crowd(2);
  const [first, second] = people;
  expect(await lobby(first)).toMatchObject({ wallet: 10_000, seat: null, topUp: 'notNeeded' });
  const table = await DealtTable.sit(server, '3', people);
  expect((await sit(first, '2')).body.message).toMatch(/seat at another table/);
  expect(await lobby(first)).toMatchObject({ wallet: 5_000, seat: { tableId: '3', chips: 5_000 } });
  await table.wait();
  await table.play(150, 'fold');

  const seen = JSON.stringify([await table.view(first), await lobby(first)]);
  for (const secret of [second.id, first.id, 'Player']) expect(seen).not.toContain(secret);
  await leave(first, '3');
  expect(await lobby(first)).toMatchObject({ wallet: 10_050, seat: null });
  expect(await second.ok('GET /api/public/stats')).toMatchObject({
    hands: 1,
    handsWon: 0,
    net: -50,
  });
  expect(await first.ok('GET /api/public/stats')).toMatchObject({
    hands: 1,
    handsWon: 1,
    net: 50,
    chipsOverTime: [{ chips: 10_000 }, { chips: 10_050 }],
  });
});

test('leaving mid-hand folds on your turn, and staying away loses the seat but not the chips', async () => {
  const { server, people } = await crowd(3);
  const table = await DealtTable.sit(server, '2', people);
  await table.wait();
  await leave(people[1], '2');
  expect((await lobby(people[1])).seat).not.toBeNull();
  await table.play('call');
  expect(await lobby(people[1])).toMatchObject({ wallet: 9_995, seat: null });

  await people[2].ok('PUT /api/dealt/2/sitting-out', { sittingOut: true });
  await table.play(10);
  await table.wait();
  expect((await lobby(people[2])).seat).not.toBeNull();
  server.skewMs += 5 * 60_000;
  await table.wait();
  expect(await lobby(people[2])).toMatchObject({ wallet: 9_990, seat: null });
});

test('a player with nothing tops up once a UTC day, however the requests race', async () => {
  const { server, people } = await crowd(2);
  const [loser, winner] = people;
  await bust(server, loser, winner);
  expect(await lobby(loser)).toMatchObject({ wallet: 0, seat: null, topUp: 'available' });
  expect((await sit(loser, '2')).body.message).toBe(
    'You have no play chips left. The lobby has a daily top-up.',
  );
  const replies = await Promise.all([topUp(loser), topUp(loser), topUp(loser)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);

  await bust(server, loser, winner);
  expect((await topUp(loser)).body.message).toMatch(/today’s top-up/);
  server.skewMs += DAY_MS;
  expect((await topUp(loser)).status).toBe(200);
  expect((await lobby(winner)).wallet).toBe(30_000);
});

test('a table seats nine, and a full one opens another', async () => {
  const { people } = await crowd(11);
  const replies = await Promise.all(people.map((person) => sit(person, '3')));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(9);
  const unseated = people[replies.findIndex(({ status }) => status === 409)];
  const { wallet, tables } = await lobby(unseated);
  expect(wallet).toBe(10_000);
  expect(tables.filter(({ big }) => big === 50)).toMatchObject([{ id: '6', freeSeats: 9 }]);
  expect((await sit(unseated, '6')).status).toBe(200);
});

test('a lone player plays the practice table’s bots, which stop when they leave', async () => {
  const { server, people } = await crowd(1);
  const table = await DealtTable.sit(server, '1', people);
  expect((await table.view()).shared.bots).toEqual(['Bot Ada', 'Bot Max', 'Bot Zoe']);
  while ((await people[0].ok('GET /api/public/stats')).hands < 3) {
    await ((await table.personToAct()) ? table.play('fold') : table.wait());
  }
  await leave(people[0], '1');
  while (runningHand(await table.table())) await table.wait();
  await table.wait();
  expect((await table.table()).handsDealt).toBe(3);

  await people[0].ok('PUT /api/public/tables/1/seat');
  expect(await table.view()).toMatchObject({
    shared: { table: { hand: null }, cards: null },
    own: { cards: null },
  });
  await table.wait();
  expect((await table.table()).hand.no).toBe(4);
  expect((await people[0].request('GET /api/dealt/1/last-hand')).status).toBe(404);
});

test('chips are conserved across wallets, stacks and pots while everyone races', async () => {
  const { server, people } = await crowd(6);
  const tables = ['3', '4'].map((id) => new DealtTable(server, id, people));
  const draw = drawing(
    await fc.sample(fc.nat(100_000), { seed: SEED, numRuns: 997, unbiased: true }),
  );
  let granted = 6 * 10_000;

  async function takeTurn(person, table) {
    const { shared, own } = await table.view(person);
    if (!own || own.seatId !== seatToAct(shared.table)) return sit(person, table.id);
    const move = moveBy(draw(1000), shared.table.hand.betting);
    return person.request(`POST /api/dealt/${table.id}/moves`, { ...turnOf(shared.table), move });
  }

  for (let round = 0; round < 40; round += 1) {
    const replies = await Promise.all(
      people.flatMap((person) => [
        ...tables.map((table) => (draw(12) ? takeTurn(person, table) : leave(person, table.id))),
        topUp(person).then((reply) => ((granted += reply.status === 200 ? 10_000 : 0), reply)),
      ]),
    );
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    await server.advance(4_000);

    // One snapshot, since a deadline may fire at any moment.
    const held = await server.services.database.read(async (sql) => {
      const chips = (await sql.selectFrom('wallets').select('chips').execute()).map((w) => w.chips);
      for (const { id } of tables) {
        const { table } = await loadTable(sql, id);
        chips.push(...table.seats.map((seat) => chipsBehind(table, seat.id)));
        if (runningHand(table)) chips.push(potTotal(table.hand.betting));
      }
      return total(chips);
    });
    expect(held).toBe(granted);
  }
  const stats = await Promise.all(people.map((person) => person.ok('GET /api/public/stats')));
  expect(total(stats.map(({ hands }) => hands))).toBeGreaterThan(8);
});
