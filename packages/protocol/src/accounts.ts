import { z } from 'zod';
import { currency, instant, name } from './fields.ts';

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
