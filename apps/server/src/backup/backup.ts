import { existsSync } from 'node:fs';
import type { Kysely } from 'kysely';
import { migrate, schemaState } from '../db/migrate.ts';
import { withPostgres } from '../db/postgres-pool.ts';
import type { Schema } from '../db/schema.ts';
import { databasePath, kyselyOnFile, withSqliteFile } from '../db/sqlite-file.ts';
import { type Settings, StartupError } from '../settings.ts';
import { writeWhole } from './files.ts';
import { backUpSqlite } from './soundness.ts';
import { copyFromPostgres } from './tables.ts';

export type Installation = Pick<Settings, 'databaseUrl' | 'dataDir'>;

/** Copies one moment of the database into an empty SQLite file, at the schema that it has. */
export function copyPostgres(db: Kysely<Schema>, to: string): Promise<void> {
  return db
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const { latest } = await schemaState(snapshot);
      if (!latest) throw new StartupError('The database at DATABASE_URL holds no Home Poker data.');
      await withSqliteFile(to, {}, async (file) => {
        await migrate(kyselyOnFile(file), latest);
        await copyFromPostgres(snapshot, file);
      });
    });
}

/** Servers may go on writing meanwhile. */
export async function backUp({ databaseUrl, dataDir }: Installation, path: string): Promise<void> {
  if (existsSync(path)) throw new StartupError(`${path} already exists. Choose another name.`);
  if (databaseUrl)
    return writeWhole(path, (to) => withPostgres(databaseUrl, (db) => copyPostgres(db, to)));
  if (!existsSync(databasePath(dataDir)))
    throw new StartupError(
      `There is no Home Poker data in ${dataDir}. Set DATA_DIR or DATABASE_URL as the server has them.`,
    );
  return writeWhole(path, (to) => backUpSqlite(databasePath(dataDir), to));
}
