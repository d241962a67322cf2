import { type ComponentType, createElement, type ReactElement, useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { Loading } from '@/ui/placeholder';
import type * as Chunk from './chunk';

const RETRY_MS = 3_000;

const script = createStore<typeof Chunk | null>(() => null);
let isAsked = false;

function load(): void {
  import('./chunk').then(
    (chunk) => script.setState(chunk, true),
    () => setTimeout(load, RETRY_MS),
  );
}

/** Routes call this as they load, so that the script is here before the signal goes. */
export function fetchTournamentScript(): void {
  if (!isAsked) load();
  isAsked = true;
}

function part<Name extends keyof typeof Chunk>(
  name: Name,
  meanwhile: ReactElement | null = null,
): (typeof Chunk)[Name] {
  return function LazyPart(props: object): ReactElement | null {
    const chunk = useStore(script);
    useEffect(fetchTournamentScript, []);
    return chunk ? createElement(chunk[name] as ComponentType, props) : meanwhile;
  } as (typeof Chunk)[Name];
}

export const BlindsAlarm = part('BlindsAlarm');
export const DealSheet = part('DealSheet');
export const MovePrompt = part('MovePrompt');
export const Overview = part('Overview', <Loading />);
export const SetupRows = part('SetupRows', <Loading />);
export const Tabs = part('Tabs');
export const TvBoard = part('TvBoard', <Loading />);
