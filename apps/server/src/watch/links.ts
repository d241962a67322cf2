import type { Sql, Writer } from '../db/database.ts';

export async function readWatchCode(sql: Sql, gameId: string): Promise<string | null> {
  const link = await sql
    .selectFrom('watchLinks')
    .select('code')
    .where('gameId', '=', gameId)
    .executeTakeFirst();
  return link?.code ?? null;
}

export async function findWatchedGameId(sql: Sql, code: string): Promise<string | null> {
  const link = await sql
    .selectFrom('watchLinks')
    .select('gameId')
    .where('code', '=', code)
    .executeTakeFirst();
  return link?.gameId ?? null;
}

export async function setWatchCode(
  writer: Writer,
  gameId: string,
  code: string | null,
): Promise<void> {
  await writer.sql.deleteFrom('watchLinks').where('gameId', '=', gameId).execute();
  if (code !== null) await writer.sql.insertInto('watchLinks').values({ gameId, code }).execute();
  // Every push checks the link, so this is what sends the old one's audience away.
  writer.announce('game', [gameId]);
}
