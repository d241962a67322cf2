import { isRefusal, nameFault, refuse, tidyName } from '@homepoker/core';
import type { Credential, Login, SignInOptions } from '@homepoker/protocol';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';
import { appleProvider } from './apple.ts';
import { keepAppleGrant } from './apple-grants.ts';
import type { AuthProvider, IdentityProvider } from './auth-provider.ts';
import { googleProvider } from './google.ts';
import { accountKeyProvider, deviceLinkProvider } from './keys.ts';
import { findOrCreateUser } from './users.ts';

/** Stands in for Apple or Google under AUTH_TEST: `test:<name>` is the subject `<name>`. */
const testProvider: IdentityProvider = {
  identify({ provider, token }) {
    const subject = /^test:(.+)$/.exec(token)?.[1];
    return Promise.resolve(
      subject && !nameFault(subject)
        ? { provider, subject, name: tidyName(subject) }
        : refuse('badToken', 'A test token looks like test:asha.'),
    );
  },
};

function unconfiguredProvider(label: string): IdentityProvider {
  const refusal = refuse('badToken', `${label} sign-in is not set up on this server.`);
  return { identify: () => Promise.resolve(refusal) };
}

type IdentityProviders = Record<Credential['provider'], IdentityProvider>;

export function identityProviders(services: Services): IdentityProviders {
  if (services.settings.authTest) return { apple: testProvider, google: testProvider };
  const { apple, google } = services.settings.phoneApps;
  return {
    apple: apple ? appleProvider(services, apple) : unconfiguredProvider('Apple'),
    google: google ? googleProvider(services, google) : unconfiguredProvider('Google'),
  };
}

export function authProviders(
  services: Services,
  identities: IdentityProviders,
): Record<Login['provider'], AuthProvider> {
  const byIdentity = (provider: Credential['provider']): AuthProvider => ({
    async signIn(login) {
      const identity = await identities[provider].identify({ ...login, provider });
      if (isRefusal(identity)) return identity;
      return services.database.write(async ({ sql }) => {
        const userId = await findOrCreateUser(sql, identity, services.now());
        if (identity.appleGrant) await keepAppleGrant(sql, userId, identity.appleGrant);
        return userId;
      });
    },
  });
  return {
    apple: byIdentity('apple'),
    google: byIdentity('google'),
    key: accountKeyProvider(services),
    deviceLink: deviceLinkProvider(services),
  };
}

export function signInOptions({ authTest, phoneApps }: Settings): SignInOptions {
  const { apple, google, endpoints, newKeyAccounts } = phoneApps;
  if (authTest) return { apple: 'test', google: 'test', newKeyAccounts };
  return {
    apple: apple ? 'on' : 'off',
    google: google ? 'on' : 'off',
    newKeyAccounts,
    appleFlows: apple && { ios: Boolean(apple.bundleId), browser: Boolean(apple.servicesId) },
    googleClient: google && { ...google, scriptUrl: `${endpoints.googleWeb}client` },
  };
}
