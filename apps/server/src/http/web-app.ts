import { sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import { refuse } from '@homepoker/core';
import type { FastifyInstance } from 'fastify';
import { sendRefusal } from './errors.ts';

const NOT_A_SCREEN = /^\/(api|auth|_expo|assets)\/|^[^?]*\.\w+(\?|$)/;

/** Serves the exported web app, whose router answers every address that is not the API's. */
export async function serveWebApp(app: FastifyInstance, webDir: string | null): Promise<void> {
  if (webDir) {
    await app.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders(reply, path) {
        const isHashed = path.includes(`${sep}_expo${sep}`);
        reply.header('cache-control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
      },
    });
  }
  app.setNotFoundHandler((request, reply) =>
    webDir && ['GET', 'HEAD'].includes(request.method) && !NOT_A_SCREEN.test(request.url)
      ? reply.sendFile('index.html')
      : sendRefusal(reply, refuse('notFound', 'There is nothing at this address.')),
  );
}
