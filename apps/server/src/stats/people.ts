import { distinctNames } from '@homepoker/core';
import type { Person } from '@homepoker/protocol';
import { sql as raw } from 'kysely';
import type { Sql } from '../db/database.ts';

/** Users and guests by id, named as they are today. Namesakes are numbered, oldest first. */
export async function readPeople(
  sql: Sql,
  ids: readonly string[],
): Promise<(id: string) => Person> {
  const wanted = [...new Set(ids)];
  const people =
    wanted.length === 0
      ? []
      : await sql
          .selectFrom('users')
          .select(['id', 'displayName as name', 'avatarUrl', 'createdAt'])
          .where('id', 'in', wanted)
          .unionAll(
            sql
              .selectFrom('guests')
              .select(['id', 'name', raw<null>`null`.as('avatarUrl'), 'createdAt'])
              .where('id', 'in', wanted),
          )
          .orderBy('createdAt')
          .orderBy('id')
          .execute();
  const names = distinctNames(people);
  const avatars = new Map(people.map(({ id, avatarUrl }) => [id, avatarUrl]));
  return (id) => {
    const name = names.get(id);
    if (name === undefined) throw new Error('A result belongs to nobody');
    return { id, name, avatarUrl: avatars.get(id) ?? null };
  };
}
