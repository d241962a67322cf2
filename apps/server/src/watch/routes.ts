import type { Refusal } from '@homepoker/core';
import type { watchApi } from '@homepoker/protocol';
import { asGameHost, type GameRequest } from '../games/as-host.ts';
import type { Handlers } from '../http/routes.ts';
import { newInviteCode } from '../secrets.ts';
import type { Services } from '../services.ts';
import { readWatchCode, setWatchCode } from './links.ts';

export function watchRoutes(services: Services): Handlers<keyof typeof watchApi> {
  const setCode = (
    request: GameRequest,
    code: string | null,
  ): Promise<{ code: string | null } | Refusal> =>
    asGameHost(services, request, async (writer, { game }) => {
      await setWatchCode(writer, game.id, code);
      return { code };
    });

  return {
    'GET /api/games/:gameId/watch': (request) =>
      asGameHost(services, request, async ({ sql }, { game }) => ({
        code: await readWatchCode(sql, game.id),
      })),
    'POST /api/games/:gameId/watch': (request) => setCode(request, newInviteCode()),
    'DELETE /api/games/:gameId/watch': (request) => setCode(request, null),
  };
}
