import { groupBy } from '@homepoker/core/figures';
import { isAmount } from '../cells/figure.ts';
import { isPlainlyDate } from '../cells/written-date.ts';
import { cellAt, columnLetter, type Grid, isFilled, type Row } from '../grid/grid.ts';
import type { ColumnChoice } from '../ledger.ts';
import { IMPORT_LIMITS, tooManyRows } from '../limits.ts';
import { quoted, unreadable } from '../problem.ts';
import { nightColumns } from './night-columns.ts';
import { type Column, type Layout, type Table, withRole } from './table.ts';
import { headingKey, isTotalLabel, repeatsResults, roleOf } from './vocabulary.ts';

const ROWS_SEARCHED = 60;
const HAND_LOG =
  'This is a PokerNow hand log, not its ledger. In PokerNow, open the Ledger and download that.';

interface Candidate {
  readonly at: number;
  readonly layout: Layout;
  readonly columns: Column[];
  readonly isDated: boolean;
}

function columnsOf(header: Row | null, width: number): Column[] {
  return Array.from({ length: width }, (_, index) => {
    const heading = header ? cellAt(header, index) : '';
    return { index, heading, role: roleOf(heading) };
  });
}

/** Tables side by side: "Name" again, or a gap and then names, dates or a heading again. */
function blocksOf(columns: readonly Column[]): Column[][] {
  const blocks: Column[][] = [];
  let block: Column[] = [];
  for (const column of columns) {
    const { heading, role, index } = column;
    const isNamesAgain =
      role === 'name' && block.some((other) => headingKey(other.heading) === headingKey(heading));
    if (isFilled(heading) && (isNamesAgain || columns[index - 1]?.heading === '')) {
      const headed = block.filter((other) => isFilled(other.heading));
      const isWhole =
        (headed.length >= 2 && withRole(headed, 'name').length > 0) ||
        headed.filter((other) => other.role === null).length >= 2;
      const isRepeat = role === null && headed.some((other) => other.heading === heading);
      const next = withRole(columns.slice(index, index + 2), 'name', 'date');
      const startsTable = next.length > 0 && isFilled(columns[index + 1]?.heading ?? '');
      if (isWhole && (isRepeat || startsTable)) {
        blocks.push(block);
        block = [];
      }
    }
    block.push(column);
  }
  return [...blocks, block];
}

/** Dates above such a row are a title, such as a season's first and last day. */
function isOwnHeader(row: Row | undefined): boolean {
  if (!row || repeatsResults(row.cells) || row.cells.some(isPlainlyDate)) return false;
  const roles = row.cells.map(roleOf);
  const hasResults = roles.includes('net') || roles.includes('out');
  return roles.includes('date') || (roles.includes('name') && hasResults);
}

/** The row that shows what lies under a row of headings: not their totals, or a night never played. */
function rowBelow(rows: readonly Row[], at: number): Row | undefined {
  return rows.slice(at + 1).find(({ cells }, step, later) => {
    const [first = '', second] = cells.filter(isFilled);
    const isInDates = isPlainlyDate(later[step + 1]?.cells[cells.indexOf(first)] ?? '');
    return !(isInDates && (isTotalLabel(first) || (second === undefined && isPlainlyDate(first))));
  });
}

/** Whether a lone date heads figures, with names beside them under an empty corner. */
function isOverNets(
  columns: readonly Column[],
  [night]: readonly Column[],
  next: Row | undefined,
): boolean {
  if (!night || !next || columns[night.index - 1]?.heading !== '') return false;
  const [name, net] = [cellAt(next, night.index - 1), cellAt(next, night.index)];
  const isOnlyHeading = columns.every(
    (column) => column === night || column.heading === '' || column.role === 'total',
  );
  const hasOtherFigures = columns.some(
    ({ heading, index }) => heading === '' && isAmount(cellAt(next, index)),
  );
  return (
    isOnlyHeading &&
    !hasOtherFigures &&
    isFilled(name) &&
    roleOf(name) === null &&
    (net === '' || isAmount(net))
  );
}

function layoutOf(
  columns: readonly Column[],
  next: Row | undefined,
): Omit<Candidate, 'at' | 'columns'> | null {
  const headings = columns.map(({ heading }) => heading).filter(isFilled);
  const below = columns.map(({ index }) => (next ? cellAt(next, index) : ''));
  const keys = headings.map(headingKey);
  if (
    keys.includes('playernickname') ||
    (keys.includes('playerid') && keys.includes('sessionstartat'))
  ) {
    return { layout: 'pokerNow', isDated: true };
  }
  const [name] = withRole(columns, 'name');
  const hasDateHeading = withRole(columns, 'date').length > 0;
  const isDated = hasDateHeading || below.some(isPlainlyDate);
  const nights = nightColumns(columns);
  const hasAmounts = withRole(columns, 'in', 'totalIn', 'out', 'net').length > 0;
  // With dates along it, "Date" in the corner heads the row.
  const hasDateColumn = withRole(columns, 'date').some(({ index }) =>
    isPlainlyDate(next ? cellAt(next, index) : ''),
  );
  const isSoleNight = (name ?? isOverNets(columns, nights, next)) && !hasDateHeading && !hasAmounts;
  if (!hasDateColumn && nights.length >= (isSoleNight ? 1 : 2)) {
    const hasFigures = columns.some(
      (column) => isAmount(column.heading) && !nights.includes(column),
    );
    return hasFigures || isOwnHeader(next) ? null : { layout: 'columnPerNight', isDated: true };
  }
  // Names over In and Out: the row below is the one that says what each column holds.
  if (next && repeatsResults(next.cells)) return null;
  // "Players, 6" is a fact above the table. Over a number, "Players" is a head count.
  const nameAt = name ? columns.indexOf(name) : -1;
  const firstName = below[nameAt] ?? '';
  const isOverNames = isFilled(firstName) && !isAmount(firstName) && !isPlainlyDate(firstName);
  const isNameColumn =
    name !== undefined &&
    !isAmount(columns[nameAt + 1]?.heading ?? '') &&
    (isOverNames || withRole(columns, 'out', 'net').length > 0);
  if (isNameColumn && headings.length >= 2) return { layout: 'rowPerPlayer', isDated };
  if (nights.length > 0 || headings.length < 2) return null;
  if (hasDateHeading && headings.length >= 3) return { layout: 'rowPerNight', isDated };
  const isHeader =
    !headings.some(isAmount) && below.filter(isAmount).length >= (hasAmounts ? 1 : 2);
  return isHeader ? { layout: 'rowPerNight', isDated } : null;
}

function candidatesAt(rows: readonly Row[], at: number, width: number): Candidate[] {
  return blocksOf(columnsOf(rows[at] ?? null, width)).flatMap((columns) => {
    const found = layoutOf(columns, rowBelow(rows, at));
    return found ? { at, columns, ...found } : [];
  });
}

function rowWithHeadings(rows: readonly Row[], choice: ColumnChoice): number {
  const wanted = Object.values(choice).map(headingKey);
  const matches = rows.map(
    ({ cells }) =>
      cells.filter((cell) => isFilled(cell) && wanted.includes(headingKey(cell))).length,
  );
  const most = Math.max(...matches);
  return most > 0 ? matches.indexOf(most) : -1;
}

function unknownTable(rows: readonly Row[], named: number, width: number): Candidate {
  const firstFigures = rows.findIndex(
    ({ cells }) => cells.filter(isFilled).length > 1 && cells.some(isAmount),
  );
  const above = rows[firstFigures - 1];
  const isHeaded = above !== undefined && above.cells.filter(isFilled).length > 1;
  const at = named >= 0 ? named : Math.max(firstFigures, 0) - 1;
  const header = named >= 0 || isHeaded ? (rows[at] ?? null) : null;
  return { at, layout: 'unknown', columns: columnsOf(header, width), isDated: false };
}

/** A second "Out" or "Net" is another night's, and nothing says which. */
function checkRepeats(columns: readonly Column[], header: Row | null): void {
  const results = withRole(columns, 'out', 'net');
  const [, again] =
    groupBy(results, ({ heading }) => String(heading)).find((same) => same.length > 1) ?? [];
  if (again) {
    throw unreadable(
      `${quoted(again.heading)} comes again in column ${columnLetter(again.index)}. Put each night's date above its columns.`,
      header?.number,
    );
  }
}

/** Above players' buy-ins and cash-outs, a row of figures is the blinds or the chip values. */
function firstUndated([first, ...later]: readonly Candidate[]): Candidate | undefined {
  if (first?.layout !== 'rowPerNight') return first;
  const hasResults = ({ layout, columns }: Candidate): boolean =>
    layout === 'rowPerPlayer' && withRole(columns, 'in', 'out').length >= 2;
  return later.find(hasResults) ?? first;
}

function signature({ columns }: Candidate): string {
  return columns.map(({ heading }) => headingKey(heading)).join('');
}

/** Finds the headings under any titles. Results with dates are preferred to a leaderboard. */
export function findTable(grid: Grid, choice: ColumnChoice = {}): Table {
  const top = grid.rows.slice(0, ROWS_SEARCHED);
  if (top[0]?.cells.map(headingKey).filter(Boolean).sort().join() === 'at,entry,order') {
    throw unreadable(HAND_LOG);
  }
  const width = Math.max(...top.map(({ cells }) => cells.length));
  const named = rowWithHeadings(top, choice);
  const candidates: Candidate[] = [];
  for (let at = 0; at < top.length && !candidates.some(({ isDated }) => isDated); at += 1) {
    if (named < 0 || at === named) candidates.push(...candidatesAt(top, at, width));
  }
  const found =
    candidates.find(({ isDated }) => isDated) ??
    firstUndated(candidates) ??
    unknownTable(top, named, width);
  const { at, columns, layout } = found;
  const header = columns.some(({ heading }) => isFilled(heading)) ? (top[at] ?? null) : null;
  const body = grid.rows.slice(at + 1);
  if (body.length > IMPORT_LIMITS.rows) throw tooManyRows();

  if (layout === 'rowPerPlayer' && Object.keys(choice).length === 0) checkRepeats(columns, header);

  const notes: string[] = [];
  for (const other of candidates.filter((candidate) => candidate !== found && candidate.at <= at)) {
    const place = `row ${top[other.at]?.number}, column ${columnLetter(other.columns[0]?.index ?? 0)}`;
    if (other.at === at && signature(other) === signature(found)) {
      throw unreadable(
        `another table starts at ${place}. Put each night below the last, or its date above it.`,
        header?.number,
      );
    }
    notes.push(`The table at ${place} was left out.`);
  }
  return { grid, layout, above: top.slice(0, header ? at : at + 1), header, columns, body, notes };
}
