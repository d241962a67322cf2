import type { Tap } from '../game/rule.ts';
import type { Amount } from '../money/amount.ts';

/** A `cashout` leaves the table; after a `partCashout` the player plays on. */
export const ENTRY_KINDS = ['buyin', 'rebuy', 'cashout', 'partCashout'] as const;
export const REBUY_MULTIPLIERS = [1, 2, 4] as const;

export type EntryKind = (typeof ENTRY_KINDS)[number];
export type RebuyMultiplier = (typeof REBUY_MULTIPLIERS)[number];

export interface Entry {
  readonly id: string;
  readonly seatId: string;
  readonly kind: EntryKind;
  readonly amount: Amount;
  readonly multiplier: RebuyMultiplier | null;
  /** The cash-out that this one corrects. */
  readonly replacesId: string | null;
  readonly createdBy: string;
  readonly createdAt: number;
  readonly deviceId: string;
  readonly undoneBy: string | null;
  readonly undoneAt: number | null;
}

export type EntryDetails = Pick<Entry, 'seatId' | 'kind' | 'amount'> & Partial<Entry>;

export function newEntry(tap: Tap, details: EntryDetails): Entry {
  return {
    id: tap.id,
    multiplier: null,
    replacesId: null,
    createdBy: tap.userId,
    createdAt: tap.at,
    deviceId: tap.deviceId,
    undoneBy: null,
    undoneAt: null,
    ...details,
  };
}

export function isMoneyIn(entry: Entry): boolean {
  return entry.kind === 'buyin' || entry.kind === 'rebuy';
}

export function isUndone(entry: Entry): boolean {
  return entry.undoneAt !== null;
}
