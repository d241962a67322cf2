import pg from 'pg';
import type { EngineEvents } from './engine.ts';
import { CONNECTION } from './postgres-pool.ts';

export const CHANNEL = 'homepoker';
/** An advisory lock. Every running server shares it, and a restore needs it alone. */
export const SERVERS_LOCK = 7_406_537;

const RETRY_MS = 500;
const PROBE_MS = 10_000;

/** Hears what server processes announce, on a connection that it replaces whenever it is lost. */
export class Listener {
  readonly #connectionString: string;
  readonly #events: EngineEvents;
  #client: pg.Client | null = null;
  #timer: NodeJS.Timeout | undefined;

  constructor(connectionString: string, events: EngineEvents) {
    this.#connectionString = connectionString;
    this.#events = events;
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      ...CONNECTION,
      connectionString: this.#connectionString,
      query_timeout: PROBE_MS,
    });
    this.#client = client;
    client.on('notification', ({ payload }) => this.#events.message(JSON.parse(payload ?? '{}')));
    client.on('error', (error) => this.#replace(client, error));
    await client.connect();
    await client.query(`select pg_advisory_lock_shared(${SERVERS_LOCK}); listen ${CHANNEL}`);
    if (client !== this.#client) return;
    // A connection that only listens would never find out that its other end has vanished.
    this.#timer = setInterval(() => {
      client.query('select 1').catch((error: unknown) => this.#replace(client, error));
    }, PROBE_MS);
  }

  async close(): Promise<void> {
    const client = this.#client;
    this.#client = null;
    clearTimeout(this.#timer);
    await client?.end();
  }

  #replace(client: pg.Client | null, error?: unknown): void {
    if (!client || client !== this.#client) return;
    if (error) this.#events.error(error);
    void this.close();
    this.#timer = setTimeout(() => {
      const connected = this.connect();
      const attempt = this.#client;
      connected.then(
        () => this.#events.gap(),
        () => this.#replace(attempt),
      );
    }, RETRY_MS);
  }
}
