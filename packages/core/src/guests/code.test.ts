import { expect, test } from 'vitest';
import { findGuestCode } from './code.ts';

test.each([
  ' 8q76 xfyv ',
  '8Q76XFYV',
  '８Ｑ７６－ＸＦＹＶ',
  'Your code is 8Q76-XFYV. Good game!',
  '[21:04] Asha: 8Q76–XFYV',
  'Add your results from 2026-2027: https://poker.test/claim/8Q76-XFYV\nOr enter it in Settings.',
])('the code is found in %j', (typed) => {
  expect(findGuestCode(typed)).toBe('8Q76XFYV');
});

test.each(['', '8Q76-XFY', 'Good game last night! '.repeat(10)])('%j holds no code', (typed) => {
  expect(findGuestCode(typed)).toMatchObject({ message: expect.stringContaining('8 letters') });
});
