import type { Migration } from 'kysely/migration';
import { accounts } from './0001-accounts.ts';
import { games } from './0002-games.ts';
import { push } from './0003-push.ts';
import { tournaments } from './0004-tournaments.ts';
import { watch } from './0005-watch.ts';
import { scheduling } from './0006-scheduling.ts';
import { guests } from './0007-guests.ts';
import { stats } from './0008-stats.ts';
import { imports } from './0009-imports.ts';
import { dealer } from './0010-dealer.ts';
import { rateLimits } from './0011-rate-limits.ts';

/** Append-only once released. They run in the order of their names. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-games': games,
  '0003-push': push,
  '0004-tournaments': tournaments,
  '0005-watch': watch,
  '0006-scheduling': scheduling,
  '0007-guests': guests,
  '0008-stats': stats,
  '0009-imports': imports,
  '0010-dealer': dealer,
  '0011-rate-limits': rateLimits,
};
