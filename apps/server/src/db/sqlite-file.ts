import { existsSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Schema } from './schema.ts';

export type SqliteFile = Sqlite.Database;

const BEGIN_READ = CompiledQuery.raw('begin');
// A plain BEGIN fails, without waiting, when it later needs a lock that another process holds.
const BEGIN_WRITE = CompiledQuery.raw('begin immediate');

class LockingDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    await connection.executeQuery(settings?.accessMode === 'read only' ? BEGIN_READ : BEGIN_WRITE);
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function databasePath(dataDir: string): string {
  return join(dataDir, 'homepoker.sqlite');
}

/** Opens the file for the length of the work. */
export async function withSqliteFile<Result>(
  path: string,
  options: Sqlite.Options,
  work: (file: SqliteFile) => Result | Promise<Result>,
): Promise<Result> {
  const file = new Sqlite(path, options);
  try {
    return await work(file);
  } finally {
    file.close();
  }
}

/** Opens the file only to read it, and leaves it as it was. */
export function readSqliteFile<Result>(
  path: string,
  work: (file: SqliteFile) => Result | Promise<Result>,
): Promise<Result> {
  // A writable connection folds a crash's log into the file. A read-only one leaves a new log.
  return withSqliteFile(path, { fileMustExist: true, readonly: existsSync(`${path}-wal`) }, work);
}

export function kyselyOnFile(file: SqliteFile): Kysely<Schema> {
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (sql) => file.prepare(sql),
  });
  const config = {
    database: {
      prepare: (sql: string) => statements.memo(sql),
      close: () => file.close(),
      // Kysely reads this to notice that SQLite has rolled back by itself, as on a full disk.
      get inTransaction() {
        return file.inTransaction;
      },
    },
  };
  const plain = new SqliteDialect(config);
  return new Kysely({
    dialect: {
      createDriver: () => new LockingDriver(config),
      createAdapter: () => new AtomicMigrationAdapter(),
      createQueryCompiler: () => plain.createQueryCompiler(),
      createIntrospector: (db) => plain.createIntrospector(db),
    },
  });
}
