import type { Writer } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { StoredGame } from '../games/stored-game.ts';
import type { Services } from '../services.ts';
import type { DeadlineRow } from './schema.ts';

/** Both steps run in the one transaction that takes the deadline's row. */
export interface DeadlineHandler {
  /**
   * Takes the locks that are held wherever this deadline is set. It runs before the row is taken,
   * so the sweeper and a command lock in the same order and cannot deadlock.
   */
  lock(writer: Writer, subjectId: string): Promise<unknown>;
  /** It may set the deadline again. If it throws, the row stays and is tried later. */
  fire(writer: Writer, subjectId: string, dueAt: number): Promise<void>;
}

const upsert = prepared((sql, { kind, subjectId, ...timing }: DeadlineRow) =>
  sql
    .insertInto('deadlines')
    .values({ kind, subjectId, ...timing })
    .onConflict((conflict) => conflict.columns(['kind', 'subjectId']).doUpdateSet(timing)),
);

/** A subject has one deadline of a kind: a time replaces it, and null clears it. */
export async function setDeadline(
  writer: Writer,
  kind: string,
  subjectId: string,
  dueAt: number | null,
): Promise<void> {
  const { sql } = writer;
  if (dueAt === null) {
    await sql
      .deleteFrom('deadlines')
      .where('kind', '=', kind)
      .where('subjectId', '=', subjectId)
      .execute();
    return;
  }
  const at = Math.ceil(dueAt);
  await upsert(sql, { kind, subjectId, dueAt: at, tryAt: at, failures: 0 });
  writer.announce('deadline', [String(at)]);
}

/** The handler of a deadline whose subject is a game. `fire` gets the game locked. */
export function gameDeadline(
  { games }: Services,
  fire: (writer: Writer, stored: StoredGame, dueAt: number) => Promise<void>,
): DeadlineHandler {
  return {
    lock: (writer, gameId) => games.lock(writer, gameId),
    async fire(writer, gameId, dueAt) {
      const stored = await games.read(writer.sql, gameId);
      if (stored) await fire(writer, stored, dueAt);
    },
  };
}
