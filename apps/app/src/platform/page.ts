// The browser page around the app. A phone has none.

export interface PageColours {
  readonly scheme: 'dark' | 'light';
  readonly page: string;
  readonly accent: string;
}

export function setPageTitle(_title: string): void {}

export function setPageColours(_colours: PageColours): void {}

/** Makes every screen available with no network. A phone has them all already. */
export function prepareForOffline(): void {}
