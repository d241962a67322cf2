import { fork } from 'node:child_process';
import { join } from 'node:path';
import { Account } from '../../../../e2e/support/account.ts';
import { node } from './network.ts';

const PROGRAM = join(__dirname, '../../../server/src/testing/phone-backend.ts');

/** Real servers, for one test file. `call(name, ...args)` runs one of `phone-backend.ts`'s calls. */
export function startBackend() {
  const child = fork(PROGRAM, { execArgv: [] });
  afterAll(() => child.disconnect());
  const waiting = [];
  child.on('message', ({ id, result, error }) =>
    error ? waiting[id].reject(new Error(error)) : waiting[id].resolve(result),
  );
  return (name, ...args) =>
    new Promise((resolve, reject) =>
      child.send({ id: waiting.push({ resolve, reject }) - 1, name, args }),
    );
}

/** A server as other people reach it, whatever the phone's signal. */
export function serverAt(origin) {
  const server = {
    origin,
    async request(route, body, session) {
      const [method, path] = route.split(' ');
      const response = await node.fetch(origin + path, {
        method,
        body: body && JSON.stringify(body),
        headers: {
          ...(body && { 'content-type': 'application/json' }),
          ...(session && { authorization: `Bearer ${session}` }),
        },
      });
      const reply = JSON.parse(await response.text());
      if (!response.ok) throw new Error(`${route}: ${reply.message}`);
      return reply;
    },
    signIn: (name) => Account.signIn(server, name),
  };
  return server;
}
