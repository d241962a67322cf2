// Everything that differs between SQLite and PostgreSQL.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  PostgresDialect,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';

function openSqlite(dataDir: string): SqliteDatabase {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = new Sqlite(join(dataDir, 'homepoker.sqlite'));
  file.pragma('journal_mode = WAL');
  // The default in WAL mode acknowledges commits that a power cut would lose.
  file.pragma('synchronous = FULL');
  file.pragma('foreign_keys = ON');
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    memoMethod: (sql) => file.prepare(sql),
  });
  return { prepare: (sql) => statements.memo(sql), close: () => file.close() };
}

class LockingSqliteDriver extends SqliteDriver {
  // A plain BEGIN fails, without waiting, when it later needs a lock that another process holds.
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(dataDir: string): Dialect {
  const config = { database: openSqlite(dataDir) };
  const plain = new SqliteDialect(config);
  return {
    createDriver: () => new LockingSqliteDriver(config),
    createAdapter: () => new AtomicMigrationAdapter(),
    createQueryCompiler: () => plain.createQueryCompiler(),
    createIntrospector: (db) => plain.createIntrospector(db),
  };
}

function parseWholeNumber(digits: string): number {
  const value = Number(digits);
  if (!Number.isSafeInteger(value)) throw new RangeError(`${digits} is not a safe integer`);
  return value;
}

export function postgresDialect(
  connectionString: string,
  onError: (error: Error) => void,
): Dialect {
  // pg hands over bigint, COUNT and SUM as strings.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, parseWholeNumber);
  types.setTypeParser(pg.types.builtins.NUMERIC, parseWholeNumber);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return new PostgresDialect({ pool });
}
