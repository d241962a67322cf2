import { sql as raw } from 'kysely';
import type { Sql } from '../db/database.ts';
import { NO_TABLE } from './schema.ts';

/**
 * Adds one game's results to the totals, or takes them back. Rows are written in key order, so
 * that two games closing at once wait for each other and do not deadlock.
 */
export async function tally(sql: Sql, gameId: string, direction: 1 | -1): Promise<void> {
  const step = raw.lit(direction);
  await raw`
    insert into standings ("tableId", year, currency, "personId", games, wins, net)
    select "tableId", substr(day, 1, 4), currency, "personId",
      ${step}, case when result > 0 then ${step} else 0 end, ${step} * result
    from results
    where "gameId" = ${gameId} and "tableId" <> ${NO_TABLE}
    order by "personId"
    on conflict ("tableId", year, currency, "personId") do update set
      games = standings.games + excluded.games,
      wins = standings.wins + excluded.wins,
      net = standings.net + excluded.net`.execute(sql);

  await raw`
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
    order by mine."personId", theirs."personId"
    on conflict ("userId", "tableId", "rivalId", currency, type, month) do update set
      games = rivalries.games + excluded.games,
      ahead = rivalries.ahead + excluded.ahead,
      behind = rivalries.behind + excluded.behind`.execute(sql);
}
