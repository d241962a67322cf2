import type { Game } from '../game/game.ts';
import type { SeatDraw } from './chairs.ts';
import { type Clock, UNSTARTED_CLOCK } from './clock.ts';
import type { TournamentSetup } from './setup.ts';

/** What the host directs during play. All that bears on the results is in the log instead. */
export interface TournamentPlay {
  readonly clock: Clock;
  /** The host has closed entry early. */
  readonly entryClosed: boolean;
  readonly draw: SeatDraw | null;
}

export const BEFORE_PLAY: TournamentPlay = {
  clock: UNSTARTED_CLOCK,
  entryClosed: false,
  draw: null,
};

export function tournamentOf(game: Pick<Game, 'tournament'>): TournamentSetup {
  if (!game.tournament) throw new TypeError('This game is not a tournament');
  return game.tournament;
}

export function playOf(game: Pick<Game, 'play'>): TournamentPlay {
  return game.play ?? BEFORE_PLAY;
}

export function withPlay(game: Game, changes: Partial<TournamentPlay>): Game {
  const play = playOf(game);
  const isSame = Object.entries(changes).every(
    ([key, value]) => play[key as keyof TournamentPlay] === value,
  );
  return isSame ? game : { ...game, play: { ...play, ...changes } };
}
