import { ZERO } from '@homepoker/core';
import type { Finish } from '@homepoker/core/stats';
import type { HeadToHead } from '@homepoker/protocol';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';
import { ApiError } from '@/data/api';
import { useTables } from '@/data/home';
import { useSavedQuery } from '@/data/queries';
import { AppScreen } from '@/features/shell/app-screen';
import { QueryState } from '@/features/shell/query-state';
import { describeScope, filterOf, periodName, useChoices } from '@/features/stats/filter';
import { DASHES } from '@/features/stats/line-chart';
import { MoneyChart } from '@/features/stats/money-chart';
import { Phrases } from '@/features/stats/phrases';
import { Card, Column, Row } from '@/ui/layout';
import { Money, signedMoney } from '@/ui/money';
import { Text } from '@/ui/text';
import { type Tone, useTheme } from '@/ui/theme';
import { dotted } from '@/ui/words';
import { RecordBar } from './record-bar';
import { SharedGames } from './shared-games';

function describeStreak({ rival, streak }: HeadToHead): string {
  const when = streak.games === 1 ? 'last time' : `in the last ${streak.games}`;
  const outcomes: Record<Finish, string> = {
    ahead: 'You finished ahead',
    behind: `${rival.name} finished ahead`,
    level: 'You finished level',
  };
  return `${outcomes[streak.finish]} ${when}.`;
}

function RecordCard({ record }: { readonly record: HeadToHead }): ReactElement {
  const { games, ahead, behind } = record;
  const level = games - ahead - behind;
  return (
    <Card testID="record">
      <Column>
        <Text figures variant="display" aria-hidden>
          {ahead} – {behind}
        </Text>
        <Phrases
          text={dotted(
            `Ahead in ${ahead} of ${games}`,
            `behind in ${behind}`,
            level > 0 && `level in ${level}`,
          )}
        />
      </Column>
      <RecordBar rivalry={record} width="100%" />
      <Text>{describeStreak(record)}</Text>
    </Card>
  );
}

function Key({ tone, dashed }: { readonly tone: Tone; readonly dashed: boolean }): ReactElement {
  const stroke = useTheme()[tone];
  return (
    <Svg aria-hidden width={18} height={4} style={{ flexShrink: 0 }}>
      <Line
        x1={0}
        x2={18}
        y1={2}
        y2={2}
        stroke={stroke}
        strokeWidth={3}
        strokeDasharray={dashed ? DASHES : undefined}
      />
    </Svg>
  );
}

interface TotalsProps {
  readonly totals: HeadToHead['totals'][number];
  readonly rivalName: string;
}

function TotalsCard({ totals: { currency, mine, theirs }, rivalName }: TotalsProps): ReactElement {
  const lines = [
    { name: 'You', points: mine, tone: 'accent', dashed: false },
    { name: rivalName, points: theirs, tone: 'pending', dashed: true },
  ] as const;
  return (
    <Card>
      <Row wrap gap="l">
        {lines.map(({ name, points, tone, dashed }) => (
          <Column key={tone} testID={`total ${name}`} style={{ flexGrow: 1, maxWidth: '100%' }}>
            <Row>
              <Key tone={tone} dashed={dashed} />
              <Text variant="caption" tone="muted">
                {name}
              </Text>
            </Row>
            <Money
              signed
              variant="figure"
              amount={points.at(-1)?.total ?? ZERO}
              currency={currency}
            />
          </Column>
        ))}
      </Row>
      <MoneyChart
        label="Running totals in the games you both played"
        currency={currency}
        lines={lines}
        describe={(points) =>
          dotted(
            ...points.map(
              ({ total }, side) => `${side === 0 ? 'you' : 'they'} ${signedMoney(total, currency)}`,
            ),
          )
        }
      />
    </Card>
  );
}

export function RivalScreen(): ReactElement {
  const { rivalId } = useLocalSearchParams<{ rivalId: string }>();
  const choices = useChoices();
  const scope = describeScope(choices, useTables());
  const input = { params: { rivalId }, query: filterOf(choices) };
  const query = useSavedQuery('GET /api/rivals/:rivalId', input);
  // A guest who has been merged or claimed is gone, whatever this device saved.
  const isGone = query.error instanceof ApiError && query.error.status === 404;
  const record = isGone ? undefined : query.data?.reply;
  if (!record) {
    return (
      <AppScreen title="Rival">
        <QueryState query={query} />
      </AppScreen>
    );
  }
  const { name } = record.rival;
  return (
    <AppScreen
      title={`You and ${name}`}
      subtitle={dotted(periodName(choices.period), scope, choices.currency)}
      aside={<SharedGames input={input} />}
    >
      <RecordCard record={record} />
      {record.totals.map((totals) => (
        <TotalsCard key={totals.currency} totals={totals} rivalName={name} />
      ))}
    </AppScreen>
  );
}
