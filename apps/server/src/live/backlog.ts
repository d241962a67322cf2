import type { WebSocket } from 'ws';

export interface BacklogLimits {
  readonly perSocket: number;
  readonly inAll: number;
}

/** Sends to sockets, and drops those that do not read. They catch up when they reconnect. */
export class Backlog {
  readonly #limits: BacklogLimits;
  /** Unsent bytes, as last seen, of the sockets that had any. */
  readonly #behind = new Map<WebSocket, number>();
  #bytes = 0;

  constructor(limits: BacklogLimits) {
    this.#limits = limits;
  }

  send(socket: WebSocket, text: string | Buffer): void {
    if (socket.readyState !== socket.OPEN) return;
    socket.send(text, { binary: false });
    this.check(socket);
  }

  /** Call after anything is written to the socket. */
  check(socket: WebSocket): void {
    this.#record(socket, socket.bufferedAmount);
    if (socket.bufferedAmount > this.#limits.perSocket) this.#drop(socket);
    if (this.#bytes <= this.#limits.inAll) return;
    for (const slow of this.#behind.keys()) {
      if (slow.bufferedAmount > 0) this.#drop(slow);
      else this.forget(slow);
    }
  }

  forget(socket: WebSocket): void {
    this.#record(socket, 0);
  }

  #drop(socket: WebSocket): void {
    this.forget(socket);
    socket.terminate();
  }

  #record(socket: WebSocket, bytes: number): void {
    this.#bytes += bytes - (this.#behind.get(socket) ?? 0);
    if (bytes > 0) this.#behind.set(socket, bytes);
    else this.#behind.delete(socket);
  }
}
