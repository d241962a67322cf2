import { isRefusal, type Refusal } from '@homepoker/core';
import {
  API,
  errorBody,
  type Route,
  type RouteContract,
  type RouteInput,
  type RouteReply,
} from '@homepoker/protocol';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticate, type Caller, SIGNED_OUT } from '../accounts/sessions.ts';
import type { Services } from '../services.ts';
import { sendRefusal } from './errors.ts';
import { describeLimit, limitCalls } from './rate-limits.ts';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

type RouteRequest<R extends Route> = RouteInput<R> &
  (R extends `${string} /api/${string}` ? Caller : unknown);

type Handler<R extends Route> = (request: RouteRequest<R>) => Promise<RouteReply<R> | Refusal>;

/** One feature's answers to its part of the protocol. */
export type Handlers<Routes extends Route> = { readonly [R in Routes]: Handler<R> };

/** Validation, sign-in, the rate limit and the reply's allow-list all come from the route's contract. */
export function addRoutes(
  app: FastifyInstance,
  services: Services,
  handlers: Handlers<Route>,
): void {
  async function requireCaller(request: FastifyRequest, reply: FastifyReply): Promise<unknown> {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = token ? await authenticate(services, token) : null;
    return request.caller ? undefined : sendRefusal(reply, SIGNED_OUT);
  }

  app.decorateRequest('caller', null);
  for (const [route, contract] of Object.entries<RouteContract>(API)) {
    const [method, url] = route.split(' ') as [string, string];
    const isPrivate = url.startsWith('/api/');
    const handler = handlers[route as Route] as (request: unknown) => Promise<unknown>;
    app.route({
      method,
      url,
      schema: {
        summary: contract.summary,
        description: contract.rateLimit && describeLimit(contract.rateLimit),
        security: isPrivate ? [{ session: [] }] : [],
        ...(contract.params && { params: contract.params }),
        ...(contract.query && { querystring: contract.query }),
        ...(contract.body && { body: contract.body }),
        response: { 200: contract.reply, default: errorBody },
      },
      onRequest: isPrivate ? [requireCaller] : [],
      async handler(request, reply) {
        const { caller, params, query, body } = request;
        const call = (): Promise<unknown> => handler({ ...caller, params, query, body });
        const outcome = await (contract.rateLimit
          ? limitCalls(services, contract.rateLimit, reply, call)
          : call());
        reply.header('cache-control', 'no-store');
        return isRefusal(outcome) ? sendRefusal(reply, outcome) : outcome;
      },
    });
  }
}
