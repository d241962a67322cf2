import { clockwiseFrom, contenders, type Hand, type Street } from '../betting/hand.ts';
import { strongestOf } from '../betting/pots.ts';
import { itemAt } from '../illegal.ts';
import { type Card, DECK } from './card.ts';
import { evaluate } from './evaluate.ts';

/** Every card of one hand. Only the dealer may hold this; players get `cardsSeen`. */
export interface Deal {
  readonly holes: readonly (readonly Card[])[];
  readonly board: readonly Card[];
}

export interface SeenCards {
  /** By player: null where the viewer may not see them. */
  readonly holes: readonly (readonly Card[] | null)[];
  readonly board: readonly Card[];
}

export const BOARD_SIZES: Record<Street, number> = { preflop: 0, flop: 3, turn: 4, river: 5 };

/** Gives a whole number from 0 to `bound` − 1, each as likely as the next. */
export type RandomBelow = (bound: number) => number;

/** Draws from these cards, never the same one twice. */
export function drawFrom(
  cards: readonly Card[],
  randomBelow: RandomBelow,
): (count: number) => Card[] {
  const left = [...cards];
  return (count) =>
    Array.from({ length: count }).flatMap(() => left.splice(randomBelow(left.length), 1));
}

export function dealCards(players: number, randomBelow: RandomBelow): Deal {
  const draw = drawFrom(DECK, randomBelow);
  return { holes: Array.from({ length: players }, () => draw(2)), board: draw(BOARD_SIZES.river) };
}

export function isShowdown(hand: Hand): boolean {
  return hand.toAct === null && contenders(hand).length > 1;
}

/** How many board cards are face up. */
export function boardSize(hand: Hand): number {
  return BOARD_SIZES[isShowdown(hand) ? 'river' : hand.street];
}

function strengthOf({ holes, board }: Deal, player: number): number {
  return evaluate([...itemAt(holes, player), ...board]);
}

export function winnersOf(hand: Hand, deal: Deal): number[][] {
  return strongestOf(hand, (player) => strengthOf(deal, player));
}

/** The last to bet or raise on the final street goes first; failing that, the button's left. */
export function showdownOrder(hand: Hand): number[] {
  const bettors = hand.moves.filter(
    ({ street, kind }) => street === hand.street && (kind === 'bet' || kind === 'raise'),
  );
  const inHand = contenders(hand);
  return clockwiseFrom(hand, bettors.at(-1)?.player ?? 0).filter((each) => inHand.includes(each));
}

/** With anyone all in, everybody shows. Otherwise a hand that is already beaten is mucked. */
export function playersShowing(hand: Hand, deal: Deal): number[] {
  if (!isShowdown(hand)) return [];
  const order = showdownOrder(hand);
  if (order.some((player) => itemAt(hand.players, player).stack === 0)) return order;
  const strengths = order.map((player) => strengthOf(deal, player));
  return order.filter(
    (_, place) => itemAt(strengths, place) >= Math.max(...strengths.slice(0, place)),
  );
}

/** The one place that decides which cards a player, or an onlooker (null), may see. */
export function cardsSeen(hand: Hand, deal: Deal, viewer: number | null): SeenCards {
  const showing = playersShowing(hand, deal);
  return {
    holes: deal.holes.map((cards, player) =>
      player === viewer || showing.includes(player) ? cards : null,
    ),
    board: deal.board.slice(0, boardSize(hand)),
  };
}
