import type { ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

const isShown = createStore<boolean>(() => false);

/** For someone whose account is deleted, but whose sign-in Apple was not told to forget. */
export function remindToTellApple(): void {
  isShown.setState(true, true);
}

export function AppleReminder(): ReactElement | null {
  if (!useStore(isShown)) return null;
  return (
    <Notice
      tone="pending"
      title="Your account is deleted"
      detail="Apple could not be told. In your Apple Account, open Sign in with Apple and remove Home Poker."
      action={<Button kind="quiet" label="OK" onPress={() => isShown.setState(false, true)} />}
    />
  );
}
