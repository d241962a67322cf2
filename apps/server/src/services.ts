import type { Database } from './db/database.ts';
import type { GameStore } from './games/store.ts';
import type { Settings } from './settings.ts';

/** What the features share. Tests pass their own clock. */
export interface Services {
  readonly settings: Settings;
  readonly database: Database;
  readonly games: GameStore;
  readonly now: () => number;
  /** For a failure that the work carries on past. */
  readonly logError: (error: unknown) => void;
  /** Where other people reach this server, if that is known. */
  readonly linkOrigin: () => string | null;
}
