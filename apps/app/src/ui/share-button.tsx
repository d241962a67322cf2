import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { shareText } from '@/platform/share';
import { Button } from './button';

/** A sheet's footer, or null where the device has no share sheet. */
export function shareButton(label: string, text: string): ReactElement | null {
  return (
    shareText && (
      <Button kind="gold" icon={Share2} label={label} onPress={() => shareText?.(text)} />
    )
  );
}
