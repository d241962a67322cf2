import { isRefusal } from '@homepoker/core';
import { z } from 'zod';
import type { PhoneAppSettings } from '../phone-apps/settings.ts';
import type { Services } from '../services.ts';
import type { IdentityProvider } from './auth-provider.ts';
import { identityTokenCheck, usableName } from './identity-tokens.ts';

const picture = z.url({ protocol: /^https$/ }).max(2_000);

export function googleProvider(
  services: Services,
  { webClientId, iosClientId }: NonNullable<PhoneAppSettings['google']>,
): IdentityProvider {
  const check = identityTokenCheck(services, {
    keysUrl: services.settings.phoneApps.endpoints.googleKeys,
    names: ['https://accounts.google.com', 'accounts.google.com'],
    clientIds: [webClientId, iosClientId],
  });
  return {
    async identify({ token }) {
      const claims = await check(token);
      if (isRefusal(claims)) return claims;
      return {
        provider: 'google',
        subject: claims.sub,
        name: usableName(claims.given_name) ?? usableName(claims.name),
        avatarUrl: picture.safeParse(claims.picture).data,
      };
    },
  };
}
