import { type Hand, type PlayedMove, STREETS } from '../betting/hand.ts';
import { type Award, finishingStacks } from '../betting/pots.ts';
import {
  BOARD_SIZES,
  cardsSeen,
  type Deal,
  isShowdown,
  playersShowing,
  showdownOrder,
} from '../cards/deal.ts';
import { type PhhHand, setupToPhh, UNKNOWN_CARD } from './record.ts';

export interface WrittenHand extends PhhHand {
  readonly variant: 'NT';
  readonly finishing_stacks: readonly number[];
}

function moveText({ player, kind, to }: PlayedMove): string {
  if (kind === 'bet' || kind === 'raise') return `p${player + 1} cbr ${to}`;
  return `p${player + 1} ${kind === 'fold' ? 'f' : 'cc'}`;
}

/** A finished hand, with only the cards that this player saw. */
export function writeHand(
  hand: Hand,
  awards: readonly Award[],
  deal: Deal,
  viewer: number,
): WrittenHand {
  const { holes, board } = cardsSeen(hand, deal, viewer);
  const showing = playersShowing(hand, deal);
  const holeText = (player: number): string => holes[player]?.join('') ?? UNKNOWN_CARD.repeat(2);
  const actions = holes.map((_, player) => `d dh p${player + 1} ${holeText(player)}`);

  let dealt = 0;
  for (const street of STREETS) {
    const cards = board.slice(dealt, BOARD_SIZES[street]);
    dealt += cards.length;
    if (cards.length > 0) actions.push(`d db ${cards.join('')}`);
    actions.push(...hand.moves.filter((move) => move.street === street).map(moveText));
    // All-in hands are shown before the rest of the board.
    if (street !== hand.street || !isShowdown(hand)) continue;
    for (const player of showdownOrder(hand)) {
      actions.push(`p${player + 1} sm${showing.includes(player) ? ` ${holeText(player)}` : ''}`);
    }
  }
  const finishing = finishingStacks(hand, awards);
  return { variant: 'NT', ...setupToPhh(hand.setup), actions, finishing_stacks: finishing };
}
