import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as apple from './mock-apple.ts';
import * as google from './mock-google.ts';

/** Every outside service on loopback, and the settings of a server that is registered with them. */
export async function startProviders() {
  const mocks = {
    apple: await new apple.MockAppleId().start(),
    google: await new google.MockGoogleId().start(),
    apns: await new apple.MockApns().start(),
    apnsSandbox: await new apple.MockApns().start(),
    fcm: await new google.MockFcm().start(),
  };
  const folder = mkdtempSync(join(tmpdir(), 'homepoker-keys-'));
  const file = (name, content) => (writeFileSync(join(folder, name), content), join(folder, name));
  const p8 = ({ id, privateKey }) =>
    file(`${id}.p8`, privateKey.export({ type: 'pkcs8', format: 'pem' }));

  const env = {
    AUTH_TEST: '0',
    PUBLIC_URL: 'https://poker.example.com',
    APPLE_TEAM_ID: apple.TEAM_ID,
    IOS_BUNDLE_ID: apple.BUNDLE_ID,
    APPLE_SERVICES_ID: apple.SERVICES_ID,
    APPLE_KEY_ID: apple.SIGN_IN_KEY.id,
    APPLE_KEY_FILE: p8(apple.SIGN_IN_KEY),
    APNS_KEY_ID: apple.PUSH_KEY.id,
    APNS_KEY_FILE: p8(apple.PUSH_KEY),
    GOOGLE_WEB_CLIENT_ID: google.WEB_CLIENT_ID,
    GOOGLE_IOS_CLIENT_ID: google.IOS_CLIENT_ID,
    FCM_KEY_FILE: file('fcm.json', JSON.stringify(google.serviceAccount())),
    TEST_ENDPOINTS: JSON.stringify({
      apple: mocks.apple.url,
      googleKeys: `${mocks.google.url}/certs`,
      googleWeb: `${mocks.google.url}/gsi/`,
      googleToken: `${mocks.fcm.url}/token`,
      fcm: mocks.fcm.url,
      apns: mocks.apns.url,
      apnsSandbox: mocks.apnsSandbox.url,
    }),
  };
  const close = () => {
    for (const mock of Object.values(mocks)) mock.close();
    rmSync(folder, { recursive: true });
  };
  return { ...mocks, env, close };
}
