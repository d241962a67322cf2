import { booksOf, seatsInPlay } from '@homepoker/core';
import type { ReactElement } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { LiveFigure, LiveFrame } from '@/features/live/live-frame';
import { Text } from '@/ui/text';
import { count, dotted } from '@/ui/words';
import { GuestRows } from './guest-rows';
import { useGuestSearch } from './guest-search';

function Box(): ReactElement {
  const { game, money } = useCurrentGame();
  const { pot, cashedOut, onTable } = booksOf(game);
  const guests = count(seatsInPlay(game).length, 'guest');
  return (
    <>
      <LiveFigure label="In the box" amount={onTable} detail={guests} />
      <Text figures tone="muted">
        {dotted(`${money(pot)} put in`, `${money(cashedOut)} taken out`)}
      </Text>
    </>
  );
}

export function DiwaliScreen(): ReactElement {
  const { search, field } = useGuestSearch();
  return (
    <LiveFrame pinned={field}>
      <Box />
      <GuestRows search={search} />
    </LiveFrame>
  );
}
