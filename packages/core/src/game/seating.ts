import { seatsNamedBy } from '../ledger/entry.ts';
import { LIMITS } from '../limits.ts';
import { isRefusal, type Refusal, refuse } from '../refusal.ts';
import { admitWaiting, freeSeats, toBackOfList } from '../scheduling/waiting-list.ts';
import { findSeat, type Game, type Rsvp, type Seat, seatOfUser } from './game.ts';
import type { Rules } from './rule.ts';
import { RECORDING, UNFINISHED } from './status.ts';

/**
 * Someone to seat. `id` becomes the seat's id: a member's user id, a roster guest's id, or a new
 * one. Two devices that seat the same person therefore name the same seat.
 */
export interface Player {
  readonly id: string;
  readonly kind: 'member' | 'guest';
  readonly name: string;
}

export type SeatingAction =
  | { readonly type: 'invite'; readonly players: readonly Player[]; readonly rsvp: Rsvp }
  | { readonly type: 'rsvp'; readonly player: Player; readonly rsvp: Rsvp }
  | { readonly type: 'removeSeat'; readonly seatId: string };

export const NO_SUCH_SEAT: Refusal = refuse('notFound', 'That player is not in this game.');
export const NOT_HOST: Refusal = refuse('notHost', 'Only the host can change this');

export function playerOf(seat: Seat): Player {
  return { id: seat.id, kind: seat.userId === null ? 'guest' : 'member', name: seat.name };
}

/** Gives each player this answer, and a seat if they have none. */
export function seatPlayers(game: Game, players: readonly Player[], rsvp: Rsvp): Game | Refusal {
  const seats = new Map(game.seats.map((seat) => [seat.id, seat]));
  for (const { id, kind, name } of players) {
    const seat = seats.get(id);
    const userId = kind === 'member' ? id : null;
    if (seat) {
      if (seat.rsvp !== rsvp) seats.set(id, { ...seat, rsvp });
    } else if (userId !== null && seatOfUser(game, userId)) {
      return refuse('idTaken', 'That player already has a seat.');
    } else {
      seats.set(id, { id, userId, guestId: null, name, avatarUrl: null, rsvp });
    }
  }
  if (seats.size > LIMITS.seatsPerGame) {
    return refuse('limit', `A game can have at most ${LIMITS.seatsPerGame} seats.`);
  }
  const next = [...seats.values()];
  return next.every((seat, index) => seat === game.seats[index])
    ? game
    : admitWaiting({ ...game, seats: next });
}

/** A player's own yes respects the seat limit. The host's tick does not. */
function answer(game: Game, player: Player, rsvp: Rsvp): Game | Refusal {
  if (rsvp !== 'yes' || freeSeats(game) > 0) return seatPlayers(game, [player], rsvp);
  const held = findSeat(game, player.id)?.rsvp;
  if (held === 'yes' || held === 'waiting') return game;
  const seated = seatPlayers(game, [player], 'waiting');
  return isRefusal(seated) ? seated : toBackOfList(seated, player.id);
}

export function removeSeat(game: Game, seatId: string): Game | Refusal {
  const seat = findSeat(game, seatId);
  if (!seat) return game;
  if (seat.userId === game.hostId) return refuse('seatInUse', 'The host keeps a seat.');
  const isNamed =
    game.entries.some((entry) => seatsNamedBy(entry).includes(seatId)) ||
    game.transfers.some(({ fromSeatId, toSeatId }) => [fromSeatId, toSeatId].includes(seatId));
  if (isNamed) {
    return refuse('seatInUse', 'A player with entries in the log stays in the game.');
  }
  return admitWaiting({ ...game, seats: game.seats.filter((other) => other !== seat) });
}

/** Someone who leaves a table stops hosting its games, and keeps only seats they played in. */
export function withoutMember(game: Game, userId: string, tableHost: Player): Game {
  let next = game;
  if (game.hostId === userId) {
    const seated = seatOfUser(game, tableHost.id) ? game : seatPlayers(game, [tableHost], 'no');
    next = { ...(isRefusal(seated) ? game : seated), hostId: tableHost.id };
  }
  const seat = seatOfUser(next, userId);
  // Diwali has no buy-in to hold a seat, and its host may have entries still to send.
  const isAtTheBox =
    next.type === 'diwali' && RECORDING.includes(next.status) && seat?.rsvp === 'yes';
  const unseated = seat && !isAtTheBox ? removeSeat(next, seat.id) : next;
  return isRefusal(unseated) ? next : unseated;
}

export const seatingRules: Rules<SeatingAction> = {
  invite: {
    by: 'host',
    during: UNFINISHED,
    apply: (game, { players, rsvp }) => seatPlayers(game, players, rsvp),
  },
  rsvp: {
    by: 'anyone',
    during: ['scheduled'],
    apply(game, { player, rsvp }, tap) {
      const owner = findSeat(game, player.id) ?? { userId: player.kind === 'member' && player.id };
      return owner.userId === tap.userId ? answer(game, player, rsvp) : NOT_HOST;
    },
  },
  removeSeat: {
    by: 'host',
    during: UNFINISHED,
    apply: (game, { seatId }) => removeSeat(game, seatId),
  },
};
