import { summarise } from '@homepoker/core';
import type { GameLine } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import type { GameStore } from './store.ts';

export function readGameLines(
  games: GameStore,
  sql: Sql,
  rows: readonly Schema['games'][],
  viewerId: string,
): Promise<GameLine[]> {
  return games.list(sql, rows, ({ game, version }) => ({ ...summarise(game, viewerId), version }));
}
