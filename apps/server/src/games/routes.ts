import { isRefusal, NO_SUCH_GAME } from '@homepoker/core';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';
import { readVisibleGame } from './access.ts';
import { applyCommands } from './commands.ts';
import { handGameOver } from './hand-over.ts';
import { updateSince } from './stored-game.ts';

export function gameRoutes(
  services: Services,
): Handlers<'POST /api/commands' | 'GET /api/games/:gameId' | 'PUT /api/games/:gameId/host'> {
  const { database, games } = services;
  return {
    'POST /api/commands': ({ userId, body }) => applyCommands(services, userId, body),

    async 'GET /api/games/:gameId'({ userId, params }) {
      const stored = await database.read((sql) =>
        readVisibleGame(games, sql, params.gameId, userId),
      );
      return stored ? updateSince(stored, 0) : NO_SUCH_GAME;
    },

    async 'PUT /api/games/:gameId/host'({ userId, params: { gameId }, body }) {
      const outcome = await database.write((writer) =>
        handGameOver(services, writer, { gameId, fromId: userId, toId: body.userId }),
      );
      return isRefusal(outcome) ? outcome : {};
    },
  };
}
