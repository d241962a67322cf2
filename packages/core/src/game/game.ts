import type { Entry } from '../ledger/entry.ts';
import type { Amount } from '../money/amount.ts';
import type { Transfer } from '../settlement/transfer.ts';
import type { GameStatus } from './status.ts';

export const GAME_TYPES = ['cash'] as const;
export const GAME_MODES = ['ledger'] as const;
export const RSVPS = ['invited', 'yes', 'no', 'maybe'] as const;

export type GameType = (typeof GAME_TYPES)[number];
export type GameMode = (typeof GAME_MODES)[number];
export type Rsvp = (typeof RSVPS)[number];

export interface Seat {
  readonly id: string;
  /** Null for a guest. */
  readonly userId: string | null;
  /** The guest's place on the roster, once the server has matched it. */
  readonly guestId: string | null;
  readonly name: string;
  readonly avatarUrl: string | null;
  readonly rsvp: Rsvp;
}

/** What the host chooses on the New game form. Times are epoch milliseconds. */
export interface GameSetup {
  readonly tableId: string | null;
  readonly name: string;
  readonly type: GameType;
  readonly mode: GameMode;
  readonly currency: string;
  readonly buyIn: Amount;
  readonly scheduledAt: number | null;
  readonly timeZone: string;
}

export interface Game extends GameSetup {
  readonly id: string;
  readonly hostId: string;
  readonly status: GameStatus;
  readonly createdAt: number;
  readonly startedAt: number | null;
  /** When play stopped, which is when settling began. */
  readonly endedAt: number | null;
  /** In seat order, which breaks every tie. */
  readonly seats: readonly Seat[];
  /** The log, oldest first. It only grows. */
  readonly entries: readonly Entry[];
  /** Until the game closes, only the payments that the host set; then all of them. */
  readonly transfers: readonly Transfer[];
}

export function findSeat(game: Game, seatId: string): Seat | undefined {
  return game.seats.find((seat) => seat.id === seatId);
}

export function seatOfUser(game: Game, userId: string): Seat | undefined {
  return game.seats.find((seat) => seat.userId === userId);
}

/** The moment that dates a game. */
export function gameDate(game: Pick<Game, 'startedAt' | 'scheduledAt' | 'createdAt'>): number {
  return game.startedAt ?? game.scheduledAt ?? game.createdAt;
}
