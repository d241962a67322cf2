import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { VERSION } from '../version.ts';

/** zod marks an immutable list `readOnly`, which in OpenAPI means that a request must not hold it. */
function withoutReadOnly(key: string, value: unknown): unknown {
  return key === 'readOnly' ? undefined : value;
}

/** Comes before the routes that it describes. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Home Poker',
        version: VERSION,
        description:
          'Live updates come over the WebSocket at /api/live, which takes each `SocketMessageInput`.',
      },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  app.get('/openapi.json', { schema: { hide: true } }, (_, reply) =>
    reply.type('application/json').send(JSON.stringify(app.swagger(), withoutReadOnly)),
  );
}
