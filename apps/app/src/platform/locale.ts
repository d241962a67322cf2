import { getCalendars, getLocales } from 'expo-localization';

const [preferred] = getLocales();

export const locale: string = preferred.languageTag;
export const region: string | null = preferred.regionCode;
/** Phones know it; browsers do not. */
export const deviceCurrency: string | null = preferred.currencyCode;

export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
