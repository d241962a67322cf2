// Reads every page of a SQLite file, on a thread of its own so that no game waits for it.
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';
import { isDamage } from '../db/faults.ts';

const file = new Sqlite(workerData as string, { readonly: true });
let isSound: boolean;
try {
  isSound =
    file.pragma('integrity_check', { simple: true }) === 'ok' &&
    file.pragma('foreign_key_check', { simple: true }) === undefined;
} catch (error) {
  if (!isDamage(error)) throw error;
  isSound = false;
} finally {
  file.close();
}
parentPort?.postMessage(isSound);
