import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { gameKeys, withDistinctNames } from './games/index.ts';
import { plainAmount, writeLedger } from './index.ts';
import { read, workbook } from './testing/index.ts';

const RUNS = { seed: 6, numRuns: 120 };
const NAMES = [
  'Kim',
  'Zoë',
  'राज',
  '민준',
  "O'Neil, Jr.",
  'Big "C"',
  'a;b',
  'Ана',
  'ليلى',
  'Jo 🎲',
];
const AWKWARD = [
  '=SUM(A1)',
  '+1',
  '-Kim',
  '@home',
  '007',
  "'quoted",
  'TRUE',
  'May 5',
  'Total',
  'Name',
  '#N/A',
  'x,=1',
];

/** Games on different days, the first of them past the 12th. Each has a winner and balances. */
const season = (names) =>
  fc
    .array(
      fc.record({
        seats: fc.shuffledSubarray(names, { minLength: 2 }),
        stakes: fc.array(fc.integer({ min: 1, max: 30_000_000 }), {
          minLength: names.length,
          maxLength: names.length,
        }),
      }),
      { minLength: 1, maxLength: 6 },
    )
    .map((games) =>
      games.map(({ seats, stakes }, index) => ({
        date: new Date(Date.UTC(2024, 11, 20 + index * 9)).toISOString().slice(0, 10),
        players: seats.map((name, seat) => ({
          name,
          moneyIn: stakes[seat],
          moneyOut:
            seat === 0
              ? stakes[0] + stakes[1]
              : seat === 1
                ? 0
                : stakes[2 + ((seat - 1) % (seats.length - 2))],
        })),
      })),
    );

const inLocale = (locale, options) => {
  const format = new Intl.NumberFormat(locale, options);
  return (amount) => format.format(amount / 100);
};
const dateIn = (locale, dateStyle) => {
  const format = new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' });
  return (date) => format.format(new Date(date));
};
const STYLES = [
  { delimiter: ',', money: plainAmount, date: String },
  {
    delimiter: ',',
    money: inLocale('en-US', { style: 'currency', currency: 'USD', currencySign: 'accounting' }),
    date: dateIn('en-US', 'short'),
  },
  {
    delimiter: ';',
    money: inLocale('de-DE', { style: 'currency', currency: 'EUR' }),
    date: dateIn('de-DE', 'medium'),
  },
  { delimiter: ';', money: inLocale('fr-FR'), date: dateIn('fr-FR', 'full') },
  {
    delimiter: '\t',
    money: inLocale('en-IN', { style: 'currency', currency: 'INR' }),
    date: dateIn('en-GB', 'medium'),
  },
  { isWorkbook: true, money: (amount) => amount * 0.01, date: (date) => new Date(date) },
];

const netOf = (player) => (player ? player.moneyOut - player.moneyIn : null);
const cellFor = (game, name, money) => {
  const net = netOf(game.players.find((player) => player.name === name));
  return net === null ? '' : money(net);
};
const LAYOUTS = {
  'a row a player, with buy-ins': (games, { money, date }) => [
    ['Player', 'Date', 'Buy-in', 'Cash-out', 'P/L'],
    ...games.flatMap((game) =>
      game.players.map((each) => [
        each.name,
        date(game.date),
        ...[each.moneyIn, each.moneyOut, netOf(each)].map((amount) => money(amount)),
      ]),
    ),
  ],
  'a row a player, with nets': (games, { money, date }) => [
    ['Date', 'Name', 'Net'],
    ...games.flatMap((game) =>
      game.players.map((each) => [date(game.date), each.name, money(netOf(each))]),
    ),
  ],
  'a row a night': (games, { money, date }) => [
    ['Date', ...NAMES, 'Total'],
    ...games.map((game) => [
      date(game.date),
      ...NAMES.map((name) => cellFor(game, name, money)),
      money(0),
    ]),
  ],
  'a column a night': (games, { money, date }) => [
    ['Player', ...games.map((game) => date(game.date))],
    ...NAMES.map((name) => [name, ...games.map((game) => cellFor(game, name, money))]),
  ],
};

const netsOf = (games) =>
  games?.map(({ date, players }) => [
    date,
    Object.fromEntries(players.map((each) => [each.name, each.net ?? netOf(each)])),
  ]);

test.each(Object.entries(LAYOUTS))('random games are read back from %s', async (_, layout) => {
  await fc.assert(
    fc.asyncProperty(
      season(NAMES),
      fc.constantFrom(...STYLES),
      fc.boolean(),
      async (games, style, isTitled) => {
        const rows = [
          ...(isTitled ? [['Our game, all seasons'], ['']] : []),
          ...layout(games, style),
        ];
        const ledger = await read(
          style.isWorkbook ? workbook({ Games: rows }) : Papa.unparse(rows, style),
        );
        expect(ledger.message ?? netsOf(ledger.games)).toEqual(netsOf(games));
        // The same nights have the same keys however they are saved.
        const plain = await read(Papa.unparse(LAYOUTS['a row a night'](games, STYLES[0])));
        expect(gameKeys(ledger.games)).toEqual(gameKeys(plain.games));
      },
    ),
    RUNS,
  );
});

test('a random game is read back from a PokerNow ledger of several sittings each', async () => {
  await fc.assert(
    fc.asyncProperty(season(NAMES), fc.nat(500), async ([game], extra) => {
      const start = `${game.date}T20:00:00.000Z`;
      const rows = [
        ['net', 'stack', 'buy_out', 'buy_in', 'session_start_at', 'player_id', 'player_nickname'],
        ...game.players.map((each, id) => [
          netOf(each) + extra,
          each.moneyOut + extra,
          '',
          each.moneyIn,
          start,
          `id${id}`,
          each.name,
        ]),
        ...game.players.map((_, id) => [-extra, 0, 1, extra + 1, '', `id${id}`, `earlier ${id}`]),
      ];
      expect(netsOf((await read(Papa.unparse(rows), { units: 'cents' })).games)).toEqual(
        netsOf([game]),
      );
    }),
    RUNS,
  );
});

test('an export is read back, and none of its text is a formula or a number', async () => {
  await fc.assert(
    fc.asyncProperty(
      season([...NAMES, ...AWKWARD]),
      fc.constantFrom('.', ','),
      async (nights, mark) => {
        const games = nights.map((game, index) => ({
          ...game,
          date: '2025-01-02',
          id: `-id${index}`,
          name: '=1+1',
          currency: 'EUR',
        }));
        const csv = writeLedger(games, mark);
        const ledger = await read(new TextEncoder().encode(csv));
        expect(ledger.message ?? netsOf(ledger.games)).toEqual(netsOf(games));
        expect(ledger.games).toMatchObject(
          games.map(({ id, name, currency }) => ({ sourceId: id, name, currency })),
        );
        expect(csv.startsWith('\uFEFF')).toBe(true);
        const rows = Papa.parse(csv, {
          delimiter: mark === '.' ? ',' : ';',
          skipEmptyLines: true,
        }).data;
        for (const [, game, name, , , , , id] of rows)
          expect([game, name, id].filter((cell) => /^[=+\-@\d]/.test(cell))).toEqual([]);
      },
    ),
    RUNS,
  );
});

test('an export keeps namesakes apart, and a cash-out adjusted below zero', async () => {
  const players = [
    { id: 'a', name: 'Ben', moneyIn: 2000, moneyOut: -4 },
    { id: 'b', name: 'ben', moneyIn: 2000, moneyOut: 4004 },
  ];
  const games = withDistinctNames([
    { id: 'g', date: '2025-01-02', name: 'X', currency: 'USD', players },
  ]);
  expect(netsOf((await read(writeLedger(games, '.'))).games)).toEqual([
    ['2025-01-02', { Ben: -2004, 'ben (2)': 2004 }],
  ]);
});
