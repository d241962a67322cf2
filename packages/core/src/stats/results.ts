import { type Game, gameDate } from '../game/game.ts';
import type { GameType } from '../game/setup.ts';
import { booksOf } from '../ledger/books.ts';
import { type Amount, ZERO } from '../money/amount.ts';
import { standingsOf } from '../tournament/standings.ts';
import { type Day, dayOf } from './day.ts';

/** How one person did in one closed game. Every statistic is made from these. */
export interface GameResult {
  readonly gameId: string;
  /** The user, or the guest on the roster. */
  readonly personId: string;
  readonly type: GameType;
  readonly currency: string;
  readonly startedAt: number;
  readonly day: Day;
  readonly lengthMs: number;
  readonly moneyIn: Amount;
  readonly result: Amount;
  /** A tournament's prize, for a place or from a deal. Bounties are not in it. */
  readonly prize: Amount;
  readonly knockouts: number;
}

/** Empty unless the game is closed. */
export function resultsOf(game: Game): GameResult[] {
  if (game.status !== 'closed') return [];
  const startedAt = gameDate(game);
  const night = {
    gameId: game.id,
    type: game.type,
    currency: game.currency,
    startedAt,
    day: dayOf(startedAt, game.timeZone),
    lengthMs: (game.endedAt ?? startedAt) - startedAt,
  };
  const standings = game.tournament && standingsOf(game).players;
  return booksOf(game).players.map(({ seat, moneyIn, result }) => ({
    ...night,
    personId: seat.userId ?? seat.guestId ?? seat.id,
    moneyIn,
    result,
    prize: standings?.get(seat.id)?.prize ?? ZERO,
    knockouts: standings?.get(seat.id)?.knockouts ?? 0,
  }));
}
