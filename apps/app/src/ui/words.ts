import { locale } from '@/platform/locale';

const numbers = new Intl.NumberFormat(locale);

export function count(number: number, one: string, many = `${one}s`): string {
  return `${numbers.format(number)} ${number === 1 ? one : many}`;
}

/** Joins the parts of a detail line, leaving out the empty ones. */
export function dotted(...parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
