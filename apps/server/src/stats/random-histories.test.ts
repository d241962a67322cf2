import { SEED } from '@homepoker/core/testing';
import { expect, test } from 'vitest';
import { Dice } from '../demo/dice.ts';
import { startServer } from '../testing/server.ts';
import { RandomHistory } from './testing/random-history.ts';
import { recount } from './testing/recount.ts';

const STEPS = {
  cash: 5,
  cashWithSecondThoughts: 2,
  levelNight: 1,
  unfinished: 1,
  diwali: 2,
  tournament: 3,
  chips: 1,
  importLedger: 2,
  undoImport: 1,
  reopen: 3,
  markPayment: 2,
  claim: 4,
  merge: 4,
  removeMember: 1,
  deleteAccount: 1,
};
const WEIGHTED = Object.entries(STEPS).flatMap(([step, weight]) => Array(weight).fill(step));

const keyed = (rows, entryOf) => Object.fromEntries(rows.map(entryOf));
const records = (rivals) => keyed(rivals, ({ rival, ...record }) => [rival.id, record]);
const totals = (points) => points.map(({ day, total }) => ({ day, total }));
const search = (query) =>
  new URLSearchParams(Object.entries(query).filter(([, value]) => value)).toString();

async function allPages(person, path, query) {
  const games = [];
  let before;
  do {
    const page = await person.ok(`GET ${path}?${search({ ...query, before })}`);
    games.push(...page.games);
    before = page.next;
  } while (before);
  return games;
}

async function expectRecount(person, truth, filter, dice) {
  const { id } = person;
  const { currencies } = await person.ok(`GET /api/stats?${search(filter)}`);
  expect(
    keyed(currencies, ({ currency, timedMs: _, best, worst, points, rivals, ...figures }) => [
      currency,
      {
        ...figures,
        best: best.result,
        worst: worst.result,
        points: totals(points),
        rivals: records(rivals),
      },
    ]),
  ).toEqual(truth.stats(id, filter));

  const history = await allPages(person, '/api/history', { tableId: filter.tableId });
  expect(history).toMatchObject(truth.history(id, filter.tableId));

  const rivals = currencies.flatMap((stats) => stats.rivals);
  if (rivals.length === 0) return;
  const path = `/api/rivals/${dice.pick(rivals).rival.id}`;
  const { rival, ...page } = await person.ok(`GET ${path}?${search(filter)}`);
  expect(rival.name).toBe(truth.nameOf(rival.id));
  expect({
    ...page,
    totals: keyed(page.totals, (each) => [each.currency, [each.mine, each.theirs].map(totals)]),
    gameIds: (await allPages(person, `${path}/games`, filter)).map((game) => game.id),
  }).toEqual(truth.headToHead(id, rival.id, filter));
}

async function expectHomeAndTables(person, truth) {
  const { games, debts, tables } = await person.home();
  expect({
    unfinished: games.flatMap(({ id, status }) => (status === 'closed' ? [] : id)).sort(),
    debts: debts.map(({ transferId }) => transferId).sort(),
  }).toEqual(truth.home(person.id));

  for (const table of tables) {
    const { standings, rivals } = await person.ok(`GET /api/tables/${table.id}/standings`);
    expect(records(rivals)).toEqual(truth.tableRivals(person.id, table.id));
    expect(
      keyed([...Map.groupBy(standings, ({ year }) => year)], ([year, inYear]) => [
        year,
        keyed(inYear, ({ currency, rows }) => [
          currency,
          keyed(rows, ({ person, ...row }) => [person.id, row]),
        ]),
      ]),
    ).toEqual(truth.standings(table.id));
  }
}

test.each([1, 2, 3])('stats equal a recount of the raw entries: history %i', async (number) => {
  const dice = new Dice(SEED * number);
  const server = await startServer();
  const history = await RandomHistory.begin(server, dice);
  const maybe = (choices) => (dice.chance(0.4) ? dice.pick(choices) : undefined);

  async function compare() {
    const truth = await recount(server.services.database);
    for (const person of history.people) {
      const filter = {
        from: maybe(['2024-01', '2025-01', '2025-07']),
        to: maybe(['2024-12', '2025-06', '2025-12']),
        tableId: maybe([...history.tableIds, 'none']),
        type: maybe(['cash', 'diwali', 'tournament']),
        currency: maybe(['USD', 'JPY']),
      };
      await expectRecount(person, truth, {}, dice);
      await expectRecount(person, truth, filter, dice);
      await expectHomeAndTables(person, truth);
    }
  }

  // A history runs until everything has happened in it, some of it late.
  const toCome = new Set();
  for (let step = 1; step <= 40 || toCome.size > 0; step += 1) {
    if (step === 25) {
      await compare();
      for (const name of ['reopen', 'claim', 'merge', 'deleteAccount']) toCome.add(name);
    }
    const name = dice.pick(step > 40 ? [...toCome, 'cash'] : WEIGHTED);
    const isTooEarly = name === 'deleteAccount' && step < 25;
    if (!isTooEarly && (await history[name]())) toCome.delete(name);
    expect(step).toBeLessThan(100);
  }
  await compare();
});
