import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

export interface BlindsAlert {
  readonly gameId: string;
  readonly title: string;
  readonly detail: string;
}

export const blindsAlert = createStore<BlindsAlert | null>(() => null);

/** It stays, on whichever screen is open, until it is dismissed or overtaken. */
export function BlindsBanner(): ReactElement | null {
  const alert = useStore(blindsAlert);
  if (!alert) return null;
  return (
    <Notice
      tone="up"
      icon={BellRing}
      title={alert.title}
      detail={alert.detail}
      action={<Button kind="quiet" label="OK" onPress={() => blindsAlert.setState(null, true)} />}
    />
  );
}
