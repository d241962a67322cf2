// What one account can pile up must not slow down, or stop, anybody else.
import { LIMITS } from '@homepoker/core';
import { CASH_SETUP } from '@homepoker/core/testing';
import { expect, test } from 'vitest';
import { notify } from './push/notify.ts';
import { newId } from './secrets.ts';
import { startServer, startTable } from './testing/server.ts';

const times = (length, make) => Array.from({ length }, (_, index) => make(index));

test('a user can be at only so many tables, whether made or joined', async () => {
  const { asha, ben } = await startTable();
  const make = () => ben.request('POST /api/tables', { name: 'Another' });
  const replies = await Promise.all(times(LIMITS.tablesPerUser, make));
  const message = 'You can be at 100 tables at most. Leave one first.';
  const refused = { status: 409, body: { code: 'limit', message } };
  expect(replies.filter(({ status }) => status !== 200)).toEqual([refused]);

  const { inviteCode } = await asha.ok('POST /api/tables', { name: 'Friday' });
  expect(await ben.request(`POST /api/invites/${inviteCode}`)).toEqual(refused);
  await ben.ok(`DELETE /api/tables/${(await ben.home()).tables[0].id}/members/${ben.id}`);
  await ben.ok(`POST /api/invites/${inviteCode}`);
});

test('one sign-in too many ends the one that was used longest ago', async () => {
  const server = await startServer();
  const [kept, idle] = [await server.signIn('Asha'), await server.signIn('Asha')];
  server.skewMs += 2 * 86_400_000;
  await kept.home();
  const body = { provider: 'google', token: 'test:Asha', adult: true };
  for (let count = 1; count < LIMITS.signInsPerUser; count += 1)
    await server.request('POST /auth/login', { body });
  expect((await kept.ok('GET /api/my-data')).signIns).toHaveLength(LIMITS.signInsPerUser);
  expect((await idle.request('GET /api/home')).status).toBe(401);
});

test('a push is queued for more phones than one statement can name', async () => {
  const { server, asha } = await startTable();
  const queued = await server.services.database.write(async (writer) => {
    const { sql } = writer;
    for (let thousand = 0; thousand < 7; thousand += 1) {
      const hashes = times(1_000, newId);
      const session = { userId: asha.id, createdAt: 0, expiresAt: 0 };
      const phone = { channel: 'fcm', ringsFor: '[]' };
      await sql
        .insertInto('sessions')
        .values(hashes.map((tokenHash) => ({ ...session, tokenHash })))
        .execute();
      await sql
        .insertInto('phones')
        .values(hashes.map((token) => ({ ...phone, sessionHash: token, token })))
        .execute();
    }
    await notify(writer, [asha.id], { type: 'invitation', gameId: newId() });
    return sql.deleteFrom('pushes').returning('id').execute();
  });
  expect(queued).toHaveLength(7_001);
});

test("Home lists only so many unfinished games, and the user's own first", async () => {
  const { table, asha, ben } = await startTable();
  const own = await asha.createGame({ tableId: table.id });
  const setup = { ...CASH_SETUP, tableId: table.id };
  await ben.post(
    times(LIMITS.gamesOnHome, () =>
      ben.command(newId(), { type: 'createGame', setup, hostName: 'Ben' }),
    ),
  );
  const listed = (await asha.home()).games.map(({ id }) => id);
  expect(listed).toHaveLength(LIMITS.gamesOnHome);
  expect(listed).toContain(own.id);
});

test("a game names only so many of one user's devices", async () => {
  const { table, asha, ben } = await startTable();
  const { id } = await asha.createGame({ tableId: table.id });
  for (let count = 0; count <= LIMITS.signInsPerUser; count += 1) {
    ben.deviceId = newId();
    await ben.do(id, { type: 'rsvp', player: ben.player, rsvp: count % 2 ? 'no' : 'yes' });
  }
  const { applied, game } = await asha.ok(`GET /api/games/${id}`);
  expect(Object.keys(applied)).toHaveLength(1 + LIMITS.signInsPerUser);
  expect(game.seats[1].rsvp).toBe('yes');
});

test('slow commands let other writes in between them', async () => {
  // By this clock, everything is slow.
  let time = Date.now();
  const server = await startServer({}, { now: () => (time += 1_000) });
  const asha = await server.signIn('Asha');
  const { id } = await asha.startGame([asha.player, { id: newId(), kind: 'guest', name: 'Dev' }]);
  const { version } = await asha.ok(`GET /api/games/${id}`);
  const commands = times(3, () =>
    asha.command(id, { type: 'buyIn', seatId: asha.id, amount: 100 }),
  );
  const { receipts, updates } = await asha.post(commands, { [id]: version });
  expect(receipts).toEqual(commands.map((command) => ({ id: command.id, refusal: null })));
  expect(updates).toMatchObject([{ version: version + 3, game: { entries: { length: 3 } } }]);
});
