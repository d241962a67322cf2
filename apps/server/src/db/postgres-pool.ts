import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { DatabaseLostError } from './faults.ts';
import type { Schema } from './schema.ts';

// PostgreSQL keeps each prepared statement for the life of a connection, so their number is capped.
const MOST_PREPARED = 500;
const MOST_PREPARED_VALUES = 40;

export const CONNECTION: pg.ClientConfig = {
  application_name: 'homepoker',
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
};

function parseWholeNumber(digits: string): number {
  const value = Number(digits);
  if (!Number.isSafeInteger(value)) throw new RangeError(`${digits} is not a safe integer`);
  return value;
}

// pg hands over bigint, COUNT and SUM as strings.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, parseWholeNumber);
types.setTypeParser(pg.types.builtins.NUMERIC, parseWholeNumber);

function lost(error: NodeJS.ErrnoException): never {
  throw new DatabaseLostError(`PostgreSQL cannot be reached: ${error.message || error.code}`);
}

function queryFailed(error: Error): never {
  if (error instanceof pg.DatabaseError || error instanceof RangeError) throw error;
  lost(error);
}

/** A pool that parses each query once a connection, and tells a lost connection from a bad query. */
function preparingPool(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const nameOf = (text: string, values: unknown[]): string | undefined => {
    const isWorthIt = values.length > 0 && values.length <= MOST_PREPARED_VALUES;
    if (isWorthIt && !names.has(text) && names.size < MOST_PREPARED)
      names.set(text, `q${names.size}`);
    return names.get(text);
  };
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect().catch(lost);
      return {
        release: (isBroken?: boolean) => client.release(isBroken),
        query: (text: string, values: unknown[]) =>
          client.query({ name: nameOf(text, values), text, values }).catch(queryFailed),
      } as unknown as PostgresPoolClient;
    },
  };
}

export function kyselyOnPostgres(
  config: pg.PoolConfig,
  onIdleError: (error: Error) => void,
): Kysely<Schema> {
  const pool = new pg.Pool({ ...CONNECTION, ...config, types });
  pool.on('error', onIdleError);
  // A connection in use reports its loss through the query that meets it.
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new Kysely({ dialect: new PostgresDialect({ pool: preparingPool(pool) }) });
}

/** Connects for the length of a job that may take long, such as a migration or a backup. */
export async function withPostgres<Result>(
  connectionString: string,
  work: (db: Kysely<Schema>) => Promise<Result>,
): Promise<Result> {
  const db = kyselyOnPostgres({ connectionString }, () => undefined);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
