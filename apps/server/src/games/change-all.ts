import { type Game, isRefusal, type Refusal } from '@homepoker/core';
import type { Writer } from '../db/database.ts';
import type { GameStore } from './store.ts';
import type { StoredGame } from './stored-game.ts';

/** Locks the games in one order, so that two callers cannot deadlock. */
export async function lockGames(
  games: GameStore,
  writer: Writer,
  gameIds: readonly string[],
): Promise<StoredGame[]> {
  const locked: StoredGame[] = [];
  for (const gameId of gameIds.toSorted()) {
    const stored = await games.lock(writer, gameId);
    if (stored) locked.push(stored);
  }
  return locked;
}

/** Changes every one of the locked games or, if one refuses, none. */
export async function changeAll(
  games: GameStore,
  writer: Writer,
  locked: readonly StoredGame[],
  change: (game: Game) => Game | Refusal,
): Promise<Refusal | null> {
  const changes: [StoredGame, Game][] = [];
  for (const stored of locked) {
    const changed = change(stored.game);
    if (isRefusal(changed)) return changed;
    changes.push([stored, changed]);
  }
  for (const [stored, changed] of changes) await games.save(writer, stored, changed);
  return null;
}
