import { LIMITS } from '@homepoker/core';
import type { Live } from './live.ts';
import type { Outbox } from './outbox.ts';
import type { Cancel } from './ports.ts';
import type { Views } from './views.ts';

/** Keeps the server told of the games that screens are showing. */
export class Watches {
  readonly #live: Live;
  readonly #outbox: Outbox;
  readonly #views: Views;
  readonly #wanted = new Set<{ gameId: string }>();
  readonly #told = new Set<string>();

  constructor(live: Live, outbox: Outbox, views: Views) {
    this.#live = live;
    this.#outbox = outbox;
    this.#views = views;
  }

  add(gameId: string): Cancel {
    const want = { gameId };
    this.#wanted.add(want);
    this.tellServer();
    return () => {
      this.#wanted.delete(want);
      this.tellServer();
    };
  }

  tellServer(): void {
    const newestFirst = new Set([...this.#wanted].map(({ gameId }) => gameId).reverse());
    const wanted = [...newestFirst]
      .filter((id) => !this.#isUnborn(id))
      .slice(0, LIMITS.gamesWatchedPerSocket);
    for (const gameId of this.#told) {
      if (wanted.includes(gameId)) continue;
      this.#told.delete(gameId);
      this.#live.send({ type: 'unwatch', gameId });
    }
    for (const gameId of wanted) {
      if (this.#told.has(gameId)) continue;
      const since = this.#views.versionOf(gameId);
      if (this.#live.send({ type: 'watch', gameId, since })) this.#told.add(gameId);
    }
  }

  /** Asks again from the version held: for one game, or for all on a new socket. */
  renew(gameId?: string): void {
    if (gameId === undefined) this.#told.clear();
    else if (!this.#told.delete(gameId)) return;
    this.tellServer();
  }

  /** The server would say that a game still in the outbox does not exist. */
  #isUnborn(gameId: string): boolean {
    return (
      !this.#views.get(gameId) &&
      this.#outbox.commands.some(
        (command) => command.gameId === gameId && command.action.type === 'createGame',
      )
    );
  }
}
