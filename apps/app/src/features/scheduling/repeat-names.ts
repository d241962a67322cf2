import type { Recurrence, Schedule } from '@homepoker/core';
import { nextNightAt, wallTimeAt, weekOfMonth } from '@homepoker/core/repeating';
import { describeTime } from './wording';

const WEEKS = ['first', 'second', 'third', 'fourth'];

export function repeatNames(from: number, timeZone: string): Record<Recurrence, string> {
  const wallTime = wallTimeAt(from, timeZone);
  const date = new Date(wallTime);
  const weekday = date.toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' });
  return {
    weekly: 'Weekly',
    fortnightly: 'Fortnightly',
    monthlyByWeekday: `Monthly, ${WEEKS[weekOfMonth(wallTime) - 1] ?? 'last'} ${weekday}`,
    monthly: `Monthly, day ${date.getUTCDate()}`,
  };
}

/** Null for a game that does not repeat. */
export function describeNextNight(schedule: Schedule): string | null {
  const next = nextNightAt(schedule, Date.now());
  return next === null
    ? null
    : `The next night is ${describeTime(next, 'dayTime', schedule.timeZone)}.`;
}
