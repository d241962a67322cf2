import { once } from 'node:events';
import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import { isDamage } from '../db/faults.ts';
import { StartupError } from '../settings.ts';
import { copySqlite } from './files.ts';

// TypeScript in a checkout, and JavaScript in the package.
const WORKER = new URL(`soundness-worker${extname(import.meta.filename)}`, import.meta.url);

async function isSound(path: string): Promise<boolean> {
  const [answer] = await once(new Worker(WORKER, { workerData: path }), 'message');
  return answer === true;
}

/** A copy takes damaged pages as they are, so it is checked before anyone relies on it. */
export async function copyIfSound(from: string, to: string): Promise<boolean> {
  try {
    await copySqlite(from, to);
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  }
  return isSound(to);
}

export async function backUpSqlite(from: string, to: string): Promise<void> {
  if (await copyIfSound(from, to)) return;
  throw new StartupError(
    `${from} is damaged, so no backup was made. Earlier backups are kept: check the disk, then restore the latest.`,
  );
}
