import { booksOf } from '@homepoker/core';
import { units } from '@homepoker/core/testing';
import { nameDigest } from '@homepoker/ledger-io/games';
import { expect, onTestFinished, test, vi } from 'vitest';
import { newId } from '../secrets.ts';
import { startTable } from '../testing/server.ts';

const DAY_MS = 86_400_000;

/** The nth night, between the import's people in order. */
function night(n, nets = [30, -10, -20], more = {}) {
  const results = nets.map((net, person) => ({ person, moneyIn: null, net: units(net) }));
  return {
    key: nameDigest(`night ${n}`),
    name: 'Old night',
    currency: 'USD',
    startedAt: 1.6e12 + n * DAY_MS,
    results,
    fix: null,
    ...more,
  };
}

const season = (length) => Array.from({ length }, (_, n) => night(n));

async function startImporting() {
  // With the clock stopped, an import goes one slice further each time that it is moved on.
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => vi.useRealTimers());
  const world = await startTable();
  const { server, table, asha, ben } = world;
  const base = `/api/tables/${table.id}`;
  const lines = async () => (await asha.ok(`GET ${base}/imports`)).imports;
  const people = [
    { who: { id: asha.id }, nameDigests: [nameDigest('Ash')] },
    { who: { id: ben.id }, nameDigests: [] },
    { who: { newGuest: 'Gus' }, nameDigests: [nameDigest('Gus')] },
  ];

  async function begin(gameCount, head) {
    const url = `${base}/imports/${newId()}`;
    await asha.ok(`PUT ${url}`, {
      source: 'old.csv',
      arrival: 'history',
      timeZone: 'UTC',
      gameCount,
      people,
      ...head,
    });
    return url;
  }

  async function commit(games, head) {
    const url = await begin(games.length, head);
    await asha.ok(`PUT ${url}/games`, { from: 0, games });
    await asha.ok(`POST ${url}/save`);
    return url;
  }

  async function finished() {
    while ((await lines()).some(({ status }) => status.endsWith('ing'))) await server.advance(100);
    return (await lines())[0];
  }

  const games = async () => (await asha.ok(`GET ${base}/results`)).games;
  const guests = async () => (await asha.home()).tables[0].guests.map(({ name }) => name);
  const tallied = () =>
    server.services.database.read(async (sql) => ({
      results: (await sql.selectFrom('results').select('gameId').execute()).length,
      net: (
        await sql.selectFrom('standings').select('net').where('personId', '=', asha.id).execute()
      ).reduce((total, { net }) => total + net, 0),
    }));
  return { ...world, base, begin, commit, finished, games, guests, tallied };
}

test('history arrives closed and paid, counts in Stats, and disturbs nobody', async () => {
  const { server, asha, ben, base, commit, finished, games, guests, tallied } =
    await startImporting();
  await server.takePushes();
  await commit(season(3));
  await finished();

  expect((await ben.ok(`GET ${base}/imports`)).imports).toMatchObject([
    { status: 'saved', added: 3, importedBy: 'Asha', openGameId: null },
  ]);
  const game = await ben.game((await games())[0].id);
  expect(game).toMatchObject({ status: 'closed', startedAt: night(2).startedAt });
  expect(game.entries[0]).toMatchObject({ kind: 'imported', createdBy: asha.id });
  expect(booksOf(game).players.map(({ seat, result }) => [seat.name, result])).toEqual([
    ['Asha', 3000],
    ['Ben', -1000],
    ['Gus', -2000],
  ]);
  expect(await tallied()).toEqual({ results: 9, net: units(90) });
  expect((await ben.home()).debts).toEqual([]);
  await server.advance(30 * DAY_MS);
  expect(await server.takePushes()).toEqual([]);
  expect(await guests()).toEqual(['Gus']);
  expect((await asha.ok(`GET ${base}/import-memory`)).matches).toEqual({
    [nameDigest('Ash')]: asha.id,
    [nameDigest('Gus')]: game.seats[2].guestId,
  });
  expect((await ben.ok('GET /api/results')).games[0].players).toEqual([
    { id: ben.id, name: 'Ben', moneyIn: 1000, moneyOut: 0 },
  ]);
});

test('a night is not added again with other figures', async () => {
  const { commit, finished, games } = await startImporting();
  const download = (figures, nets) => night(0, nets, { key: night(0).key + figures });
  await commit([download('ffffffff', [5, 0, -5]), download('00000000', [6, 0, -6])]);
  await finished();
  await commit([download('12345678', [9, 0, -9]), night(1)]);
  await finished();
  expect((await games()).map(({ players }) => players[0].moneyOut)).toEqual([3000, 500]);
});

test('the same nights again add nothing, and a longer season adds only its new ones', async () => {
  const { server, asha, commit, finished, games, guests } = await startImporting();
  const url = await commit(season(2));
  await asha.ok(`POST ${url}/save`);
  await finished();
  await server.advance(1000);
  await commit(season(2));
  expect(await finished()).toMatchObject({ handled: 2, added: 0 });
  expect(await guests()).toEqual(['Gus']);
  await server.advance(1000);
  await commit(season(3));
  expect(await finished()).toMatchObject({ handled: 3, added: 1 });
  expect(await games()).toHaveLength(3);
});

test('nothing shows until every game has arrived and passed the rules', async () => {
  const { server, asha, begin, games, guests } = await startImporting();
  const url = await begin(2);
  await asha.ok(`PUT ${url}/games`, { from: 0, games: [night(0)] });
  const refusal = async (bad) =>
    (await asha.request(`PUT ${url}/games`, { from: 1, games: [bad] })).body.message;
  expect(await refusal(night(1, [30, -10, -15]))).toBe(
    'Game 2: Cash-outs are $5 more than the pot.',
  );
  expect(await refusal(night(1, [0.5, -0.5], { currency: 'JPY' }))).toMatch('whole units');
  expect(await refusal(night(1, [0, 0, 0, 0]))).toMatch('not in the import');
  expect(await refusal(night(90_000))).toMatch('in the future');
  expect((await asha.request(`POST ${url}/save`)).body.message).toBe(
    'Only 1 of 2 games have arrived.',
  );
  expect([await games(), await guests()]).toEqual([[], []]);

  await server.advance(2 * DAY_MS);
  expect((await asha.request(`POST ${url}/save`)).status).toBe(404);
});

test('a fix is in the log, and tonight’s game opens at Settle-up as it is', async () => {
  const { server, asha, commit, finished, games } = await startImporting();
  await commit([night(0, [30, 10, -36], { fix: 'winners' })]);
  await finished();
  const { entries } = await asha.game((await games())[0].id);
  expect(entries.filter(({ kind }) => kind === 'adjustment').map(({ amount }) => amount)).toEqual([
    -300, -100,
  ]);

  await server.advance(1000);
  await commit([night(1, [30, -10, -15])], { arrival: 'settleUp' });
  const tonight = await asha.game((await finished()).openGameId);
  expect([tonight.status, booksOf(tonight).onTable]).toEqual(['settling', -500]);
});

test('a long import lets a live game through, survives a restart, and is undone whole', async () => {
  const { server, table, asha, ben, base, commit, finished, games, guests, tallied } =
    await startImporting();
  const live = await asha.startGame([asha.player, ben.player], { tableId: table.id });
  const url = await commit(season(210));
  await asha.do(live.id, { type: 'rebuy', seatId: ben.id, multiplier: 1 });
  await server.restart();
  expect((await asha.ok(`GET ${base}/imports`)).imports).toMatchObject([{ status: 'saving' }]);
  expect(await finished()).toMatchObject({ status: 'saved', added: 210 });
  const page = await asha.ok(`GET ${base}/results`);
  const rest = await asha.ok(`GET ${base}/results?before=${page.next}`);
  expect([new Set([...page.games, ...rest.games].map(({ id }) => id)).size, rest.next]).toEqual([
    210,
    null,
  ]);

  const { id: reopened } = page.games[0];
  const cost = {
    type: 'addCost',
    seatId: ben.id,
    amount: 500,
    sharerIds: [asha.id, ben.id],
    note: null,
  };
  await asha.do(reopened, { type: 'reopen' }, cost);
  await asha.ok(`DELETE ${url}`);
  expect(await finished()).toMatchObject({ status: 'undone', added: 0, failure: null });
  expect([await games(), await guests(), await tallied()]).toEqual([
    [],
    [],
    { results: 0, net: 0 },
  ]);
  expect((await ben.home()).games.map(({ id }) => id)).toEqual([live.id]);
  expect((await asha.ok(`GET ${base}/import-memory`)).keys).toEqual([]);
});

test('an import whose player leaves part-way is taken back', async () => {
  const { server, asha, ben, base, commit, finished, games, tallied } = await startImporting();
  await commit(season(30));
  await server.advance(0);
  expect((await games()).length).toBeGreaterThan(0);
  await asha.ok(`DELETE ${base}/members/${ben.id}`);
  expect(await finished()).toMatchObject({
    status: 'undone',
    failure: expect.stringContaining('no longer at the table'),
  });
  expect([await games(), await tallied()]).toEqual([[], { results: 0, net: 0 }]);
});
