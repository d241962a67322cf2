// Real server processes, killed and starved. KILLS=100 makes the full run.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { startPostgres } from '../apps/server/src/testing/postgres.ts';
import { findPostgres } from '../scripts/programs.ts';
import { Account } from './support/account.ts';
import { Device } from './support/device.ts';
import { expect, test as base } from './support/index.ts';
import { inspect } from './support/looks.ts';
import { TestServer } from './support/server.ts';

const KILLS = Number(process.env.KILLS ?? 4);
const HOSTS = 12;

const test = base.extend({
  /** Two server processes on a PostgreSQL of the test's own. */
  async cluster({ serverEnv }, use) {
    test.skip(!findPostgres(), 'PostgreSQL is not installed');
    const postgres = startPostgres();
    const servers = [0, 1].map(() =>
      Object.assign(new TestServer({ ...serverEnv, DATABASE_URL: postgres.url }), {
        isQuiet: true,
      }),
    );
    try {
      await Promise.all(servers.map((server) => server.start()));
      await use({ postgres, servers });
    } finally {
      await Promise.all(servers.map((server) => server.dispose()));
      postgres.stop();
    }
  },
});

const rebuyIn = (gameId, seatId, seq) => ({
  id: randomUUID(),
  seq,
  gameId,
  at: Date.now(),
  action: { type: 'rebuy', seatId, multiplier: 1 },
});

/** Hosts record rebuys without a pause, each sent until it has a receipt, while `harm` is done. */
async function expectNothingLostOrRepeated(servers, harm) {
  test.setTimeout(60_000 + KILLS * 15_000);
  const host = await Account.signIn(servers[0], 'Asha');
  const acknowledged = new Map();
  let [total, resent, isOver] = [0, 0, false];

  async function record(gameId) {
    for (let seq = 1; !isOver; seq += 1) {
      const body = {
        deviceId: gameId,
        commands: [rebuyIn(gameId, host.id, seq)],
        have: { [gameId]: seq + 1 },
      };
      let reply;
      for (let attempt = seq; !reply; attempt += 1) {
        reply = await servers[attempt % servers.length]
          .request('POST /api/commands', body, host.session)
          .catch((error) => {
            if (error.status && error.status !== 503) throw error;
            resent += 1;
            return pause(50);
          });
      }
      if (reply.receipts[0].refusal) throw new Error(reply.receipts[0].refusal.message);
      acknowledged.get(gameId).push(body.commands[0].id);
      total += 1;
    }
  }

  for (let count = 0; count < HOSTS; count += 1)
    acknowledged.set((await host.startGame([host.player])).id, []);
  const recording = Promise.all([...acknowledged.keys()].map(record));
  for (let kill = 0; kill < KILLS; kill += 1) {
    const enough = total + HOSTS + 7 * (kill % 10);
    while (total < enough) await Promise.race([recording, pause(3)]);
    await harm(kill);
  }
  isOver = true;
  await recording;
  expect(resent).toBeGreaterThanOrEqual(KILLS);
  for (const [gameId, ids] of acknowledged)
    expect((await host.game(gameId)).entries.slice(1).map(({ id }) => id)).toEqual(ids);
}

const killAndStart = (server) => server.stop('SIGKILL').then(() => server.start());

test('kill -9 under writes loses and repeats nothing on SQLite', async ({ server }) => {
  await expectNothingLostOrRepeated([server], () => killAndStart(server));
});

test('kill -9 of either process, or a PostgreSQL crash, loses and repeats nothing', async ({
  cluster: { postgres, servers },
}) => {
  await expectNothingLostOrRepeated(servers, async (kill) => {
    if (kill % 3 < 2) return killAndStart(servers[kill % 3]);
    postgres.crash();
    postgres.start();
  });
});

test('with PostgreSQL lost the host is told, and the entry reaches a member on another process later', async ({
  cluster: { postgres, servers },
  browser,
}) => {
  const [asha, ben] = [
    await Account.signIn(servers[0], 'Asha'),
    await Account.signIn(servers[1], 'Ben'),
  ];
  const table = await asha.createTable('Thursday crew', [ben]);
  const { id } = await asha.startGame([asha.player, ben.player], { tableId: table.id });
  const [host, member] = await Promise.all(
    [asha, ben].map((account) =>
      Device.open(browser, account.server.url, { account, path: `/game/${id}` }),
    ),
  );
  await host.rebuy('Ben', 1);
  await expect(member.id('pot')).toHaveText('$60');

  postgres.crash();
  await host.rebuy('Ben', 2);
  await expect(host.text('The server cannot reach its database.')).toBeVisible();
  await expect(servers[1].request('GET /healthz')).rejects.toMatchObject({ status: 503 });

  postgres.start();
  await expect(member.id('pot')).toHaveText('$100', { timeout: 60_000 });
  await expect(host.text(/Pending|cannot reach/)).toHaveCount(0);
  await Promise.all([host.context.close(), member.context.close()]);
  expect([...host.errors, ...member.errors]).toEqual([]);
});

test('with a full disk the host is told, and the entry is kept until there is room', async ({
  server,
  group: { asha, ben, atTable },
  open,
}) => {
  test.skip(process.platform !== 'linux', 'It needs prlimit');
  const limitFileSize = (bytes) =>
    execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
  server.isQuiet = true;
  const { id } = await asha.startGame([asha.player, ben.player], atTable);
  const host = await open(asha, `/game/${id}`);
  await expect(host.id('pot')).toHaveText('$40');

  limitFileSize(0);
  await host.rebuy('Ben', 2);
  await inspect(host, 'full-disk', 'its disk is full');
  await expect(host.id('pot')).toHaveText('$80');
  expect((await ben.game(id)).entries).toHaveLength(2);
  expect(JSON.parse(server.log.split('\n')[0])).toMatchObject({
    level: 'error',
    err: { code: 'SQLITE_IOERR_WRITE' },
  });

  limitFileSize('unlimited');
  await expect(host.text(/Pending|disk is full/)).toHaveCount(0, { timeout: 60_000 });
  await killAndStart(server);
  expect((await ben.game(id)).entries).toHaveLength(3);
});

test('a server asked to stop answers the request under way, and closes its sockets', async ({
  server,
  signIn,
}) => {
  const asha = await signIn('Asha');
  const { id } = await asha.startGame([asha.player]);
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/live`);
  await once(socket, 'open');
  const sending = request(`${server.url}/api/commands`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${asha.session}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(sending, 'continue');

  const stopped = server.stop('SIGTERM');
  expect((await once(socket, 'close'))[0].wasClean).toBe(true);
  sending.end(JSON.stringify({ deviceId: id, commands: [rebuyIn(id, asha.id, 1)] }));
  expect(await json((await once(sending, 'response'))[0])).toMatchObject({
    receipts: [{ refusal: null }],
  });
  expect([await stopped, server.log]).toEqual([0, '']);
  await server.start();
  expect((await asha.game(id)).entries).toHaveLength(2);
});

test('a server that cannot start says why in one line', async ({ server }) => {
  const refusal = (env) => {
    const { status, stderr } = server.run(['serve'], env);
    expect([status, stderr.trim().split('\n').length]).toEqual([1, 1]);
    return stderr;
  };
  const { port } = new URL(server.url);
  expect(refusal({ PORT: '0' })).toMatch(/Another Home Poker server is using/);
  expect(refusal({ PORT: port, DATA_DIR: `${server.dataDir}/other` })).toContain(
    `Port ${port} is in use`,
  );
  expect(refusal({ PORT: 'eighty' })).toMatch(/Bad setting. PORT/);
  const noDatabase = refusal({
    DATABASE_URL: `postgres://poker:hunter2@localhost/poker?host=${server.dataDir}`,
  });
  expect(noDatabase).toMatch(/PostgreSQL cannot be reached/);
  expect(noDatabase).not.toContain('hunter2');
});
