import { itemAt } from '../illegal.ts';
import { type Hand, type HandPlayer, potTotal } from './hand.ts';

export interface RaiseRange {
  readonly min: number;
  readonly max: number;
}

export interface Options {
  readonly player: number;
  /** The chips that a call adds: 0 for a check. */
  readonly call: number;
  /** The totals that the player may bet or raise to. */
  readonly raise: RaiseRange | null;
}

function opponents(hand: Hand, index: number): HandPlayer[] {
  return hand.players.filter((player, other) => other !== index && !player.folded);
}

/** A short big blind leaves the price at a full one, unless nobody else could ever pay it. */
function callCost(hand: Hand, index: number): number {
  const { stack, bet } = itemAt(hand.players, index);
  const others = opponents(hand, index);
  const price = others.some((other) => other.stack > 0)
    ? hand.price
    : Math.max(bet, ...others.map((other) => other.bet));
  return Math.min(stack, price - bet);
}

export function hasDecision(hand: Hand, index: number): boolean {
  const { folded, stack, actedAt } = itemAt(hand.players, index);
  if (folded || stack === 0) return false;
  if (callCost(hand, index) > 0) return true;
  return actedAt === null && opponents(hand, index).some((other) => other.stack > 0);
}

/** Why the player may not bet or raise, if they may not. */
export function raiseBar(hand: Hand, index: number): string | null {
  const { stack, bet, actedAt } = itemAt(hand.players, index);
  if (stack + bet <= hand.price) return 'There are too few chips to raise.';
  if (!opponents(hand, index).some((other) => other.stack + other.bet > hand.price)) {
    return 'Nobody has the chips to call a raise.';
  }
  if (actedAt !== null && hand.price - actedAt < hand.fullRaise) {
    return 'An all-in for less than a full raise does not reopen the betting.';
  }
  return null;
}

/** What the player to act may do. Null once betting is over. */
export function optionsOf(hand: Hand): Options | null {
  const player = hand.toAct;
  if (player === null) return null;
  const { stack, bet } = itemAt(hand.players, player);
  const max = stack + bet;
  const min = Math.min(max, hand.price + hand.fullRaise);
  return {
    player,
    call: callCost(hand, player),
    raise: raiseBar(hand, player) ? null : { min, max },
  };
}

/** The legal raise nearest to a call followed by this share of the pot. */
export function raiseByPot(hand: Hand, call: number, range: RaiseRange, share: number): number {
  const wanted = hand.price + Math.round((potTotal(hand) + call) * share);
  return Math.min(range.max, Math.max(range.min, wanted));
}
