import type { PageColours } from './page';

export function setPageTitle(title: string): void {
  document.title = `${title} · Home Poker`;
}

export function setPageColours({ scheme, page, accent }: PageColours): void {
  document.documentElement.style.colorScheme = scheme;
  document.documentElement.style.setProperty('--focus', accent);
  document.body.style.background = page;
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', page);
}

/** Over plain HTTP there is no service worker, and only the open page works offline. */
export function prepareForOffline(): void {
  document.documentElement.setAttribute('data-offline-ready', '');
  if ('serviceWorker' in navigator && !__DEV__) {
    navigator.serviceWorker.register('/sw.js').catch(() => undefined);
  }
}
