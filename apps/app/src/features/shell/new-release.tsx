import { type ReactElement, useEffect } from 'react';
import { useSync } from '@/data/session';
import {
  lookForNewRelease,
  takeUpNewRelease,
  takeUpWhenUnseen,
  useIsOutdated,
} from '@/platform/release';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

/** A release restarts the server, so each new connection is the moment to look. */
export function ReleaseLookout(): null {
  const isOnline = useSync(({ connection }) => connection === 'online');
  useEffect(() => {
    if (isOnline) lookForNewRelease();
  }, [isOnline]);
  return null;
}

/** Shown on the tabs only, so that it never interrupts a game. */
export function NewReleaseNotice(): ReactElement | null {
  const isOutdated = useIsOutdated();
  useEffect(() => (isOutdated ? takeUpWhenUnseen() : undefined), [isOutdated]);
  if (!isOutdated) return null;
  return (
    <Notice
      tone="pending"
      title="A new version is ready"
      action={<Button kind="quiet" label="Update" onPress={takeUpNewRelease} />}
    />
  );
}
