import { setImmediate } from 'node:timers/promises';
import type { Sql } from '../db/database.ts';
import type { Services } from '../services.ts';

const GAMES_PER_TURN = 20;

/**
 * Brings years of games into the cache a few at a time, so that the transaction which then needs
 * them all keeps live games waiting for less long.
 */
export async function preloadGames(
  { database, games }: Services,
  readGameIds: (sql: Sql) => Promise<readonly string[]>,
): Promise<void> {
  const gameIds = [...(await database.read(readGameIds))];
  while (gameIds.length > 0) {
    await database.read(async (sql) => {
      for (const gameId of gameIds.splice(0, GAMES_PER_TURN)) await games.read(sql, gameId);
    });
    await setImmediate();
  }
}
