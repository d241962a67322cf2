/** What a dealer's deadline is for. */
export type Awaited = 'player' | 'bot' | 'nextHand' | 'absentees';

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
  }
}
