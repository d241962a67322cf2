import { expect, test } from 'vitest';
import { Person } from '../testing/person.ts';
import { startServer, startTable } from '../testing/server.ts';

const DAY_MS = 86_400_000;
const login = (server, body) =>
  server.request('POST /auth/login', { body: { adult: true, ...body } });
const newKeyAccount = async (server) =>
  (await server.request('POST /auth/key-accounts', { body: { adult: true } })).body;

test('an account is keyed by provider and subject, even when first sign-ins race', async () => {
  const server = await startServer();
  const replies = await Promise.all(
    ['google', 'google', 'apple'].map((provider) =>
      login(server, { provider, token: 'test:asha' }),
    ),
  );
  const [first, second, apple] = replies.map(({ body }) => body.user.id);
  expect(second).toBe(first);
  expect(apple).not.toBe(first);
  expect((await login(server, { provider: 'google', token: 'asha' })).status).toBe(401);
});

test.each([false, 'true', 1, undefined])('adult: %j is blocked', async (adult) => {
  const server = await startServer();
  expect((await login(server, { provider: 'google', token: 'test:kid', adult })).status).toBe(403);
  expect((await server.request('POST /auth/key-accounts', { body: { adult } })).status).toBe(403);
});

test('by default, test tokens are refused and a key account can be made', async () => {
  const server = await startServer({ AUTH_TEST: '0' });
  expect((await login(server, { provider: 'google', token: 'test:asha' })).status).toBe(401);
  expect((await server.request('GET /auth/options')).body).toEqual({
    apple: 'off',
    google: 'off',
    newKeyAccounts: true,
  });
  expect((await newKeyAccount(server)).user).toMatchObject({
    hasProfile: false,
    providers: ['key'],
  });
});

test('a key recovers its account however it is typed, until it is replaced', async () => {
  const server = await startServer();
  const account = await newKeyAccount(server);
  const typed = ` ${account.key.toLowerCase().replaceAll('-', ' ')}\n`;
  expect((await login(server, { provider: 'key', token: typed })).body.user.id).toBe(
    account.user.id,
  );
  const { key } = await new Person(server, account).ok('POST /api/account-key');
  expect((await login(server, { provider: 'key', token: account.key })).status).toBe(401);
  expect((await login(server, { provider: 'key', token: key })).body.user.id).toBe(account.user.id);
});

test('keys and sign-ins are stored only as hashes', async () => {
  const server = await startServer();
  const { key, session } = await newKeyAccount(server);
  const rows = await server.services.database.read((sql) =>
    sql.selectFrom(['identities', 'sessions']).selectAll().execute(),
  );
  expect(rows).toHaveLength(1);
  for (const secret of [key, key.replaceAll('-', ''), session])
    expect(JSON.stringify(rows)).not.toContain(secret);
});

test('a device code works once, for five minutes', async () => {
  const server = await startServer();
  const asha = await server.signIn('Asha');
  const use = ({ code }) => login(server, { provider: 'deviceLink', token: code });
  const link = await asha.ok('POST /api/device-links');
  const racing = await Promise.all([use(link), use(link)]);
  expect(racing.flatMap(({ body }) => body.user?.id ?? [])).toEqual([asha.id]);
  const stale = await asha.ok('POST /api/device-links');
  server.skewMs = 300_000;
  expect((await use(stale)).status).toBe(401);
});

test('a sign-in lasts while it is used, and signing out ends only that one', async () => {
  const server = await startServer();
  const [phone, laptop, forgotten] = [
    await server.signIn('Asha'),
    await server.signIn('Asha'),
    await server.signIn('Asha'),
  ];
  const socket = await laptop.connect();
  await socket.take();
  await laptop.ok('DELETE /api/session');
  await expect.poll(() => socket.inbox).toEqual([{ type: 'signedOut' }]);
  expect((await laptop.request('GET /api/home')).status).toBe(401);
  for (const days of [300, 600]) {
    server.skewMs = days * DAY_MS;
    await phone.home();
  }
  expect((await forgotten.request('GET /api/home')).status).toBe(401);
});

test('signing out other devices ends their sign-ins, pushes and codes, and no more', async () => {
  const server = await startServer();
  const [laptop, lost, ben] = [
    await server.signIn('Asha'),
    await server.signIn('Asha'),
    await server.signIn('Ben'),
  ];
  await lost.ok('PUT /api/phone', { channel: 'fcm', token: 'lost' });
  const lostTokens = () =>
    server.services.database.read((sql) =>
      sql.selectFrom('phones').select('token').where('token', '=', 'lost').execute(),
    );
  expect(await lostTokens()).toHaveLength(1);
  const { code } = await lost.ok('POST /api/device-links');
  const socket = await lost.connect();
  await socket.take();

  expect(await laptop.ok('DELETE /api/other-sessions')).toEqual({ ended: 1 });
  await expect.poll(() => socket.inbox).toEqual([{ type: 'signedOut' }]);
  const homes = await Promise.all([laptop, lost, ben].map((each) => each.request('GET /api/home')));
  expect(homes.map(({ status }) => status)).toEqual([200, 401, 200]);
  const body = { provider: 'deviceLink', token: code, adult: true };
  expect((await server.request('POST /auth/login', { body })).status).toBe(401);
  expect(await lostTokens()).toEqual([]);
});

test('a new name shows in games already played', async () => {
  const { asha, ben, table } = await startTable();
  const { id } = await asha.playGame(
    [
      [asha.player, 5],
      [ben.player, -5],
    ],
    { tableId: table.id },
  );
  expect(
    await ben.ok('PUT /api/profile', { displayName: ' Benji ', currency: 'INR' }),
  ).toMatchObject({
    displayName: 'Benji',
    currency: 'INR',
    hasProfile: true,
  });
  expect((await asha.game(id)).seats.map(({ name }) => name)).toEqual(['Asha', 'Benji']);
});
