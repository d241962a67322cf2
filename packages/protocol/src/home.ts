import type { Debt } from '@homepoker/core';
import { z } from 'zod';
import { user } from './accounts.ts';
import { amount, instant } from './fields.ts';
import { gameLine } from './game-view.ts';
import { table } from './tables.ts';

const debt = z.object({
  gameId: z.string(),
  gameName: z.string(),
  playedAt: instant,
  timeZone: z.string(),
  transferId: z.string(),
  currency: z.string(),
  amount,
  paidSoFar: amount,
  person: z.object({ id: z.string(), name: z.string(), avatarUrl: z.string().nullable() }),
}) satisfies z.ZodType<Debt>;

export const home = z.object({
  user,
  tables: z.array(table),
  games: z.array(gameLine).describe('Every unfinished game, and the latest few that closed'),
  debts: z.array(debt),
  handles: z
    .array(z.object({ userId: z.string(), handle: z.string() }))
    .describe('The payment handles of those whom the user owes'),
  linkOrigin: z.string().nullable().describe('Where other people reach this server, if it knows'),
});
export type Home = z.infer<typeof home>;
