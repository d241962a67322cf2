import { gameDate } from '@homepoker/core';
import type { HistoryLine } from '@homepoker/protocol';
import { groups } from 'd3-array';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';
import { useTables } from '@/data/home';
import { ClosedGameRow } from '@/features/home/game-lists';
import { TableRecords } from '@/features/rivals/table-records';
import { AppScreen } from '@/features/shell/app-screen';
import { QueryState } from '@/features/shell/query-state';
import { tableName, useChoices } from '@/features/stats/filter';
import { Pill } from '@/features/stats/pill';
import { TableChoice } from '@/features/stats/table-choice';
import { Button } from '@/ui/button';
import { List, Row, Section } from '@/ui/layout';
import { Placeholder } from '@/ui/placeholder';
import { Sheet } from '@/ui/sheet';
import { useIsWide } from '@/ui/theme';
import { formatInstant } from '@/ui/time';
import { OlderGames, usePagedGames } from './pages';

function TablePill({ label }: { readonly label: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <Row>
      <Pill what="Table" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Games to show" onClose={close}>
          <TableChoice onChosen={close} />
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
  const tables = useTables();
  const isWide = useIsWide();
  const hasChoice = tables.length > 0 || table !== undefined;
  const shownTable = tables.find(({ id }) => id === table);
  return (
    <AppScreen
      isTab
      title="History"
      aside={
        hasChoice &&
        isWide && (
          <>
            <TableChoice />
            {shownTable && <TableRecords tableId={shownTable.id} />}
          </>
        )
      }
    >
      {hasChoice && !isWide && <TablePill label={tableName(table, tables)} />}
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
