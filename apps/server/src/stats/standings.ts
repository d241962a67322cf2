import { sum } from '@homepoker/core';
import type { Person, Standings } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import { byCurrency } from './filter.ts';
import { readPeople } from './people.ts';

const LATEST_YEARS = 2;

/** Highest net first. Equal nets share a place. */
function rank(
  totals: readonly Schema['standings'][],
  person: (id: string) => Person,
): Standings['rows'] {
  const ranked = [...Map.groupBy(totals, ({ personId }) => personId)]
    .map(([personId, years]) => ({
      person: person(personId),
      games: years.reduce((total, { games }) => total + games, 0),
      wins: years.reduce((total, { wins }) => total + wins, 0),
      net: sum(years.map(({ net }) => net)),
    }))
    .sort((a, b) => b.net - a.net || a.person.name.localeCompare(b.person.name));
  let place = 0;
  return ranked.map((row, index) => {
    if (row.net !== ranked[index - 1]?.net) place = index + 1;
    return { ...row, place };
  });
}

export async function readStandings(sql: Sql, tableId: string): Promise<Standings[]> {
  const totals = await sql
    .selectFrom('standings')
    .selectAll()
    .where('tableId', '=', tableId)
    .where('games', '>', 0)
    .orderBy('year', 'desc')
    .execute();
  const person = await readPeople(
    sql,
    totals.map(({ personId }) => personId),
  );
  const years = [...Map.groupBy(totals, ({ year }) => year)].slice(0, LATEST_YEARS);
  return [[null, totals] as const, ...years].flatMap(([year, inPeriod]) =>
    byCurrency(inPeriod).map(([currency, rows]) => ({ year, currency, rows: rank(rows, person) })),
  );
}
