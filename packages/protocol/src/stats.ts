import { GAME_TYPES } from '@homepoker/core';
import { FINISHES } from '@homepoker/core/stats';
import { z } from 'zod';
import type { Contracts } from './contract.ts';
import { amount, currency, id, instant, tableParams } from './fields.ts';
import { gameLine } from './game-view.ts';

const text = z.string();
const day = text.describe("A date in the game's own time zone, such as 2027-07-03");
const month = text.regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Expected a month such as 2027-07');

const tableChoice = id.or(z.literal('none')).describe('A table, or `none` for one-off games');

const statsFilter = z.object({
  from: month.optional().describe('The first month'),
  to: month.optional().describe('The last month'),
  tableId: tableChoice.optional(),
  type: z.enum(GAME_TYPES).optional(),
  currency: currency.optional(),
});
export type StatsFilter = z.infer<typeof statsFilter>;

const before = text
  .regex(/^\d{1,15}~[\w.-]{1,60}$/, 'Expected the `next` of the page before')
  .optional();
const next = text.nullable().describe('Pass it as `before` for older games');

const historyLine = gameLine.pick({
  id: true,
  tableId: true,
  name: true,
  type: true,
  currency: true,
  timeZone: true,
  scheduledAt: true,
  createdAt: true,
  startedAt: true,
  playerCount: true,
  pot: true,
  myResult: true,
});
export type HistoryLine = z.infer<typeof historyLine>;

const person = z.object({ id: text, name: text, avatarUrl: text.nullable() });
export type Person = z.infer<typeof person>;

const points = z
  .array(z.object({ day, games: z.int(), change: amount, total: amount }))
  .describe('A running total. In a long history, several games share a point.');

const rivalry = z.object({ rival: person, games: z.int(), ahead: z.int(), behind: z.int() });
export type Rivalry = z.infer<typeof rivalry>;
const rivals = z.array(rivalry).describe('The 100 most played, those first');

const night = z.object({ gameId: text, day, result: amount });

const currencyStats = z.object({
  currency: text,
  games: z.int(),
  wins: z.int(),
  net: amount,
  best: night,
  worst: night,
  hourlyRate: amount.nullable(),
  timedMs: z.int(),
  tournaments: z.int(),
  cashes: z.int().describe('Tournaments with a prize'),
  knockouts: z.int(),
  points,
  rivals,
});
export type CurrencyStats = z.infer<typeof currencyStats>;

const stats = z.object({
  currencies: z.array(currencyStats).describe('Most played first'),
  years: z.array(text).describe('The years of these games, latest first'),
  types: z.array(z.enum(GAME_TYPES)),
});
export type Stats = z.infer<typeof stats>;

const headToHead = rivalry.extend({
  streak: z.object({ finish: z.enum(FINISHES), games: z.int() }),
  totals: z.array(z.object({ currency: text, mine: points, theirs: points })),
});
export type HeadToHead = z.infer<typeof headToHead>;

const sharedGame = z.object({
  id: text,
  name: text,
  startedAt: instant,
  timeZone: text,
  currency: text,
  mine: amount,
  theirs: amount,
});
export type SharedGame = z.infer<typeof sharedGame>;

const standings = z.object({
  year: text.nullable().describe('Null for all time'),
  currency: text,
  rows: z.array(z.object({ person, place: z.int(), games: z.int(), wins: z.int(), net: amount })),
});
export type Standings = z.infer<typeof standings>;

const rivalParams = z.object({ rivalId: id.describe('A user or a guest') });

export const statsApi = {
  'GET /api/history': {
    summary: 'List the closed games that you played or hosted, and those of your tables',
    query: z.object({ tableId: tableChoice.optional(), before }),
    reply: z.object({ games: z.array(historyLine), next }),
  },
  'GET /api/stats': {
    summary: 'Read your results among friends, for each currency',
    query: statsFilter,
    reply: stats,
  },
  'GET /api/rivals/:rivalId': {
    summary: 'Read your record against one person',
    params: rivalParams,
    query: statsFilter,
    reply: headToHead,
  },
  'GET /api/rivals/:rivalId/games': {
    summary: 'List the games that you both played',
    params: rivalParams,
    query: statsFilter.extend({ before }),
    reply: z.object({ games: z.array(sharedGame), next }),
  },
  'GET /api/tables/:tableId/standings': {
    summary:
      "Read a table's standings, for all time and its two latest years, and your rivals there",
    params: tableParams,
    reply: z.object({ standings: z.array(standings), rivals }),
  },
} as const satisfies Contracts;
