import { gameDate, type GameSetup, type GameType, setupOf } from '@homepoker/core';
import { useLocalHome, useTables } from '@/data/home';

export type UsualSetup = (tableId: string | null, type?: GameType) => GameSetup | undefined;

/** Finds how the last game at a table, or the last one-off, was set up. */
export function useUsualSetup(): UsualSetup {
  const { games } = useLocalHome();
  const newestFirst = [
    // This device may know of a later change than the server's table does.
    ...games.map((game) => ({ playedAt: gameDate(game), setup: setupOf(game) })),
    ...useTables().flatMap(({ lastGames }) => lastGames),
  ].sort((a, b) => b.playedAt - a.playedAt);
  return (tableId, type) =>
    newestFirst.find(
      ({ setup }) => setup.tableId === tableId && setup.type === (type ?? setup.type),
    )?.setup;
}
