import { nameFault, refuse, tidyName } from '@homepoker/core';
import type { Login, SignInOptions } from '@homepoker/protocol';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';
import type { AuthProvider } from './auth-provider.ts';
import { accountKeyProvider, deviceLinkProvider } from './keys.ts';
import { findOrCreateUser } from './users.ts';

/** Stands in for Apple or Google under AUTH_TEST: `test:<name>` is the subject `<name>`. */
function testProvider({ database, now }: Services): AuthProvider {
  return {
    async signIn({ provider, token }) {
      const subject = /^test:(.+)$/.exec(token)?.[1];
      if (!subject || nameFault(subject)) {
        return refuse('badToken', 'A test token looks like test:asha.');
      }
      const identity = { provider, subject, name: tidyName(subject) };
      return database.write(({ sql }) => findOrCreateUser(sql, identity, now()));
    },
  };
}

function unconfiguredProvider(label: string): AuthProvider {
  const refusal = refuse('badToken', `${label} sign-in is not set up on this server.`);
  return { signIn: () => Promise.resolve(refusal) };
}

export function authProviders(services: Services): Record<Login['provider'], AuthProvider> {
  const { authTest } = services.settings;
  return {
    apple: authTest ? testProvider(services) : unconfiguredProvider('Apple'),
    google: authTest ? testProvider(services) : unconfiguredProvider('Google'),
    key: accountKeyProvider(services),
    deviceLink: deviceLinkProvider(services),
  };
}

export function signInOptions({ authTest }: Settings): SignInOptions {
  const state = authTest ? 'test' : 'off';
  return { apple: state, google: state, newKeyAccounts: true };
}
