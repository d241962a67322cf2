import { useEffect } from 'react';

export function useKeepAwake(): void {
  useEffect(() => {
    // Browsers offer no wake lock over plain HTTP, and refuse one on a low battery.
    if (!('wakeLock' in navigator)) return undefined;
    const request = (): Promise<WakeLockSentinel | null> =>
      navigator.wakeLock.request().catch(() => null);
    let lock = request();
    const stop = new AbortController();
    // Hiding the page releases the lock.
    document.addEventListener(
      'visibilitychange',
      () => void (document.hidden || (lock = request())),
      stop,
    );
    return () => {
      stop.abort();
      void lock.then((held) => held?.release());
    };
  }, []);
}
