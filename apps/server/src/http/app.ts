import { LIMITS } from '@homepoker/core';
import Fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Settings } from '../settings.ts';
import { handleError } from './errors.ts';
import { readInput } from './input.ts';
import { logOptions, logRequests, type LogStream } from './logs.ts';

// A request that trickles in, or a reply that is not read, would otherwise be held for ever.
const PATIENCE_MS = 120_000;

/** The schema is the reply's allow-list. It is compiled when first used, to keep the start quick. */
function serialiserFor({ schema }: { schema: z.ZodType }): (reply: unknown) => string {
  let compiled: z.ZodType | undefined;
  return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
}

export function createApp(
  settings: Settings,
  logStream: LogStream = process.stderr,
): FastifyInstance {
  const app = Fastify({
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    // While it drains, a request on an open connection is still answered.
    return503OnClosing: false,
    frameworkErrors: handleError,
    trustProxy: settings.trustedProxies ?? false,
    ...logOptions(settings, logStream),
  });
  readInput(app);
  app.setSerializerCompiler(serialiserFor);
  app.setErrorHandler(handleError);
  logRequests(app, settings);
  return app;
}
