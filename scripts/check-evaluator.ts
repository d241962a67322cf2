// Evaluates all 133,784,560 seven-card hands, and compares the counts with the known ones.
import { deepStrictEqual } from 'node:assert/strict';
import { CATEGORIES, categoryOf, DECK, evaluateCodes } from '@homepoker/holdem/cards';

const KNOWN_COUNTS = [
  23_294_460, 58_627_800, 31_433_400, 6_461_620, 6_180_020, 4_047_644, 3_473_184, 224_848, 41_584,
];
const KNOWN_DISTINCT_VALUES = 4_824;

const handsByValue = new Map<number, { hands: number }>();
const codes = new Uint8Array(7);

function choose(place: number, from: number): void {
  for (let code = from; code < DECK.length; code += 1) {
    codes[place] = code;
    if (place < codes.length - 1) {
      choose(place + 1, code + 1);
      continue;
    }
    const value = evaluateCodes(codes);
    const tally = handsByValue.get(value);
    if (tally) tally.hands += 1;
    else handsByValue.set(value, { hands: 1 });
  }
}

choose(0, 0);
const counts = CATEGORIES.map((category) =>
  [...handsByValue].reduce(
    (sum, [value, { hands }]) => sum + (categoryOf(value) === category ? hands : 0),
    0,
  ),
);
console.table(Object.fromEntries(CATEGORIES.map((category, index) => [category, counts[index]])));
console.log(`${handsByValue.size} distinct values`);
deepStrictEqual([counts, handsByValue.size], [KNOWN_COUNTS, KNOWN_DISTINCT_VALUES]);
