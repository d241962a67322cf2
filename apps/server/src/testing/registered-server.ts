import { onTestFinished, vi } from 'vitest';
import { startProviders } from './mock-providers.ts';
import { MockService } from './mock-service.ts';
import { startServer } from './server.ts';

/** Time-outs run out the moment that a mock stays silent, and never before. */
function timeOutAtSilence(mocks) {
  let latest;
  const spy = vi
    .spyOn(AbortSignal, 'timeout')
    .mockImplementation(() => (latest = new AbortController()).signal);
  onTestFinished(() => spy.mockRestore());
  for (const mock of mocks)
    mock.onSilence = () => latest.abort(new DOMException('', 'TimeoutError'));
}

/** A server with the real token checks and senders. `logged()` gives the errors since last asked. */
export async function startRegisteredServer(env = {}) {
  const providers = await startProviders();
  onTestFinished(providers.close);
  timeOutAtSilence(Object.values(providers).filter((each) => each instanceof MockService));
  const errors = [];
  const server = await startServer({ ...providers.env, ...env }, { pushSender: undefined });
  vi.spyOn(server.app.log, 'error').mockImplementation(({ err }) => errors.push(err));
  const logged = () =>
    errors.splice(0).map((error) => [error.message, error.cause?.message].join(' '));
  return { server, logged, ...providers };
}

/** Moves the date for the server and the mocks alike. Timers keep running. */
export function skipAhead(ms) {
  vi.setSystemTime(Date.now() + ms);
  onTestFinished(() => vi.useRealTimers());
}
