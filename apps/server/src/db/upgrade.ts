// What a server checks and does to its database before it serves. Each refusal says what to do.
import { type Kysely, sql } from 'kysely';
import { copySqlite } from '../backup/files.ts';
import { backupFolder, keepBackup } from '../backup/rotation.ts';
import { StartupError } from '../settings.ts';
import { isDamage } from './faults.ts';
import { migrate, schemaState } from './migrate.ts';
import type { Schema } from './schema.ts';
import { databasePath, kyselyOnFile, readSqliteFile } from './sqlite-file.ts';

/** Refuses a file that cannot be served, and keeps a backup of one that is about to be migrated. */
export async function checkBeforeUpgrade(dataDir: string): Promise<void> {
  const path = databasePath(dataDir);
  const { isBehind } = await readSqliteFile(path, (file) =>
    schemaState(kyselyOnFile(file), path),
  ).catch((error: unknown) => {
    if (!isDamage(error)) throw error;
    throw new StartupError(
      `${path} is damaged, and has been left as it is. Run homepoker restore FILE --replace with a backup, such as the latest in ${backupFolder(dataDir)}`,
    );
  });
  if (isBehind)
    await keepBackup(dataDir, 'before-upgrade', Date.now(), (to) => copySqlite(path, to));
}

// SQL_ASCII stores any bytes as they come.
const HOLDS_ANY_NAME = ['UTF8', 'SQL_ASCII'];

const UNFIT: Record<string, string> = {
  '42501': 'does not let this user make tables',
  '42P07': "holds another program's tables",
};

function unfit(reason: string): StartupError {
  return new StartupError(
    `The database at DATABASE_URL ${reason}. Give Home Poker one of its own: createdb --owner=USER --encoding=UTF8 --template=template0 NAME`,
  );
}

export async function upgradePostgres(db: Kysely<Schema>): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  const encoding = String(rows[0]?.server_encoding);
  if (!HOLDS_ANY_NAME.includes(encoding))
    throw unfit(`is in ${encoding}, which cannot hold every name`);
  await schemaState(db);
  await migrate(db).catch((error: NodeJS.ErrnoException) => {
    const reason = UNFIT[error.code ?? ''];
    throw reason ? unfit(reason) : error;
  });
}
