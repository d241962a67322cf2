import { type Amount, magnitude, minus, plus, times, ZERO } from '@homepoker/core/figures';
import { AmountReader, plainAmount } from '../cells/amounts.ts';
import { unitsClash } from '../cells/currency.ts';
import { figureOf, isAmount, isBlank } from '../cells/figure.ts';
import { ticksIn } from '../cells/ticks.ts';
import { cellAt, NO_RESULT, type Row } from '../grid/grid.ts';
import type { Answers } from '../ledger.ts';
import { badCell, quoted, unreadable } from '../problem.ts';
import { isCount, MOST_BUY_INS } from '../table/buy-in-counts.ts';
import type { MoneyColumns } from '../table/money-headings.ts';
import { choiceOf, type Column, sampleOf, type Table } from '../table/table.ts';

/** One player's figures from one row. */
export interface Sitting {
  readonly name: string;
  readonly row: number;
  readonly moneyIn: Amount | null;
  readonly net: Amount;
  /** The currency sign or code beside them. */
  readonly unit: string;
  /** What was left blank, and counted as 0. */
  readonly missing: 'buy-in' | 'cash-out' | 'rebuy amount' | null;
}

const IN_CENTS = /[\s_(]cents\)?$/i;

export function hasFigures(row: Row, columns: readonly Column[]): boolean {
  return columns.some(({ index }) => isAmount(cellAt(row, index)));
}

function ticksUnder(row: Row, columns: readonly Column[]): number {
  return columns.reduce((count, { index }) => count + (ticksIn(cellAt(row, index)) ?? 0), 0);
}

/** Turns the money cells of a row into a net, and checks them against each other. */
export class ResultReader {
  readonly #table: Table;
  readonly #answers: Answers;
  readonly #amounts: AmountReader;
  readonly #negatedColumns = new Map<Column, boolean>();
  readonly #keepsBuyIns = new Map<MoneyColumns, boolean>();
  #rebuyMeaning: Answers['rebuys'];
  #rebuysCouldCount: boolean | undefined;
  #unit = '';

  constructor(table: Table, columns: readonly Column[], answers: Answers) {
    this.#table = table;
    this.#rebuyMeaning = answers.rebuys;
    const cells = {
      rows: table.body,
      columns: columns.map(({ index }) => index),
      separator: table.grid.separator,
    };
    const inCents = columns.some(({ heading }) => IN_CENTS.test(String(heading)));
    this.#answers = inCents ? { units: 'cents', ...answers } : answers;
    this.#amounts = new AmountReader(cells, this.#answers);
  }

  /** Null where every cell is blank. */
  read(row: Row, money: MoneyColumns, name: string): Sitting | null {
    this.#unit = '';
    const moneyIn = this.#moneyIn(row, money);
    const blankOut =
      this.#table.layout === 'pokerNow' && money.out.length > 0 && moneyIn !== null ? ZERO : null;
    const moneyOut = this.#total(row, money.out) ?? blankOut;
    const canWorkOut =
      money.in.length > 0 && money.out.length > 0 && cellAt(row, money.net?.index) === NO_RESULT;
    const stated = money.net && !canWorkOut ? this.#amount(row, money.net) : null;
    if (moneyIn === null && moneyOut === null && (stated === null || this.#isAbsent(stated, money)))
      return null;

    const worked = minus(moneyOut ?? ZERO, moneyIn ?? ZERO);
    const missing = moneyIn === null ? 'buy-in' : moneyOut === null ? 'cash-out' : null;
    const disagrees = stated !== null && missing === null && stated !== worked;
    if (disagrees && money.net && !this.#isEscrow(row, money, stated - worked)) {
      const { in: _in, out: _out, net: _net, ...others } = this.#answers.columns ?? {};
      throw unreadable(
        `the net of ${this.#shown(stated)} disagrees with the row's other columns, which give ${this.#shown(worked)}.`,
        row.number,
        {
          kind: 'trust',
          net: { ...others, net: choiceOf(money.net) },
          inAndOut: { ...others, in: choiceOf(...money.in), out: choiceOf(...money.out) },
        },
      );
    }
    const net = stated ?? worked;
    return {
      name,
      row: row.number,
      moneyIn: moneyIn !== null && moneyIn + net >= 0 ? moneyIn : null,
      net,
      unit: this.#unit,
      missing: stated === null ? (missing ?? this.#unpricedTick(row, money)) : null,
    };
  }

  /** Call once every row is read. */
  noteRounding(): void {
    const row = this.#amounts.roundedAt;
    if (row !== null)
      this.#table.notes.push(`Amounts with more than two decimals were rounded, as in row ${row}.`);
  }

  /** A formula for the net shows 0 beside the blanks of someone who did not play. */
  #isAbsent(stated: Amount, money: MoneyColumns): boolean {
    if (stated !== 0 || money.out.length === 0) return false;
    const isKept =
      this.#keepsBuyIns.get(money) ?? this.#table.body.some((row) => hasFigures(row, money.in));
    this.#keepsBuyIns.set(money, isKept);
    return isKept;
  }

  /** Among amounts, an "x" counts as nothing, which may be why a game does not balance. */
  #unpricedTick(row: Row, money: MoneyColumns): Sitting['missing'] {
    const hasTick =
      (money.in.length > 1 && ticksUnder(row, money.in) > 0) ||
      (this.#rebuyMeaning === 'amounts' && ticksUnder(row, money.rebuys) > 0);
    return hasTick ? 'rebuy amount' : null;
  }

  #isEscrow(row: Row, { escrow }: MoneyColumns, difference: number): boolean {
    return escrow !== undefined && this.#amount(row, escrow) === difference;
  }

  #shown(amount: Amount): string {
    return this.#answers.units === 'cents'
      ? String(amount)
      : plainAmount(amount).replace('.00', '');
  }

  #amount(row: Row, { index }: Column): Amount | null {
    const amount = this.#amounts.read(cellAt(row, index), row.number);
    const { unit } = this.#amounts;
    if (unitsClash(this.#unit, unit))
      throw unreadable(`the amounts mix ${this.#unit} and ${unit}.`, row.number);
    this.#unit ||= unit;
    return amount;
  }

  #total(row: Row, columns: readonly Column[]): Amount | null {
    let total: Amount | null = null;
    for (const column of columns) {
      const amount = this.#amount(row, column);
      if (amount === null) continue;
      if (amount < 0 && (column.role === 'out' || !this.#isNegated(column))) {
        const cell = quoted(cellAt(row, column.index));
        throw unreadable(`a buy-in or cash-out cannot be negative, and ${cell} is.`, row.number);
      }
      total = plus(total ?? ZERO, magnitude(amount));
    }
    return total;
  }

  /** Some hosts write every buy-in with a minus. */
  #isNegated(column: Column): boolean {
    const isNegated =
      this.#negatedColumns.get(column) ??
      this.#table.body.every((row) => {
        const figure = figureOf(cellAt(row, column.index));
        return !figure || figure.negative || !/[1-9]/.test(figure.digits);
      });
    this.#negatedColumns.set(column, isNegated);
    return isNegated;
  }

  #moneyIn(row: Row, money: MoneyColumns): Amount | null {
    const first = this.#total(row, money.in);
    if (money.buyInCount && first !== null) return this.#timesCount(row, first, money.buyInCount);
    if (money.in.length === 0 || money.rebuys.length === 0) return first;
    const written = money.rebuys.filter(({ index }) => ticksIn(cellAt(row, index)) === null);
    const rebuys = this.#total(row, written) ?? ZERO;
    const ticks = ticksUnder(row, money.rebuys);
    if (rebuys === 0 && (ticks === 0 || first === null)) return first;
    // Beside a net alone, the books cannot say what the rebuys mean, and the result is known.
    if (!this.#rebuyMeaning && money.out.length === 0 && this.#couldCount(money)) return null;
    this.#rebuyMeaning ??= this.#findRebuyMeaning(row, money);
    if (this.#rebuyMeaning === 'included') return first;
    if (this.#rebuyMeaning === 'amounts') return plus(first ?? ZERO, rebuys);
    const count = ticks + (this.#answers.units === 'cents' ? rebuys : rebuys / 100);
    if (!Number.isInteger(count) || count > MOST_BUY_INS || first === null) {
      throw unreadable('the rebuys are not a count of buy-ins.', row.number);
    }
    return times(first, count + 1);
  }

  #timesCount(row: Row, price: Amount, { index }: Column): Amount | null {
    const cell = cellAt(row, index);
    if (isBlank(cell)) return null;
    if (!isCount(cell)) throw badCell(cell, 'is not a count of buy-ins.', row.number);
    return times(price, Number(cell));
  }

  #couldCount({ rebuys }: MoneyColumns): boolean {
    return (this.#rebuysCouldCount ??= rebuys
      .flatMap(({ index }) => sampleOf(this.#table.body, index))
      .every((cell) => !isAmount(cell) || isCount(cell)));
  }

  #findRebuyMeaning(row: Row, money: MoneyColumns): 'amounts' {
    if (!this.#couldCount(money)) return 'amounts';
    if (!this.#table.body.some((each) => hasFigures(each, money.rebuys))) {
      throw unreadable(
        'a tick under the rebuys can count as one more buy-in, or add nothing.',
        row.number,
        { kind: 'rebuys' },
        [{ rebuys: 'counts' }, { rebuys: 'included' }],
      );
    }
    throw unreadable(
      'the rebuys can be read as amounts or as a count of buy-ins.',
      row.number,
      { kind: 'rebuys' },
      [{ rebuys: 'amounts' }, { rebuys: 'counts' }, { rebuys: 'included' }],
    );
  }
}
