import { chipsTaken, isInHand, type Table, tableSeat, winningsOf } from '@homepoker/holdem';
import type { PublicStats } from '@homepoker/protocol';
import { sql as raw } from 'kysely';
import type { Sql } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import type { Schema } from '../db/schema.ts';
import type { Sitter } from '../dealer/venue.ts';

const CHART_POINTS = 120;

type Result = Omit<Schema['publicResults'], 'hand' | 'chips'> & { stack: number };

const insertResult = prepared((sql, { stack, ...result }: Result) =>
  sql.insertInto('publicResults').values({
    ...result,
    hand: sql
      .selectFrom('publicResults')
      .select(raw<number>`coalesce(max(hand), 0) + 1`.as('next'))
      .where('userId', '=', result.userId),
    chips: sql
      .selectFrom('wallets')
      .select((wallet) => wallet('chips', '+', stack).as('held'))
      .where('userId', '=', result.userId),
  }),
);

/** Records the hand for each player whose part in it has just ended, by a fold or at its close. */
export async function recordResults(
  sql: Sql,
  before: Table,
  after: Table,
  sitters: readonly Sitter[],
  playedAt: number,
): Promise<void> {
  const { hand } = after;
  if (!hand) return;
  const isNew = hand.no !== before.hand?.no;
  for (const { seatId, userId } of sitters) {
    const player = hand.seatIds.indexOf(seatId);
    const wasIn = isNew ? player >= 0 : isInHand(before.hand, seatId);
    if (userId === null || !wasIn || isInHand(hand, seatId)) continue;
    await insertResult(sql, {
      userId,
      playedAt,
      net: 0 - chipsTaken(hand, seatId),
      won: winningsOf(hand.awards ?? [], player) > 0 ? 1 : 0,
      stack: tableSeat(after, seatId)?.stack ?? 0,
    });
  }
}

export async function readPublicStats(sql: Sql, userId: string): Promise<PublicStats> {
  const mine = sql.selectFrom('publicResults').where('userId', '=', userId);
  const totals = await mine
    .select(({ fn }) => [
      fn.countAll<number>().as('hands'),
      fn.sum<number | null>('won').as('won'),
      fn.sum<number | null>('net').as('net'),
      fn.max<number | null>('net').as('best'),
    ])
    .executeTakeFirstOrThrow();
  const spaced = Array.from({ length: CHART_POINTS }, (_, point) =>
    Math.ceil((totals.hands * (point + 1)) / CHART_POINTS),
  );
  const rows = await mine
    .select(['playedAt as at', 'hand', 'chips', 'net'])
    .where('hand', 'in', [1, ...spaced])
    .orderBy('hand')
    .execute();
  const start = rows.slice(0, 1).map(({ at, chips, net }) => ({ at, hand: 0, chips: chips - net }));
  return {
    hands: totals.hands,
    handsWon: totals.won ?? 0,
    net: totals.net ?? 0,
    biggestWin: Math.max(0, totals.best ?? 0),
    chipsOverTime: [...start, ...rows],
  };
}
