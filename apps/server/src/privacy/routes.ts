import type { privacyApi } from '@homepoker/protocol';
import { revokeAppleGrants, takeAppleGrants } from '../accounts/apple-grants.ts';
import { preloadGames } from '../games/preload.ts';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';
import { deleteAccount, readSeatedGameIds } from './deletion.ts';
import { readMyData, readMyGames } from './my-data.ts';

export function privacyRoutes(services: Services): Handlers<keyof typeof privacyApi> {
  const { database, now } = services;
  return {
    async 'DELETE /api/account'({ userId }) {
      await preloadGames(services, (sql) => readSeatedGameIds(sql, userId));
      const grants = await database.write(async (writer) => {
        const taken = await takeAppleGrants(writer.sql, userId);
        await deleteAccount(services, writer, userId);
        return taken;
      });
      return { mustTellApple: grants !== null && !(await revokeAppleGrants(services, grants)) };
    },
    'GET /api/my-data': ({ userId }) => database.read((sql) => readMyData(sql, userId, now())),
    'GET /api/my-data/games': ({ userId, query }) =>
      database.read((sql) => readMyGames(sql, userId, query.after)),
  };
}
