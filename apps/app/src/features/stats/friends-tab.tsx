import type { CurrencyStats } from '@homepoker/protocol';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RivalList } from '@/features/rivals/rival-list';
import { QueryState } from '@/features/shell/query-state';
import { Button } from '@/ui/button';
import { ChipChoice } from '@/ui/choices';
import { Card, Column, Row } from '@/ui/layout';
import { Money, signedMoney } from '@/ui/money';
import { Placeholder } from '@/ui/placeholder';
import { Text } from '@/ui/text';
import { hasLargeText, space } from '@/ui/theme';
import { dotted } from '@/ui/words';
import { Figures } from './figures';
import { choose, clearChoices, periodName, useChoices } from './filter';
import { MoneyChart } from './money-chart';
import { Pill } from './pill';
import { inCurrency, useStats } from './use-stats';

interface FilterProps {
  readonly onFilter: () => void;
}

function NetCard({ stats, onFilter }: FilterProps & { stats: CurrencyStats }): ReactElement {
  const { currency, net, points } = stats;
  const { period } = useChoices();
  return (
    <Card gap="xs" style={styles.card}>
      <Column>
        <Row spread>
          <Text variant="caption" tone="muted">
            Net
          </Text>
          <Pill what="Period" label={periodName(period)} onPress={onFilter} />
        </Row>
        <Money
          signed
          testID="net"
          variant="display"
          amount={net}
          currency={currency}
          style={styles.net}
        />
      </Column>
      <MoneyChart
        key={`${currency} ${points.length}`}
        label="Net over time"
        currency={currency}
        lines={[{ points, tone: net < 0 ? 'down' : 'up' }]}
        describe={([point]) =>
          dotted(
            point && signedMoney(point.change, currency),
            point && `total ${signedMoney(point.total, currency)}`,
          )
        }
      />
    </Card>
  );
}

function NoGames(): ReactElement {
  const { period, table, type } = useChoices();
  return (period ?? table ?? type) ? (
    <Placeholder icon={SearchX} title="No games match" detail="Try a longer period, or every game.">
      <Button compact label="Count all games" onPress={clearChoices} />
    </Placeholder>
  ) : (
    <Placeholder
      icon={ChartLine}
      title="No results yet"
      detail="Your net, win rate and rivals appear when a game you played in ends. If you played as a guest, claim those games in Settings."
    >
      <Button compact label="New game" onPress={() => router.push('/new-game')} />
    </Placeholder>
  );
}

export function FriendsTab({ onFilter }: FilterProps): ReactElement {
  const choices = useChoices();
  const query = useStats(choices);
  if (!query.data) return <QueryState query={query} />;
  const { currencies } = query.data.reply;
  const stats = inCurrency(currencies, choices.currency);
  if (!stats) return <NoGames />;
  return (
    <>
      {currencies.length > 1 && (
        <ChipChoice
          label="Currency"
          options={currencies.map(({ currency, net }) => ({
            value: currency,
            label: signedMoney(net, currency),
          }))}
          value={stats.currency}
          onChange={(currency) => choose({ currency })}
        />
      )}
      <NetCard stats={stats} onFilter={onFilter} />
      <Figures stats={stats} />
    </>
  );
}

export function FriendsRivals(): ReactElement | null {
  const choices = useChoices();
  const currencies = useStats(choices).data?.reply.currencies ?? [];
  const stats = inCurrency(currencies, choices.currency);
  if (!stats) return null;
  const currency = currencies.length > 1 ? stats.currency : undefined;
  return <RivalList rivals={stats.rivals} choices={{ ...choices, currency }} />;
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  net: { marginTop: hasLargeText() ? 0 : -space.s },
});
