import type { Writer } from '../db/database.ts';
import type { Services } from '../services.ts';
import { Alarm } from './alarm.ts';
import type { DeadlineHandler } from './deadlines.ts';
import type { DeadlineRow } from './schema.ts';

const ROWS_A_ROUND = 20;
const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 600_000;

/** Fires each deadline once, however many processes sweep the same database. */
export class DeadlineSweeper {
  readonly #services: Services;
  readonly #handlers: Record<string, DeadlineHandler>;
  readonly #onError: (error: unknown) => void;
  readonly #alarm: Alarm;

  /** `afterOutage` runs once the database is back, before anything overdue fires. */
  constructor(
    services: Services,
    handlers: Record<string, DeadlineHandler>,
    onError: (error: unknown) => void,
    afterOutage?: () => Promise<void>,
  ) {
    this.#services = services;
    this.#handlers = handlers;
    this.#onError = onError;
    this.#alarm = new Alarm(
      async (isAfterFailure) => {
        if (isAfterFailure) await afterOutage?.();
        return this.#round();
      },
      services.now,
      onError,
    );
    services.database.announcements.on('topic', ({ kind, id }) => {
      if (kind === 'deadline') this.#alarm.wakeBy(Number(id));
    });
    this.#alarm.wakeBy(0);
  }

  /** Resolves once everything due has fired, including what those handlers made due. */
  sweep(): Promise<void> {
    return this.#alarm.ring();
  }

  stop(): Promise<void> {
    return this.#alarm.stop();
  }

  async #round(): Promise<number | null> {
    const { database, now } = this.#services;
    const rows = await database.read((sql) =>
      sql.selectFrom('deadlines').selectAll().orderBy('tryAt').limit(ROWS_A_ROUND).execute(),
    );
    const due = rows.filter(({ tryAt }) => tryAt <= now());
    for (const row of due) {
      await database
        .write((writer) => this.#fire(writer, row))
        .catch((error: unknown) => this.#backOff(row, error));
    }
    return rows[0]?.tryAt ?? null;
  }

  async #fire(writer: Writer, { kind, subjectId }: DeadlineRow): Promise<void> {
    const handler = this.#handlers[kind];
    if (!handler) throw new Error('This version has no handler for it');
    await handler.lock(writer, subjectId);
    // While this waited for the lock, another process may have fired it or a command moved it.
    const taken = await writer.sql
      .deleteFrom('deadlines')
      .where('kind', '=', kind)
      .where('subjectId', '=', subjectId)
      .where('tryAt', '<=', this.#services.now())
      .returning('dueAt')
      .executeTakeFirst();
    if (taken) await handler.fire(writer, subjectId, taken.dueAt);
  }

  async #backOff({ kind, subjectId, tryAt, failures }: DeadlineRow, cause: unknown): Promise<void> {
    const { database, now } = this.#services;
    this.#onError(new Error(`The ${kind} deadline of ${subjectId} failed`, { cause }));
    const waitMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
    await database.write(({ sql }) =>
      sql
        .updateTable('deadlines')
        .set({ failures: failures + 1, tryAt: now() + waitMs })
        .where('kind', '=', kind)
        .where('subjectId', '=', subjectId)
        .where('tryAt', '=', tryAt)
        .execute(),
    );
  }
}
