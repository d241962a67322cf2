import { createContext, useContext } from 'react';
import { SessionContext } from './session';

/** The server's time, however wrong the device's own is. */
export interface Clock {
  now(): number;
}

/** For screens outside a sign-in. */
export const ClockContext = createContext<Clock | null>(null);

export function useClock(): Clock {
  const signedIn = useContext(SessionContext);
  const clock = useContext(ClockContext) ?? signedIn?.session.client.clock;
  if (!clock) throw new Error('This must be inside a sign-in or a watched game');
  return clock;
}

/** For `useSyncExternalStore`, to follow something that changes with the time alone. */
export function everySecond(check: () => void): () => void {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}
