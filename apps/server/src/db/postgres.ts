import { sql as raw } from 'kysely';
import { newId } from '../secrets.ts';
import type { Engine, EngineEvents, Work } from './engine.ts';
import { CHANNEL, Listener } from './postgres-listener.ts';
import { kyselyOnPostgres, withPostgres } from './postgres-pool.ts';
import { upgradePostgres } from './upgrade.ts';

// A stuck game or a frozen process must not hold connections and locks for ever.
const TIME_LIMITS = {
  lock_timeout: 5_000,
  idle_in_transaction_session_timeout: 30_000,
  query_timeout: 30_000,
};

// A deadlock, or a row that a racing transaction inserted first. A second run sees the winner.
const LOST_A_RACE = ['40P01', '23505'];
const ATTEMPTS = 3;

export async function openPostgres(
  connectionString: string,
  events: EngineEvents,
): Promise<Engine> {
  await withPostgres(connectionString, upgradePostgres);

  const self = newId();
  const listener = new Listener(connectionString, {
    ...events,
    message(sent) {
      const { from, message } = sent as { from: string; message: unknown };
      if (from !== self) events.message(message);
    },
  });
  await listener.connect().catch(async (error: unknown) => {
    await listener.close();
    throw error;
  });
  const kysely = kyselyOnPostgres({ connectionString, ...TIME_LIMITS }, events.error);

  async function commit<Result>(work: Work<Result>): Promise<Result> {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await kysely.transaction().execute(work);
      } catch (error) {
        if (attempt === ATTEMPTS || !LOST_A_RACE.includes((error as { code: string }).code))
          throw error;
      }
    }
  }

  return {
    kysely,
    commit,
    async tellOthers(sql, messages) {
      const payloads = messages.map((message) => JSON.stringify({ from: self, message }));
      await raw`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
        sql,
      );
    },
    close: () => listener.close().then(() => kysely.destroy()),
  };
}
