export function onNetworkHint(listener: (mayBeOnline: boolean) => void): () => void {
  const stop = new AbortController();
  window.addEventListener('online', () => listener(true), stop);
  window.addEventListener('offline', () => listener(false), stop);
  document.addEventListener('visibilitychange', () => document.hidden || listener(true), stop);
  return () => stop.abort();
}
