import { gameUpdate } from '@homepoker/protocol';
import { z } from 'zod';
import { allowedViewers } from '../games/access.ts';
import { updateSince } from '../games/stored-game.ts';
import type { Services } from '../services.ts';
import { type Connection, send } from './connection.ts';

const allowedUpdate = z.compile(gameUpdate);

/**
 * Brings watchers up to the game's committed version, checking their access as it does so.
 * Returns that version if any of them may see it.
 */
export async function pushGame(
  { database, games }: Services,
  gameId: string,
  watchers: readonly Connection[],
): Promise<number | null> {
  const { stored, allowed } = await database.read(async (sql) => {
    const found = await games.read(sql, gameId);
    const userIds = watchers.map(({ userId }) => userId);
    return { stored: found, allowed: found && (await allowedViewers(sql, found.game, userIds)) };
  });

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
