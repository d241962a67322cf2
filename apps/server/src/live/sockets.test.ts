import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { newGuest } from '../testing/person.ts';
import { startServer } from '../testing/server.ts';
import { SOCKET_LIMITS } from './sockets.ts';

/** A server on a real port, since these guards depend on real connections. */
async function listening(limits = {}, env = {}) {
  const server = await startServer(env, { socketLimits: { ...SOCKET_LIMITS, ...limits } });
  const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const open = async (options) => {
    const socket = new WebSocket(`${origin}/api/live`, options);
    onTestFinished(() => socket.terminate());
    await once(socket, 'open');
    socket.on('error', () => {});
    return Object.assign(socket, {
      ended: new Promise((resolve) => socket.on('close', resolve)),
      say: (message) => socket.send(JSON.stringify(message)),
    });
  };
  const greeted = async ({ session }) => {
    const socket = await open();
    socket.say({ type: 'hello', session });
    socket.say({ type: 'ping' });
    await once(socket, 'message');
    return socket;
  };
  return { server, origin, open, greeted, held: () => [...server.app.websocketServer.clients] };
}

test('only the app’s own pages, and programs, may open a socket', async () => {
  const { open, origin } = await listening(
    {},
    { AUTH_TEST: '0', PUBLIC_URL: 'https://poker.example.com' },
  );
  for (const own of [undefined, origin, 'https://poker.example.com']) await open({ origin: own });
  await open({ origin: 'https://poker.test', headers: { host: 'poker.test:443' } });
  for (const foreign of ['https://poker.example.com.other.test', 'http://127.0.0.1:1', 'null'])
    await expect(open({ origin: foreign })).rejects.toThrow('403');
});

test('a socket that never signs in, or falls silent, is dropped', async () => {
  const stranger = await (await listening({ helloWithinMs: 50 })).open();
  await stranger.ended;
  const { server, greeted, held } = await listening({ silentForMs: 500 });
  await (
    await greeted(await server.signIn('Asha'))
  ).ended;
  await expect.poll(held).toEqual([]);
});

test('a socket whose sign-in cannot be checked again is closed', async () => {
  const server = await startServer({}, { logStream: { write() {} } });
  const asha = await server.signIn('Asha');
  const socket = await asha.connect();
  await socket.take();
  await server.services.database.write(async (writer) => {
    await writer.sql.schema.alterTable('sessions').renameTo('unreadable').execute();
    writer.announce('sessions', [asha.id]);
  });
  await expect.poll(socket.isClosed).toBe(true);
});

test('an oversized message or a flood ends the socket', async () => {
  const { server, greeted } = await listening({ messagesPerWindow: 20, windowMs: 600_000 });
  const asha = await server.signIn('Asha');
  const [large, chatty, pinging] = [await greeted(asha), await greeted(asha), await greeted(asha)];
  large.send(`{"type":"ping"}${' '.repeat(SOCKET_LIMITS.messageBytes)}`);
  for (let count = 0; count < 20; count += 1) {
    chatty.say({ type: 'unwatch', gameId: 'some-game' });
    pinging.ping();
  }
  expect(await Promise.all([large.ended, chatty.ended, pinging.ended])).toEqual([1009, 1006, 1006]);
});

test('an address holds only so many sockets, and opens only so many a minute', async () => {
  const { open, held } = await listening({ openPerAddress: 2, opensPerAddressAMinute: 4 });
  const [first, second] = [await open(), await open()];
  await expect(open()).rejects.toThrow('429');
  first.terminate();
  second.terminate();
  await expect.poll(held).toEqual([]);
  await open();
  await expect(open()).rejects.toThrow('429');
});

test.each([
  ['its own', { perSocket: 500_000, inAll: Infinity }],
  ['the shared', { perSocket: Infinity, inAll: 500_000 }],
])(
  'a socket that does not read is dropped at %s limit, and others carry on',
  async (_, unsentBytes) => {
    const { server, greeted, held } = await listening({ unsentBytes });
    const asha = await server.signIn('Asha');
    const { id } = await asha.startGame(
      Array.from({ length: 199 }, (_, n) => newGuest(`Guest ${n}`)),
    );
    const [reader, stalled] = [await greeted(asha), await greeted(asha)];
    const atServer = held()[1];
    stalled.pause();
    let mostUnsent = 0;
    // The system's own buffers take the first few megabytes.
    for (let count = 0; count < 900 && atServer.readyState === WebSocket.OPEN; count += 1) {
      stalled.say({ type: 'watch', gameId: id, since: 0 });
      reader.say({ type: 'ping' });
      await once(reader, 'message');
      await server.hub.idle();
      if (atServer.readyState === WebSocket.OPEN)
        mostUnsent = Math.max(mostUnsent, atServer.bufferedAmount);
    }
    await expect.poll(held).toHaveLength(1);
    expect(mostUnsent).toBeGreaterThan(0);
    expect(mostUnsent).toBeLessThanOrEqual(500_000);
    expect(reader.readyState).toBe(WebSocket.OPEN);
  },
);
