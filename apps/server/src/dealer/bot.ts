import {
  contenders,
  type Hand,
  type Move,
  optionsOf,
  potTotal,
  raiseByPot,
} from '@homepoker/holdem';
import {
  BOARD_SIZES,
  type Card,
  DECK,
  drawFrom,
  evaluate,
  type RandomBelow,
  type SeenCards,
} from '@homepoker/holdem/cards';

const TRIALS = 100;

/** The share of the pot that these cards would take against random hands. */
function equity(
  held: readonly Card[],
  board: readonly Card[],
  opponents: number,
  randomBelow: RandomBelow,
): number {
  const unseen = DECK.filter((card) => !held.includes(card) && !board.includes(card));
  let shares = 0;
  for (let trial = 0; trial < TRIALS; trial += 1) {
    const draw = drawFrom(unseen, randomBelow);
    const full = [...board, ...draw(BOARD_SIZES.river - board.length)];
    const mine = evaluate([...held, ...full]);
    const theirs = Array.from({ length: opponents }, () => evaluate([...draw(2), ...full]));
    if (mine >= Math.max(...theirs)) shares += 1 / (1 + theirs.filter((v) => v === mine).length);
  }
  return shares / TRIALS;
}

/** A plain opponent, given only what a player in its seat would see. */
export function botMove(hand: Hand, seen: SeenCards, randomBelow: RandomBelow): Move {
  const options = optionsOf(hand);
  if (!options) throw new Error('It is nobody’s turn');
  const { player, call, raise } = options;
  const opponents = contenders(hand).length - 1;
  const chance = equity(seen.holes[player] ?? [], seen.board, opponents, randomBelow);
  const fairShare = 1 / (opponents + 1);
  const raises = hand.moves.filter(
    ({ street, kind }) => street === hand.street && kind === 'raise',
  );

  const isStrong = chance > fairShare + 0.15 * (1 + raises.length);
  const bluffs = call === 0 && randomBelow(10) === 0;
  if (raise && (isStrong || bluffs)) {
    return { kind: 'raise', to: raiseByPot(hand, call, raise, (2 + randomBelow(3)) / 4) };
  }
  // A bet shows a better hand than a random one; a mere blind is worth a look.
  const caution = call > hand.setup.minBet ? 1.25 : 0.55;
  return { kind: chance >= (caution * call) / (potTotal(hand) + call) ? 'call' : 'fold' };
}
