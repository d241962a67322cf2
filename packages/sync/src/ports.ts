// What sync needs from the world. The app passes real ones, and the simulation faulty ones.
import type { ClientMessage, CommandBatch, CommandReply, ServerMessage } from '@homepoker/protocol';

/** Lasting storage for JSON values, which several browser tabs may share. */
export interface Storage {
  keys(): Promise<string[]>;
  get<Value>(key: string): Promise<Value | undefined>;
  /** Reads, changes and writes a value in one step that no other tab can come between. */
  update<Value>(key: string, change: (value: Value | undefined) => Value): Promise<Value>;
  remove(key: string): Promise<void>;
  /** Reports the keys that another tab writes. Returns a function that stops it. */
  onChangeElsewhere(listener: (key: string) => void): () => void;
}

export interface Socket {
  send(message: ClientMessage): void;
  close(): void;
}

export interface SocketEvents {
  opened(): void;
  message(message: ServerMessage): void;
  closed(): void;
}

/** The server's own word on why it did not take a batch. */
export interface ServerFault {
  readonly fault: string;
  /** It can take nothing for now, as with a full disk, whichever games the batch held. */
  readonly isOutage: boolean;
}

export interface Transport {
  /** Rejects on any other failure, a time-out included. */
  post(batch: CommandBatch, session: string): Promise<CommandReply | ServerFault | 'signedOut'>;
  connect(events: SocketEvents): Socket;
}

export type Cancel = () => void;

export interface Time {
  now(): number;
  after(delayMs: number, run: () => void): Cancel;
}

export interface Ports {
  readonly storage: Storage;
  readonly transport: Transport;
  readonly time: Time;
  readonly newId: () => string;
  readonly random: () => number;
  readonly locale: string;
}
