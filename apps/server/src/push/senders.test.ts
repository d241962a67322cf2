import { randomBytes } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { fcmError } from '../testing/mock-google.ts';
import { Person } from '../testing/person.ts';
import { skipAhead, startRegisteredServer } from '../testing/registered-server.ts';
import { notify } from './notify.ts';

const MINUTE_MS = 60_000;

async function start(channel) {
  const { server, logged, ...mocks } = await startRegisteredServer({ KEY_ACCOUNTS: '1' });
  const account = await server.request('POST /auth/key-accounts', { body: { adult: true } });
  const asha = new Person(server, account.body);
  const token = randomBytes(32).toString('hex');
  mocks[channel].devices.set(token, 'live');
  await asha.ok('PUT /api/phone', { channel, token });
  const { id: gameId } = await asha.createGame({ name: 'Diwali ₹ night' });
  const message = { type: 'blindsUp', gameId, level: 4, small: 200, big: 400 };
  const send = async (count = 1) => {
    await server.services.database.write(async (writer) => {
      for (let sent = 0; sent < count; sent += 1) await notify(writer, [asha.id], message);
    });
    await server.pushes.flush();
  };
  return { asha, mock: mocks[channel], token, message, send, logged };
}

test.each(['apns', 'apnsSandbox'])('%s gets the shape that the app reads', async (channel) => {
  const { mock, message, send } = await start(channel);
  skipAhead(0);
  await send(3);
  expect([mock.delivered.length, mock.connections]).toEqual([3, 1]);
  const [{ payload, headers }] = mock.delivered;
  expect(payload).toEqual({
    aps: {
      alert: { title: 'Blinds up: 200 / 400', body: 'Level 4 · Diwali ₹ night' },
      sound: 'default',
      'interruption-level': 'time-sensitive',
    },
    body: message,
  });
  expect(Number(headers['apns-expiration'])).toBe(Math.floor(Date.now() / 1000) + 60);
  expect(headers['apns-collapse-id']).toBe(`blinds:${message.gameId}`);
});

test('FCM gets the shape that the app reads', async () => {
  const { mock, token, message, send } = await start('fcm');
  skipAhead(0);
  await send(3);
  expect([mock.delivered.length, mock.access.size]).toEqual([3, 1]);
  expect(mock.delivered[0]).toEqual({
    token,
    android: { priority: 'high', ttl: '60s' },
    data: {
      title: 'Blinds up: 200 / 400',
      message: 'Level 4 · Diwali ₹ night',
      body: JSON.stringify(message),
      channelId: 'blinds',
      tag: `blinds:${message.gameId}`,
    },
  });
});

const REFUSALS = {
  apns: [
    [400, { reason: 'BadDeviceToken' }],
    [429, { reason: 'TooManyRequests' }],
    [503, { reason: 'ServiceUnavailable' }],
  ],
  fcm: [
    fcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT'),
    fcmError(401, 'UNAUTHENTICATED'),
    fcmError(404, 'NOT_FOUND'),
    fcmError(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'),
    [502, '<html>Bad gateway</html>'],
  ],
};

describe.each(['apns', 'fcm'])('%s', (channel) => {
  test('its access token is renewed in time, and no sooner than allowed', async () => {
    const { mock, send, logged } = await start(channel);
    for (let sent = 0; sent < 10; sent += 1) {
      await send();
      skipAhead(15 * MINUTE_MS);
    }
    expect([mock.delivered.length, logged()]).toEqual([10, []]);
  });

  test('a failure is logged and not retried, and the next push gets through', async () => {
    const { mock, token, send, logged } = await start(channel);
    await send();
    for (const fault of [...REFUSALS[channel], 'hang up', 'silence']) {
      mock.delivered.length = 0;
      mock.faults.push(fault);
      await send();
      expect([fault, mock.delivered, logged()]).toEqual([
        fault,
        [],
        [expect.not.stringContaining(token)],
      ]);
      await send();
      expect([fault, mock.delivered.length]).toEqual([fault, 1]);
    }
  });

  test('a dead token is dropped', async () => {
    const { mock, token, send, logged } = await start(channel);
    mock.devices.set(token, 'dead');
    await send();
    const asked = mock.paths.length;
    await send();
    expect([asked > 0, mock.paths.length, logged()]).toEqual([true, asked, []]);
  });
});

test("a refusal of FCM's key is logged, and asked again next time", async () => {
  const { mock, send, logged } = await start('fcm');
  mock.faults.push([400, { error: 'invalid_grant' }]);
  await send();
  expect(logged()).toEqual([expect.stringContaining('invalid_grant')]);
  await send();
  expect(mock.delivered).toHaveLength(1);
});
