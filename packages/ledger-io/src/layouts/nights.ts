import { readDates } from '../cells/dates.ts';
import type { Cell } from '../grid/grid.ts';
import type { Answers, LedgerGame, LedgerPlayer } from '../ledger.ts';
import { dateSetting, type Table } from '../table/table.ts';
import type { Sitting } from './results.ts';
import { gameName, tally } from './tally.ts';

const NIGHTS_COMPARED = 20;
const FEWEST_UNCHANGED = 3;

/** A row, or a column, of a sheet that gives each night one. */
export interface WrittenNight {
  readonly row: number;
  readonly date: Cell;
  readonly label: Cell;
  readonly currency: string | null;
  readonly players: readonly LedgerPlayer[];
}

export function writtenNight(
  { row, date, label }: Pick<WrittenNight, 'row' | 'date' | 'label'>,
  sittings: readonly Sitting[],
  notes: string[],
): WrittenNight {
  const { currency, players } = tally(sittings, {}, notes);
  return { row, date, label, currency, players };
}

/** Running totals balance as nets do. But nobody drops out of them, and a lead stays put. */
function lookCumulative(nights: readonly WrittenNight[]): boolean {
  let unchangedLeads = 0;
  for (const [at, { players }] of nights.slice(1, NIGHTS_COMPARED).entries()) {
    for (const { name, net } of nights[at]?.players ?? []) {
      const next = players.find((player) => player.name === name);
      if (!next) return false;
      if (net > 0 && next.net === net) unchangedLeads += 1;
    }
  }
  return unchangedLeads >= FEWEST_UNCHANGED;
}

export function gamesOfNights(
  table: Table,
  nights: readonly WrittenNight[],
  answers: Answers,
): LedgerGame[] {
  const played = nights.filter(({ players }) => players.length > 0);
  if (lookCumulative(played))
    table.notes.push("The figures look like running totals, but each was read as one night's net.");
  const dates = readDates(
    played.map(({ date, row }) => ({ cell: date, row })),
    dateSetting(table),
    answers,
  );
  return played.map(({ date, label, currency, row, players }) => ({
    date: dates.get(date) ?? null,
    startedAt: null,
    name: label === '' ? null : gameName(label),
    sourceId: null,
    currency,
    row,
    players,
  }));
}
