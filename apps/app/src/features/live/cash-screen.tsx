import { booksOf, magnitude } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { PlayerSheet } from '@/features/player/player-sheet';
import { LiveFigure, LiveFrame } from './live-frame';
import { PlayerRows } from './player-rows';

export function CashScreen(): ReactElement {
  const { game, money } = useCurrentGame();
  const { pot, onTable } = booksOf(game);
  const [openSeatId, setOpenSeatId] = useState<string | null>(null);
  return (
    <LiveFrame>
      <LiveFigure
        label="Pot"
        amount={pot}
        detail={`${money(magnitude(onTable))} ${onTable < 0 ? 'more out than in' : 'on the table'}`}
        isAmiss={onTable < 0}
      />
      <PlayerRows onOpen={setOpenSeatId} />
      {openSeatId && <PlayerSheet seatId={openSeatId} onClose={() => setOpenSeatId(null)} />}
    </LiveFrame>
  );
}
