import { type GameSetup, type GameType, setupOf } from '@homepoker/core';
import { useLocalHome, useTables } from '@/data/home';

export type UsualSetup = (tableId: string | null, type?: GameType) => GameSetup | undefined;

/** Finds how the last game at a table, or the last one-off, was set up. */
export function useUsualSetup(): UsualSetup {
  const { games } = useLocalHome();
  const newestFirst = [
    // This device may know of a later change than the server's table does.
    // A night that is only planned comes last, since it was set up before tonight's changes.
    ...games.map((game) => ({ playedAt: game.startedAt ?? 0, setup: setupOf(game) })),
    ...useTables().flatMap(({ lastGames }) => lastGames),
  ].sort((a, b) => b.playedAt - a.playedAt);
  return (tableId, type) =>
    newestFirst.find(
      ({ setup }) => setup.tableId === tableId && setup.type === (type ?? setup.type),
    )?.setup;
}
