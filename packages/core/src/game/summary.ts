import { booksOf } from '../ledger/books.ts';
import { seatsAttending } from '../ledger/box.ts';
import type { Amount } from '../money/amount.ts';
import { type Game, type Rsvp, seatOfUser } from './game.ts';
import { bankerToRemember } from './last-game.ts';

/** A game as one line of a list, for one viewer. */
export interface GameSummary extends Omit<Game, 'seats' | 'entries' | 'transfers'> {
  /** Those going, until the game starts; then those who bought in, or are at a Diwali party. */
  readonly playerCount: number;
  readonly pot: Amount;
  readonly myRsvp: Rsvp;
  readonly myResult: Amount | null;
}

export function summarise(game: Game, viewerId: string): GameSummary {
  const { seats: _seats, entries: _entries, transfers: _transfers, ...head } = game;
  const books = booksOf(game);
  const mySeat = seatOfUser(game, viewerId);
  const mine = books.players.find((player) => player.seat === mySeat);
  const countsGuests =
    game.startedAt === null || (game.type === 'diwali' && game.status !== 'closed');
  return {
    ...head,
    bankerSeatId: bankerToRemember(game),
    playerCount: (countsGuests ? seatsAttending(game) : books.players).length,
    pot: books.pot,
    myRsvp: mySeat?.rsvp ?? 'invited',
    myResult: game.status === 'closed' && mine ? mine.result : null,
  };
}
