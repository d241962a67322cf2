import type { OwnAlerts, PushMessage } from '@homepoker/protocol';
import type { Writer } from '../db/database.ts';
import { newId } from '../secrets.ts';
import { KIND_OF } from './kinds.ts';

const SAME_MOMENT_MS = 20_000;
// SQLite takes 32,766 values in a statement.
const ROWS_A_STATEMENT = 1_000;

/** An alert that the phone set for another time is out of date, and does not stand for this one. */
function ringsByItself(ringsFor: string, message: PushMessage, now: number): boolean {
  return (
    message.type === 'blindsUp' &&
    (JSON.parse(ringsFor) as OwnAlerts).some(
      ({ gameId, level, at }) =>
        gameId === message.gameId && level === message.level && Math.abs(at - now) < SAME_MOMENT_MS,
    )
  );
}

/** Queues the message for the users' phones. It is sent only if the transaction commits. */
export async function notify(
  writer: Writer,
  userIds: readonly string[],
  message: PushMessage,
): Promise<void> {
  if (userIds.length === 0) return;
  const { sql } = writer;
  const muted = sql
    .selectFrom('mutedPushKinds')
    .select('userId')
    .where('userId', 'in', userIds)
    .where('kind', '=', KIND_OF[message.type]);
  const registered = await sql
    .selectFrom('phones')
    .innerJoin('sessions', 'tokenHash', 'sessionHash')
    .select(['sessionHash', 'ringsFor'])
    .where('userId', 'in', userIds)
    .where('userId', 'not in', muted)
    .execute();

  // Apple and Google judge expiry by the real time, so the queue keeps it too.
  const now = Date.now();
  const phones = registered.filter(({ ringsFor }) => !ringsByItself(ringsFor, message, now));
  if (phones.length === 0) return;
  const push = { id: newId(), message: JSON.stringify(message), createdAt: now, sendAt: now };
  const rows = phones.map(({ sessionHash }) => ({ ...push, sessionHash }));
  while (rows.length > 0)
    await sql.insertInto('pushes').values(rows.splice(0, ROWS_A_STATEMENT)).execute();
  writer.announce('push', [push.id]);
}
