import { type Level, TOURNAMENT_LIMITS } from './setup.ts';

// Blinds that are easy to post, within each power of ten.
const ROUND_FIGURES = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 7.5, 8];
const LEVEL_MINUTES = [3, 5, 8, 10, 12, 15, 20, 25, 30, 40, 60];
const COMFORTABLE_GROWTH = 1.4;
const OPENING_BIG_BLINDS = 100;
// Play usually ends when all the chips come to about this many big blinds.
const CLOSING_BIG_BLINDS = 20;
const MOST_LEVELS = 40;
const SPARE_LEVELS = 3;
const BREAK_MINUTES = 10;
const MINUTES_BETWEEN_BREAKS = 80;

export const PRESETS = { turbo: 10, standard: 15, slow: 20 } as const;
export type Preset = keyof typeof PRESETS;

const PRESET_STEPS = [1, 2, 3, 4, 6, 8, 12, 16, 24, 32, 40, 60, 80, 120, 160, 240, 320, 400];

/** Every small blind that these chips can make, rising. */
function ladder(smallestChip: number): number[] {
  const figures = Array.from({ length: 9 }, (_, power) =>
    ROUND_FIGURES.map((figure) => figure * 10 ** power),
  ).flat();
  const inChips = [1, 2, 3, 4].map((count) => count * smallestChip);
  const fitting = figures.filter((figure) => figure % smallestChip === 0);
  const rungs = fitting.length > 0 ? fitting : figures.map((figure) => figure * smallestChip);
  return [...new Set([...inChips, ...rungs])]
    .filter((small) => Number.isInteger(small) && small * 2 <= TOURNAMENT_LIMITS.chips)
    .sort((a, b) => a - b);
}

function distance(a: number, b: number): number {
  return Math.abs(Math.log(a / b));
}

function nearest(choices: readonly number[], ideal: number): number | undefined {
  return [...choices].sort((a, b) => distance(a, ideal) - distance(b, ideal))[0];
}

/** A level for each ideal small blind, on the nearest rung above the level before. */
function levelsNear(ideals: readonly number[], smallestChip: number, minutes: number): Level[] {
  const levelsPerBreak = Math.max(1, Math.round(MINUTES_BETWEEN_BREAKS / minutes));
  const smalls: number[] = [];
  let rungs = ladder(smallestChip);
  for (const ideal of ideals) {
    const small = nearest(rungs, ideal);
    if (small === undefined) break;
    smalls.push(small);
    rungs = rungs.filter((rung) => rung > small);
  }
  return smalls.map((small, index) => ({
    small,
    big: small * 2,
    ante: 0,
    minutes,
    breakMinutes:
      (index + 1) % levelsPerBreak === 0 && index < smalls.length - 1 ? BREAK_MINUTES : 0,
  }));
}

/** The customary climb, from about 100 big blinds. */
export function presetLevels(preset: Preset, startingStack: number): Level[] {
  const commonChips = [1, 5, 10, 25, 50, 100, 500, 1_000, 5_000, 25_000, 100_000];
  const opening = nearest(commonChips, startingStack / OPENING_BIG_BLINDS / 2) ?? 1;
  const ideals = PRESET_STEPS.map((step) => step * opening);
  return levelsNear(ideals, opening, PRESETS[preset]);
}

export interface StructureWish {
  readonly players: number;
  readonly startingStack: number;
  readonly smallestChip: number;
  /** With breaks. */
  readonly targetMinutes: number;
}

/** Blinds that rise evenly to end play at about the target, and a few levels beyond it. */
export function generateLevels(wish: StructureWish): Level[] {
  const { players, startingStack, smallestChip, targetMinutes } = wish;
  const opening = Math.max(smallestChip, startingStack / OPENING_BIG_BLINDS / 2);
  const closing = Math.max(opening * 2, (players * startingStack) / CLOSING_BIG_BLINDS / 2);
  const playMinutes = targetMinutes / (1 + BREAK_MINUTES / MINUTES_BETWEEN_BREAKS);
  const idealMinutes =
    playMinutes / (1 + Math.log(closing / opening) / Math.log(COMFORTABLE_GROWTH));
  // Round blinds and whole levels each miss the target a little, so every level length is tried.
  const tries = LEVEL_MINUTES.map((minutes) => {
    const count = Math.min(Math.max(2, Math.round(playMinutes / minutes)), MOST_LEVELS);
    const growth = (closing / opening) ** (1 / (count - 1));
    const ideals = Array.from({ length: count + SPARE_LEVELS }, (_, at) => opening * growth ** at);
    const levels = levelsNear(ideals, smallestChip, minutes);
    const length = expectedMinutes(levels, players * startingStack) ?? minutes;
    return { levels, miss: 5 * distance(length, targetMinutes) + distance(minutes, idealMinutes) };
  });
  return tries.reduce((best, next) => (next.miss < best.miss ? next : best)).levels;
}

/** With a big-blind ante from this level on, or with no antes. */
export function withAntesFrom(levels: readonly Level[], first: number | null): Level[] {
  return levels.map((level, index) => ({
    ...level,
    ante: first !== null && index + 1 >= first ? level.big : 0,
  }));
}

/** Minutes until the blinds are high enough to end play, or null if they never are. */
export function expectedMinutes(levels: readonly Level[], chipsInPlay: number): number | null {
  let minutes = 0;
  for (const level of levels) {
    minutes += level.minutes;
    // Round blinds fall a little either side of the ideal.
    if (level.big * CLOSING_BIG_BLINDS >= chipsInPlay * 0.85) return minutes;
    minutes += level.breakMinutes;
  }
  return null;
}

/** A level to add after the last. */
export function levelAfter(last: Level): Level {
  const big = Math.min(last.big * 2, TOURNAMENT_LIMITS.chips);
  const small = Math.min(last.small * 2, big);
  return { ...last, small, big, ante: Math.min(last.ante * 2, big), breakMinutes: 0 };
}
