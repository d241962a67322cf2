import { LIMITS, type Refusal, type RefusalCode } from '@homepoker/core';
import type { ErrorBody } from '@homepoker/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const STATUS: Partial<Record<RefusalCode, number>> = {
  invalid: 400,
  signedOut: 401,
  badToken: 401,
  underAge: 403,
  notAllowed: 403,
  notHost: 403,
  notFound: 404,
};

export function sendRefusal(reply: FastifyReply, { code, message }: Refusal): FastifyReply {
  return reply.code(STATUS[code] ?? 409).send({ code, message });
}

function describe(error: FastifyError, status: number): ErrorBody {
  if (status >= 500) {
    return { code: 'serverError', message: 'The server could not finish this. Try again.' };
  }
  if (status === 413) {
    return { code: 'limit', message: `A request can be at most ${LIMITS.requestBytes / 1000} kB.` };
  }
  return { code: status === 429 ? 'limit' : 'invalid', message: error.message.slice(0, 500) };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const status = error.statusCode ?? 500;
  if (status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  void reply.code(status).send(describe(error, status));
}
