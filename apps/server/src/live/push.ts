import { gameUpdate } from '@homepoker/protocol';
import { z } from 'zod';
import { allowedViewers, isInGame } from '../games/access.ts';
import { type StoredGame, updateSince } from '../games/stored-game.ts';
import { readVersion } from '../games/versions.ts';
import type { Services } from '../services.ts';
import { type Connection, send } from './connection.ts';

const allowedUpdate = z.compile(gameUpdate);

function encodeUpdate(stored: StoredGame, since: number): Buffer {
  const update = allowedUpdate.parse(updateSince(stored, since));
  return Buffer.from(JSON.stringify({ type: 'game', update }));
}

async function readWithViewers(
  { database, games }: Services,
  gameId: string,
  userIds: readonly string[],
  announcedVersion: number | undefined,
): Promise<{ stored: StoredGame | null; allowed: ReadonlySet<string> | null }> {
  // Mostly the game is cached and its watchers are its players, so its version settles both.
  const version = announcedVersion ?? (await database.lookUp(readVersion, { gameId }))[0]?.version;
  const cached = version !== undefined && games.cached(gameId, version);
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
  announcedVersion?: number,
): Promise<number | null> {
  const userIds = watchers.map(({ userId }) => userId);
  const { stored, allowed } = await readWithViewers(services, gameId, userIds, announcedVersion);

  const messageSince = new Map<number, Buffer>();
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
    const message = messageSince.get(since) ?? encodeUpdate(stored, since);
    messageSince.set(since, message);
    watching.set(gameId, stored.version);
    socket.send(message);
  }
  return seenVersion;
}
