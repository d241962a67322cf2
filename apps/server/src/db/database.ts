import { EventEmitter } from 'node:events';
import type { Kysely, Transaction } from 'kysely';
import type { Settings } from '../settings.ts';
import type { Engine } from './engine.ts';
import { openPostgres } from './postgres.ts';
import type { Schema } from './schema.ts';
import { openSqlite } from './sqlite.ts';

/** Inside a transaction, use only its handle: the outer one would wait for it forever. */
export type Sql = Transaction<Schema>;

/**
 * What changed: a game, a dealt table, one user's Home or sign-ins, the deadlines (`id` is when the
 * new one is due) or the queue of pushes.
 */
export interface Topic {
  readonly kind: 'game' | 'dealer' | 'home' | 'sessions' | 'deadline' | 'push';
  readonly id: string;
  /** Of a game that was saved. A process that holds this version need not ask the database. */
  readonly version?: number;
}

export interface Writer {
  readonly sql: Sql;
  /** Tells every server process, once the change is on disk. */
  announce(kind: Topic['kind'], ids: Iterable<string>, version?: number): void;
  afterCommit(effect: () => void): void;
}

const snapshots = new WeakSet<Sql>();

/** Whether the handle is a read, which sees one committed moment. */
export function isSnapshot(sql: Sql): boolean {
  return snapshots.has(sql);
}

/** After a `gap`, any topic may have been missed. */
type Announcements = EventEmitter<{ topic: [Topic]; gap: [] }>;

export class Database {
  readonly announcements: Announcements;
  readonly #engine: Engine;

  private constructor(engine: Engine, announcements: Announcements) {
    this.#engine = engine;
    this.announcements = announcements;
  }

  static async open(
    { databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>,
    onIdleError: (error: unknown) => void,
  ): Promise<Database> {
    const announcements: Announcements = new EventEmitter();
    const engine = await (databaseUrl
      ? openPostgres(databaseUrl, {
          message: (topic) => announcements.emit('topic', topic as Topic),
          gap: () => announcements.emit('gap'),
          error: onIdleError,
        })
      : openSqlite(dataDir));
    return new Database(engine, announcements);
  }

  /** A read of one statement, which needs no transaction around it. */
  lookUp<Given, Rows>(
    query: (sql: Kysely<Schema>, given: Given) => Promise<Rows>,
    given: Given,
  ): Promise<Rows> {
    return query(this.#engine.kysely, given);
  }

  /** Every query in `work` sees the same moment. */
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.#engine.kysely
      .transaction()
      .setAccessMode('read only')
      .setIsolationLevel('repeatable read')
      .execute((sql) => {
        snapshots.add(sql);
        return work(sql);
      });
  }

  /**
   * Every write passes through here. It resolves once the transaction is on disk. `work` is run
   * again if its transaction is lost, as to a deadlock or a failing neighbour, so anything else that it does
   * belongs in `afterCommit`.
   */
  async write<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result> {
    const committed = await this.#engine.commit(async (sql) => {
      const effects: (() => void)[] = [];
      const topics = new Map<string, Topic>();
      const result = await work({
        sql,
        afterCommit: (effect) => effects.push(effect),
        announce(kind, ids, version) {
          for (const id of ids) topics.set(`${kind} ${id}`, { kind, id, version });
        },
      });
      if (topics.size > 0) await this.#engine.tellOthers(sql, [...topics.values()]);
      return { result, effects, topics };
    });
    for (const effect of committed.effects) effect();
    for (const topic of committed.topics.values()) this.announcements.emit('topic', topic);
    return committed.result;
  }

  close(): Promise<void> {
    return this.#engine.close();
  }
}
