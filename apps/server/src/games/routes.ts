import { booksOf, endGameAsShown, isRefusal, NO_SUCH_GAME } from '@homepoker/core';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';
import { readVisibleGame } from './access.ts';
import { applyCommands } from './commands.ts';
import { handGameOver } from './hand-over.ts';
import { type StoredGame, updateSince } from './stored-game.ts';

type GameRoute =
  | 'POST /api/commands'
  | 'GET /api/games/:gameId'
  | 'GET /api/games/:gameId/settlement'
  | 'PUT /api/games/:gameId/host';

export function gameRoutes(services: Services): Handlers<GameRoute> {
  const { database, games } = services;
  const read = (gameId: string, userId: string): Promise<StoredGame | null> =>
    database.read((sql) => readVisibleGame(games, sql, gameId, userId));
  return {
    'POST /api/commands': ({ userId, body }) => applyCommands(services, userId, body),

    async 'GET /api/games/:gameId'({ userId, params }) {
      const stored = await read(params.gameId, userId);
      return stored ? updateSince(stored, 0) : NO_SUCH_GAME;
    },

    async 'GET /api/games/:gameId/settlement'({ userId, params }) {
      const stored = await read(params.gameId, userId);
      if (!stored) return NO_SUCH_GAME;
      const { results, payments } = endGameAsShown(stored.game);
      return { results, payments, onTable: booksOf(stored.game).onTable };
    },

    async 'PUT /api/games/:gameId/host'({ userId, params: { gameId }, body }) {
      const outcome = await database.write((writer) =>
        handGameOver(services, writer, { gameId, fromId: userId, toId: body.userId }),
      );
      return isRefusal(outcome) ? outcome : {};
    },
  };
}
