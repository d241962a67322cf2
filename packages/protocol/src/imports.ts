import { LIMITS } from '@homepoker/core';
import { z } from 'zod';
import type { Contracts } from './contract.ts';
import {
  amount,
  currency,
  id,
  instant,
  name,
  nothing,
  tableParams,
  timeZone,
  upToFirstFault,
} from './fields.ts';

const MOST_GAMES = 50_000;
const importParams = tableParams.extend({ importId: id });
const digest = z.string().regex(/^[\da-f]{24}$/, 'Expected 24 hexadecimal digits');
const person = z
  .int()
  .min(0)
  .lt(LIMITS.peoplePerTable)
  .describe('A place in the import’s `people`');
const MOST_HUNDREDTHS = LIMITS.amountInUnits * 100;
const figure = amount.refine(
  (value) => Math.abs(value) <= MOST_HUNDREDTHS,
  'The amount is too large',
);

const importHead = z.object({
  source: name.describe('What the host calls it, such as the name of the file'),
  arrival: z.enum(['history', 'settleUp']),
  timeZone,
  gameCount: z.int().min(1).max(MOST_GAMES),
  people: upToFirstFault(
    z
      .array(
        z.object({
          who: z.union([z.object({ id }), z.object({ newGuest: name })]),
          nameDigests: upToFirstFault(z.array(digest)).describe(
            'The names in the file to remember as this person',
          ),
        }),
      )
      .min(1)
      .max(LIMITS.peoplePerTable),
  ),
});
export type ImportHead = z.infer<typeof importHead>;

const importedNight = z.object({
  key: z
    .string()
    .regex(/^[\da-f]{24}([\da-f]{8})?$/, 'Expected 24 or 32 hexadecimal digits')
    .describe(
      'A table takes a night once, by the first 24 digits. Any more stand for its figures.',
    ),
  name,
  currency,
  startedAt: instant,
  results: z
    .array(z.object({ person, moneyIn: figure.nullable(), net: figure }))
    .min(1)
    .max(LIMITS.seatsPerGame)
    .readonly(),
  fix: z.union([z.enum(['everyone', 'winners']), z.object({ person })]).nullable(),
});
export type KeyedNight = z.infer<typeof importedNight>;

const importLine = z.object({
  id: z.string(),
  source: z.string(),
  status: z.enum(['saving', 'saved', 'undoing', 'undone']),
  failure: z.string().nullable().describe('Why it was taken back without being asked'),
  importedBy: z.string().describe('A display name'),
  createdAt: instant,
  gameCount: z.int(),
  handled: z.int().describe('How many of its games have been saved or skipped so far'),
  added: z.int().describe('How many of its games are at the table now'),
  openGameId: z.string().nullable().describe('The game that it opened at Settle-up'),
});
export type ImportLine = z.infer<typeof importLine>;

const importMemory = z.object({
  keys: z.array(z.string()).describe('Of the nights already imported'),
  games: z.array(z.object({ id: z.string(), startedAt: instant })),
  matches: z
    .record(z.string(), z.string())
    .describe('A member’s or guest’s id for each name digest'),
});
export type ImportMemory = z.infer<typeof importMemory>;

const resultsQuery = z.object({
  before: z
    .string()
    .regex(/^\d{1,15}~[\w-]{8,40}$/, 'Expected the `next` of a page')
    .optional(),
});

const resultsPage = z.object({
  games: z.array(
    z.object({
      id: z.string(),
      date: z.string(),
      name: z.string(),
      currency: z.string(),
      players: z
        .array(z.object({ id: z.string(), name: z.string(), moneyIn: amount, moneyOut: amount }))
        .readonly(),
    }),
  ),
  next: z.string().nullable(),
});
export type ResultsPage = z.infer<typeof resultsPage>;

export const importApi = {
  'GET /api/tables/:tableId/imports': {
    summary: 'A table’s imports, newest first, with their progress',
    params: tableParams,
    reply: z.object({ imports: z.array(importLine) }),
  },
  'GET /api/tables/:tableId/import-memory': {
    summary: 'The nights that a table has, and the names matched before',
    params: tableParams,
    reply: importMemory,
  },
  'PUT /api/tables/:tableId/imports/:importId': {
    summary: 'Begin an import. Nothing shows until it is saved.',
    params: importParams,
    body: importHead,
    reply: nothing,
  },
  'PUT /api/tables/:tableId/imports/:importId/games': {
    summary: 'Send some of an import’s games, which are checked at once',
    params: importParams,
    body: z.object({
      from: z.int().min(0).max(MOST_GAMES).describe('The place of the first of them'),
      games: upToFirstFault(z.array(importedNight).min(1)),
    }),
    reply: nothing,
  },
  'POST /api/tables/:tableId/imports/:importId/save': {
    summary: 'Commit an import whose games have all been sent. The server then writes them.',
    params: importParams,
    reply: nothing,
  },
  'DELETE /api/tables/:tableId/imports/:importId': {
    summary: 'Undo an import',
    params: importParams,
    reply: nothing,
  },
  'GET /api/tables/:tableId/results': {
    summary: 'A page of a table’s closed games with everyone’s figures, newest first',
    params: tableParams,
    query: resultsQuery,
    reply: resultsPage,
  },
  'GET /api/results': {
    summary: 'A page of the caller’s own figures in closed games, newest first',
    query: resultsQuery,
    reply: resultsPage,
  },
} as const satisfies Contracts;
