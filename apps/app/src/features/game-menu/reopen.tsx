import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import type { ClosableProps, MenuItem } from './menu-item';

function ReopenSheet({ onClose }: ClosableProps): ReactElement {
  const { attempt } = useCurrentGame();
  const [error, setError] = useState<string>();
  return (
    <ConfirmSheet
      title="Reopen the game?"
      message="It goes back to Settle-up, and the log says so. What was paid stays paid, and only the difference is proposed."
      confirm={{
        kind: 'gold',
        label: 'Reopen',
        onPress: async () => setError((await attempt({ type: 'reopen' }))?.message),
      }}
      error={error}
      onClose={onClose}
    />
  );
}

export const reopenItem: MenuItem = {
  title: 'Reopen',
  detail: 'Put right a mistake found after the end',
  icon: RotateCcw,
  isOffered: ({ game, isHost }) => isHost && game.status === 'closed',
  Sheet: ReopenSheet,
};
