import type { guestApi } from '@homepoker/protocol';
import { asGameHost } from '../games/as-host.ts';
import { preloadGames } from '../games/preload.ts';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';
import { changeTable } from '../tables/change.ts';
import { makeClaim, previewClaim, readOfferedGameIds } from './claims.ts';
import { issueGuestCode, readGuestCode } from './codes.ts';
import {
  mergeRosterGuests,
  readGamesToMerge,
  removeRosterGuest,
  renameRosterGuest,
  renameSeatedGuest,
} from './roster.ts';

export function guestRoutes(services: Services): Handlers<keyof typeof guestApi> {
  const { database, games } = services;
  return {
    'PATCH /api/tables/:tableId/guests/:guestId': (request) =>
      changeTable(
        database,
        request,
        'host',
        async (writer) =>
          (await renameRosterGuest(writer, request.params, request.body.name)) ?? {},
      ),

    async 'POST /api/tables/:tableId/guests/:guestId/merge'(request) {
      const { params, body, userId } = request;
      await preloadGames(services, (sql) => readGamesToMerge(sql, params, userId));
      return changeTable(
        database,
        request,
        'host',
        async (writer) => (await mergeRosterGuests(games, writer, params, body.intoId)) ?? {},
      );
    },

    'DELETE /api/tables/:tableId/guests/:guestId': (request) =>
      changeTable(
        database,
        request,
        'host',
        async (writer) => (await removeRosterGuest(games, writer, request.params)) ?? {},
      ),

    'PATCH /api/games/:gameId/seats/:seatId': (request) =>
      asGameHost(
        services,
        request,
        async (writer, { game }) =>
          (await renameSeatedGuest(writer, game, request.params.seatId, request.body.name)) ?? {},
      ),

    'GET /api/games/:gameId/seats/:seatId/code': (request) =>
      asGameHost(services, request, ({ sql }, { game }) =>
        readGuestCode(sql, game, request.params.seatId),
      ),

    'POST /api/games/:gameId/seats/:seatId/code': (request) =>
      asGameHost(services, request, ({ sql }, { game }) =>
        issueGuestCode(sql, game, request.params.seatId, request.body.allNights),
      ),

    async 'POST /api/claims/preview'({ userId, body }) {
      await preloadGames(services, (sql) => readOfferedGameIds(sql, body.code, userId));
      return database.read((sql) => previewClaim(games, sql, body.code, userId));
    },

    'POST /api/claims': ({ userId, body }) =>
      database.write((writer) => makeClaim(games, writer, body.code, userId)),
  };
}
