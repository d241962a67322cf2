import { chipsFault, isRefusal, parseAmount, POINTS, type Refusal, refuse } from '@homepoker/core';
import { locale } from '@/platform/locale';

/** Chips, minutes or a percentage, typed in any way that an amount can be. */
function readNumber(typed: string): number | Refusal {
  const figure = typed.replace('%', '');
  if (figure.trim() === '') return refuse('invalid', 'Enter a number.');
  const hundredths = parseAmount(figure, POINTS, locale);
  return isRefusal(hundredths) ? hundredths : hundredths / 100;
}

/** NaN until it can be read. */
export function numberIn(typed: string): number {
  const number = readNumber(typed);
  return isRefusal(number) ? Number.NaN : number;
}

export function numberFault(
  typed: string,
  check: (number: number) => Refusal | null,
): Refusal | null {
  const number = readNumber(typed);
  return isRefusal(number) ? number : check(number);
}

export function stackFault(typed: string): Refusal | null {
  return numberFault(typed, (chips) => chipsFault('A stack', chips));
}
