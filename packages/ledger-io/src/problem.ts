import { NO_RESULT } from './grid/grid.ts';
import type { Answers, ColumnChoice } from './ledger.ts';

export interface ColumnSample {
  readonly letter: string;
  readonly heading: string;
  readonly example: string;
}

/** What the host can say to get past a problem. Each kind fills the answer of the same name. */
export type Question =
  | { readonly kind: 'units'; readonly example: number }
  | {
      readonly kind: 'dates';
      readonly dmy: string;
      readonly mdy: string;
      readonly hasYear: boolean;
    }
  | { readonly kind: 'year' }
  | { readonly kind: 'decimal'; readonly example: string }
  | { readonly kind: 'rebuys' }
  | { readonly kind: 'columns'; readonly columns: ColumnSample[]; readonly guess: ColumnChoice }
  | { readonly kind: 'trust'; readonly net: ColumnChoice; readonly inAndOut: ColumnChoice }
  | { readonly kind: 'sheets'; readonly names: readonly string[] };

export interface Problem {
  /** Names the cause, and the row where there is one. */
  readonly message: string;
  readonly question: Question | null;
}

/** Carries a problem out of the reader, which returns it as a value. */
export class Unreadable extends Error {
  readonly question: Question | null;
  /** Answers that may be taken without asking, if one of them alone makes the books balance. */
  readonly trials: readonly Answers[];

  constructor(message: string, question: Question | null, trials: readonly Answers[] = []) {
    super(message);
    this.question = question;
    this.trials = trials;
  }
}

export function unreadable(
  cause: string,
  row?: number,
  question?: Question,
  trials?: readonly Answers[],
): Unreadable {
  const message = row === undefined ? cause : `Row ${row}: ${cause}`;
  return new Unreadable(message, question ?? null, trials);
}

export function attempt<Result>(read: () => Result): Result | Unreadable {
  try {
    return read();
  } catch (error) {
    if (error instanceof Unreadable) return error;
    throw error;
  }
}

export function isProblem(outcome: object): outcome is Problem {
  return 'question' in outcome;
}

const LONGEST_QUOTED = 40;

/** A file's text, made safe to show in a message or on a terminal. */
export function quoted(cell: string | number): string {
  const text = String(cell);
  const short = text.length > LONGEST_QUOTED ? `${text.slice(0, LONGEST_QUOTED)}…` : text;
  return `"${short.replace(/[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu, ' ')}"`;
}

export const NOT_UTF8 = 'is not UTF-8 text. Save the file as "CSV UTF-8" or as .xlsx.';

/** Why a cell cannot be read as what its column holds. */
export function badCell(cell: string | number, fault: string, row: number): Unreadable {
  if (cell === NO_RESULT)
    return unreadable('a formula has no result yet. Open the workbook and save it again.', row);
  return unreadable(`${quoted(cell)} ${String(cell).includes('\uFFFD') ? NOT_UTF8 : fault}`, row);
}
