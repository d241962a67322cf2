// The allow-lists of a Hold'em table, for chips games and dealt ones alike. None holds a card.
import {
  type Move,
  MOVE_KINDS,
  type Stakes,
  STREETS,
  type Table,
  type TableHand,
  type Turn,
} from '@homepoker/holdem';
import { z } from 'zod';

const whole = z.int().min(0);
const list = <Item extends z.ZodType>(item: Item): z.ZodType<readonly z.output<Item>[]> =>
  z.array(item);

export const move = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('fold') }),
  z.object({ kind: z.literal('call').describe('Checks when there is nothing to call') }),
  z.object({ kind: z.literal('raise').describe('Bets when there is no bet'), to: whole }),
]) satisfies z.ZodType<Move>;

export const turn = z.object({
  handNo: whole,
  turn: whole.describe('The moves made so far in the hand, plus 1 once its pots are won'),
}) satisfies z.ZodType<Turn>;

export const stakes = z.object({
  small: whole,
  big: whole,
  ante: whole,
  bigBlindAnte: z.boolean(),
}) satisfies z.ZodType<Stakes>;

const street = z.enum(STREETS);
const rotation = z.object({ bigBlindAt: whole.nullable(), owing: list(z.string()) });

const betting = z.object({
  setup: z.object({
    stacks: list(whole),
    blinds: list(whole),
    antes: list(whole),
    antesAreDead: z.boolean(),
    minBet: whole,
    bigBlind: whole,
  }),
  players: list(
    z.object({
      stack: whole,
      bet: whole,
      staked: whole,
      folded: z.boolean(),
      actedAt: whole.nullable(),
    }),
  ),
  moves: list(
    z.object({ player: whole, street, kind: z.enum(MOVE_KINDS), to: whole, allIn: z.boolean() }),
  ),
  street,
  toAct: whole.nullable(),
  price: whole,
  fullRaise: whole,
  deadChips: whole,
});

export const tableHand = z
  .object({
    no: whole,
    seatIds: list(z.string()).describe("The hand's players, from the button's left"),
    betting,
    awards: list(list(z.object({ player: whole, chips: whole }))).nullable(),
    rotationBefore: rotation,
  })
  .meta({ id: 'HoldemHand' }) satisfies z.ZodType<TableHand>;

export const holdemTable = z
  .object({
    seats: list(
      z.object({
        id: z.string(),
        position: whole,
        stack: whole.describe('Chips that are in no hand'),
        sittingOut: z.boolean(),
        timeouts: whole,
      }),
    ),
    handsDealt: whole,
    rotation,
    hand: tableHand.nullable(),
    previous: tableHand.nullable(),
  })
  .meta({ id: 'HoldemTable' }) satisfies z.ZodType<Table>;
