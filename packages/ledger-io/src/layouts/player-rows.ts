import { isAmount, isBlank } from '../cells/figure.ts';
import { NameReader, textOf } from '../cells/names.ts';
import { isPlainlyDate } from '../cells/written-date.ts';
import { type Cell, cellAt, isFilled, type Row } from '../grid/grid.ts';
import type { Answers } from '../ledger.ts';
import { unreadable } from '../problem.ts';
import type { MoneyColumns } from '../table/money-columns.ts';
import { type Column, type Table, withRole } from '../table/table.ts';
import {
  headingKey,
  isStatisticLabel,
  isTotalLabel,
  type Role,
  roleOf,
} from '../table/vocabulary.ts';
import { allColumns, hasFigures, ResultReader, type Sitting } from './results.ts';

/** What came between a player's row and the one before: nothing, a gap or total, or a heading. */
export type Break = 'none' | 'gap' | 'heading';

export interface PlayerRow extends Sitting {
  readonly source: Row;
  readonly after: Break;
  /** A date on a row of its own, just above. */
  readonly titleDate: Cell;
}

interface RowColumns {
  readonly name: Column;
  readonly money: MoneyColumns;
  readonly date?: Column;
  /** A row with one of these is a player's, even if the player is called Total. */
  readonly id?: Column;
}

/** The date of a title row such as "13 March 2026" or "Date: 13/3/2026". */
function titleDateOf({ cells }: Row): Cell {
  const title = cells.filter(isFilled).join(' ');
  const date = title.replace(/^(date|datum|game|night|poker|session|[\s:#–-])+/i, '');
  return isPlainlyDate(date) ? date : '';
}

/** A comma inside an amount without quotes pushes figures past the last heading. */
export function checkWidth({ grid, header }: Table, row: Row): void {
  if (grid.separator === ',' && header && isAmount(cellAt(row, header.cells.length))) {
    throw unreadable(
      'there are more figures than headings. An amount with a comma needs quotes around it.',
      row.number,
    );
  }
}

/** A leaderboard is left out. More results under other headings must not be. */
function leaveOutTable(
  table: Table,
  header: Row,
  roles: readonly Role[],
  { date }: RowColumns,
): void {
  if (roles.includes('date') || (!date && roles.includes('in') && roles.includes('out'))) {
    throw unreadable(
      'the headings change here. Put this table in a file of its own.',
      header.number,
    );
  }
  table.notes.push(`The table from row ${header.number} was left out.`);
}

function memo(test: (cell: Cell) => boolean): (cell: Cell) => boolean {
  const known = new Map<Cell, boolean>();
  return (cell) => {
    const result = known.get(cell) ?? test(cell);
    known.set(cell, result);
    return result;
  };
}

/** The rows of a table that are players', without its titles, totals and other tables. */
export function readPlayerRows(table: Table, columns: RowColumns, answers: Answers): PlayerRow[] {
  const figures = allColumns(columns.money);
  const results = new ResultReader(table, figures, answers);
  const names = new NameReader();
  const [currency] = withRole(table.columns, 'currency');
  const isTotal = memo(isTotalLabel);
  const isSummary = memo((cell) => isStatisticLabel(cell) && !isPlainlyDate(cell));
  const isHeader = (row: Row): boolean =>
    [columns.name, ...figures].every(
      ({ index, heading }) => headingKey(cellAt(row, index)) === headingKey(heading),
    );

  const rows: PlayerRow[] = [];
  let after: Break = 'none';
  let titleDate = table.above.map(titleDateOf).findLast(isFilled) ?? '';
  let isInOtherTable = false;
  let lastNumber = table.header?.number ?? 0;
  for (const row of table.body) {
    if (row.number > lastNumber + 1 && after === 'none') after = 'gap';
    lastNumber = row.number;
    const name = cellAt(row, columns.name.index);
    const date = cellAt(row, columns.date?.index);
    const isIdentified = isFilled(cellAt(row, columns.id?.index));

    if (!hasFigures(row, figures)) {
      const cells = table.columns.map(({ index }) => cellAt(row, index));
      const dateHere =
        titleDateOf({ ...row, cells }) || (isPlainlyDate(date) && !isFilled(name) ? date : '');
      const roles = cells.map(roleOf).filter((role) => role !== null);
      const isOtherHeader = roles.includes('name') && roles.length >= 2;
      if (dateHere || isOtherHeader || (table.header && isHeader(row))) {
        if (!dateHere) isInOtherTable = !isHeader(row);
        if (!dateHere && isInOtherTable) leaveOutTable(table, row, roles, columns);
        titleDate = dateHere || titleDate;
        after = 'heading';
        continue;
      }
      if (figures.every(({ index }) => isBlank(cellAt(row, index)))) continue;
    }
    if (isInOtherTable) continue;
    const isSum = !isIdentified && (isTotal(name) || isSummary(date));
    if (isSum || (!isFilled(name) && !(isIdentified && table.layout === 'pokerNow'))) {
      const hasMoney = figures.some(({ index }) => /[1-9]/.test(String(cellAt(row, index))));
      if (!isSum && hasMoney) table.notes.push(`Row ${row.number} has no name, and was left out.`);
      if (after === 'none') after = 'gap';
      continue;
    }

    checkWidth(table, row);
    const player = isFilled(name) ? names.read(name, row.number) : '';
    const result = results.read(row, columns.money, player);
    if (!result) continue;
    const unit = currency ? textOf(cellAt(row, currency.index)) || result.unit : result.unit;
    const { moneyIn, net, missing } = result;
    rows.push({
      name: player,
      row: row.number,
      moneyIn,
      net,
      missing,
      unit,
      source: row,
      after,
      titleDate,
    });
    after = 'none';
    titleDate = '';
  }
  const nameless = rows.length === 0 && table.body.find((row) => hasFigures(row, figures));
  if (nameless) throw unreadable("there are figures, but no player's name.", nameless.number);
  results.noteRounding();
  return rows;
}
