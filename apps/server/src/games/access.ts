import { type Game, seatOfUser } from '@homepoker/core';
import type { Sql } from '../db/database.ts';
import { readMemberIds } from '../tables/queries.ts';
import type { GameStore } from './store.ts';
import type { StoredGame } from './stored-game.ts';

export function isInGame(game: Game, userId: string): boolean {
  return userId === game.hostId || seatOfUser(game, userId) !== undefined;
}

/** Which of these users may see the game: those with a seat in it, and its table's members. */
export async function allowedViewers(
  sql: Sql,
  game: Game,
  userIds: readonly string[],
): Promise<Set<string>> {
  const allowed = new Set(userIds.filter((id) => isInGame(game, id)));
  if (userIds.some((id) => !allowed.has(id))) {
    for (const memberId of await readMemberIds(sql, game.tableId)) allowed.add(memberId);
  }
  return allowed;
}

export async function canSee(sql: Sql, game: Game, userId: string): Promise<boolean> {
  return (await allowedViewers(sql, game, [userId])).has(userId);
}

/** Null alike for a game that does not exist and one that is not the user's to see. */
export async function readVisibleGame(
  games: GameStore,
  sql: Sql,
  gameId: string,
  userId: string,
): Promise<StoredGame | null> {
  const stored = await games.read(sql, gameId);
  return stored && (await canSee(sql, stored.game, userId)) ? stored : null;
}
