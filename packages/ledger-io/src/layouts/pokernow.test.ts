import { describe, expect, test } from 'vitest';
import { lines, ONE, TWO } from '../testing/examples.ts';
import { read, summary } from '../testing/index.ts';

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

  test('calls a player with an invisible nickname by their id, and takes null for a blank', async () => {
    const file = ledger('\u200D,a,null,null,20,null,50,30 / Lou,b,2025-05-16T20:00Z,,30,0,0,-30');
    expect(await summary(file, { units: 'whole' })).toEqual(['2025-05-16: a 30, Lou -30']);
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
