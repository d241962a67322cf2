import { z } from 'zod';
import type { Contracts } from './contract.ts';
import { gameParams, id, instant, nothing } from './fields.ts';

export const schedulingApi = {
  'GET /api/time-zones': {
    summary: 'List the time zones',
    reply: z.object({ timeZones: z.array(z.object({ id: z.string(), name: z.string() })) }),
  },
  'GET /api/games/:gameId/calendar': {
    summary: 'Read a scheduled game as an iCalendar file',
    params: gameParams,
    reply: z.object({ text: z.string() }),
  },
  'GET /api/nudges': {
    summary: 'List those who owe the user and can be nudged, and those who nudged the user today',
    reply: z.object({
      payers: z.array(z.object({ userId: z.string(), nudgedAt: instant.nullable() })),
      nudgedBy: z.array(z.string()),
    }),
  },
  'POST /api/nudges': {
    summary: 'Remind someone of what they owe the user, at most once a day',
    body: z.object({ userId: id }),
    reply: nothing,
  },
} as const satisfies Contracts;
