export const FEWEST_PLAYERS = 2;
export const MOST_PLAYERS = 9;

export const STREETS = ['preflop', 'flop', 'turn', 'river'] as const;
export const MOVE_KINDS = ['fold', 'check', 'call', 'bet', 'raise'] as const;

export type Street = (typeof STREETS)[number];

/** Players are listed from the button's left, so the last has the button. Amounts are chips. */
export interface HandSetup {
  readonly stacks: readonly number[];
  readonly blinds: readonly number[];
  readonly antes: readonly number[];
  /** Dead antes go whole to the main pot, as a big-blind ante does. Others form side pots. */
  readonly antesAreDead: boolean;
  readonly minBet: number;
  /** The player who posts the big blind, or the last straddle. Betting opens on their left. */
  readonly bigBlind: number;
}

/** `call` checks when there is nothing to call, and `raise` bets when there is no bet. */
export type Move =
  | { readonly kind: 'fold' }
  | { readonly kind: 'call' }
  | { readonly kind: 'raise'; readonly to: number };

export interface PlayedMove {
  readonly player: number;
  readonly street: Street;
  readonly kind: (typeof MOVE_KINDS)[number];
  /** The player's whole bet on this street, after the move. */
  readonly to: number;
  readonly allIn: boolean;
}

export interface HandPlayer {
  readonly stack: number;
  /** On this street. */
  readonly bet: number;
  /** In the whole hand, this street included and dead antes left out. */
  readonly staked: number;
  readonly folded: boolean;
  /** The price when the player last acted on this street. */
  readonly actedAt: number | null;
}

/** The betting of one hand. It knows no cards, so everyone may see all of it. */
export interface Hand {
  readonly setup: HandSetup;
  readonly players: readonly HandPlayer[];
  readonly moves: readonly PlayedMove[];
  /** Once betting is over, the street that it ended on. */
  readonly street: Street;
  /** Null once betting is over. */
  readonly toAct: number | null;
  /** The bet to match on this street. */
  readonly price: number;
  /** The size of the last full bet or raise. */
  readonly fullRaise: number;
  readonly deadChips: number;
}

export function total(chips: readonly number[]): number {
  return chips.reduce((sum, each) => sum + each, 0);
}

/** The players who have not folded. */
export function contenders(hand: Hand): number[] {
  return hand.players.flatMap((player, index) => (player.folded ? [] : index));
}

/** Everything in the middle, this street's bets included. */
export function potTotal(hand: Hand): number {
  return hand.deadChips + total(hand.players.map((player) => player.staked));
}

/** Every player once, clockwise, starting from `first`. */
export function clockwiseFrom(hand: Hand, first: number): number[] {
  return hand.players.map((_, step) => (first + step) % hand.players.length);
}
