import { describe, expect, test } from 'vitest';
import { lines, ONE, TWO, TWO_UNDATED } from '../testing/examples.ts';
import { read, summary } from '../testing/index.ts';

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
    ['other words for the money', 'Name,Bought in for,Ending value / Kim,20,50 / Lou,30,0', ONE],
    ['another word for the net', 'Name,Net earnings / Kim,30 / Lou,-30', ONE],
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

describe('ticks under rebuys', () => {
  test.each([
    ['Name,Buy-in,Rebuy,Rebuy,Out / Kim,10,,,40 / Lou,10,x,X,0'],
    ['Name,Buy-in,Rebuys,Out / Kim,10,,40 / Lou,10,✓✓,0'],
    ['Name,Buy-in,Rebuy,Out / Kim,15,FALSE,45 / Lou,15,TRUE,0'],
    ['Name,Buy-in,Rebuy,Out,Net / Kim,15,no,45,30 / Lou,15,yes,0,-30'],
    ['Name,Buy-in,Rebuy,Out / Kim,20,x,50 / Lou,30,x,0'],
    ['Name,Buy-in,Rebuy,Out / Kim,10,x,40 / Lou,10,20,0'],
  ])('count, or mean "none", as the books show: %s', async (file) => {
    expect(await summary(lines(file))).toEqual(ONE);
  });

  test('are asked about where the books cannot tell', async () => {
    const file = lines('Name,Buy-in,Rebuy,Out / Kim,20,,55 / Lou,20,x,0');
    expect(await read(file)).toMatchObject({
      message: expect.stringContaining('Row 3: a tick'),
      question: { kind: 'rebuys' },
    });
    expect(await summary(file, { rebuys: 'counts' })).toEqual(['Kim 35, Lou -40']);
  });

  test.each(['Buy-in,Rebuy', 'Buy-in 1,Buy-in 2'])(
    'among the amounts of %s are pointed out if the game does not balance',
    async (headings) => {
      const { notes } = await read(lines(`Name,${headings},Out / Kim,50,50,200 / Lou,50,x,0`));
      expect(notes).toEqual(['Row 3 has no rebuy amount for Lou.']);
    },
  );
});
