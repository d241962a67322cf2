import { isPublicTableId, type Refusal, refuse } from '@homepoker/core';
import { MOST_PLAYERS, runningHand } from '@homepoker/holdem';
import type { Writer } from '../db/database.ts';
import { lockDealer } from '../dealer/dealer-rows.ts';
import { type Room, roomOf, saveRoom } from '../dealer/rooms.ts';
import { sitterOf } from '../dealer/venue.ts';
import { openTableAfter } from './lobby.ts';
import { newNickname } from './nicknames.ts';
import { loadPublicVenue, type PublicVenue } from './public-venue.ts';
import { addToWallet, lockWallet, readSeatTableId } from './wallets.ts';

const NO_SUCH_TABLE = refuse('notFound', 'There is no such public table.');

async function lockTable(
  writer: Writer,
  id: string,
  now: number,
): Promise<Room<PublicVenue> | null> {
  const row = isPublicTableId(id) && (await lockDealer(writer, id));
  const venue = row && (await loadPublicVenue(writer.sql, id, now));
  return row && venue ? roomOf(row, venue) : null;
}

export async function sit(
  writer: Writer,
  tableId: string,
  userId: string,
  now: number,
): Promise<Room | Refusal> {
  const { sql } = writer;
  const room = await lockTable(writer, tableId, now);
  if (!room) return NO_SUCH_TABLE;
  if (sitterOf(room.venue, userId)) return room;
  const wallet = await lockWallet(sql, userId);
  if ((await readSeatTableId(sql, userId)) !== null) {
    return refuse('seatInUse', 'You have a seat at another table. Leave that one first.');
  }
  if (wallet.chips === 0)
    return refuse('limit', 'You have no play chips left. The lobby has a daily top-up.');
  const { seats, hand, previous } = room.venue.scene.table;
  if (seats.length === MOST_PLAYERS) return refuse('limit', 'That table has just filled up.');

  const chips = Math.min(wallet.chips, room.venue.buyIn);
  await addToWallet(sql, userId, -chips);
  // A nickname from a hand that can still be seen would show its cards to the newcomer.
  const taken = [
    ...seats.map(({ id }) => id),
    ...(hand?.seatIds ?? []),
    ...(previous?.seatIds ?? []),
  ];
  const ready = seats.length === 0 ? room.venue.withBots() : room.venue;
  const venue = ready.withSitter(newNickname(taken), userId, chips);
  if (venue.scene.table.seats.length === MOST_PLAYERS) {
    await openTableAfter(sql, tableId, venue.scene.rules.stakes);
  }
  const { table } = venue.scene;
  const wasDeserted = !runningHand(table) && room.venue.scene.sitters.every(({ isBot }) => isBot);
  // Otherwise the newcomer would be shown the result of a hand that may be days old.
  const shown = wasDeserted ? { ...table, hand: null, previous: null } : table;
  return saveRoom(writer, { ...room, venue }, { table: shown }, now);
}

export async function leave(
  writer: Writer,
  tableId: string,
  userId: string,
  now: number,
): Promise<Room | Refusal> {
  const room = await lockTable(writer, tableId, now);
  if (!room) return NO_SUCH_TABLE;
  const sitter = sitterOf(room.venue, userId);
  if (!sitter) return room;
  const venue = room.venue.withLeaver(sitter.seatId);
  return saveRoom(writer, { ...room, venue }, { table: venue.scene.table }, now);
}

export async function leaveAnyTable(writer: Writer, userId: string, now: number): Promise<void> {
  const tableId = await readSeatTableId(writer.sql, userId);
  if (tableId !== null) await leave(writer, tableId, userId, now);
}
