import { isRefusal, refuse } from '@homepoker/core';
import type { SignedIn } from '@homepoker/protocol';
import type { Sql } from '../db/database.ts';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';
import { issueDeviceLink, keyIdentity, newAccountKey, replaceAccountKey } from './keys.ts';
import { authProviders, signInOptions } from './providers.ts';
import { closeSession, openSession } from './sessions.ts';
import { findOrCreateUser, readUser, saveProfile } from './users.ts';

const UNDER_AGE = refuse('underAge', 'Home Poker is only for people aged 18 or over.');

type AccountRoute =
  | 'GET /auth/options'
  | 'POST /auth/login'
  | 'POST /auth/key-accounts'
  | 'DELETE /api/session'
  | 'PUT /api/profile'
  | 'POST /api/account-key'
  | 'POST /api/device-links';

export function accountRoutes(services: Services): Handlers<AccountRoute> {
  const { database, now, settings } = services;
  const providers = authProviders(services);
  const signIn = async (sql: Sql, userId: string): Promise<SignedIn> => ({
    session: await openSession(sql, userId, now()),
    user: await readUser(sql, userId),
  });

  return {
    'GET /auth/options': () => Promise.resolve(signInOptions(settings)),

    async 'POST /auth/login'({ body }) {
      if (body.adult !== true) return UNDER_AGE;
      const userId = await providers[body.provider].signIn(body);
      return isRefusal(userId) ? userId : database.write(({ sql }) => signIn(sql, userId));
    },

    async 'POST /auth/key-accounts'({ body }) {
      if (body.adult !== true) return UNDER_AGE;
      const key = newAccountKey();
      return database.write(async ({ sql }) => {
        const userId = await findOrCreateUser(sql, keyIdentity(key), now());
        return { ...(await signIn(sql, userId)), key };
      });
    },

    async 'DELETE /api/session'(caller) {
      await database.write((writer) => closeSession(writer, caller));
      return {};
    },

    'PUT /api/profile': ({ userId, body }) =>
      database.write(async (writer) => {
        await saveProfile(writer, userId, body);
        return readUser(writer.sql, userId);
      }),

    'POST /api/account-key': ({ userId }) =>
      database.write(async ({ sql }) => ({ key: await replaceAccountKey(sql, userId) })),

    'POST /api/device-links': ({ userId }) =>
      database.write(({ sql }) => issueDeviceLink(sql, userId, now())),
  };
}
