import { sql } from 'kysely';
import { tablesOf } from '../backup/tables.ts';

/** Every row of every table, in an order that does not depend on the database. */
export function contentsOf(database, { without = [] } = {}) {
  return database.read(async (handle) => {
    const contents = {};
    for (const { name } of await tablesOf(handle)) {
      const { rows } = await sql`select * from ${sql.id(name)}`.execute(handle);
      contents[name] = rows
        .map((row) =>
          JSON.stringify(row, (key, value) => (without.includes(key) ? undefined : value)),
        )
        .sort();
    }
    return contents;
  });
}
