import {
  ENTRY_KINDS,
  type Game,
  GAME_MODES,
  GAME_STATUSES,
  GAME_TYPES,
  type GameSummary,
  REBUY_MULTIPLIERS,
  RSVPS,
} from '@homepoker/core';
import { z } from 'zod';
import { amount, instant, version } from './fields.ts';

const text = z.string();

const gameHead = z.object({
  id: text,
  tableId: text.nullable(),
  hostId: text,
  name: text,
  type: z.enum(GAME_TYPES),
  mode: z.enum(GAME_MODES),
  status: z.enum(GAME_STATUSES),
  currency: text,
  buyIn: amount,
  timeZone: text,
  scheduledAt: instant.nullable(),
  createdAt: instant,
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
});

const seat = z.object({
  id: text,
  userId: text.nullable(),
  guestId: text.nullable(),
  name: text,
  avatarUrl: text.nullable(),
  rsvp: z.enum(RSVPS),
});

const entry = z.object({
  id: text,
  seatId: text,
  kind: z.enum(ENTRY_KINDS),
  amount,
  multiplier: z.literal(REBUY_MULTIPLIERS).nullable(),
  replacesId: text.nullable(),
  createdBy: text,
  createdAt: instant,
  deviceId: text,
  undoneBy: text.nullable(),
  undoneAt: instant.nullable(),
});

const transfer = z.object({
  id: text,
  fromSeatId: text,
  toSeatId: text,
  amount,
  manual: z.boolean(),
  paidAt: instant.nullable(),
});

/** The allow-list of what anyone in a game may see of it. */
const game = gameHead.extend({
  seats: z.array(seat).readonly(),
  entries: z.array(entry).readonly(),
  transfers: z.array(transfer).readonly(),
}) satisfies z.ZodType<Game>;

export const gameUpdate = z
  .object({
    since: version.describe('`game.entries` holds only those added or changed after this version'),
    version,
    applied: z
      .record(text, z.int())
      .describe('For each `<user id>/<device id>`, the last `seq` that this version includes'),
    game,
  })
  .meta({ id: 'GameUpdate' });
export type GameUpdate = z.infer<typeof gameUpdate>;

export const gameLine = gameHead.extend({
  version,
  playerCount: z.int(),
  pot: amount,
  myRsvp: z.enum(RSVPS),
  myResult: amount.nullable(),
}) satisfies z.ZodType<GameSummary>;
export type GameLine = z.infer<typeof gameLine>;
