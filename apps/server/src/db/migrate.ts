import { type Kysely, sql } from 'kysely';
import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely/migration';
import { StartupError } from '../settings.ts';
import { VERSION } from '../version.ts';
import { MIGRATIONS } from './migrations/index.ts';
import type { Schema } from './schema.ts';
import { kyselyOnFile, withSqliteFile } from './sqlite-file.ts';

export interface SchemaState {
  /** The last migration that has run. An empty database has none. */
  readonly latest: string | undefined;
  /** Whether it holds an earlier release's tables. */
  readonly isBehind: boolean;
}

async function columnsOf(db: Kysely<Schema>): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  return tables.flatMap((table) => table.columns.map(({ name }) => `${table.name}.${name}`));
}

const columnsByMigration = new Map<string, string[]>();

async function columnsAfter(migration: string): Promise<string[]> {
  const columns =
    columnsByMigration.get(migration) ??
    (await withSqliteFile(':memory:', {}, async (file) => {
      const db = kyselyOnFile(file);
      await migrate(db, migration);
      return columnsOf(db);
    }));
  columnsByMigration.set(migration, columns);
  return columns;
}

/** Only reads. Refuses a database that this release cannot serve, calling it `where`. */
export async function schemaState(
  db: Kysely<Schema>,
  where = 'The database at DATABASE_URL',
): Promise<SchemaState> {
  const columns = new Set(await columnsOf(db));
  const { rows } = columns.has(`${DEFAULT_MIGRATION_TABLE}.name`)
    ? await sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`.execute(
        db,
      )
    : { rows: [] };
  const applied = rows.map(({ name }) => name).sort();
  const latest = applied.at(-1);
  if (!latest) return { latest, isBehind: false };

  const known = Object.keys(MIGRATIONS).sort();
  const isOurs = known.slice(0, applied.length).every((name, index) => name === applied[index]);
  if (isOurs && applied.length > known.length) {
    throw new StartupError(
      `${where} was written by a newer Home Poker than ${VERSION}, and has been left as it is. Upgrade Home Poker to open it.`,
    );
  }
  if (!isOurs || (await columnsAfter(latest)).some((column) => !columns.has(column))) {
    throw new StartupError(
      `${where} does not have the tables of any Home Poker release, and has been left as it is. If an unreleased build wrote it, only that build can open it. To start afresh, point DATA_DIR or DATABASE_URL elsewhere.`,
    );
  }
  return { latest, isBehind: applied.length < known.length };
}

/** All or nothing, up to the latest migration or a named one. */
export async function migrate(db: Kysely<Schema>, upTo?: string): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const migrator = new Migrator({ db, provider });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (error) throw error as Error;
}
