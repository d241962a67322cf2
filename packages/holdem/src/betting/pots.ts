import { type Illegal, illegal, itemAt } from '../illegal.ts';
import { contenders, type Hand, total } from './hand.ts';

export interface Pot {
  readonly chips: number;
  /** The players who can win it, from the button's left. */
  readonly players: readonly number[];
}

/** One pot's winners, from the button's left, with what each takes. */
export type Award = readonly { readonly player: number; readonly chips: number }[];

/** The main pot, then each side pot. They are cut only at the totals of players still in. */
export function potsOf(hand: Hand): Pot[] {
  const stakeOf = (player: number): number => itemAt(hand.players, player).staked;
  const inHand = contenders(hand);
  const levels = [...new Set(inHand.map(stakeOf))].sort((a, b) => a - b);
  const upTo = (level: number): number =>
    hand.deadChips + total(hand.players.map(({ staked }) => Math.min(staked, level)));
  return levels.map((level, index) => {
    const below = levels[index - 1];
    const top = index === levels.length - 1 ? Infinity : level;
    return {
      chips: upTo(top) - (below === undefined ? 0 : upTo(below)),
      players: inHand.filter((player) => stakeOf(player) >= level),
    };
  });
}

/** Splits each pot among its winners. Odd chips go one each from the button's left. */
export function awardPots(hand: Hand, winners: readonly (readonly number[])[]): Award[] | Illegal {
  if (hand.toAct !== null) return illegal('The betting is not over.');
  const pots = potsOf(hand);
  if (winners.length !== pots.length || winners.some((named) => named.length === 0)) {
    return illegal('Name a winner for each pot.');
  }
  const awards: Award[] = [];
  for (const [index, { chips, players }] of pots.entries()) {
    const named = itemAt(winners, index);
    const sharers = players.filter((player) => named.includes(player));
    if (sharers.length !== named.length) return illegal('Only a player in a pot can win it.');
    const share = Math.floor(chips / sharers.length);
    const odd = chips % sharers.length;
    awards.push(sharers.map((player, place) => ({ player, chips: share + (place < odd ? 1 : 0) })));
  }
  return awards;
}

/** Each pot's winners, given a strength for every player still in: the higher wins. */
export function strongestOf(hand: Hand, strength: (player: number) => number): number[][] {
  return potsOf(hand).map(({ players }) => {
    if (players.length === 1) return [...players];
    const best = Math.max(...players.map(strength));
    return players.filter((player) => strength(player) === best);
  });
}

export function winningsOf(awards: readonly Award[], player: number): number {
  return total(awards.flat().map((share) => (share.player === player ? share.chips : 0)));
}

export function finishingStacks(hand: Hand, awards: readonly Award[]): number[] {
  return hand.players.map(({ stack }, player) => stack + winningsOf(awards, player));
}
