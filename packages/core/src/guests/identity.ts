// Who a guest's seat belongs to. The seat keeps its id, so no entry or payment changes.
import { type Game, gameDate, type Seat, seatOfUser } from '../game/game.ts';
import { removeSeat } from '../game/seating.ts';
import { UNFINISHED } from '../game/status.ts';
import { isUndone, seatsNamedBy } from '../ledger/entry.ts';
import { isRefusal, type Refusal, refuse } from '../refusal.ts';

export function seatOfGuest(game: Game, guestId: string): Seat | undefined {
  return game.seats.find((seat) => seat.guestId === guestId);
}

function changeGuest(game: Game, guestId: string, changes: Partial<Seat>): Game {
  const seats = game.seats.map((seat) =>
    seat.guestId === guestId ? { ...seat, ...changes } : seat,
  );
  return { ...game, seats };
}

/** A regular table's games share a name, so the date tells them apart. */
function nameAndDate(game: Game): string {
  const date = new Date(gameDate(game)).toLocaleDateString('en-US', {
    dateStyle: 'medium',
    timeZone: game.timeZone,
  });
  return `${game.name} on ${date}`;
}

function tookPart({ entries, transfers }: Game, { id }: Seat): boolean {
  return (
    entries.some((entry) => !isUndone(entry) && seatsNamedBy(entry).includes(id)) ||
    transfers.some(({ fromSeatId, toSeatId }) => fromSeatId === id || toSeatId === id)
  );
}

/**
 * Once a game is over, a name that was entered but never played is no seat. One that undone
 * entries name must stay for the log, so it is left with no owner.
 */
function withoutIdleSeat(game: Game, seats: readonly Seat[]): Game | undefined {
  if (UNFINISHED.includes(game.status)) return undefined;
  const idle = seats.find((seat) => !tookPart(game, seat));
  if (!idle?.guestId) return undefined;
  const removed = removeSeat(game, idle.id);
  return isRefusal(removed) ? changeGuest(game, idle.guestId, { guestId: null }) : removed;
}

export function removeGuest(game: Game, guestId: string): Game | Refusal {
  const seat = seatOfGuest(game, guestId);
  if (!seat) return game;
  return (
    withoutIdleSeat(game, [seat]) ??
    refuse('seatInUse', `They have a seat in ${nameAndDate(game)}, so they stay on the roster.`)
  );
}

/** A night that the guest missed is not theirs to claim, nor in the way of those they played. */
export function claimGuest(game: Game, guestId: string, userId: string): Game | Refusal {
  const seat = seatOfGuest(game, guestId);
  const missed = seat ? withoutIdleSeat(game, [seat]) : game;
  if (missed) return missed;
  return seatOfUser(game, userId)
    ? refuse('seatInUse', `You already have a seat in ${nameAndDate(game)}, and cannot hold two.`)
    : changeGuest(game, guestId, { userId, guestId: null });
}

export function mergeGuest(game: Game, guestId: string, intoId: string): Game | Refusal {
  const seats = [guestId, intoId].flatMap((id) => seatOfGuest(game, id) ?? []);
  const single = seats.length < 2 ? game : withoutIdleSeat(game, seats);
  return single
    ? changeGuest(single, guestId, { guestId: intoId })
    : refuse('seatInUse', `Both have a seat in ${nameAndDate(game)}, so they cannot be merged.`);
}
