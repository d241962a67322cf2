import { z } from 'zod';
import type { Contracts } from './contract.ts';
import { currency, instant, name, nothing } from './fields.ts';
import { NEW_ACCOUNTS, NEW_SECRETS, SIGN_IN_TRIES } from './rate-limits.ts';

export const user = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  currency: z.string(),
  hasProfile: z.boolean().describe('False until the user has chosen a name and a currency'),
  providers: z.array(z.string()),
});
export type User = z.infer<typeof user>;

export const profile = z.object({ displayName: name, currency });

/** Anything but `true` is refused with 403. */
export const ageConfirmation = z.object({ adult: z.unknown().optional() });

export const login = ageConfirmation.extend({
  provider: z.enum(['apple', 'google', 'key', 'deviceLink']),
  token: z.string().max(8_192),
});
export type Login = z.infer<typeof login>;

export const signedIn = z.object({ session: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

export const accountKey = z.object({ key: z.string() });
export const deviceLink = z.object({ code: z.string(), expiresAt: instant });

const providerState = z.enum(['off', 'test']);

export const signInOptions = z.object({
  apple: providerState,
  google: providerState,
  newKeyAccounts: z.boolean(),
});
export type SignInOptions = z.infer<typeof signInOptions>;

export const accountApi = {
  'GET /auth/options': { summary: 'List the ways to sign in', reply: signInOptions },
  'POST /auth/login': {
    summary: 'Sign in',
    body: login,
    reply: signedIn,
    rateLimit: SIGN_IN_TRIES,
  },
  'POST /auth/key-accounts': {
    summary: 'Make an account that signs in with a key',
    body: ageConfirmation,
    reply: signedIn.extend(accountKey.shape),
    rateLimit: NEW_ACCOUNTS,
  },
  'DELETE /api/session': { summary: 'Sign out', reply: nothing },
  'PUT /api/profile': { summary: 'Set the display name and currency', body: profile, reply: user },
  'POST /api/account-key': {
    summary: 'Make a new account key, voiding the old',
    reply: accountKey,
    rateLimit: NEW_SECRETS,
  },
  'POST /api/device-links': {
    summary: 'Make a code that signs in one more device',
    reply: deviceLink,
    rateLimit: NEW_SECRETS,
  },
} as const satisfies Contracts;
