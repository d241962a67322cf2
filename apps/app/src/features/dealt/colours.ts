import type { Suit } from '@homepoker/holdem/cards';

/** The cloth and the cards look the same in both themes. */
export const TABLE_COLOURS = {
  clothCentre: '#1F4534',
  clothEdge: '#153225',
  rail: '#272F2B',
  hollow: '#0000003D',
  onCloth: '#ECEFEA',
  cardFace: '#E9E5DA',
  cardBack: '#7A3B36',
  winning: '#E0A526',
} as const;

export const SUIT_COLOURS: Record<Suit, string> = {
  s: '#16181A',
  h: '#B3261E',
  d: '#1453B8',
  c: '#146C36',
};
