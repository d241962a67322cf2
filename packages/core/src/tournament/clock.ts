import { assign, setup, transition } from 'xstate';
import {
  isSameStage,
  MINUTE_MS,
  type Stage,
  stageAfter,
  type StageName,
  stageOf,
} from './schedule.ts';
import type { Level } from './setup.ts';

/** Time elapsed since a stage began. Below 0, the host has added time to that stage. */
export interface ClockPosition extends StageName {
  readonly elapsedMs: number;
}

/** It does not tick: every reading is worked out from these and the time. */
export interface Clock extends ClockPosition {
  /** Null while paused. */
  readonly runningSince: number | null;
}

export type ClockEvent = { readonly at: number } & (
  | { readonly type: 'resume' }
  | { readonly type: 'pause' | 'move'; readonly position: ClockPosition }
);

export const UNSTARTED_CLOCK: Clock = {
  level: 1,
  onBreak: false,
  elapsedMs: 0,
  runningSince: null,
};

const stopAtPosition = { type: 'place', params: { runs: false } } as const;
const runFromPosition = { type: 'place', params: { runs: true } } as const;

export const clockMachine = setup({
  types: {} as { context: Clock; events: ClockEvent },
  actions: {
    place: assign(({ event }, { runs }: { runs: boolean }) => ({
      ...('position' in event && event.position),
      runningSince: runs ? event.at : null,
    })),
  },
}).createMachine({
  id: 'blindClock',
  context: UNSTARTED_CLOCK,
  initial: 'paused',
  states: {
    paused: {
      on: {
        resume: { target: 'running', actions: runFromPosition },
        move: { actions: stopAtPosition },
      },
    },
    running: {
      on: {
        pause: { target: 'paused', actions: stopAtPosition },
        move: { actions: runFromPosition },
      },
    },
  },
});

/** The same clock, if the event does not apply to it. */
export function nextClock(clock: Clock, event: ClockEvent): Clock {
  const value = clock.runningSince === null ? 'paused' : 'running';
  const snapshot = clockMachine.resolveState({ value, context: clock });
  return transition(clockMachine, snapshot, event)[0].context;
}

export interface ClockReading extends Stage, ClockPosition {
  readonly remainingMs: number;
  /** Null while paused. */
  readonly levelEndsAt: number | null;
  /** Null while running. */
  readonly pausedRemainingSec: number | null;
}

export function readClock(levels: readonly Level[], clock: Clock, now: number): ClockReading {
  const { runningSince } = clock;
  let stage = stageOf(levels, clock);
  let elapsedMs = clock.elapsedMs + Math.max(0, now - (runningSince ?? now));
  while (elapsedMs >= stage.lengthMs) {
    const next = stageAfter(levels, stage);
    elapsedMs = next ? elapsedMs - stage.lengthMs : elapsedMs % stage.lengthMs;
    stage = next ?? stage;
  }
  const remainingMs = stage.lengthMs - elapsedMs;
  return {
    ...stage,
    elapsedMs,
    remainingMs,
    levelEndsAt: runningSince === null ? null : Math.max(now, runningSince) + remainingMs,
    pausedRemainingSec: runningSince === null ? Math.ceil(remainingMs / 1000) : null,
  };
}

export function positionOf({ level, onBreak, elapsedMs }: ClockPosition): ClockPosition {
  return { level, onBreak, elapsedMs };
}

export function startOf(stage: StageName): ClockPosition {
  return positionOf({ ...stage, elapsedMs: 0 });
}

/** With this many more minutes left in the stage. Taking away more than is left ends it. */
export function withMinutesAdded(reading: ClockReading, minutes: number): ClockPosition {
  const elapsedMs = Math.min(reading.elapsedMs - minutes * MINUTE_MS, reading.lengthMs);
  return positionOf({ ...reading, elapsedMs });
}

/** The clock under edited levels: still in its stage, unless the edit has ended that stage. */
export function carryOver(
  before: readonly Level[],
  after: readonly Level[],
  clock: Clock,
  at: number,
): Clock {
  const reading = readClock(before, clock, at);
  const stage = stageOf(after, reading);
  const elapsedMs = isSameStage(stage, reading) ? Math.min(reading.elapsedMs, stage.lengthMs) : 0;
  return nextClock(clock, { type: 'move', at, position: positionOf({ ...stage, elapsedMs }) });
}

export interface ComingStage extends Stage {
  readonly startsInMs: number;
}

/** Every later level and break, as they will come if the clock runs on. */
export function stagesAfter(levels: readonly Level[], reading: ClockReading): ComingStage[] {
  const coming: ComingStage[] = [];
  let startsInMs = reading.remainingMs;
  for (let stage = stageAfter(levels, reading); stage; stage = stageAfter(levels, stage)) {
    coming.push({ ...stage, startsInMs });
    startsInMs += stage.lengthMs;
  }
  return coming;
}
