import type { Flag } from '../db/schema.ts';

export interface PublicTableRow {
  id: string;
  smallBlind: number;
  bigBlind: number;
  /** The table less its seats, as JSON. */
  handState: string | null;
}

export interface PublicSeatRow {
  tableId: string;
  /** The nickname. */
  id: string;
  /** Null for a bot. */
  userId: string | null;
  position: number;
  stack: number;
  timeouts: number;
  sittingOutSince: number | null;
  leaving: Flag;
}

declare module '../db/schema.ts' {
  interface Schema {
    publicTables: PublicTableRow;
    publicSeats: PublicSeatRow;
    wallets: { userId: string; chips: number; toppedUpAt: number | null };
    /** A row for each hand that a user played, numbered from 1, with all they held after it. */
    publicResults: {
      userId: string;
      hand: number;
      playedAt: number;
      net: number;
      won: Flag;
      chips: number;
    };
  }
}
