import { NO_SUCH_GAME, NOT_HOST, type Refusal } from '@homepoker/core';
import type { Writer } from '../db/database.ts';
import type { Services } from '../services.ts';
import { canSee } from './access.ts';
import type { StoredGame } from './stored-game.ts';

export interface GameRequest {
  readonly userId: string;
  readonly params: { readonly gameId: string };
}

/** Does `work` with the game locked, if the caller hosts it. */
export function asGameHost<Reply>(
  { database, games }: Services,
  { userId, params }: GameRequest,
  work: (writer: Writer, stored: StoredGame) => Promise<Reply | Refusal>,
): Promise<Reply | Refusal> {
  return database.write(async (writer) => {
    const stored = await games.lock(writer, params.gameId);
    if (!stored || !(await canSee(writer.sql, stored.game, userId))) return NO_SUCH_GAME;
    return stored.game.hostId === userId ? work(writer, stored) : NOT_HOST;
  });
}
