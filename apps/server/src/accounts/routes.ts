import { isRefusal, refuse } from '@homepoker/core';
import type { accountApi, SignedIn } from '@homepoker/protocol';
import type { Writer } from '../db/database.ts';
import type { Handlers } from '../http/routes.ts';
import type { Services } from '../services.ts';
import { beginAppleAttempt } from './apple-browser.ts';
import { issueNonce } from './attempts.ts';
import { issueDeviceLink, keyIdentity, newAccountKey, replaceAccountKey } from './keys.ts';
import { linkIdentity } from './linking.ts';
import { authProviders, identityProviders, signInOptions } from './providers.ts';
import { closeOtherSessions, closeSession, openSession } from './sessions.ts';
import { findOrCreateUser, readUser, saveProfile } from './users.ts';

const UNDER_AGE = refuse('underAge', 'Home Poker is only for people aged 18 or over.');
const NO_KEY_ACCOUNTS = refuse('notAllowed', 'This server does not make accounts with a key.');

export function accountRoutes(services: Services): Handlers<keyof typeof accountApi> {
  const { database, now, settings } = services;
  const identities = identityProviders(services);
  const providers = authProviders(services, identities);
  const signIn = async (writer: Writer, userId: string): Promise<SignedIn> => ({
    session: await openSession(writer, userId, now()),
    user: await readUser(writer.sql, userId),
  });

  return {
    'GET /auth/options': () => Promise.resolve(signInOptions(settings)),

    'POST /auth/nonces': async () => ({ nonce: await issueNonce(services) }),

    'POST /auth/apple/attempts': ({ body }) => beginAppleAttempt(services, body.returnTo),

    async 'POST /auth/login'({ body }) {
      if (body.adult !== true) return UNDER_AGE;
      const userId = await providers[body.provider].signIn(body);
      return isRefusal(userId) ? userId : database.write((writer) => signIn(writer, userId));
    },

    async 'POST /auth/key-accounts'({ body }) {
      if (body.adult !== true) return UNDER_AGE;
      if (!settings.phoneApps.newKeyAccounts) return NO_KEY_ACCOUNTS;
      const key = newAccountKey();
      return database.write(async (writer) => {
        const userId = await findOrCreateUser(writer.sql, keyIdentity(key), now());
        return { ...(await signIn(writer, userId)), key };
      });
    },

    async 'POST /api/identities'({ userId, body }) {
      const identity = await identities[body.provider].identify(body);
      // A 401 here would tell the app that its own sign-in had ended.
      if (isRefusal(identity)) return refuse('invalid', identity.message);
      return database.write(
        async (writer) =>
          (await linkIdentity(writer, userId, identity)) ?? readUser(writer.sql, userId),
      );
    },

    async 'DELETE /api/session'(caller) {
      await database.write((writer) => closeSession(writer, caller));
      return {};
    },

    'DELETE /api/other-sessions': (caller) =>
      database.write(async (writer) => ({ ended: await closeOtherSessions(writer, caller) })),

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
