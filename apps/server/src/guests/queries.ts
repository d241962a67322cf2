import { type Game, type GameStatus, UNFINISHED } from '@homepoker/core';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import { passNameMatches } from '../imports/name-matches.ts';

export function readGuest(sql: Sql, guestId: string): Promise<Schema['guests'] | undefined> {
  return sql.selectFrom('guests').selectAll().where('id', '=', guestId).executeTakeFirst();
}

export function readTableGuests(sql: Sql, tableId: string): Promise<Schema['guests'][]> {
  return sql
    .selectFrom('guests')
    .selectAll()
    .where('tableId', '=', tableId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** Any member may host a game, but only the table's host speaks for its other nights. */
export async function hostsTable(sql: Sql, { tableId, hostId }: Game): Promise<boolean> {
  const table = await sql
    .selectFrom('tables')
    .select('hostId')
    .where('id', '=', tableId)
    .executeTakeFirst();
  return table?.hostId === hostId;
}

function readSeats(sql: Sql, guestId: string): Promise<{ gameId: string; status: GameStatus }[]> {
  return sql
    .selectFrom('seats')
    .innerJoin('games', 'games.id', 'seats.gameId')
    .select(['gameId', 'status'])
    .where('guestId', '=', guestId)
    .execute();
}

export async function readGuestGameIds(sql: Sql, guestId: string): Promise<string[]> {
  return (await readSeats(sql, guestId)).map(({ gameId }) => gameId);
}

export async function readFinishedGameIds(sql: Sql, guestId: string): Promise<string[]> {
  const seats = await readSeats(sql, guestId);
  return seats.flatMap(({ gameId, status }) => (UNFINISHED.includes(status) ? [] : gameId));
}

export async function countNightsPlayed(sql: Sql, guestId: string): Promise<number> {
  const { nights } = await sql
    .selectFrom('results')
    .select(({ fn }) => fn.countAll<number>().as('nights'))
    .where('personId', '=', guestId)
    .executeTakeFirstOrThrow();
  return nights;
}

export async function linkGuest(sql: Sql, guestId: string, accountId: string): Promise<void> {
  await sql.updateTable('guests').set({ accountId }).where('id', '=', guestId).execute();
}

/** A guest with no seat left leaves the roster. */
export async function dropGuestIfUnseated(
  sql: Sql,
  guestId: string,
  successorId: string | null,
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
