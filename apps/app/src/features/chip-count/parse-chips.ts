import {
  chipCountFault,
  isRefusal,
  parseAmount,
  POINTS,
  type Refusal,
  refuse,
} from '@homepoker/core';
import { locale } from '@/platform/locale';

/** A number of chips, grouped in any way that an amount can be. */
export function parseChips(typed: string, least: 0 | 1 = 0): number | Refusal {
  if (typed.trim() === '') return refuse('invalid', 'Enter a number.');
  const hundredths = parseAmount(typed, POINTS, locale);
  if (isRefusal(hundredths)) return hundredths;
  return chipCountFault(hundredths / 100, least) ?? hundredths / 100;
}
