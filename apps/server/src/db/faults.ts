export class DatabaseLostError extends Error {}

const FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|FSYNC|SHMSIZE)|53100)$/;
// For PostgreSQL: connection faults, shutdowns, too many connections, and a read-only standby.
const LOST = /^(SQLITE_(IOERR|CANTOPEN|READONLY|NOTADB)|08\d|57P0|53300|25006)/;

/** Whether SQLite found that a file is no database, or a broken one. */
export function isDamage(error: unknown): boolean {
  return /^SQLITE_(NOTADB|CORRUPT)/.test(String((error as { code?: unknown }).code));
}

/** What to tell a user when the fault lies with the storage, and so will pass once it is mended. */
export function describeStorageFault(error: unknown): string | null {
  const code = String((error as { code?: unknown } | null)?.code);
  if (FULL.test(code)) return 'The server cannot save anything: its disk is full or failing.';
  if (error instanceof DatabaseLostError || LOST.test(code))
    return 'The server cannot reach its database.';
  return null;
}
