import { isExists } from 'date-fns/isExists';
import type { Cell } from '../grid/grid.ts';
import type { Answers } from '../ledger.ts';
import { badCell, quoted, unreadable } from '../problem.ts';
import { type WrittenDate, writtenDate } from './written-date.ts';

type Order = NonNullable<Answers['dates']>;

export interface DateCell {
  readonly cell: Cell;
  readonly row: number;
}

interface Written extends DateCell, WrittenDate {}

const ORDER_NAMES = { dmy: 'day-first', mdy: 'month-first' };
const FIRST_YEAR = 1970;

export function isoDate(year: number, month: number, day: number): string {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

function inOrder({ month, day, open }: WrittenDate, order: Order): [month: number, day: number] {
  return open && order === 'mdy' ? [day, month] : [month, day];
}

function yearOf({ year, cell, row }: Written, answers: Answers): number {
  const known = year ?? answers.year;
  if (known === undefined) throw unreadable(`${quoted(cell)} has no year.`, row, { kind: 'year' });
  return known;
}

/** One date with a day past 12 settles the order for all. */
function findOrder(dates: readonly Written[], separator: string | null, answers: Answers): Order {
  const open = dates.filter((date) => date.open);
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
    isoDate(yearOf(unclear, answers), ...inOrder(unclear, order));
  throw unreadable(
    `the date ${quoted(unclear.cell)} can be read day-first or month-first.`,
    unclear.row,
    {
      kind: 'dates',
      dmy: read('dmy'),
      mdy: read('mdy'),
    },
  );
}

/** The `YYYY-MM-DD` of each distinct cell. The dates of a table are read together. */
export function readDates(
  cells: Iterable<DateCell>,
  separator: string | null,
  answers: Answers,
): Map<Cell, string> {
  const written = new Map<Cell, Written>();
  for (const { cell, row } of cells) {
    if (cell === '' || written.has(cell)) continue;
    const date = writtenDate(cell);
    if (!date) throw badCell(cell, 'is not a date.', row);
    const { year, month, day, open } = date;
    written.set(cell, { year, month, day, open, cell, row });
  }
  const order = findOrder([...written.values()], separator, answers);
  const dates = new Map<Cell, string>();
  for (const date of written.values()) {
    const year = yearOf(date, answers);
    const [month, day] = inOrder(date, order);
    if (year < FIRST_YEAR || !isExists(year, month - 1, day)) {
      const how = date.open && answers.dates ? ` when read ${ORDER_NAMES[order]}` : '';
      throw badCell(date.cell, `is not a date${how}.`, date.row);
    }
    dates.set(date.cell, isoDate(year, month, day));
  }
  return dates;
}
