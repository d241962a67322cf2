import { isDeepStrictEqual } from 'node:util';
import type { Game } from '@homepoker/core';
import { resultsOf } from '@homepoker/core/stats';
import { prepared } from '../db/prepared.ts';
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

const readResults = prepared((sql, { gameId }: { gameId: string }) =>
  sql.selectFrom('results').selectAll().where('gameId', '=', gameId),
);
const insertResults = prepared((sql, ...rows: Row[]) => sql.insertInto('results').values(rows));
const deleteResult = prepared((sql, { gameId, personId }: Row) =>
  sql.deleteFrom('results').where('gameId', '=', gameId).where('personId', '=', personId),
);

function missingFrom(others: readonly Row[], rows: readonly Row[]): Row[] {
  const byPerson = new Map(others.map((row) => [row.personId, { ...row }]));
  return rows.filter((row) => !isDeepStrictEqual(byPerson.get(row.personId), { ...row }));
}

/** Keeps the results of closed games, and their totals, through closing, Reopen, claims and merges. */
export const followResults: GameFollower = async ({ sql }, before, after) => {
  const kept = before?.status === 'closed' ? await readResults(sql, { gameId: after.id }) : [];
  const rows = rowsOf(after);
  const [stale, fresh] = [missingFrom(rows, kept), missingFrom(kept, rows)];
  await tally(sql, -1, after.id, stale, kept);
  for (const row of stale) await deleteResult(sql, row);
  await insertResults(sql, ...fresh);
  await tally(sql, 1, after.id, fresh, rows);
};
