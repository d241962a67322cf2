// Whatever the protocol gains is fuzzed too. FUZZ_SEEDS=50 makes a long run.
import { balancesOf, booksOf, endGameAsShown, isRefusal, parseAmount, sum } from '@homepoker/core';
import { CHIPS_SETUP, DEALT_SETUP, tournamentSetup, units } from '@homepoker/core/testing';
import { action, API, clientMessage } from '@homepoker/protocol';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { newId } from './secrets.ts';
import { Fuzzer, HOSTILE_NAMES } from './testing/fuzzer.ts';
import { newGuest } from './testing/person.ts';
import { startServer } from './testing/server.ts';

const SEEDS = Array.from({ length: Number(process.env.FUZZ_SEEDS ?? 1) }, (_, index) => index + 1);
const TOURNAMENT = tournamentSetup({
  bounty: units(5),
  reentryAllowed: true,
  rebuy: { price: units(20), chips: 10_000 },
});
const KINDS = {
  cash: {},
  'cash counted in chips': { chipsPerBuyIn: 300, currency: 'JPY' },
  diwali: { type: 'diwali' },
  tournament: TOURNAMENT,
  chips: CHIPS_SETUP,
  dealt: DEALT_SETUP,
};

/** A table whose server records every error that it logs. */
async function world(seed) {
  const errors = [];
  const server = await startServer(
    {},
    { logStream: { write: (line) => errors.push(JSON.parse(line).err) } },
  );
  const [asha, ben, carla] = [
    await server.signIn('Asha'),
    await server.signIn('Ben'),
    await server.signIn('Carla'),
  ];
  const table = await asha.ok('POST /api/tables', { name: 'Thursday' });
  for (const member of [ben, carla]) await member.ok(`POST /api/invites/${table.inviteCode}`);
  const start = (setup = {}) =>
    asha.startGame(
      [asha.player, ben.player, setup.mode === 'dealt' ? carla.player : newGuest('Dev')],
      { ...setup, tableId: table.id },
    );
  return { server, errors, asha, ben, table, start, fuzzer: new Fuzzer(seed) };
}

/** Values that exist, by the name of the field that asks for one. */
function hintsFrom(games, more = {}) {
  const ids = (list) => games.flatMap((game) => game[list].map(({ id }) => id));
  const known = {
    id: [newId(), newId(), ...ids('seats')],
    tableId: games.map(({ tableId }) => tableId),
    gameId: games.map(({ id }) => id),
    dealerId: ['2', ...games.map(({ id }) => id)],
    guestId: games.flatMap(({ seats }) => seats.flatMap(({ guestId }) => guestId ?? [])),
    entryId: ids('entries'),
    transferId: ids('transfers'),
    replacesId: ids('transfers'),
    currency: ['USD', 'JPY', 'PTS'],
    timeZone: ['UTC', 'Asia/Kolkata'],
    ...more,
  };
  return (field) => known[field] ?? (/Ids?$|Winners$/.test(field) ? ids('seats') : undefined);
}

/** Money is whole and conserved, and a closed game's payments settle every balance. */
function expectSoundBooks(game) {
  const { players, onTable } = booksOf(game);
  expect(game.entries.filter(({ amount }) => !Number.isSafeInteger(amount))).toEqual([]);
  expect(sum([onTable, ...players.map(({ result }) => result)])).toBe(0);
  if (game.status !== 'closed') return;
  expect(onTable).toBe(0);
  const moved = (side, seatId) =>
    sum(game.transfers.filter((transfer) => transfer[side] === seatId).map(({ amount }) => amount));
  for (const { id } of game.seats)
    expect(moved('toSeatId', id) - moved('fromSeatId', id)).toBe(balancesOf(game).get(id) ?? 0);
}

/** Steps towards End game, which chance alone would seldom reach. */
function windingUp(game) {
  const { players, onTable } = booksOf(game);
  const seatId = players.find(({ playing }) => playing)?.seat.id ?? game.seats[0].id;
  if (game.status === 'settling' && onTable === 0) return [endGameAsShown(game)];
  return [
    { type: 'bustOut', out: [{ seatId, winnerIds: [], stack: null }] },
    { type: onTable < 0 ? 'buyIn' : 'cashOut', seatId, amount: Math.abs(onTable), playsOn: false },
    { type: onTable < 0 ? 'boxIn' : 'boxOut', seatId, amount: Math.abs(onTable) },
    { type: 'settle' },
  ];
}

test.each(SEEDS)('no command fails the server or unbalances the books, seed %i', async (seed) => {
  const { server, errors, asha, ben, start, fuzzer } = await world(seed);
  const { dice } = fuzzer;
  const applied = new Set();
  const games = [];
  for (const setup of Object.values(KINDS)) {
    let game = await start(setup);
    for (let round = 0; round < 40; round += 1) {
      const sender = dice.chance(1 / 8) ? ben : asha;
      const actions =
        round >= 25 && round % 2
          ? windingUp(game)
          : Array.from({ length: 12 }, () => fuzzer.make(action, hintsFrom([game])));
      const commands = actions.map((each) =>
        sender.command(each.type === 'createGame' ? newId() : game.id, each),
      );
      const { status, body } = await sender.request('POST /api/commands', {
        deviceId: sender.deviceId,
        commands,
      });
      expect([status, errors], JSON.stringify(actions)).toEqual([200, []]);
      for (const [index, { refusal }] of body.receipts.entries())
        if (!refusal) applied.add(actions[index].type);
      for (const update of body.updates) expectSoundBooks(update.game);
      game = body.updates.find((update) => update.game.id === game.id).game;
    }
    games.push(game);
  }
  await server.advance(3_600_000);
  await asha.home();
  expect(applied.size).toBeGreaterThan(action.options.length / 2);
  expect(applied).toContain('endGame');

  const cached = await Promise.all(games.map(({ id }) => asha.game(id)));
  await server.restart();
  for (const game of cached.filter(({ mode }) => mode !== 'dealt'))
    expect(await asha.game(game.id)).toEqual(game);
  expect(errors).toEqual([]);
});

test.each(SEEDS)('no request to any route fails the server, seed %i', async (seed) => {
  const { server, errors, asha, ben, table, start, fuzzer } = await world(seed);
  const games = [
    await start(),
    await start(DEALT_SETUP),
    await asha.playGame(
      [
        [asha.player, 5],
        [newGuest('Elif'), -5],
      ],
      { tableId: table.id },
    ),
  ];
  const more = {
    code: [table.inviteCode],
    importId: [newId(), newId()],
    adult: [true],
    key: ['a'.repeat(24), 'b'.repeat(24)],
    nameDigests: ['c'.repeat(24)],
    deviceId: [newId()],
  };
  const encode = (value) => encodeURIComponent(String(value).toWellFormed());
  // Those that take things away come last, and signing out last of all.
  const lateness = (route) =>
    ['DELETE /api/account', 'DELETE /api/session'].indexOf(route) +
    (/^DELETE|\/host$/.test(route) ? 2 : 0);
  const routes = Object.entries(API).sort(([a], [b]) => lateness(a) - lateness(b));
  let answered = 0;
  for (const [route, contract] of routes) {
    for (let count = 0; count < (contract.body || contract.query ? 24 : 6); count += 1) {
      const [params, query, body] = [contract.params, contract.query, contract.body].map(
        (schema) => schema && fuzzer.make(schema, hintsFrom(games, more)),
      );
      const search = Object.entries(query ?? {}).map(([name, value]) => `${name}=${encode(value)}`);
      const call = `${route.replace(/:(\w+)/g, (_, name) => encode(params[name]))}?${search.join('&')}`;
      const { status } = await fuzzer.dice.pick([asha, asha, ben]).request(call, body);
      expect([status < 500, errors], `${call} ${JSON.stringify(body)}`).toEqual([true, []]);
      if (status === 200) answered += 1;
    }
    await server.advance(1_000);
  }
  expect(answered).toBeGreaterThan(routes.length * 3);
  expect(errors).toEqual([]);
});

test.each(SEEDS)('no socket message fails the server, seed %i', async (seed) => {
  const { server, errors, asha, start, fuzzer } = await world(seed);
  const games = [await start(), await start(DEALT_SETUP)];
  const { code } = await asha.ok(`POST /api/games/${games[0].id}/watch`);
  const hints = hintsFrom(games, { session: [asha.session], code: [code] });
  const heard = new Set();
  for (let count = 0; count < 150; count += 1) {
    const peer = server.hub.connect({
      send: (text) => heard.add(JSON.parse(text).type),
      close() {},
    });
    if (count % 2) peer.receive(JSON.stringify({ type: 'hello', session: asha.session }));
    for (let sent = 0; sent < 4; sent += 1) {
      const text = JSON.stringify(fuzzer.make(clientMessage, hints));
      peer.receive(fuzzer.dice.chance(1 / 10) ? text.slice(0, -2) : text);
    }
    await server.hub.idle();
    peer.closed();
  }
  expect(errors).toEqual([]);
  expect([...heard]).toEqual(expect.arrayContaining(['game', 'dealt', 'pong']));
});

test.each(SEEDS)(
  'whatever is typed as an amount is refused, or booked exactly, seed %i',
  async (seed) => {
    const { errors, asha, start } = await world(seed);
    const { id } = await start();
    const keys = fc.constantFrom(..."0123456789012345678900,,.. '-+ek$₹٣٫\u00a0".match(/./gu));
    const typed = fc.oneof(fc.string({ unit: keys, maxLength: 14 }), fc.string({ unit: 'binary' }));
    const samples = await fc.sample(
      fc.tuple(typed, fc.constantFrom('en-US', 'en-IN', 'de-DE', 'fr-FR', 'ar-EG')),
      { seed, numRuns: 3_000 },
    );
    const amounts = samples
      .map(([text, locale]) => parseAmount(text, 'USD', locale))
      .filter((amount) => !isRefusal(amount) && amount > 0)
      .slice(0, 200);
    expect(amounts.length).toBeGreaterThan(100);
    const game = await asha.do(
      id,
      ...amounts.map((amount) => ({ type: 'buyIn', seatId: asha.id, amount })),
    );
    expect([booksOf(game).pot, errors]).toEqual([sum([units(60), ...amounts]), []]);
  },
);

test('hostile names come back as they were typed', async () => {
  const { server, asha, table } = await world(1);
  for (const name of HOSTILE_NAMES) {
    await asha.ok(`PATCH /api/tables/${table.id}`, { name });
    await asha.ok('PUT /api/profile', { displayName: name, currency: 'USD' });
    await asha.playGame(
      [
        [asha.player, 5],
        [newGuest(name), -5],
      ],
      { name, tableId: table.id },
    );
    const { user, tables, debts } = await asha.home();
    expect([user.displayName, tables[0].name]).toEqual([name, name]);
    expect(debts).toContainEqual(
      expect.objectContaining({ gameName: name, person: expect.objectContaining({ name }) }),
    );
  }
  await server.restart();
  const { tables } = await asha.home();
  expect(tables[0].guests.map(({ name }) => name).sort()).toEqual(HOSTILE_NAMES.toSorted());
});
