import type { PublicStats } from '@homepoker/protocol';
import { router } from 'expo-router';
import Spade from 'lucide-react-native/icons/spade';
import type { ReactElement } from 'react';
import { useSavedQuery } from '@/data/queries';
import { QueryState } from '@/features/shell/query-state';
import { deviceTimeZone } from '@/platform/locale';
import { Button } from '@/ui/button';
import { Card, Column } from '@/ui/layout';
import { Placeholder } from '@/ui/placeholder';
import { Text } from '@/ui/text';
import { Tile, Tiles } from '@/ui/tiles';
import { formatInstant } from '@/ui/time';
import { dotted, figure, percent, signedFigure } from '@/ui/words';
import { LineChart } from './line-chart';

function ChipsOverTime({ net, chipsOverTime }: PublicStats): ReactElement {
  const [start, ...points] = chipsOverTime;
  const first = start?.chips ?? 0;
  const tone = net < 0 ? 'down' : 'up';
  const dayOf = (index: number): string =>
    formatInstant(points[index]?.at ?? 0, 'day', deviceTimeZone());
  return (
    <Card gap="xs">
      <Column>
        <Text variant="caption" tone="muted">
          Play chips won or lost
        </Text>
        <Text figures testID="public net" variant="display" tone={net === 0 ? 'muted' : tone}>
          {signedFigure(net)}
        </Text>
      </Column>
      <LineChart
        label="Play chips over time"
        series={[{ values: points.map(({ chips }) => chips - first), tone }]}
        formatValue={(change) => figure(first + change)}
        namePoint={dayOf}
        describePoint={(index) =>
          dotted(
            `Hand ${figure(points[index]?.hand ?? 0)}`,
            dayOf(index),
            `${figure(points[index]?.chips ?? 0)} held`,
          )
        }
      />
    </Card>
  );
}

export function PublicTab(): ReactElement {
  const query = useSavedQuery('GET /api/public/stats', {});
  const stats = query.data?.reply;
  if (!stats) return <QueryState query={query} />;
  const { hands, handsWon, biggestWin } = stats;
  if (hands === 0) {
    return (
      <Placeholder
        icon={Spade}
        title="No public hands yet"
        detail="Hands for play chips count here, and never among your friends."
      >
        <Button compact label="Find a table" onPress={() => router.navigate('/public')} />
      </Placeholder>
    );
  }
  return (
    <>
      <ChipsOverTime {...stats} />
      <Tiles>
        <Tile label="Hands" figure={figure(hands)} />
        <Tile label="Hands won" figure={figure(handsWon)} note={percent(handsWon / hands)} />
        <Tile label="Biggest win" figure={signedFigure(biggestWin)} />
      </Tiles>
    </>
  );
}
