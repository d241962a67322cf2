import { booksOf } from '../ledger/books.ts';
import { type Game, gameDate, type Seat } from './game.ts';
import { type Player, playerOf } from './seating.ts';
import { type GameSetup, setupOf } from './setup.ts';

/** What a table remembers of a game, to start the next one from. */
export interface LastGame {
  readonly id: string;
  readonly playedAt: number;
  readonly setup: GameSetup;
  readonly players: readonly Player[];
}

/** The id that this person's seat will have in another game. */
export function personId({ id, userId, guestId }: Seat): string {
  return userId ?? guestId ?? id;
}

/** The banker, by the id that their seat will have in another game. */
export function bankerToRemember({ seats, bankerSeatId }: Game): string | null {
  const banker = seats.find(({ id }) => id === bankerSeatId);
  return banker ? personId(banker) : bankerSeatId;
}

export function lastGameOf(game: Game): LastGame {
  return {
    id: game.id,
    playedAt: gameDate(game),
    setup: { ...setupOf(game), bankerSeatId: bankerToRemember(game) },
    players: booksOf(game).players.map(({ seat }) => ({ ...playerOf(seat), id: personId(seat) })),
  };
}
