import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { accountStore } from '@/data/account';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { useAgeCheck } from './age-check';
import { useSignIn } from './use-sign-in';
import { Welcome } from './welcome';

/** Where the QR code of "Add a device" leads. The code is after the `#`, so no server logs it. */
export function DeviceLinkScreen(): ReactElement | null {
  const { '#': code = '' } = useLocalSearchParams<{ '#'?: string }>();
  const account = useStore(accountStore);
  const age = useAgeCheck();
  const signIn = useSignIn(age.isAdult);
  const goHome = (): void => router.replace('/');

  if (account === undefined) return null;
  if (account?.session && !signIn.isBusy) {
    return (
      <Welcome
        message={`This device is signed in as ${account.user.displayName}. To use another account, sign out in Settings first.`}
      >
        <Button kind="gold" label="Go to Home" onPress={goHome} />
      </Welcome>
    );
  }
  const submit = async (): Promise<unknown> =>
    (await signIn.withToken('deviceLink', code)) && goHome();
  return (
    <Welcome message="Add this device to your account. Go on only if you made this code yourself, just now.">
      {age.field}
      <ErrorText>{signIn.error}</ErrorText>
      <Button
        kind="gold"
        label="Sign in on this device"
        busy={signIn.isBusy}
        onPress={age.guard(submit)}
      />
      <Button kind="quiet" label="Sign in another way" onPress={goHome} />
    </Welcome>
  );
}
