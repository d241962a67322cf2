import { units } from '@homepoker/core/testing';
import { expect, test, vi } from 'vitest';
import { startServer, startTable } from '../testing/server.ts';
import { notify } from './notify.ts';

const blindsUp = (gameId) => ({ type: 'blindsUp', gameId, level: 4, small: 500, big: 1000 });

const send = ({ services }, people, message) =>
  services.database.write((writer) =>
    notify(
      writer,
      people.map(({ id }) => id),
      message,
    ),
  );

const tokensOf = async (server) => (await server.takePushes()).map(({ phone }) => phone.token);

test('each message is worded from the game, and sent once', async () => {
  const { server, asha, ben, carla } = await startTable();
  const { id: gameId } = await asha.createGame({
    name: 'Diwali night',
    scheduledAt: Date.UTC(2037, 0, 8, 14),
    timeZone: 'Asia/Kolkata',
  });
  const owed = { payeeId: carla.id, amount: units(60), currency: 'USD' };
  const night = 'Diwali night, Thu, Jan 8, 7:30 PM';
  for (const [message, title, body] of [
    [blindsUp(gameId), 'Blinds up: 500 / 1,000', 'Level 4 · Diwali night'],
    [{ type: 'yourTurn' }, 'Your turn', 'Diwali night'],
    [{ type: 'invitation' }, 'Asha invited you', night],
    [{ type: 'gameChanged' }, 'Game changed', night],
    [{ type: 'gameCancelled' }, 'Game cancelled', night],
    [{ type: 'gameReminder' }, 'Coming up', night],
    [{ type: 'seatFreed' }, 'You have a seat', night],
    [{ type: 'paymentReminder', ...owed }, 'A payment is still open', 'You pay Carla $60'],
    [{ type: 'nudge', ...owed }, 'Carla sent a reminder', 'You pay Carla $60'],
  ]) {
    await send(server, [ben], { gameId, ...message });
    expect(await server.takePushes()).toMatchObject([{ userId: ben.id, message, title, body }]);
  }
});

test('nothing is sent for a rolled-back change, or of a kind that is switched off', async () => {
  const { server, asha, ben } = await startTable();
  const rolledBack = server.services.database.write(async (writer) => {
    await notify(writer, [asha.id], blindsUp('game'));
    throw new Error('refused');
  });
  await expect(rolledBack).rejects.toThrow('refused');
  expect(await ben.ok('PATCH /api/notifications', { blinds: false })).toMatchObject({
    blinds: false,
    turns: true,
  });
  await send(server, [asha, ben], blindsUp('game'));
  expect(await server.takePushes()).toMatchObject([{ userId: asha.id }]);
  await send(server, [ben], { type: 'yourTurn', gameId: 'game' });
  expect(await server.takePushes()).toHaveLength(1);
  await ben.ok('PATCH /api/notifications', { blinds: true });
  await send(server, [ben], blindsUp('game'));
  expect(await server.takePushes()).toHaveLength(1);
});

test('a token is refreshed, follows whoever signs in, and goes at sign-out', async () => {
  const { server, asha, ben, carla } = await startTable();
  await asha.ok('PUT /api/phone', { channel: 'fcm', token: 'fresh' });
  await send(server, [asha], blindsUp('game'));
  expect(await tokensOf(server)).toEqual(['fresh']);

  await ben.ok('PUT /api/phone', { channel: 'fcm', token: 'fresh' });
  await send(server, [asha, ben], blindsUp('game'));
  expect(await server.takePushes()).toMatchObject([{ userId: ben.id }]);

  await ben.ok('DELETE /api/session');
  await carla.ok('DELETE /api/phone');
  await send(server, [asha, ben, carla], blindsUp('game'));
  expect(await tokensOf(server)).toEqual([]);
});

test('a failed or stuck send delays neither the game nor other pushes', async () => {
  const stuck = Promise.withResolvers();
  const outcomes = {
    stuck: () => stuck.promise,
    failing: () => Promise.reject(new Error('503')),
    dead: () => Promise.resolve('gone'),
    sound: () => Promise.resolve('sent'),
  };
  const tried = [];
  const pushSender = { send: ({ phone }) => (tried.push(phone.token), outcomes[phone.token]()) };
  const server = await startServer({}, { pushSender });
  const logged = vi.spyOn(server.app.log, 'error').mockImplementation(() => {});
  const people = [];
  for (const token of Object.keys(outcomes)) {
    people.push(await server.signIn(token));
    await people.at(-1).ok('PUT /api/phone', { channel: 'fcm', token });
  }
  await send(server, people, blindsUp('game'));
  await expect.poll(() => tried.length, { timeout: 10_000 }).toBe(4);
  await people[0].createGame();
  stuck.resolve('sent');
  await server.pushes.flush();
  expect(logged).toHaveBeenCalledTimes(1);

  tried.length = 0;
  await send(server, people, blindsUp('game'));
  await server.pushes.flush();
  expect(tried.sort()).toEqual(['failing', 'sound', 'stuck']);
});

test('after a restart a queued invitation is sent, but not a stale blinds alert', async () => {
  const { server, ben } = await startTable();
  await server.pushes.stop();
  await send(server, [ben], blindsUp('game'));
  await send(server, [ben], { type: 'invitation', gameId: 'game' });
  await server.services.database.write(({ sql }) =>
    sql
      .updateTable('pushes')
      .set({ createdAt: Date.now() - 61_000 })
      .execute(),
  );
  await server.restart();
  expect(await server.takePushes()).toMatchObject([{ message: { type: 'invitation' } }]);
});

test('a phone that rings for a level by itself is not pushed it as well', async () => {
  const { server, asha } = await startTable();
  const tablet = await server.signIn('Asha');
  const message = blindsUp('game0001');
  const tokensWhen = async (alert, sent = message) => {
    const ringsFor = [{ gameId: 'game0001', level: 4, at: Date.now(), ...alert }];
    await asha.ok('PUT /api/phone', { channel: 'fcm', token: 'own', ringsFor });
    await send(server, [asha], sent);
    return (await tokensOf(server)).sort();
  };
  await tablet.ok('PUT /api/phone', { channel: 'fcm', token: 'other' });
  expect(await tokensWhen({})).toEqual(['other']);
  for (const alert of [{ level: 5 }, { gameId: 'game0002' }, { at: Date.now() - 300_000 }]) {
    expect(await tokensWhen(alert)).toEqual(['other', 'own']);
  }
  expect(await tokensWhen({}, { ...message, type: 'yourTurn' })).toEqual(['other', 'own']);
});
