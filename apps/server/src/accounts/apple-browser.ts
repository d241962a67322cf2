// Sign in with Apple on the web and on Android. Apple posts its answer to this server, which sends
// the browser on with a ticket. Signing in takes both that ticket and the secret kept by the device
// that began: so neither an intercepted ticket nor an attempt passed to someone else is any use.
import formBody from '@fastify/formbody';
import { type Refusal, refuse } from '@homepoker/core';
import type { Credential } from '@homepoker/protocol';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { digest, newSessionToken } from '../secrets.ts';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';
import { issueNonce } from './attempts.ts';

const CALLBACK_PATH = '/auth/apple/callback';
const RETURNS = { web: '/apple-return', app: 'homepoker://apple-return' };

type AppleAnswer = Pick<Credential, 'token' | 'code' | 'name'>;

export function redirectUri({ publicOrigin }: Settings): string {
  return `${publicOrigin}${CALLBACK_PATH}`;
}

export async function beginAppleAttempt(
  services: Services,
  returnTo: keyof typeof RETURNS,
): Promise<{ url: string; secret: string } | Refusal> {
  const { apple, endpoints } = services.settings.phoneApps;
  if (!apple?.servicesId) {
    return refuse('notAllowed', 'Apple sign-in in a browser is not set up on this server.');
  }
  const secret = newSessionToken();
  const nonce = await issueNonce(services, { secretHash: digest(secret), returnTo });
  const query = new URLSearchParams({
    client_id: apple.servicesId,
    redirect_uri: redirectUri(services.settings),
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'name',
    state: nonce,
    nonce,
  });
  // Apple documents its spaces as %20.
  const url = `${endpoints.apple}/auth/authorize?${query.toString().replaceAll('+', '%20')}`;
  return { url, secret };
}

const posted = z.object({
  state: z.string().max(100).default(''),
  id_token: z.string().max(8_192).optional(),
  code: z.string().max(1_000).optional(),
  user: z.string().max(2_000).optional(),
  error: z.string().optional(),
});
type Posted = z.infer<typeof posted>;

const appleUser = z.object({ name: z.object({ firstName: z.string() }) });

function firstName(user = ''): string | undefined {
  try {
    return appleUser.parse(JSON.parse(user)).name.firstName;
  } catch {
    // Apple sends it only the first time.
    return undefined;
  }
}

/** Resolves to where the browser goes next. */
async function receiveAnswer({ database, now }: Services, form: Posted): Promise<string> {
  const nonceHash = digest(form.state);
  const attempt = await database.read((sql) =>
    sql
      .selectFrom('signInAttempts')
      .select('returnTo')
      .where('nonceHash', '=', nonceHash)
      .where('expiresAt', '>', now())
      .executeTakeFirst(),
  );
  const back = RETURNS[attempt?.returnTo ?? 'web'];
  if (form.error === 'user_cancelled_authorize') return `${back}#cancelled`;
  if (!attempt?.returnTo || !form.id_token) return `${back}#failed`;

  const ticket = newSessionToken();
  const answer: AppleAnswer = { token: form.id_token, code: form.code, name: firstName(form.user) };
  await database.write(({ sql }) =>
    sql
      .updateTable('signInAttempts')
      .set({ ticketHash: digest(ticket), answer: JSON.stringify(answer) })
      .where('nonceHash', '=', nonceHash)
      .where('ticketHash', 'is', null)
      .execute(),
  );
  return `${back}#${ticket}`;
}

export async function serveAppleCallback(app: FastifyInstance, services: Services): Promise<void> {
  // Any site can post a form, so only this one route reads them.
  await app.register(async (scope) => {
    await scope.register(formBody);
    scope.post(CALLBACK_PATH, { schema: { hide: true, body: posted } }, async ({ body }, reply) => {
      const next = await receiveAnswer(services, body as Posted);
      return reply.header('cache-control', 'no-store').redirect(next, 303);
    });
  });
}

export async function readAppleAnswer(
  { database }: Services,
  ticket: string,
  secret: string,
): Promise<AppleAnswer | null> {
  const attempt = await database.read((sql) =>
    sql
      .selectFrom('signInAttempts')
      .select('answer')
      .where('ticketHash', '=', digest(ticket))
      .where('secretHash', '=', digest(secret))
      .executeTakeFirst(),
  );
  return attempt?.answer ? (JSON.parse(attempt.answer) as AppleAnswer) : null;
}
