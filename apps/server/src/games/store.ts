import type { Game } from '@homepoker/core';
import { LRUCache } from 'lru-cache';
import { isSnapshot, type Sql, type Writer } from '../db/database.ts';
import { startingVersion } from '../db/eras.ts';
import { describeStorageFault } from '../db/faults.ts';
import type { Schema } from '../db/schema.ts';
import { readMemberIds } from '../tables/queries.ts';
import { loadGame, loadSeats } from './load.ts';
import { saveGame } from './save.ts';
import type { StoredGame } from './stored-game.ts';
import { lockVersion, readVersion, saveMark } from './versions.ts';

const CACHED_ROWS = 200_000;

export interface OutboxMark {
  readonly outbox: string;
  readonly seq: number;
}

/** Runs in the transaction that saves a game, so its rows are never out of step with the game. */
export type GameFollower = (writer: Writer, before: Game | null, after: Game) => Promise<void>;

function seatedUserIds(game: Game | undefined): string[] {
  return game?.seats.flatMap(({ userId }) => userId ?? []) ?? [];
}

/** Home follows a running game's pot through the game itself; anything else it must read again. */
function changesHome(before: Game | undefined, after: Game): boolean {
  return (
    before?.status !== after.status ||
    before.seats !== after.seats ||
    before.hostId !== after.hostId ||
    after.status === 'closed'
  );
}

const toldTables = new WeakMap<Writer, Set<string | null>>();

/** Once a write, since one may save years of a table's games. */
async function tellMembers(writer: Writer, tableId: string | null): Promise<void> {
  const told = toldTables.get(writer) ?? new Set();
  if (told.has(tableId)) return;
  toldTables.set(writer, told.add(tableId));
  writer.announce('home', await readMemberIds(writer.sql, tableId));
}

/**
 * Reads and writes whole games. A cached game is used only while its version is the one in the
 * database, so whatever changes how a game looks must raise its version.
 */
export class GameStore {
  readonly #cache = new LRUCache<string, StoredGame>({
    maxSize: CACHED_ROWS,
    sizeCalculation: ({ game }) => 1 + game.seats.length + game.entries.length,
  });
  readonly #followers: readonly GameFollower[];
  readonly #onError: (error: unknown) => void;

  constructor(followers: readonly GameFollower[], onError: (error: unknown) => void) {
    this.#onError = onError;
    this.#followers = followers;
  }

  async read(sql: Sql, gameId: string): Promise<StoredGame | null> {
    return this.#current(sql, gameId, await readVersion(sql, { gameId }));
  }

  /** The game, if the cache holds this version of it. */
  cached(gameId: string, version: number): StoredGame | null {
    const cached = this.#cache.get(gameId);
    return cached?.version === version ? cached : null;
  }

  /** For when the database may have gone back in time, as in a failover, and may reuse versions. */
  forgetAll(): void {
    this.#cache.clear();
  }

  /** The rest of a game whose own row is at hand. */
  async complete(sql: Sql, row: Schema['games']): Promise<StoredGame> {
    const cached = this.cached(row.id, row.version);
    if (cached) return cached;
    const stored = await loadGame(sql, row);
    // Inside a write, the rows may yet be rolled back or changed under us.
    if (isSnapshot(sql)) this.#remember(stored);
    return stored;
  }

  /** Games for a list. One that fails is logged and left out, so that it hides no other. */
  async list<Line>(
    sql: Sql,
    rows: readonly Schema['games'][],
    toLine: (stored: StoredGame) => Line,
  ): Promise<Line[]> {
    const lines: Line[] = [];
    for (const row of rows) {
      try {
        lines.push(toLine(await this.complete(sql, row)));
      } catch (cause) {
        if (describeStorageFault(cause)) throw cause;
        this.#onError(new Error(`Game ${row.id} cannot be read`, { cause }));
      }
    }
    return lines;
  }

  /** Holds the game until the transaction ends. */
  async lock({ sql }: Writer, gameId: string): Promise<StoredGame | null> {
    return this.#current(sql, gameId, await lockVersion(sql, { gameId }));
  }

  /** Writes the next version of a locked or new game, and announces it. */
  async save(
    writer: Writer,
    before: StoredGame | null,
    after: Game,
    mark?: OutboxMark,
  ): Promise<StoredGame> {
    if (before?.game === after) return before;
    const { sql } = writer;
    const version = (before?.version ?? (await startingVersion(sql))) + 1;
    await saveGame(sql, before?.game, after, version);
    if (mark) await saveMark(sql, { gameId: after.id, ...mark });

    const stored: StoredGame = {
      version,
      // A command's copy of a name is only for the device's own screen.
      game:
        after.seats === before?.game.seats || after.seats.length === 0
          ? after
          : { ...after, seats: await loadSeats(sql, after.id) },
      entryVersions: after.entries.map((entry, position) =>
        entry === before?.game.entries[position]
          ? (before.entryVersions[position] ?? version)
          : version,
      ),
      applied: { ...before?.applied, ...(mark && { [mark.outbox]: mark.seq }) },
    };
    for (const follow of this.#followers) await follow(writer, before?.game ?? null, stored.game);
    writer.afterCommit(() => this.#remember(stored));
    writer.announce('game', [after.id], version);
    if (changesHome(before?.game, after)) {
      await tellMembers(writer, after.tableId);
      writer.announce('home', [...seatedUserIds(before?.game), ...seatedUserIds(after)]);
    }
    return stored;
  }

  async #current(
    sql: Sql,
    gameId: string,
    [found]: { version: number }[],
  ): Promise<StoredGame | null> {
    if (!found) return null;
    const cached = this.cached(gameId, found.version);
    if (cached) return cached;
    const row = await sql
      .selectFrom('games')
      .selectAll()
      .where('id', '=', gameId)
      .executeTakeFirst();
    return row ? this.complete(sql, row) : null;
  }

  #remember(stored: StoredGame): void {
    const cachedVersion = this.#cache.peek(stored.game.id)?.version ?? 0;
    if (stored.version > cachedVersion) this.#cache.set(stored.game.id, stored);
  }
}
