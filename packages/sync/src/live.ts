import type { ClientMessage, ServerMessage } from '@homepoker/protocol';
import { Backoff } from './backoff.ts';
import type { Cancel, Ports, Socket } from './ports.ts';

const HEARTBEAT_MS = 15_000;
const ANSWER_WITHIN_MS = 10_000;

export interface LiveEvents {
  /** The socket is open: say what to watch. */
  opened(): void;
  /** The server has answered on a new socket, so anything may have been missed. */
  reconnected(): void;
  lost(): void;
  message(message: ServerMessage): void;
  clockMeasured(serverAheadMs: number): void;
}

/** A socket's first message, given the sign-in or watch code that lets it in. */
type Greeting = (secret: string) => ClientMessage;

const hello: Greeting = (session) => ({ type: 'hello', session });

/** Keeps one socket open, and replaces it when a heartbeat goes unanswered. */
export class Live {
  readonly #ports: Ports;
  readonly #events: LiveEvents;
  readonly #greeting: Greeting;
  readonly #backoff: Backoff;
  #session: string | null = null;
  #socket: Socket | null = null;
  #state: 'opening' | 'open' | 'answering' = 'opening';
  #pingedAt: number | null = null;
  #cancelTimer: Cancel | null = null;

  constructor(ports: Ports, events: LiveEvents, greeting = hello) {
    this.#ports = ports;
    this.#events = events;
    this.#greeting = greeting;
    this.#backoff = new Backoff(ports);
  }

  setSession(session: string | null): void {
    this.#session = session;
    this.#disconnect();
    this.check();
  }

  /** Connects now if there is no socket, and tests the one there is. */
  check(): void {
    if (this.#session === null) return;
    if (!this.#socket) this.#connect(this.#session);
    else if (this.#state === 'answering' && this.#pingedAt === null) this.#ping();
  }

  /** Gives up on the socket, as when the device reports that it has no network. */
  drop(): void {
    if (this.#session === null) return;
    this.#disconnect();
    this.#events.lost();
    this.#backoff.retryLater(() => this.check());
  }

  /** False if no socket is open. */
  send(message: ClientMessage): boolean {
    if (!this.#socket || this.#state === 'opening') return false;
    this.#socket.send(message);
    return true;
  }

  #connect(session: string): void {
    this.#backoff.cancel();
    this.#state = 'opening';
    this.#setTimer(ANSWER_WITHIN_MS, () => this.drop());
    const socket = this.#ports.transport.connect({
      opened: () => {
        if (socket !== this.#socket) return;
        this.#state = 'open';
        this.send(this.#greeting(session));
        this.#ping();
        this.#events.opened();
      },
      message: (message) => {
        if (socket === this.#socket) this.#receive(message);
      },
      closed: () => {
        if (socket === this.#socket) this.drop();
      },
    });
    this.#socket = socket;
  }

  #receive(message: ServerMessage): void {
    if (message.type === 'pong' && this.#pingedAt !== null) {
      this.#events.clockMeasured(message.now - (this.#pingedAt + this.#ports.time.now()) / 2);
      this.#pingedAt = null;
      this.#setTimer(HEARTBEAT_MS, () => this.#ping());
      if (this.#state === 'open') {
        this.#state = 'answering';
        this.#backoff.succeeded();
        this.#events.reconnected();
      }
    }
    this.#events.message(message);
  }

  #ping(): void {
    this.#pingedAt = this.#ports.time.now();
    this.#setTimer(ANSWER_WITHIN_MS, () => this.drop());
    this.send({ type: 'ping' });
  }

  #setTimer(delayMs: number, run: () => void): void {
    this.#cancelTimer?.();
    this.#cancelTimer = this.#ports.time.after(delayMs, run);
  }

  #disconnect(): void {
    const socket = this.#socket;
    this.#socket = null;
    this.#pingedAt = null;
    this.#cancelTimer?.();
    this.#backoff.cancel();
    socket?.close();
  }
}
