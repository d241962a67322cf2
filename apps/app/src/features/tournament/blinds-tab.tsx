import { tournamentOf } from '@homepoker/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Button } from '@/ui/button';
import { editingOf } from './game-setup';
import { BlindsSheet } from './setup/blinds-sheet';
import { LevelList } from './setup/level-list';
import { useFromClock } from './use-clock-reading';

export function BlindsTab(): ReactElement {
  const current = useCurrentGame();
  const { game, isHost } = current;
  const present = useFromClock(game, ({ level }) => level);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {isHost && (
        <Button compact icon={Pencil} label="Edit blinds" onPress={() => setIsEditing(true)} />
      )}
      <LevelList levels={tournamentOf(game).levels} present={present} />
      {isHost && isEditing && (
        <BlindsSheet {...editingOf(current)} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
