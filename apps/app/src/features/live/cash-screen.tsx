import { booksOf, magnitude } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { PlayerSheet } from '@/features/player/player-sheet';
import { LiveFigure, LiveFrame } from './live-frame';
import { PlayerRows } from './player-rows';

function Pot(): ReactElement {
  const { game, money } = useCurrentGame();
  const { pot, onTable } = booksOf(game);
  return (
    <LiveFigure
      label="Pot"
      amount={pot}
      detail={`${money(magnitude(onTable))} ${onTable < 0 ? 'more out than in' : 'on the table'}`}
      isAmiss={onTable < 0}
    />
  );
}

export function CashScreen(): ReactElement {
  const [openSeatId, setOpenSeatId] = useState<string | null>(null);
  return (
    <LiveFrame>
      <Pot />
      <PlayerRows onOpen={setOpenSeatId} />
      {openSeatId && <PlayerSheet seatId={openSeatId} onClose={() => setOpenSeatId(null)} />}
    </LiveFrame>
  );
}
