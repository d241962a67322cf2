export const RANKS = ['2', '3', '4', '5', '6', '7', '8', '9', 'T', 'J', 'Q', 'K', 'A'] as const;
export const SUITS = ['c', 'd', 'h', 's'] as const;

export type Rank = (typeof RANKS)[number];
export type Suit = (typeof SUITS)[number];
export type Card = `${Rank}${Suit}`;

/** A card's place in this list is its code: four times its rank, plus its suit. */
export const DECK: readonly Card[] = RANKS.flatMap((rank) =>
  SUITS.map((suit): Card => `${rank}${suit}`),
);

const CODES = new Map<string, number>(DECK.map((card, code) => [card, code]));

export function isCard(text: string): text is Card {
  return CODES.has(text);
}

export function codeOf(card: Card): number {
  return CODES.get(card) as number;
}

export function rankOf(card: Card): Rank {
  return card[0] as Rank;
}

export function suitOf(card: Card): Suit {
  return card[1] as Suit;
}
