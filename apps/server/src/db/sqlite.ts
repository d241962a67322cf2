import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import type { Engine } from './engine.ts';
import { DatabaseLostError } from './faults.ts';
import { migrate } from './migrate.ts';
import { SharedCommits } from './shared-commits.ts';
import { databasePath, kyselyOnFile } from './sqlite-file.ts';
import { checkBeforeUpgrade } from './upgrade.ts';

export async function openSqlite(dataDir: string): Promise<Engine> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const path = databasePath(dataDir);
  // SQLite would make it readable by every user of the computer. Its other files follow this one.
  writeFileSync(path, '', { flag: 'a', mode: 0o600 });
  await checkBeforeUpgrade(dataDir);
  const file = new Sqlite(path);
  const kysely = kyselyOnFile(file);
  try {
    file.pragma('journal_mode = WAL');
    // The default in WAL mode acknowledges commits that a power cut would lose.
    file.pragma('synchronous = FULL');
    file.pragma('foreign_keys = ON');
    // A statement would otherwise keep its undo log in a temporary file.
    file.pragma('temp_store = MEMORY');
    await migrate(kysely);
  } catch (error) {
    file.close();
    throw error;
  }

  const { ino } = statSync(path);
  const commits = new SharedCommits(kysely, () => {
    // SQLite would go on committing to a file that has been deleted.
    if (statSync(path, { throwIfNoEntry: false })?.ino !== ino)
      throw new DatabaseLostError(`${path} has been moved or deleted`);
  });
  return {
    kysely,
    commit: (work) => commits.add(work),
    tellOthers: () => Promise.resolve(),
    close: () => commits.idle().then(() => kysely.destroy()),
  };
}
