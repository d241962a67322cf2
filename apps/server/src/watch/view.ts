import type { Entry, Game, Seat, TournamentPlay, Transfer } from '@homepoker/core';
import { digest } from '../secrets.ts';

/** Stands in for an account's, seat's or game's id. It is stable under one link and no other. */
type Alias = (id: string) => string;

function watchedEntry(entry: Entry, alias: Alias, refer: Alias): Entry {
  return {
    id: refer(entry.id),
    seatId: alias(entry.seatId),
    kind: entry.kind,
    amount: entry.amount,
    multiplier: entry.multiplier,
    chips: entry.chips,
    replacesId: entry.replacesId && refer(entry.replacesId),
    targetSeatId: entry.targetSeatId && alias(entry.targetSeatId),
    sharerIds: entry.sharerIds.map(alias),
    note: entry.note,
    groupId: entry.groupId && refer(entry.groupId),
    createdBy: alias(entry.createdBy),
    createdAt: entry.createdAt,
    deviceId: '',
    undoneBy: entry.undoneBy && alias(entry.undoneBy),
    undoneAt: entry.undoneAt,
  };
}

function watchedTransfer(transfer: Transfer, alias: Alias, refer: Alias): Transfer {
  return {
    id: refer(transfer.id),
    fromSeatId: alias(transfer.fromSeatId),
    toSeatId: alias(transfer.toSeatId),
    amount: transfer.amount,
    manual: transfer.manual,
    paidSoFar: transfer.paidSoFar,
    paidAt: transfer.paidAt,
  };
}

function watchedPlay({ clock, entryClosed, draw }: TournamentPlay, alias: Alias): TournamentPlay {
  return {
    clock,
    entryClosed,
    draw: draw && {
      chairsPerTable: draw.chairsPerTable,
      chairs: draw.chairs.map(({ seatId, table, chair }) => ({
        seatId: alias(seatId),
        table,
        chair,
      })),
    },
  };
}

function watchedSeat({ id, userId, name, rsvp }: Seat, alias: Alias): Seat {
  return {
    id: alias(id),
    userId: userId && alias(userId),
    guestId: null,
    name,
    avatarUrl: null,
    rsvp,
  };
}

/**
 * The allow-list of what a watch link shows. Name each field rather than spreading, so that a new
 * one stays private until it is listed here, and pass every seat's or account's id through `alias`.
 */
export function watchedGame(game: Game, code: string): Game {
  const aliases = new Map<string, string>();
  const alias: Alias = (id) => {
    const masked = aliases.get(id) ?? digest(`${code} ${id}`).slice(0, 12);
    aliases.set(id, masked);
    return masked;
  };
  // An imported game's entries and payments are numbered after the game.
  const refer: Alias = (id) => id.replace(game.id, alias(game.id));
  const shown: Omit<Game, 'seats'> = {
    id: alias(game.id),
    tableId: null,
    hostId: alias(game.hostId),
    name: game.name,
    type: game.type,
    mode: game.mode,
    status: game.status,
    currency: game.currency,
    buyIn: game.buyIn,
    chipsPerBuyIn: game.chipsPerBuyIn,
    chipSet: game.chipSet,
    plan: game.plan,
    bankerSeatId: game.bankerSeatId && alias(game.bankerSeatId),
    box: game.box,
    tournament: game.tournament,
    play: game.play && watchedPlay(game.play, alias),
    timeZone: game.timeZone,
    scheduledAt: game.scheduledAt,
    // The place is often the host's home.
    place: null,
    seatLimit: game.seatLimit,
    repeat: null,
    repeatFrom: null,
    createdAt: game.createdAt,
    startedAt: game.startedAt,
    endedAt: game.endedAt,
    entries: game.entries.map((entry) => watchedEntry(entry, alias, refer)),
    transfers: game.transfers.map((transfer) => watchedTransfer(transfer, alias, refer)),
  };
  // Someone who was only invited is no part of the night, unless the records above name them.
  const seats = game.seats.filter(({ id, rsvp }) => rsvp === 'yes' || aliases.has(id));
  return { ...shown, seats: seats.map((seat) => watchedSeat(seat, alias)) };
}
