import type { Game } from '../game/game.ts';
import { type Refusal, refuse } from '../refusal.ts';
import { type ClockReading, readClock, stagesAfter } from './clock.ts';
import type { Blinds } from './setup.ts';
import { standingsOf } from './standings.ts';
import { playOf, tournamentOf } from './tournament.ts';

/** The level, its blinds and the time left. During a break they are those of the level before. */
export function clockAt(game: Pick<Game, 'tournament' | 'play'>, now: number): ClockReading {
  return readClock(tournamentOf(game).levels, playOf(game).clock, now);
}

export function isBeingPlayed(game: Game): boolean {
  return game.tournament !== undefined && game.status === 'live' && !standingsOf(game).isOver;
}

export interface LevelChange extends Blinds {
  readonly level: number;
  /** By the server's clock. */
  readonly at: number;
}

/** When the blinds will go up. Empty for a paused or finished tournament, and any other game. */
export function comingLevels(game: Game, now: number): LevelChange[] {
  if (!isBeingPlayed(game)) return [];
  const reading = clockAt(game, now);
  const { levelEndsAt, remainingMs } = reading;
  if (levelEndsAt === null) return [];
  return stagesAfter(tournamentOf(game).levels, reading)
    .filter(({ onBreak }) => !onBreak)
    .map(({ level, blinds: { small, big, ante }, startsInMs }) => ({
      level,
      small,
      big,
      ante,
      at: levelEndsAt - remainingMs + startsInMs,
    }));
}

/** Why no late entry, re-entry, rebuy or add-on can be taken. Once there is a reason, places are final. */
export function entryClosedFault(game: Game, now: number): Refusal | null {
  const { lastEntryLevel, payoutPct } = tournamentOf(game);
  const { stillIn, deal } = standingsOf(game);
  const closed = (why: string): Refusal => refuse('notAllowed', `Entry closed ${why}.`);
  if (deal) return closed('with the deal');
  if (game.status !== 'live') return closed('when play ended');
  if (stillIn.length < payoutPct.length) return closed('when a paid place was decided');
  if (playOf(game).entryClosed) return refuse('notAllowed', 'The host has closed entry.');
  const isPast = lastEntryLevel !== null && clockAt(game, now).level > lastEntryLevel;
  return isPast ? closed(`after level ${lastEntryLevel}`) : null;
}
