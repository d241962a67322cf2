import {
  type Action,
  BOXES,
  CHIP_COLOURS,
  GAME_MODES,
  GAME_TYPES,
  PLANS,
  REBUY_MULTIPLIERS,
  REPEATS,
  RSVPS,
  tidyName,
} from '@homepoker/core';
import { z } from 'zod';
import { holdemSetup, tableActions } from './felt.ts';
import { amount, currency, id, instant, name, perSeat, reference, timeZone } from './fields.ts';
import { tournamentActions, tournamentSetup } from './tournament.ts';

const player = z.object({ id, kind: z.enum(['member', 'guest']), name });
const players = perSeat(player);
const rsvp = z.enum(RSVPS).exclude(['waiting']);
const payment = z.object({ fromSeatId: id, toSeatId: id, amount });

export const settlement = z.object({
  results: perSeat(z.object({ seatId: id, result: amount })).readonly(),
  payments: perSeat(payment, 5).readonly(),
});

const chips = z.int().optional().describe('The chip total that the amount was worked out from');

const chipSetup = z.object({
  chipsPerBuyIn: z.int().nullable(),
  chipSet: z
    .array(z.object({ colour: z.enum(CHIP_COLOURS), value: z.int() }))
    .max(CHIP_COLOURS.length)
    .readonly(),
});
const planSetup = z.object({ plan: z.enum(PLANS), bankerSeatId: id.nullable() });

const schedule = z.object({
  scheduledAt: instant.nullable(),
  timeZone,
  place: z.string().overwrite(tidyName).nullable(),
  seatLimit: z.int().nullable(),
  repeat: z.enum(REPEATS).nullable(),
  repeatFrom: instant.nullable(),
});

const setup = z.object({
  ...schedule.shape,
  ...chipSetup.shape,
  ...planSetup.shape,
  tableId: id.nullable(),
  name,
  type: z.enum(GAME_TYPES),
  mode: z.enum(GAME_MODES),
  currency,
  buyIn: amount,
  tournament: tournamentSetup.optional(),
  holdem: holdemSetup.optional(),
});

/** A released action never changes meaning: devices may hold it in their outbox for months. */
export const action = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('createGame'), setup, hostName: name }),
    z.object({
      type: z.literal('editGame'),
      changes: schedule.extend({ name, buyIn: amount }).partial(),
    }),
    z.object({ type: z.literal('start'), players }),
    z.object({ type: z.literal('cancel') }),
    z.object({ type: z.literal('settle') }),
    z.object({ type: z.literal('keepPlaying') }),

    z.object({ type: z.literal('invite'), players, rsvp }),
    z.object({ type: z.literal('rsvp'), player, rsvp }),
    z.object({ type: z.literal('removeSeat'), seatId: id }),

    z.object({ type: z.literal('addPlayers'), players }),
    z.object({ type: z.literal('rebuy'), seatId: id, multiplier: z.literal(REBUY_MULTIPLIERS) }),
    z.object({ type: z.literal('buyIn'), seatId: id, amount }),
    z.object({ type: z.literal('missedRebuy'), seatId: id, amount }),
    z.object({ type: z.literal('cashOut'), seatId: id, amount, chips, playsOn: z.boolean() }),
    z.object({ type: z.literal('correctCashOut'), entryId: reference, amount, chips }),
    chipSetup.extend({ type: z.literal('setChips') }),
    z.object({ type: z.literal('adjust'), adjustments: perSeat(z.object({ seatId: id, amount })) }),
    z.object({ type: z.literal('undo'), entryId: reference }),

    ...tournamentActions,
    ...tableActions,

    z.object({ type: z.literal('boxIn'), seatId: id, amount }),
    z.object({ type: z.literal('boxOut'), seatId: id, amount }),
    z.object({ type: z.literal('setBox'), box: z.enum(BOXES) }),

    z.object({ type: z.literal('recordPayments'), payments: perSeat(payment) }),
    z.object({
      type: z.literal('addCost'),
      seatId: id,
      amount,
      sharerIds: perSeat(id),
      note: name.nullable(),
    }),

    planSetup.extend({ type: z.literal('setPlan') }),
    payment.extend({ type: z.literal('setPayment'), replacesId: reference.nullable() }),
    z.object({ type: z.literal('clearPayment'), transferId: reference }),
    settlement.extend({ type: z.literal('endGame') }),
    z.object({
      type: z.literal('markPaid'),
      transferId: reference,
      paid: z.boolean(),
      backTo: amount.optional(),
    }),
    z.object({ type: z.literal('markPartPaid'), transferId: reference, paidSoFar: amount }),
    z.object({ type: z.literal('reopen') }),
  ])
  .meta({ id: 'Action' }) satisfies z.ZodType<Action>;
