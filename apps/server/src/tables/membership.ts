import { LIMITS, type Player, type Refusal, refuse, withoutMember } from '@homepoker/core';
import type { Writer } from '../db/database.ts';
import type { Schema } from '../db/schema.ts';
import { newInviteCode } from '../secrets.ts';
import type { Services } from '../services.ts';
import { readMemberIds, readMembers, readRoster, TABLE_FULL } from './queries.ts';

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

async function releaseFromGames(
  { games }: Services,
  writer: Writer,
  tableId: string,
  userId: string,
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
    if (stored) await games.save(writer, stored, withoutMember(stored.game, userId, tableHost));
  }
}

/** The last member to leave takes the table out of use. Its games stay with those who played. */
export async function removeMember(
  services: Services,
  writer: Writer,
  table: Schema['tables'],
  { userId, byId }: { userId: string; byId: string },
): Promise<Refusal | null> {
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
  await releaseFromGames(services, writer, table.id, userId, {
    id: host.id,
    kind: 'member',
    name: host.name,
  });
  return null;
}
