import { isRefusal } from '@homepoker/core';
import type { AppleSignInSettings } from '../phone-apps/settings.ts';
import type { Services } from '../services.ts';
import { readAppleAnswer, redirectUri } from './apple-browser.ts';
import { APPLE_ISSUER, redeemCode } from './apple-grants.ts';
import type { IdentityProvider } from './auth-provider.ts';
import { identityTokenCheck, NOT_ACCEPTED, usableName } from './identity-tokens.ts';

export function appleProvider(services: Services, apple: AppleSignInSettings): IdentityProvider {
  const check = identityTokenCheck(services, {
    keysUrl: `${services.settings.phoneApps.endpoints.apple}/auth/keys`,
    names: [APPLE_ISSUER],
    clientIds: [apple.bundleId, apple.servicesId],
  });
  return {
    async identify(credential) {
      const { secret } = credential;
      const answer = secret
        ? await readAppleAnswer(services, credential.token, secret)
        : credential;
      if (!answer?.code) return NOT_ACCEPTED;
      const claims = await check(answer.token, secret);
      if (isRefusal(claims)) return claims;

      const { sub: subject, aud: clientId } = claims;
      const redirect = secret ? redirectUri(services.settings) : undefined;
      // The token has proved who this is, so a failure here costs only the later revocation.
      const appleGrant = await redeemCode(services.settings, {
        code: answer.code,
        clientId,
        subject,
        redirect,
      }).catch((error: unknown) => {
        services.logError(error);
        return undefined;
      });
      return { provider: 'apple', subject, name: usableName(answer.name), appleGrant };
    },
  };
}
