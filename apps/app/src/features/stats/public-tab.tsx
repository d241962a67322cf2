import Spade from 'lucide-react-native/icons/spade';
import type { ReactElement } from 'react';
import { Placeholder } from '@/ui/placeholder';

export function PublicTab(): ReactElement {
  return (
    <Placeholder
      icon={Spade}
      title="No public hands yet"
      detail="Hands for play chips count here, and never among your friends."
    />
  );
}
