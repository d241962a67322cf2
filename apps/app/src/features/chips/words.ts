import { clockAt, feltedPlayers, feltOf, type Game, stakesAt, standingsOf } from '@homepoker/core';
import { seatToAct } from '@homepoker/holdem';
import { listNames } from '@/features/dealt/words';
import { blindsAndAnte, countdown } from '@/features/tournament/words';
import { formatStopwatch } from '@/ui/time';

type NameOf = (seatId: string) => string;

/** About as many letters as a seat has room for. */
const LONGEST_WHOLE_NAME = 9;

/** A long name is cut to its first word, unless someone else's starts the same. */
export function namesAtTable({ seats }: Game, nameOf: NameOf): NameOf {
  const firstWord = (seatId: string): string => nameOf(seatId).replace(/\s.*/, '');
  return (seatId) => {
    const isShared = seats.some(({ id }) => id !== seatId && firstWord(id) === firstWord(seatId));
    return isShared || nameOf(seatId).length <= LONGEST_WHOLE_NAME
      ? nameOf(seatId)
      : firstWord(seatId);
  };
}

export function describeBlindsNow(game: Game, now: number): string {
  if (game.tournament && clockAt(game, now).onBreak) return 'Break';
  const { table } = feltOf(game);
  const stakes = stakesAt(game, now);
  const isNew = seatToAct(table) !== null && table.hand?.betting.setup.minBet !== stakes.big;
  return `${isNew ? 'Next' : 'Blinds'} ${blindsAndAnte(stakes)}`;
}

/** The time played, or the time that the level has left. */
export function describeTime(game: Game, now: number): string {
  if (!game.tournament) return formatStopwatch((game.endedAt ?? now) - (game.startedAt ?? now));
  const { levelEndsAt, remainingMs } = clockAt(game, now);
  return levelEndsAt === null ? 'Paused' : countdown(remainingMs);
}

export function describeChampion(game: Game, nameOf: NameOf): string | null {
  if (!game.tournament) return null;
  const { isOver, stillIn } = standingsOf(game);
  return isOver ? `${listNames(stillIn.map(nameOf))} won the tournament` : null;
}

/** Who goes out at the next deal, unless they rebuy. */
export function describeLastChance(game: Game, nameOf: NameOf): string | null {
  const felted = feltedPlayers(game).map(({ seatId }) => nameOf(seatId));
  return felted.length > 0 ? `${listNames(felted)} can still rebuy` : null;
}
