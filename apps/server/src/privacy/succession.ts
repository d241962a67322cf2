// Who carries on with the tables and games of someone who deletes their account.
import { type Game, withoutMember } from '@homepoker/core';
import type { Sql, Writer } from '../db/database.ts';
import { readSeatedAccounts } from '../games/hand-over.ts';
import type { Services } from '../services.ts';
import { removeMember } from '../tables/membership.ts';
import { lockTable, readMembers } from '../tables/queries.ts';

/** A hosted table passes to its longest-standing member. With none, it is closed. */
export async function leaveTables(
  services: Services,
  writer: Writer,
  userId: string,
): Promise<void> {
  const { sql } = writer;
  const memberships = await sql
    .selectFrom('members')
    .select('tableId')
    .where('userId', '=', userId)
    .orderBy('tableId')
    .execute();
  const tables = [];
  for (const { tableId } of memberships) tables.push(await lockTable(sql, tableId));
  for (const table of tables.filter((locked) => locked !== undefined)) {
    const otherIds = (await readMembers(sql, table.id)).flatMap(({ id }) =>
      id === userId ? [] : id,
    );
    const hostId = table.hostId === userId ? (otherIds[0] ?? userId) : table.hostId;
    await sql.updateTable('tables').set({ hostId }).where('id', '=', table.id).execute();
    await removeMember(services, writer, { ...table, hostId }, { userId, byId: userId });
    writer.announce('home', otherIds);
  }
}

/** With nobody to host it, nobody could revoke its links or call it off. */
async function archive(sql: Sql, game: Game): Promise<Game> {
  await sql.deleteFrom('watchLinks').where('gameId', '=', game.id).execute();
  await sql.deleteFrom('gameInvites').where('gameId', '=', game.id).execute();
  return { ...game, place: null, status: game.status === 'scheduled' ? 'cancelled' : game.status };
}

/** A hosted game passes to the first other player with an account. Unplayed seats go. */
export async function leaveGame(sql: Sql, game: Game, userId: string): Promise<Game> {
  const living = game.hostId === userId ? await readSeatedAccounts(sql, game) : [];
  const heir = game.seats.find((seat) => living.some(({ id }) => id === seat.userId));
  if (game.hostId === userId && !heir?.userId) return archive(sql, game);
  return withoutMember(game, userId, { id: heir?.userId ?? game.hostId, kind: 'member', name: '' });
}
