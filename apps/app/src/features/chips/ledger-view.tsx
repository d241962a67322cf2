import { booksOf, feltOf } from '@homepoker/core';
import { runningHand } from '@homepoker/holdem';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { GameMenu } from '@/features/game-menu/game-menu';
import { useCurrentGame } from '@/features/game/current-game';
import { UndoStrip } from '@/features/game/log';
import { InviteButton } from '@/features/game/share-game';
import { describeStakes } from '@/features/game/wording';
import { AddPlayerSheet } from '@/features/live/add-player-sheet';
import { LiveFigure } from '@/features/live/live-frame';
import { PlayerRows } from '@/features/live/player-rows';
import { AppScreen } from '@/features/shell/app-screen';
import { Overview } from '@/features/tournament/overview';
import { Tabs } from '@/features/tournament/tabs';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { showToast } from '@/ui/toast';
import { SeatSheet } from './stack-sheet';

/** In a dealt game it first stops the dealer, who would otherwise never leave a gap to settle in. */
export function SettleUpButton({ isMain }: { readonly isMain?: boolean }): ReactElement {
  const { game, act } = useCurrentGame();
  async function settle(): Promise<unknown> {
    if (game.mode !== 'dealt' || !runningHand(feltOf(game).table)) return act({ type: 'settle' });
    const isPaused = await act({ type: 'pauseDealing', paused: true });
    return (
      isPaused &&
      showToast({ tone: 'pending', title: 'This is the last hand. Settle up when it is over.' })
    );
  }
  return <Button grow kind={isMain ? 'gold' : 'plain'} label="Settle up" onPress={settle} />;
}

/** The money and the players of a chips or dealt game, as a ledger game shows them. */
export function Ledger(): ReactElement {
  const { game, isHost, money } = useCurrentGame();
  const { pot, onTable } = booksOf(game);
  const [openSeatId, setOpenSeatId] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const add = (): void => setIsAdding(true);
  return (
    <>
      {game.tournament ? (
        <>
          <Overview />
          <Tabs onStatement={setOpenSeatId} onLateEntry={add} />
        </>
      ) : (
        <>
          <LiveFigure label="Bought in" amount={pot} detail={`${money(onTable)} on the table`} />
          <PlayerRows onOpen={setOpenSeatId} />
          {isHost && (
            <Row>
              <Button grow icon={UserPlus} label="Add player" onPress={add} />
              <SettleUpButton />
            </Row>
          )}
        </>
      )}
      <UndoStrip />
      {openSeatId && <SeatSheet seatId={openSeatId} onClose={() => setOpenSeatId(null)} />}
      {isHost && isAdding && <AddPlayerSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}

interface LedgerScreenProps {
  readonly isMyTurn: boolean;
  readonly onClose: () => void;
}

/** On a phone, the ledger takes the table's place. */
export function LedgerScreen({ isMyTurn, onClose }: LedgerScreenProps): ReactElement {
  const { game } = useCurrentGame();
  return (
    <AppScreen
      title={game.name}
      subtitle={describeStakes(game)}
      onBack={onClose}
      actions={
        <>
          <InviteButton />
          <GameMenu />
        </>
      }
      footer={
        <Button
          kind="gold"
          label="Back to the table"
          note={isMyTurn ? 'It is your turn' : undefined}
          onPress={onClose}
        />
      }
    >
      <Ledger />
    </AppScreen>
  );
}
