import * as fc from 'fast-check';
import phe from 'phe';
import { describe, expect, test } from 'vitest';
import { after, CALL, cards, drawing, FOLD, handWith, SEED } from '../testing/index.ts';
import {
  bestFive,
  cardsSeen,
  dealCards,
  DECK,
  describeValue,
  describeWin,
  evaluate,
  playersShowing,
} from './index.ts';

const valueOf = (text) => evaluate(cards(text));

describe('the evaluator', () => {
  const ladder = [
    ['Ah Qd 9c 7s 4h 3d 2c', 'High card, ace'],
    ['6h 6d Ac Ks 4h 3d 2c', 'Pair of sixes'],
    ['Ah Ad 7c 7s 4h 4d 2c', 'Two pair, aces and sevens'],
    ['2h 2d 2c As Kh 9d 7c', 'Three of a kind, twos'],
    ['Ah 2d 3c 4s 5h Kd Kc', 'Straight, five high'],
    ['Ah Kd Qc Js Th 2d 2c', 'Straight, ace high'],
    ['9h 7h 6h 5h 2h 8d Kc', 'Flush, nine high'],
    ['3h 3d 3c 2s 2h 2d Ac', 'Full house, threes over twos'],
    ['2h 2d 2c 2s Ah Ad Ac', 'Four of a kind, twos'],
    ['Ah 2h 3h 4h 5h 6d Kh', 'Straight flush, five high'],
  ];

  test('names and orders each kind of hand', () => {
    const values = ladder.map(([text]) => valueOf(text));
    expect(values.map(describeValue)).toEqual(ladder.map(([, words]) => words));
    expect(values).toEqual(values.toSorted((a, b) => a - b));
  });

  test('orders hands of five, six and seven cards as phe does', async () => {
    // A short deck makes the rare hands common.
    const decks = fc.constantFrom(DECK, DECK.slice(0, 16).concat(DECK.slice(-8)));
    const hand = decks.chain((deck) => fc.shuffledSubarray(deck, { minLength: 5, maxLength: 7 }));
    await fc.assert(
      fc.property(hand, hand, (a, b) => {
        const theirs = Math.sign(phe.evaluateCards(b) - phe.evaluateCards(a));
        return Math.sign(evaluate(a) - evaluate(b)) === theirs;
      }),
      { seed: SEED, numRuns: 10_000 },
    );
  });

  test('says which cards play, and which kicker won', () => {
    expect(bestFive(cards('As Qh Ah Kd 7c 7s 2d'))).toEqual(cards('As Ah Kd 7c 7s'));
    const [winner, loser] = [valueOf('Ah Ad Kc Qs 4h'), valueOf('Ah Ad Kc Js 9h')];
    expect(describeWin(winner, loser)).toBe('Pair of aces, queen kicker');
    expect(describeWin(winner, valueOf('Kh Kd Ac Js 9h'))).toBe('Pair of aces');
  });
});

test('a deal never repeats a card, and each draw is among all that are left', () => {
  const bounds = [];
  const draw = drawing([7, 0, 51, 23]);
  const { holes, board } = dealCards(9, (bound) => bounds.push(bound) && draw(bound));
  expect(new Set([...holes.flat(), ...board]).size).toBe(23);
  expect(bounds).toEqual(Array.from({ length: 23 }, (_, drawn) => 52 - drawn));
});

describe('the showdown', () => {
  const deal = { holes: ['Kh Kd', 'Qh Qd', 'Ah Ad'].map(cards), board: cards('2c 5d 9s Jc 3h') };
  const toRiver = (stacks) => after(handWith(stacks), ...Array(9).fill(CALL));

  test('with no bet on the river, the button’s left shows first and a beaten hand mucks', () => {
    expect(playersShowing(after(toRiver([99, 99, 99]), CALL, CALL, CALL), deal)).toEqual([0, 2]);
  });

  test('the last bettor on the river shows first', () => {
    const hand = after(toRiver([99, 99, 99]), CALL, 10, CALL, CALL);
    expect(playersShowing(hand, deal)).toEqual([1, 2]);
  });

  test('with a player all in, every hand is shown', () => {
    const hand = after(toRiver([99, 99, 20]), CALL, CALL, 10, CALL, CALL);
    expect(playersShowing(hand, deal)).toEqual([2, 0, 1]);
  });

  test('a hand won by folds shows nothing, and deals no more of the board', () => {
    const hand = after(handWith([99, 99, 99]), CALL, CALL, CALL, 10, FOLD, FOLD);
    expect(cardsSeen(hand, deal, 1)).toEqual({
      holes: [null, cards('Qh Qd'), null],
      board: cards('2c 5d 9s'),
    });
  });
});
