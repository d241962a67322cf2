import Big from 'big.js';
import { LIMITS } from '../limits.ts';
import { type Refusal, refuse } from '../refusal.ts';
import { type Amount, toAmount } from './amount.ts';
import { amountFault, NEGATIVE, TOO_LARGE } from './check.ts';
import { POINTS } from './currency.ts';
import { decimalMark } from './format.ts';

const NOT_A_NUMBER = refuse('invalid', 'Enter a number, such as 20 or 12.50.');
const LONGEST_TYPED = 60;
// Arabic, Persian, Devanagari, Bengali and Thai keyboards type their own digits.
const OTHER_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
// Thousands, or the lakh and crore grouping, with one separator throughout.
export const GROUPED_FIGURE = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function westernDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  const zero = OTHER_ZEROS.find((start) => code >= start && code <= start + 9);
  return zero === undefined ? digit : String(code - zero);
}

/** With the digits, spaces and marks of any keyboard turned into ASCII ones. */
export function westernFigure(typed: string): string {
  if (!/[^ -~£¥€₹]/.test(typed)) return typed.trim();
  return typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, westernDigit)
    .replace(/[’٬]/g, "'")
    .replace('٫', '.')
    .trim();
}

function bareFigure(typed: string, currency: string): string {
  const word = currency === POINTS ? 'pts|points' : `${currency}|rs\\.?|rp|kr\\.?|zł`;
  const sign = `(?:[a-z]{0,2}\\p{Sc}|${word})`;
  return westernFigure(typed).replace(new RegExp(`^\\+?${sign}?\\s*|\\s*${sign}$`, 'giu'), '');
}

/** Where the decimals start, or the figure's length if it has none. */
function decimalMarkAt(figure: string, locale: string): number {
  const last = Math.max(figure.lastIndexOf('.'), figure.lastIndexOf(','));
  if (last < 0) return figure.length;
  if (!GROUPED_FIGURE.test(figure)) return last;
  const mark = figure.charAt(last);
  const readsTwoWays = figure.indexOf(mark) === last;
  return readsTwoWays && mark === decimalMark(locale) ? last : figure.length;
}

/** Reads an amount as people type it. The locale decides only a form that reads two ways. */
export function parseAmount(typed: string, currency: string, locale: string): Amount | Refusal {
  if (typed.length > LONGEST_TYPED) return TOO_LARGE;
  const figure = bareFigure(typed, currency);
  if (figure === '') return refuse('invalid', 'Enter an amount.');
  if (/^[-−–(]/.test(figure)) return NEGATIVE;

  const markAt = decimalMarkAt(figure, locale);
  const whole = figure.slice(0, markAt);
  const decimals = figure.slice(markAt + 1);
  const mark = figure.charAt(markAt);
  const wholeIsSound =
    /^\d*$/.test(whole) || (GROUPED_FIGURE.test(whole) && !(mark && whole.includes(mark)));
  if (!wholeIsSound || !/^\d*$/.test(decimals) || whole + decimals === '') return NOT_A_NUMBER;
  if (decimals.length > 2) return refuse('invalid', 'Use at most two decimal places.');

  const units = new Big(`0${whole.replace(/\D/g, '')}.${decimals}0`);
  if (units.gt(LIMITS.amountInUnits)) return TOO_LARGE;
  const amount = toAmount(units.times(100).toNumber());
  return amountFault(amount, currency) ?? amount;
}
