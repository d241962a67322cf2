import { locale } from '@/platform/locale';

const numbers = new Intl.NumberFormat(locale);
const percentages = new Intl.NumberFormat(locale, { style: 'percent' });

export function figure(number: number): string {
  return numbers.format(number);
}

export function signedFigure(number: number): string {
  return `${number > 0 ? '+' : number < 0 ? '−' : ''}${figure(Math.abs(number))}`;
}

export function count(number: number, one: string, many = `${one}s`): string {
  return `${figure(number)} ${number === 1 ? one : many}`;
}

/** Joins the parts of a detail line, leaving out the empty ones. */
export function dotted(...parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function percent(share: number): string {
  return percentages.format(share);
}
