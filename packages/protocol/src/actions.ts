import {
  type Action,
  GAME_MODES,
  GAME_TYPES,
  LIMITS,
  REBUY_MULTIPLIERS,
  RSVPS,
} from '@homepoker/core';
import { z } from 'zod';
import { amount, currency, id, instant, name, reference, timeZone } from './fields.ts';

function perSeat<Item extends z.ZodType>(item: Item, each = 1): z.ZodArray<Item> {
  const limit = `A game can have at most ${LIMITS.seatsPerGame} seats.`;
  return z.array(item).max(LIMITS.seatsPerGame * each, limit);
}

const player = z.object({ id, kind: z.enum(['member', 'guest']), name });
const players = perSeat(player);
const rsvp = z.enum(RSVPS);
const payment = z.object({ fromSeatId: id, toSeatId: id, amount });

const setup = z.object({
  tableId: id.nullable(),
  name,
  type: z.enum(GAME_TYPES),
  mode: z.enum(GAME_MODES),
  currency,
  buyIn: amount,
  scheduledAt: instant.nullable(),
  timeZone,
});

/** A released action never changes meaning: devices may hold it in their outbox for months. */
export const action = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('createGame'), setup, hostName: name }),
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
    z.object({ type: z.literal('cashOut'), seatId: id, amount, playsOn: z.boolean() }),
    z.object({ type: z.literal('correctCashOut'), entryId: reference, amount }),
    z.object({ type: z.literal('undo'), entryId: reference }),

    payment.extend({ type: z.literal('setPayment'), replacesId: reference.nullable() }),
    z.object({ type: z.literal('clearPayment'), transferId: reference }),
    z.object({
      type: z.literal('endGame'),
      results: perSeat(z.object({ seatId: id, result: amount })),
      payments: perSeat(payment, 5),
    }),
    z.object({ type: z.literal('markPaid'), transferId: reference, paid: z.boolean() }),
  ])
  .meta({ id: 'Action' }) satisfies z.ZodType<Action>;
