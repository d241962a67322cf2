import { CASH_SETUP } from '@homepoker/core/testing';
import { action, API } from '@homepoker/protocol';
import { expect, test } from 'vitest';
import { newId } from './secrets.ts';
import { Person } from './testing/person.ts';
import { EVERYONE, HOST, MEMBERS, ROLES, SIGNED_IN } from './testing/roles.ts';
import { startServer, startTable } from './testing/server.ts';

/** Each may export `rows`, `setUp(world)` for more ids, `actionFields` and `memberRefusals`. */
const FEATURES = Object.values(import.meta.glob('./*/access-rows.ts', { eager: true }));
const fromFeatures = (name) => Object.assign({}, ...FEATURES.map((feature) => feature[name]));

/** The status that each role gets, in the order of ROLES, and the body to send. */
const ROUTES = {
  'GET /healthz': [EVERYONE],
  ...fromFeatures('rows'),
  'GET /api/home': [SIGNED_IN],
  'POST /api/tables': [SIGNED_IN, () => ({ name: 'X' })],
  'PATCH /api/tables/:tableId': [HOST, () => ({ name: 'X' })],
  'GET /api/tables/:tableId/games': [MEMBERS],
  'POST /api/tables/:tableId/invite': [HOST],
  'PUT /api/tables/:tableId/host': [HOST, ({ userId }) => ({ userId })],
  'DELETE /api/tables/:tableId/members/:userId': [HOST],
  // With the link that the removed member joined by.
  'GET /api/invites/:code': [[401, 404, 404, 404, 404]],
  'POST /api/invites/:code': [[401, 404, 404, 404, 404]],
  'POST /api/commands': [
    SIGNED_IN,
    ({ gameId }) => ({
      deviceId: newId(),
      commands: [{ id: newId(), seq: 1, gameId, at: 0, action: { type: 'settle' } }],
    }),
  ],
  'GET /api/games/:gameId': [MEMBERS],
  'GET /api/games/:gameId/settlement': [MEMBERS],
  'GET /api/games/:oneOffId/invite': [HOST],
  'POST /api/games/:oneOffId/invite': [HOST],
};

async function world() {
  const { server, table, asha, ben, carla } = await startTable();
  const removed = await server.signIn('Rex');
  await removed.ok(`POST /api/invites/${table.inviteCode}`);
  const game = await asha.createGame({ tableId: table.id, name: 'Secret night' });
  await removed.do(game.id, { type: 'rsvp', player: removed.player, rsvp: 'yes' });
  await asha.do(game.id, { type: 'start', players: [asha.player, ben.player] });
  await asha.ok(`DELETE /api/tables/${table.id}/members/${removed.id}`);
  const oneOff = await asha.createGame({ name: 'Secret one-off' });
  await ben.ok(`POST /api/invites/${(await asha.ok(`GET /api/games/${oneOff.id}/invite`)).code}`);

  const nobody = new Person(server, { session: 'made-up', user: { id: newId() } });
  return {
    server,
    people: { nobody, stranger: await server.signIn('Sam'), removed, member: ben, host: asha },
    ids: {
      tableId: table.id,
      gameId: game.id,
      oneOffId: oneOff.id,
      userId: carla.id,
      code: table.inviteCode,
    },
  };
}

test('every route is in the table, and in the OpenAPI document', async () => {
  const routes = Object.keys(API).sort();
  expect(
    Object.keys(ROUTES)
      .map((route) => route.replace(/\?.*/, '').replace(/:(oneOff|\w+Game)Id/, ':gameId'))
      .sort(),
  ).toEqual(routes);
  const { paths, components } = (await (await startServer()).request('GET /openapi.json')).body;
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(documented.sort()).toEqual(routes);
  for (const [, name] of JSON.stringify(paths).matchAll(/#\/components\/schemas\/(\w+)/g)) {
    expect(components.schemas).toHaveProperty(name);
  }
});

test.each(Object.entries(ROUTES))('%s', async (route, [statuses, bodyFor]) => {
  const made = await world();
  const { people } = made;
  const more = await FEATURES.find(({ rows }) => rows?.[route])?.setUp?.(made);
  const ids = { ...made.ids, ...more };
  const replies = [];
  for (const role of ROLES) {
    replies.push(
      await people[role].request(
        route.replace(/:(\w+)/g, (_, name) => ids[name]),
        bodyFor?.(ids),
      ),
    );
  }
  expect(replies.map(({ status }) => status)).toEqual(statuses);
  expect(JSON.stringify(replies.slice(0, 3))).not.toMatch(/Secret|Thursday|Asha|Ben\b/);
});

test('no action by an outsider or a member changes a game', async () => {
  const { people, ids } = await world();
  const { host } = people;
  const before = await host.game(ids.gameId);
  const [entry] = before.entries;
  const payment = { fromSeatId: people.member.id, toSeatId: host.id, amount: 100 };
  // One value for every field of every action.
  const fields = {
    ...payment,
    setup: { ...CASH_SETUP, tableId: ids.tableId },
    hostName: 'X',
    player: host.player,
    players: [host.player],
    rsvp: 'no',
    seatId: entry.seatId,
    entryId: entry.id,
    multiplier: 1,
    playsOn: false,
    replacesId: null,
    transferId: newId(),
    paid: true,
    results: [],
    payments: [],
    ...fromFeatures('actionFields'),
  };
  const forMembers = {
    createGame: 'idTaken',
    rsvp: 'wrongStatus',
    markPaid: 'wrongStatus',
    ...fromFeatures('memberRefusals'),
  };
  for (const type of action.options.map((option) => option.shape.type.value)) {
    const refused = async (role) => (await people[role].try(ids.gameId, { ...fields, type }))?.code;
    expect([
      type,
      await refused('stranger'),
      await refused('removed'),
      await refused('member'),
    ]).toEqual([type, 'notFound', 'notFound', forMembers[type] ?? 'notHost']);
  }
  expect(await host.game(ids.gameId)).toEqual(before);
  for (const role of ['stranger', 'removed']) {
    const own = await people[role].do(newId(), { ...fields, type: 'createGame' });
    expect(own.tableId).toBeNull();
    expect((await host.request(`GET /api/games/${own.id}`)).status).toBe(404);
  }
});

test('the socket shows a game to those in it, and stops at removal', async () => {
  const { people, ids, server } = await world();
  const watch = async (person) => {
    const socket = await person.connect();
    socket.send({ type: 'watch', gameId: ids.gameId, since: 0 });
    return socket;
  };
  const kinds = async (socket) =>
    [...new Set((await socket.take()).map(({ type }) => type))].sort().join();
  const seen = [];
  for (const role of ROLES) seen.push(await kinds(await watch(people[role])));
  expect(seen).toEqual(['signedOut', 'gone', 'gone', 'game', 'game']);

  const carla = await watch(await server.signIn('Carla'));
  expect(await kinds(carla)).toBe('game');
  await people.host.ok(`DELETE /api/tables/${ids.tableId}/members/${ids.userId}`);
  await people.host.do(ids.gameId, { type: 'settle' });
  expect(await kinds(carla)).toBe('gone,homeChanged');
});

test('a socket that sends nonsense is closed', async () => {
  const socket = await (await startTable()).ben.connect();
  socket.send({ type: 'watch', gameId: "' or 1=1" });
  await expect.poll(socket.isClosed).toBe(true);
});
