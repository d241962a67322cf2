import { LIMITS } from '../limits.ts';
import type { Recurrence, Schedule } from './schedule.ts';
import { DAY_MS, instantAt, wallTimeAt } from './wall-clock.ts';

export * from './wall-clock.ts';

const PERIOD_DAYS: Record<Recurrence, number> = {
  weekly: 7,
  fortnightly: 14,
  monthly: 31,
  monthlyByWeekday: 31,
};

/** Counts from 1. Not every month has a fifth, so 5 stands for the last. */
export function weekOfMonth(wallTime: number): number {
  return Math.ceil(new Date(wallTime).getUTCDate() / 7);
}

/** Counted from the first night, so the 31st comes back after February, and 02:30 after a gap. */
function nthWallTime(first: number, repeat: Recurrence, n: number): number {
  if (repeat === 'weekly' || repeat === 'fortnightly')
    return first + n * PERIOD_DAYS[repeat] * DAY_MS;
  const date = new Date(first);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + n];
  const lastDay = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
  const firstWeekday = new Date(Date.UTC(year, month, 1)).getUTCDay();
  const byWeekday = 1 + ((date.getUTCDay() - firstWeekday + 7) % 7) + 7 * (weekOfMonth(first) - 1);
  const day =
    repeat === 'monthly'
      ? Math.min(date.getUTCDate(), lastDay)
      : byWeekday - (byWeekday > lastDay ? 7 : 0);
  return date.setUTCFullYear(year, month, day);
}

/** When the series' next night is, leaving out any that have passed. */
export function nextNightAt(
  { scheduledAt, timeZone, repeat, repeatFrom }: Schedule,
  now: number,
): number | null {
  if (repeat === null || scheduledAt === null) return null;
  const periodMs = PERIOD_DAYS[repeat] * DAY_MS;
  const from = repeatFrom ?? scheduledAt;
  // A night that was moved takes the place of the one nearest to it.
  const after = Math.max(now, scheduledAt + periodMs / 2);
  const first = wallTimeAt(from, timeZone);
  for (let n = Math.max(0, Math.floor((after - from) / periodMs) - 1); ; n += 1) {
    const instant = instantAt(nthWallTime(first, repeat, n), timeZone);
    if (instant > after) return instant < LIMITS.instant ? instant : null;
  }
}
