import type { Refusal, RefusalCode } from '@homepoker/core';
import type { ErrorBody } from '@homepoker/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { describeStorageFault } from '../db/faults.ts';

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

export function badRequest(message: string, statusCode = 400): Error {
  return Object.assign(new Error(message), { statusCode });
}

function answerTo(error: FastifyError, { routeOptions }: FastifyRequest): [number, ErrorBody] {
  const storageFault = describeStorageFault(error);
  if (storageFault) return [503, { code: 'unavailable', message: storageFault }];
  const status = error.statusCode ?? 500;
  if (status >= 500)
    return [
      status,
      { code: 'serverError', message: 'The server could not finish this. Try again.' },
    ];
  if (status === 413) {
    const message = `A request can be at most ${routeOptions.bodyLimit / 1000} kB.`;
    return [status, { code: 'limit', message }];
  }
  if (status === 415)
    return [
      status,
      { code: 'invalid', message: 'Send JSON, with Content-Type: application/json.' },
    ];
  return [
    status,
    { code: status === 429 ? 'limit' : 'invalid', message: error.message.slice(0, 500) },
  ];
}

export function handleError(error: FastifyError, req: FastifyRequest, reply: FastifyReply): void {
  const [status, body] = answerTo(error, req);
  if (status >= 500) req.log.error({ err: error, req }, 'request failed');
  void reply.code(status).send(body);
}
