import websocket from '@fastify/websocket';
import { refuse } from '@homepoker/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { WebSocket } from 'ws';
import { badRequest, sendRefusal } from '../http/errors.ts';
import { addressOf, tooManyTries } from '../http/rate-limits.ts';
import type { Services } from '../services.ts';
import { Backlog } from './backlog.ts';
import type { Hub } from './hub.ts';

/** These guard a process's own memory and time, so each process counts for itself. */
export const SOCKET_LIMITS = {
  messageBytes: 1_024,
  messagesPerWindow: 1_000,
  windowMs: 10_000,
  openPerAddress: 1_000,
  opensPerAddressAMinute: 2_000,
  unsentBytes: { perSocket: 8_000_000, inAll: 128_000_000 },
  helloWithinMs: 10_000,
  // A hidden browser tab may get to send its heartbeat only once a minute.
  silentForMs: 150_000,
};
export type SocketLimits = typeof SOCKET_LIMITS;

const FOREIGN_PAGE = refuse('notAllowed', 'Pages of other sites cannot open this socket.');

/** Programs other than browsers may send no origin. */
function isOwnPage(
  { headers: { origin, host } }: FastifyRequest,
  publicOrigin: string | null,
): boolean {
  if (origin === undefined || origin === publicOrigin) return true;
  const page = URL.parse(origin);
  return page !== null && page.host === URL.parse(`${page.protocol}//${host}`)?.host;
}

function attend(socket: WebSocket, hub: Hub, backlog: Backlog, limits: SocketLimits): void {
  const peer = hub.connect({
    send: (text) => backlog.send(socket, text),
    close: () => socket.close(),
  });
  let silence = setTimeout(() => socket.terminate(), limits.helloWithinMs);
  let window = { endsAt: 0, messages: 0 };
  const isFlooding = (): boolean => {
    const now = performance.now();
    if (now > window.endsAt) window = { endsAt: now + limits.windowMs, messages: 0 };
    return (window.messages += 1) > limits.messagesPerWindow;
  };

  socket.on('message', (data: Buffer) => {
    if (isFlooding()) return socket.terminate();
    clearTimeout(silence);
    silence = setTimeout(() => socket.terminate(), limits.silentForMs);
    peer.receive(data.toString());
  });
  // ws answers a ping frame by itself.
  socket.on('ping', () => (isFlooding() ? socket.terminate() : backlog.check(socket)));
  socket.on('close', () => {
    clearTimeout(silence);
    backlog.forget(socket);
    peer.closed();
  });
}

export async function serveSockets(
  app: FastifyInstance,
  { database, settings }: Services,
  hub: Hub,
  limits: SocketLimits = SOCKET_LIMITS,
): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: limits.messageBytes },
    // A malformed frame or a broken connection is the peer's fault, and not worth a line in the log.
    errorHandler: (_, socket) => socket.terminate(),
  });
  const backlog = new Backlog(limits.unsentBytes);
  const openFrom = new Map<string, number>();
  const count = (address: string, change: number): void => {
    const open = (openFrom.get(address) ?? 0) + change;
    if (open > 0) openFrom.set(address, open);
    else openFrom.delete(address);
  };

  function admit(
    request: FastifyRequest,
    reply: FastifyReply,
    done: (error?: Error) => void,
  ): void {
    if (!request.ws) return done(badRequest('Open this address as a WebSocket.', 426));
    if (!isOwnPage(request, settings.publicOrigin)) return void sendRefusal(reply, FOREIGN_PAGE);
    const isCrowded = (openFrom.get(addressOf(request)) ?? 0) >= limits.openPerAddress;
    done(isCrowded ? tooManyTries(0) : undefined);
  }

  app.get(
    '/api/live',
    {
      websocket: true,
      config: {
        rateLimit: {
          max: limits.opensPerAddressAMinute,
          timeWindow: '1 minute',
          keyGenerator: addressOf,
          errorResponseBuilder: (_, { ttl }) => tooManyTries(ttl),
        },
      },
      preValidation: admit,
    },
    (socket, request) => {
      const address = addressOf(request);
      count(address, 1);
      socket.on('close', count.bind(null, address, -1));
      attend(socket, hub, backlog, limits);
    },
  );

  // A device that reconnects asks again for everything that it shows.
  database.announcements.on('gap', () => {
    for (const socket of app.websocketServer.clients) socket.close();
  });
}
