import { findCurrency, POINTS } from '@homepoker/core/figures';

// $, ¥, kr and Rs each stand for several currencies, so the host is asked.
const SIGNS: Readonly<Record<string, string>> = {
  '€': 'EUR',
  '£': 'GBP',
  '₹': 'INR',
  '₩': 'KRW',
  '₽': 'RUB',
  '₪': 'ILS',
  '₫': 'VND',
  '₱': 'PHP',
  '₺': 'TRY',
  '฿': 'THB',
  '₦': 'NGN',
  '₴': 'UAH',
  US$: 'USD',
  CA$: 'CAD',
  A$: 'AUD',
  AU$: 'AUD',
  NZ$: 'NZD',
  HK$: 'HKD',
  R$: 'BRL',
  ZŁ: 'PLN',
  KČ: 'CZK',
  RP: 'IDR',
  円: 'JPY',
  원: 'KRW',
  POINTS,
};

/** The code that a sign or code can only mean. */
export function currencyOfUnit(unit: string): string | null {
  const key = unit.toUpperCase();
  return SIGNS[key] ?? findCurrency(key)?.code ?? null;
}

export function unitsClash(a: string, b: string): boolean {
  if (a === b || a === '' || b === '') return false;
  const [signA, signB] = [a, b].map((unit) => /\p{Sc}/u.exec(unit)?.[0]);
  if (signA && signB && signA !== signB) return true;
  const [codeA, codeB] = [a, b].map(currencyOfUnit);
  return Boolean(codeA && codeB && codeA !== codeB);
}
