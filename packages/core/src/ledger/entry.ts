import type { Tap } from '../game/rule.ts';
import type { Amount } from '../money/amount.ts';

/**
 * What each kind does. Money `in` and `out` makes a player's result; money `aside` changes only
 * what they owe; a tournament's `play` decides its winnings; an `event` is there to be seen, and
 * cannot be undone.
 */
const FLOWS = {
  buyin: 'in',
  rebuy: 'in',
  /** Remembered after the cash-out, so it does not bring the player back to the table. */
  missedRebuy: 'in',
  /** All that a file says was put in. It is 0 for a winner whose file gives only the net. */
  imported: 'in',
  /** Leaves the table. */
  cashout: 'out',
  /** Plays on. */
  partCashout: 'out',
  /** Added to a cash-out to balance the books. The only amount that can be negative. */
  adjustment: 'out',
  reentry: 'in',
  addon: 'in',
  /** Those in one group went out on one hand. */
  bustout: 'play',
  /** The seat's share for knocking out the target. */
  bounty: 'play',
  /** The seat's share of the prizes that were left. */
  deal: 'play',
  boxIn: 'in',
  boxOut: 'out',
  /** The seat handed money to the target. */
  payment: 'aside',
  /** The seat paid for something that the sharers owe. */
  cost: 'aside',
  reopen: 'event',
  /** The seat made the target the host. */
  handOver: 'event',
} as const;

export type EntryKind = keyof typeof FLOWS;
export type Flow = (typeof FLOWS)[EntryKind];
export const ENTRY_KINDS = Object.keys(FLOWS) as [EntryKind, ...EntryKind[]];

export const REBUY_MULTIPLIERS = [1, 2, 4] as const;
export type RebuyMultiplier = (typeof REBUY_MULTIPLIERS)[number];

export interface Entry {
  readonly id: string;
  readonly seatId: string;
  readonly kind: EntryKind;
  readonly amount: Amount;
  readonly multiplier: RebuyMultiplier | null;
  /** The chips that a cash-out was counted in, a top-up bought, or a bust-out began with. */
  readonly chips: number | null;
  /** The cash-out that this one corrects. */
  readonly replacesId: string | null;
  readonly targetSeatId: string | null;
  /** Who shares a cost, in the seat order that the host saw. */
  readonly sharerIds: readonly string[];
  /** What a cost was for. */
  readonly note: string | null;
  /** Entries that share one are undone together. */
  readonly groupId: string | null;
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
    chips: null,
    replacesId: null,
    targetSeatId: null,
    sharerIds: [],
    note: null,
    groupId: null,
    createdBy: tap.userId,
    createdAt: tap.at,
    deviceId: tap.deviceId,
    undoneBy: null,
    undoneAt: null,
    ...details,
  };
}

export function flowOf(entry: Entry): Flow {
  return FLOWS[entry.kind];
}

export function isMoneyIn(entry: Entry): boolean {
  return flowOf(entry) === 'in';
}

export function isCashOut(entry: Entry): boolean {
  return entry.kind === 'cashout' || entry.kind === 'partCashout';
}

export function isUndone(entry: Entry): boolean {
  return entry.undoneAt !== null;
}

export function seatsNamedBy({ seatId, targetSeatId, sharerIds }: Entry): string[] {
  return [seatId, ...(targetSeatId === null ? [] : [targetSeatId]), ...sharerIds];
}

/** The entry, with any that are undone along with it. */
export function groupOf(entries: readonly Entry[], entry: Entry): Entry[] {
  return entry.groupId === null
    ? [entry]
    : entries.filter(({ groupId }) => groupId === entry.groupId);
}
