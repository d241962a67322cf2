import { setImmediate } from 'node:timers/promises';

/** Work left by another process is found this soon. It also keeps timers far from overflowing. */
const LONGEST_SLEEP_MS = 1_000;

/** One round of work, which returns when it is next needed. */
type Round = (isAfterFailure: boolean) => Promise<number | null>;

/** Runs rounds one at a time: when they ask for it, when woken, and at least once a second. */
export class Alarm {
  readonly #round: Round;
  readonly #now: () => number;
  readonly #onError: (error: unknown) => void;
  #timer: NodeJS.Timeout | undefined;
  #ringsAt = Infinity;
  #latest: Promise<void> = Promise.resolve();
  #isQueued = false;
  #isStopped = false;
  /** Why the last round failed, if it did. */
  #failure: string | null = null;

  constructor(round: Round, now: () => number, onError: (error: unknown) => void) {
    this.#round = round;
    this.#now = now;
    this.#onError = onError;
  }

  wakeBy(time: number): void {
    const now = this.#now();
    const sleepMs = Math.max(0, Math.min(time - now, LONGEST_SLEEP_MS));
    // Its own clock only moves forward, whatever is done to the wall clock.
    const ringsAt = performance.now() + sleepMs;
    if (this.#isStopped || ringsAt >= this.#ringsAt) return;
    clearTimeout(this.#timer);
    this.#ringsAt = ringsAt;
    this.#timer = setTimeout(() => {
      this.#ringsAt = Infinity;
      void this.ring();
    }, sleepMs).unref();
  }

  /** Resolves once a round that began after this call has left nothing due. */
  ring(): Promise<void> {
    if (!this.#isQueued) {
      this.#isQueued = true;
      this.#latest = this.#latest.then(() => this.#work());
    }
    return this.#latest;
  }

  stop(): Promise<void> {
    this.#isStopped = true;
    clearTimeout(this.#timer);
    return this.#latest;
  }

  async #work(): Promise<void> {
    this.#isQueued = false;
    try {
      while (!this.#isStopped) {
        const nextAt = (await this.#round(this.#failure !== null)) ?? Infinity;
        this.#failure = null;
        if (nextAt > this.#now()) return this.wakeBy(nextAt);
        // SQLite never yields, so a backlog would otherwise hold up every request.
        await setImmediate();
      }
    } catch (error) {
      // An outage would otherwise be logged every second.
      if (this.#failure !== String(error)) this.#onError(error);
      this.#failure = String(error);
      this.wakeBy(Infinity);
    }
  }
}
