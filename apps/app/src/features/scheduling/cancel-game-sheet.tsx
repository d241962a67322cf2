import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Checkbox } from '@/ui/choices';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { describeNextNight } from './repeat-names';

export function CancelGameSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { game, act } = useCurrentGame();
  const [endsSeries, setEndsSeries] = useState(false);
  const nextNight = endsSeries ? null : describeNextNight(game);
  async function cancel(): Promise<void> {
    if (!endsSeries || (await act({ type: 'editGame', changes: { repeat: null } })))
      await act({ type: 'cancel' });
    onClose();
  }
  return (
    <ConfirmSheet
      title={`Cancel ${game.name}?`}
      message={`It disappears for everyone who was invited.${nextNight ? ` ${nextNight}` : ''}`}
      confirm={{ label: 'Cancel game', onPress: cancel }}
      onClose={onClose}
    >
      {game.repeat && (
        <Checkbox label="Stop repeating too" checked={endsSeries} onChange={setEndsSeries} />
      )}
    </ConfirmSheet>
  );
}
