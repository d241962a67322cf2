export const nativeApple: null = null;

export const APPLE_RETURNS_TO = 'web';

export function openApplePage(url: string): Promise<void> {
  window.location.assign(url);
  return Promise.resolve();
}
