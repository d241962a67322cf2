import type { Amount } from '../money/amount.ts';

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
  /** Null while the payment is open. */
  readonly paidAt: number | null;
}

/** What each seat is still to receive (above 0) or pay (below 0), in seat order. */
export type Balances = ReadonlyMap<string, Amount>;
