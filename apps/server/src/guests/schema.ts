/** Kept apart from seats, which every member receives. */
export interface GuestCodeRow {
  code: string;
  /** Null once the code is used. The row stays, so that a second try is told so. */
  guestId: string | null;
  /** Null when it covers all the guest's nights. */
  gameId: string | null;
  claimedBy: string | null;
}

declare module '../db/schema.ts' {
  interface Schema {
    guestCodes: GuestCodeRow;
  }
}
