import type { Cell } from '../grid/grid.ts';
import { quoted, unreadable } from '../problem.ts';

/** A date that was written without its year. */
export interface YearlessDate {
  readonly cell: Cell;
  readonly row: number;
  readonly month: number;
  readonly day: number;
}

const HALF_A_YEAR = 6;
const YEARS = /(?<!\p{Sc}|(?:since|est\.?|founded) )\b20[1-4]\d(?:\s?[-–/]\s?\d\d\b)?\b/giu;

/** The one year that a sheet's titles name. A season such as 2024/25 names two. */
export function yearInTitles(titles: readonly string[]): number | undefined {
  const [year, another] = new Set(titles.join('\n').match(YEARS));
  return year?.length === 4 && !another ? Number(year) : undefined;
}

/** For each date, the New Years between it and the first. A list may run either way in time. */
function newYearsPassed(dates: readonly YearlessDate[]): number[] {
  const steps = dates.map(({ month, day }, at) => {
    const before = dates[at - 1] ?? { month, day };
    return {
      months: month - before.month,
      way: Math.sign(month - before.month || day - before.day),
    };
  });
  const isLeap = ({ months }: { months: number }): boolean => Math.abs(months) > HALF_A_YEAR;
  const way = Math.sign(steps.reduce((total, step) => total + (isLeap(step) ? 0 : step.way), 0));
  let passed = 0;
  return steps.map((step) => {
    // With no other steps to go by, the list runs forward.
    if (isLeap(step) && step.way !== (way || 1)) passed -= step.way;
    return passed;
  });
}

/** The year of each date, in the sheet's order. An answer is the year of the first of them. */
export function yearsOf(
  dates: readonly YearlessDate[],
  known: { readonly answered: number | undefined; readonly inTitles: number | undefined },
  notes: string[],
): Map<Cell, number> {
  const years = new Map<Cell, number>();
  const [first] = dates;
  if (!first) return years;
  const passed = newYearsPassed(dates);
  const turn = dates[passed.findIndex((count) => count !== 0)];
  const firstYear = known.answered ?? (turn ? undefined : known.inTitles);
  if (firstYear === undefined)
    throw unreadable(`${quoted(first.cell)} has no year.`, first.row, { kind: 'year' });
  for (const [at, { cell, row }] of dates.entries()) {
    const year = firstYear + (passed[at] ?? 0);
    if ((years.get(cell) ?? year) !== year)
      throw unreadable(`${quoted(cell)} may be in either of two years. Add the years.`, row);
    years.set(cell, year);
  }
  if (known.answered === undefined)
    notes.push(`Dates without a year take the title's, ${firstYear}.`);
  if (turn)
    notes.push(`The dates pass New Year: ${quoted(turn.cell)} is in ${years.get(turn.cell)}.`);
  return years;
}
