import {
  BOXES,
  CHIP_COLOURS,
  ENTRY_KINDS,
  type Game,
  GAME_MODES,
  GAME_STATUSES,
  GAME_TYPES,
  type GameSummary,
  type LastGame,
  PLANS,
  REBUY_MULTIPLIERS,
  REPEATS,
  RSVPS,
} from '@homepoker/core';
import { z } from 'zod';
import { felt, holdemSetup } from './felt.ts';
import { amount, instant, version } from './fields.ts';
import { tournamentPlay, tournamentSetup } from './tournament.ts';

const text = z.string();

const setup = z.object({
  tableId: text.nullable(),
  name: text,
  type: z.enum(GAME_TYPES),
  mode: z.enum(GAME_MODES),
  currency: text,
  buyIn: amount,
  timeZone: text,
  scheduledAt: instant.nullable(),
  place: text.nullable(),
  seatLimit: z.int().nullable(),
  repeat: z.enum(REPEATS).nullable(),
  repeatFrom: instant.nullable(),
  chipsPerBuyIn: z.int().nullable(),
  chipSet: z.array(z.object({ colour: z.enum(CHIP_COLOURS), value: z.int() })).readonly(),
  plan: z.enum(PLANS),
  bankerSeatId: text.nullable(),
  tournament: tournamentSetup.optional(),
  holdem: holdemSetup.optional(),
});

const gameHead = setup.extend({
  id: text,
  hostId: text,
  status: z.enum(GAME_STATUSES),
  box: z.enum(BOXES),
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
  chips: z.int().nullable(),
  replacesId: text.nullable(),
  targetSeatId: text.nullable(),
  sharerIds: z.array(text).readonly(),
  note: text.nullable(),
  groupId: text.nullable(),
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
  paidSoFar: amount,
  paidAt: instant.nullable(),
});

/** The allow-list of what anyone in a game may see of it. */
const game = gameHead.extend({
  play: tournamentPlay.optional(),
  felt: felt.optional(),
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

export const lastGame = z.object({
  id: text,
  playedAt: instant,
  setup,
  players: z
    .array(z.object({ id: text, kind: z.enum(['member', 'guest']), name: text }))
    .readonly(),
}) satisfies z.ZodType<LastGame>;
