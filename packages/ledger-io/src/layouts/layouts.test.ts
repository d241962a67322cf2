import { describe, expect, test } from 'vitest';
import { read, summary } from '../testing/index.ts';

const ONE = ['Kim 30, Lou -30'];
const TWO = ['2025-05-16: Kim 30, Lou -30', '2025-05-23: Kim -5, Lou 5'];
const TWO_UNDATED = ['Kim 30, Lou -30', 'Kim -5, Lou 5'];
const lines = (text) => text.replaceAll(' / ', '\n');

describe('a row a player', () => {
  test.each([
    [
      'titles and totals',
      'Friday; the usual / Players:,2 / ,, / Player,Buy In ($),Cash Out ($) / Kim,20,50 / Lou,30,0 / TOTAL:,50,50 / ,50,50',
      ONE,
    ],
    ['a name twice, in another case', 'name,in,out / Kim,10,0 / Lou,30,0 /  KIM ,10,50', ONE],
    ['a blank cash-out that balances', 'Name,In,Out / Kim,20,50 / Lou,30, / Max,,', ONE],
    ['buy-ins with a minus', 'Name,In,Out / Kim,-20,50 / Lou,-30,0', ONE],
    ['rebuys as amounts', 'Name,Buy-in,Rebuys,Out / Kim,10,,40 / Lou,10,20,0', ONE],
    ['rebuys as a count', 'Name,Buy-in,Rebuys,Out / Kim,10,0,40 / Lou,10,2,0', ONE],
    [
      'a total beside its parts',
      'Name,Buy-in,Rebuys,Total in,Out / Kim,10,0,10,40 / Lou,10,2,30,0',
      ONE,
    ],
    ['numbered buy-ins', 'Name,Buy-in 1,Buy-in 2,Out / Kim,20,,50 / Lou,20,10,0', ONE],
    ['additional buy-ins', 'Name,Buy-in,Additional buy-in,Out / Kim,20,,50 / Lou,20,10,0', ONE],
    [
      'a price and a count',
      'Name,Buy-in,No. of buy-ins,Out / Kim,15,1,45 / Lou,15,2,0 / Max,15,,',
      ONE,
    ],
    ['a count and a price', 'Name,Buy-ins,Buy-in,Out / Kim,1,15,45 / Lou,2,15,0', ONE],
    ['a count and a total', 'Name,# Buy-ins,Buy-in,Out / Kim,1,15,45 / Lou,2,30,0', ONE],
    [
      'a net of 0 worked out for someone absent',
      'Name,In,Out,Net / Max,,,0 / Kim,20,50,30 / Lou,30,0,-30',
      ONE,
    ],
    ['a check below it', 'Name,Net / Kim,30 / Lou,-30 / Sanity check,0', ONE],
    ['a pivot table’s total', 'Spieler;Ergebnis / Kim;30 / Lou;-30 / Gesamtergebnis;0', ONE],
    ['the days that each paid', 'Name,Net,Settled on / Kim,30,5/17/25 / Lou,-30,5/19/25', ONE],
    ['each line in one cell', '"Name,Net" / """Kim"",30" / "Lou,-30"', ONE],
    ['winnings that are cash-outs', 'Name,Buy-in,Winnings / Kim,20,50 / Lou,30,0', ONE],
    ['winnings that are nets', 'Name,Buy-in,Winnings / Kim,20,30 / Lou,30,-30', ONE],
    [
      'a buy-in over several columns',
      'Name,Buy-in,,Buy-in,Out / Kim,20,,,50 / Lou,10,10,10,0',
      ONE,
    ],
    ['chips beside the money', 'Name,Chips out,In,Out / Kim,5000,20,50 / Lou,0,30,0', ONE],
    [
      'a result in words, and a percentage',
      'Name,In,Out,Result,Profit % / Kim,20,50,Win,150% / Lou,30,0,Loss,-100%',
      ONE,
    ],
    ['profits and losses apart', 'Name,Profit,Loss / Kim,30, / Lou,,30', ONE],
    ['a start and an end', 'Name,Start,End / Kim,20,50 / Lou,30,0', ONE],
    [
      'chip values above it',
      'Chip,White,Red / Value,1,5 /  / Name,In,Out / Kim,20,50 / Lou,30,0',
      ONE,
    ],
    ['settings below it', 'Name,In,Out / Kim,20,50 / Lou,30,0 /  / Big blind,0.2,', ONE],
    [
      'a total in another language',
      'Name,In,Out / Kim,10,50 / Kim,10,0 / Lou,10,0 / Lou,20,0 / Yhteensä,50,50',
      ONE,
    ],
    [
      'a date in parts',
      'Month,Day,Name,Net / 5,16,Kim,30 / 5,16,Lou,-30 / 6,16,Kim,-5 / 6,16,Lou,5',
      TWO_UNDATED,
    ],
    [
      'a box of totals beside it',
      'Name,In,Out,,Total In,Total Out / Kim,20,50,,50,50 / Lou,30,0',
      ONE,
    ],
    [
      'nets in big blinds and to date',
      'Name,Net (BB),Net (total),Net / Kim,300,5,30 / Lou,-300,-5,-30',
      ONE,
    ],
    ['amounts in cents', 'player,buy_in_cents,cash_out_cents / Kim,2000,5000 / Lou,3000,0', ONE],
    [
      'a count beside the buy-ins',
      'Name,Buy-ins,Buy-in amount,Payout,Cash-out / Kim,1,20,30,50 / Lou,2,30,0,0',
      ONE,
    ],
    [
      'a count beside the rebuys',
      'Name,In,Rebuys,Rebuy amount,Out / Kim,10,0,0,40 / Lou,10,2,20,0',
      ONE,
    ],
    ['rebuys beside a net alone', 'Name,In,Rebuys,Net / Kim,10,0,30 / Lou,10,2,-30', ONE],
    ['a profit that is a cash-out', 'Name,Buy-in,Profit / Kim,20,50 / Lou,30,0', ONE],
    ['a name for the game too', 'Name,Player,Net / Friday,Kim,30 / Friday,Lou,-30', ONE],
    [
      'surnames',
      'First name,Last name,Net / Kim,Lee,30 / Kim,Park,-30',
      ['Kim Lee 30, Kim Park -30'],
    ],
    [
      'remarks below it',
      'Name,Net / Kim,30 / Lou,-30 /  / Notes:,Lou left early / Biggest win,30 / Lou pays Kim,30',
      ONE,
    ],
    ['the stakes for a title', '1/2 / Name,Net / Kim,30 / Lou,-30', ONE],
    [
      'numbered titles',
      'Name,Net / Game 1 / Kim,30 / Lou,-30 / Game 2 / Kim,-5 / Lou,5',
      TWO_UNDATED,
    ],
    [
      'dates inside titles, and payments between',
      "At Kim's 16 May 2025 / Name,Net / Kim,30 / Lou,-30 / From,To / Lou,Kim / Game 2 - 23 May 2025 / Kim,-5 / Lou,5",
      TWO,
    ],
    [
      "each player's subtotal",
      'Date,Name,Net / 5/16/25,Kim,30 / 5/23/25,Kim,-5 / ,Kim Total,25 / 5/16/25,Lou,-30 / 5/23/25,Lou,5 / ,Lou Total,-25',
      TWO,
    ],
    [
      'standings without headings',
      'Date,Name,Net / 5/16/25,Kim,30 / 5/16/25,Lou,-30 / 5/23/25,Kim,-5 / 5/23/25,Lou,5 /  / ,Kim,25 / ,Lou,-25',
      TWO,
    ],
    [
      'a column of years',
      'Year,Date,Name,Net / 2025,May 16,Kim,30 / 2025,May 16,Lou,-30 / 2024,May 16,Kim,0',
      ['2024-05-16: Kim 0', TWO[0]],
    ],
    [
      'times either side of midnight',
      'Timestamp,Name,Net / 5/16/25 23:50,Kim,30 / 5/17/25 0:10,Lou,-30',
      [TWO[0]],
    ],
    [
      'numbered dates',
      'Date,Name,Net / 5/16/25 (1),Kim,30 / 5/16/25 (1),Lou,-30 / 5/16/25 #2,Kim,-5 / 5/16/25 #2,Lou,5',
      TWO_UNDATED.map((game) => `2025-05-16: ${game}`),
    ],
    ['no headings', 'Kim\t30 / Lou\t-30', ONE],
    ['no heading over the names', ',Buy-in,Cash-out / Kim,20,50 / Lou,30,0', ONE],
    ['a Markdown table', '| Name | +/- | / |---|---| / | Kim | +30 | / | Lou | -30 |', ONE],
    ['spaces before quotes', 'Name, In, Out / Kim, "1,000", "1,030" / Lou, 30, 0', ONE],
    [
      'a leaderboard beside it',
      'Date,Name,Net,,Name,Total / 5/16/25,Kim,30,,Kim,25 / 5/16/25,Lou,-30,,Lou,-25 / 5/23/25,Kim,-5 / 5/23/25,Lou,5',
      TWO,
    ],
    [
      'a leaderboard above it',
      'Name,Net / Kim,25 / Lou,-25 /  / Date,Name,Net / 5/16/25,Kim,30 / 5/16/25,Lou,-30 / 5/23/25,Kim,-5 / 5/23/25,Lou,5',
      TWO,
    ],
    [
      'a leaderboard below it',
      'Name,Net,Date / Kim,30,5/16/25 / Lou,-30,5/16/25 / Kim,-5,5/23/25 / Lou,5,5/23/25 / Player,Total / Kim,25 / Lou,-25',
      TWO,
    ],
    [
      'each date written once',
      'Date,Name,Net / 5/23/25,Kim,-5 / ,Lou,5 / 5/23/25 Total,,0 / 5/16/25,Kim,30 / ,Lou,-30',
      TWO,
    ],
    [
      'dates under an unknown heading',
      'Päivä,Name,Net / 16.5.2025,Kim,30 / 16.5.2025,Lou,-30 / 23.5.2025,Kim,-5 / 23.5.2025,Lou,5',
      TWO,
    ],
    [
      'a block under each date',
      '16 May 2025 / Name,Net / Kim,30 / Lou,-30 /  / Date:,23 May 2025 / Name,Net / Kim,-5 / Lou,5',
      TWO,
    ],
    ['blocks without dates', 'Name,Net / Kim,30 / Lou,-30 /  / Kim,-5 / Lou,5', TWO_UNDATED],
    ['numbered games', 'Viikko,Name,Net / 1,Kim,30 / 1,Lou,-30 / 2,Kim,-5 / 2,Lou,5', TWO_UNDATED],
    [
      'two games on one date',
      'Date,Game,Name,Net / 5/16/25,1,Kim,30 / 5/16/25,1,Lou,-30 / 5/16/25,2,Kim,-5 / 5/16/25,2,Lou,5',
      TWO_UNDATED.map((game) => `2025-05-16: ${game}`),
    ],
    [
      'players named like totals',
      'Name,Net / Total Recall,30 / Max,-30 / =SUM(A1),0',
      ['Total Recall 30, Max -30, =SUM(A1) 0'],
    ],
  ])('with %s', async (_, file, games) => {
    expect(await summary(lines(file))).toEqual(games);
  });

  test.each([
    [
      'Name,In,Out,Net / Kim,20,50,30 / Lou,30,0,-20',
      "Row 3: the net of -20 disagrees with the row's other columns, which give -30.",
    ],
    ['Name,In,Out / Kim,1,000,50', 'Row 2: there are more figures than headings.'],
    ['Name,In,Out / Kim,20,50 / Lou,-30,0', 'Row 3: a buy-in or cash-out cannot be negative'],
    ['Name,In,Out / Kim,20,50 / "Lou,30,0 / Max,1,1', 'Row 3: a quotation mark is not closed'],
    ['Name,Net,,Name,Net / Kim,0,,Kim,0', 'Row 1: another table starts at row 1, column D.'],
    ['Name,In,Out / Kim,20,20 / Name,Out,In / Kim,5,5', 'Row 3: the headings change here.'],
    ['Name,Net,Name,Net / Kim,0,Kim,0', 'Row 1: another table starts at row 1, column C.'],
    ['Name,In,Out,In,Out / Kim,20,20,5,5', 'Row 1: "Out" comes again in column E.'],
    [
      'Name,Net,Profit / Kim,30,5 / Lou,-30,-5',
      'Row 1: "Net" and "Profit" could each hold the nets.',
    ],
    ['Name,In,Out / Kim,"20, 20",0', 'Row 2: "20, 20" is not an amount.'],
    [
      'Name,Net / Kim,33.333 / Lou,-16.667 / Max,-16.666',
      'Row 2: "33.333" can be read as thousands',
    ],
    ['Name,Kim,Lou / Buy-in,20,30 / Cash-out,50,0', 'Row 2: buy-ins and cash-outs are in rows'],
    ['Kim +30 / Lou -30', 'Each row is a single cell.'],
    ['Name,Net / Kim,1.5k / Lou,-1.5k', 'Row 2: "1.5k" is not an amount.'],
    ['Name,Date,Net / Kim,5/16/25,0 / ,5/23/25,5', 'Row 3: there are a date and figures, but no'],
    ['Kim,20,50 / Lou,30,0', 'Row 1: no column of nets'],
    ['Name,Owes / Kim,-30 / Lou,30', 'Row 1: no column of nets'],
    [
      'Date,Kuka,Sisään,Ulos / 5/16/25,Kim,-20,50 / 5/16/25,Lou,-30,0',
      'Row 1: the columns of names and amounts cannot',
    ],
    ['Date,Name,Net / 5/16/25,Kim,30 / 5/16/25,Lou,-20 / ,Max,-10', 'Row 4: the date is missing.'],
  ])('%s is refused', async (file, message) => {
    expect(await summary(lines(file))).toMatch(message);
  });

  test('the host can say which columns to trust, and which are which', async () => {
    const file = lines('Name,In,Out,Net / Kim,20,50,25 / Lou,30,0,-25');
    expect((await read(lines('Kuka,A,B / Kim,20,50'))).question.guess).toEqual({
      name: 'column A',
    });
    const { net, inAndOut } = (await read(file)).question;
    expect(await summary(file, { columns: net })).toEqual(['Kim 25, Lou -25']);
    expect(await summary(file, { columns: inAndOut })).toEqual(ONE);
    expect(
      await summary(lines('Kuka,A,B / Kim,20,50 / Lou,30,0'), {
        columns: { name: 'kuka', in: 'A', out: 'B' },
      }),
    ).toEqual(ONE);
    expect(
      await summary(lines('Kim,20,50 / Lou,30,0'), { columns: { name: 'A', in: 'B', out: 'C' } }),
    ).toEqual(ONE);
    const foreign = file.replace('Name,In,Out,Net', 'Kuka,Sisään,Ulos,Tulos');
    const asked = await read(foreign, { columns: { name: 'A', in: 'B', out: 'C', net: 'D' } });
    expect(await summary(foreign, { columns: asked.question.inAndOut })).toEqual(ONE);
    expect(await summary(file, { columns: { net: 'Gain' } })).toMatch('No column is headed "Gain"');
  });

  test('what keeps a game from balancing is pointed out', async () => {
    expect((await read(lines('Name,In,Out / Kim,20,5 / Lou,30, / ,5,9'))).notes).toEqual([
      'Row 4 has no name, and was left out.',
      'Row 3 has no cash-out for Lou.',
    ]);
    expect((await read(lines('Name,In,Loan,Out / Kim,20,,50 / Lou,20,10,0'))).notes).toEqual([
      'The figures under "Loan" were not counted.',
    ]);
    expect((await read(lines('Name,In,Out / Kim,20,5000 / Lou,30,0'))).notes).toEqual([
      expect.stringContaining('may be in chips'),
    ]);
  });
});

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

describe('a PokerNow ledger', () => {
  const HEADINGS =
    'player_nickname,player_id,session_start_at,session_end_at,buy_in,buy_out,stack,net';
  const ledger = (rows) => lines(`${HEADINGS} / ${rows}`);
  const CHAIN = ledger(
    'Kim,a,2025-05-17T01:00:00.000Z,,1000,,4000,3000 / Total,b,,,2500,0,0,-2500 / kimmy,a,2025-05-16T23:30:00Z,,1000,500,0,-500 / Kimmy,c,,,500,200,300,0',
  );

  test('needs its units, and joins rows through ids and nicknames', async () => {
    expect(await read(CHAIN)).toMatchObject({ question: { kind: 'units', example: 1000 } });
    expect(await summary(CHAIN, { units: 'whole' })).toEqual(['2025-05-16: Kim 2500, Total -2500']);
    expect((await read(CHAIN, { units: 'cents' })).games[0].players[0]).toEqual({
      name: 'Kim',
      aliases: ['kimmy'],
      moneyIn: 2500,
      net: 2500,
    });
    expect(await summary(CHAIN, { units: 'cents', keepApart: true })).toEqual([
      '2025-05-16: Kim 30, Total -25, kimmy -5, kimmy (2) 0',
    ]);
  });

  test('keeps apart players whose ids a spreadsheet has ruined', async () => {
    const file = ledger(
      'Kim,#NAME?,5/16/2025 20:01,,20,,50,30 / Lou,#NAME?,5/16/2025 20:02,,30,0,0,-30',
    );
    expect(await summary(file, { units: 'whole' })).toEqual([TWO[0]]);
  });

  test('refuses a wrong net unless told what to trust', async () => {
    const file = ledger('Kim,a,,,20,10,40,99 / Lou,b,,,30,,,-99');
    expect(await summary(file, { units: 'whole' })).toMatch('Row 2: the net of 99');
    expect(
      await summary(file, { units: 'whole', columns: { in: 'buy_in', out: 'buy_out' } }),
    ).toEqual(ONE);
    expect(await summary(file, { units: 'whole', columns: { net: 'net' } })).toEqual([
      'Kim 99, Lou -99',
    ]);
  });

  test('may count chips in escrow, and have quotes in a nickname', async () => {
    const file = `${HEADINGS},nit_escrow / "Kim "K" L",a,,,20,,49,30,1 / Lou,b,,,30,0,0,-30,0`;
    expect(await summary(lines(file), { units: 'whole' })).toEqual(['Kim "K" L 30, Lou -30']);
  });

  test('is one game under its nicknames, whatever a host has added to it', async () => {
    const file = lines(
      `${HEADINGS},Name / Kim,a,2025-05-16T20:00:00Z,,20,,50,30,K / Lou,b,2025-05-23T20:00:00Z,,10,,0,-10,L / Lou,b,,,20,,0,-20,Louis`,
    );
    expect(await summary(file, { units: 'whole' })).toEqual([TWO[0]]);
    expect((await read(file, { units: 'whole' })).notes).toEqual([
      expect.stringContaining('days apart'),
    ]);
  });

  test('is not its hand log', async () => {
    expect(
      await summary('entry,at,order\n"-- starting hand #1 --",2025-05-16T20:00:00.000Z,1'),
    ).toMatch('hand log');
  });
});
