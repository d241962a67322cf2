import Big from 'big.js';
import { type Amount, magnitude } from './amount.ts';
import { POINTS } from './currency.ts';

const formatters = new Map<string, Intl.NumberFormat>();

function formatter(currency: string, locale: string, places: number): Intl.NumberFormat {
  const key = `${currency} ${locale} ${places}`;
  let made = formatters.get(key);
  if (!made) {
    made = new Intl.NumberFormat(locale, {
      ...(currency === POINTS ? {} : { style: 'currency', currency }),
      minimumFractionDigits: places,
      maximumFractionDigits: places,
    });
    formatters.set(key, made);
  }
  return made;
}

/** "$20", "$20.50", "−$5". */
export function formatMoney(amount: Amount, currency: string, locale: string): string {
  // Hermes formats only numbers. A double holds every total the limits allow to the hundredth.
  const units = new Big(magnitude(amount)).div(100).toNumber();
  const figure = formatter(currency, locale, amount % 100 === 0 ? 0 : 2).format(units);
  return `${amount < 0 ? '−' : ''}${figure}${currency === POINTS ? '\u00A0pts' : ''}`;
}

/** A result: "+$60", "−$20", "$0". */
export function formatSigned(amount: Amount, currency: string, locale: string): string {
  return `${amount > 0 ? '+' : ''}${formatMoney(amount, currency, locale)}`;
}

export function decimalMark(locale: string): '.' | ',' {
  return formatter(POINTS, locale, 2).format(1).includes(',') ? ',' : '.';
}

/** The amount as it would be typed, to start a field with. */
export function formatForTyping(amount: Amount, locale: string): string {
  return new Big(amount)
    .div(100)
    .toFixed(amount % 100 === 0 ? 0 : 2)
    .replace('.', decimalMark(locale));
}
