import type { statsApi } from '@homepoker/protocol';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';
import { NO_SUCH_TABLE, readMemberIds } from '../tables/queries.ts';
import { readHistory } from './history.ts';
import { readStats } from './personal.ts';
import { readHeadToHead, readRivalries, readSharedGames } from './rivals.ts';
import { readStandings } from './standings.ts';

export function statsRoutes({ database }: Services): Handlers<keyof typeof statsApi> {
  return {
    'GET /api/history': ({ userId, query }) =>
      database.read((sql) => readHistory(sql, userId, query)),

    'GET /api/stats': ({ userId, query }) => database.read((sql) => readStats(sql, userId, query)),

    'GET /api/rivals/:rivalId': ({ userId, params, query }) =>
      database.read((sql) => readHeadToHead(sql, { userId, ...params }, query)),

    'GET /api/rivals/:rivalId/games': ({ userId, params, query }) =>
      database.read((sql) => readSharedGames(sql, { userId, ...params }, query)),

    'GET /api/tables/:tableId/standings': ({ userId, params: { tableId } }) =>
      database.read(async (sql) => {
        if (!(await readMemberIds(sql, tableId)).includes(userId)) return NO_SUCH_TABLE;
        return {
          standings: await readStandings(sql, tableId),
          rivals: await readRivalries(sql, userId, { tableId }),
        };
      }),
  };
}
