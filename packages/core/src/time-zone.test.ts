import { expect, test } from 'vitest';
import { isTimeZone } from './time-zone.ts';

test('a zone that dates cannot be shown in is not a time zone', () => {
  expect(['Asia/Kolkata', 'UTC', 'Etc/Unknown', ''].map(isTimeZone)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
