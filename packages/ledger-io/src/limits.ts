import { type Unreadable, unreadable } from './problem.ts';

export const IMPORT_LIMITS = {
  bytes: 5_000_000,
  rows: 50_000,
  columns: 2_000,
  unpackedBytes: 50_000_000,
} as const;

/** Titles, headings and totals come on top of the rows of results. */
export const MOST_FILLED_ROWS = IMPORT_LIMITS.rows + 100;
/** Counting the empty ones between them. */
export const MOST_ROWS = IMPORT_LIMITS.rows * 4;

export const TOO_MANY_BYTES = 'An import can be at most 5 MB.';

export function tooManyRows(): Unreadable {
  return unreadable('An import can have at most 50,000 rows. Split the file.');
}

export function tooManyColumns(row?: number): Unreadable {
  return unreadable('A sheet can have at most 2,000 columns.', row);
}
