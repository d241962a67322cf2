import { API, CODE_GUESSES, SIGN_IN_TRIES } from '@homepoker/protocol';
import { expect, test } from 'vitest';
import { Person } from '../testing/person.ts';
import { startServer, startTable } from '../testing/server.ts';
import { forgetLapsedAllowances } from './rate-limits.ts';

const WRONG_INVITE = 'GET /api/invites/AAAAAAAAAAAAAAAA';
const times = (count, call) => Promise.all(Array.from({ length: count }, (_, n) => call(n)));
const count = (replies, wanted) => replies.filter(({ status }) => status === wanted).length;

test('guesses sent all at once stop at the limit, outlast a restart, and lapse', async () => {
  const { server, table, ben, carla } = await startTable();
  const replies = await times(CODE_GUESSES.perUser + 10, () => ben.request(WRONG_INVITE));
  expect([count(replies, 404), count(replies, 429)]).toEqual([CODE_GUESSES.perUser, 10]);

  await server.restart();
  const rightInvite = `GET /api/invites/${table.inviteCode}`;
  expect(await ben.request(rightInvite)).toEqual({
    status: 429,
    body: { code: 'limit', message: 'Too many tries. Try again in 10 minutes.' },
  });
  await carla.ok(rightInvite);

  server.skewMs = CODE_GUESSES.minutes * 60_000;
  await ben.ok(rightInvite);
  server.skewMs *= 3;
  await forgetLapsedAllowances(server.services);
  const { database } = server.services;
  expect(await database.read((sql) => sql.selectFrom('rateLimits').selectAll().execute())).toEqual(
    [],
  );
});

test('a call that succeeds is not a guess', async () => {
  const { table, ben } = await startTable();
  for (let n = 0; n <= CODE_GUESSES.perUser; n += 1)
    await ben.ok(`GET /api/invites/${table.inviteCode}`);
});

test('wrong keys are limited by address, whatever the sender says it is', async () => {
  const { app } = await startServer();
  const guess = async (remoteAddress, n = 0) => {
    const { statusCode, headers } = await app.inject({
      method: 'POST',
      url: '/auth/login',
      remoteAddress,
      headers: { 'x-forwarded-for': `192.0.2.${n % 250}` },
      payload: { provider: 'key', token: `wrong ${n}`, adult: true },
    });
    return { status: statusCode, retryAfter: Number(headers['retry-after']) };
  };
  // One household's IPv6 addresses count as one.
  const replies = await times(SIGN_IN_TRIES.perAddress, (n) => guess(`2001:db8::${n + 1}`, n));
  expect(count(replies, 401)).toBe(SIGN_IN_TRIES.perAddress);
  const refused = await guess('2001:db8::ffff');
  expect(refused.status).toBe(429);
  expect(refused.retryAfter).toBeGreaterThan(0);
  expect((await guess('2001:db8:1::1')).status).toBe(401);
});

test('a party of 60 on one address, each with a slip, meets no limit', async () => {
  const { server, table } = await startTable();
  await times(60, async () => {
    const made = await server.request('POST /auth/key-accounts', { body: { adult: true } });
    const login = (token) =>
      server.request('POST /auth/login', { body: { provider: 'key', token, adult: true } });
    expect([
      made.status,
      (await login('slip')).status,
      (await login(made.body.key)).status,
    ]).toEqual([200, 401, 200]);
    const guest = new Person(server, made.body);
    expect((await guest.request(WRONG_INVITE)).status).toBe(404);
    await guest.ok(`POST /api/invites/${table.inviteCode}`);
    const socket = await guest.connect();
    await socket.take();
    expect(socket.isClosed()).toBe(false);
  });
});

test('every limit leaves room for a party, and one name means one limit', () => {
  const limits = new Set(Object.values(API).flatMap(({ rateLimit }) => rateLimit ?? []));
  expect([...limits].filter(({ perAddress }) => perAddress < 120)).toEqual([]);
  expect(new Set([...limits].map(({ name }) => name)).size).toBe(limits.size);
});
