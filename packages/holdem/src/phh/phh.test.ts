import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dealCards, playersShowing, winnersOf } from '../cards/index.ts';
import { awardPots, nextLineup, startHand } from '../index.ts';
import {
  after,
  drawing,
  moveBy,
  SEED,
  someNumbers,
  someStacks,
  someStakes,
  tableWith,
} from '../testing/index.ts';
import { replayHand, writeHand } from './index.ts';

const HEADS_UP = {
  ante_trimming_status: true,
  antes: [0, 0],
  blinds_or_straddles: [1, 2],
  min_bet: 2,
  starting_stacks: [50, 80],
};
const HOLES = ['d dh p1 AhAd', 'd dh p2 ????'];
const ALL_IN = [...HOLES, 'p2 cbr 80', 'p1 cc'];
const BOARD = ['d db 2c7d9s', 'd db Jc', 'd db 3h'];

const replayed = (...actions) => replayHand({ ...HEADS_UP, actions });

test('cards that were unknown count once they are shown', () => {
  const outcome = replayed(...ALL_IN, 'p2 sm JhJd # a comment', 'p1 sm -', ...BOARD);
  expect(outcome.finishingStacks).toEqual([0, 130]);
  expect(outcome.options).toEqual([
    { player: 1, call: 1, raise: { min: 4, max: 80 } },
    { player: 0, call: 48, raise: null },
  ]);
});

test('a mucked hand loses, even the better one', () => {
  expect(replayed(...ALL_IN, ...BOARD, 'p2 sm 4h5d', 'p1 sm').finishingStacks).toEqual([0, 130]);
});

test('a hand shown as ???? loses to one that is turned over, unless it is turned over later', () => {
  const shown = [...ALL_IN, 'p1 sm AhAd', 'p2 sm ????', ...BOARD];
  expect(replayed(...shown).finishingStacks).toEqual([100, 30]);
  expect(replayed(...shown, 'p2 sm JhJd').finishingStacks).toEqual([0, 130]);
});

test('a hand in dollars and cents is played to the cent', () => {
  const stakes = { blinds_or_straddles: [0.1, 0.2], min_bet: 0.2, starting_stacks: [8.2, 1.15] };
  const cash = (...actions) =>
    replayHand({ ...HEADS_UP, ...stakes, actions: [...HOLES, ...actions] });
  expect(cash('p2 cbr 0.57', 'p1 cbr 1.10', 'p2 f')).toMatchObject({
    finishingStacks: [8.77, 0.58],
    options: [{ call: 0.1 }, { call: 0.37, raise: { min: 0.94, max: 8.2 } }, { call: 0.53 }],
  });
  expect(cash('p2 cbr 0.3').message).toContain('to 40. Amounts here are in hundredths.');
  expect(cash('p2 cbr 0.405').message).toContain('whole number');
});

test.each([
  [[...HOLES, 'p1 cc'], 'Action 3 (p1 cc): It is another player’s turn.'],
  [[...HOLES, 'p2 cbr 3'], 'Action 3 (p2 cbr 3): The smallest raise is to 4.'],
  [[...HOLES, 'p3 f'], 'There is no such player.'],
  [[...HOLES, 'p2 sd'], 'not a no-limit Hold’em action'],
  [[...HOLES, 'd db 2c7d9s'], 'These board cards are not due.'],
  [[...HOLES, 'p2 cc', 'p1 cc', 'p1 cc'], 'Board cards are still to be dealt.'],
  [[...HOLES, 'p2 cc'], 'The actions stop before the hand is over.'],
  [['d dh p1 AhAd', 'p2 f'], 'Hole cards are still to be dealt.'],
  [['d dh p1 AhAd', 'd dh p2 AhKd'], 'A card appears twice.'],
  [['d dh p1 Ah1d'], 'Cards are written like Ah'],
  [[...ALL_IN, 'p1 sm KhKd'], 'These are not the cards that were dealt.'],
  [[...ALL_IN, 'p2 sm AhKd'], 'A card appears twice.'],
  [[...ALL_IN, 'd db 2c7dAd'], 'A card appears twice.'],
  [['d dh p1 ????', ...ALL_IN.slice(1), ...BOARD, 'p1 sm ????', 'p2 sm ????'], 'not known'],
  [[...ALL_IN, ...BOARD], 'The showdown depends on cards that are not known.'],
])('%j is refused', (actions, reason) => {
  expect(replayed(...actions).message).toContain(reason);
});

test('a written hand replays to the same stacks, and holds only cards that the player saw', async () => {
  await fc.assert(
    fc.property(someStacks, someStakes, someNumbers, (stacks, stakes, numbers) => {
      const draw = drawing(numbers);
      // A blind may be dead, and one may be posted out of position.
      const rotation = { bigBlindAt: draw(9), owing: ['C'] };
      const table = { ...tableWith(...stacks), rotation };
      let hand = startHand(nextLineup(table, { stakes, dealsInEveryone: false }).setup);
      while (hand.toAct !== null) hand = after(hand, moveBy(draw(1000), hand));
      const deal = dealCards(stacks.length, draw);
      const written = writeHand(hand, awardPots(hand, winnersOf(hand, deal)), deal, 0);

      expect(replayHand(written).finishingStacks).toEqual(written.finishing_stacks);
      const entitled = [0, ...playersShowing(hand, deal)];
      deal.holes.forEach((held, player) => {
        expect(written.actions.join().includes(held.join(''))).toBe(entitled.includes(player));
      });
    }),
    { seed: SEED, numRuns: 500 },
  );
});
