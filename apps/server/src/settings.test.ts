import { homedir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

test('the defaults serve this computer only, with no test sign-in', () => {
  expect(readSettings({ PORT: ' ', HOST: '' })).toMatchObject({
    port: 8080,
    host: '127.0.0.1',
    authTest: false,
    databaseUrl: null,
    trustedProxies: null,
  });
});

test('settings are read as an env file leaves them', () => {
  const socket = 'postgresql://poker@/poker?host=/var/run/postgresql';
  expect(
    readSettings({
      HOST: '0.0.0.0\r',
      DATA_DIR: '~/poker ',
      DATABASE_URL: socket,
      PUBLIC_URL: ' https://poker.example.com/\r',
    }),
  ).toMatchObject({
    host: '0.0.0.0',
    dataDir: join(homedir(), 'poker'),
    databaseUrl: socket,
    publicOrigin: 'https://poker.example.com',
  });
});

test.each([
  [{ PORT: 'eighty' }, /PORT/],
  [{ PORT: '70000' }, /PORT/],
  [{ DATABASE_URL: 'mysql://db' }, /DATABASE_URL: Expected a postgres/],
  [{ DATABASE_URL: 'postgres://poker:a#b@db/poker' }, /password percent-encoded/],
  [{ DATA_DIR: process.execPath }, /DATA_DIR: Expected a folder/],
  [{ PUBLIC_URL: 'poker.example.com' }, /PUBLIC_URL/],
  [{ PUBLIC_URL: 'https://example.com/poker' }, /PUBLIC_URL/],
  [{ TRUST_PROXY: 'true' }, /TRUST_PROXY: Expected your proxies/],
  [{ TRUST_PROXY: '0.0.0.0/0' }, /TRUST_PROXY/],
  [{ LOG_LEVEL: 'loud' }, /LOG_LEVEL/],
  [{ AUTH_TEST: '1', HOST: '0.0.0.0' }, /loopback/],
  [{ AUTH_TEST: '1', PUBLIC_URL: 'https://poker.example.com' }, /no PUBLIC_URL/],
])('%j is refused', (env, reason) => {
  expect(() => readSettings(env)).toThrow(reason);
});
