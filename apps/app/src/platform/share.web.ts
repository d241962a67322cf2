import { setStringAsync } from 'expo-clipboard';

export const shareText: ((text: string) => Promise<unknown>) | null =
  // Closing the share sheet rejects, and is no error.
  'share' in navigator ? (text) => navigator.share({ text }).catch(() => undefined) : null;

export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text);
}
