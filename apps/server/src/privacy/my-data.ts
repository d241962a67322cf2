import type { Game } from '@homepoker/core';
import type { RouteReply } from '@homepoker/protocol';
import { readUser } from '../accounts/users.ts';
import type { Sql } from '../db/database.ts';
import { loadGame } from '../games/load.ts';
import { readPublicStats } from '../public-tables/results.ts';
import { readWallet } from '../public-tables/wallets.ts';

export const GAMES_A_PAGE = 50;

export async function readMyData(
  sql: Sql,
  userId: string,
  now: number,
): Promise<RouteReply<'GET /api/my-data'>> {
  const dates = await sql
    .selectFrom('users')
    .select(['createdAt', 'adultConfirmedAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const tables = await sql
    .selectFrom('members')
    .innerJoin('tables', 'tables.id', 'members.tableId')
    .select(['id', 'name', 'hostId', 'joinedAt'])
    .where('userId', '=', userId)
    .orderBy('joinedAt')
    .execute();
  const muted = await sql
    .selectFrom('mutedPushKinds')
    .select('kind')
    .where('userId', '=', userId)
    .execute();
  return {
    exportedAt: now,
    account: { ...(await readUser(sql, userId)), ...dates },
    identities: await sql
      .selectFrom('identities')
      .select(['provider', 'subject'])
      .where('userId', '=', userId)
      // An account key's subject is the key's hash.
      .where('provider', '!=', 'key')
      .execute(),
    signIns: await sql
      .selectFrom('sessions')
      .select(['createdAt', 'expiresAt'])
      .where('userId', '=', userId)
      .execute(),
    playChips: (await readWallet(sql, userId)).chips,
    publicStats: await readPublicStats(sql, userId),
    mutedNotifications: muted.map(({ kind }) => kind),
    tables: tables.map(({ hostId, ...table }) => ({ ...table, isHost: hostId === userId })),
  };
}

export async function readMyGames(
  sql: Sql,
  userId: string,
  after = '',
): Promise<{ games: Game[]; next: string | null }> {
  const rows = await sql
    .selectFrom('seats')
    .innerJoin('games', 'games.id', 'seats.gameId')
    .selectAll('games')
    .where('userId', '=', userId)
    .where('gameId', '>', after)
    .orderBy('gameId')
    .limit(GAMES_A_PAGE)
    .execute();
  const games: Game[] = [];
  // Past the cache, which years of old games would push tonight's out of.
  for (const row of rows) games.push((await loadGame(sql, row)).game);
  return { games, next: rows[GAMES_A_PAGE - 1]?.id ?? null };
}
