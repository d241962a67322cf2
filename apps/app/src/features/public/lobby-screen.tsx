import { PLAY_CHIPS } from '@homepoker/core';
import type { PublicLobby } from '@homepoker/protocol';
import { router, useIsFocused } from 'expo-router';
import Bot from 'lucide-react-native/icons/bot';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useEffect } from 'react';
import { useApiMutation, useApiQuery } from '@/data/queries';
import { useSync } from '@/data/session';
import { AppScreen } from '@/features/shell/app-screen';
import { QueryState } from '@/features/shell/query-state';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Card, List, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Placeholder } from '@/ui/placeholder';
import { Text } from '@/ui/text';
import { count, dotted, figure } from '@/ui/words';
import { tableName } from './table-name';

const REFRESH_MS = 5_000;

const open = (tableId: string): void => router.push(`/public-table/${tableId}`);

function Wallet({ wallet, seat, topUp }: PublicLobby): ReactElement {
  return (
    <Card gap="none">
      <Text variant="caption" tone="muted">
        Your play chips
      </Text>
      <Text figures testID="play chips" variant="display">
        {figure(wallet + (seat?.chips ?? 0))}
      </Text>
      <Text variant="caption" tone="muted">
        {topUp === 'tomorrow'
          ? 'You have had today’s top-up. The next is at midnight UTC.'
          : dotted(
              seat && `${figure(seat.chips)} at ${tableName(seat.tableId)}`,
              'They have no cash value',
            )}
      </Text>
    </Card>
  );
}

function Tables({ tables, wallet, seat }: PublicLobby): ReactElement {
  const sit = useSit();
  const leave = useApiMutation('DELETE /api/public/tables/:dealerId/seat');
  return (
    <Section title="Open tables">
      <ErrorText>{(sit.error ?? leave.error)?.message}</ErrorText>
      <List>
        {tables.map(({ id, small, big, isPractice, players, freeSeats }) => {
          const input = { params: { dealerId: id } };
          const isMine = seat?.tableId === id;
          return (
            <ListRow
              key={id}
              testID={`table ${id}`}
              leading={<Icon glyph={isPractice ? Bot : Users} tone={isMine ? 'accent' : 'muted'} />}
              title={dotted(tableName(id), `${figure(small)} / ${figure(big)}`)}
              detail={dotted(
                isPractice && 'With bots',
                (players > 0 || !isPractice) && count(players, 'player'),
                `${count(freeSeats, 'seat')} free`,
              )}
              onPress={() => open(id)}
              actions={
                <Button
                  compact
                  label={isMine ? 'Leave' : 'Sit'}
                  spoken={`${isMine ? 'Leave' : 'Sit at'} ${tableName(id)}`}
                  disabled={
                    !isMine && (seat !== null || wallet === 0 || freeSeats === 0 || sit.isPending)
                  }
                  onPress={() => (isMine ? leave : sit).mutate(input)}
                />
              }
            />
          );
        })}
      </List>
      <Text variant="caption" tone="muted">
        No-limit Texas Hold’em with strangers. They see a made-up nickname, never your name.
      </Text>
    </Section>
  );
}

function useSit(): ReturnType<typeof useApiMutation<'PUT /api/public/tables/:dealerId/seat'>> {
  return useApiMutation('PUT /api/public/tables/:dealerId/seat', ({ shared }) => open(shared.id));
}

/** Sits at the cheapest table with someone at it, or else with the bots. */
function PlayNow({ tables }: PublicLobby): ReactElement | null {
  const sit = useSit();
  const free = tables.filter(({ freeSeats }) => freeSeats > 0);
  const best = free.find(({ players }) => players > 0) ?? free[0];
  if (!best) return null;
  return (
    <>
      {sit.error && <Notice tone="down" title={sit.error.message} />}
      <Button
        kind="gold"
        label="Play now"
        note={tableName(best.id)}
        busy={sit.isPending}
        onPress={() => sit.mutate({ params: { dealerId: best.id } })}
      />
    </>
  );
}

function Footer(lobby: PublicLobby): ReactElement | null {
  const { seat, topUp } = lobby;
  const takeTopUp = useApiMutation('POST /api/public/top-up');
  if (seat)
    return (
      <Button
        kind="gold"
        label={`Back to ${tableName(seat.tableId)}`}
        onPress={() => open(seat.tableId)}
      />
    );
  if (topUp === 'notNeeded') return <PlayNow {...lobby} />;
  if (topUp === 'tomorrow') return null;
  return (
    <>
      {takeTopUp.error && <Notice tone="down" title={takeTopUp.error.message} />}
      <Button
        kind="gold"
        label={`Top up to ${figure(PLAY_CHIPS)}`}
        busy={takeTopUp.isPending}
        onPress={() => takeTopUp.mutate({})}
      />
    </>
  );
}

export function PublicLobbyScreen(): ReactElement {
  const query = useApiQuery('GET /api/public', {});
  const isOffline = useSync(({ connection }) => connection === 'offline');
  const isWatched = useIsFocused() && !isOffline;
  const { refetch } = query;
  useEffect(() => {
    if (!isWatched) return undefined;
    void refetch();
    const timer = setInterval(() => void refetch(), REFRESH_MS);
    return () => clearInterval(timer);
  }, [isWatched, refetch]);

  const lobby = isOffline ? undefined : query.data;
  return (
    <AppScreen isTab title="Public" footer={lobby && <Footer {...lobby} />}>
      {isOffline && (
        <Placeholder
          icon={CloudOff}
          title="Public tables need a connection"
          detail="They will show as soon as you have one."
        />
      )}
      {!isOffline && !lobby && <QueryState query={query} />}
      {lobby && <Wallet {...lobby} />}
      {lobby && <Tables {...lobby} />}
    </AppScreen>
  );
}
