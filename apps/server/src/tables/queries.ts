import { LIMITS, type Refusal, refuse } from '@homepoker/core';
import type { Table } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';

export const NO_SUCH_TABLE: Refusal = refuse(
  'notFound',
  'This table does not exist, or you are not at it.',
);
export const TABLE_FULL: Refusal = refuse(
  'limit',
  `A table can have at most ${LIMITS.peoplePerTable} people.`,
);

export function readMembers(sql: Sql, tableId: string): Promise<Table['members']> {
  return sql
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['users.id', 'users.displayName as name', 'users.avatarUrl'])
    .where('tableId', '=', tableId)
    .orderBy('joinedAt')
    .orderBy('users.id')
    .execute();
}

export async function readMemberIds(sql: Sql, tableId: string | null): Promise<string[]> {
  if (tableId === null) return [];
  const members = await sql
    .selectFrom('members')
    .select('userId')
    .where('tableId', '=', tableId)
    .execute();
  return members.map(({ userId }) => userId);
}

export function readRoster(sql: Sql, tableId: string): Promise<Table['guests']> {
  return sql
    .selectFrom('guests')
    .select(['id', 'name'])
    .where('tableId', '=', tableId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** Holds the table until the transaction ends. Lock a table before any of its games. */
export function lockTable(sql: Sql, tableId: string): Promise<Schema['tables'] | undefined> {
  return sql
    .updateTable('tables')
    .set((column) => ({ createdAt: column.ref('createdAt') }))
    .where('id', '=', tableId)
    .returningAll()
    .executeTakeFirst();
}
