import { findSeat, type Game, isRefusal, type Refusal } from '@homepoker/core';
import type { Sql, Writer } from '../db/database.ts';
import { copyGuestOffRoster } from '../guests/queries.ts';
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

/** Names live with users and guests, so a seat that lost its guest needs one of its own. */
async function keepingNames(sql: Sql, before: Game, after: Game): Promise<Game> {
  const ownerless = after.seats.find(({ userId, guestId }) => userId === null && guestId === null);
  const formerId = ownerless && findSeat(before, ownerless.id)?.guestId;
  if (!formerId) return after;
  const guestId = await copyGuestOffRoster(sql, formerId);
  const seats = after.seats.map((seat) => (seat === ownerless ? { ...seat, guestId } : seat));
  return { ...after, seats };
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
  for (const [stored, changed] of changes)
    await games.save(writer, stored, await keepingNames(writer.sql, stored.game, changed));
  return null;
}
