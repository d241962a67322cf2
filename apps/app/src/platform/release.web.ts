// The outbox is in storage before a tap shows, so loading the page again loses none of it.
import { createStore, useStore } from 'zustand';

const BUILT = '/_expo/';
// Their names hold a hash of all the code.
const running = [...document.querySelectorAll(`script[defer][src^="${BUILT}"]`)].map(
  (script) => script.getAttribute('src') ?? '',
);
// Absent over plain HTTP.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
const outdated = createStore(() => false);

/** Asks for the page as a reload would: through the service worker, if there is one. */
async function wouldReloadUpdate(): Promise<boolean> {
  const page = await fetch('/')
    .then((response) => response.text())
    .catch(() => '');
  return page.includes(BUILT) && running.some((script) => !page.includes(script));
}

function compare(): void {
  void wouldReloadUpdate().then((isOutdated) => isOutdated && outdated.setState(true));
}

workers?.addEventListener('controllerchange', compare);

export function useIsOutdated(): boolean {
  return useStore(outdated);
}

export function lookForNewRelease(): void {
  compare();
  workers
    ?.getRegistration()
    .then((registration) => registration?.update())
    .catch(() => undefined);
}

/** With no service worker and no signal, a reload would leave the host with no app. */
export function takeUpNewRelease(): void {
  void wouldReloadUpdate().then((canLoad) => canLoad && location.reload());
}

function isInUse(): boolean {
  const fields = document.querySelectorAll<HTMLInputElement>('input, textarea');
  return (
    document.querySelector('[aria-modal]') !== null || [...fields].some(({ value }) => value !== '')
  );
}

/** Reloads once the page is out of sight, unless that could lose something. Returns a way to stop. */
export function takeUpWhenUnseen(): () => void {
  const take = (): void => {
    if (document.hidden && workers?.controller && !isInUse()) location.reload();
  };
  document.addEventListener('visibilitychange', take);
  return () => document.removeEventListener('visibilitychange', take);
}
