// A set of ranks is 13 bits, the deuce lowest. A hand's value packs its category, the ranks that
// make it and its kickers, so that comparing two values compares the hands.
import { type Card, codeOf } from './card.ts';

export const CATEGORIES = [
  'High card',
  'Pair',
  'Two pair',
  'Three of a kind',
  'Straight',
  'Flush',
  'Full house',
  'Four of a kind',
  'Straight flush',
] as const;

export type Category = (typeof CATEGORIES)[number];

const RANK_BITS = 13;
const ALL_RANKS = (1 << RANK_BITS) - 1;

const base = (category: Category): number => CATEGORIES.indexOf(category) << (2 * RANK_BITS);
const PAIR = base('Pair');
const TWO_PAIR = base('Two pair');
const TRIPS = base('Three of a kind');
const STRAIGHT = base('Straight');
const FLUSH = base('Flush');
const FULL_HOUSE = base('Full house');
const QUADS = base('Four of a kind');
const STRAIGHT_FLUSH = base('Straight flush');

const SIZES = new Uint8Array(ALL_RANKS + 1);
for (let ranks = 1; ranks <= ALL_RANKS; ranks += 1) {
  SIZES[ranks] = (SIZES[ranks >> 1] as number) + (ranks & 1);
}

function size(ranks: number): number {
  return SIZES[ranks] as number;
}

function highest(ranks: number, count: number): number {
  let kept = ranks;
  for (let extra = size(ranks) - count; extra > 0; extra -= 1) kept &= kept - 1;
  return kept;
}

/** The top rank of the best straight, or 0. */
function straightTop(ranks: number): number {
  const run = (ranks << 1) | (ranks >> (RANK_BITS - 1)); // The ace also plays below the deuce.
  return highest((run & (run << 1) & (run << 2) & (run << 3) & (run << 4)) >> 1, 1);
}

function made(category: number, ranks: number, others: number, kickers: number): number {
  return category | (ranks << RANK_BITS) | highest(others & ~ranks, kickers);
}

/** The value of the best five among up to seven different card codes. */
export function evaluateCodes(codes: ArrayLike<number>): number {
  // Two suits to a number, 16 bits each.
  let low = 0;
  let high = 0;
  for (let index = 0; index < codes.length; index += 1) {
    const code = codes[index] as number;
    const bit = 1 << ((code >> 2) + ((code & 1) << 4));
    const isHigh = -((code >> 1) & 1);
    low |= bit & ~isHigh;
    high |= bit & isHigh;
  }
  const c = low & ALL_RANKS;
  const d = low >> 16;
  const h = high & ALL_RANKS;
  const s = high >> 16;
  const all = c | d | h | s;

  // Five different ranks among seven cards leave too few for a full house or four of a kind.
  if (size(all) >= 5) {
    const suited = size(c) >= 5 ? c : size(d) >= 5 ? d : size(h) >= 5 ? h : size(s) >= 5 ? s : 0;
    const top = straightTop(suited || all);
    if (top) return (suited ? STRAIGHT_FLUSH : STRAIGHT) | (top << RANK_BITS);
    if (suited) return FLUSH | highest(suited, 5);
  }

  const twice = (c & d) | (h & s) | ((c | d) & (h | s));
  if (!twice) return highest(all, 5);
  const thrice = (c & d & (h | s)) | (h & s & (c | d));
  if (!thrice) {
    return size(twice) === 1
      ? made(PAIR, twice, all, 3)
      : made(TWO_PAIR, highest(twice, 2), all, 1);
  }
  const four = c & d & h & s;
  if (four) return made(QUADS, four, all, 1);
  return size(twice) > 1
    ? made(FULL_HOUSE, highest(thrice, 1), twice, 1)
    : made(TRIPS, thrice, all, 2);
}

export function evaluate(cards: readonly Card[]): number {
  return evaluateCodes(cards.map(codeOf));
}

export function categoryOf(value: number): Category {
  return CATEGORIES[value >> (2 * RANK_BITS)] as Category;
}

/** The ranks that make the hand and then its kickers, as indexes of RANKS, highest first. */
export function ranksOf(value: number): number[] {
  const ranks = [];
  for (let bit = 2 * RANK_BITS - 1; bit >= 0; bit -= 1) {
    if (value & (1 << bit)) ranks.push(bit % RANK_BITS);
  }
  return ranks;
}
