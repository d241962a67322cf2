import type { ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import { Button } from './button';
import { Notice, type NoticeProps } from './notice';

const SHOWN_MS = 8_000;

interface Toast extends Pick<NoticeProps, 'tone' | 'title'> {
  readonly undo?: () => unknown;
}

const current = createStore<Toast | null>(() => null);

/** Says briefly what a tap did, or why it did nothing. */
export function showToast(toast: Toast): void {
  current.setState(toast, true);
  setTimeout(() => current.getState() === toast && hideToast(), SHOWN_MS);
}

export function hideToast(): void {
  current.setState(null, true);
}

export function CurrentToast(): ReactElement | null {
  const toast = useStore(current);
  if (!toast) return null;
  const onPress = (): void => {
    hideToast();
    toast.undo?.();
  };
  return (
    <Notice
      tone={toast.tone}
      title={toast.title}
      action={<Button kind="quiet" label={toast.undo ? 'Undo' : 'OK'} onPress={onPress} />}
    />
  );
}
