import { type Finish, finishOf } from '@homepoker/core/stats';
import type { RouteInput } from '@homepoker/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { OlderGames, usePagedGames } from '@/features/history/pages';
import { QueryState } from '@/features/shell/query-state';
import { Phrases } from '@/features/stats/phrases';
import { boxStyles, Column, List, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { signedMoney } from '@/ui/money';
import { Text } from '@/ui/text';
import { hasLargeText, type Tone } from '@/ui/theme';
import { formatInstant } from '@/ui/time';
import { dotted } from '@/ui/words';

const FINISH_LOOKS: Record<Finish, { readonly word: string; readonly tone: Tone }> = {
  ahead: { word: 'Ahead', tone: 'up' },
  behind: { word: 'Behind', tone: 'down' },
  level: { word: 'Level', tone: 'muted' },
};

interface SharedGamesProps {
  readonly input: RouteInput<'GET /api/rivals/:rivalId/games'>;
}

export function SharedGames({ input }: SharedGamesProps): ReactElement {
  const query = usePagedGames('GET /api/rivals/:rivalId/games', input);
  if (!query.data) return <QueryState query={query} />;
  return (
    <Section title="Games you both played">
      <List>
        {query.data.map((game) => {
          const { word, tone } = FINISH_LOOKS[finishOf(game)];
          return (
            <ListRow
              key={game.id}
              title={game.name}
              detail={
                <Phrases
                  text={dotted(
                    `You ${signedMoney(game.mine, game.currency)}`,
                    `they ${signedMoney(game.theirs, game.currency)}`,
                  )}
                />
              }
              trailing={
                <Column style={hasLargeText() ? { width: '100%' } : boxStyles.trailing}>
                  <Text variant="label" tone={tone}>
                    {word}
                  </Text>
                  <Text variant="small" tone="muted">
                    {formatInstant(game.startedAt, 'dayYear', game.timeZone)}
                  </Text>
                </Column>
              }
              onPress={() => router.push(`/game/${game.id}`)}
            />
          );
        })}
      </List>
      <OlderGames query={query} />
    </Section>
  );
}
