import { keepDailyBackup } from './backup/rotation.ts';
import { forgetLapsedAllowances } from './http/rate-limits.ts';
import type { Services } from './services.ts';

// A laptop's server may run for one evening only, so the first round comes soon after the start.
const FIRST_AFTER_MS = 60_000;
const EVERY_MS = 3_600_000;

/** Each chore is safe to repeat, and to run in several processes at once. */
export async function keepHouse(
  services: Services,
  onError: (error: unknown) => void,
): Promise<void> {
  const { settings, database, now } = services;
  if (!settings.databaseUrl) await keepDailyBackup(settings.dataDir, now()).catch(onError);
  await forgetLapsedAllowances(services).catch(onError);
  await database
    .write(({ sql }) => sql.deleteFrom('sessions').where('expiresAt', '<=', now()).execute())
    .catch(onError);
}

/** Returns a function that stops it, once any round under way has finished. */
export function startHousekeeping(
  services: Services,
  onError: (error: unknown) => void,
): () => Promise<void> {
  let round = Promise.resolve();
  const run = (): void => {
    round = round.then(() => keepHouse(services, onError));
  };
  const timers = [setTimeout(run, FIRST_AFTER_MS), setInterval(run, EVERY_MS)];
  return () => {
    for (const timer of timers) clearTimeout(timer);
    return round;
  };
}
