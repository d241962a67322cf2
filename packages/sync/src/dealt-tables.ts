import type { DealtView } from '@homepoker/protocol';
import type { Live } from './live.ts';
import type { Cancel } from './ports.ts';

/** `gone` is a table that does not exist, or is not this user's to see. */
export type DealtTable = DealtView | 'gone';

/** The dealt tables that screens are showing. They need a connection, so nothing is stored. */
export class DealtTables {
  readonly #live: Live;
  readonly #listeners = new Map<string, Set<() => void>>();
  readonly #tables = new Map<string, DealtTable>();

  constructor(live: Live) {
    this.#live = live;
  }

  get(dealerId: string): DealtTable | undefined {
    return this.#tables.get(dealerId);
  }

  follow(dealerId: string, listener: () => void): Cancel {
    const listeners = this.#listeners.get(dealerId) ?? new Set();
    if (listeners.size === 0) this.#live.send({ type: 'follow', dealerId });
    this.#listeners.set(dealerId, listeners.add(listener));
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      this.#listeners.delete(dealerId);
      this.#tables.delete(dealerId);
      this.#live.send({ type: 'unfollow', dealerId });
    };
  }

  /** Asks again, on a new socket. */
  renew(): void {
    for (const dealerId of this.#listeners.keys()) this.#live.send({ type: 'follow', dealerId });
  }

  /** Takes in a view, whichever way it came. The highest version wins. */
  receive(view: DealtView): void {
    const held = this.#tables.get(view.shared.id);
    if (typeof held !== 'object' || held.shared.version < view.shared.version) {
      this.#set(view.shared.id, view);
    }
  }

  lose(dealerId: string): void {
    this.#set(dealerId, 'gone');
  }

  #set(dealerId: string, table: DealtTable): void {
    const listeners = this.#listeners.get(dealerId);
    if (!listeners) return;
    this.#tables.set(dealerId, table);
    for (const listener of listeners) listener();
  }
}
