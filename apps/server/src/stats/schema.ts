import type { Amount, GameType } from '@homepoker/core';
import type { GameResult } from '@homepoker/core/stats';
import type { Flag } from '../db/schema.ts';

/** The `tableId` of a one-off game in these tables, whose keys cannot be null. */
export const NO_TABLE = 'none';

declare module '../db/schema.ts' {
  interface Schema {
    results: GameResult & { tableId: string; hasAccount: Flag };
    /** Totals of `results`. A row whose games have all been taken back stays, at 0. */
    standings: {
      tableId: string;
      year: string;
      currency: string;
      personId: string;
      games: number;
      wins: number;
      net: Amount;
    };
    rivalries: {
      userId: string;
      tableId: string;
      rivalId: string;
      currency: string;
      type: GameType;
      month: string;
      games: number;
      ahead: number;
      behind: number;
    };
  }
}
