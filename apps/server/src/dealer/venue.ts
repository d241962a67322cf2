import type { DealRules, Table } from '@homepoker/holdem';
import type { Sql, Writer } from '../db/database.ts';
import type { Dealing } from './dealing.ts';

export interface Sitter {
  readonly seatId: string;
  /** Null for a bot, and for a player whose account has gone. */
  readonly userId: string | null;
  readonly isBot: boolean;
  /** Folds on their turn, and goes as soon as they are out of the hand. */
  readonly isLeaving: boolean;
}

/** All that a dealer needs to know, wherever it deals. */
export interface Scene {
  readonly table: Table;
  readonly sitters: readonly Sitter[];
  readonly rules: DealRules;
  /** Whether a new hand may start. */
  readonly isOpen: boolean;
  /** With no hand to deal, when time alone will change something: a break ends, or a seat is lost. */
  readonly recheckAt: number | null;
}

/** Where a table is kept and whose chips are on it: a public table, or a private game. */
export interface Venue {
  readonly scene: Scene;
  /** Which of these users may see the table. */
  viewers(sql: Sql, userIds: readonly string[]): Promise<ReadonlySet<string>>;
  /** The venue as the next hand should find it. `isDue` says that `recheckAt` has come. */
  betweenHands(isDue: boolean): Venue;
  /** Writes the table and all that follows from it, and returns the venue afterwards. */
  save(writer: Writer, dealing: Dealing): Promise<Venue>;
}

export function sitterOf({ scene }: Venue, userId: string): Sitter | undefined {
  return scene.sitters.find((sitter) => sitter.userId === userId);
}
