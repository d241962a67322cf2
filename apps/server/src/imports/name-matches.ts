import type { Sql } from '../db/database.ts';

/** Hands the names that imports remember for a person to their successor, or forgets them. */
export async function passNameMatches(
  sql: Sql,
  personId: string,
  toId: string | null,
): Promise<void> {
  await sql
    .updateTable('importPeople')
    .set({ nameDigests: '' })
    .where('personId', '=', personId)
    .execute();
  await (toId === null
    ? sql.deleteFrom('nameMatches').where('personId', '=', personId).execute()
    : sql
        .updateTable('nameMatches')
        .set({ personId: toId })
        .where('personId', '=', personId)
        .execute());
}
