import { deviceTimeZone } from '@/platform/locale';
import { formatInstant } from '@/ui/time';

// Browsers and Node still give these zones their old ids.
const RENAMED: Record<string, string> = {
  Asmera: 'Asmara',
  Calcutta: 'Kolkata',
  Faeroe: 'Faroe',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh City',
};

/** "Los Angeles" */
export function cityOf(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return RENAMED[city] ?? city;
}

/** A game's own time, naming its zone where this device's clock would read otherwise. */
export function describeTime(
  instant: number,
  format: 'weekdayTime' | 'dayTime',
  timeZone: string,
): string {
  const there = formatInstant(instant, format, timeZone);
  const here = formatInstant(instant, format, deviceTimeZone());
  if (there === here) return there;
  return timeZone === 'UTC' ? `${there} UTC` : `${there} ${cityOf(timeZone)} time`;
}

export function describeGoing(going: number, seatLimit: number | null): string {
  return seatLimit === null || going > seatLimit
    ? `${going} going`
    : `${going} of ${seatLimit} going`;
}
