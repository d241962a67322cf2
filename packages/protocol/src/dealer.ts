import { DECK, type SeenCards } from '@homepoker/holdem/cards';
import { z } from 'zod';
import type { Contracts } from './contract.ts';
import { gameParams, instant, nothing, version } from './fields.ts';
import { holdemTable, move, stakes, tableHand, turn } from './holdem.ts';

/** A dealt game's id, or a public table's number. */
export const dealerId = z.string().regex(/^[\w-]{1,40}$/, 'Expected a game or table id');

const dealerParams = z.object({ dealerId });
const cards = z.array(z.enum(DECK)).readonly();

const seenCards = z.object({
  holes: z.array(cards.nullable()).readonly(),
  board: cards,
}) satisfies z.ZodType<SeenCards>;

/** What everyone at a dealt table sees. At a public table, a seat's id is its nickname. */
export const sharedView = z.object({
  id: z.string(),
  version,
  stakes,
  table: holdemTable,
  cards: seenCards.nullable(),
  bots: z.array(z.string()),
  leaving: z.array(z.string()),
  turnEndsAt: instant.nullable(),
});

export const ownView = z.object({ seatId: z.string(), cards: cards.nullable() }).nullable();

const dealtView = z.object({ shared: sharedView, own: ownView }).meta({ id: 'DealtView' });
export type DealtView = z.infer<typeof dealtView>;

const publicLobby = z.object({
  wallet: z.int().describe('Play chips that are not on a table'),
  seat: z.object({ tableId: z.string(), chips: z.int() }).nullable(),
  topUp: z.enum(['notNeeded', 'available', 'tomorrow']),
  tables: z.array(
    z.object({
      id: z.string(),
      small: z.int(),
      big: z.int(),
      isPractice: z.boolean(),
      freeSeats: z.int(),
      players: z.int().describe('Leaving out bots'),
    }),
  ),
});
export type PublicLobby = z.infer<typeof publicLobby>;

export const publicStats = z.object({
  hands: z.int(),
  handsWon: z.int(),
  net: z.int(),
  biggestWin: z.int(),
  chipsOverTime: z
    .array(z.object({ at: instant, hand: z.int(), chips: z.int() }))
    .describe('Chips held after a hand, at evenly spaced hands. Hand 0 is before the first.'),
});
export type PublicStats = z.infer<typeof publicStats>;

export const dealerApi = {
  'GET /api/dealt/:dealerId': {
    summary: 'Read a dealt table as you may see it',
    params: dealerParams,
    reply: dealtView,
  },
  'POST /api/dealt/:dealerId/moves': {
    summary: 'Fold, check, call, bet or raise on your turn',
    params: dealerParams,
    body: turn.extend({ move }),
    reply: dealtView,
  },
  'PUT /api/dealt/:dealerId/sitting-out': {
    summary: 'Sit out, or come back',
    params: dealerParams,
    body: z.object({ sittingOut: z.boolean() }),
    reply: dealtView,
  },
  'GET /api/dealt/:dealerId/last-hand': {
    summary: 'Read the last finished hand, with the cards that you saw',
    params: dealerParams,
    reply: z.object({ hand: tableHand, cards: seenCards }),
  },
  'GET /api/games/:gameId/hands': {
    summary: 'Read the hands that you played in a dealt game, as a PHH file',
    params: gameParams,
    reply: z.object({ hands: z.int(), phh: z.string() }),
  },

  'GET /api/public': { summary: 'Read your play chips and the open tables', reply: publicLobby },
  'PUT /api/public/tables/:dealerId/seat': {
    summary: 'Sit at a public table, with up to 100 big blinds',
    params: dealerParams,
    reply: dealtView,
  },
  'DELETE /api/public/tables/:dealerId/seat': {
    summary: 'Leave a public table, folding any hand',
    params: dealerParams,
    reply: dealtView,
  },
  'POST /api/public/top-up': { summary: "Take the day's top-up of play chips", reply: nothing },
  'GET /api/public/stats': { summary: 'Read your play-chip stats', reply: publicStats },
} as const satisfies Contracts;
