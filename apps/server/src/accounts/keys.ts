import { refuse } from '@homepoker/core';
import type { Sql } from '../db/database.ts';
import { codeDigest, inGroupsOfFour, newCode } from '../secrets.ts';
import type { Services } from '../services.ts';
import type { AuthProvider } from './auth-provider.ts';
import { findUserId, type Identity } from './users.ts';

const DEVICE_LINK_MS = 5 * 60_000;

/** 138 bits. */
export function newAccountKey(): string {
  return inGroupsOfFour(newCode(28));
}

export function keyIdentity(key: string): Identity {
  return { provider: 'key', subject: codeDigest(key) };
}

export async function replaceAccountKey(sql: Sql, userId: string): Promise<string> {
  const key = newAccountKey();
  const { provider, subject } = keyIdentity(key);
  await sql
    .insertInto('identities')
    .values({ provider, subject, userId })
    .onConflict((conflict) => conflict.columns(['userId', 'provider']).doUpdateSet({ subject }))
    .execute();
  return key;
}

export function accountKeyProvider({ database }: Services): AuthProvider {
  return {
    signIn: async ({ token }) =>
      (await database.read((sql) => findUserId(sql, keyIdentity(token)))) ??
      refuse('badToken', 'No account has that key. Check it and try again.'),
  };
}

/** A user has one code at a time. */
export async function issueDeviceLink(
  sql: Sql,
  userId: string,
  now: number,
): Promise<{ code: string; expiresAt: number }> {
  const code = inGroupsOfFour(newCode(12));
  const link = { codeHash: codeDigest(code), expiresAt: now + DEVICE_LINK_MS };
  await sql
    .insertInto('deviceLinks')
    .values({ ...link, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(link))
    .execute();
  return { code, expiresAt: link.expiresAt };
}

export function deviceLinkProvider({ database, now }: Services): AuthProvider {
  return {
    async signIn({ token }) {
      const link = await database.write(({ sql }) =>
        sql
          .deleteFrom('deviceLinks')
          .where('codeHash', '=', codeDigest(token))
          .where('expiresAt', '>', now())
          .returning('userId')
          .executeTakeFirst(),
      );
      return (
        link?.userId ??
        refuse(
          'badToken',
          'That code is wrong, used or too old. Make a new one on your other device.',
        )
      );
    },
  };
}
