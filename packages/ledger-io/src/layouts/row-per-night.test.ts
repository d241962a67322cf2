import { describe, expect, test } from 'vitest';
import { lines, TWO, TWO_UNDATED } from '../testing/examples.ts';
import { read, summary } from '../testing/index.ts';

describe('a row a night, or a column a night', () => {
  test.each([
    [
      'side columns',
      'Date,Host,Players,Kim,Lou,Max,Total,Notes / 5/16/25,Kim,2,30,-30,,0,late / 5/23/25,Lou,2,-5,5,x,0,',
    ],
    [
      'summary rows',
      'Date,Kim,Lou / Total,25,-25 / 5/16/25,30,-30 / 5/23/25,-5,5 / 5/30/25,, / Yhteensä,25,-25 / ,25,-25 / Games played,2,2 / Win rate,50%,50%',
    ],
    [
      'a running total for each',
      'Date,Kim,Lou,Kim total,Lou total / 5/16/25,30,-30,30,-30 / 5/23/25,-5,5,25,-25',
    ],
    [
      'a range of dates for a title',
      'Season,1 Jan 2025,30 Jun 2025 / Date,Kim,Lou / 5/16/25,30,-30 / 5/23/25,-5,5',
    ],
    ['the year in its title', 'Poker 2025 / Date,Kim ($),Lou ($) / May 16,30,-30 / May 23,-5,5'],
    [
      'totals on top, under "Player"',
      'Player,Kim,Lou / Total,25,-25 / 5/16/25,30,-30 / 5/23/25,-5,5',
    ],
    [
      'columns that check the books',
      'Date,Kim,Lou,Off by,Biggest loss / 5/16/25,30,-30,0,-30 / 5/23/25,-5,5,0,-5',
    ],
    [
      'a night called off, and a leaderboard',
      'Date,Kim,Lou / 5/16/25,30,-30 / 5/20/25,No game, / 5/23/25,-5,5 /  / Kim,25 / Lou,-25',
    ],
    [
      'unlabelled summaries',
      'Date,Kim,Lou / 5/16/25,30,-30 / 5/23/25,-5,5 / ,25,-25 / ,2,2 / ,12.5,-12.5',
    ],
    [
      '"Date" beside the names',
      'Date,Kim,,Lou, / ,In,Out,In,Out / 5/16/25,20,50,30,0 / 5/23/25,20,15,20,25',
    ],
    [
      'In and Out under each date',
      ',5/16/25,,5/23/25,,Total / Name,In,Out,In,Out,Net / Kim,20,50,20,15,25 / Lou,30,0,20,25,-25',
    ],
    [
      'a table under each date',
      '5/16/25,,,5/23/25, / Name,Net,,Name,Net / Kim,30,,Kim,-5 / Lou,-30,,Lou,5',
    ],
    [
      'facts about each night among the players',
      "Name,5/16/25,5/23/25 (at Kim's) / BB,10,20 / Kim,30,-5 / Lou,-30,5 / Players,2,2",
    ],
    [
      'dates under numbered games',
      ',Game 1,Game 2 / Player,5/16/25,5/23/25 / Kim,30,-5 / Lou,-30,5',
    ],
    [
      'the best and the worst',
      'Date,Kim,Lou,Best,Worst / 5/16/25,30,-30,30,-30 / 5/23/25,-5,5,5,-5',
    ],
    ['an empty corner', ',Kim,Lou / 5/16/25,30,-30 / 5/23/25,-5,5'],
    ['a column of other figures', 'Date,Kim,Lou,Beers / 5/16/25,30,-30,6 / 5/23/25,-5,5,4'],
    [
      'running totals beside it',
      'Date,Kim,Lou,,Kim,Lou / 5/16/25,30,-30,,30,-30 / 5/23/25,-5,5,,25,-25',
    ],
    [
      'a second season in another order',
      'Date,Kim,Lou,Max / 5/16/25,30,-30, /  / Date,Max,Kim,Lou / 5/23/25,,-5,5',
    ],
    [
      'In and Out under each name',
      ',Kim,,Lou, / Date,In,Out,In,Out / 5/16/25,20,50,30,0 / 5/23/25,20,15,20,25',
    ],
    [
      'In and Out after each name',
      'Date,Kim in,Kim out,Lou buy-in,Lou cash-out / 5/16/25,20,50,30,0 / 5/23/25,20,15,20,25',
    ],
    [
      'nights across the top',
      'Player,16-May-25,23-May-25,Total / Kim,30,-5,25 / Lou,-30,5,-25 / Total,0,0,0',
    ],
  ])('with %s', async (_, file) => {
    expect(await summary(lines(file))).toEqual(TWO);
  });

  test('one night may stand beside an empty corner', async () => {
    const file = ',5/16/25,Total / Max,,0 / Kim,30,30 / Lou,-30,-30';
    expect(await summary(lines(file))).toEqual([TWO[0]]);
  });

  test('a blank is absent, 0 played, and Nick is a player', async () => {
    expect(await summary(lines('Date,Nick,Lou,Max / 5/16/25,0,,0'))).toEqual([
      '2025-05-16: Nick 0, Max 0',
    ]);
  });

  test.each([
    'Name,1,2,Total / Kim,30,-5,25 / Lou,-30,5,-25',
    'Name,Wk 1,Wk 2,Total / Kim,30,-5,25 / Lou,-30,5,-25',
    "Game,Kim,Lou / Max's place,30,-30 / Xmas games,-5,5",
  ])('nights need no dates: %s', async (file) => {
    expect(await summary(lines(file))).toEqual(TWO_UNDATED);
  });

  test('a player may be named like a heading', async () => {
    expect(await summary(lines('Date,Roi,Day,Zero / 5/16/25,-5,-5,10'))).toEqual([
      '2025-05-16: Roi -5, Day -5, Zero 10',
    ]);
  });

  test('figures that look like running totals are pointed out', async () => {
    const file = 'A,B,C,D / 9,-9,1,-1 / 9,-9,2,-2 / 9,-9,4,-4 / 5,-5,4,-4';
    expect((await read(lines(file))).notes).toEqual([expect.stringContaining('running totals')]);
  });

  test('without dates, a last row that adds up the others is their total', async () => {
    expect(await summary(lines('Kim,Lou / 30,-30 / -5,5 / 25,-25'))).toEqual(TWO_UNDATED);
  });

  test('a night that does not balance, or has no date, is kept', async () => {
    expect(await summary(lines('Date,Kim,Lou / 5/16/25,30,-20 / ,-5,5'))).toEqual([
      '2025-05-16: Kim 30, Lou -20',
      'Kim -5, Lou 5',
    ]);
  });

  test.each([
    ['Date,Kim,Lou / 5/16/25,30,-30 / 5/23/25,lots,5', 'Row 3: "lots" is not an amount.'],
    ['Date,Kim,Lou / 5/16/25,30,-30 / Easter,-5,5', 'Row 3: "Easter" is not a date.'],
    ['Name,5/16/25,5/233/25 / Kim,0,0', 'Row 1: "5/233/25" is not a date.'],
    [
      'Date,,Kim,Lou / 5/16/25,Buy-in,20,30 / 5/16/25,Cash-out,50,0',
      'Row 2: buy-ins and cash-outs are in rows',
    ],
    ['Date,Kim,Lou,Max / 5/16/25,30,-30,10+5', 'Row 2: "10+5" is not an amount.'],
    ['Date,Kim,Lou', 'There are no results under the headings.'],
    ['Date,Kim,Lou,kim / 5/16/25,30,-60,30', 'Row 2: two columns are headed "Kim"'],
  ])('%s is refused', async (file, message) => {
    expect(await summary(lines(file))).toMatch(message);
  });
});

describe('a player who is named like a heading and never loses', () => {
  test.each(['Day', 'Roi', 'Nom', 'Ano'])('%s is kept, either way round', async (name) => {
    const nights = [`2025-05-16: Kim -15, ${name} 5, Lou 10`, '2025-05-23: Kim 5, Lou -5'];
    for (const file of [
      `Date,Hands,Kim,${name},Lou / 5/16/25,80,-15,5,10 / 5/23/25,95,5,,-5`,
      `Name,5/16/25,5/23/25 / Kim,-15,5 / ${name},5, / Lou,10,-5 / Hands,80,95`,
    ]) {
      expect(await summary(lines(file))).toEqual(nights);
      expect((await read(lines(file))).notes).toEqual([
        `"${name}" was read as a player, since the nights balance only that way.`,
      ]);
    }
  });

  test('two are kept together', async () => {
    expect(await summary(lines('Date,Kim,Day,Roi,Lou / 5/16/25,-9,5,7,-3'))).toEqual([
      '2025-05-16: Kim -9, Day 5, Roi 7, Lou -3',
    ]);
  });

  test('is pointed out where the books cannot tell, and a discrepancy is never taken for one', async () => {
    const file = lines('Date,Kim,Roi,Lou,Difference / 5/16/25,-15,4,10,5');
    expect(await summary(file)).toEqual(['2025-05-16: Kim -15, Lou 10']);
    expect((await read(file)).notes).toEqual(['"Roi" was taken for a heading, and left out.']);
  });
});
