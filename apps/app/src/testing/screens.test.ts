import { GAME_MODES, GAME_TYPES } from '@homepoker/core';
import { CHIPS_SETUP, DEALT_SETUP, stepAction, tournamentSetup } from '@homepoker/core/testing';
import { workbook } from '../../../../packages/ledger-io/src/testing/index.ts';
import { guest } from '../../../../e2e/support/account.ts';
import { fillTable } from '../../../../e2e/support/evening.ts';
import { ROUTE_FILES, startSignedIn } from './app.ts';
import { serverAt, startBackend } from './backend.ts';

const call = startBackend();

/** Every screen's address, as `/game/[gameId]`, read from the files so that none is left out. */
const ROUTES = ROUTE_FILES.filter((file) => !/_layout|\+native-intent/.test(file)).map(
  (file) => `/${file.replace(/\(.+?\)\/|(^|\/)?index(?=\.)|\.tsx$/g, '')}`,
);

const SETUPS = [{}, tournamentSetup(), { type: 'diwali' }, CHIPS_SETUP, DEALT_SETUP];
const FAILED = /Could not load|could not open|not in this game|not at this table|no longer works/;

let server, asha, ben, samples;

/** The demo's year of games, and a game of every kind in play and in every status. */
beforeAll(async () => {
  server = serverAt(await call('demo'));
  [asha, ben] = [await server.signIn('Asha'), await server.signIn('Ben')];
  const [demoTable] = (await asha.api('GET /api/home')).tables;
  const { table, closed, scheduled, settling } = await fillTable([asha, ben], ['Jo', 'Kit', 'Lu']);
  const live = [];
  for (const setup of SETUPS) {
    const players = [asha.player, ben.player, ...(setup.mode === 'dealt' ? [] : [guest('Jo')])];
    const game = await asha.startGame(players, { tableId: table.id, ...setup });
    live.push(setup.mode === 'chips' ? await asha.do(game.id, stepAction(game, 'deal')) : game);
  }
  const cancelled = await asha.do((await asha.createGame({ tableId: table.id })).id, {
    type: 'cancel',
  });
  const past = (await asha.api('GET /api/history')).games;
  const pastOfEachType = new Map(past.map((game) => [game.type, game])).values();

  const watch = async ({ id }) => (await asha.api(`POST /api/games/${id}/watch`)).code;
  const sam = await server.signIn('Sam');
  const samsNight = await sam.playGame([
    [sam.player, 5],
    [guest('Ash'), -5],
  ]);
  const seat = `/api/games/${samsNight.id}/seats/${samsNight.seats[1].id}`;
  const watchCodes = await Promise.all([...live.slice(0, 3), closed].map(watch));
  samples = {
    live,
    gameId: [...live, scheduled, await settling(), closed, cancelled, ...pastOfEachType].map(
      ({ id }) => id,
    ),
    tableId: [demoTable.id],
    rivalId: [(await asha.api('GET /api/stats')).currencies[0].rivals[0].rival.id],
    dealerId: [(await asha.api('GET /api/public')).tables[0].id],
    'join code': [(await sam.createTable('Fridays')).inviteCode],
    'claim code': [(await sam.api(`POST ${seat}/code`, { allNights: false })).code],
    'watch code': watchCodes,
  };
}, 180_000);

function addressesOf(route) {
  const [placeholder, name] = /\[(\w+)]/.exec(route) ?? [];
  if (!name) return [route];
  const values = samples[`${route.split('/')[1]} ${name}`] ?? samples[name];
  if (!values) throw new Error(`Add sample values of ${name} for ${route} to this test`);
  return values.map((value) => route.replace(placeholder, value));
}

async function visit(app, address) {
  await app.act(() => app.router.push(address));
  await app.until(() => {
    expect(phone.network.inFlight).toBe(0);
    expect(app.screen.queryAllByLabelText('Loading')).toHaveLength(0);
    expect(app.screen.queryAllByRole('heading')).not.toHaveLength(0);
  });
  expect(`${address}: ${app.text}`).not.toMatch(FAILED);
  // A screen reader has words for every button.
  const buttons = (options) => [address, app.screen.queryAllByRole('button', options).length];
  expect(buttons({ name: /\S/ })).toEqual(buttons());
  await app.act(() => app.router.dismissTo('/'));
}

test('the samples hold every type and mode of game', () => {
  expect(new Set(samples.live.map(({ type }) => type))).toEqual(new Set(GAME_TYPES));
  expect(new Set(samples.live.map(({ mode }) => mode))).toEqual(new Set(GAME_MODES));
});

test('every screen shows its data to a host', async () => {
  const app = await startSignedIn(server.origin, asha);
  await app.sees('Hi, Asha');
  for (const address of ROUTES.flatMap(addressesOf)) await visit(app, address);
});

test('games in play show to a member who uses large text', async () => {
  phone.fontScale = 2;
  const app = await startSignedIn(server.origin, ben);
  await app.sees('Hi, Ben');
  for (const { id } of samples.live) await visit(app, `/game/${id}`);
});

test('a workbook and a UTF-16 CSV are read on the phone, and imported', async () => {
  const zoe = await server.signIn('Zoë');
  const table = await zoe.createTable('Old nights');
  const files = {
    'june.xlsx': workbook({
      June: [
        ['Date', 'Player', 'Buy-in', 'Cash-out'],
        [new Date('2025-06-19'), 'Priya', 20, 32.5],
        [new Date('2025-06-19'), 'Zoë', 20, 7.5],
      ],
    }),
    'july.csv': Uint8Array.from(
      Buffer.from('\uFEFFDate,Player,Net\n24 Juli 2025,Priya,-5\n24 Juli 2025,Zoë,5', 'utf16le'),
    ),
  };
  phone.files = Object.entries(files).map(([name, bytes]) => {
    return { name, size: bytes.length, bytes: async () => bytes };
  });
  phone.launchUrl = `homepoker://import/${table.id}`;
  const app = await startSignedIn(server.origin, zoe);
  await app.tap('Choose files');
  await app.tap('Import 2 games');
  await app.sees('2 games imported');
  const { games } = await zoe.api('GET /api/results');
  expect(games.map(({ date, players: [own] }) => [date, own.moneyOut - own.moneyIn])).toEqual([
    ['2025-07-24', 500],
    ['2025-06-19', -1_250],
  ]);
});
