import {
  type Blinds,
  type Chair,
  type ClockReading,
  type Game,
  type Standing,
  type Standings,
  standingsOf,
  stagesAfter,
  tournamentOf,
} from '@homepoker/core';
import type { CurrentGame } from '@/features/game/current-game';
import { formatDuration, formatStopwatch } from '@/ui/time';
import { figure } from '@/ui/words';

export function chairName({ table, chair }: Chair): string {
  return `Table ${table}, seat ${chair}`;
}

/** While it is open. */
export function describeEntry(game: Pick<Game, 'tournament'>): string {
  const { lastEntryLevel, reentryAllowed } = tournamentOf(game);
  const until =
    lastEntryLevel === null ? 'until a prize is won' : `through level ${lastEntryLevel}`;
  return `${reentryAllowed ? 'Re-entry' : 'Late entry'} ${until}`;
}

export function averageStack({ chipsInPlay, stillIn }: Standings): number {
  return Math.round(chipsInPlay / stillIn.length);
}

export function describeWinner({ game, nameOf }: CurrentGame): string {
  const { deal, stillIn } = standingsOf(game);
  return deal ? `${stillIn.length} players made a deal` : `${nameOf(stillIn[0] ?? '')} wins`;
}

/** Who has won a place's prize. Tied players are named at each place that they share. */
export function holdersOf(place: number, { players }: Standings): Standing[] {
  const placed = [...players.values()].filter(
    (player) => player.place !== null && player.place <= place,
  );
  const nearest = Math.max(...placed.map((player) => player.place ?? 0));
  return placed.filter((player) => player.place === nearest);
}

/** "200 / 400" */
export function blindsText({ small, big }: Blinds): string {
  return `${figure(small)} / ${figure(big)}`;
}

export function anteText({ ante }: Blinds): string | null {
  return ante > 0 ? `ante\u00A0${figure(ante)}` : null;
}

export function blindsAndAnte(blinds: Blinds): string {
  return [blindsText(blinds), anteText(blinds)].filter(Boolean).join(', ');
}

/** "12:47". It shows 0:01 through the last second. */
export function countdown(remainingMs: number): string {
  return formatStopwatch(Math.ceil(remainingMs / 1000) * 1000).replace(/^0:0?/, '');
}

export interface Outlook {
  readonly stage: string;
  /** During a break, those that play resumes at. */
  readonly blinds: Blinds;
  readonly next: string;
  readonly untilBreak: string | null;
  readonly isPaused: boolean;
  readonly isLastMinute: boolean;
  /** How much of the stage has gone, from 0 to 1. */
  readonly progress: number;
}

const LAST_MINUTE_MS = 60_000;

/** What every clock says besides the time. */
export function outlookOf(game: Pick<Game, 'tournament'>, reading: ClockReading): Outlook {
  const coming = stagesAfter(tournamentOf(game).levels, reading);
  const nextLevel = coming.find(({ onBreak }) => !onBreak);
  const nextBreak = coming.find(({ onBreak }) => onBreak);
  const next = nextLevel ? `Next ${blindsAndAnte(nextLevel.blinds)}` : 'The last level repeats';
  return {
    stage: reading.onBreak ? 'Break' : `Level ${reading.level}`,
    blinds: (reading.onBreak && nextLevel?.blinds) || reading.blinds,
    next: reading.onBreak ? `Level ${reading.level + 1} is next` : next,
    untilBreak:
      nextBreak && !reading.onBreak
        ? formatDuration(Math.ceil(nextBreak.startsInMs / 60_000) * 60_000)
        : null,
    isPaused: reading.levelEndsAt === null,
    isLastMinute: coming.length > 0 && reading.remainingMs <= LAST_MINUTE_MS,
    progress: Math.max(0, reading.elapsedMs / reading.lengthMs),
  };
}
