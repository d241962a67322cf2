import { type Debt, gameDate, leftToPay, LIMITS, negate, UNFINISHED } from '@homepoker/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import { readClosedGames } from '../stats/history.ts';

const LATEST_CLOSED = 3;

function openGameIds(
  sql: Sql,
  userId: string,
): SelectQueryBuilder<Schema, 'openSeats', { gameId: string }> {
  return sql.selectFrom('openSeats').select('gameId').where('userId', '=', userId);
}

/** Unfinished games at the user's tables or with a seat for them, and their latest closed ones. */
export async function readHomeGames(sql: Sql, userId: string): Promise<Schema['games'][]> {
  const unfinished = sql.selectFrom('games').selectAll('games').where('status', 'in', UNFINISHED);
  const all = unfinished
    .where('id', 'in', openGameIds(sql, userId))
    .union(
      unfinished
        .innerJoin('members', 'members.tableId', 'games.tableId')
        .where('members.userId', '=', userId),
    );
  // Any member can add games without end, so those that the user hosts come first.
  const current = await sql
    .selectFrom(all.as('current'))
    .selectAll()
    .orderBy((is) => is('hostId', '=', userId), 'desc')
    .orderBy('createdAt', 'desc')
    .limit(LIMITS.gamesOnHome)
    .execute();
  const closed = await readClosedGames(sql, userId, { limit: LATEST_CLOSED, wholeTableIds: [] });
  return [...current, ...closed];
}

/** Core's `openDebts` across all of a user's games, without loading them. */
export async function readOpenDebts(sql: Sql, userId: string): Promise<Debt[]> {
  const rows = await sql
    .selectFrom('seats as mine')
    .innerJoin('transfers', 'transfers.gameId', 'mine.gameId')
    .innerJoin('games', 'games.id', 'transfers.gameId')
    .innerJoin('seats as other', (join) =>
      join
        .onRef('other.gameId', '=', 'mine.gameId')
        .on((on) =>
          on(
            'other.id',
            '=',
            on
              .case()
              .when('toSeatId', '=', on.ref('mine.id'))
              .thenRef('fromSeatId')
              .elseRef('toSeatId')
              .end(),
          ),
        ),
    )
    .leftJoin('users', 'users.id', 'other.userId')
    .leftJoin('guests', 'guests.id', 'other.guestId')
    .select(({ fn }) => [
      'games.id as gameId',
      'games.name as gameName',
      'games.startedAt',
      'games.scheduledAt',
      'games.createdAt',
      'games.timeZone',
      'games.currency',
      'transfers.id as transferId',
      'transfers.amount',
      'transfers.paidSoFar',
      'transfers.toSeatId',
      'mine.id as mySeatId',
      fn.coalesce('other.userId', 'other.guestId').$notNull().as('personId'),
      fn.coalesce('users.displayName', 'guests.name').$notNull().as('name'),
      'users.avatarUrl',
    ])
    .where('mine.userId', '=', userId)
    .where('mine.gameId', 'in', openGameIds(sql, userId))
    .where('games.status', '=', 'closed')
    .where('transfers.paidAt', 'is', null)
    .where((where) =>
      where.or([
        where('fromSeatId', '=', where.ref('mine.id')),
        where('toSeatId', '=', where.ref('mine.id')),
      ]),
    )
    .orderBy('transfers.position')
    .execute();
  return rows.map((row) => ({
    gameId: row.gameId,
    gameName: row.gameName,
    playedAt: gameDate(row),
    timeZone: row.timeZone,
    transferId: row.transferId,
    currency: row.currency,
    amount: row.toSeatId === row.mySeatId ? leftToPay(row) : negate(leftToPay(row)),
    paidSoFar: row.paidSoFar,
    person: { id: row.personId, name: row.name, avatarUrl: row.avatarUrl },
  }));
}
