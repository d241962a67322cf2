import {
  type Game,
  hasHadBustOut,
  playOf,
  standingsOf,
  tablesInUse,
  TOURNAMENT_LIMITS,
} from '@homepoker/core';
import type { ReactElement } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { Column } from '@/ui/layout';
import type { TvList } from './pages';
import { TvLists } from './tv-lists';
import { TvText } from './tv-parts';

/** The seats are drawn, and the clock is waiting for everyone to find theirs. */
export function isTakingSeats(game: Game): boolean {
  const { draw, clock } = playOf(game);
  const isWaiting = clock.runningSince === null && clock.level === 1 && clock.elapsedMs <= 0;
  return draw !== null && isWaiting && !clock.onBreak && !hasHadBustOut(game);
}

export function TvSeats(): ReactElement {
  const { game, nameOf } = useCurrentGame();
  const { draw } = playOf(game);
  const tables = draw ? [...tablesInUse(draw, new Set(standingsOf(game).stillIn))] : [];
  const lists = tables.map(([table, chairs]): TvList => ({
    title: `Table ${table}`,
    across: 4,
    rows: chairs.map(({ seatId, chair }) => ({
      words: nameOf(seatId),
      figure: String(chair),
      tone: 'accent',
    })),
  }));
  return (
    <Column grow style={{ justifyContent: 'space-between' }}>
      <TvText testID="headline" size={88} variant="display" tone="accent">
        Find your seat
      </TvText>
      <TvLists lists={lists} height={750} mostRows={TOURNAMENT_LIMITS.chairsPerTable} />
    </Column>
  );
}
