import { LIMITS } from '@homepoker/core';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Settings } from '../settings.ts';
import { handleError } from './errors.ts';
import { logOptions, logRequests, type LogStream } from './logs.ts';

// A request that trickles in would otherwise hold its connection for ever.
const REQUEST_WITHIN_MS = 120_000;

export function createApp(
  settings: Settings,
  logStream: LogStream = process.stderr,
): FastifyInstance {
  const app = Fastify({
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: REQUEST_WITHIN_MS,
    // While it drains, a request on an open connection is still answered.
    return503OnClosing: false,
    trustProxy: settings.trustedProxies ?? false,
    ...logOptions(settings, logStream),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  logRequests(app, settings);
  return app;
}
