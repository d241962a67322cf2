import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SignJWT } from 'jose';

/** A loopback server. `routes` maps a path's start to a function that gives `[status, body, headers]`. */
export class MockService {
  url = '';
  /** What the next requests get in place of an answer: `[status, body]`, `'silence'` or `'hang up'`. */
  faults = [];
  paths = [];
  onSilence = () => {};
  #server;
  #sockets = new Set();

  async listen(createServer, routes) {
    this.#server = createServer(async (request, response) => {
      const { pathname, searchParams: query } = new URL(request.url, this.url);
      const body = await text(request);
      this.paths.push(pathname);
      const fault = this.faults.shift();
      if (fault === 'silence') return this.onSilence();
      if (fault === 'hang up') return this.hangUp();
      const route = Object.entries(routes).find(([start]) => pathname.startsWith(start))?.[1];
      const asked = { method: request.method, headers: request.headers, pathname, query, body };
      const [status, answer = '', headers] = fault ?? (await route?.(asked)) ?? [404];
      response.writeHead(status, headers);
      response.end(typeof answer === 'string' ? answer : JSON.stringify(answer));
    });
    this.#server.on('connection', (socket) => this.#sockets.add(socket));
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.#server.address().port}`;
    return this;
  }

  get connections() {
    return this.#sockets.size;
  }

  hangUp() {
    for (const socket of this.#sockets) socket.destroy();
  }

  close() {
    this.#server.close();
    this.hangUp();
  }
}

const rsaKeys = [];

/** RSA keys are slow to make, so each is made once. */
export function rsaKey(number) {
  return (rsaKeys[number] ??= generateKeyPairSync('rsa', { modulusLength: 2048 }));
}

/** An OpenID provider's signing key, and the set that it publishes. */
export class SigningKeys {
  constructor(keyNumber) {
    this.rotateTo(keyNumber);
  }

  rotateTo(keyNumber) {
    this.pair = rsaKey(keyNumber);
    this.kid = randomUUID();
  }

  published() {
    const key = this.pair.publicKey.export({ format: 'jwk' });
    return [200, { keys: [{ ...key, kid: this.kid, use: 'sig', alg: 'RS256' }] }];
  }

  sign(claims, { key = this.pair.privateKey, alg = 'RS256' } = {}) {
    const iat = Math.floor(Date.now() / 1000);
    return new SignJWT({ iat, exp: iat + 600, ...claims })
      .setProtectedHeader({ alg, kid: this.kid })
      .sign(key);
  }
}
