import type { Profile, User } from '@homepoker/protocol';
import type { Sql, Writer } from '../db/database.ts';
import { noteNewName } from '../games/renaming.ts';
import { newId } from '../secrets.ts';

export interface Identity {
  readonly provider: string;
  readonly subject: string;
  readonly name?: string;
  readonly avatarUrl?: string;
}

export async function readUser(sql: Sql, userId: string): Promise<User> {
  const { id, displayName, avatarUrl, currency, paymentHandle, hasProfile } = await sql
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const identities = await sql
    .selectFrom('identities')
    .select('provider')
    .where('userId', '=', userId)
    .orderBy('provider')
    .execute();
  const providers = identities.map(({ provider }) => provider);
  return {
    id,
    displayName,
    avatarUrl,
    currency,
    paymentHandle,
    hasProfile: hasProfile === 1,
    providers,
  };
}

/** Holds the user's row until the transaction ends. */
export async function lockUser(sql: Sql, userId: string): Promise<void> {
  await sql
    .updateTable('users')
    .set((column) => ({ createdAt: column.ref('createdAt') }))
    .where('id', '=', userId)
    .execute();
}

export async function findUserId(
  sql: Sql,
  { provider, subject }: Identity,
): Promise<string | null> {
  const identity = await sql
    .selectFrom('identities')
    .select('userId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
  return identity?.userId ?? null;
}

export async function findOrCreateUser(sql: Sql, identity: Identity, now: number): Promise<string> {
  const known = await findUserId(sql, identity);
  if (known) return known;

  const id = newId();
  await sql
    .insertInto('users')
    .values({
      id,
      displayName: identity.name ?? 'Player',
      avatarUrl: identity.avatarUrl ?? null,
      currency: 'USD',
      hasProfile: 0,
      adultConfirmedAt: now,
      createdAt: now,
    })
    .execute();
  const { provider, subject } = identity;
  const { userId } = await sql
    .insertInto('identities')
    .values({ provider, subject, userId: id })
    .onConflict((conflict) => conflict.columns(['provider', 'subject']).doUpdateSet({ subject }))
    .returning('userId')
    .executeTakeFirstOrThrow();
  // Another first sign-in got there first.
  if (userId !== id) await sql.deleteFrom('users').where('id', '=', id).execute();
  return userId;
}

export async function saveProfile(writer: Writer, userId: string, profile: Profile): Promise<void> {
  const { sql } = writer;
  await sql
    .updateTable('users')
    .set({ ...profile, hasProfile: 1 })
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .execute();
  await noteNewName(writer, 'userId', userId);
  const tablemates = await sql
    .selectFrom('members as mine')
    .innerJoin('members as other', 'other.tableId', 'mine.tableId')
    .select('other.userId')
    .where('mine.userId', '=', userId)
    .execute();
  writer.announce('home', [userId, ...tablemates.map((member) => member.userId)]);
}
