import { findCurrency, GROUPED_FIGURE, westernFigure } from '@homepoker/core/figures';
import type { Cell } from '../grid/grid.ts';

export type DecimalMark = '.' | ',';

/** A written amount taken apart. */
export interface Figure {
  readonly negative: boolean;
  /** Digits, with their grouping and decimal marks. */
  readonly digits: string;
  readonly exponent: string;
  /** The decimal mark that this form implies: null for 1200, `either` for 1,200. */
  readonly mark: DecimalMark | 'either' | null;
  /** The currency sign or code beside it, if any. */
  readonly unit: string;
}

const LONGEST = 60;
const UNIT = /[a-z]{0,3}\p{Sc}|(?:rs|rp|kr|fr)\.?(?![a-z])|zł|kč|руб\.?|[円元원]|[a-z]{3,}/iu;
const UNIT_WORDS = /^(chips|points|euros?|dollars?|rupees?|pounds?)$/i;
const SHAPE = /^(\(?)([+-]?)(\d[\d., ']*|[.,]\d+)(e[+-]?\d{1,3})?(-?)(\)?)$/i;
const NEARLY_AN_AMOUNT =
  /^[-+(]?(\uFFFD ?-?\d[\d.,]*|\p{Sc}?\d[\d.,]*([k*]|\+[\d.,+]+| ?\uFFFD))\)?$/iu;
const BLANK = /^([-–—−./x]+|n\/?a|null|dnp|absent|away|none)$/i;

/** Empty, or one of the ways that people write "nothing here". */
export function isBlank(cell: Cell): boolean {
  return cell === '' || (typeof cell === 'string' && BLANK.test(cell));
}

function markOf(digits: string): Figure['mark'] | undefined {
  if (/^\d+$/.test(digits)) return null;
  if (GROUPED_FIGURE.test(digits)) {
    const separators = digits.replace(/\d/g, '');
    if (!/[.,]/.test(separators)) return null;
    if (separators.length === 1) return 'either';
    return separators.startsWith('.') ? ',' : '.';
  }
  const [, whole = '', mark] = /^(.*)([.,])\d*$/.exec(digits) ?? [];
  if (mark !== '.' && mark !== ',') return undefined;
  const isSound = /^\d*$/.test(whole) || (GROUPED_FIGURE.test(whole) && !whole.includes(mark));
  return isSound ? mark : undefined;
}

/** Null where the cell is not an amount. */
export function figureOf(cell: Cell): Figure | null {
  if (typeof cell === 'number') {
    const [digits = '', power] = String(Math.abs(cell)).split('e');
    return { negative: cell < 0, digits, exponent: power ? `e${power}` : '', mark: '.', unit: '' };
  }
  if (cell.length > LONGEST) return null;
  const text = westernFigure(cell)
    .replace(/[−–—‐]/g, '-')
    .replace(/^even$/i, '0');
  const [unit = ''] = UNIT.exec(text) ?? [];
  const isUnknownWord =
    /^[a-z]{3,}$/i.test(unit) && !findCurrency(unit.toUpperCase()) && !UNIT_WORDS.test(unit);
  // "20, 20" is a list.
  if (isUnknownWord || /\d[.,] +\d/.test(text)) return null;
  const bare = text
    .replace(unit, ' ')
    .replace(/(?<!\d) +| +(?!\d)/g, '')
    // "20,-" and "500/-" are whole amounts, and "'-20" is a number kept from becoming a formula.
    .replace(/^'|(?<=\d)[.,/]-+$/g, '');
  // The accounting format writes zero as a currency sign and a dash.
  const shape = SHAPE.exec(unit !== '' && bare === '-' ? '0' : bare);
  if (!shape) return null;
  const [, open, sign, digits = '', exponent = '', trailing, close] = shape;
  const mark = markOf(digits);
  if (mark === undefined || Boolean(open) !== Boolean(close) || (sign && trailing)) return null;
  return {
    negative: sign === '-' || Boolean(open || trailing),
    digits,
    exponent,
    mark: exponent && mark === 'either' ? (digits.includes(',') ? ',' : '.') : mark,
    unit,
  };
}

export function isNegative(cell: Cell): boolean {
  const figure = figureOf(cell);
  return figure !== null && figure.negative && /[1-9]/.test(figure.digits);
}

/** Meant as an amount, in a form that is not read: "1.5k", "20+20", or with a garbled sign. */
export function isBadAmount(cell: Cell): boolean {
  return typeof cell === 'string' && cell.length <= LONGEST && NEARLY_AN_AMOUNT.test(cell);
}

export function isAmount(cell: Cell): boolean {
  return (
    typeof cell === 'number' ||
    /^-?\d+(\.\d\d?)?$/.test(cell) ||
    (cell !== '' && figureOf(cell) !== null)
  );
}
