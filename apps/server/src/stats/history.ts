import { type Amount, ZERO } from '@homepoker/core';
import type { HistoryLine, RouteInput } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import { matching } from './filter.ts';
import { olderThan, type Page, PAGE_SIZE, pageOf } from './paging.ts';
import { NO_TABLE } from './schema.ts';

interface HistoryQuery {
  readonly tableId?: string;
  readonly before?: string;
  readonly limit: number;
  /** Tables whose games count even where the user was absent. */
  readonly wholeTableIds: readonly string[];
}

/** The latest closed games that the user played or hosted. Each source is one short index scan. */
export async function readClosedGames(
  sql: Sql,
  userId: string,
  { tableId, before, limit, wholeTableIds }: HistoryQuery,
): Promise<Schema['games'][]> {
  const closed = sql
    .selectFrom('games')
    .select('id')
    .where('status', '=', 'closed')
    .where(olderThan(before, 'startedAt', 'id'))
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit);
  const played = sql
    .selectFrom('results as mine')
    .select('gameId as id')
    .where('personId', '=', userId)
    .where(matching('mine', { tableId }))
    .where(olderThan(before, 'startedAt', 'gameId'))
    .orderBy('startedAt', 'desc')
    .orderBy('gameId', 'desc')
    .limit(limit);
  const hosted = closed.where('hostId', '=', userId);
  const atTable = (id: string): typeof closed => closed.where('tableId', '=', id);

  let sources = [played, hosted, ...wholeTableIds.map(atTable)];
  if (tableId === NO_TABLE) sources = [played, hosted.where('tableId', 'is', null)];
  else if (tableId !== undefined) {
    sources = wholeTableIds.includes(tableId)
      ? [atTable(tableId)]
      : [played, hosted.where('tableId', '=', tableId)];
  }

  const gameIds = new Set<string>();
  for (const source of sources) for (const { id } of await source.execute()) gameIds.add(id);
  if (gameIds.size === 0) return [];
  return sql
    .selectFrom('games')
    .selectAll()
    .where('id', 'in', [...gameIds])
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

async function readTableIdsOf(sql: Sql, userId: string): Promise<string[]> {
  const memberships = await sql
    .selectFrom('members')
    .select('tableId')
    .where('userId', '=', userId)
    .execute();
  return memberships.map(({ tableId }) => tableId);
}

/** The lines come from the results, so that paging back through years loads no game. */
export async function readHistory(
  sql: Sql,
  userId: string,
  query: RouteInput<'GET /api/history'>['query'],
): Promise<Page<HistoryLine>> {
  const wholeTableIds = await readTableIdsOf(sql, userId);
  const { games, next } = pageOf(
    await readClosedGames(sql, userId, { ...query, limit: PAGE_SIZE + 1, wholeTableIds }),
  );
  if (games.length === 0) return { games: [], next };
  const totals = await sql
    .selectFrom('results')
    .select(({ fn }) => [
      'gameId',
      fn.countAll<number>().as('playerCount'),
      fn.sum<Amount>('moneyIn').as('pot'),
      fn.sum<Amount | null>('result').filterWhere('personId', '=', userId).as('myResult'),
    ])
    .where(
      'gameId',
      'in',
      games.map(({ id }) => id),
    )
    .groupBy('gameId')
    .execute();
  const nobodyPlayed = { playerCount: 0, pot: ZERO, myResult: null };
  return {
    games: games.map((game) => ({
      ...game,
      ...(totals.find(({ gameId }) => gameId === game.id) ?? nobodyPlayed),
    })),
    next,
  };
}
