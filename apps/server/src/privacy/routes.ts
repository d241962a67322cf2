import type { privacyApi } from '@homepoker/protocol';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';
import { deleteAccount } from './deletion.ts';
import { readMyData, readMyGames } from './my-data.ts';

export function privacyRoutes(services: Services): Handlers<keyof typeof privacyApi> {
  const { database, now } = services;
  return {
    async 'DELETE /api/account'({ userId }) {
      await database.write((writer) => deleteAccount(services, writer, userId));
      return {};
    },
    'GET /api/my-data': ({ userId }) => database.read((sql) => readMyData(sql, userId, now())),
    'GET /api/my-data/games': ({ userId, query }) =>
      database.read((sql) => readMyGames(sql, userId, query.after)),
  };
}
