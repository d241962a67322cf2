import type { Amount, Chair, Clock, Level, PayoutStep } from '@homepoker/core';
import type { Generated } from 'kysely';
import type { Flag } from '../db/schema.ts';

declare module '../db/schema.ts' {
  interface Schema {
    tournaments: {
      gameId: string;
      payoutStep: PayoutStep;
      bounty: Amount;
      reentryAllowed: Flag;
      lastEntryLevel: number | null;
      rebuyPrice: Amount | null;
      rebuyChips: number | null;
      addOnPrice: Amount | null;
      addOnChips: number | null;
      startingStack: number;
    };
    payouts: { gameId: string; place: number; basisPoints: number };
    levels: Level & { gameId: string; level: number };
    tournamentPlay: Omit<Clock, 'onBreak'> & {
      gameId: string;
      onBreak: Flag;
      entryClosed: Flag;
      chairsPerTable: number | null;
      /** The highest level that players have been told of. */
      announcedLevel: Generated<number>;
    };
    chairs: Chair & { gameId: string; position: number };
  }
}
