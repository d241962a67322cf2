import type { Login, SignedIn } from '@homepoker/protocol';
import { useState } from 'react';
import { saveAccount } from '@/data/account';
import { ApiError, request } from '@/data/api';

export const UNAVAILABLE = 'Sign-in unavailable, retry';

/** Its message is for the user. */
export class SignInError extends Error {}

export interface Attempts {
  readonly isBusy: boolean;
  readonly error: string | null;
  /** Resolves to whether the work ended without an error. */
  readonly run: (work: () => Promise<unknown>) => Promise<boolean>;
}

function explain(failure: unknown): string {
  if (failure instanceof ApiError) return failure.isUnavailable ? UNAVAILABLE : failure.message;
  return failure instanceof SignInError ? failure.message : UNAVAILABLE;
}

export function useAttempts(): Attempts {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  return {
    isBusy,
    error,
    async run(work) {
      setIsBusy(true);
      setError(null);
      const failure = await work().then(() => null, explain);
      setError(failure);
      setIsBusy(false);
      return failure === null;
    },
  };
}

async function keep({ session, user, key }: SignedIn & { key?: string }): Promise<void> {
  await saveAccount({ session, user, newKey: key }).catch(() => {
    throw new SignInError(
      'This device would not store your sign-in. Allow this site to save data, and try again.',
    );
  });
}

export async function logIn(login: Login): Promise<void> {
  await keep(await request('POST /auth/login', { body: login }));
}

export interface SignIn extends Omit<Attempts, 'run'> {
  readonly withToken: (provider: Login['provider'], token: string) => Promise<boolean>;
  readonly withNewKey: () => Promise<boolean>;
}

export function useSignIn(adult: boolean): SignIn {
  const { run, ...state } = useAttempts();
  return {
    ...state,
    withToken: (provider, token) => run(() => logIn({ provider, token, adult })),
    withNewKey: () =>
      run(async () => keep(await request('POST /auth/key-accounts', { body: { adult } }))),
  };
}
