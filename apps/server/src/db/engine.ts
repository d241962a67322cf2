import type { Kysely, Transaction } from 'kysely';
import type { Schema } from './schema.ts';

export type Work<Result> = (sql: Transaction<Schema>) => Promise<Result>;

/** What differs between SQLite and PostgreSQL. */
export interface Engine {
  readonly kysely: Kysely<Schema>;
  /** Runs the work atomically, perhaps more than once, and resolves when it is on disk. */
  commit<Result>(work: Work<Result>): Promise<Result>;
  /** Sends messages to the other server processes, if the transaction commits. */
  tellOthers(sql: Transaction<Schema>, messages: readonly object[]): Promise<void>;
  close(): Promise<void>;
}

export interface EngineEvents {
  /** From another server process. */
  readonly message: (message: unknown) => void;
  /** Messages may have been missed, and now arrive again. */
  readonly gap: () => void;
  readonly error: (error: unknown) => void;
}
