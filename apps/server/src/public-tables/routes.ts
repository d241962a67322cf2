import { isRefusal, PLAY_CHIPS, refuse } from '@homepoker/core';
import type { Route } from '@homepoker/protocol';
import { viewOf } from '../dealer/view.ts';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';
import { readLobby } from './lobby.ts';
import { readPublicStats } from './results.ts';
import { leave, sit } from './seating.ts';
import { lockWallet, readSeatTableId, topUpState } from './wallets.ts';

const NO_TOP_UP = {
  notNeeded: 'A top-up is for when you have no play chips at all.',
  tomorrow: 'You have had today’s top-up. The next is at midnight UTC.',
};

export function publicTableRoutes({
  database,
  now,
}: Services): Handlers<Extract<Route, `${string} /api/public${string}`>> {
  return {
    'GET /api/public': ({ userId }) => database.read((sql) => readLobby(sql, userId, now())),

    'GET /api/public/stats': ({ userId }) => database.read((sql) => readPublicStats(sql, userId)),

    async 'PUT /api/public/tables/:dealerId/seat'({ userId, params }) {
      const room = await database.write((writer) => sit(writer, params.dealerId, userId, now()));
      return isRefusal(room) ? room : viewOf(room, userId);
    },

    async 'DELETE /api/public/tables/:dealerId/seat'({ userId, params }) {
      const room = await database.write((writer) => leave(writer, params.dealerId, userId, now()));
      return isRefusal(room) ? room : viewOf(room, userId);
    },

    'POST /api/public/top-up': ({ userId }) =>
      database.write(async ({ sql }) => {
        const wallet = await lockWallet(sql, userId);
        const state = topUpState(wallet, (await readSeatTableId(sql, userId)) !== null, now());
        if (state !== 'available') return refuse('limit', NO_TOP_UP[state]);
        await sql
          .updateTable('wallets')
          .set({ chips: PLAY_CHIPS, toppedUpAt: now() })
          .where('userId', '=', userId)
          .execute();
        return {};
      }),
  };
}
