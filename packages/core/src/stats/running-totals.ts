import { type Amount, minus, plus, ZERO } from '../money/amount.ts';
import type { Day } from './day.ts';

/** More than a chart can show apart, or a thumb can pick from. */
export const MOST_POINTS = 250;

export interface TotalPoint {
  /** The day of the last game in this point. */
  readonly day: Day;
  readonly games: number;
  readonly change: Amount;
  readonly total: Amount;
}

/** A point for each game, oldest first. In a long history, equal runs of games share a point. */
export function runningTotals<Played extends { readonly day: Day }>(
  games: readonly Played[],
  resultOf: (game: Played) => Amount,
): TotalPoint[] {
  const gamesPerPoint = Math.ceil(games.length / MOST_POINTS);
  const points: TotalPoint[] = [];
  let total = ZERO;
  let pending = 0;
  games.forEach((game, index) => {
    total = plus(total, resultOf(game));
    pending += 1;
    if (pending < gamesPerPoint && index < games.length - 1) return;
    const change = minus(total, points.at(-1)?.total ?? ZERO);
    points.push({ day: game.day, games: pending, change, total });
    pending = 0;
  });
  return points;
}
