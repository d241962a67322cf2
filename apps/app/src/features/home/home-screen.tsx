import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Spade from 'lucide-react-native/icons/spade';
import { type ReactElement, useState } from 'react';
import { useHomeQuery, useLocalHome, useTables } from '@/data/home';
import { useUser } from '@/data/session';
import { SameAgain } from '@/features/scheduling/same-again';
import { AppScreen } from '@/features/shell/app-screen';
import { later, useLaterScript } from '@/features/shell/later';
import { QueryState } from '@/features/shell/query-state';
import { TableList } from '@/features/tables/table-list';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Placeholder } from '@/ui/placeholder';
import { radius, size } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { Debts } from './debts';
import { ClosedGames, LiveGames, UpcomingGames } from './game-lists';

const NewTableSheet = later('NewTableSheet', 'part');

export function HomeScreen(): ReactElement {
  useLaterScript();
  const user = useUser();
  const query = useHomeQuery();
  const { games, debts } = useLocalHome();
  const tables = useTables();
  const [isNamingTable, setIsNamingTable] = useState(false);
  const newTable = (): void => setIsNamingTable(true);
  const isEmpty = tables.length === 0 && games.every(({ status }) => status === 'cancelled');

  return (
    <AppScreen
      isTab
      title={`Hi, ${user.displayName}`}
      actions={
        <Touchable
          aria-label="Your profile"
          onPress={() => router.navigate('/settings')}
          style={{ borderRadius: radius.round }}
        >
          <Avatar name={user.displayName} url={user.avatarUrl} size={size.tap} />
        </Touchable>
      }
      aside={
        !isEmpty && (
          <>
            <TableList tables={tables} onNew={newTable} />
            <ClosedGames games={games} />
          </>
        )
      }
      footer={
        <Button kind="gold" icon={Plus} label="New game" onPress={() => router.push('/new-game')} />
      }
    >
      {isEmpty && !query.data && <QueryState query={query} />}
      {isEmpty && query.data && (
        <Placeholder
          icon={Spade}
          title="Create a table or start a game."
          detail="A table keeps a regular group and its guests together. A one-off game needs only a buy-in and some names."
        >
          <Button compact label="Create a table" onPress={newTable} />
        </Placeholder>
      )}
      <LiveGames games={games} />
      {tables.map(
        (table) =>
          table.hostId === user.id && <SameAgain key={table.id} table={table} games={games} />,
      )}
      {!isEmpty && <Debts debts={debts} />}
      <UpcomingGames games={games} />
      {isNamingTable && <NewTableSheet onClose={() => setIsNamingTable(false)} />}
    </AppScreen>
  );
}
