/** Text is trimmed, and empty for a blank. Only a workbook has numbers. */
export type Cell = string | number;

/** Stands for a formula in a workbook that was written by a program and never calculated. */
export const NO_RESULT = '#FORMULA?';

export interface Row {
  /** As a spreadsheet shows it, from 1. */
  readonly number: number;
  readonly cells: readonly Cell[];
}

/** One sheet, without its empty rows. */
export interface Grid {
  /** The tab's name, in a workbook. */
  readonly name: string | null;
  /** What parted the cells, in a text file. */
  readonly separator: string | null;
  readonly rows: readonly Row[];
}

export function cellAt(row: Row, column: number | undefined): Cell {
  return (column === undefined ? undefined : row.cells[column]) ?? '';
}

export function isFilled(cell: Cell): boolean {
  return cell !== '';
}

export function isOneColumn({ rows }: Grid): boolean {
  return rows.every(({ cells }) => cells.filter(isFilled).length === 1);
}

export function columnLetter(column: number): string {
  const last = String.fromCharCode(65 + (column % 26));
  return column < 26 ? last : columnLetter(Math.floor(column / 26) - 1) + last;
}

export function columnOfLetter(letters: string): number {
  return (
    Array.from(letters).reduce((count, letter) => count * 26 + letter.charCodeAt(0) - 64, 0) - 1
  );
}
