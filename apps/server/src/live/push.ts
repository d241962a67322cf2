import { gameUpdate } from '@homepoker/protocol';
import { z } from 'zod';
import { allowedViewers, isInGame } from '../games/access.ts';
import { type StoredGame, updateSince } from '../games/stored-game.ts';
import { readVersion } from '../games/versions.ts';
import type { Services } from '../services.ts';
import { type Connection, send } from './connection.ts';

const allowedUpdate = z.compile(gameUpdate);

async function readWithViewers(
  { database, games }: Services,
  gameId: string,
  userIds: readonly string[],
): Promise<{ stored: StoredGame | null; allowed: ReadonlySet<string> | null }> {
  // Mostly the game is cached and its watchers are its players, so its version settles both.
  const [current] = await database.lookUp(readVersion, { gameId });
  const cached = current && games.cached(gameId, current.version);
  if (cached && userIds.every((userId) => isInGame(cached.game, userId)))
    return { stored: cached, allowed: new Set(userIds) };
  return database.read(async (sql) => {
    const stored = await games.read(sql, gameId);
    return { stored, allowed: stored && (await allowedViewers(sql, stored.game, userIds)) };
  });
}

/**
 * Brings watchers up to the game's committed version, checking their access as it does so.
 * Returns that version if any of them may see it.
 */
export async function pushGame(
  services: Services,
  gameId: string,
  watchers: readonly Connection[],
): Promise<number | null> {
  const userIds = watchers.map(({ userId }) => userId);
  const { stored, allowed } = await readWithViewers(services, gameId, userIds);

  const textSince = new Map<number, string>();
  let seenVersion = null;
  for (const { socket, userId, watching } of watchers) {
    const since = watching.get(gameId);
    if (since === undefined) continue;
    if (!stored || !allowed?.has(userId)) {
      watching.set(gameId, 0);
      send(socket, { type: 'gone', gameId });
      continue;
    }
    seenVersion = stored.version;
    if (since >= stored.version) continue;
    const text =
      textSince.get(since) ??
      JSON.stringify({ type: 'game', update: allowedUpdate.parse(updateSince(stored, since)) });
    textSince.set(since, text);
    watching.set(gameId, stored.version);
    socket.send(text);
  }
  return seenVersion;
}
