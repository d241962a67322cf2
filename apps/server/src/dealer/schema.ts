import type { Flag } from '../db/schema.ts';

/** What a dealer's deadline is for. */
export type Awaited = 'player' | 'bot' | 'nextHand' | 'recheck';

/** One for each public table and each dealt game, under the same id. */
export interface DealerRow {
  id: string;
  version: number;
  /** The secret cards, as JSON. */
  deals: string | null;
  awaits: Awaited | null;
  dueAt: number | null;
}

declare module '../db/schema.ts' {
  interface Schema {
    dealers: DealerRow;
    /** A chips or dealt game's set-up, and its `Felt` as JSON once it has started. */
    felts: {
      gameId: string;
      small: number | null;
      big: number | null;
      ante: number | null;
      ownPhones: Flag;
      state: string | null;
    };
    /** A dealt game's finished hands, as JSON with every card. */
    dealtHands: { gameId: string; handNo: number; endedAt: number; record: string };
  }
}
