import { isTimeZone } from '@homepoker/core';
import { getCalendars, getLocales } from 'expo-localization';

const [preferred] = getLocales();

export const locale: string = preferred.languageTag;
export const region: string | null = preferred.regionCode;
/** Phones know it; browsers do not. */
export const deviceCurrency: string | null = preferred.currencyCode;

export function deviceTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  // A browser that does not know its zone reports Etc/Unknown, which it cannot format itself.
  return timeZone && isTimeZone(timeZone) ? timeZone : 'UTC';
}
