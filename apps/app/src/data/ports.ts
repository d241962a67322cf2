import type { ServerMessage } from '@homepoker/protocol';
import type { Ports, Transport } from '@homepoker/sync';
import { newId } from '@/platform/ids';
import { locale } from '@/platform/locale';
import { serverOrigin } from '@/platform/server-origin';
import { storage } from '@/platform/storage';
import { ApiError, request } from './api';

// A hidden page draws no frames.
const LONGEST_FRAME_MS = 100;

function afterNextFrame(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, LONGEST_FRAME_MS);
  });
}

const transport: Transport = {
  async post(body, session) {
    // The tap is drawn first, since sending it and taking in the answer cost as much again.
    await afterNextFrame();
    return request('POST /api/commands', { body }, session).catch((error: unknown) => {
      if (!(error instanceof ApiError) || error.status === 0) throw error;
      if (error.status === 401) return 'signedOut';
      return { fault: error.message, isOutage: error.status === 503 };
    });
  },

  connect(events) {
    const socket = new WebSocket(`${serverOrigin().replace(/^http/, 'ws')}/api/live`);
    socket.addEventListener('open', () => events.opened());
    socket.addEventListener('close', () => events.closed());
    socket.addEventListener('message', ({ data }) =>
      events.message(JSON.parse(data as string) as ServerMessage),
    );
    return { send: (message) => socket.send(JSON.stringify(message)), close: () => socket.close() };
  },
};

export const ports: Ports = {
  storage,
  transport,
  newId,
  locale,
  random: Math.random,
  time: {
    now: () => Date.now(),
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
  },
};
