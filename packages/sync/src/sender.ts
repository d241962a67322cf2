import { LIMITS } from '@homepoker/core';
import type { Command, CommandReply } from '@homepoker/protocol';
import { Backoff } from './backoff.ts';
import type { Outbox } from './outbox.ts';
import type { Ports } from './ports.ts';
import type { Views } from './views.ts';

// A character takes up to three bytes, and the request has a little else in it.
const BATCH_CHARACTERS = LIMITS.requestBytes / 4;

export interface SenderEvents {
  reached(): void;
  unreachable(): void;
  signedOut(): void;
  /** Takes the reply's games in. The commands stay queued if it rejects. */
  replied(reply: CommandReply): Promise<void>;
  settled(reply: CommandReply): void;
}

function nextBatch(queue: readonly Command[]): Command[] {
  const batch: Command[] = [];
  let characters = 0;
  for (const command of queue.slice(0, LIMITS.commandsPerRequest)) {
    characters += JSON.stringify(command).length;
    if (batch.length > 0 && characters > BATCH_CHARACTERS) break;
    batch.push(command);
  }
  return batch;
}

/** Sends the outbox from its head, one request at a time, until every command has an answer. */
export class Sender {
  readonly #ports: Ports;
  readonly #outbox: Outbox;
  readonly #views: Views;
  readonly #events: SenderEvents;
  readonly #backoff: Backoff;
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
    const commands = nextBatch(this.#outbox.commands);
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
    await this.#events.replied(reply);
    await this.#outbox.settle(reply.receipts);
    this.#events.settled(reply);
    return true;
  }
}
