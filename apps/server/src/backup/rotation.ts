// The backups that an installation keeps by itself, in its data folder.
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { databasePath } from '../db/sqlite-file.ts';
import { PARTIAL, writeWhole } from './files.ts';
import { backUpSqlite } from './soundness.ts';

const KEPT = { daily: 14, 'before-upgrade': 3, 'before-restore': 3 };
type Occasion = keyof typeof KEPT;

export function backupFolder(dataDir: string): string {
  return join(dataDir, 'backups');
}

/** Sorts by time, and is a file name everywhere: 2027-01-06T103524Z. */
export function timeInName(at: number): string {
  return new Date(at).toISOString().replace(/:|\.\d+/g, '');
}

async function namesIn(dataDir: string, occasion: Occasion): Promise<string[]> {
  await mkdir(backupFolder(dataDir), { recursive: true, mode: 0o700 });
  const names = await readdir(backupFolder(dataDir));
  return names.filter((name) => name.startsWith(`${occasion}-`)).sort();
}

/** Older backups go only once the new one is safe. Resolves to its path. */
export async function keepBackup(
  dataDir: string,
  occasion: Occasion,
  at: number,
  write: (to: string) => Promise<void>,
): Promise<string> {
  const folder = backupFolder(dataDir);
  const name = `${occasion}-${timeInName(at)}.sqlite`;
  const earlier = (await namesIn(dataDir, occasion)).filter((each) => each !== name);
  await writeWhole(join(folder, name), write);
  const kept = earlier.filter((each) => !each.includes(PARTIAL)).slice(1 - KEPT[occasion]);
  for (const spare of earlier)
    if (!kept.includes(spare)) await rm(join(folder, spare), { force: true });
  return join(folder, name);
}

/** Makes today's backup of a SQLite installation, unless it has one. */
export async function keepDailyBackup(dataDir: string, now: number): Promise<void> {
  const today = `daily-${timeInName(now).slice(0, 10)}`;
  const names = await namesIn(dataDir, 'daily');
  if (names.some((name) => name.startsWith(today) && !name.includes(PARTIAL))) return;
  await keepBackup(dataDir, 'daily', now, (to) => backUpSqlite(databasePath(dataDir), to));
}
