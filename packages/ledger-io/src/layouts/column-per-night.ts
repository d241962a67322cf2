import { NameReader } from '../cells/names.ts';
import { isPlainlyDate, writtenDate } from '../cells/written-date.ts';
import { type Cell, cellAt, columnLetter, isFilled, type Row } from '../grid/grid.ts';
import type { Answers, LedgerGame } from '../ledger.ts';
import { badCell, quoted, unreadable } from '../problem.ts';
import { findNameColumn } from '../table/columns.ts';
import { askForColumns } from '../table/money-columns.ts';
import { netOnly } from '../table/money-headings.ts';
import { nightColumns } from '../table/night-columns.ts';
import type { Column, Table } from '../table/table.ts';
import { isStatisticLabel, roleOf } from '../table/vocabulary.ts';
import { neededByBooks } from './doubtful-names.ts';
import { gamesOfNights, writtenNight } from './nights.ts';
import { isDoubtfulLabel, isPlayerLabel } from './player-columns.ts';
import { checkWidth } from './player-rows.ts';
import { hasFigures, ResultReader, type Sitting } from './results.ts';
import { withoutSideFigures } from './side-figures.ts';

const LIKE_A_DATE = /\d[./-]\d+[./-]\d/;

function checkOtherColumns(table: Table, used: readonly Column[]): void {
  for (const column of table.columns) {
    const { heading, index, role } = column;
    if (role !== null || used.includes(column) || isStatisticLabel(heading)) continue;
    if (!table.body.some((row) => hasFigures(row, [column]))) continue;
    if (LIKE_A_DATE.test(String(heading)))
      throw badCell(heading, 'is not a date.', table.header?.number ?? 0);
    const which = isFilled(heading) ? quoted(heading) : columnLetter(index);
    table.notes.push(`Column ${which} is not headed by a date, and was left out.`);
  }
}

/** Under "Game 1" and "Game 2", a second row of headings may give their dates. */
function dateRowOf({ header, body: [first] }: Table, columns: readonly Column[]): Row | null {
  const hasDates = columns.some(({ index }) => first && isPlainlyDate(cellAt(first, index)));
  return hasDates && first ? first : header;
}

function winnersUnderHeadings(
  table: Table,
  name: Column,
  nights: readonly Column[],
  answers: Answers,
): readonly Row[] {
  const labelOf = (row: Row): Cell => cellAt(row, name.index);
  const rowsThat = (test: typeof isPlayerLabel): Row[] =>
    table.body.filter(
      (row) => isFilled(labelOf(row)) && test(labelOf(row), row.cells) && hasFigures(row, nights),
    );
  const doubtful = rowsThat(isDoubtfulLabel);
  if (doubtful.length === 0) return [];
  const cellOf = ({ index }: Column, row: Row): Cell => cellAt(row, index);
  return neededByBooks(
    table,
    { nights, players: rowsThat(isPlayerLabel), doubtful, cellOf, labelOf },
    answers,
  );
}

/** A row a player, with a column of nets for each night. */
export function readColumnPerNight(table: Table, answers: Answers): LedgerGame[] {
  const columns = nightColumns(table.columns);
  const name = findNameColumn(table) ?? table.columns.find((column) => !columns.includes(column));
  if (!name) throw askForColumns(table, 'no column of names was found.', answers);
  checkOtherColumns(table, [name, ...columns]);

  const dateRow = dateRowOf(table, columns);
  const results = new ResultReader(table, columns, answers);
  const names = new NameReader();
  const nights = columns.map((column) => {
    const isLabel = writtenDate(column.heading) === null;
    const date =
      dateRow && (dateRow !== table.header || !isLabel) ? cellAt(dateRow, column.index) : '';
    return {
      money: netOnly(column),
      row: dateRow?.number ?? 0,
      date,
      label: isLabel ? column.heading : '',
      sittings: [] as Sitting[],
    };
  });
  const winners = winnersUnderHeadings(table, name, columns, answers);
  const seen = new Set<string>();
  for (const row of table.body) {
    if (row === dateRow) continue;
    const cell = cellAt(row, name.index);
    const cells = columns.map(({ index }) => cellAt(row, index));
    if (cells.some(isPlainlyDate)) {
      throw unreadable(
        'more nights start here. Put every night in the first row of headings.',
        row.number,
      );
    }
    if (!hasFigures(row, columns)) {
      if (seen.size === 0 || roleOf(cell) !== 'name') continue;
      table.notes.push(`The table from row ${row.number} was left out.`);
      break;
    }
    if (!isFilled(cell) && cells.some((each) => /[1-9]/.test(String(each))))
      table.notes.push(`Row ${row.number} has no name, and was left out.`);
    if (!isFilled(cell) || !(isPlayerLabel(cell, cells) || winners.includes(row))) continue;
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
  const written = nights.map((night) => writtenNight(night, night.sittings, table.notes));
  return gamesOfNights(table, withoutSideFigures(written, table.notes), answers);
}
