import type { Recurrence } from '@homepoker/core';
import { wallTimeAt, weekOfMonth } from '@homepoker/core/repeating';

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
