import { type Game, UNFINISHED } from '@homepoker/core';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import { passNameMatches } from '../imports/name-matches.ts';
import { newId } from '../secrets.ts';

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

export async function readGuestGameIds(sql: Sql, guestId: string): Promise<string[]> {
  const seats = await sql
    .selectFrom('seats')
    .select('gameId')
    .where('guestId', '=', guestId)
    .execute();
  return seats.map(({ gameId }) => gameId);
}

/** A game that is reopened for a correction is still one of the guest's past nights. */
export async function readPastGameIds(sql: Sql, guestId: string): Promise<string[]> {
  const seats = await sql
    .selectFrom('seats')
    .innerJoin('games', 'games.id', 'seats.gameId')
    .select('gameId')
    .where('guestId', '=', guestId)
    .where((is) =>
      is('status', 'not in', UNFINISHED).or(
        is.exists(
          is
            .selectFrom('entries')
            .select('entries.id')
            .whereRef('entries.gameId', '=', 'games.id')
            .where('kind', '=', 'reopen'),
        ),
      ),
    )
    .execute();
  return seats.map(({ gameId }) => gameId);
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

/** Returns the copy's id. */
export async function copyGuestOffRoster(sql: Sql, guestId: string): Promise<string> {
  const guest = await sql
    .selectFrom('guests')
    .selectAll()
    .where('id', '=', guestId)
    .executeTakeFirstOrThrow();
  const id = newId();
  await sql
    .insertInto('guests')
    .values({ ...guest, id, tableId: null })
    .execute();
  return id;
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
