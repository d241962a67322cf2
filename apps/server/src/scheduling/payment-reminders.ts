import {
  debtsByPerson,
  type Game,
  magnitude,
  openDebts,
  type PersonDebt,
  type Refusal,
  refuse,
} from '@homepoker/core';
import { DAY_MS } from '@homepoker/core/repeating';
import type { RouteReply } from '@homepoker/protocol';
import type { Sql, Writer } from '../db/database.ts';
import { setDeadline } from '../deadlines/deadlines.ts';
import { readOpenDebts } from '../home/queries.ts';
import { notify } from '../push/notify.ts';

/** Games older than this were imported or corrected, not just played. */
const RECENT_MS = 30 * DAY_MS;

/** Netted across games as on Home, so that a reminder never contradicts it. */
async function readOwedBy(sql: Sql, payerId: string): Promise<PersonDebt[]> {
  return debtsByPerson(await readOpenDebts(sql, payerId)).filter(({ amount }) => amount < 0);
}

function remind(
  writer: Writer,
  type: 'paymentReminder' | 'nudge',
  payerId: string,
  { person, amount, currency, lines }: PersonDebt,
): Promise<void> {
  const gameId = lines.find((line) => line.amount < 0)?.gameId ?? '';
  return notify(writer, [payerId], {
    type,
    gameId,
    payeeId: person.id,
    amount: magnitude(amount),
    currency,
  });
}

export async function followPayments(
  writer: Writer,
  before: Game | null,
  after: Game,
  now: number,
): Promise<void> {
  const hasClosed = after.status === 'closed' && before?.status !== 'closed';
  if (hasClosed && after.transfers.length > 0 && (after.endedAt ?? 0) > now - RECENT_MS)
    await setDeadline(writer, 'paymentReminder', after.id, now + DAY_MS);
}

export async function remindOfPayments(writer: Writer, game: Game): Promise<void> {
  for (const { userId } of game.seats) {
    if (userId === null || !openDebts(game, userId).some(({ amount }) => amount < 0)) continue;
    for (const debt of await readOwedBy(writer.sql, userId)) {
      if (debt.lines.some(({ gameId, amount }) => gameId === game.id && amount < 0))
        await remind(writer, 'paymentReminder', userId, debt);
    }
  }
}

/** Those with an account who, all games netted, owe the user. */
async function readPayerIds(sql: Sql, payeeId: string): Promise<string[]> {
  const owing = debtsByPerson(await readOpenDebts(sql, payeeId)).filter(({ amount }) => amount > 0);
  if (owing.length === 0) return [];
  const users = await sql
    .selectFrom('users')
    .select('id')
    .where(
      'id',
      'in',
      owing.map(({ person }) => person.id),
    )
    .where('deletedAt', 'is', null)
    .execute();
  return users.map(({ id }) => id);
}

export async function readNudges(
  sql: Sql,
  userId: string,
  now: number,
): Promise<RouteReply<'GET /api/nudges'>> {
  const today = await sql
    .selectFrom('nudges')
    .selectAll()
    .where((is) => is('payeeId', '=', userId).or('payerId', '=', userId))
    .where('sentAt', '>', now - DAY_MS)
    .execute();
  return {
    payers: (await readPayerIds(sql, userId)).map((id) => ({
      userId: id,
      nudgedAt: today.find(({ payerId }) => payerId === id)?.sentAt ?? null,
    })),
    nudgedBy: today.flatMap(({ payeeId }) => (payeeId === userId ? [] : payeeId)),
  };
}

export async function nudge(
  writer: Writer,
  { payeeId, payerId }: { payeeId: string; payerId: string },
  now: number,
): Promise<Refusal | null> {
  const { sql } = writer;
  if (!(await readPayerIds(sql, payeeId)).includes(payerId))
    return refuse('notFound', 'That person owes you nothing, or has no account.');
  const sent = await sql
    .insertInto('nudges')
    .values({ payeeId, payerId, sentAt: now })
    .onConflict((conflict) =>
      conflict
        .columns(['payeeId', 'payerId'])
        .doUpdateSet({ sentAt: now })
        .where('nudges.sentAt', '<=', now - DAY_MS),
    )
    .returning('sentAt')
    .executeTakeFirst();
  if (!sent) return refuse('limit', 'You can nudge each person once a day.');
  for (const debt of await readOwedBy(sql, payerId)) {
    if (debt.person.id === payeeId) await remind(writer, 'nudge', payerId, debt);
  }
  writer.announce('home', [payerId]);
  return null;
}
