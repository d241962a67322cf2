import type { FastifyInstance } from 'fastify';

// Container runtimes kill a process ten seconds after asking it to stop.
const GRACE_MS = 5_000;
const SWEEP_MS = 50;

/** Answers the requests under way, then closes. A peer that stalls is cut off. */
export async function drain(app: FastifyInstance): Promise<void> {
  // A kept-alive connection stays open after its last answer.
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  const cutOff = setTimeout(() => {
    app.server.closeAllConnections();
    for (const socket of app.websocketServer.clients) socket.terminate();
  }, GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(cutOff);
  }
}
