import type { ReactElement } from 'react';
import { TableSetupRow } from '@/features/chips/setup-row';
import { useCurrentGame } from '@/features/game/current-game';
import { describeStakes } from '@/features/game/wording';
import { ScheduleCard } from '@/features/scheduling/schedule-card';
import { AppScreen } from '@/features/shell/app-screen';
import { GameSetupRows } from '@/features/tournament/game-setup';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/text';
import { GuestList } from './guest-list';
import { RsvpChoice } from './rsvp-choice';

export function MemberLobby(): ReactElement {
  const { game, mySeat } = useCurrentGame();
  return (
    <AppScreen title={game.name} subtitle={describeStakes(game)} aside={<GuestList />}>
      <ScheduleCard />
      <TableSetupRow />
      <Card>
        <Text tone="muted">
          Are you going? This page turns into the live game when the host starts it.
        </Text>
        <RsvpChoice gameId={game.id} value={mySeat?.rsvp ?? 'invited'} />
      </Card>
      <GameSetupRows />
    </AppScreen>
  );
}
