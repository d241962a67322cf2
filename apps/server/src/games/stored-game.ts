import type { Game } from '@homepoker/core';
import type { GameUpdate } from '@homepoker/protocol';
import { inSameEra } from '../db/eras.ts';

export interface StoredGame {
  readonly game: Game;
  readonly version: number;
  /** The version at which each entry was last written, by position. */
  readonly entryVersions: readonly number[];
  /** The last command included from each outbox. */
  readonly applied: Readonly<Record<string, number>>;
}

/** The whole game, less the entries that a holder of version `held` already has. */
export function updateSince(
  { game, version, entryVersions, applied }: StoredGame,
  held: number,
): GameUpdate {
  const since = inSameEra(held, version) ? held : 0;
  const entries = game.entries.filter(
    (_, position) => (entryVersions[position] ?? version) > since,
  );
  return { since, version, applied, game: { ...game, entries } };
}
