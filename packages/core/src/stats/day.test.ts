import { expect, test } from 'vitest';
import { dayOf } from './day.ts';

test('a game is dated in its own time zone', () => {
  const start = Date.parse('2027-07-03T17:31-07:00');
  expect(dayOf(start, 'America/Los_Angeles')).toBe('2027-07-03');
  expect(dayOf(start, 'UTC')).toBe('2027-07-04');
});
