import { itemAt } from '../illegal.ts';
import { type Card, rankOf, RANKS, type Suit, suitOf } from './card.ts';
import { categoryOf, evaluate, ranksOf } from './evaluate.ts';

const RANK_NAMES = 'two three four five six seven eight nine ten jack queen king ace'.split(' ');
const SUIT_NAMES: Record<Suit, string> = { c: 'clubs', d: 'diamonds', h: 'hearts', s: 'spades' };

const one = (rank: number): string => itemAt(RANK_NAMES, rank);
const several = (rank: number): string => (one(rank) === 'six' ? 'sixes' : `${one(rank)}s`);

export function cardName(card: Card): string {
  return `${one(RANKS.indexOf(rankOf(card)))} of ${SUIT_NAMES[suitOf(card)]}`;
}

/** "Two pair, aces and sevens". */
export function describeValue(value: number): string {
  const category = categoryOf(value);
  const [first = 0, second = 0] = ranksOf(value);
  switch (category) {
    case 'High card':
      return `High card, ${one(first)}`;
    case 'Pair':
      return `Pair of ${several(first)}`;
    case 'Two pair':
      return `Two pair, ${several(first)} and ${several(second)}`;
    case 'Three of a kind':
    case 'Four of a kind':
      return `${category}, ${several(first)}`;
    case 'Full house':
      return `Full house, ${several(first)} over ${several(second)}`;
    case 'Straight':
    case 'Flush':
    case 'Straight flush':
      return `${category}, ${one(first)} high`;
  }
}

/** Also names the card that decided it, when the beaten hand would be described alike. */
export function describeWin(value: number, beaten: number | null): string {
  const words = describeValue(value);
  if (beaten === null || describeValue(beaten) !== words) return words;
  const theirs = ranksOf(beaten);
  const kicker = ranksOf(value).find((rank, place) => rank !== theirs[place]);
  return kicker === undefined ? words : `${words}, ${one(kicker)} kicker`;
}

/** The five cards that play. Between equals, the earlier cards are left out. */
export function bestFive(cards: readonly Card[]): Card[] {
  const value = evaluate(cards);
  return cards.reduce(
    (kept, card) => {
      const without = kept.filter((other) => other !== card);
      return kept.length > 5 && evaluate(without) === value ? without : kept;
    },
    [...cards],
  );
}
