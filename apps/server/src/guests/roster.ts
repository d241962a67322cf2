import { findSeat, type Game, type Refusal, refuse } from '@homepoker/core';
import { mergeGuest, removeGuest } from '@homepoker/core/guests';
import type { Sql, Writer } from '../db/database.ts';
import { changeAll, lockGames } from '../games/change-all.ts';
import { noteNewName } from '../games/renaming.ts';
import type { GameStore } from '../games/store.ts';
import { readMemberIds } from '../tables/queries.ts';
import {
  dropGuestIfUnseated,
  hostsTable,
  linkGuest,
  readGuest,
  readGuestGameIds,
} from './queries.ts';

const NOT_ON_ROSTER = refuse('notFound', "That guest is no longer on this table's roster.");

interface RosterGuest {
  readonly tableId: string;
  readonly guestId: string;
}

async function isOnRoster(sql: Sql, tableId: string, guestId: string): Promise<boolean> {
  return (await readGuest(sql, guestId))?.tableId === tableId;
}

async function rename(writer: Writer, guestId: string, name: string): Promise<null> {
  await writer.sql.updateTable('guests').set({ name }).where('id', '=', guestId).execute();
  await noteNewName(writer, 'guestId', guestId);
  return null;
}

export async function renameRosterGuest(
  writer: Writer,
  { tableId, guestId }: RosterGuest,
  name: string,
): Promise<Refusal | null> {
  if (!(await isOnRoster(writer.sql, tableId, guestId))) return NOT_ON_ROSTER;
  return rename(writer, guestId, name);
}

export async function renameSeatedGuest(
  writer: Writer,
  game: Game,
  seatId: string,
  name: string,
): Promise<Refusal | null> {
  const guestId = findSeat(game, seatId)?.guestId;
  if (!guestId) return refuse('notFound', 'No guest has that seat.');
  if (game.tableId !== null && !(await hostsTable(writer.sql, game)))
    return refuse('notAllowed', "Only a table's host can rename its guests.");
  writer.announce('home', await readMemberIds(writer.sql, game.tableId));
  return rename(writer, guestId, name);
}

/** None unless the user hosts the guest's table. */
export async function readGamesToMerge(
  sql: Sql,
  { tableId, guestId }: RosterGuest,
  userId: string,
): Promise<string[]> {
  const table = await sql
    .selectFrom('tables')
    .select('hostId')
    .where('id', '=', tableId)
    .executeTakeFirst();
  const mayMerge = table?.hostId === userId && (await isOnRoster(sql, tableId, guestId));
  return mayMerge ? readGuestGameIds(sql, guestId) : [];
}

export async function mergeRosterGuests(
  games: GameStore,
  writer: Writer,
  { tableId, guestId }: RosterGuest,
  intoId: string,
): Promise<Refusal | null> {
  const { sql } = writer;
  if (guestId === intoId) return refuse('invalid', 'Choose two different guests.');
  if (!(await isOnRoster(sql, tableId, guestId)) || !(await isOnRoster(sql, tableId, intoId)))
    return NOT_ON_ROSTER;
  const locked = await lockGames(games, writer, await readGuestGameIds(sql, guestId));
  const refusal = await changeAll(games, writer, locked, (game) =>
    mergeGuest(game, guestId, intoId),
  );
  if (refusal) return refusal;

  // A code for one seat follows it. A code for all nights must not grow, so both guests' go.
  const codes = sql.deleteFrom('guestCodes').where('guestId', 'in', [guestId, intoId]);
  await codes.where('gameId', 'is', null).execute();
  await sql
    .updateTable('guestCodes')
    .set({ guestId: intoId })
    .where('guestId', '=', guestId)
    .execute();
  const accountId = (await readGuest(sql, guestId))?.accountId;
  if (accountId) await linkGuest(sql, intoId, accountId);
  await dropGuestIfUnseated(sql, guestId, intoId);
  return null;
}

export async function removeRosterGuest(
  games: GameStore,
  writer: Writer,
  { tableId, guestId }: RosterGuest,
): Promise<Refusal | null> {
  const { sql } = writer;
  if (!(await isOnRoster(sql, tableId, guestId))) return NOT_ON_ROSTER;
  const locked = await lockGames(games, writer, await readGuestGameIds(sql, guestId));
  const refusal = await changeAll(games, writer, locked, (game) => removeGuest(game, guestId));
  if (!refusal) await dropGuestIfUnseated(sql, guestId, null);
  return refusal;
}
