import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

/** Null where the device has no share sheet. */
export const shareText: ((text: string) => Promise<unknown>) | null = (message) =>
  Share.share({ message });

export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text);
}
