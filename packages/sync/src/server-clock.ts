import type { Ports } from './ports.ts';

const KEY = 'serverAheadMs';
// Smaller differences are noise from the network.
const WORTH_CORRECTING_MS = 250;

/** The server's time, as nearly as this device knows it. The correction outlasts a restart. */
export class ServerClock {
  readonly #ports: Ports;
  #aheadMs = 0;

  constructor(ports: Ports) {
    this.#ports = ports;
  }

  async load(): Promise<void> {
    this.#aheadMs = (await this.#ports.storage.get<number>(KEY)) ?? 0;
  }

  now(): number {
    return this.#ports.time.now() + this.#aheadMs;
  }

  async correct(aheadMs: number): Promise<void> {
    if (Math.abs(aheadMs - this.#aheadMs) < WORTH_CORRECTING_MS) return;
    this.#aheadMs = Math.round(aheadMs);
    await this.#ports.storage.update(KEY, () => this.#aheadMs);
  }
}
