import { describe, expect, test } from 'vitest';
import { awardPots, finishingStacks, optionsOf, play, potsOf, raiseByPot } from '../index.ts';
import { after, CALL, FOLD, handWith, raiseTo } from '../testing/index.ts';

describe('turns', () => {
  test('the big blind has the option, and the small blind opens later streets', () => {
    const limped = after(handWith([100, 100, 100]), CALL, CALL);
    expect(optionsOf(limped)).toEqual({ player: 1, call: 0, raise: { min: 20, max: 100 } });
    expect(after(limped, CALL)).toMatchObject({ street: 'flop', toAct: 0 });
  });

  test('heads-up, the button acts first before the flop and last after it', () => {
    const hand = handWith([100, 100]);
    expect(optionsOf(hand)).toMatchObject({ player: 1, call: 5 });
    expect(after(hand, CALL, CALL)).toMatchObject({ street: 'flop', toAct: 0 });
  });

  test('a short big blind leaves the price at a full one', () => {
    expect(optionsOf(handWith([100, 3, 100]))).toMatchObject({ call: 10, raise: { min: 20 } });
  });

  test('the last player with chips matches only the largest live bet', () => {
    const hand = after(handWith([100, 7, 100]), FOLD);
    expect(optionsOf(hand)).toEqual({ player: 0, call: 2, raise: null });
    expect(after(handWith([100, 3, 100]), FOLD).toAct).toBeNull();
  });
});

describe('raises', () => {
  test('a raise is at least the last full raise', () => {
    const hand = after(handWith([500, 500, 500]), 35);
    expect(optionsOf(hand).raise).toEqual({ min: 60, max: 500 });
  });

  test('a short all-in does not reopen the betting', () => {
    const hand = after(handWith([500, 40, 500]), 30, CALL, 40);
    expect(optionsOf(hand)).toEqual({ player: 2, call: 10, raise: null });
    expect(play(hand, 2, raiseTo(100)).message).toMatch(/does not reopen/);
  });

  test('short all-ins that add up to a full raise reopen it, only for those who face them all', () => {
    const hand = after(handWith([500, 50, 500, 40]), 30, 40, CALL, 50);
    expect(optionsOf(hand)).toMatchObject({ player: 2, raise: { min: 70 } });
    expect(optionsOf(after(hand, CALL))).toMatchObject({ player: 0, raise: null });
  });

  test('over an all-in below the smallest bet, a raise adds a full bet', () => {
    const hand = after(handWith([14, 500, 500]), CALL, CALL, CALL, 4);
    expect(optionsOf(hand).raise.min).toBe(14);
  });

  test('a pot-sized raise counts the call, and stays within the stack', () => {
    const hand = handWith([500, 500, 30]);
    expect(raiseByPot(hand, 10, { min: 20, max: 500 }, 1)).toBe(35);
    expect(raiseByPot(hand, 10, optionsOf(hand).raise, 1)).toBe(30);
  });

  test.each([
    [0, CALL, 'It is another player’s turn.'],
    [2, raiseTo(19), 'The smallest raise is to 20.'],
    [2, raiseTo(101), 'The largest raise is to 100.'],
    [2, raiseTo(20.5), 'A bet is a whole number of chips.'],
    [2, raiseTo(NaN), 'A bet is a whole number of chips.'],
  ])('an illegal move by %i (%o) is refused with the reason', (player, move, message) => {
    const hand = handWith([100, 100, 100]);
    expect(play(hand, player, move)).toEqual({ code: 'illegal', message });
    expect(hand).toEqual(handWith([100, 100, 100]));
  });
});

describe('pots', () => {
  test('side pots are cut at the totals of players still in, and an uncalled bet goes back', () => {
    const hand = after(handWith([30, 80, 200, 200]), 20, 200, CALL, CALL, FOLD);
    expect(potsOf(hand)).toEqual([
      { chips: 110, players: [0, 1, 3] },
      { chips: 100, players: [1, 3] },
    ]);
    expect(finishingStacks(hand, awardPots(hand, [[0], [1]]))).toEqual([110, 100, 180, 120]);
  });

  test('odd chips go one each from the button’s left', () => {
    const hand = after(handWith([100, 10, 10, 10]), CALL, CALL, FOLD);
    expect(finishingStacks(hand, awardPots(hand, [[3, 2, 1]]))).toEqual([95, 12, 12, 11]);
  });

  test('an ordinary ante is posted before the blind, and forms a side pot', () => {
    const hand = after(handWith([100, 2, 100], { antes: [3, 3, 3] }), 97, CALL);
    expect(potsOf(hand).map(({ chips }) => chips)).toEqual([6, 196]);
  });

  test('a big-blind ante is posted after the blind, and is dead money in the main pot', () => {
    const setup = { antes: [0, 10, 0], antesAreDead: true };
    const hand = after(handWith([100, 14, 100], setup), 100, CALL);
    expect(potsOf(hand).map(({ chips }) => chips)).toEqual([34, 180]);
  });

  test('a pot goes only to players in it, and only once betting is over', () => {
    const hand = after(handWith([30, 80, 80]), 80, CALL, CALL);
    expect(awardPots(hand, [[0], [0]]).message).toBe('Only a player in a pot can win it.');
    expect(awardPots(hand, [[0, 0], [1]]).message).toBe('Only a player in a pot can win it.');
    expect(awardPots(hand, [[0]]).message).toBe('Name a winner for each pot.');
    expect(awardPots(handWith([30, 30]), [[0]]).message).toBe('The betting is not over.');
  });
});
