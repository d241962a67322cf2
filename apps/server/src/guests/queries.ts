import type { GameStatus } from '@homepoker/core';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import { passNameMatches } from '../imports/name-matches.ts';

export function readGuest(sql: Sql, guestId: string): Promise<Schema['guests'] | undefined> {
  return sql.selectFrom('guests').selectAll().where('id', '=', guestId).executeTakeFirst();
}

export async function readGuestGameIds(
  sql: Sql,
  guestId: string,
  status?: GameStatus,
): Promise<string[]> {
  const seats = await sql
    .selectFrom('seats')
    .innerJoin('games', 'games.id', 'seats.gameId')
    .select(['gameId', 'status'])
    .where('guestId', '=', guestId)
    .execute();
  return seats.flatMap((seat) => (status && seat.status !== status ? [] : seat.gameId));
}

/** A guest whose every seat has gone to someone else leaves the roster. */
export async function dropGuestIfUnseated(
  sql: Sql,
  guestId: string,
  successorId: string,
): Promise<void> {
  const seats = sql.selectFrom('seats').select('guestId').where('guestId', '=', guestId);
  const dropped = await sql
    .deleteFrom('guests')
    .where('id', '=', guestId)
    .where('id', 'not in', seats)
    .returning('id')
    .executeTakeFirst();
  if (dropped) await passNameMatches(sql, guestId, successorId);
}
