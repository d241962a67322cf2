import type { PushMessage } from '@homepoker/protocol';
import type { Database, Sql } from '../db/database.ts';
import { Alarm } from '../deadlines/alarm.ts';
import { DELIVERY, KIND_OF } from './kinds.ts';
import type { Push, PushSender } from './push-sender.ts';
import type { PushRow } from './schema.ts';
import { wordsFor } from './wording.ts';

const MOST_IN_FLIGHT = 200;
/** Far longer than a sender's time-out, so a row is sent again only if its process died. */
const LEASE_MS = 60_000;

/** Null when the phone has signed out or the message has gone stale. */
async function prepare(sql: Sql, row: PushRow): Promise<Push | null> {
  const message = JSON.parse(row.message) as PushMessage;
  const kind = KIND_OF[message.type];
  const { lifeMs, isUrgent } = DELIVERY[kind];
  const expiresAt = row.createdAt + lifeMs;
  const recipient = await sql
    .selectFrom('phones')
    .innerJoin('sessions', 'tokenHash', 'sessionHash')
    .select(['userId', 'channel', 'token'])
    .where('sessionHash', '=', row.sessionHash)
    .executeTakeFirst();
  if (!recipient || expiresAt <= Date.now()) return null;
  const { userId, ...phone } = recipient;
  // One game can leave a player owing several people.
  const tag = `${kind}:${kind === 'payments' ? row.id : message.gameId}`;
  const words = await wordsFor(sql, message);
  return { userId, phone, message, kind, tag, expiresAt, isUrgent, ...words };
}

/** Sends the queued pushes side by side and outside any transaction, so none delays a game. */
export class PushDispatcher {
  readonly #database: Database;
  readonly #sender: PushSender;
  readonly #onError: (error: unknown) => void;
  readonly #alarm: Alarm;
  readonly #inFlight = new Set<Promise<void>>();

  constructor(database: Database, sender: PushSender, onError: (error: unknown) => void) {
    this.#database = database;
    this.#sender = sender;
    this.#onError = onError;
    this.#alarm = new Alarm(() => this.#round(), Date.now, onError);
    database.announcements.on('topic', ({ kind }) => {
      if (kind === 'push') this.#alarm.wakeBy(0);
    });
    this.#alarm.wakeBy(0);
  }

  /** Resolves once what is queued has been sent or skipped. */
  async flush(): Promise<void> {
    await this.#alarm.ring();
    await Promise.all(this.#inFlight);
  }

  async stop(): Promise<void> {
    await this.#alarm.stop();
    await Promise.all(this.#inFlight);
    this.#sender.close?.();
  }

  async #round(): Promise<number | null> {
    const now = Date.now();
    const room = MOST_IN_FLIGHT - this.#inFlight.size;
    if (room <= 0) return now + 100;
    const due = await this.#database.read((sql) =>
      sql
        .selectFrom('pushes')
        .select('id')
        .where('sendAt', '<=', now)
        .orderBy('sendAt')
        .limit(room)
        .execute(),
    );
    if (due.length === 0) return null;

    const ids = due.map(({ id }) => id);
    const leased = await this.#database.write(({ sql }) =>
      sql
        .updateTable('pushes')
        .set({ sendAt: now + LEASE_MS })
        .where('id', 'in', ids)
        .where('sendAt', '<=', now)
        .returningAll()
        .execute(),
    );
    for (const row of leased.sort((a, b) => a.createdAt - b.createdAt)) {
      const sending: Promise<void> = this.#send(row)
        .catch(this.#onError)
        .finally(() => this.#inFlight.delete(sending));
      this.#inFlight.add(sending);
    }
    return now;
  }

  async #send(row: PushRow): Promise<void> {
    let deadToken: string | null = null;
    try {
      const push = await this.#database.read((sql) => prepare(sql, row));
      if (push && (await this.#sender.send(push)) === 'gone') deadToken = push.phone.token;
    } catch (cause) {
      this.#onError(new Error('A push was not sent', { cause }));
    }
    await this.#database.write(async ({ sql }) => {
      if (deadToken) await sql.deleteFrom('phones').where('token', '=', deadToken).execute();
      await sql
        .deleteFrom('pushes')
        .where('id', '=', row.id)
        .where('sessionHash', '=', row.sessionHash)
        .execute();
    });
  }
}
