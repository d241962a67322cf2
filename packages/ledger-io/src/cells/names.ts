import { nameFault, nameKey, tidyName } from '@homepoker/core/figures';
import type { Cell } from '../grid/grid.ts';
import { badCell, NOT_UTF8, quoted, unreadable } from '../problem.ts';

const MONTH = 'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec';
// What a spreadsheet would take for a formula, a number, a date or a truth value.
const NOT_TAKEN_AS_TEXT = new RegExp(
  `^['=+\\-@#(.,＝＋－＠\\p{Sc}\\p{Nd}]|^(true|false)$|^(${MONTH})[a-z]*[ /-]?\\d`,
  'iu',
);
const DIRECTION_MARKS = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** A leading apostrophe keeps a cell as text in every spreadsheet. */
export function guardText(text: string): string {
  return NOT_TAKEN_AS_TEXT.test(text) ? `'${text}` : text;
}

export function textOf(cell: Cell): string {
  const text = tidyName(String(cell).replace(DIRECTION_MARKS, ''));
  return text.startsWith("'") && NOT_TAKEN_AS_TEXT.test(text.slice(1)) ? text.slice(1) : text;
}

export function isSpreadsheetError(cell: Cell): boolean {
  return typeof cell === 'string' && /^#([A-Z/0]+[!?]|N\/A)$/.test(cell);
}

/** Equal for two spellings of one name in a file. */
export function spellingKey(name: string): string {
  return nameKey(name.normalize('NFKC'));
}

/** Reads names, and gives every spelling of one the form that came first. */
export class NameReader {
  readonly #byCell = new Map<Cell, string>();
  readonly #byKey = new Map<string, string>();

  has(cell: Cell): boolean {
    return this.#byKey.has(spellingKey(textOf(cell)));
  }

  read(cell: Cell, row: number): string {
    const known = this.#byCell.get(cell);
    if (known !== undefined) return known;
    const text = textOf(cell);
    if (text.includes('\uFFFD')) throw badCell(cell, NOT_UTF8, row);
    if (isSpreadsheetError(cell)) throw badCell(cell, 'is a spreadsheet error, not a name.', row);
    const fault = nameFault(text);
    if (fault) throw unreadable(`${quoted(cell)} cannot be a name. ${fault.message}`, row);
    const key = spellingKey(text);
    const name = this.#byKey.get(key) ?? text;
    this.#byKey.set(key, name);
    this.#byCell.set(cell, name);
    return name;
  }
}
