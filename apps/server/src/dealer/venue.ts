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

/** Where a table is kept and whose chips are on it: a public table, or a private game. */
export interface Venue {
  readonly table: Table;
  readonly sitters: readonly Sitter[];
  readonly rules: DealRules;
  /** Whether a new hand may start. */
  readonly isOpen: boolean;
  /** Whether someone here will lose their seat by staying away. */
  readonly hasAbsentees: boolean;
  /** Which of these users may see the table. */
  viewers(sql: Sql, userIds: readonly string[]): Promise<ReadonlySet<string>>;
  /** The venue as the next hand should find it. */
  betweenHands(): Venue;
  /** Writes the table and all that follows from it, and returns the venue afterwards. */
  save(writer: Writer, dealing: Dealing): Promise<Venue>;
}

export function sitterOf({ sitters }: Venue, userId: string): Sitter | undefined {
  return sitters.find((sitter) => sitter.userId === userId);
}
