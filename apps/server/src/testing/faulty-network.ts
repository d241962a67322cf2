import { drain } from '@homepoker/sync/testing';

/** Holds every message between devices and the real server until a test delivers, repeats or loses it. */
export class FaultyNetwork {
  /** Otherwise a 5xx fails the test. */
  expectsFaults = false;
  #server;
  #inFlight = [];
  #sockets = new Set();

  constructor(server) {
    this.#server = server;
  }

  get isQuiet() {
    return this.#inFlight.length === 0;
  }

  transport = {
    post: (batch, session) =>
      new Promise((resolve, reject) => {
        const timeOut = () => reject(new Error('timed out'));
        this.#send(async () => {
          const { status, body } = await this.#server.request('POST /api/commands', {
            session,
            body: batch,
          });
          if (status >= 500 && this.expectsFaults)
            return resolve({ fault: body.message, isOutage: status === 503 });
          if (status !== 200 && status !== 401) throw new Error(`${status}: ${body.message}`);
          this.#send(() => resolve(status === 401 ? 'signedOut' : body), timeOut);
        }, timeOut);
      }),

    // Towards the server a socket keeps its order, as TCP does. Coming back, anything can happen.
    connect: (events) => {
      const socket = {
        send: (message) => {
          outgoing.push(JSON.stringify(message));
          this.#send(() => outgoing.length > 0 && peer.receive(outgoing.shift()));
        },
        close: () => {
          if (!this.#sockets.delete(socket)) return;
          peer.closed();
          this.#send(() => events.closed());
        },
      };
      const outgoing = [];
      const peer = this.#server.hub.connect({
        send: (text) => this.#send(() => events.message(JSON.parse(text))),
        close: socket.close,
      });
      this.#sockets.add(socket);
      this.#send(() => events.opened());
      return socket;
    },
  };

  /** Takes one message, by its place in the queue. */
  async step(fate, place = 0) {
    if (this.isQuiet) return;
    const [message] = this.#inFlight.splice(place % this.#inFlight.length, 1);
    if (fate === 'lose' || fate === 'delay') message.timeOut?.();
    if (fate === 'repeat' || fate === 'delay') this.#inFlight.push(message);
    if (fate === 'deliver' || fate === 'repeat') await message.deliver();
    await this.#server.hub.idle();
    await drain();
  }

  async deliverAll() {
    while (!this.isQuiet) await this.step('deliver');
  }

  dropSockets() {
    for (const socket of this.#sockets) socket.close();
  }

  #send(deliver, timeOut) {
    this.#inFlight.push({ deliver, timeOut });
  }
}
