// A backup is one SQLite file, whichever database it came from.
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { readSqliteFile, withSqliteFile } from '../db/sqlite-file.ts';

export const PARTIAL = '.partial';

async function flush(path: string): Promise<void> {
  const handle = await open(path, 'r');
  await handle.sync().finally(() => handle.close());
}

export async function moveDurably(from: string, to: string): Promise<void> {
  await rename(from, to);
  // Windows cannot flush a folder, and journals the rename itself.
  if (process.platform !== 'win32') await flush(dirname(to));
}

/** Lends an empty file that only its owner can read, and removes whatever is left of it after. */
export async function withDraft<Result>(
  path: string,
  work: (draft: string) => Promise<Result>,
): Promise<Result> {
  const draft = `${path}.${process.pid}${PARTIAL}`;
  await writeFile(draft, '', { mode: 0o600 });
  try {
    return await work(draft);
  } finally {
    await rm(draft, { force: true });
  }
}

/** The file appears whole or not at all. */
export function writeWhole(path: string, write: (draft: string) => Promise<void>): Promise<void> {
  return withDraft(path, (draft) => write(draft).then(() => moveDurably(draft, path)));
}

/** Copies one moment of a database that may be in use, a few pages a turn of the event loop. */
export async function copySqlite(from: string, to: string): Promise<void> {
  await readSqliteFile(from, async (source) => {
    // Without an open read, the copy would start again after every write.
    source.exec('begin; select count(*) from sqlite_schema');
    await source.backup(to);
  });
  await withSqliteFile(to, {}, (copy) => copy.pragma('journal_mode = DELETE'));
}
