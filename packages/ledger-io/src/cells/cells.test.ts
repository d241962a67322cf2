import { describe, expect, test } from 'vitest';
import { read, summary } from '../testing/index.ts';

describe('amounts', () => {
  test.each([
    ['+12.5', '12.50'],
    ['12,5', '12.50'],
    ['$1,015.50', '1015.50'],
    ['1.015,50 €', '1015.50'],
    ['1\u202F015,50\u00A0zł', '1015.50'],
    ["CHF 1'015.50", '1015.50'],
    ['₹1,00,000', '100000'],
    ['Rs. 500/-', '500'],
    ['1.234.567', '1234567'],
    ['1,200', '1200'],
    ['($20.00)', '-20'],
    ['$ (20.00)', '-20'],
    ['-$20', '-20'],
    ['$-20', '-20'],
    ['- 20 USD', '-20'],
    ['−20', '-20'],
    ['20-', '-20'],
    ['20,-', '20'],
    ['$ -', '0'],
    ['२०', '20'],
    ['２０', '20'],
    ['2.00E+02', '200'],
    ['11.799999999999995', '11.80'],
    ['-7.105427357601002e-15', '0'],
  ])('%s is %s', async (cell, net) => {
    expect(await summary(`Name\tNet\nKim\t${cell}`)).toEqual([`Kim ${net}`]);
  });

  test.each(['about 20', '20k', '1,23,4', '20 30', '#REF!', 'NaN', '(20', '50%', '2-3', '1e400'])(
    '%s is refused, naming its row',
    async (cell) => {
      expect(await summary(`Name\tNet\n\nKim\t${cell}`)).toMatch(`Row 3: "${cell}" is`);
    },
  );

  test('1.200 is read as the other amounts are, or as the books demand, or is asked about', async () => {
    expect(await summary('Name\tNet\nA\t1.200\nB\t-3,50')).toEqual(['A 1200, B -3.50']);
    expect(await summary('Name\tNet\nA\t1.200\nB\t-3.50')).toEqual(['A 1.20, B -3.50']);
    expect(await summary('Name,Net\nA,1.200\nB,-700\nC,-500')).toEqual(['A 1200, B -700, C -500']);
    const unclear = 'Name,Net\nA,1.200\nB,-1.200';
    expect(await read(unclear)).toMatchObject({ question: { kind: 'decimal' } });
    expect(await summary(unclear, { decimal: 'comma' })).toEqual(['A 1200, B -1200']);
  });

  test('rounding more than float noise is noted', async () => {
    expect((await read('Name,Net\nA,0.30000000000000004')).notes).toEqual([]);
    expect((await read('Name,Net\nA,33.3333')).notes).toEqual([expect.stringContaining('row 2')]);
  });

  test('a sign gives the currency only where it can mean one, and a game has one currency', async () => {
    const currencyOf = async (cell) => (await read(`Name,Net\nA,${cell}`)).games[0].currency;
    expect(await Promise.all(['€5', '5 cad', '$5', '5'].map(currencyOf))).toEqual([
      'EUR',
      'CAD',
      null,
      null,
    ]);
    expect(await summary('Name,Net\nA,$5\nB,-€5')).toBe('Row 3: one game mixes $ and €.');
  });
});

describe('dates', () => {
  const dated = (dates, answers) =>
    summary(`Date\tName\tNet\n${dates.map((date) => `${date}\tKim\t0`).join('\n')}`, answers);

  test.each([
    '2025-03-14',
    '2025/3/14',
    '20250314',
    '45730',
    '3/14/25',
    '14.03.2025',
    '14-Mar-25',
    'Friday, March 14th, 2025',
    'Fri 14/03/2025 8:30 PM',
    '14. März 2025',
    '14 de marzo de 2025',
    '14 марта 2025 г.',
    '2025年3月14日',
    '2025. 3. 14.',
    '2025-03-14T23:30:00-08:00',
  ])('%s', async (date) => {
    expect(await dated([date])).toEqual(['2025-03-14: Kim 0']);
  });

  test('one clear date settles the order of all, and otherwise the host does', async () => {
    expect(await dated(['1/2/2025', '1/13/2025'])).toEqual([
      '2025-01-02: Kim 0',
      '2025-01-13: Kim 0',
    ]);
    expect(await dated(['2/2/2025'])).toEqual(['2025-02-02: Kim 0']);
    expect(await dated(['1/2/2025'])).toMatch('day-first or month-first');
    expect(await dated(['1/2/2025'], { dates: 'dmy' })).toEqual(['2025-02-01: Kim 0']);
    expect(await dated(['13/1/2025'], { dates: 'mdy' })).toMatch(
      'not a date when read month-first',
    );
    expect(await dated(['13/1/2025', '1/14/2025'])).toMatch(/^Row 3.*in row 2 is day-first/);
  });

  test('dates without years carry on past New Year, whichever way they run', async () => {
    expect(await dated(['11/20', '12/30', '1/2'], { year: 2024 })).toEqual([
      '2024-11-20: Kim 0',
      '2024-12-30: Kim 0',
      '2025-01-02: Kim 0',
    ]);
    expect((await dated(['Jan 9', 'Jan 2', 'Dec 20'], { year: 2025 }))[0]).toMatch('2024-12-20');
    expect((await dated(['Jan 9', 'Oct 2'], { year: 2025 }))[1]).toMatch('2025-10-02');
    expect(await dated(['Mar 14', 'Jun 2', 'Dec 20', 'Mar 14'], { year: 2024 })).toMatch(
      'Row 5: "Mar 14" may be in either of two years',
    );
  });

  test('short dates that may start with their year are refused', async () => {
    expect(await dated(['24-05-16', '24-05-23'])).toMatch('Row 2: "24-05-16" may start or end');
    expect(await dated(['24-05-23', '24-05-24'])).toHaveLength(2);
  });

  test('a missing year is asked for, and an impossible date refused', async () => {
    expect(await dated(['Mar 14'])).toBe('Row 2: "Mar 14" has no year.');
    expect(await dated(['Mar 14'], { year: 2024 })).toEqual(['2024-03-14: Kim 0']);
    expect(await dated(['2025-02-29'])).toBe('Row 2: "2025-02-29" is not a date.');
    expect(await dated(['2025-02-28', 'soon'])).toBe('Row 3: "soon" is not a date.');
  });
});
