import { tournamentOf } from '@homepoker/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { GameTimer } from '@/features/game/game-timer';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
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
      <Row wrap spread>
        <Text variant="caption" tone="muted">
          {'Time played '}
          <GameTimer game={game} variant="label" />
        </Text>
        {isHost && (
          <Button compact icon={Pencil} label="Edit blinds" onPress={() => setIsEditing(true)} />
        )}
      </Row>
      <LevelList levels={tournamentOf(game).levels} present={present} />
      {isHost && isEditing && (
        <BlindsSheet {...editingOf(current)} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
