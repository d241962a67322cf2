import { LIMITS } from '@homepoker/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startServer } from '../testing/server.ts';

const policyOf = ({ headers }) =>
  Object.fromEntries(
    headers['content-security-policy'].split(';').map((line) => line.split(/ (.*)/)),
  );

test('pages run only our scripts, and are upgraded to HTTPS only where there is HTTPS', async () => {
  const local = await (await startServer()).app.inject('/healthz');
  expect(policyOf(local)).toMatchObject({
    'default-src': "'self'",
    'script-src': "'self'",
    'object-src': "'none'",
    'frame-ancestors': "'self'",
  });
  expect(policyOf(local)).not.toHaveProperty('upgrade-insecure-requests');
  expect(local.headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  expect(local.headers).not.toHaveProperty('strict-transport-security');

  const secure = await startServer({ AUTH_TEST: '0', PUBLIC_URL: 'https://poker.example.com' });
  expect((await secure.app.inject('/nothing')).headers['strict-transport-security']).toMatch(
    /^max-age=/,
  );
});

test('a forwarded address is believed only from a named proxy', async () => {
  const addressSeen = async (env) => {
    const { app } = await startServer(env);
    app.get('/address', ({ ip }) => ip);
    const headers = { 'x-forwarded-for': '198.51.100.1, 192.0.2.7' };
    const from = async (remoteAddress) =>
      (await app.inject({ url: '/address', headers, remoteAddress })).body;
    return [await from('10.1.2.3'), await from('203.0.113.9')];
  };
  expect(await addressSeen({})).toEqual(['10.1.2.3', '203.0.113.9']);
  expect(await addressSeen({ TRUST_PROXY: '::1, 10.0.0.0/8' })).toEqual([
    '192.0.2.7',
    '203.0.113.9',
  ]);
});

test('a request that is too large or unreadable is told why', async () => {
  const server = await startServer();
  const asha = await server.signIn('Asha');
  expect(await asha.request('POST /api/tables', { name: 'x'.repeat(LIMITS.requestBytes) })).toEqual(
    {
      status: 413,
      body: { code: 'limit', message: 'A request can be at most 256 kB.' },
    },
  );
  for (const payload of ['{"adult":', '{"__proto__":{"adult":true}}']) {
    const headers = { 'content-type': 'application/json' };
    const reply = await server.app.inject({
      method: 'POST',
      url: '/auth/key-accounts',
      headers,
      payload,
    });
    expect([reply.statusCode, reply.json().code]).toEqual([400, 'invalid']);
  }
});

test('the OpenAPI document is whole', async () => {
  const { body } = await (await startServer()).request('GET /openapi.json');
  const references = [...JSON.stringify(body).matchAll(/"\$ref":"#\/([^"]+)"/g)].map(
    ([, path]) => path,
  );
  expect(references.length).toBeGreaterThan(0);
  for (const path of [...references, 'components/schemas/SocketMessageInput'])
    expect(body).toHaveProperty(path.split('/'));
  for (const operation of Object.values(body.paths).flatMap(Object.values))
    expect(operation).toMatchObject({
      summary: expect.any(String),
      responses: { 200: {}, default: {} },
    });
  expect(body.paths['/auth/login'].post.description).toMatch(/429 after 300 refusals/);
  // Generated clients leave a read-only field out of their requests.
  expect(JSON.stringify(body)).not.toContain('readOnly');
  expect(JSON.stringify(body.paths['/auth/key-accounts'].post.requestBody)).toContain('18 or over');
});

test('the log is JSON, and holds no sign-in, key, code or name', async () => {
  const lines = [];
  const server = await startServer(
    { LOG_LEVEL: 'info' },
    { logStream: { write: (line) => lines.push(line) } },
  );
  const { database } = server.services;
  const asha = await server.signIn('Asha Rao');
  const { key } = await asha.ok('POST /api/account-key');
  await server.request('POST /auth/login', { body: { provider: 'key', token: key, adult: true } });
  const { inviteCode } = await asha.ok('POST /api/tables', { name: 'Thursday' });
  await asha.ok(`GET /api/invites/${inviteCode}`);
  await asha.request(`GET /join/${inviteCode}?key=${key}`);
  (
    await server.app.injectWS(`/api/invites/${inviteCode}`, {
      headers: { authorization: `Bearer ${asha.session}` },
    })
  ).terminate();
  // PostgreSQL's error for this holds the value that clashed.
  await database.write((writer) =>
    sql`create unique index clash on tables (name)`.execute(writer.sql),
  );
  expect((await asha.request('POST /api/tables', { name: 'Thursday' })).status).toBe(500);

  const entries = lines.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({
      level: 'info',
      status: 200,
      req: { method: 'GET', route: '/api/invites/:code' },
    }),
  );
  expect(entries.filter(({ level }) => level === 'error')).toMatchObject([
    { req: { route: '/api/tables' }, err: { message: expect.stringMatching(/unique/i) } },
  ]);
  for (const secret of [asha.session, key, inviteCode, 'Asha', 'Thursday'])
    expect(lines.join()).not.toContain(secret);
});
