import { readDates } from '../cells/dates.ts';
import { isAmount } from '../cells/figure.ts';
import { textOf } from '../cells/names.ts';
import type { Cell } from '../grid/grid.ts';
import type { Answers, LedgerGame } from '../ledger.ts';
import type { Table } from '../table/table.ts';
import type { Sitting } from './results.ts';
import { tally } from './tally.ts';

/** A row, or a column, of a sheet that gives each night one. */
export interface WrittenNight {
  readonly row: number;
  readonly date: Cell;
  readonly label: Cell;
  readonly sittings: readonly Sitting[];
}

export function gamesOfNights(
  table: Table,
  nights: readonly WrittenNight[],
  answers: Answers,
): LedgerGame[] {
  const played = nights.filter(({ sittings }) => sittings.length > 0);
  const dates = readDates(
    played.map(({ date, row }) => ({ cell: date, row })),
    table.grid.separator,
    answers,
  );
  return played.map(({ date, label, sittings }) => {
    const name = label === '' || isAmount(label) ? null : textOf(label);
    return tally(sittings, { date: dates.get(date), name }, table.notes);
  });
}
