import type { Insertable } from 'kysely';
import { digest, newSessionToken } from '../secrets.ts';
import type { Services } from '../services.ts';
import type { SignInAttemptRow } from './schema.ts';

const ATTEMPT_MS = 15 * 60_000;

type BrowserPart = Pick<Insertable<SignInAttemptRow>, 'secretHash' | 'returnTo'>;

/** The provider signs the nonce into its token, which ties the token to this one attempt. */
export async function issueNonce(
  { database, now }: Services,
  browserPart: BrowserPart = {},
): Promise<string> {
  const nonce = newSessionToken();
  await database.write(async ({ sql }) => {
    await sql.deleteFrom('signInAttempts').where('expiresAt', '<=', now()).execute();
    await sql
      .insertInto('signInAttempts')
      .values({ nonceHash: digest(nonce), expiresAt: now() + ATTEMPT_MS, ...browserPart })
      .execute();
  });
  return nonce;
}

/** True once for each nonce. One issued with a secret needs that secret. */
export async function spendNonce(
  { database, now }: Services,
  nonce: string,
  secret?: string,
): Promise<boolean> {
  const spent = await database.write(({ sql }) =>
    sql
      .deleteFrom('signInAttempts')
      .where('nonceHash', '=', digest(nonce))
      .where('expiresAt', '>', now())
      .where('secretHash', secret ? '=' : 'is', secret ? digest(secret) : null)
      .returning('nonceHash')
      .executeTakeFirst(),
  );
  return spent !== undefined;
}
