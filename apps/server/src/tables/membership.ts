import {
  type Game,
  LIMITS,
  type Player,
  type Refusal,
  refuse,
  withoutMember,
} from '@homepoker/core';
import { lockUser } from '../accounts/users.ts';
import type { Sql, Writer } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import { isInGame } from '../games/access.ts';
import { newInviteCode } from '../secrets.ts';
import type { Services } from '../services.ts';
import { setWatchCode } from '../watch/links.ts';
import { readMemberIds, readMembers, readRoster, TABLE_FULL } from './queries.ts';

interface Removal {
  readonly userId: string;
  readonly byId: string;
}

const TOO_MANY_TABLES = refuse(
  'limit',
  `You can be at ${LIMITS.tablesPerUser} tables at most. Leave one first.`,
);

/** Home reads all of a user's tables. The user stays locked, so that the count holds. */
export async function tableCountFault({ sql }: Writer, userId: string): Promise<Refusal | null> {
  await lockUser(sql, userId);
  const { tables } = await sql
    .selectFrom('members')
    .select(({ fn }) => fn.countAll<number>().as('tables'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return tables < LIMITS.tablesPerUser ? null : TOO_MANY_TABLES;
}

export async function addMember(
  writer: Writer,
  tableId: string,
  userId: string,
  now: number,
): Promise<Refusal | null> {
  const memberIds = await readMemberIds(writer.sql, tableId);
  if (memberIds.includes(userId)) return null;
  const guests = await readRoster(writer.sql, tableId);
  if (memberIds.length + guests.length >= LIMITS.peoplePerTable) return TABLE_FULL;
  await writer.sql.insertInto('members').values({ tableId, userId, joinedAt: now }).execute();
  writer.announce('home', [...memberIds, userId]);
  return null;
}

export async function replaceTableInvite({ sql }: Writer, tableId: string): Promise<string> {
  const inviteCode = newInviteCode();
  await sql.updateTable('tables').set({ inviteCode }).where('id', '=', tableId).execute();
  return inviteCode;
}

async function voidGuestCodes(sql: Sql, { id, seats }: Game): Promise<void> {
  const guestIds = seats.flatMap(({ guestId }) => guestId ?? []);
  if (guestIds.length === 0) return;
  await sql
    .deleteFrom('guestCodes')
    .where('guestId', 'in', guestIds)
    .where((is) => is('gameId', '=', id).or('gameId', 'is', null))
    .execute();
}

/** A game's host knows its watch link and guest codes, which would let them back in. */
async function releaseFromGames(
  { games }: Services,
  writer: Writer,
  tableId: string,
  { userId, byId }: Removal,
  tableHost: Player,
): Promise<void> {
  const seats = await writer.sql
    .selectFrom('seats')
    .innerJoin('games', 'games.id', 'seats.gameId')
    .select('gameId')
    .where('userId', '=', userId)
    .where('tableId', '=', tableId)
    .orderBy('gameId')
    .execute();
  for (const { gameId } of seats) {
    const stored = await games.lock(writer, gameId);
    if (!stored) continue;
    const { game } = await games.save(
      writer,
      stored,
      withoutMember(stored.game, userId, tableHost),
    );
    if (stored.game.hostId !== userId) continue;
    if (!isInGame(game, userId)) await setWatchCode(writer, gameId, null);
    if (byId !== userId) await voidGuestCodes(writer.sql, game);
  }
}

/** The last member to leave takes the table out of use. Its games stay with those who played. */
export async function removeMember(
  services: Services,
  writer: Writer,
  table: Schema['tables'],
  removal: Removal,
): Promise<Refusal | null> {
  const { userId, byId } = removal;
  const members = await readMembers(writer.sql, table.id);
  const host = members.find(({ id }) => id === table.hostId);
  if (!host || !members.some(({ id }) => id === userId)) return null;
  if (userId === host.id && members.length > 1) {
    return refuse('notAllowed', 'Make another member the host before you leave.');
  }
  await writer.sql
    .deleteFrom('members')
    .where('tableId', '=', table.id)
    .where('userId', '=', userId)
    .execute();
  // Otherwise the link that let them in would let them back.
  if (byId === host.id) await replaceTableInvite(writer, table.id);
  await releaseFromGames(services, writer, table.id, removal, {
    id: host.id,
    kind: 'member',
    name: host.name,
  });
  return null;
}
