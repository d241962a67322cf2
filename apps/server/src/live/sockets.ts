import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import type { Hub } from './hub.ts';

const LONGEST_MESSAGE_BYTES = 1_024;
const MOST_UNSENT_BYTES = 8_000_000;
const HELLO_WITHIN_MS = 10_000;
// A hidden browser tab may get to send its heartbeat only once a minute.
const SILENT_FOR_MS = 150_000;

export async function serveSockets(app: FastifyInstance, hub: Hub): Promise<void> {
  await app.register(websocket, { options: { maxPayload: LONGEST_MESSAGE_BYTES } });
  app.get('/api/live', { websocket: true, schema: { hide: true } }, (socket) => {
    const peer = hub.connect({
      send: (text) =>
        socket.bufferedAmount > MOST_UNSENT_BYTES ? socket.terminate() : socket.send(text),
      close: () => socket.close(),
    });
    let silence = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);
    socket.on('message', (data: Buffer) => {
      clearTimeout(silence);
      silence = setTimeout(() => socket.terminate(), SILENT_FOR_MS);
      peer.receive(data.toString());
    });
    socket.on('close', () => {
      clearTimeout(silence);
      peer.closed();
    });
  });
}
