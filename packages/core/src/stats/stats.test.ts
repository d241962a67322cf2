import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { endGameAsShown } from '../index.ts';
import { bustOut, CHIPS_SETUP, Night, SEED, tournamentSetup, units } from '../testing/index.ts';
import { MOST_POINTS, performanceOf, resultsOf, runningTotals, streakOf } from './index.ts';

const played = (figure, minutes = 0, gameId = 'game') => ({
  gameId,
  day: '2027-01-07',
  lengthMs: minutes * 60_000,
  result: units(figure),
});

test('only a closed game has results, and only for those who played', () => {
  const night = Night.withResults([60, -60, 0]);
  expect(resultsOf(night.game)).toEqual([]);
  night.end();
  expect(resultsOf(night.game).map(({ personId, result }) => [personId, result])).toEqual([
    ['A', units(60)],
    ['B', units(-60)],
    ['C', 0],
  ]);
});

test('breaking even is no win, and the later of two equal nights is the best', () => {
  const results = [played(30, 0, 'first'), played(0), played(-45, 0, 'bad'), played(30, 0, 'last')];
  expect(performanceOf(results, 'USD')).toMatchObject({
    games: 4,
    wins: 2,
    net: units(15),
    best: { gameId: 'last' },
    worst: { gameId: 'bad' },
    hourlyRate: null,
  });
});

test('the hourly rate leaves out games that were typed in afterwards', () => {
  const results = [played(120, 120), played(-20, 60), played(5000, 9)];
  expect(performanceOf(results, 'USD').hourlyRate).toBe(units(33.33));
  expect(performanceOf(results, 'JPY').hourlyRate).toBe(units(33));
  expect(performanceOf([played(-0.01, 600)], 'USD').hourlyRate).toBe(0);
});

test('a level night ends a streak', () => {
  const streak = (...margins) => streakOf(margins.map((mine) => ({ mine, theirs: 0 })));
  expect(streak(5, -1, 2, 3)).toEqual({ finish: 'ahead', games: 2 });
  expect(streak(-5, 0, -1)).toEqual({ finish: 'behind', games: 1 });
  expect(streak(0, 0)).toEqual({ finish: 'level', games: 2 });
});

test('each point of a chart is the true total so far, however long the history', async () => {
  const histories = fc.array(fc.integer({ min: -500, max: 500 }), { maxLength: 900, size: 'max' });
  await fc.assert(
    fc.property(histories, (figures) => {
      const points = runningTotals(
        figures.map((figure) => played(figure)),
        ({ result }) => result,
      );
      const net = (from, to) => units(figures.slice(from, to).reduce((a, b) => a + b, 0));
      let counted = 0;
      for (const { games, change, total } of points) {
        expect([change, total]).toEqual([net(counted, counted + games), net(0, counted + games)]);
        counted += games;
      }
      expect(counted).toBe(figures.length);
      expect(points.length).toBeLessThanOrEqual(MOST_POINTS);
      if (figures.length <= MOST_POINTS) expect(points).toHaveLength(figures.length);
    }),
    { seed: SEED, numRuns: 30 },
  );
});

const HOUR_MS = 3_600_000;
const SETTLE = { type: 'settle' };
const keepPlaying = () => ({ type: 'keepPlaying' });
const undoLast = ({ entries }) => ({
  type: 'undo',
  entryId: entries.findLast(({ kind }) => kind !== 'reopen').id,
});
const evenDeal = {
  type: 'deal',
  shares: ['A', 'B'].map((seatId) => ({ seatId, amount: units(20) })),
};

test.each([
  ['Diwali, by Keep playing', { type: 'diwali' }, [SETTLE], keepPlaying],
  ['a chips game, by Keep playing', CHIPS_SETUP, [SETTLE], keepPlaying],
  ['a chips game, by undoing its cash-outs', CHIPS_SETUP, [SETTLE], undoLast],
  ['a tournament, by undoing a knockout', tournamentSetup(), [bustOut('B'), SETTLE], undoLast],
  ['a tournament, by undoing its deal', tournamentSetup(), [evenDeal], undoLast],
])('going back to %s adds time played only on the night', (_, setup, finish, goBack) => {
  const night = Night.started('AB', setup);
  const stopAfter = (hours) => {
    night.nowMs += hours * HOUR_MS;
    for (const action of finish) night.do(action, { afterMs: 0 });
    night.do(endGameAsShown(night.game), { afterMs: 0 });
  };
  const resumeAfter = (hours) => {
    night.do({ type: 'reopen' }, { afterMs: hours * HOUR_MS });
    night.do(goBack(night.game), { afterMs: 0 });
    expect(night.game.status).toBe('live');
  };
  stopAfter(2);
  resumeAfter(1);
  stopAfter(1);
  expect(night.game.endedAt - night.game.startedAt).toBe(4 * HOUR_MS);
  resumeAfter(72);
  stopAfter(1);
  expect(night.game.endedAt - night.game.startedAt).toBe(4 * HOUR_MS);
});
