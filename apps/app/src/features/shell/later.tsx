import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ComponentType, createElement, type ReactElement, useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { prepareForOffline } from '@/platform/page';
import { Loading, Placeholder } from '@/ui/placeholder';
import type * as Script from './later-script';

const RETRY_MS = 3_000;

const script = createStore<typeof Script | 'unasked' | 'loading' | 'failed'>(() => 'unasked');

function load(): void {
  import('./later-script').then(
    (loaded) => {
      script.setState(loaded, true);
      prepareForOffline();
    },
    () => {
      script.setState('failed', true);
      setTimeout(load, RETRY_MS);
    },
  );
}

/** Fetches the rest of the app behind the first screen, so that it is here before the signal goes. */
export function useLaterScript(): void {
  useEffect(() => {
    if (script.getState() !== 'unasked') return;
    script.setState('loading', true);
    load();
  }, []);
}

/** Stands for a component that Sign-in and Home can be shown without. */
export function later<Name extends keyof typeof Script>(
  name: Name,
  kind: 'screen' | 'part' = 'screen',
): (typeof Script)[Name] {
  return function Later(props: object): ReactElement | null {
    useLaterScript();
    const state = useStore(script);
    if (typeof state === 'object') return createElement(state[name] as ComponentType, props);
    if (kind === 'part') return null;
    if (state !== 'failed') return <Loading />;
    return (
      <Placeholder
        icon={CloudOff}
        title="This needs a connection the first time"
        detail="It will open as soon as you have one."
      />
    );
  } as (typeof Script)[Name];
}
