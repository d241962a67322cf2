// Addresses hold invite codes, and database errors hold row values, so neither is logged whole.
import {
  type FastifyInstance,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';
import type { Settings } from '../settings.ts';

export interface LogStream {
  write(line: string): void;
}

interface LoggedError {
  readonly type: string;
  readonly message: string;
  readonly stack: string;
  readonly [more: string]: unknown;
}

function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: String(error), stack: '' };
  const { message, stack = '', code, cause } = error as NodeJS.ErrnoException;
  return {
    type: error.constructor.name,
    message,
    code,
    stack,
    cause: cause && describeError(cause),
  };
}

function describeRequest({ method, routeOptions }: FastifyRequest): {
  method: string;
  route?: string;
} {
  return { method, route: routeOptions.url };
}

/** One JSON object a line. */
export function logOptions(
  { logLevel }: Settings,
  stream: LogStream,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: logLevel,
      stream,
      formatters: { level: (level) => ({ level }) },
      timestamp: () => `,"time":"${new Date().toISOString()}"`,
      // The WebSocket plugin logs the address of a socket that it turns away.
      redact: { paths: ['path'], remove: true },
      serializers: { err: describeError, req: describeRequest },
    },
  };
}

export function logRequests(app: FastifyInstance, { logLevel }: Settings): void {
  if (logLevel !== 'info') return;
  app.addHook('onResponse', (req, { statusCode: status, elapsedTime }, done) => {
    req.log.info({ req, status, ms: Math.round(elapsedTime) }, 'request');
    done();
  });
}
