import type { RouteReply } from '@homepoker/protocol';

let known: RouteReply<'GET /api/time-zones'> | undefined;

function longName(timeZone: string): string {
  const parts = new Intl.DateTimeFormat('en', {
    timeZone,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

/** Phones cannot list them by themselves. */
export function listTimeZones(): RouteReply<'GET /api/time-zones'> {
  known ??= {
    timeZones: ['UTC', ...Intl.supportedValuesOf('timeZone')].map((id) => ({
      id,
      name: longName(id),
    })),
  };
  return known;
}
