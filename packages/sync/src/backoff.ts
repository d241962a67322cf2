import type { Cancel, Ports } from './ports.ts';

const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 15_000;

/** Retries at growing, jittered intervals, so that a room of phones does not return at once. */
export class Backoff {
  readonly #ports: Pick<Ports, 'time' | 'random'>;
  #failures = 0;
  #cancel: Cancel | null = null;

  constructor(ports: Pick<Ports, 'time' | 'random'>) {
    this.#ports = ports;
  }

  retryLater(retry: () => void): void {
    this.cancel();
    const ceilingMs = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** this.#failures);
    this.#failures += 1;
    this.#cancel = this.#ports.time.after((ceilingMs * (1 + this.#ports.random())) / 2, retry);
  }

  cancel(): void {
    this.#cancel?.();
    this.#cancel = null;
  }

  succeeded(): void {
    this.#failures = 0;
  }
}
