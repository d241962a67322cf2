import { z } from 'zod';
import { name } from './fields.ts';
import { lastGame } from './game-view.ts';

export const tableName = z.object({ name });

export const table = z.object({
  id: z.string(),
  name: z.string(),
  hostId: z.string(),
  inviteCode: z.string().nullable().describe('Only the host receives it'),
  members: z.array(
    z.object({ id: z.string(), name: z.string(), avatarUrl: z.string().nullable() }),
  ),
  guests: z.array(z.object({ id: z.string(), name: z.string() })),
  lastGames: z.array(lastGame).describe('The last game started of each type, newest first'),
});
export type Table = z.infer<typeof table>;

export const inviteCode = z.object({
  code: z.string().regex(/^\w{1,40}$/, 'Expected an invite code'),
});

export const invitation = z.object({
  kind: z.enum(['table', 'game']),
  id: z.string(),
  name: z.string(),
  hostName: z.string(),
  joined: z.boolean(),
});
export type Invitation = z.infer<typeof invitation>;
