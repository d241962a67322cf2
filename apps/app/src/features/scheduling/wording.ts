import { deviceTimeZone } from '@/platform/locale';
import { formatInstant } from '@/ui/time';

/** "Los Angeles" */
export function cityOf(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** A game's own time, naming its zone where this device's clock would read otherwise. */
export function describeTime(
  instant: number,
  format: 'weekdayTime' | 'dayTime',
  timeZone: string,
): string {
  const there = formatInstant(instant, format, timeZone);
  const here = formatInstant(instant, format, deviceTimeZone());
  return there === here ? there : `${there} ${cityOf(timeZone)} time`;
}

export function describeGoing(going: number, seatLimit: number | null): string {
  return seatLimit === null || going > seatLimit
    ? `${going} going`
    : `${going} of ${seatLimit} going`;
}
