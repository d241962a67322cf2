import { useEffect, useEffectEvent } from 'react';

declare const CloseWatcher: (new () => { onclose: () => void; destroy(): void }) | undefined;

/** Where the browser has close watchers, they make Android's Back close a sheet, as Escape does. */
export function useCloseRequest(onClose: () => void): (() => void) | undefined {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (typeof CloseWatcher === 'undefined') return undefined;
    const watcher = new CloseWatcher();
    watcher.onclose = () => close();
    return () => watcher.destroy();
  }, []);
  return typeof CloseWatcher === 'undefined' ? onClose : undefined;
}
