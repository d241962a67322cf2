export const TURN_MS = 30_000;

/** What a new user starts with, and what a top-up gives. */
export const PLAY_CHIPS = 10_000;

/** A buy-in, unless the host of a private game chooses otherwise. */
export const BIG_BLINDS_PER_BUY_IN = 100;

/** A public table's id is its number, which is shorter than any game's id. */
export function isPublicTableId(id: string): boolean {
  return /^\d{1,7}$/.test(id);
}

export const PRACTICE_TABLE_ID = '1';

/** What a table's first chips or dealt cash game starts from. */
export const USUAL_BLINDS = { small: 10, big: 20, ante: 0 } as const;
