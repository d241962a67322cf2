import { ctx as routes } from 'expo-router/_ctx';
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

const RETRY_MS = 3_000;

/** Over plain HTTP there is no service worker, so the open page must hold every screen itself. */
function loadEveryScreen(): void {
  Promise.all(routes.keys().map((key) => routes<Promise<unknown>>(key))).then(
    () => document.documentElement.setAttribute('data-offline-ready', ''),
    () => setTimeout(loadEveryScreen, RETRY_MS),
  );
}

export function prepareForOffline(): void {
  loadEveryScreen();
  if ('serviceWorker' in navigator && !__DEV__) {
    navigator.serviceWorker.register('/sw.js').catch(() => undefined);
  }
}
