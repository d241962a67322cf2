// A wall time is what a zone's clocks read, held as the instant at which UTC's read the same.
// Phones have no Temporal and cannot name a zone's offset, so it is read from formatted digits.

export const DAY_MS = 86_400_000;

const formatters = new Map<string, Intl.DateTimeFormat>();

export function wallTimeAt(instant: number, timeZone: string): number {
  const key = timeZone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hourCycle: 'h23',
      day: 'numeric',
      month: 'numeric',
      year: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatters.set(key, formatter);
  const digits = formatter.format(instant).match(/\d+/g) ?? [];
  const [day, month = 1, year = 0, hour, minute] = digits.map(Number);
  return Date.UTC(year, month - 1, day, hour, minute) + (instant % 60_000);
}

/** A time that the clocks skip moves later by the gap, and one that they repeat is its first. */
export function instantAt(wallTime: number, timeZone: string): number {
  const [before, after] = [wallTime - DAY_MS, wallTime + DAY_MS].map(
    (near) => wallTime - (wallTimeAt(near, timeZone) - near),
  ) as [number, number];
  return [before, after].find((instant) => wallTimeAt(instant, timeZone) === wallTime) ?? before;
}
