import { type Amount, LIMITS, TOO_LARGE, toAmount } from '@homepoker/core/figures';
import Big from 'big.js';
import { type Cell, cellAt, type Row } from '../grid/grid.ts';
import type { Answers } from '../ledger.ts';
import { badCell, quoted, unreadable } from '../problem.ts';
import { type DecimalMark, figureOf, isBlank } from './figure.ts';

const PLAIN = /^(-?)(\d{1,9})(?:\.(\d\d?))?$/;
const FLOAT_NOISE = new Big('0.001');
const MARKS = { point: '.', comma: ',' } as const;

interface AmountCells {
  readonly rows: readonly Row[];
  readonly columns: readonly number[];
  readonly separator: string | null;
}

/** Reads one table's amounts. A form such as 1.234 is read the way that its other amounts are. */
export class AmountReader {
  /** The currency sign or code beside the last amount read. */
  unit = '';
  /** The first row with a real fraction of a hundredth. */
  roundedAt: number | null = null;
  readonly #cells: AmountCells;
  readonly #answers: Answers;
  #marksInUse: Set<DecimalMark> | undefined;

  constructor(cells: AmountCells, answers: Answers) {
    this.#cells = cells;
    this.#answers = answers;
  }

  /** Null for a blank. */
  read(cell: Cell, row: number): Amount | null {
    this.unit = '';
    if (cell === '') return null;
    const inCents = this.#answers.units === 'cents';
    const plain = PLAIN.exec(String(cell));
    if (plain && !(inCents && plain[3])) {
      return toAmount(
        Number(`${plain[1]}${plain[2]}${inCents ? '' : (plain[3] ?? '').padEnd(2, '0')}`),
      );
    }
    if (isBlank(cell)) return null;
    const figure = figureOf(cell);
    if (!figure) throw badCell(cell, 'is not an amount.', row);
    this.unit = figure.unit;
    const { digits, exponent, mark, negative } = figure;
    const decimalMark = mark === 'either' ? this.#decide(digits, cell, row) : (mark ?? '.');
    const [grouped = '', fraction = ''] = digits.split(decimalMark);
    const whole = grouped.replace(/\D/g, '');
    const isShort = !inCents && !exponent && whole.length < 10 && fraction.length <= 2;
    const size = isShort
      ? Number(whole + fraction.padEnd(2, '0'))
      : this.#round(new Big(`0${whole}.${fraction}0${exponent}`), cell, row);
    return toAmount(negative ? -size : size);
  }

  #round(written: Big, cell: Cell, row: number): number {
    const inCents = this.#answers.units === 'cents';
    const exact = written.times(inCents ? 1 : 100);
    if (exact.gt(LIMITS.amountInUnits * 100)) {
      throw unreadable(`${quoted(cell)} is too large. ${TOO_LARGE.message}`, row);
    }
    const rounded = exact.round(0, Big.roundHalfEven);
    if (exact.minus(rounded).abs().gt(FLOAT_NOISE)) {
      if (inCents) throw badCell(cell, 'is not a whole number of cents.', row);
      this.roundedAt ??= row;
    }
    return rounded.toNumber();
  }

  #decide(digits: string, cell: Cell, row: number): DecimalMark {
    if (this.#answers.decimal) return MARKS[this.#answers.decimal];
    this.#marksInUse ??= this.#findMarks();
    const [only, another] = this.#marksInUse;
    if (only && !another) return only;
    // Money has two decimal places at most, so the grouping usual in this kind of file is grouping.
    const usual = this.#cells.separator === ';' ? ',' : '.';
    if (!only && !digits.includes(usual)) return usual;
    throw unreadable(
      `${quoted(cell)} can be read as thousands or as decimals.`,
      row,
      { kind: 'decimal', example: digits },
      [{ decimal: 'point' }, { decimal: 'comma' }],
    );
  }

  #findMarks(): Set<DecimalMark> {
    const marks = new Set<DecimalMark>();
    for (const row of this.#cells.rows) {
      for (const column of this.#cells.columns) {
        const cell = cellAt(row, column);
        const mark = typeof cell === 'string' && /[.,٫]/.test(cell) && figureOf(cell)?.mark;
        if (mark === '.' || mark === ',') marks.add(mark);
      }
    }
    return marks;
  }
}

/** "60.00", "-8.20". */
export function plainAmount(amount: Amount): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return `${amount < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
