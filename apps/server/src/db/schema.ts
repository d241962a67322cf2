import type { ChipKind, Entry, Game, Rsvp, Transfer } from '@homepoker/core';

/** SQLite binds no booleans. */
export type Flag = 0 | 1;

interface InGame {
  gameId: string;
  /** The row's place in its list. */
  position: number;
}

/**
 * Times are epoch milliseconds and amounts are hundredths, both in 64-bit columns. Other features
 * add their tables from their own `schema.ts`, with `declare module`.
 */
export interface Schema {
  users: {
    id: string;
    displayName: string;
    avatarUrl: string | null;
    currency: string;
    paymentHandle: string | null;
    hasProfile: Flag;
    adultConfirmedAt: number;
    createdAt: number;
    /** A deleted account keeps its row, blank, for the seats that it played. */
    deletedAt?: number | null;
  };
  identities: { provider: string; subject: string; userId: string };
  sessions: { tokenHash: string; userId: string; createdAt: number; expiresAt: number };
  deviceLinks: { codeHash: string; userId: string; expiresAt: number };

  tables: { id: string; name: string; hostId: string; inviteCode: string; createdAt: number };
  members: { tableId: string; userId: string; joinedAt: number };
  guests: {
    id: string;
    tableId: string | null;
    name: string;
    /** Who the guest is known to be: they claimed a night, or were seated without being a member. */
    accountId: string | null;
    createdAt: number;
  };

  games: Omit<
    Game,
    'seats' | 'entries' | 'transfers' | 'chipSet' | 'tournament' | 'play' | 'holdem' | 'felt'
  > & {
    version: number;
  };
  chipKinds: InGame & ChipKind;
  gameInvites: { gameId: string; code: string };
  seats: InGame & { id: string; userId: string | null; guestId: string | null; rsvp: Rsvp };
  entries: InGame & Omit<Entry, 'sharerIds'> & { version: number };
  sharers: InGame & { entryId: string; seatId: string };
  transfers: InGame & Omit<Transfer, 'manual'> & { manual: Flag };
  outboxMarks: { gameId: string; outbox: string; seq: number };
  receipts: {
    id: string;
    gameId: string;
    contentHash: string;
    refusalCode: string | null;
    refusalMessage: string | null;
    createdAt: number;
  };
}
