import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings.ts';
import { startProviders } from '../testing/mock-providers.ts';
import { startRegisteredServer } from '../testing/registered-server.ts';
import { startServer } from '../testing/server.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');

test('a half-made or mistyped registration stops the server, naming the setting', async () => {
  const { env, close } = await startProviders();
  onTestFinished(close);
  for (const [change, reason] of [
    [{ APPLE_TEAM_ID: 'team' }, /APPLE_TEAM_ID: Expected 10/],
    [{ APPLE_KEY_FILE: '' }, /APPLE_KEY_ID: It also needs APPLE_KEY_FILE/],
    [{ APPLE_KEY_FILE: `${env.APPLE_KEY_FILE}.missing` }, /APPLE_KEY_FILE: .* \(ENOENT\)/],
    [{ APNS_KEY_FILE: env.FCM_KEY_FILE }, /APNS_KEY_FILE: Expected the path of a .p8/],
    [{ FCM_KEY_FILE: env.APNS_KEY_FILE }, /FCM_KEY_FILE: Expected the path of a Firebase[^-]*$/],
    [{ PUBLIC_URL: '' }, /APPLE_SERVICES_ID: It also needs PUBLIC_URL/],
    [{ PUBLIC_URL: 'http://poker.example.com', TEST_ENDPOINTS: '' }, /HTTPS/],
    [{ GOOGLE_WEB_CLIENT_ID: 'secret' }, /GOOGLE_WEB_CLIENT_ID/],
    [{ ANDROID_PACKAGE: 'com.example.poker', ANDROID_CERT_SHA256: 'AB' }, /ANDROID_CERT_SHA256/],
    [{ TEST_ENDPOINTS: env.TEST_ENDPOINTS.replace('127.0.0.1', 'example.com') }, /loopback/],
  ]) {
    expect(() => readSettings(Object.assign({}, env, change))).toThrow(reason);
  }
});

test('both association files name the app and its links', async () => {
  const { server } = await startRegisteredServer({
    ANDROID_PACKAGE: 'com.example.poker',
    ANDROID_CERT_SHA256: `${FINGERPRINT.toLowerCase()}, ${FINGERPRINT}`,
  });
  const read = async (name) => {
    const reply = await server.app.inject(`/.well-known/${name}`);
    expect(reply.headers['content-type']).toMatch(/^application\/json/);
    return reply.json();
  };
  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    {
      appIDs: ['TEAM123456.com.example.poker'],
      components: ['/join/*', '/claim/*', '/watch/*', '/link*'].map((path) => ({ '/': path })),
    },
  ]);
  expect(await read('assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.poker',
        sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
      },
    },
  ]);
});

test("pages may load Google's script only where Google is set up", async () => {
  const policy = async ({ app }) => (await app.inject('/healthz')).headers;
  const { server, google } = await startRegisteredServer();
  expect(await policy(server)).toMatchObject({
    'content-security-policy': expect.stringContaining(
      `script-src 'self' ${google.url}/gsi/client`,
    ),
    'cross-origin-opener-policy': 'same-origin-allow-popups',
    'referrer-policy': 'strict-origin',
  });
  expect(JSON.stringify(await policy(await startServer()))).not.toMatch(/gsi|popups|strict-origin/);
});
