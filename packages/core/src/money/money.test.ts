import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  formatForTyping,
  formatMoney,
  formatSigned,
  parseAmount,
  smallestUnit,
  split,
  sum,
  toAmount,
} from '../index.ts';
import { SEED, units } from '../testing/index.ts';

describe('split', () => {
  test.each([
    [100, [1, 1, 1], 'USD', [33.34, 33.33, 33.33]],
    [500, [1, 1, 1], 'JPY', [167, 167, 166]],
    [100.01, [50, 30, 20], 'USD', [50.01, 30, 20]],
    [100, ['52.4', '32.3', '15.3'], 'USD', [52.4, 32.3, 15.3]],
    [-0.05, [1, 1], 'USD', [-0.03, -0.02]],
  ])('%s by %j in %s', (total, weights, currency, parts) => {
    expect(split(units(total), weights, smallestUnit(currency))).toEqual(parts.map(units));
  });

  test('parts add up, and each is within one step of its exact share', async () => {
    const weights = fc.array(fc.integer({ min: 1, max: 1e6 }), { minLength: 1, maxLength: 12 });
    await fc.assert(
      fc.property(fc.integer({ min: -1e9, max: 1e9 }), weights, (total, shares) => {
        const parts = split(toAmount(total), shares, toAmount(1));
        const whole = shares.reduce((a, b) => a + b);
        expect(sum(parts)).toBe(total);
        parts.forEach((part, index) => {
          expect(Math.abs(part - (total * shares[index]) / whole)).toBeLessThan(1);
        });
      }),
      { seed: SEED },
    );
  });
});

describe('typed amounts', () => {
  test.each([
    ['1,23', 'USD', 'en-US', 1.23],
    ['12,5', 'USD', 'en-US', 12.5],
    ['12.5', 'EUR', 'de-DE', 12.5],
    ['1.005', 'EUR', 'de-DE', 1005],
    ['1,005', 'USD', 'en-US', 1005],
    ['1.234,56', 'USD', 'en-US', 1234.56],
    ['1,234.56', 'EUR', 'de-DE', 1234.56],
    ['25,000,000', 'IDR', 'id-ID', 25_000_000],
    ['₹1,00,000', 'INR', 'en-IN', 100_000],
    ['Rs. 500', 'INR', 'en-IN', 500],
    ['1\u202F234,5 €', 'EUR', 'fr-FR', 1234.5],
    ['CHF 1’000.50', 'CHF', 'de-CH', 1000.5],
    [' $20 ', 'USD', 'en-US', 20],
    ['20.', 'USD', 'en-US', 20],
    ['.5', 'USD', 'en-US', 0.5],
    ['０２０', 'JPY', 'ja-JP', 20],
    ['١٢٫٥', 'AED', 'ar-AE', 12.5],
    ['௫௦௦', 'INR', 'ta-IN', 500],
    ['૧,૦૦,૦૦૦', 'INR', 'gu-IN', 100_000],
    ['౯౯', 'INR', 'en-IN', 99],
    ['12。5元', 'CNY', 'zh-CN', 12.5],
    ['Rs.500/-', 'INR', 'en-IN', 500],
    ['रु. 500', 'INR', 'hi-IN', 500],
    ['500 rupees', 'INR', 'en-IN', 500],
    ['1.000,- €', 'EUR', 'en-US', 1000],
    ['Fr. 20.–', 'CHF', 'de-CH', 20],
    ['500円', 'JPY', 'ja-JP', 500],
    ['200 Kč', 'CZK', 'en-GB', 200],
    ['R200', 'ZAR', 'en-US', 200],
    ['$.50', 'USD', 'en-US', 0.5],
    ['$20 USD', 'USD', 'en-US', 20],
    ['$20', 'MXN', 'en-US', 20],
    ['0', 'USD', 'en-US', 0],
    ['10000000000', 'USD', 'en-US', 10_000_000_000],
  ])('%s is read (%s, %s)', (typed, currency, locale, figure) => {
    expect(parseAmount(typed, currency, locale)).toBe(units(figure));
  });

  test.each([
    ['1.005', 'USD', /two decimal places/],
    ['25.000', 'USD', /If you mean 25000, type only the digits/],
    ['50¢', 'USD', /Enter a number/],
    ['50¢', 'CAD', /Enter a number/],
    ['5k', 'USD', /Enter a number/],
    ['1 lakh', 'INR', /Enter a number/],
    ['5万', 'JPY', /such as 500\./],
    ['₹500', 'USD', /another currency. This game is in USD/],
    ['20 eur', 'CAD', /another currency/],
    ['5-', 'USD', /Enter a number/],
    ['0,500', 'USD', /two decimal places/],
    ['-5', 'USD', /negative/],
    ['$-5', 'USD', /negative/],
    ['1e3', 'USD', /Enter a number/],
    ['abc', 'USD', /Enter a number/],
    ['1,2,3', 'USD', /Enter a number/],
    ['1,000,5', 'USD', /Enter a number/],
    ['20 5', 'USD', /Enter a number/],
    ['.', 'USD', /Enter a number/],
    ['', 'USD', /Enter an amount/],
    ['10.5', 'JPY', /whole units/],
    ['10000000000.01', 'USD', /at most 10,000,000,000/],
  ])('%s is refused (%s)', (typed, currency, reason) => {
    expect(parseAmount(typed, currency, 'en-US').message).toMatch(reason);
  });

  test('whatever is shown reads back as the same amount', async () => {
    const places = fc.constantFrom(
      ['USD', 'en-US'],
      ['EUR', 'de-DE'],
      ['EUR', 'fr-FR'],
      ['INR', 'en-IN'],
      ['CHF', 'de-CH'],
      ['BRL', 'pt-BR'],
      ['ZAR', 'en-ZA'],
      ['PEN', 'es-PE'],
      ['EGP', 'ar-EG'],
      ['NPR', 'ne-NP'],
      ['USD', 'fr-FR'],
      ['PTS', 'en-GB'],
    );
    await fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e12 }), places, (amount, [currency, locale]) => {
        expect(parseAmount(formatMoney(amount, currency, locale), currency, locale)).toBe(amount);
        expect(parseAmount(formatForTyping(amount, locale), currency, locale)).toBe(amount);
      }),
      { seed: SEED, numRuns: 500 },
    );
  });
});

test('amounts are shown in the locale, with decimals only when there are some', () => {
  expect(formatMoney(units(100_000), 'INR', 'en-IN')).toBe('₹1,00,000');
  expect(formatMoney(units(20.5), 'USD', 'en-US')).toBe('$20.50');
  expect(formatMoney(units(500), 'JPY', 'en-US')).toBe('¥500');
  expect(formatMoney(toAmount(4_999_999_999_999_999), 'USD', 'en-US')).toBe(
    '$49,999,999,999,999.99',
  );
  expect([60, -20, 0].map((figure) => formatSigned(units(figure), 'USD', 'en-US'))).toEqual([
    '+$60',
    '−$20',
    '$0',
  ]);
});

test('a dinar amount is read with its usual third place, if that is 0', () => {
  expect(parseAmount('1.500', 'KWD', 'en-KW')).toBe(150);
  expect(parseAmount('2,250', 'TND', 'fr-TN')).toBe(225);
  expect(parseAmount('1,500', 'KWD', 'en-KW')).toBe(150_000);
  expect(parseAmount('1.255', 'KWD', 'en-KW').message).toMatch(/two decimal places/);
  expect(parseAmount('1.500', 'USD', 'en-US').message).toMatch(/two decimal places/);
});
