import { isExists } from 'date-fns/isExists';
import type { Cell } from '../grid/grid.ts';
import type { Answers } from '../ledger.ts';
import { badCell, quoted, unreadable } from '../problem.ts';
import { type WrittenDate, writtenDate } from './written-date.ts';
import { yearInTitles, yearsOf } from './years.ts';

type Order = NonNullable<Answers['dates']>;

export interface DateCell {
  readonly cell: Cell;
  readonly row: number;
}

/** What a sheet says about its dates, outside them. */
export interface DateSetting {
  readonly separator: string | null;
  /** The tab's name and the lines above the headings. */
  readonly titles: readonly string[];
  readonly notes: string[];
}

interface Written extends DateCell, WrittenDate {}

const ORDER_NAMES = { dmy: 'day-first', mdy: 'month-first' };
const FIRST_YEAR = 1970;
const A_LEAP_YEAR = 2000;

export function isoDate(year: number, month: number, day: number): string {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

function inOrder({ month, day, open }: WrittenDate, order: Order): [month: number, day: number] {
  return open && order === 'mdy' ? [day, month] : [month, day];
}

/** 24-05-16, 24-05-23 and 24-05-30 are weeks apart, not years. */
function checkYearIsLast(open: readonly Written[]): void {
  const short = open.filter(({ cell }) => /^\d\d([./-])\d\d\1[0-3]\d(?!\d)/.test(String(cell)));
  const firsts = new Set(short.map(({ day }) => day));
  const lasts = new Set(short.map(({ year }) => year ?? 0));
  const [first] = short;
  const isSpread = Math.max(...lasts) - Math.min(...lasts) > lasts.size;
  if (first && first.day > 12 && isSpread && firsts.size < lasts.size)
    throw badCell(
      first.cell,
      'may start or end with its year. Write the years in full.',
      first.row,
    );
}

/** One date with a day past 12 settles the order for all. */
function findOrder(dates: readonly Written[], separator: string | null, answers: Answers): Order {
  const open = dates.filter((date) => date.open);
  checkYearIsLast(open);
  const dayFirst = open.find(({ day, month }) => day > 12 && month <= 12);
  const monthFirst = open.find(({ day, month }) => month > 12 && day <= 12);
  if (dayFirst && monthFirst) {
    const other = `${quoted(dayFirst.cell)} in row ${dayFirst.row} is day-first`;
    throw badCell(
      monthFirst.cell,
      `is month-first, but ${other}. Write them one way.`,
      monthFirst.row,
    );
  }
  if (answers.dates) return answers.dates;
  if (dayFirst || monthFirst) return dayFirst ? 'dmy' : 'mdy';
  const unclear = open.find(({ day, month }) => day !== month && day <= 12);
  // Wherever spreadsheets write semicolons and dotted dates, the day comes first.
  if (!unclear || (separator === ';' && String(unclear.cell).includes('.'))) return 'dmy';
  const read = (order: Order): string =>
    isoDate(unclear.year ?? answers.year ?? A_LEAP_YEAR, ...inOrder(unclear, order));
  throw unreadable(
    `the date ${quoted(unclear.cell)} can be read day-first or month-first.`,
    unclear.row,
    {
      kind: 'dates',
      hasYear: unclear.year !== null,
      dmy: read('dmy'),
      mdy: read('mdy'),
    },
  );
}

/** The `YYYY-MM-DD` of each distinct cell. The dates of a table are read together. */
export function readDates(
  cells: Iterable<DateCell>,
  { separator, titles, notes }: DateSetting,
  answers: Answers,
): Map<Cell, string> {
  const written = new Map<Cell, Written>();
  const yearless: Written[] = [];
  for (const { cell, row } of cells) {
    if (cell === '') continue;
    let date = written.get(cell);
    if (!date) {
      const parts = writtenDate(cell);
      if (!parts) throw badCell(cell, 'is not a date.', row);
      const { year, month, day, open } = parts;
      written.set(cell, (date = { year, month, day, open, cell, row }));
    }
    if (date.year === null && yearless.at(-1)?.cell !== cell) yearless.push({ ...date, row });
  }
  const order = findOrder([...written.values()], separator, answers);
  const years = yearsOf(
    yearless.map((date) => {
      const [month, day] = inOrder(date, order);
      return { ...date, month, day };
    }),
    { answered: answers.year, inTitles: yearInTitles(titles) },
    notes,
  );
  const dates = new Map<Cell, string>();
  for (const date of written.values()) {
    const year = date.year ?? years.get(date.cell) ?? 0;
    const [month, day] = inOrder(date, order);
    if (year < FIRST_YEAR || !isExists(year, month - 1, day)) {
      const how = date.open && answers.dates ? ` when read ${ORDER_NAMES[order]}` : '';
      throw badCell(date.cell, `is not a date${how}.`, date.row);
    }
    dates.set(date.cell, isoDate(year, month, day));
  }
  return dates;
}
