import { TZDate } from '@date-fns/tz';
import {
  formatMoney,
  type Game,
  isWeekdayName,
  nameOn,
  type Recurrence,
  type Refusal,
  refuse,
} from '@homepoker/core';
import { nextNightAt, wallTimeAt, weekOfMonth } from '@homepoker/core/repeating';
import ical, { type ICalCalendar, type ICalEventData, ICalEventStatus } from 'ical-generator';
import { tzlib_get_ical_block } from 'timezones-ical-library';
import { shortVersion } from '../db/eras.ts';
import type { StoredGame } from '../games/stored-game.ts';

const USUAL_LENGTH_MS = 4 * 3_600_000;
/** A series outlives its games' versions, so its sequence number counts seconds, in 31 bits. */
const SEQUENCE_STARTS_AT = Date.UTC(2020, 0);
const FEBRUARIES_LISTED = 10;
const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

function recurrenceRule(repeat: Recurrence, firstWallTime: number): string {
  const first = new Date(firstWallTime);
  const [day, week] = [first.getUTCDate(), weekOfMonth(firstWallTime)];
  const rules: Record<Recurrence, string> = {
    weekly: 'FREQ=WEEKLY',
    fortnightly: 'FREQ=WEEKLY;INTERVAL=2',
    monthly: `FREQ=MONTHLY;BYMONTHDAY=${day === 31 ? -1 : day}`,
    monthlyByWeekday: `FREQ=MONTHLY;BYDAY=${week === 5 ? -1 : week}${WEEKDAYS[first.getUTCDay()]}`,
  };
  return rules[repeat];
}

/** Not every calendar reads a rule for "or the last day", so those nights are listed beside it. */
function shortFebruaries(firstWallTime: number, nextWallTime: number): string[] {
  const day = new Date(firstWallTime).getUTCDate();
  if (day === 31) return [];
  const fromYear = new Date(nextWallTime).getUTCFullYear();
  return Array.from({ length: FEBRUARIES_LISTED }, (_, years) => {
    const lastDay = new Date(firstWallTime);
    lastDay.setUTCFullYear(fromYear + years, 2, 0);
    return lastDay;
  })
    .filter((lastDay) => lastDay.getUTCDate() < day && lastDay.getTime() >= nextWallTime)
    .map((lastDay) => lastDay.toISOString().replace(/[-:]|\..*/g, ''));
}

/** One event has one name, and a date of the month has no one weekday. */
function seriesName({ name, repeat, timeZone }: Game, next: number): string {
  return repeat === 'monthly' && isWeekdayName(name)
    ? 'Monthly game'
    : nameOn(name, next, timeZone);
}

function eventAt(game: Game, startsAt: number, timeZone: string, now: number): ICalEventData {
  return {
    stamp: new Date(now),
    start: new TZDate(startsAt, timeZone),
    end: new TZDate(startsAt + USUAL_LENGTH_MS, timeZone),
    summary: game.name,
    location: game.place,
    description:
      game.buyIn > 0 ? `Buy-in: ${formatMoney(game.buyIn, game.currency, 'en-US')}` : null,
  };
}

/** They keep the clock time of the game's zone, and one id from night to night. */
function addLaterNights(calendar: ICalCalendar, game: Game, now: number): void {
  const { repeat, timeZone } = game;
  const from = game.repeatFrom ?? game.scheduledAt;
  const next = nextNightAt(game, now);
  const [definition, name] = tzlib_get_ical_block(timeZone);
  if (repeat === null || from === null || next === null || !definition || !name) return;
  const first = wallTimeAt(from, timeZone);
  const extras = repeat === 'monthly' ? shortFebruaries(first, wallTimeAt(next, timeZone)) : [];
  calendar.timezone({ name: null, generator: () => definition });
  calendar.createEvent({
    ...eventAt(game, next, timeZone, now),
    id: `${game.tableId}-${from}@homepoker`,
    sequence: Math.floor((now - SEQUENCE_STARTS_AT) / 1000),
    summary: seriesName(game, next),
    timezone: name.replace('TZID=', ''),
    repeating: [
      `RRULE:${recurrenceRule(repeat, first)}`,
      ...extras.map((time) => `RDATE;${name}:${time}`),
    ].join('\n'),
  });
}

/** A night, and the rest of its series. Adding it again updates what a calendar already has. */
export function calendarFile(
  { game, version }: StoredGame,
  origin: string | null,
  now: number,
): { text: string } | Refusal {
  if (game.scheduledAt === null) return refuse('notAllowed', 'This game has no date and time.');
  const calendar = ical({ prodId: { company: 'Home Poker', product: 'Home Poker' } });
  calendar.createEvent({
    ...eventAt(game, game.scheduledAt, 'UTC', now),
    id: `${game.id}@homepoker`,
    sequence: shortVersion(version),
    url: origin && `${origin}/game/${game.id}`,
    status: game.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  addLaterNights(calendar, game, now);
  return { text: `${calendar.toString()}\r\n` };
}
