import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

/** A migration in the SQL that both databases read. Its statements end with `;`. */
export function statements(script: string): Migration {
  return {
    async up(db) {
      for (const statement of script.split(';')) {
        if (statement.trim() !== '') await sql.raw(statement).execute(db);
      }
    },
  };
}
