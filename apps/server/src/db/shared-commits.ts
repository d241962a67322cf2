import { setImmediate } from 'node:timers/promises';
import { CompiledQuery, type Kysely, type Transaction } from 'kysely';
import type { Work } from './engine.ts';
import type { Schema } from './schema.ts';

// Bounds how long the first of a crowd waits, and how long reads are kept out.
const MOST_WRITES_PER_COMMIT = 128;

const SAVEPOINT = CompiledQuery.raw('savepoint write');
const UNDO = CompiledQuery.raw('rollback to write');
const RELEASE = CompiledQuery.raw('release write');

interface Waiting {
  readonly work: Work<never>;
  readonly resolve: (result: never) => void;
  readonly reject: (error: unknown) => void;
}

/** Returns what to tell the writer once the transaction has committed. */
async function inSavepoint(sql: Transaction<Schema>, write: Waiting): Promise<() => void> {
  await sql.executeQuery(SAVEPOINT);
  const answer = await write.work(sql).then(
    (result) => () => write.resolve(result),
    async (error: unknown) => {
      await sql.executeQuery(UNDO);
      return () => write.reject(error);
    },
  );
  await sql.executeQuery(RELEASE);
  return answer;
}

/** Writes that arrive together share one transaction, and so one wait for the disk. */
export class SharedCommits {
  readonly #kysely: Kysely<Schema>;
  readonly #beforeCommit: () => void;
  readonly #waiting: Waiting[] = [];
  #draining: Promise<void> | null = null;

  constructor(kysely: Kysely<Schema>, beforeCommit: () => void) {
    this.#kysely = kysely;
    this.#beforeCommit = beforeCommit;
  }

  add<Result>(work: Work<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.#waiting.push({ work: work as Work<never>, resolve, reject });
      this.#draining ??= this.#drain();
    });
  }

  async idle(): Promise<void> {
    await this.#draining;
  }

  async #drain(): Promise<void> {
    while (this.#waiting.length > 0) {
      // Lets every request that has already arrived join in.
      await setImmediate();
      const writes = this.#waiting.splice(0, MOST_WRITES_PER_COMMIT);
      if (writes.length > 1 && (await this.#commitTogether(writes))) continue;
      for (const write of writes) await this.#commit(write.work).then(write.resolve, write.reject);
    }
    this.#draining = null;
  }

  /** False if the whole transaction was lost, as when one write fills the disk. */
  async #commitTogether(writes: readonly Waiting[]): Promise<boolean> {
    const answers: (() => void)[] = [];
    try {
      await this.#commit(async (sql) => {
        for (const write of writes) answers.push(await inSavepoint(sql, write));
      });
    } catch {
      return false;
    }
    for (const answer of answers) answer();
    return true;
  }

  #commit<Result>(work: Work<Result>): Promise<Result> {
    return this.#kysely.transaction().execute(async (sql) => {
      const result = await work(sql);
      this.#beforeCommit();
      return result;
    });
  }
}
