import { LIMITS } from '@homepoker/core';
import type { Command } from '@homepoker/protocol';

// A character takes up to three bytes, and the request has a little else in it.
const BATCH_CHARACTERS = LIMITS.requestBytes / 4;

function headOf(queue: readonly Command[]): Command[] {
  const batch: Command[] = [];
  let characters = 0;
  for (const command of queue.slice(0, LIMITS.commandsPerRequest)) {
    characters += JSON.stringify(command).length;
    if (batch.length > 0 && characters > BATCH_CHARACTERS) break;
    batch.push(command);
  }
  return batch;
}

/**
 * Chooses what to send: the outbox from its head. Games that the server has failed on go last, and
 * take turns alone, so that one which keeps failing holds up no other. A game's own order never changes.
 */
export class Batches {
  /** The one that failed longest ago comes first. */
  readonly #suspects = new Set<string>();

  get hasSuspects(): boolean {
    return this.#suspects.size > 0;
  }

  next(queue: readonly Command[]): Command[] {
    const queued = new Set(queue.map(({ gameId }) => gameId));
    for (const gameId of this.#suspects) if (!queued.has(gameId)) this.#suspects.delete(gameId);
    const sound = queue.filter(({ gameId }) => !this.#suspects.has(gameId));
    const [suspect] = this.#suspects;
    return headOf(sound.length > 0 ? sound : queue.filter(({ gameId }) => gameId === suspect));
  }

  wentThrough(batch: readonly Command[]): void {
    for (const { gameId } of batch) this.#suspects.delete(gameId);
  }

  failed(batch: readonly Command[]): void {
    this.wentThrough(batch);
    for (const { gameId } of batch) this.#suspects.add(gameId);
  }
}
