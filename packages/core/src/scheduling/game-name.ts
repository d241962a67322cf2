const WEEKDAY_NAME = /^(Sun|Mon|Tues|Wednes|Thurs|Fri|Satur)day game$/;

/** "Thursday game" */
export function weekdayName(instant: number, timeZone?: string): string {
  return `${new Date(instant).toLocaleDateString('en', { weekday: 'long', timeZone })} game`;
}

export function isWeekdayName(name: string): boolean {
  return WEEKDAY_NAME.test(name);
}

/** A name that only gave the day follows a game to its new one. */
export function nameOn(name: string, instant: number, timeZone: string): string {
  return isWeekdayName(name) ? weekdayName(instant, timeZone) : name;
}
