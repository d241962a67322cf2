import Big from 'big.js';
import { LIMITS } from '../limits.ts';
import { type Refusal, refuse } from '../refusal.ts';
import { type Amount, toAmount } from './amount.ts';
import { amountFault, NEGATIVE, TOO_LARGE } from './check.ts';
import { isWrittenInThousandths, smallestUnit } from './currency.ts';
import { decimalMark } from './format.ts';
import { readSign } from './signs.ts';

const LONGEST_TYPED = 60;
// The dot in "Rs.500" belongs to the sign.
const SIGNED_FIGURE = /^\+?(\D*?)((?:(?<![\p{L}\p{M}])[.,])?\d[\d., ']*)(\D*)$/u;
// "500/-" and "20,–" say that nothing follows the whole units.
const NO_DECIMALS = /(?:\/|(?<=\d[.,]))[-–—=]{1,2}(?=\D*$)/;
// Thousands, or the lakh and crore grouping, with one separator throughout.
export const GROUPED_FIGURE = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/** Unicode keeps each script's digits in a row, from 0 to 9. */
function westernDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(code - before - 1))) before += 1;
  return String(before % 10);
}

/** With the digits, spaces and marks of any keyboard turned into ASCII ones. */
export function westernFigure(typed: string): string {
  if (!/[^ -~£¥€₹]/.test(typed)) return typed.trim();
  return typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, westernDigit)
    .replace(/[’٬]/g, "'")
    .replace(/[٫。]/g, '.')
    .replace(/،/g, ',')
    .trim();
}

function notANumber(currency: string, locale: string): Refusal {
  const example = smallestUnit(currency) === 1 ? `20 or 12${decimalMark(locale)}50` : '500';
  return refuse('invalid', `Enter a number, such as ${example}.`);
}

/** The digits and their marks, without the currency's sign. */
function bareFigure(typed: string, currency: string, locale: string): string | Refusal {
  const text = westernFigure(typed).replace(NO_DECIMALS, '');
  if (text === '') return refuse('invalid', 'Enter an amount.');
  if (/^\D*[-−–(]/.test(text)) return NEGATIVE;
  const [, before = '', figure, after = ''] = SIGNED_FIGURE.exec(text) ?? [];
  const signs = [before, after].map((sign) => readSign(sign, currency, locale));
  if (figure === undefined || signs.includes('unknown')) return notANumber(currency, locale);
  return signs.includes('foreign')
    ? refuse('invalid', `That is another currency. This game is in ${currency}.`)
    : figure.trim();
}

function tooManyPlaces(figure: string): Refusal {
  const advice = GROUPED_FIGURE.test(figure)
    ? ` If you mean ${figure.replace(/\D/g, '')}, type only the digits.`
    : '';
  return refuse('invalid', `Use at most two decimal places.${advice}`);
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
  const figure = bareFigure(typed, currency, locale);
  if (typeof figure !== 'string') return figure;

  const markAt = decimalMarkAt(figure, locale);
  const whole = figure.slice(0, markAt);
  const decimals = figure.slice(markAt + 1);
  const mark = figure.charAt(markAt);
  const wholeIsSound =
    /^\d*$/.test(whole) || (GROUPED_FIGURE.test(whole) && !(mark && whole.includes(mark)));
  if (!wholeIsSound || !/^\d*$/.test(decimals)) return notANumber(currency, locale);
  const hasSpareZero = /^\d\d0$/.test(decimals) && isWrittenInThousandths(currency);
  if (decimals.length > 2 && !hasSpareZero) return tooManyPlaces(figure);

  const units = new Big(`0${whole.replace(/\D/g, '')}.${decimals}0`);
  if (units.gt(LIMITS.amountInUnits)) return TOO_LARGE;
  const amount = toAmount(units.times(100).toNumber());
  return amountFault(amount, currency) ?? amount;
}
