import { standingsOf } from '@homepoker/core';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { GameTimer } from '@/features/game/game-timer';
import { Tile, Tiles } from '@/ui/tiles';
import { Icon } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/text';
import { figure } from '@/ui/words';
import { ClockCard } from './clock-card';
import { averageStack, describeWinner } from './words';

/** The clock, or the winner once there is one, and the figures that everyone asks for. */
export function Overview(): ReactElement {
  const current = useCurrentGame();
  const { game, money } = current;
  const standings = standingsOf(game);
  return (
    <>
      {standings.isOver ? (
        <Card gap="s" style={{ alignItems: 'center' }}>
          <Icon glyph={Trophy} tone="accent" size={40} />
          <Text variant="title" centred>
            {describeWinner(current)}
          </Text>
          <GameTimer game={game} tone="muted" />
        </Card>
      ) : (
        <ClockCard />
      )}
      <Tiles>
        <Tile label="Players" figure={`${standings.stillIn.length} of ${standings.players.size}`} />
        <Tile label="Prize pool" figure={money(standings.pool)} />
        <Tile label="Average" figure={figure(averageStack(standings))} />
      </Tiles>
    </>
  );
}
