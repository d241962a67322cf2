import type { Amount } from '../money/amount.ts';

export const TOURNAMENT_LIMITS = {
  levels: 100,
  minutes: 240,
  chips: 1_000_000_000,
  chairsPerTable: 12,
} as const;

/** In whole units of the currency. 0 leaves prizes as they fall. */
export const PAYOUT_STEPS = [0, 1, 5, 10, 100] as const;
export type PayoutStep = (typeof PAYOUT_STEPS)[number];

export interface Blinds {
  readonly small: number;
  readonly big: number;
  readonly ante: number;
}

export interface Level extends Blinds {
  readonly minutes: number;
  /** The break that follows this level, or 0. */
  readonly breakMinutes: number;
}

/** More chips for a player who is still in. The whole price goes to the prize pool. */
export interface TopUp {
  readonly price: Amount;
  readonly chips: number;
}

export interface TournamentSetup {
  /** One percentage for each paid place, first place first. */
  readonly payoutPct: readonly number[];
  readonly payoutStep: PayoutStep;
  /** The part of each buy-in that goes to whoever knocks the player out, or 0. */
  readonly bounty: Amount;
  readonly reentryAllowed: boolean;
  /** No money comes in after this level and its break. Null leaves it open until the prizes. */
  readonly lastEntryLevel: number | null;
  readonly rebuy: TopUp | null;
  readonly addOn: TopUp | null;
  readonly startingStack: number;
  readonly levels: readonly Level[];
}
