import type { Entry } from '../ledger/entry.ts';
import type { Felt } from '../play/felt.ts';
import type { Transfer } from '../settlement/transfer.ts';
import type { TournamentPlay } from '../tournament/tournament.ts';
import type { GameSetup } from './setup.ts';
import type { GameStatus } from './status.ts';

export const BOXES = ['cash', 'paper'] as const;
export const RSVPS = ['invited', 'yes', 'no', 'maybe', 'waiting'] as const;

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

export interface Game extends GameSetup {
  readonly id: string;
  readonly hostId: string;
  readonly status: GameStatus;
  readonly createdAt: number;
  readonly startedAt: number | null;
  /** When play stopped. A game that is live again only for a later correction keeps it. */
  readonly endedAt: number | null;
  /** Whether a Diwali box held cash, or was on paper and so leaves its results to be paid. */
  readonly box: (typeof BOXES)[number];
  /** Only in a tournament that has started. */
  readonly play?: TournamentPlay;
  /** Only in a chips or dealt game that has started. */
  readonly felt?: Felt;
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
