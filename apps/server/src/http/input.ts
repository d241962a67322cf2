import { isUtf8 } from 'node:buffer';
import { describeIssues } from '@homepoker/protocol';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import { badRequest } from './errors.ts';

/** Bodies are JSON and nothing else, and each part of a request is read by its schema. */
export function readInput(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      // Many clients name the type on every request, with a body or without.
      if (body.length === 0) done(null);
      // Decoding would quietly change the letters of a name.
      else if (!isUtf8(body)) done(badRequest('Send the body in UTF-8.'));
      else void parseJson(request, body.toString(), done);
    },
  );
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => {
    if (input === null) return { error: badRequest('This route needs a JSON body.') };
    const { data, error } = schema.safeParse(input);
    return error ? { error: badRequest(describeIssues(error)) } : { value: data };
  });
}
