import { isAmount, isBlank } from '../cells/figure.ts';
import { NameReader, textOf } from '../cells/names.ts';
import { dateInTitle } from '../cells/title-date.ts';
import { isPlainlyDate } from '../cells/written-date.ts';
import { type Cell, cellAt, isFilled, type Row } from '../grid/grid.ts';
import type { Answers } from '../ledger.ts';
import { unreadable } from '../problem.ts';
import { allColumns, type MoneyColumns } from '../table/money-headings.ts';
import { type Column, type Table, withRole } from '../table/table.ts';
import {
  headingKey,
  isGameLabel,
  isStatisticLabel,
  isTotalLabel,
  type Role,
  roleOf,
} from '../table/vocabulary.ts';
import { hasFigures, ResultReader, type Sitting } from './results.ts';

const OWN_TOTAL = /^(.{1,60}) total$/i;
const INVISIBLE = /^[\p{C}\p{M}\p{Z}]*$/u;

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

function titleOf(cells: readonly Cell[]): string {
  return cells.filter(isFilled).join(' ');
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
  const holdsResults =
    roles.includes('date') || (!date && roles.includes('in') && roles.includes('out'));
  if (holdsResults && !roles.includes('payment')) {
    throw unreadable(
      'the headings change here. Put this table in a file of its own.',
      header.number,
    );
  }
  table.notes.push(`The table from row ${header.number} was left out.`);
}

/** A nameless row is most often a total. One with a date that no player has would lose a night. */
function leaveOutNameless(
  { notes }: Table,
  nameless: readonly Row[],
  rows: readonly PlayerRow[],
  { date }: RowColumns,
): void {
  if (nameless.length === 0) return;
  const dates = new Set(
    rows.flatMap(({ source, titleDate }) => [cellAt(source, date?.index), titleDate]),
  );
  for (const row of nameless) {
    const cell = cellAt(row, date?.index);
    if (!dates.has(cell) && isPlainlyDate(cell))
      throw unreadable("there are a date and figures, but no player's name.", row.number);
    notes.push(`Row ${row.number} has no name, and was left out.`);
  }
}

function isProse(cell: Cell): boolean {
  return /\p{L}\s+\p{L}/u.test(String(cell));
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
  const isOwnTotal = (cell: Cell): boolean => {
    const [, owner] = OWN_TOTAL.exec(String(cell)) ?? [];
    return owner !== undefined && names.has(owner);
  };
  const [surname] = withRole(table.columns, 'surname').filter((column) => column !== columns.name);
  const namelessRows: Row[] = [];
  const isHeader = (row: Row): boolean =>
    [columns.name, ...figures].every(
      ({ index, heading }) => headingKey(cellAt(row, index)) === headingKey(heading),
    );

  const checksItself =
    columns.money.net && columns.money.in.length > 0 && columns.money.out.length > 0;

  const rows: PlayerRow[] = [];
  let after: Break = 'none';
  let titleDate: Cell =
    table.above.map(({ cells }) => dateInTitle(titleOf(cells))).findLast(isFilled) ?? '';
  let otherTable: readonly Role[] | null = null;
  let lastNumber = table.header?.number ?? 0;
  for (const row of table.body) {
    if (row.number > lastNumber + 1 && after === 'none') after = 'gap';
    lastNumber = row.number;
    const name = cellAt(row, columns.name.index);
    const date = cellAt(row, columns.date?.index);
    const isIdentified = isFilled(cellAt(row, columns.id?.index));

    if (!hasFigures(row, figures)) {
      const cells = table.columns.map(({ index }) => cellAt(row, index));
      const isNamed = isFilled(name) && names.has(name);
      const title = titleOf(cells);
      const isTitle =
        !isFilled(name) ||
        title === name ||
        roleOf(name) !== null ||
        isGameLabel(name) ||
        isPlainlyDate(name);
      const dateHere = isTitle ? dateInTitle(title) || (isPlainlyDate(date) ? date : '') : '';
      if (dateHere || isGameLabel(title) || (table.header && isHeader(row))) {
        otherTable = null;
        titleDate = dateHere || titleDate;
        after = 'heading';
        continue;
      }
      const roles = cells.map(roleOf).filter((role) => role !== null);
      if ((roles.includes('name') || roles.includes('payment')) && roles.length >= 2) {
        leaveOutTable(table, row, (otherTable = roles), columns);
        after = 'heading';
        continue;
      }
      const written = figures
        .map(({ index }) => cellAt(row, index))
        .filter((cell) => !isBlank(cell));
      if (written.length === 0) continue;
      if (
        after === 'gap' &&
        rows.length > 0 &&
        !isNamed &&
        !isFilled(date) &&
        written.every(isProse)
      ) {
        table.notes.push(`Row ${row.number} is not a player's, and was left out.`);
        continue;
      }
    }
    // A dated row under a table that has no dates is a result again.
    if (otherTable && !otherTable.includes('date') && isPlainlyDate(date)) otherTable = null;
    if (otherTable) continue;
    const isSum = !isIdentified && (isTotal(name) || isSummary(date) || isOwnTotal(name));
    if (isSum || (!isFilled(name) && !(isIdentified && table.layout === 'pokerNow'))) {
      const hasMoney = figures.some(({ index }) => /[1-9]/.test(String(cellAt(row, index))));
      if (!isSum && hasMoney) namelessRows.push(row);
      if (after === 'none') after = 'gap';
      continue;
    }

    if (!checksItself) checkWidth(table, row);
    const fullName = surname ? `${name} ${cellAt(row, surname.index)}` : name;
    const goesById = table.layout === 'pokerNow' && isIdentified && INVISIBLE.test(String(name));
    const player = goesById ? '' : names.read(fullName, row.number);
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
  leaveOutNameless(table, namelessRows, rows, columns);
  results.noteRounding();
  return rows;
}
