import { westernFigure } from '@homepoker/core/figures';
import type { Cell } from '../grid/grid.ts';
import { calendarWord } from './calendar-words.ts';
import { isAmount } from './figure.ts';

/** A date as written. `open` means that the day and the month may be the other way round. */
export interface WrittenDate {
  readonly year: number | null;
  readonly month: number;
  readonly day: number;
  readonly open: boolean;
}

const LONGEST = 60;
const ISO = /^(\d{4})-(\d\d)-(\d\d)(?:$|T\d)/;
const TIME = /(?:T|\s|,)\s*(?:at\s+)?(?:\d{1,2}:\d\d.*|\d{1,2}\s*[ap]\.?m\.?)$/i;
// Which of a day's games, or where it was: "(2)", "#2", "game 2", "-2", "(at Kim's)".
const REMARK = /(?<=\d)(?:\s*\([^()]*\)|,?\s*(?:#|game\s?)\d|\s-\d)$/i;
const FILLER = /^(st|nd|rd|th|er|of|the|de|del|г|年|月|日|년|월|일)$/i;
const DAY_MS = 86_400_000;
// Spreadsheets count days from the last of 1899. These bounds are 1990 and 2060.
const SERIAL = { least: 32_874, most: 58_440, unixEpoch: 25_569 };

function fullYear(digits: string): number | undefined {
  if (digits.length === 4) return Number(digits);
  return digits.length === 2 ? Number(digits) + (Number(digits) < 70 ? 2000 : 1900) : undefined;
}

function dateOf(
  year: string | null,
  month: string | number,
  day: string,
  open = false,
): WrittenDate | null {
  const fullOrNone = year === null ? null : fullYear(year);
  if (fullOrNone === undefined || day.length > 2 || String(month).length > 2) return null;
  return { year: fullOrNone, month: Number(month), day: Number(day), open };
}

function dateOfNumber(text: string): WrittenDate | null {
  if (/^(19|20)\d{6}$/.test(text)) return dateOf(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  const serial = Number.parseInt(text, 10);
  if (serial < SERIAL.least || serial > SERIAL.most) return null;
  return writtenDate(new Date((serial - SERIAL.unixEpoch) * DAY_MS).toISOString());
}

/** Null where the cell is not a date. Any time of day is dropped. */
export function writtenDate(cell: Cell): WrittenDate | null {
  if (cell === '' || String(cell).length > LONGEST) return null;
  const [, isoYear, isoMonth = '', isoDay = ''] = ISO.exec(String(cell)) ?? [];
  if (isoYear) return dateOf(isoYear, isoMonth, isoDay);
  const text = westernFigure(String(cell)).replace(REMARK, '').replace(TIME, '');
  if (/^\d{5,}([.,]\d+)?$/.test(text)) return dateOfNumber(text);
  if (typeof cell === 'number' || /[^\p{L}\p{M}\d\s.,/'()-]/u.test(text)) return null;

  const numbers = text.match(/\d+/g) ?? [];
  const [first, second, third = null] = numbers;
  if (first === undefined || numbers.length > 3) return null;
  // Ruled out early, since a title such as "Poker 2026" would load every language's months.
  if (second === undefined && first.length > 2) return null;
  const words = (text.match(/[\p{L}\p{M}]+/gu) ?? []).filter((word) => !FILLER.test(word));
  const meanings = words.map(calendarWord);
  if (meanings.includes(undefined)) return null;

  // The last, since "mar" is also Tuesday in several languages.
  const month = meanings.findLast((meaning) => typeof meaning === 'number');
  if (month !== undefined && third === null) {
    if (first.length === 4) return second === undefined ? null : dateOf(first, month, second);
    return dateOf(second ?? null, month, first);
  }
  // In "2 - 23 May 2025" the 2 is no month.
  if (month !== undefined && !/\d[./-]\d+[./-]\d/.test(text)) return null;
  if (second === undefined) return null;
  if (first.length === 4) return third === null ? null : dateOf(first, second, third);
  return /[月월]/.test(text) && third === null
    ? dateOf(null, first, second)
    : dateOf(third, second, first, true);
}

/** Whether a cell is a date even outside a date column, where 46030 and 12.05 would be amounts. */
export function isPlainlyDate(cell: Cell): boolean {
  return !isAmount(cell) && writtenDate(cell) !== null;
}
