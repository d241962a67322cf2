import type { PushMessage } from '@homepoker/protocol';
import type { Writer } from '../db/database.ts';
import { newId } from '../secrets.ts';
import { KIND_OF } from './kinds.ts';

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
  const phones = await sql
    .selectFrom('phones')
    .innerJoin('sessions', 'tokenHash', 'sessionHash')
    .select('sessionHash')
    .where('userId', 'in', userIds)
    .where('userId', 'not in', muted)
    .execute();
  if (phones.length === 0) return;

  // Apple and Google judge expiry by the real time, so the queue keeps it too.
  const now = Date.now();
  const push = { id: newId(), message: JSON.stringify(message), createdAt: now, sendAt: now };
  await sql
    .insertInto('pushes')
    .values(phones.map(({ sessionHash }) => ({ ...push, sessionHash })))
    .execute();
  writer.announce('push', [push.id]);
}
