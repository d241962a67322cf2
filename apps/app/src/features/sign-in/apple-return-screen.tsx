import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { accountStore } from '@/data/account';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { Loading } from '@/ui/placeholder';
import { showToast } from '@/ui/toast';
import { present, readAppleAttempt } from './credentials';
import { SignInError, UNAVAILABLE, useAttempts } from './use-sign-in';
import { Welcome } from './welcome';

/** Where Apple's page leads, by way of the server. After the `#` is a ticket, or why there is none. */
export function AppleReturnScreen(): ReactElement {
  const { '#': ticket = 'failed' } = useLocalSearchParams<{ '#'?: string }>();
  const isAccountKnown = useStore(accountStore) !== undefined;
  const { error, run } = useAttempts();
  const [path, setPath] = useState('/');

  async function finish(): Promise<void> {
    const attempt = await readAppleAttempt();
    setPath(attempt?.path ?? '/');
    if (!attempt || ticket === 'failed') {
      throw new SignInError('Apple did not finish this sign-in here. Go back and try again.');
    }
    if (ticket !== 'cancelled') {
      await present({ provider: 'apple', token: ticket, secret: attempt.secret }, attempt.purpose);
      if (attempt.purpose !== 'signIn') showToast({ tone: 'up', title: 'Apple is linked' });
    }
    router.dismissTo(attempt.path);
  }
  const start = useEffectEvent(() => void run(finish));
  useEffect(() => {
    if (isAccountKnown) start();
  }, [isAccountKnown]);

  return (
    <Welcome message="Sign in with Apple">
      {error ? <ErrorText>{error}</ErrorText> : <Loading />}
      {error === UNAVAILABLE && <Button kind="gold" label="Retry" onPress={() => run(finish)} />}
      {error && <Button label="Go back" onPress={() => router.dismissTo(path)} />}
    </Welcome>
  );
}
