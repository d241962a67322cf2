import { ZERO } from './amount.ts';
import { findCurrency, POINTS } from './currency.ts';
import { formatMoney } from './format.ts';

/** What people write beside a figure, besides the currency's code and English name. */
const WRITTEN_SIGNS: Readonly<Partial<Record<string, string>>> = {
  USD: '$ us$',
  EUR: '€',
  GBP: '£',
  INR: '₹ rs रु रू',
  JPY: '¥ jp¥ 円',
  CNY: '¥ cn¥ 元 rmb',
  KRW: '₩ 원',
  CHF: 'fr sfr',
  CZK: 'kč kc',
  DKK: 'kr',
  HUF: 'ft',
  IDR: 'rp',
  ISK: 'kr',
  LKR: 'rs',
  MUR: 'rs',
  MYR: 'rm',
  NOK: 'kr',
  NPR: 'rs रु रू',
  PKR: 'rs',
  PLN: 'zł zl',
  RON: 'lei',
  RUB: '₽ р руб',
  SEK: 'kr',
  TRY: '₺ tl',
  UAH: '₴ грн',
  ZAR: 'r',
};

// A cent sign is left out, since 50¢ is not 50.
const ANY_SIGN = /^[a-z]{0,2}(?!¢)\p{Sc}$/u;

function signKey(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\s.\p{Cf}\p{Nd}]/gu, '')
    .toLowerCase();
}

/** Whether the text beside a figure stands for this currency, for another, or for neither. */
export function readSign(
  text: string,
  currency: string,
  locale: string,
): 'own' | 'foreign' | 'unknown' {
  const key = signKey(text);
  if (key === '') return 'own';
  const written = WRITTEN_SIGNS[currency]?.split(' ');
  const name = currency === POINTS ? 'point' : (findCurrency(currency)?.name ?? '');
  const own = [
    currency,
    formatMoney(ZERO, currency, locale),
    ...name.split(' ').flatMap((word) => [word, `${word}s`]),
    ...(written ?? []),
  ];
  if (own.some((sign) => signKey(sign) === key)) return 'own';
  if (ANY_SIGN.test(key)) return written ? 'foreign' : 'own';
  return findCurrency(key.toUpperCase()) ? 'foreign' : 'unknown';
}
