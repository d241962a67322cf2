import { feltOf, findSeat, type Game } from '@homepoker/core';
import { seatToAct } from '@homepoker/holdem';
import ListIcon from 'lucide-react-native/icons/list';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { everySecond, useClock } from '@/data/clock';
import { GameMenu } from '@/features/game-menu/game-menu';
import { useCurrentGame } from '@/features/game/current-game';
import { IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { hideToast } from '@/ui/toast';
import { dotted } from '@/ui/words';
import { ChipsTable } from './chips-table';
import { DealtGameTable } from './dealt-game-table';
import { Ledger, LedgerScreen } from './ledger-view';
import { SeatSheet } from './stack-sheet';
import type { TableFrame } from './table-frame';
import { describeBlindsNow, describeTime, namesAtTable } from './words';

/** Only this redraws as the seconds pass. A wide screen has the time in its ledger. */
function StakesAndTime({ game }: { readonly game: Game }): ReactElement {
  const clock = useClock();
  const isWide = useIsWide();
  const words = useSyncExternalStore(everySecond, () =>
    dotted(describeBlindsNow(game, clock.now()), !isWide && describeTime(game, clock.now())),
  );
  return (
    <Text figures variant="caption" tone="muted">
      {words}
    </Text>
  );
}

/** A live chips or dealt game: its table, with the ledger beside it or one tap away. */
export function PlayedGameScreen(): ReactElement {
  const { game, mySeat, nameOf } = useCurrentGame();
  const isWide = useIsWide();
  const [showsLedger, setShowsLedger] = useState(false);
  const [openSeatId, setOpenSeatId] = useState<string | null>(null);

  if (showsLedger && !isWide) {
    const isMyTurn = seatToAct(feltOf(game).table) === mySeat?.id;
    const close = (): void => {
      // The ledger's last message would cover the player's own stack and time.
      hideToast();
      setShowsLedger(false);
    };
    return <LedgerScreen isMyTurn={isMyTurn} onClose={close} />;
  }
  const frame: TableFrame = {
    title: game.name,
    subtitle: <StakesAndTime game={game} />,
    actions: isWide ? (
      <GameMenu />
    ) : (
      <IconButton label="Ledger" icon={ListIcon} onPress={() => setShowsLedger(true)} />
    ),
    aside: isWide && <Ledger />,
    nameOf: namesAtTable(game, nameOf),
    isTournament: game.tournament !== undefined,
    avatarOf: (seatId) => ({
      name: nameOf(seatId),
      url: findSeat(game, seatId)?.avatarUrl ?? null,
    }),
    choice: { offers: () => true, onPress: setOpenSeatId },
  };
  return (
    <>
      {game.mode === 'dealt' ? <DealtGameTable {...frame} /> : <ChipsTable {...frame} />}
      {openSeatId && <SeatSheet seatId={openSeatId} onClose={() => setOpenSeatId(null)} />}
    </>
  );
}
