import type { Level } from './setup.ts';

export const MINUTE_MS = 60_000;

/** A level, counted from 1, or the break after it. */
export interface StageName {
  readonly level: number;
  readonly onBreak: boolean;
}

export interface Stage extends StageName {
  readonly blinds: Level;
  readonly lengthMs: number;
}

export function levelAt(levels: readonly Level[], level: number): Level {
  const found = levels[Math.min(level, levels.length) - 1];
  if (!found) throw new RangeError('A tournament has at least one level');
  return found;
}

/** The stage as it is in these levels. One that an edit has removed gives way to the next. */
export function stageOf(levels: readonly Level[], { level, onBreak }: StageName): Stage {
  const blinds = levelAt(levels, level);
  const isBreak = onBreak && level < levels.length;
  if (isBreak && blinds.breakMinutes === 0) {
    return stageOf(levels, { level: level + 1, onBreak: false });
  }
  return {
    level: Math.min(level, levels.length),
    onBreak: isBreak,
    blinds,
    lengthMs: (isBreak ? blinds.breakMinutes : blinds.minutes) * MINUTE_MS,
  };
}

/** Null after the last level, which repeats. */
export function stageAfter(levels: readonly Level[], { level, onBreak }: StageName): Stage | null {
  if (level >= levels.length) return null;
  return stageOf(levels, { level: onBreak ? level + 1 : level, onBreak: !onBreak });
}

export function isSameStage(a: StageName, b: StageName): boolean {
  return a.level === b.level && a.onBreak === b.onBreak;
}

/** The first level has none before it, and gives itself. */
export function stageBefore(levels: readonly Level[], { level, onBreak }: StageName): Stage {
  if (onBreak || level === 1) return stageOf(levels, { level, onBreak: false });
  return stageOf(levels, {
    level: level - 1,
    onBreak: levelAt(levels, level - 1).breakMinutes > 0,
  });
}
