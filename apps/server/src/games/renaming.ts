import type { Writer } from '../db/database.ts';

/** Seats show a name, so a new one changes every game that the person sits in. */
export async function noteNewName(
  writer: Writer,
  owner: 'userId' | 'guestId',
  id: string,
): Promise<void> {
  const { sql } = writer;
  const gameIds = sql.selectFrom('seats').select('gameId').where(owner, '=', id);
  const games = await sql
    .updateTable('games')
    .set((column) => ({ version: column('version', '+', 1) }))
    .where('id', 'in', gameIds)
    .returning('id')
    .execute();
  const players = await sql
    .selectFrom('seats')
    .select('userId')
    .distinct()
    .where('gameId', 'in', gameIds)
    .execute();
  writer.announce(
    'game',
    games.map((game) => game.id),
  );
  writer.announce(
    'home',
    players.flatMap(({ userId }) => userId ?? []),
  );
}
