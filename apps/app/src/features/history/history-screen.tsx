import { gameDate } from '@homepoker/core';
import type { HistoryLine } from '@homepoker/protocol';
import { groups } from 'd3-array';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';
import { useTables } from '@/data/home';
import { ClosedGameRow } from '@/features/home/game-lists';
import { AppScreen } from '@/features/shell/app-screen';
import { QueryState } from '@/features/shell/query-state';
import { choose, tableOptions, useChoices } from '@/features/stats/filter';
import { Pill } from '@/features/stats/pill';
import { Button } from '@/ui/button';
import { ChipChoice } from '@/ui/choices';
import { List, Row, Section } from '@/ui/layout';
import { Placeholder } from '@/ui/placeholder';
import { Sheet } from '@/ui/sheet';
import { formatInstant } from '@/ui/time';
import { OlderGames, usePagedGames } from './pages';

function TableFilter(): ReactElement | null {
  const { table } = useChoices();
  const tables = useTables();
  const [isOpen, setIsOpen] = useState(false);
  if (tables.length === 0 && table === undefined) return null;
  const options = tableOptions(tables);
  const label = options.find(({ value }) => value === table)?.label ?? 'One table';
  return (
    <Row>
      <Pill what="Table" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Games to show" onClose={() => setIsOpen(false)}>
          <ChipChoice
            label="Table"
            options={options}
            value={table}
            onChange={(chosen) => {
              setIsOpen(false);
              choose({ table: chosen });
            }}
          />
        </Sheet>
      )}
    </Row>
  );
}

function Months({ games }: { readonly games: readonly HistoryLine[] }): ReactElement[] {
  return groups(games, (game) => formatInstant(gameDate(game), 'monthYear', game.timeZone)).map(
    ([month, inMonth]) => (
      <Section key={month} title={month}>
        <List>
          {inMonth.map((game) => (
            <ClosedGameRow key={game.id} game={game} />
          ))}
        </List>
      </Section>
    ),
  );
}

export function HistoryScreen(): ReactElement {
  const { table } = useChoices();
  const query = usePagedGames('GET /api/history', { query: { tableId: table } });
  return (
    <AppScreen isTab title="History">
      <TableFilter />
      {query.data ? <Months games={query.data} /> : <QueryState query={query} />}
      {query.data?.length === 0 && (
        <Placeholder
          icon={History}
          title={table ? 'No finished games here' : 'No finished games yet'}
          detail="When a game ends, its results and payments are kept here."
        >
          <Button compact label="New game" onPress={() => router.push('/new-game')} />
        </Placeholder>
      )}
      <OlderGames query={query} />
    </AppScreen>
  );
}
