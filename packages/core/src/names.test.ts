import { expect, test, vi } from 'vitest';
import { distinctNames, nameFault, splitNames } from './names.ts';

test('several names are read from commas and lines', () => {
  expect(splitNames(' Ben,Mary  Jane\r\n\n明、Dev; ')).toEqual(['Ben', 'Mary Jane', '明', 'Dev']);
  for (const typed of ['Ben, Anand and Dev', 'Ben, Anand, and Dev', 'Ben, Anand & Dev'])
    expect(splitNames(typed)).toEqual(['Ben', 'Anand', 'Dev']);
  expect(splitNames('Ann and Bo')).toEqual(['Ann and Bo']);
});

test('a name is visible text of at most 60 characters', () => {
  expect(nameFault('🂡'.repeat(60))).toBeNull();
  expect(nameFault('<b>=SUM(A1)')).toBeNull();
  expect(nameFault('a'.repeat(61)).message).toMatch(/60 characters/);
  for (const name of [' ', '\u200B', 'a\0b', 'a\u202Eb', 'a\uD800']) {
    expect(nameFault(name).code).toBe('invalid');
  }
});

test('people of one name are told apart', () => {
  const people = ['Ben', 'ben', 'Ben (2)', 'Dev'].map((name, id) => ({ id, name }));
  expect([...distinctNames(people).values()]).toEqual(['Ben', 'ben (3)', 'Ben (2)', 'Dev']);
});

test('a name of thousands of accents is refused without sorting them', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  const fault = nameFault(`a${'\u0301'.repeat(2_000)}${'\u0316'.repeat(2_000)}`);
  const calls = normalize.mock.calls.length;
  normalize.mockRestore();
  expect([fault?.code, calls]).toEqual(['limit', 0]);
});
