import { isPublicTableId } from '@homepoker/core';
import { MOST_PLAYERS, runningHand } from '@homepoker/holdem';
import type { DealtView } from '@homepoker/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useSession } from '@/data/session';
import type { Interlude } from '@/features/dealt/dealt-footer';
import { DealtScreen } from '@/features/dealt/dealt-screen';
import { useDealer } from '@/features/dealt/use-dealer';
import { describeBlinds } from '@/features/dealt/words';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { useKeepAwake } from '@/platform/keep-awake';
import { Button } from '@/ui/button';
import { hasLargeText } from '@/ui/theme';
import { dotted } from '@/ui/words';
import { tableName } from './table-name';

const toLobby = (): void => router.dismissTo('/public');

export function PublicTableScreen(): ReactElement {
  const { tableId } = useLocalSearchParams<{ tableId: string }>();
  return isPublicTableId(tableId) ? (
    <PublicTable key={tableId} tableId={tableId} />
  ) : (
    <NotFoundScreen />
  );
}

function PublicTable({ tableId }: { readonly tableId: string }): ReactElement {
  const { api } = useSession();
  const dealer = useDealer(tableId);
  const view = typeof dealer.view === 'object' ? dealer.view : null;
  const input = { params: { dealerId: tableId } };
  useKeepAwake();

  const sit = (): unknown => dealer.send(api('PUT /api/public/tables/:dealerId/seat', input));
  async function leave(): Promise<void> {
    if (await dealer.send(api('DELETE /api/public/tables/:dealerId/seat', input))) toLobby();
  }

  function interlude({ shared: { table, leaving }, own }: DealtView): Interlude {
    const lobby = <Button grow label="Other tables" onPress={toLobby} />;
    if (own && leaving.includes(own.seatId)) {
      return {
        note: 'Your chips come back once you are out of this hand',
        buttons: lobby,
      };
    }
    if (!own) {
      const isFull = table.seats.length === MOST_PLAYERS;
      return {
        note: isFull ? 'You are watching' : 'Sit to play the next hand',
        buttons: (
          <>
            {lobby}
            <Button
              grow
              kind="gold"
              label={isFull ? 'Full' : 'Sit'}
              disabled={isFull}
              busy={dealer.isBusy}
              onPress={sit}
            />
          </>
        ),
      };
    }
    const isAlone = table.seats.every(({ id, sittingOut }) => id === own.seatId || sittingOut);
    return isAlone && !runningHand(table) ? { note: 'Waiting for another player' } : {};
  }

  return (
    <DealtScreen
      dealer={dealer}
      title={tableName(tableId)}
      subtitle={dotted(!hasLargeText() && 'Play chips', view && describeBlinds(view.shared.stakes))}
      nameOf={(nickname) => nickname}
      interlude={interlude}
      menu={[
        Boolean(view?.own) && {
          title: 'Leave the table',
          detail: 'Fold any hand, and take your chips',
          icon: LogOut,
          onPress: leave,
        },
      ]}
    />
  );
}
