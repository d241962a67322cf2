import { clockAt, feltedPlayers, feltOf, type Game, stakesAt, standingsOf } from '@homepoker/core';
import { seatToAct } from '@homepoker/holdem';
import { listNames } from '@/features/dealt/words';
import { blindsAndAnte, countdown } from '@/features/tournament/words';
import { formatStopwatch } from '@/ui/time';
import { dotted } from '@/ui/words';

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

/** The blinds, and the time played or the time that the level has left. */
export function describeStakesAndTime(game: Game, now: number): string {
  const { table } = feltOf(game);
  const stakes = stakesAt(game, now);
  const isNew = seatToAct(table) !== null && table.hand?.betting.setup.minBet !== stakes.big;
  const blinds = `${isNew ? 'Next' : 'Blinds'} ${blindsAndAnte(stakes)}`;
  if (!game.tournament) return dotted(formatStopwatch(now - (game.startedAt ?? now)), blinds);
  const { onBreak, levelEndsAt, remainingMs } = clockAt(game, now);
  return dotted(
    levelEndsAt === null ? 'Paused' : countdown(remainingMs),
    onBreak ? 'Break' : blinds,
  );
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
