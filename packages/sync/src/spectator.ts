import type { Game } from '@homepoker/core';
import type { GameUpdate, ServerMessage } from '@homepoker/protocol';
import { Live } from './live.ts';
import type { Ports } from './ports.ts';
import { ServerClock } from './server-clock.ts';
import { mergeEntries } from './views.ts';

export interface WatchedState {
  /** Null until it first arrives, and once the link is off. */
  readonly game: Game | null;
  readonly connection: 'connecting' | 'online' | 'offline' | 'linkOff';
}

/** Follows one game through its watch link. It needs no sign-in, and stores none of the game. */
export class Spectator {
  readonly clock: ServerClock;
  readonly #code: string;
  readonly #live: Live;
  readonly #listeners = new Set<() => void>();
  #state: WatchedState = { game: null, connection: 'connecting' };

  constructor(ports: Ports, code: string) {
    this.clock = new ServerClock(ports);
    this.#code = code;
    this.#live = new Live(
      ports,
      {
        opened: () => undefined,
        reconnected: () => this.#set({ connection: 'online' }),
        lost: () => this.#set({ connection: 'offline' }),
        message: (message) => this.#take(message),
        clockMeasured: (aheadMs) => void this.clock.correct(aheadMs).catch(() => undefined),
      },
      (secret) => ({ type: 'spectate', code: secret }),
    );
  }

  /** The same object until something changes. */
  readonly state = (): WatchedState => this.#state;

  /** The socket is open while anyone listens. */
  readonly subscribe = (listener: () => void): (() => void) => {
    if (this.#listeners.add(listener).size === 1) this.#live.setSession(this.#code);
    return () => {
      this.#listeners.delete(listener);
      if (this.#listeners.size === 0) this.#live.setSession(null);
    };
  };

  networkChanged(mayBeOnline: boolean): void {
    if (mayBeOnline) this.#live.check();
    else this.#live.drop();
  }

  #take(message: ServerMessage): void {
    if (message.type === 'game') this.#receive(message.update);
    if (message.type === 'linkOff') {
      this.#live.setSession(null);
      this.#set({ game: null, connection: 'linkOff' });
    }
  }

  /** Each new socket starts with the whole game, so an update never leaves a gap. */
  #receive({ since, game }: GameUpdate): void {
    const held = since > 0 ? (this.#state.game?.entries ?? []) : [];
    this.#set({ game: { ...game, entries: mergeEntries(held, game.entries) } });
  }

  #set(changes: Partial<WatchedState>): void {
    this.#state = { ...this.#state, ...changes };
    for (const listener of this.#listeners) listener();
  }
}
