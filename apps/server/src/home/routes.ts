import { readUser } from '../accounts/users.ts';
import { readGameLines } from '../games/lines.ts';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';
import { readTablesOf } from '../tables/view.ts';
import { readHandles } from './handles.ts';
import { readHomeGames, readOpenDebts } from './queries.ts';

export function homeRoutes({ database, games, linkOrigin }: Services): Handlers<'GET /api/home'> {
  return {
    'GET /api/home': ({ userId }) =>
      database.read(async (sql) => {
        const debts = await readOpenDebts(sql, userId);
        return {
          user: await readUser(sql, userId),
          tables: await readTablesOf(games, sql, userId),
          games: await readGameLines(games, sql, await readHomeGames(sql, userId), userId),
          debts,
          handles: await readHandles(sql, debts),
          linkOrigin: linkOrigin(),
        };
      }),
  };
}
