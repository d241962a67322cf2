import { createSecretKey } from 'node:crypto';
import { UnsecuredJWT, decodeJwt } from 'jose';
import { describe, expect, test } from 'vitest';
import { BUNDLE_ID, SERVICES_ID } from '../testing/mock-apple.ts';
import { IOS_CLIENT_ID, WEB_CLIENT_ID } from '../testing/mock-google.ts';
import { rsaKey } from '../testing/mock-service.ts';
import { Person } from '../testing/person.ts';
import { skipAhead, startRegisteredServer } from '../testing/registered-server.ts';

const MINUTE_MS = 60_000;

async function start(options) {
  const world = await startRegisteredServer(options);
  const { server } = world;
  const post = (path, body) => server.request(`POST /auth/${path}`, { body });
  const credential = async (provider, claims, signing) => {
    const { nonce } = (await post('nonces')).body;
    return { provider, ...(await world[provider].authorize({ nonce, ...claims }, signing)) };
  };
  const login = (body) => post('login', { adult: true, ...body });
  const signIn = async (...given) => login(await credential(...given));

  /** Apple's browser flow, up to the return to the app. */
  async function visitApple(returnTo, change = (form) => form) {
    const { url, secret } = (await post('apple/attempts', { returnTo })).body;
    const query = new URL(url).searchParams;
    const { statusCode, headers } = await server.app.inject({
      method: 'POST',
      url: query.get('redirect_uri'),
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: new URLSearchParams(change(await world.apple.answer(query))).toString(),
    });
    expect(statusCode).toBe(303);
    const [back, token] = headers.location.split('#');
    return { back, provider: 'apple', token, secret };
  }
  return { ...world, post, credential, login, signIn, visitApple };
}

describe.each(['apple', 'google'])('%s', (provider) => {
  test('only a sound token signs in, and only once', async () => {
    const { credential, login, signIn, server, ...mocks } = await start();
    const publicKey = mocks[provider].keys.pair.publicKey.export({ type: 'spki', format: 'pem' });
    const unsound = {
      'wrong audience': [{ aud: 'com.example.other' }],
      'wrong issuer': [{ iss: 'https://example.com' }],
      expired: [{ exp: Math.floor(Date.now() / 1000) - 61 }],
      'no expiry': [{ exp: undefined }],
      'no subject': [{ sub: undefined }],
      'no nonce': [{ nonce: undefined }],
      'a nonce from elsewhere': [{ nonce: 'made-up' }],
      'another key': [{}, { key: rsaKey(2).privateKey }],
      'another algorithm': [{}, { alg: 'PS256' }],
      'the public key as a secret': [{}, { alg: 'HS256', key: createSecretKey(publicKey, 'utf8') }],
    };
    for (const [fault, given] of Object.entries(unsound)) {
      expect([fault, (await signIn(provider, ...given)).status]).toEqual([fault, 401]);
    }
    const sound = await credential(provider);
    for (const token of [new UnsecuredJWT(decodeJwt(sound.token)).encode(), 'test:asha', '']) {
      expect((await login({ ...sound, token })).status).toBe(401);
    }
    expect((await login({ ...sound, adult: false })).status).toBe(403);
    const racing = await Promise.all([login(sound), login(sound)]);
    expect(racing.map(({ status }) => status).sort()).toEqual([200, 401]);

    const slow = await credential(provider);
    server.skewMs = 15 * MINUTE_MS;
    expect((await login(slow)).status).toBe(401);
  });

  test('keys are cached, and a rotated key is followed', async () => {
    const { credential, login, signIn, ...mocks } = await start();
    const mock = mocks[provider];
    const { user } = (await signIn(provider)).body;
    await signIn(provider);
    expect(mock.paths.filter((path) => /keys|certs/.test(path))).toHaveLength(1);

    const retired = await credential(provider);
    mock.keys.rotateTo(2);
    skipAhead(MINUTE_MS);
    expect((await signIn(provider)).body.user).toEqual(user);
    expect((await login(retired)).status).toBe(401);
  });

  test('when its keys cannot be had, sign-in is unavailable and can be retried', async () => {
    const { credential, login, server, ...mocks } = await start();
    server.app.log.level = 'silent';
    const sound = await credential(provider);
    for (const fault of [[429], [503], 'hang up', 'silence']) {
      mocks[provider].faults.push(fault);
      expect((await login(sound)).status).toBeGreaterThanOrEqual(500);
    }
    expect((await login(sound)).status).toBe(200);
  });
});

test("Google's tokens for the web, Android and iOS are one account", async () => {
  const { signIn } = await start();
  const { user } = (await signIn('google', { picture: 'https://example.com/ben.png' })).body;
  expect(user).toMatchObject({ displayName: 'Ben', avatarUrl: 'https://example.com/ben.png' });
  for (const claims of [
    { iss: 'accounts.google.com', aud: WEB_CLIENT_ID, azp: '1-android.apps.googleusercontent.com' },
    { aud: IOS_CLIENT_ID, azp: IOS_CLIENT_ID },
  ]) {
    expect((await signIn('google', claims)).body.user).toEqual(user);
  }
  const odd = { sub: '2', given_name: '\u202E', name: 'x'.repeat(999), picture: 'javascript:1' };
  expect((await signIn('google', odd)).body.user).toMatchObject({
    displayName: 'Player',
    avatarUrl: null,
  });
});

test("Apple's app and browser flows are one account, and each leaves a grant", async () => {
  const { apple, login, signIn, visitApple, logged } = await start();
  const web = await visitApple('web');
  const { user } = (await login(web)).body;
  expect([web.back, user.displayName]).toEqual(['/apple-return', 'Asha']);
  expect((await login(web)).status).toBe(401);
  expect((await signIn('apple')).body.user).toEqual(user);
  expect([...apple.grants.values()]).toEqual([SERVICES_ID, BUNDLE_ID]);

  const android = await visitApple('app', ({ user: _, ...form }) => form);
  expect(android.back).toBe('homepoker://apple-return');
  expect((await login(android)).body.user).toEqual(user);
  expect(logged()).toEqual([]);
});

test('a browser sign-in needs both its ticket and the secret of the device that began it', async () => {
  const { login, visitApple } = await start();
  let posted;
  const [mine, other] = [
    await visitApple('app', (form) => (posted = form)),
    await visitApple('app'),
  ];
  for (const change of [
    { secret: other.secret },
    { secret: undefined },
    { token: posted.state },
    { token: posted.id_token, code: posted.code, secret: undefined },
  ]) {
    expect((await login({ ...mine, ...change })).status).toBe(401);
  }
  expect((await login(mine)).status).toBe(200);

  const cancel = ({ state }) => ({ state, error: 'user_cancelled_authorize' });
  expect((await visitApple('app', cancel)).token).toBe('cancelled');
  expect((await visitApple('web', (form) => ({ ...form, state: 'x' }))).token).toBe('failed');
});

test("a failure to redeem Apple's code is logged, and does not stop the sign-in", async () => {
  const { apple, credential, login, signIn, logged } = await start();
  await signIn('apple');
  for (const fault of [[429], [500], 'silence']) {
    apple.faults.push(fault);
    expect((await signIn('apple')).status).toBe(200);
    expect(logged()).toHaveLength(1);
  }
  const { code } = await credential('apple', { sub: 'apple.other' });
  await login({ ...(await credential('apple')), code });
  expect(logged()).toEqual([expect.stringContaining("another user's")]);
});

test('a second provider is linked to an account, unless it has one of its own', async () => {
  const { server, credential, signIn, visitApple } = await start();
  const ben = new Person(server, (await signIn('google')).body);
  const link = async (body) => ben.request('POST /api/identities', body);
  await signIn('apple', { sub: 'apple.carla' });
  expect((await link(await credential('apple', { sub: 'apple.carla' }))).status).toBe(409);
  // Not 401, which would say that Ben's own sign-in has ended.
  expect((await link(await credential('apple', { aud: 'other' }))).status).toBe(400);

  expect((await link(await visitApple('web'))).body.providers).toEqual(['apple', 'google']);
  expect((await signIn('apple')).body.user.id).toBe(ben.id);
  expect((await link(await credential('apple', { sub: 'apple.second' }))).status).toBe(409);
});

test('with a provider set up, new key accounts are off unless asked for', async () => {
  const { server, post, login, signIn } = await start();
  expect((await server.request('GET /auth/options')).body).toMatchObject({
    apple: 'on',
    google: 'on',
    newKeyAccounts: false,
  });
  expect((await post('key-accounts', { adult: true })).status).toBe(403);
  const ben = new Person(server, (await signIn('google')).body);
  const { key } = await ben.ok('POST /api/account-key');
  expect((await login({ provider: 'key', token: key })).body.user.id).toBe(ben.id);

  const open = await start({ KEY_ACCOUNTS: '1' });
  expect((await open.post('key-accounts', { adult: true })).status).toBe(200);
});

test('deleting an account revokes its Apple grants, or says that Apple must be told', async () => {
  const { server, apple, login, signIn, visitApple, logged } = await start();
  const mustTellApple = async ({ body }) =>
    (await new Person(server, body).ok('DELETE /api/account')).mustTellApple;
  await login(await visitApple('web'));
  const both = await signIn('apple');
  expect(apple.grants.size).toBe(2);
  expect([await mustTellApple(both), apple.grants.size]).toEqual([false, 0]);
  expect(await mustTellApple(await signIn('google'))).toBe(false);

  for (const fault of [[429], [503], 'silence']) {
    const account = await signIn('apple');
    expect(account.body.user.id).not.toBe(both.body.user.id);
    apple.faults.push(fault);
    expect([await mustTellApple(account), logged().length]).toEqual([true, 1]);
  }
  apple.faults.push([503]);
  expect(await mustTellApple(await signIn('apple'))).toBe(true);
  const kept = await server.services.database.read((sql) =>
    sql.selectFrom('appleGrants').selectAll().execute(),
  );
  expect(kept).toEqual([]);
});
