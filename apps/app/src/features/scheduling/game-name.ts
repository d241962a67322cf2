const WEEKDAY_NAME = /^(Sun|Mon|Tues|Wednes|Thurs|Fri|Satur)day game$/;

/** "Thursday game" */
export function weekdayName(instant: number, timeZone?: string): string {
  return `${new Date(instant).toLocaleDateString('en', { weekday: 'long', timeZone })} game`;
}

/** A name that only gave the day follows a game to its new one. */
export function nameOn(name: string, instant: number, timeZone: string): string {
  return WEEKDAY_NAME.test(name) ? weekdayName(instant, timeZone) : name;
}
