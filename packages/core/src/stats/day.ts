/** A calendar date such as `2027-07-03`. Days sort as text. */
export type Day = string;

const formatters = new Map<string, Intl.DateTimeFormat>();

export function dayOf(instant: number, timeZone: string): Day {
  const key = timeZone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      timeZone,
    });
  formatters.set(key, formatter);
  const [month, day, year] = formatter.format(instant).split('/');
  return `${year}-${month}-${day}`;
}
