import { LIMITS, type Refusal, refuse } from '@homepoker/core';
import type { Writer } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import { digest, newSessionToken } from '../secrets.ts';
import type { Services } from '../services.ts';

const DAY_MS = 86_400_000;
/** A sign-in ends after this long without use. */
const SESSION_MS = 365 * DAY_MS;

export const SIGNED_OUT: Refusal = refuse('signedOut', 'Sign in again to carry on.');

export interface Caller {
  readonly userId: string;
  readonly tokenHash: string;
}

/** Past the limit, a new sign-in takes the place of the one that was used longest ago. */
export async function openSession(writer: Writer, userId: string, now: number): Promise<string> {
  const { sql } = writer;
  const own = await sql
    .selectFrom('sessions')
    .select('tokenHash')
    .where('userId', '=', userId)
    .orderBy('expiresAt', 'desc')
    .execute();
  for (const { tokenHash } of own.slice(LIMITS.signInsPerUser - 1))
    await closeSession(writer, { userId, tokenHash });

  const token = newSessionToken();
  await sql
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId, createdAt: now, expiresAt: now + SESSION_MS })
    .execute();
  return token;
}

const findSession = prepared((sql, { tokenHash, now }: { tokenHash: string; now: number }) =>
  sql
    .selectFrom('sessions')
    .select(['userId', 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now),
);

export async function authenticate(
  { database, now, logError }: Services,
  token: string,
): Promise<Caller | null> {
  const tokenHash = digest(token);
  const [session] = await database.lookUp(findSession, { tokenHash, now: now() });
  if (!session) return null;
  const expiresAt = now() + SESSION_MS;
  if (expiresAt - session.expiresAt > DAY_MS) {
    // On a full disk this fails, and people must still be able to read their games.
    await database
      .write(({ sql }) =>
        sql.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute(),
      )
      .catch(logError);
  }
  return { userId: session.userId, tokenHash };
}

export async function closeSession(writer: Writer, { userId, tokenHash }: Caller): Promise<void> {
  await writer.sql.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  writer.announce('sessions', [userId]);
}

/** Resolves to how many ended. A device code goes too, since it would let its holder back in. */
export async function closeOtherSessions(writer: Writer, caller: Caller): Promise<number> {
  const { userId, tokenHash } = caller;
  await writer.sql.deleteFrom('deviceLinks').where('userId', '=', userId).execute();
  const ended = await writer.sql
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', tokenHash)
    .returning('tokenHash')
    .execute();
  writer.announce('sessions', [userId]);
  return ended.length;
}
