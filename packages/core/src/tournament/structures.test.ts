import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEED } from '../testing/index.ts';
import { levelFaults } from './setup-faults.ts';
import { expectedMinutes, generateLevels, presetLevels, withAntesFrom } from './structures.ts';

function expectPlayable(levels, smallestChip) {
  expect(levels.length).toBeGreaterThan(1);
  levels.forEach((level, index) => {
    expect(Object.values(levelFaults(level)).filter(Boolean)).toEqual([]);
    expect(level.small % smallestChip).toBe(0);
    expect(level.small).toBeGreaterThan(levels[index - 1]?.small ?? 0);
  });
}

test('a preset opens at about 100 big blinds, whatever the stack', () => {
  const smalls = (stack) =>
    presetLevels('standard', stack)
      .slice(0, 6)
      .map(({ small }) => small);
  expect(smalls(10_000)).toEqual([50, 100, 150, 200, 300, 400]);
  expect(smalls(5_000)).toEqual([25, 50, 75, 100, 150, 200]);
  for (const stack of [1, 100, 1_500, 1e9]) expectPlayable(presetLevels('turbo', stack), 1);
});

test('antes start at the chosen level', () => {
  const levels = withAntesFrom(presetLevels('slow', 10_000), 3);
  expect(levels.slice(0, 4).map(({ ante }) => ante)).toEqual([0, 0, 300, 400]);
});

test('generated blinds can be posted with the chips, and end play near the target', async () => {
  const wish = fc.record({
    players: fc.integer({ min: 4, max: 200 }),
    smallestChip: fc.constantFrom(1, 3, 5, 10, 20, 25, 100, 500),
    chipsInAStack: fc.integer({ min: 100, max: 2_000 }),
    targetMinutes: fc.integer({ min: 60, max: 600 }),
  });
  await fc.assert(
    fc.property(wish, ({ chipsInAStack, ...rest }) => {
      const startingStack = chipsInAStack * rest.smallestChip;
      const levels = generateLevels({ ...rest, startingStack });
      expectPlayable(levels, rest.smallestChip);
      const minutes = expectedMinutes(levels, rest.players * startingStack);
      expect(Math.abs(minutes / rest.targetMinutes - 1)).toBeLessThan(0.25);
    }),
    { seed: SEED, numRuns: 300 },
  );
});
