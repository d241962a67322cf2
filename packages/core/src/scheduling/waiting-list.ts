// Those waiting stand in seat order, so joining the list moves a seat to the end.
import type { Game, Seat } from '../game/game.ts';

export function waitingList({ seats }: Game): Seat[] {
  return seats.filter(({ rsvp }) => rsvp === 'waiting');
}

export function freeSeats({ seatLimit, seats }: Game): number {
  return (seatLimit ?? Infinity) - seats.filter(({ rsvp }) => rsvp === 'yes').length;
}

export function toBackOfList(game: Game, seatId: string): Game {
  const others = game.seats.filter(({ id }) => id !== seatId);
  return { ...game, seats: [...others, ...game.seats.filter(({ id }) => id === seatId)] };
}

/** Gives free seats to those who have waited longest. After Start, that is up to the host. */
export function admitWaiting(game: Game): Game {
  if (game.status !== 'scheduled') return game;
  const admitted = new Set(waitingList(game).slice(0, Math.max(0, freeSeats(game))));
  if (admitted.size === 0) return game;
  return {
    ...game,
    seats: game.seats.map((seat) => (admitted.has(seat) ? { ...seat, rsvp: 'yes' } : seat)),
  };
}
