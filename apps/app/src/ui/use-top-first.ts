import { useDeferredValue } from 'react';

const SCREENFUL = 30;

/** The top of a long list at once, and all of it just after, so that a screen opens without a wait. */
export function useTopFirst<Item>(items: readonly Item[]): Item[] {
  return items.slice(
    0,
    useDeferredValue(items.length > SCREENFUL ? Infinity : SCREENFUL, SCREENFUL),
  );
}
