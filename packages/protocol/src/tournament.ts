import {
  LIMITS,
  PAYOUT_STEPS,
  TOURNAMENT_LIMITS,
  type TournamentPlay,
  type TournamentSetup,
} from '@homepoker/core';
import { z } from 'zod';
import { amount, id, instant, perSeat, upToFirstFault } from './fields.ts';

const DAY_MS = 86_400_000;

const topUp = z.object({ price: amount, chips: z.int() }).nullable();

const level = z.object({
  small: z.int(),
  big: z.int(),
  ante: z.int(),
  minutes: z.int(),
  breakMinutes: z.int().describe('The break that follows this level, or 0'),
});

export const tournamentSetup = z.object({
  payoutPct: perSeat(z.number()).readonly().describe('One percentage for each paid place'),
  payoutStep: z.literal(PAYOUT_STEPS).describe('Lower prizes round down to this many whole units'),
  bounty: amount,
  reentryAllowed: z.boolean(),
  lastEntryLevel: z.int().nullable(),
  rebuy: topUp,
  addOn: topUp,
  startingStack: z.int(),
  levels: z
    .array(level)
    .max(
      TOURNAMENT_LIMITS.levels,
      `A tournament can have at most ${TOURNAMENT_LIMITS.levels} levels.`,
    )
    .readonly(),
}) satisfies z.ZodType<TournamentSetup>;

const position = z.object({
  level: z.int().min(1).max(TOURNAMENT_LIMITS.levels),
  onBreak: z.boolean().describe('In the break after that level'),
  elapsedMs: z.int().min(-DAY_MS).max(DAY_MS).describe('Since it began; negative after added time'),
});

const chair = z.object({
  seatId: id,
  table: z.int().min(1).max(LIMITS.seatsPerGame),
  chair: z.int(),
});

export const tournamentPlay = z.object({
  clock: position.extend({ runningSince: instant.nullable().describe('Null while paused') }),
  entryClosed: z.boolean(),
  draw: z.object({ chairsPerTable: z.int(), chairs: z.array(chair).readonly() }).nullable(),
}) satisfies z.ZodType<TournamentPlay>;

const bustOut = z.object({ seatId: id, winnerIds: perSeat(id), stack: z.int().nullable() });

export const tournamentActions = [
  z.object({
    type: z.literal('bustOut'),
    out: upToFirstFault(perSeat(bustOut)).describe('All who went out on one hand'),
  }),
  z.object({ type: z.literal('reenter'), seatId: id }),
  z.object({ type: z.literal('topUp'), seatId: id, kind: z.enum(['rebuy', 'addon']) }),
  z.object({ type: z.literal('deal'), shares: perSeat(z.object({ seatId: id, amount })) }),

  z.object({ type: z.literal('pauseClock'), position }),
  z.object({ type: z.literal('resumeClock') }),
  z.object({ type: z.literal('moveClock'), position }),
  z.object({ type: z.literal('closeEntry'), closed: z.boolean() }),
  z.object({ type: z.literal('drawSeats'), chairsPerTable: z.int() }),
  z.object({ type: z.literal('moveSeats'), chairs: perSeat(chair) }),
  z.object({ type: z.literal('setTournament'), tournament: tournamentSetup }),
] as const;
