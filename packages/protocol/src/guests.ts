import { z } from 'zod';
import type { Contracts } from './contract.ts';
import { amount, gameParams, id, instant, name, nothing, tableParams } from './fields.ts';
import { CODE_GUESSES } from './rate-limits.ts';

const guestParams = tableParams.extend({ guestId: id });
const seatParams = gameParams.extend({ seatId: id });

const guestCode = z.object({
  code: z.string().nullable().describe('Null until one is made'),
  allNights: z.boolean().describe("Whether it covers all the guest's nights at the table"),
  nights: z.int().describe('How many nights a code from this host could cover'),
});
export type GuestCode = z.infer<typeof guestCode>;

const typedCode = z.object({ code: z.string().max(100) });

const claim = z.object({
  guestName: z.string(),
  games: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      playedAt: instant,
      timeZone: z.string(),
      currency: z.string(),
      result: amount.nullable(),
    }),
  ),
  openPayments: z.array(
    z.object({
      personName: z.string(),
      amount: amount.describe('Above 0 when the claimant is owed'),
      currency: z.string(),
    }),
  ),
});
export type Claim = z.infer<typeof claim>;

export const guestApi = {
  'PATCH /api/tables/:tableId/guests/:guestId': {
    summary: "Rename a guest on a table's roster",
    params: guestParams,
    body: z.object({ name }),
    reply: nothing,
  },
  'POST /api/tables/:tableId/guests/:guestId/merge': {
    summary: "Move a guest's nights to another guest, and take the first off the roster",
    params: guestParams,
    body: z.object({ intoId: id }),
    reply: nothing,
  },
  'DELETE /api/tables/:tableId/guests/:guestId': {
    summary: "Take a guest who never played off a table's roster",
    params: guestParams,
    reply: nothing,
  },
  'PATCH /api/games/:gameId/seats/:seatId': {
    summary: 'Rename the guest in a seat, as in a one-off game, which has no roster',
    params: seatParams,
    body: z.object({ name }),
    reply: nothing,
  },
  'GET /api/games/:gameId/seats/:seatId/code': {
    summary: "Read the code that claims a guest's seat",
    params: seatParams,
    reply: guestCode,
  },
  'POST /api/games/:gameId/seats/:seatId/code': {
    summary: "Make a code that claims a guest's seat, voiding the old",
    params: seatParams,
    body: guestCode.pick({ allNights: true }),
    reply: guestCode,
  },
  'POST /api/claims/preview': {
    summary: 'See the games and open payments that a guest code would bring',
    body: typedCode,
    reply: claim,
    rateLimit: CODE_GUESSES,
  },
  'POST /api/claims': {
    summary: 'Claim guest games with a code',
    body: typedCode,
    reply: claim,
    rateLimit: CODE_GUESSES,
  },
} as const satisfies Contracts;
