import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { onNetworkHint } from '@/platform/network';
import {
  askToNotify,
  createChannels,
  type Permissions,
  readPermissions,
} from '@/platform/notifications';
import { storage } from '@/platform/storage';
import { KIND_NAMES } from './kinds';

const permissions = createStore<Permissions | null>(() => null);

async function reread(): Promise<void> {
  permissions.setState(await readPermissions(), true);
}

export function usePermissions(): Permissions | null {
  return useStore(permissions);
}

export async function ask(prompt: () => Promise<unknown>): Promise<void> {
  await prompt();
  await reread();
}

/** True once on each phone. False if that cannot be stored, so that nobody is asked every time. */
export async function isFirstAsking(about: 'notifications' | 'alarms'): Promise<boolean> {
  const times = await storage
    .update<number>(`asked ${about}`, (count = 0) => count + 1)
    .catch(() => 0);
  return times === 1;
}

/** Follows the phone's settings, and asks once, when there is first something to be told about. */
export function useFollowPermissions(hasReason: boolean): void {
  const current = usePermissions();
  useEffect(() => {
    void createChannels(KIND_NAMES).then(reread);
    return onNetworkHint(() => void reread());
  }, []);

  const isTimeToAsk = hasReason && current !== null && !current.granted && current.canAsk;
  useEffect(() => {
    const askOnce = async (): Promise<unknown> =>
      (await isFirstAsking('notifications')) && ask(askToNotify);
    // Settings can still ask.
    if (isTimeToAsk) askOnce().catch(() => undefined);
  }, [isTimeToAsk]);
}
