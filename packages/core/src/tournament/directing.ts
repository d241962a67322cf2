import type { Game } from '../game/game.ts';
import type { Rules, Tap } from '../game/rule.ts';
import { UNFINISHED } from '../game/status.ts';
import { type Refusal, refuse } from '../refusal.ts';
import { type Chair, drawChairs, isSameChair, tablesInUse, withChairs } from './chairs.ts';
import { carryOver, type ClockEvent, type ClockPosition, nextClock, positionOf } from './clock.ts';
import { hostInPlay } from './playing.ts';
import { rangeFault, tournamentFault } from './setup-faults.ts';
import { TOURNAMENT_LIMITS, type TournamentSetup } from './setup.ts';
import { standingsOf } from './standings.ts';
import { playOf, tournamentOf, withPlay } from './tournament.ts';

/** A clock action carries the position that the host saw, so it holds however late it arrives. */
export type DirectingAction =
  | { readonly type: 'pauseClock'; readonly position: ClockPosition }
  | { readonly type: 'resumeClock' }
  | { readonly type: 'moveClock'; readonly position: ClockPosition }
  | { readonly type: 'closeEntry'; readonly closed: boolean }
  | { readonly type: 'drawSeats'; readonly chairsPerTable: number }
  | { readonly type: 'moveSeats'; readonly chairs: readonly Chair[] }
  | { readonly type: 'setTournament'; readonly tournament: TournamentSetup };

export function withClockEvent(game: Game, event: ClockEvent): Game {
  return withPlay(game, { clock: nextClock(playOf(game).clock, event) });
}

function moveSeats(game: Game, chairs: readonly Chair[]): Game | Refusal {
  const { draw } = playOf(game);
  if (!draw) return refuse('notAllowed', 'Draw seats first.');
  const staying = new Set(standingsOf(game).stillIn);
  if (!chairs.every(({ seatId }) => staying.delete(seatId))) {
    return refuse('outOfDate', 'Only a player who is still in can move, and only once.');
  }
  const taken = [...tablesInUse(draw, staying).values()].flat();
  for (const chair of chairs) {
    const fault = rangeFault('The seat', chair.chair, 1, draw.chairsPerTable);
    if (fault) return fault;
    if (taken.some((other) => isSameChair(other, chair))) {
      return refuse('outOfDate', `Seat ${chair.chair} at table ${chair.table} is taken.`);
    }
    taken.push(chair);
  }
  return withPlay(game, { draw: withChairs(draw, chairs) });
}

function setTournament(game: Game, tournament: TournamentSetup, tap: Tap): Game | Refusal {
  const old = tournamentOf(game);
  const fault = tournamentFault(tournament, game, tap.locale);
  if (fault) return fault;
  const players = [...standingsOf(game).players.values()];
  if (tournament.bounty !== old.bounty && players.some(({ knockouts }) => knockouts > 0)) {
    return refuse('undoBlocked', 'The bounty cannot change after a knockout.');
  }
  if (!tournament.reentryAllowed && players.some(({ entries }) => entries > 1)) {
    return refuse('undoBlocked', 'A player has re-entered. Close entry instead.');
  }
  if (!game.play) return { ...game, tournament };
  const clock = carryOver(old.levels, tournament.levels, game.play.clock, tap.at);
  return withPlay({ ...game, tournament }, { clock });
}

export const directingRules: Rules<DirectingAction> = {
  pauseClock: {
    ...hostInPlay,
    apply: (game, { position }, { at }) =>
      withClockEvent(game, { type: 'pause', at, position: positionOf(position) }),
  },
  resumeClock: {
    ...hostInPlay,
    apply: (game, _, { at }) => withClockEvent(game, { type: 'resume', at }),
  },
  moveClock: {
    ...hostInPlay,
    apply: (game, { position }, { at }) =>
      withClockEvent(game, { type: 'move', at, position: positionOf(position) }),
  },
  closeEntry: {
    ...hostInPlay,
    apply: (game, { closed }) => withPlay(game, { entryClosed: closed }),
  },
  drawSeats: {
    ...hostInPlay,
    apply: (game, { chairsPerTable }, tap) =>
      rangeFault('The seats at a table', chairsPerTable, 2, TOURNAMENT_LIMITS.chairsPerTable) ??
      withPlay(game, { draw: drawChairs(standingsOf(game).stillIn, chairsPerTable, tap.id) }),
  },
  moveSeats: { ...hostInPlay, apply: (game, { chairs }) => moveSeats(game, chairs) },
  setTournament: {
    ...hostInPlay,
    during: UNFINISHED,
    apply: (game, { tournament }, tap) => setTournament(game, tournament, tap),
  },
};
