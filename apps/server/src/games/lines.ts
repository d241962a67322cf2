import { summarise } from '@homepoker/core';
import type { GameLine } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import type { GameStore } from './store.ts';

export async function readGameLines(
  games: GameStore,
  sql: Sql,
  rows: readonly Schema['games'][],
  viewerId: string,
): Promise<GameLine[]> {
  const lines: GameLine[] = [];
  for (const row of rows) {
    const { game, version } = await games.complete(sql, row);
    lines.push({ ...summarise(game, viewerId), version });
  }
  return lines;
}
