import { LIMITS } from '../limits.ts';
import { isPrintable } from '../names.ts';
import { type Refusal, refuse } from '../refusal.ts';

/** `monthly` keeps the date, and `monthlyByWeekday` a day such as the second Friday. */
export const REPEATS = ['weekly', 'fortnightly', 'monthly', 'monthlyByWeekday'] as const;
export type Recurrence = (typeof REPEATS)[number];

/** When and where a game is played, and for how many. */
export interface Schedule {
  readonly scheduledAt: number | null;
  readonly timeZone: string;
  readonly place: string | null;
  /** Once this many are going, a further yes joins the waiting list. */
  readonly seatLimit: number | null;
  /** Only a series' latest night has it: making the next night takes it over. */
  readonly repeat: Recurrence | null;
  /** The night whose day and time the series keeps. Null when that is this one. */
  readonly repeatFrom: number | null;
}

/** A night never started is not cancelled, since its host may be playing it with no signal. */
export const MISSED_AFTER_MS: number = 12 * 3_600_000;

/** Whether a game that has not started is long past its time. */
export function isMissed({ scheduledAt }: Pick<Schedule, 'scheduledAt'>, now: number): boolean {
  return scheduledAt !== null && now >= scheduledAt + MISSED_AFTER_MS;
}

export function placeFault(place: string | null): Refusal | null {
  if (place === null) return null;
  if (Array.from(place).length > LIMITS.placeCharacters) {
    return refuse('limit', `A place can have at most ${LIMITS.placeCharacters} characters.`);
  }
  return isPrintable(place) ? null : refuse('invalid', 'A place cannot hold control characters.');
}

export function seatLimitFault(limit: number | null): Refusal | null {
  return limit === null || (Number.isInteger(limit) && limit >= 2 && limit <= LIMITS.seatsPerGame)
    ? null
    : refuse('invalid', `A seat limit is a whole number from 2 to ${LIMITS.seatsPerGame}.`);
}

export function scheduleFault(schedule: Schedule & { tableId: string | null }): Refusal | null {
  if (schedule.repeat !== null && (schedule.scheduledAt === null || schedule.tableId === null)) {
    return refuse('invalid', 'A game that repeats needs a table, and a date and time.');
  }
  return placeFault(schedule.place) ?? seatLimitFault(schedule.seatLimit);
}
