import type { CommandReply } from '@homepoker/protocol';
import { Backoff } from './backoff.ts';
import { Batches } from './batches.ts';
import type { Outbox } from './outbox.ts';
import type { Ports } from './ports.ts';
import type { Views } from './views.ts';

export interface SenderEvents {
  reached(): void;
  unreachable(): void;
  /** Why the server is not taking some commands, or null once it takes them all. */
  fault(message: string | null): void;
  signedOut(): void;
  /** Takes the reply's games in. The commands stay queued if it rejects. */
  replied(reply: CommandReply): Promise<void>;
  settled(reply: CommandReply): void;
}

/** Sends the outbox, one request at a time, until every command has an answer. */
export class Sender {
  readonly #ports: Ports;
  readonly #outbox: Outbox;
  readonly #views: Views;
  readonly #events: SenderEvents;
  readonly #backoff: Backoff;
  readonly #batches = new Batches();
  #session: string | null = null;
  #isSending = false;

  constructor(ports: Ports, outbox: Outbox, views: Views, events: SenderEvents) {
    this.#ports = ports;
    this.#outbox = outbox;
    this.#views = views;
    this.#events = events;
    this.#backoff = new Backoff(ports);
  }

  /** With no session the queue waits, whole. */
  setSession(session: string | null): void {
    this.#session = session;
    this.flush();
  }

  flush(): void {
    this.#backoff.cancel();
    if (this.#isSending || this.#session === null || this.#outbox.commands.length === 0) return;
    this.#isSending = true;
    void this.#sendBatch(this.#session)
      .catch(() => false)
      .then((wentThrough) => {
        this.#isSending = false;
        if (!wentThrough) return this.#backoff.retryLater(() => this.flush());
        this.#backoff.succeeded();
        this.flush();
      });
  }

  async #sendBatch(session: string): Promise<boolean> {
    const commands = this.#batches.next(this.#outbox.commands);
    const have = Object.fromEntries(
      commands.map(({ gameId }) => [gameId, this.#views.versionOf(gameId)]),
    );
    const reply = await this.#ports.transport
      .post({ deviceId: this.#outbox.deviceId, commands, have }, session)
      .catch(() => null);
    // Whoever changed the session may also have erased the storage.
    if (session !== this.#session) return true;
    if (reply === null) {
      this.#events.unreachable();
      return false;
    }
    if (reply === 'signedOut') {
      this.#events.signedOut();
      return true;
    }
    this.#events.reached();
    if ('fault' in reply) {
      if (!reply.isOutage) this.#batches.failed(commands);
      this.#events.fault(reply.fault);
      return false;
    }
    this.#batches.wentThrough(commands);
    if (!this.#batches.hasSuspects) this.#events.fault(null);
    await this.#events.replied(reply);
    await this.#outbox.settle(reply.receipts);
    this.#events.settled(reply);
    return true;
  }
}
