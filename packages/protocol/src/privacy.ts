import { z } from 'zod';
import { user } from './accounts.ts';
import type { Contracts } from './contract.ts';
import { publicStats } from './dealer.ts';
import { id, instant } from './fields.ts';
import { gameUpdate } from './game-view.ts';

export const privacyApi = {
  'DELETE /api/account': {
    summary: 'Delete the account. Its seats remain, as "Former player".',
    reply: z.object({
      mustTellApple: z
        .boolean()
        .describe('The Apple sign-in could not be revoked, so its owner must do that'),
    }),
  },
  'GET /api/my-data': {
    summary: 'Read what the server holds about the user, besides games',
    reply: z.object({
      exportedAt: instant,
      account: user.extend({ createdAt: instant, adultConfirmedAt: instant }),
      identities: z.array(z.object({ provider: z.string(), subject: z.string() })),
      signIns: z.array(z.object({ createdAt: instant, expiresAt: instant })),
      playChips: z.int(),
      publicStats,
      mutedNotifications: z.array(z.string()),
      tables: z.array(
        z.object({ id: z.string(), name: z.string(), isHost: z.boolean(), joinedAt: instant }),
      ),
    }),
  },
  'GET /api/my-data/games': {
    summary: 'Read every game in which the user has a seat, a page at a time',
    query: z.object({ after: id.optional() }),
    reply: z.object({
      games: z.array(gameUpdate.shape.game),
      next: z.string().nullable().describe('`after` for the next page'),
    }),
  },
} as const satisfies Contracts;
