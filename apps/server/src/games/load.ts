import type { Seat } from '@homepoker/core';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import type { StoredGame } from './stored-game.ts';

/** Names live with the user or guest, so that a new name shows in every game. */
export function loadSeats(sql: Sql, gameId: string): Promise<Seat[]> {
  return sql
    .selectFrom('seats')
    .leftJoin('users', 'users.id', 'seats.userId')
    .leftJoin('guests', 'guests.id', 'seats.guestId')
    .select(({ fn }) => [
      'seats.id',
      'seats.userId',
      'seats.guestId',
      fn.coalesce('users.displayName', 'guests.name').$notNull().as('name'),
      'users.avatarUrl',
      'seats.rsvp',
    ])
    .where('gameId', '=', gameId)
    .orderBy('position')
    .execute();
}

export async function loadGame(
  sql: Sql,
  { version, ...head }: Schema['games'],
): Promise<StoredGame> {
  const seats = await loadSeats(sql, head.id);
  const entries = await sql
    .selectFrom('entries')
    .selectAll()
    .where('gameId', '=', head.id)
    .orderBy('position')
    .execute();
  const transfers = await sql
    .selectFrom('transfers')
    .selectAll()
    .where('gameId', '=', head.id)
    .orderBy('position')
    .execute();
  const marks = await sql
    .selectFrom('outboxMarks')
    .select(['outbox', 'seq'])
    .where('gameId', '=', head.id)
    .execute();
  return {
    version,
    entryVersions: entries.map((row) => row.version),
    applied: Object.fromEntries(marks.map(({ outbox, seq }) => [outbox, seq])),
    game: {
      ...head,
      seats,
      entries: entries.map(({ gameId: _, position: __, version: ___, ...entry }) => entry),
      transfers: transfers.map(({ gameId: _, position: __, manual, ...transfer }) => ({
        ...transfer,
        manual: manual === 1,
      })),
    },
  };
}
