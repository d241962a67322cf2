import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEED } from '../testing/index.ts';
import {
  carryOver,
  nextClock,
  positionOf,
  readClock,
  stagesAfter,
  UNSTARTED_CLOCK,
  withMinutesAdded,
} from './clock.ts';
import { stageBefore } from './schedule.ts';

const MINUTE = 60_000;
const level = (big, minutes = 15, breakMinutes = 0) => ({
  small: big / 2,
  big,
  ante: 0,
  minutes,
  breakMinutes,
});
const LEVELS = [level(100), level(200), level(400, 15, 10), level(800)];
const RUNNING = nextClock(UNSTARTED_CLOCK, { type: 'resume', at: 0 });

const shown = (clock, now, levels = LEVELS) => {
  const { level, onBreak, remainingMs } = readClock(levels, clock, now);
  return `${onBreak ? 'break after' : 'level'} ${level}, ${remainingMs / 1000} s`;
};

test('a phone locked for the first 40 minutes shows level 3 with 5:00 left', () => {
  expect(readClock(LEVELS, RUNNING, 40 * MINUTE)).toMatchObject({
    level: 3,
    remainingMs: 5 * MINUTE,
    levelEndsAt: 45 * MINUTE,
    pausedRemainingSec: null,
  });
});

test('a pause of 30 seconds with 10 left still leaves 10, and then the level advances', () => {
  const at = 15 * MINUTE - 10_000;
  const position = positionOf(readClock(LEVELS, RUNNING, at));
  const paused = nextClock(RUNNING, { type: 'pause', at, position });
  expect(readClock(LEVELS, paused, at + 30_000)).toMatchObject({
    pausedRemainingSec: 10,
    levelEndsAt: null,
  });
  const resumed = nextClock(paused, { type: 'resume', at: at + 30_000 });
  expect(shown(resumed, at + 30_000)).toBe('level 1, 10 s');
  expect(shown(resumed, at + 40_000)).toBe('level 2, 900 s');
});

test('a second resume or pause changes nothing', () => {
  expect(nextClock(RUNNING, { type: 'resume', at: MINUTE })).toBe(RUNNING);
  const position = { level: 2, onBreak: false, elapsedMs: 5 };
  expect(nextClock(UNSTARTED_CLOCK, { type: 'pause', at: 0, position })).toBe(UNSTARTED_CLOCK);
});

test('a break follows its level, and the last level repeats', () => {
  expect(shown(RUNNING, 45 * MINUTE)).toBe('break after 3, 600 s');
  expect(shown(RUNNING, 55 * MINUTE)).toBe('level 4, 900 s');
  expect(shown(RUNNING, (55 + 15 * 1000 + 1) * MINUTE)).toBe('level 4, 840 s');
});

test('going back passes through a break, and stops at the first level', () => {
  const back = (level, onBreak = false) => stageBefore(LEVELS, { level, onBreak });
  expect([back(4), back(3, true), back(3), back(1)]).toMatchObject([
    { level: 3, onBreak: true },
    { level: 3, onBreak: false },
    { level: 2, onBreak: false },
    { level: 1, onBreak: false },
  ]);
});

test('a minute more stays in the stage even at its start, and a minute less can only end it', () => {
  const adjust = (at, minutes) => {
    const position = withMinutesAdded(readClock(LEVELS, RUNNING, at), minutes);
    return shown(nextClock(RUNNING, { type: 'move', at, position }), at);
  };
  expect(adjust(45 * MINUTE, 1)).toBe('break after 3, 660 s');
  expect(adjust(16 * MINUTE, -1)).toBe('level 2, 780 s');
  expect(adjust(15 * MINUTE - 5_000, -1)).toBe('level 2, 900 s');
});

test('editing the levels keeps the clock in its stage, unless the edit ends it', () => {
  const edited = (at, levels) => shown(carryOver(LEVELS, levels, RUNNING, at), at, levels);
  const everyLevel = (minutes) => LEVELS.map((each) => ({ ...each, minutes }));
  expect(edited(20 * MINUTE, everyLevel(30))).toBe('level 2, 1500 s');
  expect(edited(29 * MINUTE, everyLevel(5))).toBe('level 3, 300 s');
  expect(edited(50 * MINUTE, LEVELS.with(2, level(400)))).toBe('level 4, 900 s');
  expect(edited(60 * MINUTE, LEVELS.slice(0, 2))).toBe('level 2, 900 s');
});

test('pauses only delay the clock, and each coming stage starts when it was said to', async () => {
  const anyLevel = fc.tuple(fc.integer({ min: 1, max: 30 }), fc.constantFrom(0, 0, 10));
  const spell = fc.nat(40 * MINUTE);
  await fc.assert(
    fc.property(
      fc.array(anyLevel, { minLength: 1 }),
      fc.array(fc.tuple(spell, spell)),
      (lengths, spells) => {
        const levels = lengths.map(([minutes, breakMinutes]) => level(100, minutes, breakMinutes));
        let [clock, at, playedMs] = [RUNNING, 0, 0];
        for (const [runMs, pauseMs] of spells) {
          at += runMs;
          playedMs += runMs;
          const position = positionOf(readClock(levels, clock, at));
          clock = nextClock(clock, { type: 'pause', at, position });
          at += pauseMs;
          clock = nextClock(clock, { type: 'resume', at });
        }
        expect(shown(clock, at, levels)).toBe(shown(RUNNING, playedMs, levels));
        for (const { startsInMs, ...stage } of stagesAfter(levels, readClock(levels, clock, at))) {
          expect(readClock(levels, clock, at + startsInMs)).toMatchObject({
            ...stage,
            elapsedMs: 0,
          });
        }
      },
    ),
    { seed: SEED },
  );
});
