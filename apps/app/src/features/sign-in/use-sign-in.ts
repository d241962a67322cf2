import type { Login, SignedIn } from '@homepoker/protocol';
import { useState } from 'react';
import { saveAccount } from '@/data/account';
import { ApiError, request } from '@/data/api';

export const UNAVAILABLE = 'Sign-in unavailable, retry';

export interface SignIn {
  readonly isBusy: boolean;
  readonly error: string | null;
  readonly withToken: (provider: Login['provider'], token: string) => Promise<boolean>;
  readonly withNewKey: () => Promise<boolean>;
}

export function useSignIn(adult: boolean): SignIn {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function finish(asked: Promise<SignedIn & { key?: string }>): Promise<boolean> {
    setIsBusy(true);
    setError(null);
    try {
      const { session, user, key } = await asked;
      await saveAccount({ session, user, newKey: key });
      return true;
    } catch (failure) {
      if (failure instanceof ApiError)
        setError(failure.isUnavailable ? UNAVAILABLE : failure.message);
      else
        setError(
          'This device would not store your sign-in. Allow this site to save data, and try again.',
        );
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  return {
    isBusy,
    error,
    withToken: (provider, token) =>
      finish(request('POST /auth/login', { body: { provider, token, adult } })),
    withNewKey: () => finish(request('POST /auth/key-accounts', { body: { adult } })),
  };
}
