import { type Amount, sum } from '@homepoker/core/figures';

export interface LedgerPlayer {
  readonly name: string;
  /** Other nicknames that were taken for the same person. */
  readonly aliases: readonly string[];
  /** Null where the file gives only the net. */
  readonly moneyIn: Amount | null;
  readonly net: Amount;
}

export interface LedgerGame {
  /** `YYYY-MM-DD`, or null where the file has none. */
  readonly date: string | null;
  /** Epoch milliseconds, where the file gives the moment. */
  readonly startedAt: number | null;
  readonly name: string | null;
  /** The game's id in the app that exported it. */
  readonly sourceId: string | null;
  /** An ISO code, where the file leaves no doubt. */
  readonly currency: string | null;
  /** Where the game starts in its sheet. */
  readonly row: number;
  /** In order of first appearance. */
  readonly players: readonly LedgerPlayer[];
}

export interface Ledger {
  /** In date order, with undated games last. */
  readonly games: readonly LedgerGame[];
  /** What was left out or rounded, for the host to see. */
  readonly notes: readonly string[];
}

export const COLUMN_ROLES = ['date', 'name', 'in', 'out', 'net'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];
/** A heading or a column letter for each role. `in` and `out` may add several with `+`. */
export type ColumnChoice = { readonly [Role in ColumnRole]?: string };

/** What a file cannot tell by itself. */
export interface Answers {
  readonly units?: 'cents' | 'whole';
  readonly dates?: 'dmy' | 'mdy';
  readonly year?: number;
  readonly decimal?: 'point' | 'comma';
  readonly rebuys?: 'amounts' | 'counts' | 'included';
  readonly columns?: ColumnChoice;
  readonly sheets?: readonly string[];
  /** Makes a person of each PokerNow id and nickname, instead of joining those that share one. */
  readonly keepApart?: boolean;
  /** The clock that dates a PokerNow game. UTC unless given. */
  readonly clock?: 'utc' | 'local';
}

/** The sum of the nets: above 0 when more was cashed out than bought in. */
export function discrepancyOf({ players }: Pick<LedgerGame, 'players'>): Amount {
  return sum(players.map(({ net }) => net));
}

/** Undated games come last. */
export function byDate({ date: a }: LedgerGame, { date: b }: LedgerGame): number {
  if (a === b) return 0;
  return b === null || (a !== null && a < b) ? -1 : 1;
}
