import { type Kysely, sql } from 'kysely';
import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely/migration';
import { StartupError } from '../settings.ts';
import { VERSION } from '../version.ts';
import { MIGRATIONS } from './migrations/index.ts';
import type { Schema } from './schema.ts';

export interface SchemaState {
  /** The last migration that has run. An empty database has none. */
  readonly latest: string | undefined;
  /** Whether it holds an earlier release's tables. */
  readonly isBehind: boolean;
}

/** Only reads. Refuses a database that a later release has changed. */
export async function schemaState(db: Kysely<Schema>): Promise<SchemaState> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE))
    return { latest: undefined, isBehind: false };
  const { rows } = await sql<{
    name: string;
  }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)} order by name`.execute(db);
  if (rows.some(({ name }) => !Object.hasOwn(MIGRATIONS, name))) {
    throw new StartupError(
      `This data was written by a newer Home Poker than ${VERSION}, and has been left as it is. Upgrade Home Poker to open it.`,
    );
  }
  return {
    latest: rows.at(-1)?.name,
    isBehind: rows.length > 0 && rows.length < Object.keys(MIGRATIONS).length,
  };
}

/** All or nothing, up to the latest migration or a named one. */
export async function migrate(db: Kysely<Schema>, upTo?: string): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const migrator = new Migrator({ db, provider });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error as Error;
}
