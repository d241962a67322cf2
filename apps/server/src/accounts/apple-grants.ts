// Apple requires that deleting an account revokes its sign-in, which takes a refresh token.
import { decodeJwt } from 'jose';
import { z } from 'zod';
import type { Sql } from '../db/database.ts';
import { signForApple } from '../phone-apps/apple-jwt.ts';
import { TIME_OUT_MS } from '../phone-apps/settings.ts';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const CLIENT_SECRET_SEC = 300;

export interface AppleGrant {
  readonly clientId: string;
  readonly refreshToken: string;
}

async function postToApple(
  { phoneApps: { apple, endpoints } }: Settings,
  path: string,
  clientId: string,
  fields: Record<string, string>,
): Promise<string> {
  if (!apple) throw new Error('Sign in with Apple is no longer set up on this server');
  const exp = Math.floor(Date.now() / 1000) + CLIENT_SECRET_SEC;
  const secret = await signForApple(apple, { sub: clientId, aud: APPLE_ISSUER, exp });
  const response = await fetch(endpoints.apple + path, {
    method: 'POST',
    body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
    signal: AbortSignal.timeout(TIME_OUT_MS),
  });
  const body = await response.text();
  if (response.ok) return body;
  throw new Error(`Apple answered ${response.status} at ${path}: ${body.slice(0, 200)}`);
}

const tokens = z.object({ refresh_token: z.string(), id_token: z.string() });

interface Authorization {
  readonly code: string;
  readonly clientId: string;
  readonly subject: string;
  readonly redirect: string | undefined;
}

export async function redeemCode(
  settings: Settings,
  { code, clientId, subject, redirect }: Authorization,
): Promise<AppleGrant> {
  const body = await postToApple(settings, '/auth/token', clientId, {
    grant_type: 'authorization_code',
    code,
    ...(redirect && { redirect_uri: redirect }),
  });
  const { refresh_token: refreshToken, id_token: idToken } = tokens.parse(JSON.parse(body));
  if (decodeJwt(idToken).sub !== subject) throw new Error("Apple's code was another user's");
  return { clientId, refreshToken };
}

export async function keepAppleGrant(sql: Sql, userId: string, grant: AppleGrant): Promise<void> {
  await sql
    .insertInto('appleGrants')
    .values({ userId, ...grant })
    .onConflict((conflict) => conflict.columns(['userId', 'clientId']).doUpdateSet(grant))
    .execute();
}

/** Removes the user's grants, for revoking after the commit. Null if they never used Apple. */
export async function takeAppleGrants(sql: Sql, userId: string): Promise<AppleGrant[] | null> {
  const identity = await sql
    .selectFrom('identities')
    .select('subject')
    .where('userId', '=', userId)
    .where('provider', '=', 'apple')
    .executeTakeFirst();
  if (!identity) return null;
  return sql
    .deleteFrom('appleGrants')
    .where('userId', '=', userId)
    .returning(['clientId', 'refreshToken'])
    .execute();
}

/** Resolves to whether Apple has forgotten the user. If not, they must tell Apple themselves. */
export async function revokeAppleGrants(
  { settings, logError }: Services,
  grants: readonly AppleGrant[],
): Promise<boolean> {
  const revocations = await Promise.allSettled(
    grants.map(({ clientId, refreshToken }) =>
      postToApple(settings, '/auth/revoke', clientId, {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      }),
    ),
  );
  const failures = revocations.filter((outcome) => outcome.status === 'rejected');
  for (const { reason } of failures) logError(reason);
  return grants.length > 0 && failures.length === 0;
}
