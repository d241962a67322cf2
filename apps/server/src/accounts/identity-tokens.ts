import { nameFault, type Refusal, refuse, tidyName } from '@homepoker/core';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import { TIME_OUT_MS } from '../phone-apps/settings.ts';
import type { Services } from '../services.ts';
import { spendNonce } from './attempts.ts';

export const NOT_ACCEPTED: Refusal = refuse(
  'badToken',
  'That sign-in was not accepted. Try again.',
);

const CLOCK_SKEW_SEC = 60;

/** Anything else means that the provider's keys could not be had, which is no fault of the user. */
const TOKEN_FAULTS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

const claims = z.looseObject({ sub: z.string().min(1), aud: z.string(), nonce: z.string() });
type Claims = z.infer<typeof claims>;

interface Issuer {
  readonly keysUrl: string;
  readonly names: string[];
  readonly clientIds: (string | undefined)[];
}

type TokenCheck = (token: string, secret?: string) => Promise<Claims | Refusal>;

/** Checks an OpenID Connect identity token, and spends its nonce. */
export function identityTokenCheck(services: Services, issuer: Issuer): TokenCheck {
  // It fetches the keys again when they are ten minutes old, or a token names one it lacks.
  const keys = createRemoteJWKSet(new URL(issuer.keysUrl), { timeoutDuration: TIME_OUT_MS });
  return async (token, secret) => {
    const verified = await jwtVerify(token, keys, {
      algorithms: ['RS256'],
      issuer: issuer.names,
      audience: issuer.clientIds.filter((id) => id !== undefined),
      requiredClaims: ['exp'],
      clockTolerance: CLOCK_SKEW_SEC,
    }).catch((error: unknown) => {
      if (TOKEN_FAULTS.some((fault) => error instanceof fault)) return null;
      throw error;
    });
    const { data } = claims.safeParse(verified?.payload);
    return data && (await spendNonce(services, data.nonce, secret)) ? data : NOT_ACCEPTED;
  };
}

/** A provider's idea of a name only starts the profile form, so one that will not do is dropped. */
export function usableName(name: unknown): string | undefined {
  return typeof name === 'string' && !nameFault(name) ? tidyName(name) : undefined;
}
