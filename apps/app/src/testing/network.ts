import { runInThisContext } from 'node:vm';

/** Node's own globals, outside Jest's sandbox. */
export const node = runInThisContext('globalThis');

/** The phone's connection. It reaches loopback only, and notes all that is sent. */
export class Network {
  hasSignal = true;
  /** `{ url, text }`, with the headers and body in the text. */
  sent = [];
  inFlight = 0;
  #sockets = new Set();

  #reaches(url) {
    return this.hasSignal && new node.URL(url).hostname === '127.0.0.1';
  }

  fetch = async (url, { signal: _, ...request }) => {
    if (!this.#reaches(url)) throw new TypeError('Network request failed');
    this.sent.push({ url, text: JSON.stringify(request) });
    this.inFlight += 1;
    const [response, text] = await node
      .fetch(url, request)
      .then(async (reply) => [reply, await reply.text()])
      .finally(() => (this.inFlight -= 1));
    return { ok: response.ok, status: response.status, json: async () => JSON.parse(text) };
  };

  connect(url) {
    if (!this.#reaches(url)) {
      const addEventListener = (type, listener) => type === 'close' && setTimeout(() => listener());
      return { addEventListener, close() {} };
    }
    const socket = new node.WebSocket(url);
    this.#sockets.add(socket);
    const send = socket.send.bind(socket);
    socket.send = (text) => {
      this.sent.push({ url, text });
      send(text);
    };
    return socket;
  }

  loseSignal() {
    this.hasSignal = false;
    for (const socket of this.#sockets) socket.close();
    this.#sockets.clear();
  }
}
