import { randomBytes } from 'node:crypto';
import { comingLevels } from '@homepoker/core';
import { tournamentSetup } from '@homepoker/core/testing';
import { Platform } from 'react-native';
import { Account } from '../../../../e2e/support/account.ts';
import { startApp, startSignedIn } from './app.ts';
import { serverAt, startBackend } from './backend.ts';
import { asReceived } from './phone.ts';

const call = startBackend();
const CHANNEL = Platform.OS === 'ios' ? 'apns' : 'fcm';
let server;
beforeAll(async () => void (server = serverAt(await call('registered'))), 180_000);

async function signIn(name) {
  const { nonce } = await server.request('POST /auth/nonces');
  const { token } = await call('authorize', 'google', { nonce, sub: nonce });
  const request = (route, body, session) =>
    server.request(route, session ? body : { ...body, token }, session);
  return Account.signIn({ request }, name);
}

async function newPushToken() {
  phone.pushToken = randomBytes(32).toString('hex');
  await call('issuePushToken', CHANNEL, phone.pushToken);
}

const registration = async (token = phone.pushToken) =>
  (await call('phones')).find((row) => row.token === token);

const startOfLevel = (level) => ({ level, onBreak: false, elapsedMs: 0 });

const scheduledLevels = () => phone.scheduled.map(({ content }) => content.data.level);

test("a player's phone registers, shows and opens pushes, and is forgotten at sign-out", async () => {
  const [asha, ben] = [await signIn('Asha'), await signIn('Ben')];
  await newPushToken();
  let app = await startSignedIn(server.origin, ben);
  await app.sees('Create a table or start a game.');
  expect(phone.asked).toEqual([]);
  const table = await asha.createTable('Thursday crew', [ben]);
  await app.until(async () => expect(await registration()).toMatchObject({ channel: CHANNEL }));

  await newPushToken();
  phone.emit('pushToken', { data: phone.pushToken });
  await app.until(async () => expect(await registration()).toBeDefined());
  const scheduledAt = Date.now() + 9 * 86_400_000;
  const { id } = await asha.createGame({ ...tournamentSetup(), tableId: table.id, scheduledAt });
  const [invitation] = (await call('takePushes', CHANNEL)).map(asReceived);
  await phone.receive(invitation);
  expect(phone.shown).toMatchObject([{ content: { title: 'Asha invited you' } }]);
  await app.act(() => phone.tapNotification(phone.shown[0]));
  await app.sees('Maybe');

  // A player's locked phone would not hear of a pause, so the server rings for it.
  await asha.do(id, { type: 'start', players: [asha.player, ben.player] });
  await asha.do(id, { type: 'moveClock', position: startOfLevel(3) });
  await app.sees('Level 3');
  const blindsUp = asReceived((await call('takePushes', CHANNEL)).at(-1));
  expect([blindsUp.content.title, phone.scheduled]).toEqual(['Blinds up: 150 / 300', []]);
  await phone.receive(blindsUp);
  expect(phone.shown).toHaveLength(1);

  phone.lastTap = { notification: { request: blindsUp } };
  app = await startSignedIn(server.origin, ben);
  await app.sees(/^January tournament.*Level 3/);

  const token = phone.pushToken;
  await app.act(() => app.router.push('/settings'));
  await app.tap('Sign out');
  phone.network.loseSignal();
  await app.tap('Sign out');
  await app.sees('I am 18 or over');
  expect([phone.pushToken, phone.shown]).toEqual([null, []]);

  // The server is told once there is a signal, though the app has been closed meanwhile.
  app = await startApp(server.origin);
  await app.sees('Sign-in unavailable');
  expect(await registration(token)).toBeDefined();
  phone.network.hasSignal = true;
  phone.emit('app change', 'active');
  await app.until(async () => expect(await registration(token)).toBeUndefined());
  await expect(ben.api('GET /api/home')).rejects.toThrow('Sign in again');
  await app.until(() => expect(JSON.stringify([...phone.keychain])).not.toContain(ben.session));
});

test("the host's phone rings by itself, follows the clock offline, and tells the server", async () => {
  const [asha, ben] = [await signIn('Asha'), await signIn('Ben')];
  const table = await asha.createTable('Thursday crew', [ben]);
  const { id } = await asha.startGame([asha.player, ben.player], {
    ...tournamentSetup(),
    tableId: table.id,
  });
  await newPushToken();
  phone.launchUrl = `homepoker://game/${id}`;
  phone.allows.exactAlarms = false;
  const app = await startSignedIn(server.origin, asha);
  if (Platform.OS === 'android') {
    await app.sees('Blinds alerts need alarms');
    // A late alert would mislead, so until they are allowed the server's push stands in.
    await app.until(async () => expect((await registration()).ringsFor).toBe('[]'));
    expect(phone.scheduled).toEqual([]);
    await app.tap('Allow alarms');
  }
  const agreesWithServer = (levels) =>
    app.until(async () => {
      const coming = comingLevels(await asha.game(id), Date.now());
      expect([scheduledLevels(), coming.map(({ level }) => level)]).toEqual([levels, levels]);
      const ringsFor = coming.map(({ level, at }) => ({ gameId: id, level, at }));
      expect(JSON.parse((await registration()).ringsFor)).toEqual(ringsFor);
      // The phone's reading of the server's clock is only as good as a round trip.
      expect(Math.abs(phone.scheduled[0].trigger.date - coming[0].at)).toBeLessThan(20_000);
    });
  await agreesWithServer([2, 3, 4]);
  expect(phone.scheduled[0]).toMatchObject({
    content: { title: 'Blinds up: 100 / 200', body: 'Level 2 · January tournament' },
    trigger: { channelId: 'blinds', delivery: 'alarmClock' },
  });

  phone.network.loseSignal();
  await app.tap(/^Pause/);
  await app.until(() => expect(phone.scheduled).toEqual([]));
  await app.tap(/^Resume/);
  await app.until(() => expect(scheduledLevels()).toEqual([2, 3, 4]));
  phone.network.hasSignal = true;
  phone.emit('app change', 'active');
  await app.stopsSeeing(/Pending|Offline|to send/);
  await agreesWithServer([2, 3, 4]);

  const levels = tournamentSetup()
    .tournament.levels.slice(0, 3)
    .map((level) => ({ ...level, minutes: 40 }));
  await asha.do(id, { type: 'setTournament', tournament: tournamentSetup({ levels }).tournament });
  await agreesWithServer([2, 3]);

  await app.act(() => app.router.push('/settings'));
  await app.tap(/^Notifications/);
  await app.tick('Blinds up');
  await app.until(() => expect(phone.scheduled).toEqual([]));
});

test("with no push, a player's phone rings by itself", async () => {
  const own = serverAt(await call('plain'));
  const [asha, ben] = [await own.signIn('Asha'), await own.signIn('Ben')];
  const table = await asha.createTable('Garage', [ben]);
  const { id } = await asha.startGame([asha.player, ben.player], {
    ...tournamentSetup(),
    tableId: table.id,
  });
  await newPushToken();
  const app = await startSignedIn(own.origin, ben);
  await app.until(() => expect(scheduledLevels()).toEqual([2, 3, 4]));
  await asha.do(id, { type: 'pauseClock', position: startOfLevel(1) });
  await app.until(() => expect(phone.scheduled).toEqual([]));
});
