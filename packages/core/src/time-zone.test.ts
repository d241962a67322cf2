import { expect, test, vi } from 'vitest';
import { wallTimeAt } from './scheduling/wall-clock.ts';
import { dayOf } from './stats/day.ts';
import { isTimeZone } from './time-zone.ts';

test('a zone that dates cannot be shown in is not a time zone', () => {
  expect(['Asia/Kolkata', 'UTC', 'Etc/Unknown', ''].map(isTimeZone)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('every letter case of a zone shares one formatter, so that they cannot fill the memory', () => {
  const read = (zone) => [dayOf(0, zone), wallTimeAt(0, zone)];
  const first = read('Asia/Kolkata');
  const made = vi.spyOn(Intl, 'DateTimeFormat');
  const [again, calls] = [read('aSIA/kolkatA'), made.mock.calls.length];
  made.mockRestore();
  expect([again, calls]).toEqual([first, 0]);
});
