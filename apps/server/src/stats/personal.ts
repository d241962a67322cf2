import { GAME_TYPES } from '@homepoker/core';
import { performanceOf, runningTotals } from '@homepoker/core/stats';
import type { CurrencyStats, Stats, StatsFilter } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';
import { byCurrency, matching } from './filter.ts';
import { readRivalries } from './rivals.ts';

export async function readStats(sql: Sql, userId: string, filter: StatsFilter): Promise<Stats> {
  const results = await sql
    .selectFrom('results as mine')
    .select(['gameId', 'type', 'currency', 'day', 'lengthMs', 'result', 'prize', 'knockouts'])
    .where('personId', '=', userId)
    .where(matching('mine', filter))
    .orderBy('startedAt')
    .orderBy('gameId')
    .execute();
  const currencies: CurrencyStats[] = [];
  for (const [currency, played] of byCurrency(results)) {
    currencies.push({
      currency,
      ...performanceOf(played, currency),
      points: runningTotals(played, ({ result }) => result),
      rivals: await readRivalries(sql, userId, { ...filter, currency }),
    });
  }
  return {
    currencies,
    years: [...new Set(results.map(({ day }) => day.slice(0, 4)))].sort().reverse(),
    types: GAME_TYPES.filter((wanted) => results.some(({ type }) => type === wanted)),
  };
}
