import { type RawBuilder, sql as raw } from 'kysely';
import type { Sql } from '../db/database.ts';
import { NO_TABLE } from './schema.ts';

interface Tally {
  readonly gameId: string;
  readonly isCounted: (column: string) => RawBuilder<unknown>;
  readonly step: RawBuilder<number>;
}

// Rows are written in key order, so that two games closing at once wait and do not deadlock.

function standings({ gameId, isCounted, step }: Tally): RawBuilder<unknown> {
  return raw`
    insert into standings ("tableId", year, currency, "personId", games, wins, net)
    select "tableId", substr(day, 1, 4), currency, "personId",
      ${step}, case when result > 0 then ${step} else 0 end, ${step} * result
    from results
    where "gameId" = ${gameId} and "tableId" <> ${NO_TABLE} and ${isCounted('personId')}
    order by "personId"
    on conflict ("tableId", year, currency, "personId") do update set
      games = standings.games + excluded.games,
      wins = standings.wins + excluded.wins,
      net = standings.net + excluded.net`;
}

function rivalries({ gameId, isCounted, step }: Tally): RawBuilder<unknown> {
  return raw`
    insert into rivalries
      ("userId", "tableId", "rivalId", currency, type, month, games, ahead, behind)
    select mine."personId", mine."tableId", theirs."personId", mine.currency, mine.type,
      substr(mine.day, 1, 7), ${step},
      case when mine.result > theirs.result then ${step} else 0 end,
      case when mine.result < theirs.result then ${step} else 0 end
    from results as mine
    join results as theirs
      on theirs."gameId" = mine."gameId" and theirs."personId" <> mine."personId"
    where mine."gameId" = ${gameId} and mine."hasAccount" = 1
      and (${isCounted('mine.personId')} or ${isCounted('theirs.personId')})
    order by mine."personId", theirs."personId"
    on conflict ("userId", "tableId", "rivalId", currency, type, month) do update set
      games = rivalries.games + excluded.games,
      ahead = rivalries.ahead + excluded.ahead,
      behind = rivalries.behind + excluded.behind`;
}

/** Adds these people's stored results in the game to the totals, or takes them away. */
export async function tally(
  sql: Sql,
  step: 1 | -1,
  gameId: string,
  results: readonly { personId: string }[],
  /** All the game's stored results, these among them. */
  stored: readonly { hasAccount: number }[],
): Promise<void> {
  if (results.length === 0) return;
  // A list costs SQLite a temporary table, which a whole game does without.
  const isCounted = (column: string): RawBuilder<unknown> =>
    results.length === stored.length
      ? raw`true`
      : raw`${raw.ref(column)} in (${raw.join(results.map(({ personId }) => personId))})`;
  const hasRivals = stored.some(({ hasAccount }) => hasAccount === 1);
  for (const totals of hasRivals ? [standings, rivalries] : [standings])
    await totals({ gameId, isCounted, step: raw.lit(step) }).execute(sql);
}
