import { calendarWord } from '../cells/calendar-words.ts';
import { isAmount } from '../cells/figure.ts';
import { isPlainlyDate, writtenDate } from '../cells/written-date.ts';
import { type Column, withRole } from './table.ts';
import { isGameLabel } from './vocabulary.ts';

const FEWEST_MONTHS = 3;

function countsUp(numbers: readonly unknown[]): boolean {
  return numbers.every((number, at) => at === 0 || Number(number) === Number(numbers[at - 1]) + 1);
}

/** The columns that are each headed by a night: its date, "Game 3", or beside "Name", 3 or May. */
export function nightColumns(columns: readonly Column[]): Column[] {
  const plain = columns.filter(({ heading }) => isPlainlyDate(heading) || isGameLabel(heading));
  if (plain.length > 0 || withRole(columns, 'name').length === 0) return plain;

  const figures = columns.filter(({ heading }) => isAmount(heading));
  const numbers = figures.map(({ heading }) => heading);
  if (figures.length > 1 && (countsUp(numbers) || numbers.every(writtenDate))) return figures;

  const unknown = columns.filter(({ heading, role }) => heading !== '' && role === null);
  if (unknown.length < FEWEST_MONTHS || withRole(columns, 'in', 'out').length > 0) return [];
  const months = unknown.filter(({ heading }) => typeof calendarWord(String(heading)) === 'number');
  return months.length >= FEWEST_MONTHS ? months : [];
}
