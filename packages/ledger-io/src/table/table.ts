import type { DateSetting } from '../cells/dates.ts';
import { type Cell, cellAt, columnLetter, type Grid, isFilled, type Row } from '../grid/grid.ts';
import type { ColumnChoice } from '../ledger.ts';
import type { Question } from '../problem.ts';
import type { Role } from './vocabulary.ts';

export type Layout = 'pokerNow' | 'rowPerPlayer' | 'rowPerNight' | 'columnPerNight' | 'unknown';

export interface Column {
  readonly index: number;
  readonly heading: Cell;
  readonly role: Role | null;
}

/** The part of a sheet that holds the results. */
export interface Table {
  readonly grid: Grid;
  readonly layout: Layout;
  /** Titles above the headings. */
  readonly above: readonly Row[];
  readonly header: Row | null;
  /** Without those of any table beside this one. */
  readonly columns: readonly Column[];
  readonly body: readonly Row[];
  /** Where the reader says what it left out. */
  readonly notes: string[];
}

const SAMPLED_ROWS = 200;

export function dateSetting({ grid, above, notes }: Table): DateSetting {
  const titles = [grid.name ?? '', ...above.map(({ cells }) => cells.join(' '))];
  return { separator: grid.separator, titles, notes };
}

export function withRole(columns: readonly Column[], ...roles: Role[]): Column[] {
  return columns.filter(({ role }) => role !== null && roles.includes(role));
}

/** The first filled cells of a column, enough to tell what it holds. */
export function sampleOf(body: readonly Row[], column: number): Cell[] {
  const cells: Cell[] = [];
  for (const row of body) {
    const cell = cellAt(row, column);
    if (isFilled(cell) && cells.push(cell) === SAMPLED_ROWS) break;
  }
  return cells;
}

export function mostly(cells: readonly Cell[], test: (cell: Cell) => boolean): boolean {
  return cells.length > 0 && cells.filter(test).length * 2 >= cells.length;
}

/** How an answer names these columns. */
export function choiceOf(...columns: Column[]): string {
  return columns.map(({ index }) => `column ${columnLetter(index)}`).join('+');
}

export function columnsQuestion({ columns, body }: Table, guess: ColumnChoice): Question {
  const samples = columns.map(({ index, heading }) => ({
    letter: columnLetter(index),
    heading: String(heading),
    example: String(sampleOf(body, index)[0] ?? ''),
  }));
  return { kind: 'columns', columns: samples.filter(({ example }) => example !== ''), guess };
}
