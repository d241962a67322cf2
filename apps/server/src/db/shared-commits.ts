import { setImmediate } from 'node:timers/promises';
import type { Kysely } from 'kysely';
import type { Work } from './engine.ts';
import type { Schema } from './schema.ts';

// Bounds how long the first of a crowd waits, and how long reads are kept out.
const MOST_WRITES_PER_COMMIT = 128;

interface Waiting {
  readonly work: Work<unknown>;
  readonly resolve: (result: unknown) => void;
  readonly reject: (error: unknown) => void;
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
      this.#waiting.push({ work, resolve: resolve as Waiting['resolve'], reject });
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
      await this.#commit(this.#waiting.splice(0, MOST_WRITES_PER_COMMIT));
    }
    this.#draining = null;
  }

  /** After a failure each half is tried by itself, so a write only ever fails alone. */
  async #commit(writes: readonly Waiting[]): Promise<void> {
    const results: unknown[] = [];
    try {
      await this.#kysely.transaction().execute(async (sql) => {
        for (const { work } of writes) results.push(await work(sql));
        this.#beforeCommit();
      });
    } catch (error) {
      if (writes.length === 1) return writes[0]?.reject(error);
      const half = Math.ceil(writes.length / 2);
      await this.#commit(writes.slice(0, half));
      return this.#commit(writes.slice(half));
    }
    for (const [index, { resolve }] of writes.entries()) resolve(results[index]);
  }
}
