import type { ServerMessage } from '@homepoker/protocol';

export interface Socket {
  /** Text that goes to many is cheaper to encode once. */
  send(text: string | Buffer): void;
  close(): void;
}

/** A signed-in socket. */
export interface Connection {
  readonly socket: Socket;
  readonly userId: string;
  readonly session: string;
  /** Each game it watches, with the version it holds. */
  readonly watching: Map<string, number>;
}

export function send(socket: Socket, message: ServerMessage): void {
  socket.send(JSON.stringify(message));
}

/** Connections grouped by a key, such as a game or a user. */
export class Groups<Member = Connection> {
  readonly #groups = new Map<string, Set<Member>>();

  add(key: string, connection: Member): void {
    this.#groups.set(key, (this.#groups.get(key) ?? new Set<Member>()).add(connection));
  }

  remove(key: string, connection: Member): void {
    const group = this.#groups.get(key);
    if (group?.delete(connection) && group.size === 0) this.#groups.delete(key);
  }

  of(key: string): Member[] {
    return [...(this.#groups.get(key) ?? [])];
  }
}
