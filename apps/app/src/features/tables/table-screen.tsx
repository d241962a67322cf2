import { UNFINISHED } from '@homepoker/core';
import type { Table } from '@homepoker/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useCallback, useState } from 'react';
import { useHomeQuery, useLocalHome, useTable } from '@/data/home';
import { useSavedQuery } from '@/data/queries';
import { useUser } from '@/data/session';
import { Roster } from '@/features/guests/roster';
import { TableTransfer } from '@/features/import/table-transfer';
import { ClosedGames, LiveGames, UpcomingGames } from '@/features/home/game-lists';
import { TableInviteSheet } from '@/features/invites/invite-sheet';
import { AppScreen } from '@/features/shell/app-screen';
import { QueryState } from '@/features/shell/query-state';
import { TableRecords } from '@/features/rivals/table-records';
import { Button, IconButton } from '@/ui/button';
import { Card, Row } from '@/ui/layout';
import { Placeholder } from '@/ui/placeholder';
import { Text } from '@/ui/text';
import { LeaveTableSheet, Members } from './members';
import { describeTable } from './table-list';
import { RenameTableSheet } from './table-name-sheets';

export function TableScreen(): ReactElement {
  const { tableId } = useLocalSearchParams<{ tableId: string }>();
  const query = useHomeQuery();
  const table = useTable(tableId);
  if (table) return <TableDetail table={table} />;
  return (
    <AppScreen title="Table">
      {query.data && !query.isFetching ? (
        <Placeholder
          icon={SearchX}
          title="You are not at this table"
          detail="Ask its host for an invite link."
        />
      ) : (
        <QueryState query={query} />
      )}
    </AppScreen>
  );
}

function TableDetail({ table }: { readonly table: Table }): ReactElement {
  const isHost = useUser().id === table.hostId;
  const current = useLocalHome().games.filter(
    ({ tableId, status }) => tableId === table.id && UNFINISHED.includes(status),
  );
  const past =
    useSavedQuery('GET /api/tables/:tableId/games', { params: { tableId: table.id } }).data?.reply
      .games ?? [];
  const [sheet, setSheet] = useState<'invite' | 'rename' | 'leave' | null>(null);
  const close = (): void => setSheet(null);
  const invite = useCallback(() => setSheet('invite'), []);
  return (
    <AppScreen
      title={table.name}
      subtitle={describeTable(table)}
      actions={isHost && <IconButton label="Add members" icon={UserPlus} onPress={invite} />}
      aside={
        <>
          <Members table={table} onInvite={invite} />
          <Roster table={table} />
          <TableTransfer table={table} />
          <Row wrap>
            {isHost && (
              <Button
                grow
                kind="quiet"
                icon={Pencil}
                label="Rename table"
                onPress={() => setSheet('rename')}
              />
            )}
            <Button
              grow
              kind="quiet"
              icon={LogOut}
              label="Leave table"
              onPress={() => setSheet('leave')}
            />
          </Row>
        </>
      }
      footer={
        <Button
          kind="gold"
          icon={Plus}
          label="New game"
          onPress={() => router.push({ pathname: '/new-game', params: { tableId: table.id } })}
        />
      }
    >
      {current.length === 0 && (
        <Card>
          <Text tone="muted">No game is planned. Start one now, or schedule the next night.</Text>
        </Card>
      )}
      <LiveGames games={current} />
      <UpcomingGames games={current} />
      <TableRecords tableId={table.id} />
      <ClosedGames games={past} tableId={table.id} />
      {sheet === 'invite' && table.inviteCode && (
        <TableInviteSheet id={table.id} name={table.name} code={table.inviteCode} onClose={close} />
      )}
      {sheet === 'rename' && <RenameTableSheet table={table} onClose={close} />}
      {sheet === 'leave' && <LeaveTableSheet table={table} onClose={close} />}
    </AppScreen>
  );
}
