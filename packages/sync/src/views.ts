import { type Game, UNFINISHED } from '@homepoker/core';
import type { GameUpdate } from '@homepoker/protocol';
import type { Ports } from './ports.ts';
import { type InTurn, takingTurns } from './turns.ts';

const FINISHED_GAMES_KEPT = 20;

/** A game as the server last confirmed it. */
export interface GameView {
  readonly game: Game;
  readonly version: number;
  readonly applied: Readonly<Record<string, number>>;
  /** By the device's own clock. */
  readonly receivedAt: number;
}

export function mergeEntries(held: Game['entries'], changed: Game['entries']): Game['entries'] {
  if (changed.length === 0) return held;
  const byId = new Map(held.map((entry) => [entry.id, entry]));
  for (const entry of changed) byId.set(entry.id, entry);
  return [...byId.values()];
}

/** The confirmed games that this device holds. The highest version wins, here and in storage. */
export class Views {
  readonly #ports: Ports;
  readonly #prefix: string;
  readonly #views = new Map<string, GameView>();
  readonly #savedVersions = new Map<string, number>();
  readonly #saveTurns = new Map<string, InTurn>();

  constructor(ports: Ports, userId: string) {
    this.#ports = ports;
    this.#prefix = `${userId}/game/`;
  }

  get(gameId: string): GameView | undefined {
    return this.#views.get(gameId);
  }

  versionOf(gameId: string): number {
    return this.#views.get(gameId)?.version ?? 0;
  }

  gameIds(): string[] {
    return [...this.#views.keys()];
  }

  async load(gamesInUse: ReadonlySet<string>): Promise<void> {
    await Promise.all((await this.#ports.storage.keys()).map((key) => this.reload(key)));
    const spare = [...this.#views.values()]
      .filter(({ game }) => !UNFINISHED.includes(game.status) && !gamesInUse.has(game.id))
      .sort((a, b) => b.receivedAt - a.receivedAt)
      .slice(FINISHED_GAMES_KEPT);
    await Promise.all(spare.map(({ game }) => this.forget(game.id)));
  }

  async reload(key: string): Promise<void> {
    if (!key.startsWith(this.#prefix)) return;
    const view = await this.#ports.storage.get<GameView>(key);
    if (!view || view.version <= this.versionOf(view.game.id)) return;
    this.#views.set(view.game.id, view);
    this.#savedVersions.set(view.game.id, view.version);
  }

  /** False if the update builds on a version that this device does not have. */
  accept({ since, version, applied, game }: GameUpdate): boolean {
    const held = this.#views.get(game.id);
    if (version <= (held?.version ?? 0)) return true;
    if (since > (held?.version ?? 0)) return false;
    const entries =
      held && since > 0 ? mergeEntries(held.game.entries, game.entries) : game.entries;
    this.#views.set(game.id, {
      game: { ...game, entries },
      version,
      applied,
      receivedAt: this.#ports.time.now(),
    });
    return true;
  }

  /** A game's saves take turns, so that a push, its reply and any burst behind them are written once. */
  save(gameId: string): Promise<void> {
    const inTurn = this.#saveTurns.get(gameId) ?? takingTurns();
    this.#saveTurns.set(gameId, inTurn);
    return inTurn(() => this.#write(gameId));
  }

  async forget(gameId: string): Promise<void> {
    if (!this.#views.delete(gameId)) return;
    this.#savedVersions.delete(gameId);
    await this.#ports.storage.remove(this.#prefix + gameId);
  }

  async #write(gameId: string): Promise<void> {
    const view = this.#views.get(gameId);
    if (!view || view.version === this.#savedVersions.get(gameId)) return;
    await this.#ports.storage.update<GameView>(this.#prefix + gameId, (stored) =>
      stored && stored.version > view.version ? stored : view,
    );
    this.#savedVersions.set(gameId, view.version);
  }
}
