import * as fc from 'fast-check';
import { addChips, EMPTY_TABLE, isIllegal, optionsOf, play, startHand } from '../index.ts';

export const SEED = 20_270_106;

export const FOLD = { kind: 'fold' };
export const CALL = { kind: 'call' };
export const raiseTo = (to) => ({ kind: 'raise', to });

export const cards = (text) => text.split(' ');

export function legal(outcome) {
  if (isIllegal(outcome)) throw new Error(outcome.message);
  return outcome;
}

/** A hand with blinds of 5 and 10, from the small blind round to the button. */
export function handWith(stacks, setup = {}) {
  const isHeadsUp = stacks.length === 2;
  return startHand({
    stacks,
    blinds: stacks.map((_, player) => (isHeadsUp ? [10, 5] : [5, 10])[player] ?? 0),
    antes: stacks.map(() => 0),
    antesAreDead: false,
    minBet: 10,
    bigBlind: isHeadsUp ? 0 : 1,
    ...setup,
  });
}

/** Each move is made by whoever is to act. A number raises to it. */
export function after(hand, ...moves) {
  return moves.reduce(
    (now, move) => legal(play(now, now.toAct, typeof move === 'number' ? raiseTo(move) : move)),
    hand,
  );
}

/** Seats A, B, C and so on, with these stacks. */
export function tableWith(...stacks) {
  return stacks.reduce(
    (table, stack, index) => legal(addChips(table, 'ABCDEFGHIJ'[index], stack)),
    EMPTY_TABLE,
  );
}

/** A legal move, picked by any whole number. */
export function moveBy(choice, hand) {
  const { raise } = optionsOf(hand);
  const moves = [FOLD, CALL, CALL, CALL];
  if (raise) moves.push(raiseTo(raise.min), raiseTo(choice % 3 ? raise.min : raise.max));
  return moves[Math.floor(choice / 3) % moves.length];
}

/** Stands in for a random generator, going round the given numbers. */
export function drawing(numbers) {
  let next = 0;
  return (bound) => numbers[next++ % numbers.length] % bound;
}

export const someNumbers = fc.array(fc.nat(100_000), { minLength: 40, maxLength: 40 });

export const someStacks = fc.array(
  fc.oneof(fc.integer({ min: 1, max: 25 }), fc.integer({ min: 26, max: 400 })),
  { minLength: 2, maxLength: 9, size: 'max' },
);

export const someStakes = fc.record({
  small: fc.constant(5),
  big: fc.constant(10),
  ante: fc.constantFrom(0, 3, 10),
  bigBlindAnte: fc.boolean(),
});
