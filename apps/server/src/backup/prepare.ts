import { statSync } from 'node:fs';
import { startOfNewEra } from '../db/eras.ts';
import { migrate, schemaState } from '../db/migrate.ts';
import { kyselyOnFile, type SqliteFile, withSqliteFile } from '../db/sqlite-file.ts';
import { StartupError } from '../settings.ts';
import { copyIfSound } from './soundness.ts';
import { tablesOf } from './tables.ts';

/** A column named `version` is one that devices compare. */
async function raiseVersions(file: SqliteFile, now: number): Promise<void> {
  const versioned = (await tablesOf(kyselyOnFile(file)))
    .filter(({ columns }) => columns.some(({ name }) => name === 'version'))
    .map(({ name }) => name);
  const highest = versioned.map((name) =>
    Number(file.prepare(`select max(version) from "${name}"`).pluck().get()),
  );
  const version = startOfNewEra(now, Math.max(...highest));
  for (const name of versioned) file.prepare(`update "${name}" set version = ?`).run(version);
}

/** Checks a backup and makes `draft` a copy of it that this release can serve. */
export async function prepareBackup(path: string, draft: string, now: number): Promise<void> {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile())
    throw new StartupError(`There is no file at ${path}`);
  const unusable = new StartupError(`${path} is not a Home Poker backup, or is damaged.`);
  if (!(await copyIfSound(path, draft))) throw unusable;
  await withSqliteFile(draft, {}, async (file) => {
    const db = kyselyOnFile(file);
    if (!(await schemaState(db, path)).latest) throw unusable;
    await migrate(db);
    await raiseVersions(file, now);
  });
}
