import { z } from 'zod';
import type { Contracts } from './contract.ts';
import { gameParams } from './fields.ts';

const watchLink = z.object({
  code: z.string().nullable().describe('The link is `/watch/<code>`. Null while it is off.'),
});

export const watchApi = {
  'GET /api/games/:gameId/watch': {
    summary: "Read a game's watch link",
    params: gameParams,
    reply: watchLink,
  },
  'POST /api/games/:gameId/watch': {
    summary: 'Make a watch link, voiding the old',
    params: gameParams,
    reply: watchLink,
  },
  'DELETE /api/games/:gameId/watch': {
    summary: "Turn a game's watch link off",
    params: gameParams,
    reply: watchLink,
  },
} as const satisfies Contracts;
