import { NameReader } from '../cells/names.ts';
import { isPlainlyDate } from '../cells/written-date.ts';
import { cellAt, isFilled } from '../grid/grid.ts';
import type { Answers, LedgerGame } from '../ledger.ts';
import { quoted, unreadable } from '../problem.ts';
import { findNameColumn } from '../table/columns.ts';
import { askForColumns } from '../table/money-columns.ts';
import type { Table } from '../table/table.ts';
import { isGameLabel, isStatisticLabel, isTotalLabel } from '../table/vocabulary.ts';
import { gamesOfNights } from './nights.ts';
import { netOnly } from './player-columns.ts';
import { checkWidth } from './player-rows.ts';
import { hasFigures, ResultReader, type Sitting } from './results.ts';

/** A row a player, with a column of nets for each night. */
export function readColumnPerNight(table: Table, answers: Answers): LedgerGame[] {
  const columns = table.columns.filter(
    ({ heading }) => isPlainlyDate(heading) || isGameLabel(heading),
  );
  const name = findNameColumn(table) ?? table.columns.find((column) => !columns.includes(column));
  if (!name) throw askForColumns(table, 'no column of names was found.', answers);
  for (const column of table.columns) {
    const isKnown =
      column === name ||
      column.role !== null ||
      columns.includes(column) ||
      isStatisticLabel(column.heading);
    if (!isKnown && table.body.some((row) => hasFigures(row, [column]))) {
      table.notes.push(
        `Column ${quoted(column.heading)} is not headed by a date, and was left out.`,
      );
    }
  }

  const results = new ResultReader(table, columns, answers);
  const names = new NameReader();
  const nights = columns.map((column) => ({
    money: netOnly(column),
    row: table.header?.number ?? 0,
    date: isGameLabel(column.heading) ? '' : column.heading,
    label: isGameLabel(column.heading) ? column.heading : '',
    sittings: [] as Sitting[],
  }));
  const seen = new Set<string>();
  for (const row of table.body) {
    const cell = cellAt(row, name.index);
    if (columns.some(({ index }) => isPlainlyDate(cellAt(row, index)))) {
      throw unreadable(
        'more nights start here. Put every night in the first row of headings.',
        row.number,
      );
    }
    if (!isFilled(cell) || isTotalLabel(cell) || !hasFigures(row, columns)) continue;
    checkWidth(table, row);
    const player = names.read(cell, row.number);
    if (seen.has(player))
      throw unreadable(`${quoted(player)} has a second row of results.`, row.number);
    seen.add(player);
    for (const { money, sittings } of nights) {
      const result = results.read(row, money, player);
      if (result) sittings.push(result);
    }
  }
  results.noteRounding();
  return gamesOfNights(table, nights, answers);
}
