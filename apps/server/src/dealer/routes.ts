import {
  isRefusal,
  NO_SUCH_GAME,
  type Refusal,
  refuse,
  seatOfUser,
  TURN_HAS_PASSED,
} from '@homepoker/core';
import { changeSeat, isSameTurn, setSittingOut, turnOf } from '@homepoker/holdem';
import type { DealtView, Route } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';
import { readVisibleGame } from '../games/access.ts';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';
import { type Dealing, move } from './dealing.ts';
import { readHandHistory } from './hand-history.ts';
import { lockRoom, readRoom, type Room, saveRoom } from './rooms.ts';
import { sitterOf } from './venue.ts';
import { cardsFor, viewOf } from './view.ts';

const NO_SUCH_TABLE = refuse('notFound', 'This table does not exist, or you are not in its game.');

async function ifVisible(sql: Sql, room: Room | null, userId: string): Promise<Room | Refusal> {
  return room && (await room.venue.viewers(sql, [userId])).has(userId) ? room : NO_SUCH_TABLE;
}

export function dealerRoutes(
  services: Services,
): Handlers<Extract<Route, `${string} /api/dealt/${string}`> | 'GET /api/games/:gameId/hands'> {
  const { database, games, now } = services;

  function read(id: string, userId: string): Promise<Room | Refusal> {
    return database.read(async (sql) => ifVisible(sql, await readRoom(services, sql, id), userId));
  }

  function asPlayer(
    id: string,
    userId: string,
    step: (dealing: Dealing, seatId: string) => Dealing | Refusal,
  ): Promise<DealtView | Refusal> {
    return database.write(async (writer) => {
      const room = await ifVisible(writer.sql, await lockRoom(services, writer, id), userId);
      if (isRefusal(room)) return room;
      const sitter = sitterOf(room.venue, userId);
      if (!sitter || sitter.isLeaving)
        return refuse('notAllowed', 'You have no seat at this table.');
      const next = step({ table: room.venue.scene.table, deals: room.deals }, sitter.seatId);
      return isRefusal(next) ? next : viewOf(await saveRoom(writer, room, next, now()), userId);
    });
  }

  return {
    async 'GET /api/dealt/:dealerId'({ userId, params }) {
      const room = await read(params.dealerId, userId);
      return isRefusal(room) ? room : viewOf(room, userId);
    },

    'POST /api/dealt/:dealerId/moves': ({ userId, params, body }) =>
      asPlayer(params.dealerId, userId, ({ table, deals }, seatId) =>
        isSameTurn(body, turnOf(table))
          ? move({ table: changeSeat(table, seatId, { timeouts: 0 }), deals }, seatId, body.move)
          : TURN_HAS_PASSED,
      ),

    'PUT /api/dealt/:dealerId/sitting-out': ({ userId, params, body }) =>
      asPlayer(params.dealerId, userId, ({ table, deals }, seatId) => ({
        table: setSittingOut(table, seatId, body.sittingOut),
        deals,
      })),

    'GET /api/games/:gameId/hands': ({ userId, params }) =>
      database.read(async (sql) => {
        const game = (await readVisibleGame(games, sql, params.gameId, userId))?.game;
        return game ? readHandHistory(sql, game, seatOfUser(game, userId)?.id ?? '') : NO_SUCH_GAME;
      }),

    async 'GET /api/dealt/:dealerId/last-hand'({ userId, params }) {
      const room = await read(params.dealerId, userId);
      if (isRefusal(room)) return room;
      const which = room.venue.scene.table.hand?.awards ? 'hand' : 'previous';
      const [hand, deal] = [room.venue.scene.table[which], room.deals[which]];
      if (!hand || !deal) return refuse('notFound', 'No hand has finished yet.');
      return { hand, cards: cardsFor(hand, deal, sitterOf(room.venue, userId)?.seatId ?? null) };
    },
  };
}
