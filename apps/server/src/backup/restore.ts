import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { type Kysely, sql } from 'kysely';
import { lockDataFolder } from '../db/folder-lock.ts';
import { schemaState } from '../db/migrate.ts';
import { SERVERS_LOCK } from '../db/postgres-listener.ts';
import { withPostgres } from '../db/postgres-pool.ts';
import type { Schema } from '../db/schema.ts';
import { databasePath, kyselyOnFile, readSqliteFile, withSqliteFile } from '../db/sqlite-file.ts';
import { upgradePostgres } from '../db/upgrade.ts';
import { StartupError } from '../settings.ts';
import { copyPostgres, type Installation } from './backup.ts';
import { moveDurably, withDraft } from './files.ts';
import { prepareBackup } from './prepare.ts';
import { backupFolder, keepBackup, timeInName } from './rotation.ts';
import { copyToPostgres } from './tables.ts';

export interface RestoreOptions {
  /** Whether data that is already there may be replaced. */
  readonly replace: boolean;
  readonly now: number;
}

function inUse(where: string): StartupError {
  return new StartupError(
    `${where} already holds data, so nothing was restored. Add --replace to replace it; a copy is kept.`,
  );
}

async function hasAccounts(db: Kysely<Schema>): Promise<boolean> {
  if (!(await schemaState(db)).latest) return false;
  return (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;
}

/** The files are moved, not read, since a restore often follows damage to them. */
async function setAside(dataDir: string, now: number): Promise<string> {
  await mkdir(backupFolder(dataDir), { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(backupFolder(dataDir), `replaced-${timeInName(now)}-`));
  for (const path of sqliteFiles(dataDir)) await rename(path, join(folder, basename(path)));
  return databasePath(folder);
}

function sqliteFiles(dataDir: string): string[] {
  return ['', '-wal', '-shm']
    .map((suffix) => databasePath(dataDir) + suffix)
    .filter((path) => existsSync(path));
}

async function intoSqlite(
  draft: string,
  dataDir: string,
  { replace, now }: RestoreOptions,
): Promise<string | null> {
  const path = databasePath(dataDir);
  const unlock = lockDataFolder(dataDir);
  try {
    if (!replace && existsSync(path)) {
      // What cannot be read may still be someone's data.
      const isUsed = await readSqliteFile(path, (file) => hasAccounts(kyselyOnFile(file))).catch(
        () => true,
      );
      if (isUsed) throw inUse(dataDir);
    }
    const kept = sqliteFiles(dataDir).length > 0 ? await setAside(dataDir, now) : null;
    await moveDurably(draft, path);
    return kept;
  } finally {
    unlock();
  }
}

function intoPostgres(
  draft: string,
  db: Kysely<Schema>,
  dataDir: string,
  { replace, now }: RestoreOptions,
): Promise<string | null> {
  return db.transaction().execute(async (transaction) => {
    const { rows } = await sql<{
      isAlone: boolean;
    }>`select pg_try_advisory_xact_lock(${sql.lit(SERVERS_LOCK)}) as "isAlone"`.execute(
      transaction,
    );
    if (!rows[0]?.isAlone)
      throw new StartupError(
        'A Home Poker server is using the database at DATABASE_URL. Stop every server first.',
      );
    const isUsed = await hasAccounts(db);
    if (isUsed && !replace) throw inUse('The database at DATABASE_URL');
    const kept = isUsed
      ? await keepBackup(dataDir, 'before-restore', now, (to) => copyPostgres(db, to))
      : null;
    await upgradePostgres(db);
    await withSqliteFile(draft, {}, (file) => copyToPostgres(file, transaction));
    return kept;
  });
}

/** All or nothing. Resolves to a file that restores the replaced data, if there was any. */
export async function restore(
  { databaseUrl, dataDir }: Installation,
  path: string,
  options: RestoreOptions,
): Promise<string | null> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return withDraft(join(dataDir, 'restoring'), async (draft) => {
    await prepareBackup(path, draft, options.now);
    return databaseUrl
      ? withPostgres(databaseUrl, (db) => intoPostgres(draft, db, dataDir, options))
      : intoSqlite(draft, dataDir, options);
  });
}
