import type { Credential } from '@homepoker/protocol';
import { accountStore, updateAccount } from '@/data/account';
import { request } from '@/data/api';
import { APPLE_RETURNS_TO, openApplePage } from '@/platform/apple-sign-in';
import { vault } from '@/platform/vault';
import { logIn } from './use-sign-in';

const ATTEMPT_KEY = 'appleAttempt';

/** To sign in, which is offered only once the age box is ticked, or to add to this user's account. */
export type Purpose = 'signIn' | { readonly linkTo: string };

export async function newNonce(): Promise<string> {
  return (await request('POST /auth/nonces', {})).nonce;
}

export async function present(credential: Credential, purpose: Purpose): Promise<void> {
  if (purpose === 'signIn') return logIn({ ...credential, adult: true });
  const account = accountStore.getState();
  const session = account?.user.id === purpose.linkTo ? account.session : null;
  const user = await request('POST /api/identities', { body: credential }, session);
  await updateAccount(user.id, { user });
}

/** What this device remembers while the user is away at Apple's page. */
export interface AppleAttempt {
  readonly secret: string;
  readonly purpose: Purpose;
  /** The screen to come back to, such as an invite. */
  readonly path: string;
}

export async function leaveForApple(purpose: Purpose, path: string): Promise<void> {
  const body = { returnTo: APPLE_RETURNS_TO };
  const { url, secret } = await request('POST /auth/apple/attempts', { body });
  await vault.set(ATTEMPT_KEY, { secret, purpose, path } satisfies AppleAttempt);
  await openApplePage(url);
}

export async function readAppleAttempt(): Promise<AppleAttempt | null> {
  return (await vault.get<AppleAttempt | null>(ATTEMPT_KEY)) ?? null;
}
