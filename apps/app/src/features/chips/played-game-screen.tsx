import { feltOf, findSeat } from '@homepoker/core';
import { seatToAct } from '@homepoker/holdem';
import ListIcon from 'lucide-react-native/icons/list';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { everySecond, useClock } from '@/data/clock';
import { GameMenu } from '@/features/game-menu/game-menu';
import { useCurrentGame } from '@/features/game/current-game';
import { IconButton } from '@/ui/button';
import { useIsWide } from '@/ui/theme';
import { ChipsTable } from './chips-table';
import { DealtGameTable } from './dealt-game-table';
import { Ledger, LedgerScreen } from './ledger-view';
import { SeatSheet } from './stack-sheet';
import type { TableFrame } from './table-frame';
import { describeTableStakes } from './words';

/** A live chips or dealt game: its table, with the ledger beside it or one tap away. */
export function PlayedGameScreen(): ReactElement {
  const { game, mySeat } = useCurrentGame();
  const clock = useClock();
  const isWide = useIsWide();
  const [showsLedger, setShowsLedger] = useState(false);
  const [openSeatId, setOpenSeatId] = useState<string | null>(null);
  const subtitle = useSyncExternalStore(everySecond, () => describeTableStakes(game, clock.now()));

  if (showsLedger && !isWide) {
    const isMyTurn = seatToAct(feltOf(game).table) === mySeat?.id;
    return <LedgerScreen isMyTurn={isMyTurn} onClose={() => setShowsLedger(false)} />;
  }
  const frame: TableFrame = {
    title: game.name,
    subtitle,
    actions: isWide ? (
      <GameMenu />
    ) : (
      <IconButton label="Ledger" icon={ListIcon} onPress={() => setShowsLedger(true)} />
    ),
    aside: isWide && <Ledger />,
    avatarOf: (seatId) => findSeat(game, seatId)?.avatarUrl ?? null,
    choice: { offers: () => true, onPress: setOpenSeatId },
  };
  return (
    <>
      {game.mode === 'dealt' ? <DealtGameTable {...frame} /> : <ChipsTable {...frame} />}
      {openSeatId && <SeatSheet seatId={openSeatId} onClose={() => setOpenSeatId(null)} />}
    </>
  );
}
