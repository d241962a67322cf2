import { isDeepStrictEqual } from 'node:util';
import type { Game } from '@homepoker/core';
import { resultsOf } from '@homepoker/core/stats';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import type { GameFollower } from '../games/store.ts';
import { NO_TABLE } from './schema.ts';
import { tally } from './tally.ts';

type Row = Schema['results'];

function rowsOf(game: Game): Row[] {
  const userIds = new Set(game.seats.map(({ userId }) => userId));
  return resultsOf(game).map((result) => ({
    ...result,
    tableId: game.tableId ?? NO_TABLE,
    hasAccount: userIds.has(result.personId) ? 1 : 0,
  }));
}

function byPerson(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.personId, { ...row }]));
}

/** Takes a game out of every statistic. */
async function forgetResults(sql: Sql, gameId: string): Promise<void> {
  await tally(sql, gameId, -1);
  await sql.deleteFrom('results').where('gameId', '=', gameId).execute();
}

/** Keeps the results of closed games, and their totals, through closing, Reopen, claims and merges. */
export const followResults: GameFollower = async ({ sql }, before, after) => {
  const rows = rowsOf(after);
  if (before?.status === 'closed') {
    const kept = await sql
      .selectFrom('results')
      .selectAll()
      .where('gameId', '=', after.id)
      .execute();
    if (isDeepStrictEqual(byPerson(kept), byPerson(rows))) return;
    await forgetResults(sql, after.id);
  }
  if (rows.length === 0) return;
  await sql.insertInto('results').values(rows).execute();
  await tally(sql, after.id, 1);
};
