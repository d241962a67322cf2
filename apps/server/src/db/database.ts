import { EventEmitter } from 'node:events';
import { Kysely, type Transaction } from 'kysely';
import type { Settings } from '../settings.ts';
import { postgresDialect, sqliteDialect } from './dialects.ts';
import { migrate } from './migrations/index.ts';
import type { Schema } from './schema.ts';

/** Inside a transaction, use only its handle: the outer one would wait for it forever. */
export type Sql = Transaction<Schema>;

/**
 * What changed: a game, one user's Home or sign-ins, the deadlines (`id` is when the new one is
 * due) or the queue of pushes.
 */
export interface Topic {
  readonly kind: 'game' | 'home' | 'sessions' | 'deadline' | 'push';
  readonly id: string;
}

export interface Writer {
  readonly sql: Sql;
  /** Tells the live connections, once the change is on disk. */
  announce(kind: Topic['kind'], ids: Iterable<string>): void;
  afterCommit(effect: () => void): void;
}

const snapshots = new WeakSet<Sql>();

/** Whether the handle is a read, which sees one committed moment. */
export function isSnapshot(sql: Sql): boolean {
  return snapshots.has(sql);
}

export class Database {
  readonly announcements = new EventEmitter<{ topic: [Topic] }>();
  readonly #kysely: Kysely<Schema>;

  private constructor(kysely: Kysely<Schema>) {
    this.#kysely = kysely;
  }

  static async open(
    { databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>,
    onIdleError: (error: Error) => void,
  ): Promise<Database> {
    const dialect = databaseUrl
      ? postgresDialect(databaseUrl, onIdleError)
      : sqliteDialect(dataDir);
    const kysely = new Kysely<Schema>({ dialect });
    try {
      await migrate(kysely);
    } catch (error) {
      await kysely.destroy();
      throw error;
    }
    return new Database(kysely);
  }

  /** Every query in `work` sees the same moment. */
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.#kysely
      .transaction()
      .setAccessMode('read only')
      .setIsolationLevel('repeatable read')
      .execute((sql) => {
        snapshots.add(sql);
        return work(sql);
      });
  }

  /** Every write passes through here. It resolves once the transaction is on disk. */
  async write<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result> {
    const effects: (() => void)[] = [];
    const topics = new Map<string, Topic>();
    const result = await this.#kysely.transaction().execute((sql) =>
      work({
        sql,
        afterCommit: (effect) => effects.push(effect),
        announce(kind, ids) {
          for (const id of ids) topics.set(`${kind} ${id}`, { kind, id });
        },
      }),
    );
    for (const effect of effects) effect();
    for (const topic of topics.values()) this.announcements.emit('topic', topic);
    return result;
  }

  close(): Promise<void> {
    return this.#kysely.destroy();
  }
}
