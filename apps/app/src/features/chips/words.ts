import { feltOf, type Game, stakesAt, standingsOf } from '@homepoker/core';
import { seatToAct } from '@homepoker/holdem';
import { describeBlinds } from '@/features/dealt/words';
import type { CurrentGame } from '@/features/game/current-game';
import { dotted } from '@/ui/words';

/** The stakes of the hand being played, or else of the next. */
export function describeTableStakes(game: Game, now: number): string {
  const { table } = feltOf(game);
  const stakes = stakesAt(game, now);
  const playedAt = seatToAct(table) === null ? stakes.big : table.hand?.betting.setup.minBet;
  return dotted(
    playedAt === stakes.big ? `Hand ${Math.max(1, table.handsDealt)}` : 'Next hand',
    describeBlinds(stakes),
  );
}

export function describeChampion({ game, nameOf }: CurrentGame): string | null {
  if (!game.tournament) return null;
  const { isOver, stillIn } = standingsOf(game);
  return isOver ? `${stillIn.map(nameOf).join(' and ')} won the tournament` : null;
}
