import { type Amount, minus } from '../money/amount.ts';

export interface Payment {
  readonly fromSeatId: string;
  readonly toSeatId: string;
  readonly amount: Amount;
}

/** A payment that is on record. */
export interface Transfer extends Payment {
  readonly id: string;
  /** Set by the host, not proposed. */
  readonly manual: boolean;
  readonly paidSoFar: Amount;
  /** Null until all of it is paid. */
  readonly paidAt: number | null;
}

/** What each seat is still to receive (above 0) or pay (below 0), in seat order. */
export type Balances = ReadonlyMap<string, Amount>;

export const PLANS = ['standard', 'fewest', 'banker'] as const;
export type Plan = (typeof PLANS)[number];

export interface PlanSetup {
  readonly plan: Plan;
  /** The host stands in when this is null, or names someone who is not there. */
  readonly bankerSeatId: string | null;
}

export function leftToPay({ amount, paidSoFar }: Pick<Transfer, 'amount' | 'paidSoFar'>): Amount {
  return minus(amount, paidSoFar);
}
