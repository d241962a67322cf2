import { REPEATS } from '@homepoker/core';
import { DAY_MS, instantAt, nextNightAt } from '@homepoker/core/repeating';
import { CASH_SETUP } from '@homepoker/core/testing';
import * as fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { calendarFile } from './calendar.ts';

const ZONES = ['UTC', 'America/Los_Angeles', 'Europe/London', 'Asia/Calcutta', 'Pacific/Auckland'];
const NOW = Date.UTC(2027, 0, 1);
const NIGHTS = 14;

const gameOf = (schedule) => ({ ...CASH_SETUP, id: 'night', tableId: 'crew', ...schedule });

/** The events, as another program reads them. */
function read(game, now = NOW) {
  const saved = Buffer.from(calendarFile({ game, version: 1 }, null, now).text);
  const file = new ICAL.Component(ICAL.parse(saved.toString()));
  return file.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
}

test('a calendar repeats a game on the nights that the server will', async () => {
  const dayOfYear = fc.oneof(fc.integer({ min: 0, max: 364 }), fc.integer({ min: 26, max: 30 }));
  await fc.assert(
    fc.property(
      fc.constantFrom(...REPEATS),
      fc.constantFrom(...ZONES),
      dayOfYear,
      fc.constantFrom(0, 20, 23),
      (repeat, timeZone, day, hour) => {
        const first = instantAt(Date.UTC(2028, 0, 1 + day, hour, 30), timeZone);
        let game = gameOf({ repeat, timeZone, scheduledAt: first, repeatFrom: first });
        const [night, later] = read(game);
        expect(night.startDate.toUnixTime() * 1000).toBe(first);
        const starts = later.iterator();
        for (let count = 0; count < NIGHTS; count += 1) {
          game = { ...game, scheduledAt: nextNightAt(game, NOW) };
          expect(starts.next().toJSDate()).toEqual(new Date(game.scheduledAt));
        }
      },
    ),
    {
      seed: 5,
      numRuns: 60,
      examples: [28, 29, 30, 363].map((day) => ['monthly', 'America/Los_Angeles', day, 23]),
    },
  );
});

test.each(['a\\b; c, "d": $& ^n', '🎲'.repeat(60), 'दीवाली की रात, '.repeat(4)])(
  'a calendar reads back the name and place %s',
  (name) => {
    const game = gameOf({ name, place: name + name, repeat: 'weekly', scheduledAt: NOW });
    const texts = read(game).map(({ summary, location }) => [summary, location]);
    expect(texts).toEqual([
      [name, name + name],
      [name, name + name],
    ]);
  },
);

test("next week's file updates the series, which a moved night leaves in place", () => {
  const first = Date.UTC(2027, 0, 7, 20);
  const game = gameOf({ repeat: 'weekly', timeZone: 'UTC', scheduledAt: first });
  const moved = {
    ...game,
    id: 'second',
    repeatFrom: first,
    name: 'Friday game',
    scheduledAt: first + 8 * DAY_MS,
  };
  const [[, before], [night, after]] = [read(game), read(moved, first + DAY_MS)];
  expect(after.uid).toBe(before.uid);
  expect([night.summary, after.summary]).toEqual(['Friday game', 'Thursday game']);
  expect(after.sequence).toBeGreaterThan(before.sequence);
  expect([night, after].map(({ startDate }) => startDate.toJSDate().toISOString())).toEqual([
    '2027-01-15T20:00:00.000Z',
    '2027-01-21T20:00:00.000Z',
  ]);
});
