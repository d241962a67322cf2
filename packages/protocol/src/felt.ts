import type { Felt, HoldemSetup } from '@homepoker/core';
import { MOST_PLAYERS } from '@homepoker/holdem';
import { z } from 'zod';
import { id } from './fields.ts';
import { holdemTable, move, stakes, turn } from './holdem.ts';

const seatIds = z.array(id).max(MOST_PLAYERS);

export const holdemSetup = z.object({
  blinds: stakes.omit({ bigBlindAnte: true }).nullable(),
  ownPhones: z.boolean(),
}) satisfies z.ZodType<HoldemSetup>;

export const felt = z.object({
  table: holdemTable,
  paused: z.boolean(),
  bustOuts: z.array(z.object({ handNo: z.int(), entryId: z.string() })).readonly(),
  closingEntryId: z.string().nullable(),
}) satisfies z.ZodType<Felt>;

export const tableActions = [
  turn.extend({ type: z.literal('dealHand'), stakes }),
  turn.extend({
    type: z.literal('playMove'),
    seatId: id,
    move,
    price: z.int().min(0).describe('The bet that the player faced'),
  }),
  turn.extend({ type: z.literal('awardPots'), potWinners: z.array(seatIds).max(MOST_PLAYERS) }),
  turn.extend({ type: z.literal('takeBack') }),
  z.object({ type: z.literal('sitOut'), seatId: id, sittingOut: z.boolean() }),
  z.object({ type: z.literal('arrangeSeats'), seatIds }),
  z.object({ type: z.literal('cashOutStack'), seatId: id }),
  z.object({ type: z.literal('pauseDealing'), paused: z.boolean() }),
  z.object({ type: z.literal('setHoldem'), holdem: holdemSetup }),
] as const;
