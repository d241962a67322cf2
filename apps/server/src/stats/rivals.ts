import { type Refusal, refuse } from '@homepoker/core';
import { runningTotals, streakOf } from '@homepoker/core/stats';
import type { HeadToHead, Rivalry, SharedGame, StatsFilter } from '@homepoker/protocol';
import type { SelectQueryBuilder } from 'kysely';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import { byCurrency, matching } from './filter.ts';
import { olderThan, type Page, PAGE_SIZE, pageOf } from './paging.ts';
import { readPeople } from './people.ts';

const MOST_RIVALS = 100;
const NO_SHARED_GAMES = refuse('notFound', 'You have no finished games with this player.');

interface Pair {
  readonly userId: string;
  readonly rivalId: string;
}

/** The user's record against each person they have played, or against one. */
export async function readRivalries(
  sql: Sql,
  userId: string,
  filter: StatsFilter,
  onlyRivalId?: string,
): Promise<Rivalry[]> {
  const mine = sql.selectFrom('rivalries').where('userId', '=', userId);
  const records = await (onlyRivalId ? mine.where('rivalId', '=', onlyRivalId) : mine)
    .select(({ fn }) => [
      'rivalId',
      fn.sum<number>('games').as('games'),
      fn.sum<number>('ahead').as('ahead'),
      fn.sum<number>('behind').as('behind'),
    ])
    .where(matching('rivalries', filter))
    .where('rivalries.games', '>', 0)
    .groupBy('rivalId')
    .orderBy(({ fn }) => fn.sum('rivalries.games'), 'desc')
    .orderBy('rivalId')
    .limit(MOST_RIVALS)
    .execute();
  const person = await readPeople(
    sql,
    records.map(({ rivalId }) => rivalId),
  );
  return records
    .map(({ rivalId, ...record }) => ({ rival: person(rivalId), ...record }))
    .sort((a, b) => b.games - a.games || a.rival.name.localeCompare(b.rival.name));
}

type BothResults = Schema & Record<'mine' | 'theirs', Schema['results']>;

function sharedResults(
  sql: Sql,
  { userId, rivalId }: Pair,
  filter: StatsFilter,
): SelectQueryBuilder<BothResults, 'mine' | 'theirs', Pick<SharedGame, 'mine' | 'theirs'>> {
  return sql
    .selectFrom('results as mine')
    .innerJoin('results as theirs', (join) =>
      // With the time, the join stays within the index by person.
      join
        .onRef('theirs.startedAt', '=', 'mine.startedAt')
        .onRef('theirs.gameId', '=', 'mine.gameId'),
    )
    .select(['mine.result as mine', 'theirs.result as theirs'])
    .where('mine.personId', '=', userId)
    .where('theirs.personId', '=', rivalId)
    .whereRef('theirs.personId', '<>', 'mine.personId')
    .where(matching('mine', filter));
}

export async function readHeadToHead(
  sql: Sql,
  pair: Pair,
  filter: StatsFilter,
): Promise<HeadToHead | Refusal> {
  const [rivalry] = await readRivalries(sql, pair.userId, filter, pair.rivalId);
  if (!rivalry) return NO_SHARED_GAMES;
  const shared = await sharedResults(sql, pair, filter)
    .select(['mine.currency', 'mine.day'])
    .orderBy('mine.startedAt')
    .orderBy('mine.gameId')
    .execute();
  return {
    ...rivalry,
    streak: streakOf(shared),
    totals: byCurrency(shared).map(([currency, games]) => ({
      currency,
      mine: runningTotals(games, ({ mine }) => mine),
      theirs: runningTotals(games, ({ theirs }) => theirs),
    })),
  };
}

export async function readSharedGames(
  sql: Sql,
  pair: Pair,
  { before, ...filter }: StatsFilter & { readonly before?: string },
): Promise<Page<SharedGame>> {
  const games = await sharedResults(sql, pair, filter)
    .innerJoin('games', 'games.id', 'mine.gameId')
    .select(['games.id', 'games.name', 'mine.startedAt', 'games.timeZone', 'mine.currency'])
    .where(olderThan(before, 'mine.startedAt', 'mine.gameId'))
    .orderBy('mine.startedAt', 'desc')
    .orderBy('mine.gameId', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return pageOf(games);
}
