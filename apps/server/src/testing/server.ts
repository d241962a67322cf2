import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { inject, onTestFinished } from 'vitest';
import { withPostgres } from '../db/postgres-pool.ts';
import { newCode } from '../secrets.ts';
import { buildServer } from '../server.ts';
import { readSettings } from '../settings.ts';
import { Person } from './person.ts';

/** Settings for an empty database: a folder, and a database of its own when the run is on PostgreSQL. */
export async function emptyDatabase(template = 'template1') {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'homepoker-test-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const url = inject('postgresUrl');
  if (!url) return { DATA_DIR };
  const name = `test_${newCode(12).toLowerCase()}`;
  const run = (statement) => withPostgres(url, (db) => sql.raw(statement).execute(db));
  await run(`create database ${name} template ${template}`);
  onTestFinished(() => run(`drop database ${name}`));
  return { DATA_DIR, DATABASE_URL: url.replace('/postgres?', `/${name}?`) };
}

/** The real server on a real database, closed when the test ends. `skewMs` moves its clock. */
export async function startServer(env = {}, options = {}) {
  const settings = readSettings({ AUTH_TEST: '1', ...(await emptyDatabase('migrated')), ...env });
  const sent = [];
  const pushSender = { send: async (push) => (sent.push(push), 'sent') };
  const now = () => Date.now() + server.skewMs;
  const build = () => buildServer(settings, { now, pushSender, ...options });
  const server = {
    skewMs: 0,

    async request(route, { session, body } = {}) {
      const [method, url] = route.split(' ');
      const headers = session ? { authorization: `Bearer ${session}` } : {};
      const reply = await server.app.inject({ method, url, headers, payload: body });
      return { status: reply.statusCode, body: reply.json() };
    },

    /** Signs in on a phone that takes pushes. */
    async signIn(name) {
      const login = { provider: 'google', token: `test:${name}`, adult: true };
      const { body } = await server.request('POST /auth/login', { body: login });
      const person = new Person(server, body);
      await person.ok('PUT /api/phone', { channel: 'fcm', token: newCode(20) });
      return person;
    },

    /** Moves the clock on, and waits for the deadlines that fall due. */
    async advance(ms) {
      server.skewMs += ms;
      await server.deadlines.sweep();
    },

    /** The pushes sent since this was last called: `{ userId, message, title, body }`. */
    async takePushes() {
      await server.pushes.flush();
      return sent.splice(0);
    },

    async restart() {
      await server.app.close();
      Object.assign(server, await build());
    },
  };
  Object.assign(server, await build());
  onTestFinished(() => server.app.close());
  return server;
}

/** A table hosted by Asha, with Ben and Carla as members. */
export async function startTable() {
  const server = await startServer();
  const [asha, ben, carla] = [
    await server.signIn('Asha'),
    await server.signIn('Ben'),
    await server.signIn('Carla'),
  ];
  const table = await asha.ok('POST /api/tables', { name: 'Thursday' });
  for (const member of [ben, carla]) await member.ok(`POST /api/invites/${table.inviteCode}`);
  return { server, table, asha, ben, carla };
}
