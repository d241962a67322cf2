import { describe, expect, test } from 'vitest';
import { read, summary, workbook } from '../testing/index.ts';

const night = (date, net) => [
  ['Date', 'Kim', 'Lou'],
  [new Date(date), net, -net],
];

describe('text', () => {
  const FILE = 'Name\tNet\r\nZoë\t5\r\nराज\t-5\r\n';

  test('is UTF-8, or UTF-16 as Excel saves it', async () => {
    for (const encoding of ['utf8', 'utf16le']) {
      expect(await summary(Buffer.from(`\uFEFF${FILE}`, encoding))).toEqual(['Zoë 5, राज -5']);
    }
  });

  test('in an old code page is refused only if something that is read is garbled', async () => {
    expect(await summary(Buffer.from('Name,Net\nZoë,0', 'latin1'))).toMatch(
      /^Row 2: .* "CSV UTF-8"/,
    );
    expect(await summary(Buffer.from('Date,Kim,Lou\n5/16/25,£5,-£5', 'latin1'))).toMatch(
      /^Row 2: .* "CSV UTF-8"/,
    );
    expect(await summary(Buffer.from('Name,Net,Notes\nKim,0,café', 'latin1'))).toEqual(['Kim 0']);
  });
});

describe('a workbook', () => {
  test('gives its numbers and dates as they are stored', async () => {
    expect(await summary(workbook({ Sheet1: night('2025-02-01', 1.2) }))).toEqual([
      '2025-02-01: Kim 1.20, Lou -1.20',
    ]);
  });

  test.each(['1', 'true'])('may count its days from 1904, said as "%s"', async (flag) => {
    const file = workbook({ Sheet1: night('2021-01-31', 1) }, `<workbookPr date1904="${flag}"/>`);
    expect(await summary(file)).toEqual(['2025-02-01: Kim 1, Lou -1']);
  });

  test('may have times of day, which are not dates', async () => {
    const rows = [
      ['Name', 'Arrived', 'Net'],
      ['Kim', new Date('1899-12-30T20:00Z'), 0],
    ];
    expect(await summary(workbook({ 20250201: rows }))).toEqual(['2025-02-01: Kim 0']);
  });

  test('keeps a tab named like a summary only if its nights are on no other', async () => {
    const file = workbook({
      '2024 stats': night('2024-02-01', 1),
      2025: night('2025-02-01', 2),
      Totals: night('2025-02-01', 3),
    });
    expect(await summary(file)).toEqual(['2024-02-01: Kim 1, Lou -1', '2025-02-01: Kim 2, Lou -2']);
  });

  test('with an error in a cell is refused, not read as an absence', async () => {
    const rows = [...night('2025-02-01', 1), [new Date(0), { error: '#REF!' }, 5]];
    expect(await summary(workbook({ Sheet1: rows }))).toBe('Row 3: "#REF!" is not an amount.');
  });

  test('with a formula that was never calculated is refused', async () => {
    const rows = [...night('2025-02-01', 1), [new Date(0), { formula: '1-6' }, 5]];
    expect(await summary(workbook({ Sheet1: rows }))).toMatch('Row 3: a formula has no result');
  });

  test('may have a tab for each numbered game, and one that is only a chart', async () => {
    const rows = [
      ['Name', 'Net'],
      ['Kim', 0],
    ];
    const file = workbook({ 'Game 1': rows, Chart: null, 'Game 2': rows });
    expect(await summary(file)).toEqual(['Kim 0', 'Kim 0']);
  });

  test('is read whole when its sheets hold different nights', async () => {
    const tabbed = [
      ['Name', 'Net'],
      ['Kim', 3],
      ['Lou', -3],
    ];
    const file = workbook({
      Rules: [['No string bets']],
      2024: night('2024-02-01', 1),
      '14 March 2025': tabbed,
      Summary: tabbed,
    });
    expect(await summary(file)).toEqual(['2024-02-01: Kim 1, Lou -1', '2025-03-14: Kim 3, Lou -3']);
    expect((await read(file)).notes).toEqual([
      'Sheet "Rules" was left out.',
      'Sheet "Summary" was left out.',
    ]);
  });

  test('whose sheets may repeat each other needs a choice', async () => {
    const file = workbook({ Old: night('2025-02-01', 1), New: night('2025-02-01', 2) });
    expect((await read(file)).question).toEqual({ kind: 'sheets', names: ['Old', 'New'] });
    expect(await summary(file, { sheets: ['New'] })).toEqual(['2025-02-01: Kim 2, Lou -2']);
  });
});

test('50,000 rows are read, and one more is refused', async () => {
  const file = `Name,Net\n${'Kim,1\n'.repeat(50_000)}`;
  expect(await summary(file)).toEqual(['Kim 50000']);
  expect(await summary(`${file}Kim,1`)).toMatch('at most 50,000 rows');
});

test.each([
  ['an empty file', () => new Uint8Array(), 'empty'],
  ['a large file', () => new Uint8Array(5_000_001), 'at most 5 MB'],
  ['a wide file', () => `a${','.repeat(3000)}b`, 'at most 2,000 columns'],
  [
    'a crowd',
    () => `Name,Net\n${Array.from({ length: 201 }, (_, n) => `P${n},0`).join('\n')}`,
    'at most 200 players',
  ],
  ['an .xls file', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'old .xls workbook'],
  ['half a workbook', () => workbook({ A: night('2025-02-01', 1) }).subarray(0, 300), 'damaged'],
  ['a workbook that unpacks huge', () => workbook({ A: ' '.repeat(50_000_001) }), 'at most 50 MB'],
  [
    'a workbook with one far cell',
    () => workbook({ A: '<row r="150000"><c r="ZZ150000"><v>1</v></c></row>' }),
    'at most 5,000,000 cells',
  ],
])('%s is refused', async (_, content, message) => {
  expect(await summary(content())).toMatch(message);
});
