import { LIMITS } from '@homepoker/core';
import { type ClientMessage, clientMessage } from '@homepoker/protocol';
import { authenticate } from '../accounts/sessions.ts';
import type { Topic } from '../db/database.ts';
import { Rail } from '../dealer/rail.ts';
import type { Services } from '../services.ts';
import { Audience, type Spectator } from '../watch/audience.ts';
import { type Connection, Groups, send, type Socket } from './connection.ts';
import { pushGame } from './push.ts';

const MOST_WAITING_MESSAGES = 4 * LIMITS.gamesWatchedPerSocket;

export interface Peer {
  receive(text: string): void;
  closed(): void;
}

function readMessage(text: string): ClientMessage | null {
  try {
    return clientMessage.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Keeps track of who is connected and what they watch, and tells them what changed. */
export class Hub {
  readonly #services: Services;
  readonly #onError: (error: unknown) => void;
  readonly #audience: Audience;
  readonly #rail: Rail;
  readonly #byUser = new Groups();
  readonly #byGame = new Groups();
  readonly #work = new Set<Promise<unknown>>();

  constructor(services: Services, onError: (error: unknown) => void) {
    this.#services = services;
    this.#onError = onError;
    this.#audience = new Audience(services);
    this.#rail = new Rail(services);
    services.database.announcements.on('topic', (topic) => void this.#track(this.#announce(topic)));
  }

  /** A socket's messages are handled in order. The first must be `hello` or `spectate`. */
  connect(socket: Socket): Peer {
    let connection: Connection | null = null;
    let spectator: Spectator | null = null;
    let turn: Promise<unknown> = Promise.resolve();
    let waiting = 0;
    let isOpen = true;
    const inTurn = (step: () => Promise<void> | void): void => {
      waiting += 1;
      turn = this.#track(turn.then(step).finally(() => (waiting -= 1)));
    };

    return {
      receive: (text) => {
        const message = readMessage(text);
        if (!message || waiting > MOST_WAITING_MESSAGES) return socket.close();
        inTurn(async () => {
          if (!isOpen) return;
          if (connection) await this.#handle(connection, message);
          else if (spectator) await this.#audience.handle(spectator, message);
          else if (message.type === 'spectate')
            spectator = await this.#audience.admit(socket, message.code);
          else connection = await this.#greet(socket, message);
        });
      },
      closed: () => {
        isOpen = false;
        inTurn(() => {
          if (connection) this.#forget(connection);
          if (spectator) this.#audience.forget(spectator);
        });
      },
    };
  }

  /** Resolves once nothing is being read or sent. */
  async idle(): Promise<void> {
    while (this.#work.size > 0) await Promise.all(this.#work);
  }

  #track(work: Promise<unknown>): Promise<unknown> {
    const tracked = work.catch(this.#onError).finally(() => this.#work.delete(tracked));
    this.#work.add(tracked);
    return tracked;
  }

  async #greet(socket: Socket, message: ClientMessage): Promise<Connection | null> {
    if (message.type !== 'hello') {
      socket.close();
      return null;
    }
    const caller = await this.#authenticate(socket, message.session);
    if (!caller) return null;
    const connection = {
      socket,
      userId: caller,
      session: message.session,
      watching: new Map<string, number>(),
    };
    this.#byUser.add(caller, connection);
    return connection;
  }

  async #authenticate(socket: Socket, session: string): Promise<string | null> {
    const caller = await authenticate(this.#services, session);
    if (caller) return caller.userId;
    send(socket, { type: 'signedOut' });
    socket.close();
    return null;
  }

  async #stillSignedIn(connection: Connection): Promise<boolean> {
    const userId = await this.#authenticate(connection.socket, connection.session);
    if (!userId) this.#forget(connection);
    return userId !== null;
  }

  /** If the check itself fails, the sign-in may have ended, so the device must greet us afresh. */
  async #checkAgain(connection: Connection): Promise<void> {
    await this.#stillSignedIn(connection).catch((error: unknown) => {
      this.#onError(error);
      this.#forget(connection);
      connection.socket.close();
    });
  }

  async #handle(connection: Connection, message: ClientMessage): Promise<void> {
    const { socket, watching } = connection;
    switch (message.type) {
      case 'hello':
      case 'spectate':
        return socket.close();
      case 'watch':
        watching.set(message.gameId, message.since);
        this.#byGame.add(message.gameId, connection);
        if (watching.size > LIMITS.gamesWatchedPerSocket) return socket.close();
        if (await this.#stillSignedIn(connection))
          await pushGame(this.#services, message.gameId, [connection]);
        return;
      case 'unwatch':
        watching.delete(message.gameId);
        return this.#byGame.remove(message.gameId, connection);
      case 'follow':
        if (await this.#stillSignedIn(connection))
          await this.#rail.follow(connection, message.dealerId);
        return;
      case 'unfollow':
        return this.#rail.unfollow(connection, message.dealerId);
      case 'ping':
        return this.#answerPing(connection);
    }
  }

  /** The versions let a device notice an update that it missed. */
  async #answerPing(connection: Connection): Promise<void> {
    if (!(await this.#stillSignedIn(connection))) return;
    const versions = new Map<string, number>();
    for (const gameId of connection.watching.keys()) {
      // One game that fails must not make the whole connection look dead.
      const version = await pushGame(this.#services, gameId, [connection]).catch(this.#onError);
      if (typeof version === 'number') versions.set(gameId, version);
    }
    await this.#rail.catchUp(connection).catch(this.#onError);
    send(connection.socket, {
      type: 'pong',
      now: this.#services.now(),
      versions: Object.fromEntries(versions),
    });
  }

  async #announce({ kind, id, version }: Topic): Promise<void> {
    if (kind === 'dealer') return this.#rail.push(id);
    if (kind === 'game') {
      const watchers = this.#byGame.of(id);
      if (watchers.length > 0) await pushGame(this.#services, id, watchers, version);
      return this.#audience.push(id);
    }
    for (const connection of this.#byUser.of(id)) {
      if (kind === 'home') send(connection.socket, { type: 'homeChanged' });
      if (kind === 'sessions') await this.#checkAgain(connection);
    }
  }

  #forget(connection: Connection): void {
    this.#byUser.remove(connection.userId, connection);
    for (const gameId of connection.watching.keys()) this.#byGame.remove(gameId, connection);
    connection.watching.clear();
    this.#rail.forget(connection);
  }
}
