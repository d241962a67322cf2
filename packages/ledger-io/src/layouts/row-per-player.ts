import { groupBy } from '@homepoker/core/figures';
import { readDates } from '../cells/dates.ts';
import { spellingKey, textOf } from '../cells/names.ts';
import { writtenDate } from '../cells/written-date.ts';
import { type Cell, cellAt, isFilled } from '../grid/grid.ts';
import type { Answers, LedgerGame } from '../ledger.ts';
import { attempt, quoted, Unreadable, unreadable } from '../problem.ts';
import { checkForCashOutRows, findDateColumn, findNameColumn } from '../table/columns.ts';
import { askForColumns, findMoneyColumns } from '../table/money-columns.ts';
import { allColumns } from '../table/money-headings.ts';
import { type Column, dateSetting, type Table, withRole } from '../table/table.ts';
import { likelyCauses } from './causes.ts';
import { withoutFooter } from './footer.ts';
import { type PlayerRow, readPlayerRows } from './player-rows.ts';
import { gameName, isBalanced, tally } from './tally.ts';

const DAY_MS = 86_400_000;

interface Night {
  readonly date: string | null;
  readonly rows: readonly PlayerRow[];
}

function byColumn(rows: readonly PlayerRow[], { index }: Column): PlayerRow[][] {
  let last = '';
  const labelOf = ({ source }: PlayerRow): string => {
    const label = spellingKey(String(cellAt(source, index)));
    return (last = label === '' ? last : label);
  };
  return groupBy(rows, labelOf);
}

/** Each row's date. Sheets that write a night's date once mean it for the rows below. */
function dateCells(
  rows: readonly PlayerRow[],
  { index }: Column,
  year: Column | undefined,
): Cell[] {
  const cells = rows.map(({ source, titleDate }) => {
    const cell = cellAt(source, index) || titleDate;
    return year && writtenDate(cell)?.year === null
      ? `${cell} ${cellAt(source, year.index)}`
      : cell;
  });
  const isWrittenOnce = !cells.some((cell, at) => isFilled(cell) && cell === cells[at - 1]);
  let last: Cell = '';
  let soFar = 0;
  return rows.map(({ after, net }, at) => {
    const cell = cells[at] ?? '';
    const continues = isWrittenOnce
      ? after === 'none' || soFar !== 0
      : cells[at + 1] === last && cells[at - 1] === last;
    const date = isFilled(cell) ? cell : continues ? last : '';
    soFar = (date === last ? soFar : 0) + net;
    return (last = date);
  });
}

/** Undated rows are one game, unless two signs agree that a block of them starts another. */
function blocksOf(rows: readonly PlayerRow[]): PlayerRow[][] {
  let count = 0;
  const blocks = groupBy(rows, ({ after }) => String(after === 'none' ? count : ++count));
  const games: { rows: PlayerRow[]; names: Set<string>; total: number }[] = [];
  for (const block of blocks) {
    let game = games.at(-1);
    const signs = [
      game?.total === 0,
      block[0]?.after === 'heading',
      block.some(({ name }) => game?.names.has(name)),
    ];
    if (!game || block[0]?.titleDate || signs.filter(Boolean).length >= 2) {
      games.push((game = { rows: [], names: new Set(), total: 0 }));
    }
    for (const row of block) {
      game.rows.push(row);
      game.names.add(row.name);
      game.total += row.net;
    }
  }
  return games.map((game) => game.rows);
}

/** A lone title that is not clearly a date, such as the stakes 1/2, is no reason to stop. */
function titleDates(table: Table, rows: readonly PlayerRow[], answers: Answers): Map<Cell, string> {
  const cells = rows.flatMap(({ titleDate, row }) =>
    titleDate ? { cell: titleDate, row: row - 1 } : [],
  );
  const dates = attempt(() => readDates(cells, dateSetting(table), answers));
  if (!(dates instanceof Unreadable)) return dates;
  if (cells.length > 1) throw dates;
  table.notes.push(
    `The title ${quoted(cells[0]?.cell ?? '')} is not a sure date, so the game has none.`,
  );
  return new Map();
}

/** A workbook gives a bare date as its midnight. */
function hasTime(cell: Cell): boolean {
  return /\d:\d\d/.test(String(cell)) && !String(cell).endsWith('T00:00:00.000Z');
}

/** Cash-outs that a form stamps after midnight belong to the night before. */
function joinedOverMidnight(nights: readonly Night[], { index }: Column): Night[] {
  const joined: Night[] = [];
  for (const night of nights) {
    const before = joined.at(-1);
    const isSameNight =
      before &&
      Date.parse(night.date ?? '') - Date.parse(before.date ?? '') === DAY_MS &&
      night.rows.every(({ source }) => hasTime(cellAt(source, index))) &&
      !isBalanced(before.rows) &&
      isBalanced([...before.rows, ...night.rows]);
    if (isSameNight)
      joined.splice(-1, 1, { date: before.date, rows: [...before.rows, ...night.rows] });
    else joined.push(night);
  }
  return joined;
}

/** "5/16 (1)" and "5/16 (2)" are two games, if each balances. */
function byDateCell(night: Night, column: Column): Night[] {
  const firstCell = night.rows[0] && cellAt(night.rows[0].source, column.index);
  if (night.rows.every(({ source }) => cellAt(source, column.index) === firstCell)) return [night];
  const parts = byColumn(night.rows, column);
  const areGames = parts.every((rows) => rows.length > 1 && isBalanced(rows));
  return areGames ? parts.map((rows) => ({ date: night.date, rows })) : [night];
}

function nightsOf(
  table: Table,
  rows: readonly PlayerRow[],
  dateColumn: Column | undefined,
  answers: Answers,
): Night[] {
  if (!dateColumn) {
    const dates = titleDates(table, rows, answers);
    return blocksOf(rows).map((block) => ({
      date: dates.get(block[0]?.titleDate ?? '') ?? null,
      rows: block,
    }));
  }
  const cells = dateCells(rows, dateColumn, withRole(table.columns, 'year')[0]);
  const dates = readDates(
    rows.map(({ row }, at) => ({ cell: cells[at] ?? '', row })),
    dateSetting(table),
    answers,
  );
  const dated = rows.map((row, at) => ({ row, date: dates.get(cells[at] ?? '') ?? null }));
  const nights = groupBy(dated, ({ date }) => date ?? '').flatMap((group): Night[] => {
    const [{ date }] = group;
    const night = group.map(({ row }) => row);
    if (date !== null) return [{ date, rows: night }];
    if (dates.size > 0 && !isBalanced(night))
      throw unreadable('the date is missing.', night[0]?.row);
    return blocksOf(night).map((block) => ({ date, rows: block }));
  });
  return joinedOverMidnight(nights, dateColumn).flatMap((night) => byDateCell(night, dateColumn));
}

/** Parts a night by a column such as Game or Week, where the books bear that out. */
function gamesOfNight({ date, rows }: Night, labels: readonly Column[]): (readonly PlayerRow[])[] {
  const hasRepeats = new Set(rows.map(({ name }) => name)).size < rows.length;
  for (const [at, label] of labels.entries()) {
    const isNamed = label.role === 'game' || label.role === 'currency';
    if (!isNamed && (date !== null || !hasRepeats)) continue;
    const parts = byColumn(rows, label);
    if (parts.length === 1 || parts.some((part) => part.length === 1)) continue;
    const balanced = parts.filter(isBalanced).length;
    // Some games do not balance, which is no reason to run them together.
    const isLikely = isNamed && (date === null || hasRepeats) && !isBalanced(rows);
    if (balanced === parts.length || isLikely || (isNamed && balanced * 2 >= parts.length)) {
      return parts.flatMap((part) => gamesOfNight({ date, rows: part }, labels.slice(at + 1)));
    }
  }
  return [rows];
}

export function readRowPerPlayer(table: Table, answers: Answers): LedgerGame[] {
  const name = findNameColumn(table, answers.columns);
  if (!name) throw askForColumns(table, 'no column of names was found.', answers);
  if (withRole(table.columns, 'in', 'out', 'net').length === 0) checkForCashOutRows(table, [name]);
  const money = findMoneyColumns(table, name, answers);
  const date = findDateColumn(
    { ...table, columns: table.columns.filter((column) => column !== name) },
    answers.columns,
  );
  const [id] = withRole(table.columns, 'gameId');
  const written = readPlayerRows(table, { name, money, date, id }, answers);
  const rows = id ? written : withoutFooter(written, date, table.notes);

  const used = [name, date, ...allColumns(money)];
  const spare = table.columns.filter((column) => !used.includes(column));
  const [title] = withRole(spare, 'game');
  const labels = [
    ...withRole(spare, 'game', 'currency'),
    ...spare.filter(
      ({ role }) => role === null || role === 'date' || role === 'year' || role === 'side',
    ),
  ];
  const games = nightsOf(table, rows, date, answers).flatMap((night) =>
    (id ? byColumn(night.rows, id) : gamesOfNight(night, labels)).map((game) => {
      const under = (column: Column | undefined): Cell =>
        game[0] ? cellAt(game[0].source, column?.index) : '';
      const details = {
        date: night.date,
        name: gameName(under(title)),
        sourceId: textOf(under(id)) || null,
      };
      return tally(game, details, table.notes);
    }),
  );
  if (!money.net)
    table.notes.push(
      ...likelyCauses(
        table,
        spare.filter((column) => column !== money.buyInCount),
        games,
      ),
    );
  return games;
}
