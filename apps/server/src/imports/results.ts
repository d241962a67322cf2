import { setImmediate } from 'node:timers/promises';
import { type GameResults, resultsForExport } from '@homepoker/ledger-io/games';
import type { ResultsPage } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import type { Services } from '../services.ts';
import { olderThan, PAGE_SIZE, pageOf } from '../stats/paging.ts';

const READS_PER_PAGE = 10;

type Whose = { readonly tableId: string } | { readonly userId: string };

function gameRows(sql: Sql, whose: Whose, before: string | undefined): Promise<Schema['games'][]> {
  const query =
    'tableId' in whose
      ? sql
          .selectFrom('games')
          .selectAll()
          .where('tableId', '=', whose.tableId)
          .where('status', '=', 'closed')
          .where(olderThan(before, 'startedAt', 'id'))
          .orderBy('startedAt', 'desc')
          .orderBy('id', 'desc')
          .limit(PAGE_SIZE + 1)
      : sql
          .selectFrom('results')
          .innerJoin('games', 'games.id', 'results.gameId')
          .selectAll('games')
          .where('personId', '=', whose.userId)
          .where(olderThan(before, 'results.startedAt', 'results.gameId'))
          .orderBy('results.startedAt', 'desc')
          .orderBy('results.gameId', 'desc')
          .limit(PAGE_SIZE + 1);
  return query.execute();
}

/** A page is several short reads, so that a long history holds up nobody else. */
export async function readResults(
  { database, games }: Services,
  whose: Whose,
  before: string | undefined,
): Promise<ResultsPage> {
  const results: GameResults[] = [];
  let next: string | null | undefined = before;
  for (let reads = 0; reads < READS_PER_PAGE && next !== null; reads += 1) {
    const from: string | undefined = next;
    next = await database.read(async (sql): Promise<string | null> => {
      const page = pageOf(await gameRows(sql, whose, from));
      for (const row of page.games)
        results.push(resultsForExport((await games.complete(sql, row)).game));
      return page.next;
    });
    await setImmediate();
  }
  const isWanted = ({ id }: { id: string }): boolean => !('userId' in whose) || id === whose.userId;
  return {
    games: results.map((game) => ({ ...game, players: game.players.filter(isWanted) })),
    next: next ?? null,
  };
}
