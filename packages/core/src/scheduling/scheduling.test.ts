import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { withoutMember } from '../game/seating.ts';
import { guest, member, Night, SEED } from '../testing/index.ts';
import { DAY_MS, instantAt, nextNightAt, wallTimeAt } from './repeating.ts';
import { REPEATS } from './schedule.ts';
import { freeSeats, waitingList } from './waiting-list.ts';

/** The nights that follow the first, as UTC times. */
function series(first, timeZone, repeat, length) {
  const repeatFrom = Date.parse(first);
  let scheduledAt = repeatFrom;
  return Array.from({ length }, () => {
    scheduledAt = nextNightAt({ scheduledAt, timeZone, repeat, repeatFrom }, 0);
    return new Date(scheduledAt).toISOString().slice(0, 16);
  });
}

test.each([
  [
    'a weekly 20:00 game stays at 20:00 in spring',
    '2027-03-11T20:00-08:00',
    'America/Los_Angeles',
    'weekly',
    ['2027-03-19T03:00'],
  ],
  ['and in autumn', '2027-10-21T20:00+01:00', 'Europe/London', 'fortnightly', ['2027-11-04T20:00']],
  [
    'a skipped time moves later, once',
    '2027-03-07T02:30-05:00',
    'America/New_York',
    'weekly',
    ['2027-03-14T07:30', '2027-03-21T06:30'],
  ],
  [
    'a repeated time is its first',
    '2027-10-31T01:30-04:00',
    'America/New_York',
    'weekly',
    ['2027-11-07T05:30'],
  ],
  [
    'the 31st comes back',
    '2027-12-31T19:00Z',
    'UTC',
    'monthly',
    ['2028-01-31T19:00', '2028-02-29T19:00', '2028-03-31T19:00', '2028-04-30T19:00'],
  ],
  [
    "the date is the zone's, not UTC's",
    '2027-03-01T01:00+05:30',
    'Asia/Kolkata',
    'monthly',
    ['2027-03-31T19:30'],
  ],
  [
    'the second Friday',
    '2027-01-08T19:00Z',
    'UTC',
    'monthlyByWeekday',
    ['2027-02-12T19:00', '2027-03-12T19:00', '2027-04-09T19:00'],
  ],
  [
    'a fifth Friday means the last',
    '2027-01-29T19:00Z',
    'UTC',
    'monthlyByWeekday',
    ['2027-02-26T19:00', '2027-03-26T19:00', '2027-04-30T19:00'],
  ],
])('%s', (_, first, timeZone, repeat, nights) => {
  expect(series(first, timeZone, repeat, nights.length)).toEqual(nights);
});

test('a moved night keeps the series, and nights that have passed are left out', () => {
  const thursday = Date.UTC(2027, 0, 7, 20);
  const weekly = { timeZone: 'UTC', repeat: 'weekly', repeatFrom: thursday };
  for (const days of [-3, 1, 3]) {
    const moved = { ...weekly, scheduledAt: thursday + days * DAY_MS };
    expect(nextNightAt(moved, 0)).toBe(thursday + 7 * DAY_MS);
  }
  const late = thursday + 100 * DAY_MS;
  expect(nextNightAt({ ...weekly, scheduledAt: thursday }, late)).toBe(thursday + 105 * DAY_MS);
});

test('in any zone, an evening series keeps its time, and misses no week or month', async () => {
  await fc.assert(
    fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      fc.constantFrom(...REPEATS),
      fc.integer({ min: 0, max: 730 }),
      (timeZone, repeat, day) => {
        const first = Date.UTC(2027, 0, 1 + day, 19, 30);
        const nights = series(
          new Date(instantAt(first, timeZone)).toISOString(),
          timeZone,
          repeat,
          14,
        );
        nights.forEach((night, index) => {
          const instant = Date.parse(`${night}Z`);
          expect(new Date(instant).toLocaleTimeString('de', { timeZone })).toBe('19:30:00');
          const [from, to] = [new Date(first), new Date(wallTimeAt(instant, timeZone))];
          const steps = {
            weekly: (to - from) / DAY_MS / 7,
            fortnightly: (to - from) / DAY_MS / 14,
          }[repeat];
          const months = (date) => date.getUTCFullYear() * 12 + date.getUTCMonth();
          expect(steps ?? months(to) - months(from)).toBe(index + 1);
          if (repeat !== 'monthly') expect(to.getUTCDay()).toBe(from.getUTCDay());
        });
      },
    ),
    { seed: SEED, numRuns: 60 },
  );
});

const answer = (night, name, rsvp) =>
  night.do({ type: 'rsvp', player: member(name), rsvp }, { by: name });
const withRsvp = (game, wanted) =>
  game.seats.flatMap(({ id, rsvp }) => (rsvp === wanted ? id : [])).join('');

test('a full game takes a waiting list, in the order people said yes', () => {
  const night = new Night({ seatLimit: 2 });
  answer(night, 'E', 'maybe');
  for (const name of 'BCDEC') answer(night, name, 'yes');
  expect([withRsvp(night.game, 'yes'), withRsvp(night.game, 'waiting')]).toEqual(['AB', 'CDE']);
  answer(night, 'B', 'no');
  answer(night, 'B', 'yes');
  expect([withRsvp(night.game, 'yes'), withRsvp(night.game, 'waiting')]).toEqual(['AC', 'DEB']);
  expect(withRsvp(withoutMember(night.game, 'C', member('A')), 'yes')).toBe('AD');
  night.do({ type: 'editGame', changes: { seatLimit: 3 } });
  expect(withRsvp(night.game, 'waiting')).toBe('EB');
});

test('the host may seat anyone past the limit, and a lower limit unseats nobody', () => {
  const night = new Night({ seatLimit: 3 });
  night.do({ type: 'invite', players: ['X', 'Y', 'Z'].map(guest), rsvp: 'yes' });
  night.do({ type: 'editGame', changes: { seatLimit: 2 } });
  answer(night, 'B', 'yes');
  night.do({ type: 'removeSeat', seatId: 'X' });
  expect([withRsvp(night.game, 'yes'), withRsvp(night.game, 'waiting')]).toEqual(['AYZ', 'B']);
});

test('whatever people answer, the limit holds and nobody is overtaken', async () => {
  const answers = fc.tuple(
    fc.constantFrom(...'BCDEFG'.split('')),
    fc.constantFrom('yes', 'yes', 'no', 'maybe'),
  );
  await fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 5 }),
      fc.array(answers, { maxLength: 40, size: 'max' }),
      (seatLimit, taps) => {
        const night = new Night({ seatLimit });
        let queue = ['A'];
        for (const [name, rsvp] of taps) {
          answer(night, name, rsvp);
          if (rsvp !== 'yes') queue = queue.filter((other) => other !== name);
          else if (!queue.includes(name)) queue.push(name);
          expect(waitingList(night.game).map(({ id }) => id)).toEqual(queue.slice(seatLimit));
          expect(freeSeats(night.game)).toBe(Math.max(0, seatLimit - queue.length));
        }
      },
    ),
    { seed: SEED },
  );
});

test.each([
  [{ seatLimit: 1 }, 'from 2 to 200'],
  [{ place: 'x'.repeat(201) }, 'at most 200'],
  [{ repeat: 'weekly' }, 'needs a table'],
  [{ buyIn: 0 }, 'above 0'],
])('an edit of %j is refused', (changes, reason) => {
  expect(new Night().try({ type: 'editGame', changes }).message).toContain(reason);
});
