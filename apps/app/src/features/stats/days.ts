import type { Day } from '@homepoker/core/stats';
import { formatInstant } from '@/ui/time';

/** A day is already in its game's time zone. A month, such as `2027-07`, means its first day. */
export function formatDay(day: Day, format: Parameters<typeof formatInstant>[1]): string {
  return formatInstant(Date.parse(day), format, 'UTC');
}
