import { isPublicTableId } from '@homepoker/core';
import { isSameTurn, turnOf } from '@homepoker/holdem';
import type { Sql, Writer } from '../db/database.ts';
import { loadPublicVenue } from '../public-tables/public-venue.ts';
import type { Services } from '../services.ts';
import { lockDealer, readDealer, saveDealer } from './dealer-rows.ts';
import { type Dealing, type Deals, playForAbsent } from './dealing.ts';
import { GameVenue } from './game-venue.ts';
import type { DealerRow } from './schema.ts';
import { fromStoredJson, toStoredJson } from './stored-json.ts';
import type { Venue } from './venue.ts';
import { nextWait, type Wait } from './waiting.ts';

/** A venue and its dealer, as one transaction finds them. No process keeps one beyond that. */
export interface Room<At extends Venue = Venue> {
  readonly id: string;
  readonly version: number;
  readonly venue: At;
  readonly deals: Deals;
  readonly wait: Wait;
}

export function roomOf<At extends Venue>(row: DealerRow, venue: At): Room<At> {
  const { id, version, awaits, dueAt } = row;
  const deals = row.deals ? fromStoredJson<Deals>(row.deals) : { hand: null, previous: null };
  return { id, version, venue, deals, wait: { awaits, dueAt } };
}

async function complete(
  { games, now }: Services,
  sql: Sql,
  row: DealerRow | undefined,
): Promise<Room | null> {
  if (!row) return null;
  const stored = isPublicTableId(row.id) ? null : await games.read(sql, row.id);
  const venue = stored
    ? new GameVenue(games, stored, now())
    : await loadPublicVenue(sql, row.id, now());
  return venue && roomOf<Venue>(row, venue);
}

export async function readRoom(services: Services, sql: Sql, id: string): Promise<Room | null> {
  return complete(services, sql, await readDealer(sql, id));
}

/** Holds the room until the transaction ends. A game is locked before its dealer. */
export async function lockRoom(
  services: Services,
  writer: Writer,
  id: string,
): Promise<Room | null> {
  if (!isPublicTableId(id)) await services.games.lock(writer, id);
  return complete(services, writer.sql, await lockDealer(writer, id));
}

/** Plays any turns of absent players, and writes what a locked room has become. */
export async function saveRoom(
  writer: Writer,
  room: Room,
  changes: Pick<Dealing, 'table'> & Partial<Dealing>,
  now: number,
): Promise<Room> {
  const { table, deals } = playForAbsent(
    { deals: room.deals, ...changes },
    room.venue.scene.sitters,
  );
  const venue = await room.venue.save(writer, { table, deals });
  const hasMovedOn = !isSameTurn(turnOf(room.venue.scene.table), turnOf(table));
  const wait = nextWait(room.wait, hasMovedOn, venue.scene, now);
  const version = await saveDealer(writer, room.id, {
    ...wait,
    ...(deals !== room.deals && { deals: toStoredJson(deals) }),
  });
  return { id: room.id, version, venue, deals, wait };
}
