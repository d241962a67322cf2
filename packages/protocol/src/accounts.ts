import { handleFault, tidyName } from '@homepoker/core';
import { z } from 'zod';
import type { Contracts } from './contract.ts';
import { currency, instant, name, nothing } from './fields.ts';
import { NEW_ACCOUNTS, NEW_SECRETS, SIGN_IN_TRIES } from './rate-limits.ts';

export const user = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  currency: z.string(),
  paymentHandle: z.string().nullable(),
  hasProfile: z.boolean().describe('False until the user has chosen a name and a currency'),
  providers: z.array(z.string()),
});
export type User = z.infer<typeof user>;

const paymentHandle = z
  .string()
  .superRefine((typed, context) => {
    const fault = handleFault(typed);
    if (fault) context.addIssue(fault.message);
  })
  .nullable()
  .overwrite((typed) => tidyName(typed ?? '') || null)
  .describe('Text for payers to copy. Left as it is when missing.');

export const profile = z.object({
  displayName: name,
  currency,
  paymentHandle: paymentHandle.optional(),
});
export type Profile = z.infer<typeof profile>;

export const ageConfirmation = z.object({
  adult: z
    .unknown()
    .optional()
    .describe('`true` confirms that the user is 18 or over. Anything else is refused with 403.'),
});

export const credential = z.object({
  provider: z.enum(['apple', 'google']),
  token: z.string().max(8_192).describe("An identity token, or the ticket of Apple's browser flow"),
  code: z.string().max(1_000).optional().describe("Apple's authorization code"),
  name: z.string().max(1_000).optional().describe('The name that Apple gives the first time'),
  secret: z.string().max(100).optional().describe("The secret of Apple's browser flow"),
});
export type Credential = z.infer<typeof credential>;

export const login = ageConfirmation.extend({
  ...credential.shape,
  provider: z.enum(['apple', 'google', 'key', 'deviceLink']),
});
export type Login = z.infer<typeof login>;

export const signedIn = z.object({ session: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

export const accountKey = z.object({ key: z.string() });
export const deviceLink = z.object({ code: z.string(), expiresAt: instant });

const providerState = z.enum(['off', 'on', 'test']);

export const signInOptions = z.object({
  apple: providerState,
  google: providerState,
  newKeyAccounts: z.boolean(),
  appleFlows: z.object({ ios: z.boolean(), browser: z.boolean() }).optional(),
  googleClient: z
    .object({ webClientId: z.string(), iosClientId: z.string().optional(), scriptUrl: z.string() })
    .optional(),
});
export type SignInOptions = z.infer<typeof signInOptions>;

export const accountApi = {
  'GET /auth/options': { summary: 'List the ways to sign in', reply: signInOptions },
  'POST /auth/nonces': {
    summary: 'Get a nonce for one sign-in with Apple or Google, good for 15 minutes',
    reply: z.object({ nonce: z.string() }),
    rateLimit: NEW_SECRETS,
  },
  'POST /auth/apple/attempts': {
    summary: 'Begin signing in with Apple in a browser',
    body: z.object({ returnTo: z.enum(['web', 'app']) }),
    reply: z.object({ url: z.string(), secret: z.string() }),
    rateLimit: NEW_SECRETS,
  },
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
  'POST /api/identities': {
    summary: 'Link an Apple or Google sign-in to this account',
    body: credential,
    reply: user,
    rateLimit: SIGN_IN_TRIES,
  },
  'DELETE /api/session': { summary: 'Sign out', reply: nothing },
  'DELETE /api/other-sessions': {
    summary: 'Sign out every other device, and void any device code',
    reply: z.object({ ended: z.int().describe('How many sign-ins there were') }),
  },
  'PUT /api/profile': {
    summary: 'Set the display name, currency and payment handle',
    body: profile,
    reply: user,
  },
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
