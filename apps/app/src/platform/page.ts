// The browser page around the app. A phone has none.

export interface PageColours {
  readonly scheme: 'dark' | 'light';
  readonly page: string;
  readonly accent: string;
}

export function setPageTitle(_title: string): void {}

export function setPageColours(_colours: PageColours): void {}

/** Lets the app open with no network, once every screen is loaded. A phone's always does. */
export function prepareForOffline(): void {}
