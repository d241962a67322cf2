import { type RawBuilder, sql as raw } from 'kysely';
import type { Sql } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import { NO_TABLE } from './schema.ts';

type Step = RawBuilder<number>;
type Tally = (sql: Sql, game: { gameId: string }) => Promise<void>;

// Rows are written in key order, so that two games closing at once wait and do not deadlock.

function standings(gameId: string, step: Step): RawBuilder<unknown> {
  return raw`
    insert into standings ("tableId", year, currency, "personId", games, wins, net)
    select "tableId", substr(day, 1, 4), currency, "personId",
      ${step}, case when result > 0 then ${step} else 0 end, ${step} * result
    from results
    where "gameId" = ${gameId} and "tableId" <> ${NO_TABLE}
    order by "personId"
    on conflict ("tableId", year, currency, "personId") do update set
      games = standings.games + excluded.games,
      wins = standings.wins + excluded.wins,
      net = standings.net + excluded.net`;
}

function rivalries(gameId: string, step: Step): RawBuilder<unknown> {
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
    order by mine."personId", theirs."personId"
    on conflict ("userId", "tableId", "rivalId", currency, type, month) do update set
      games = rivalries.games + excluded.games,
      ahead = rivalries.ahead + excluded.ahead,
      behind = rivalries.behind + excluded.behind`;
}

function tallyBy(step: 1 | -1): Tally {
  const queries = [standings, rivalries].map((totals) =>
    prepared((sql, { gameId }: { gameId: string }) => ({
      compile: () => totals(gameId, raw.lit(step)).compile(sql),
    })),
  );
  return async (sql, game) => {
    for (const query of queries) await query(sql, game);
  };
}

export const addToTotals: Tally = tallyBy(1);
export const takeFromTotals: Tally = tallyBy(-1);
