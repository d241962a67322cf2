import { statements } from '../statements.ts';
import { accounts } from './accounts.ts';
import { dealer } from './dealer.ts';
import { eras } from './eras.ts';
import { games } from './games.ts';
import { guests } from './guests.ts';
import { imports } from './imports.ts';
import { push } from './push.ts';
import { rateLimits } from './rate-limits.ts';
import { scheduling } from './scheduling.ts';
import { stats } from './stats.ts';
import { tournaments } from './tournaments.ts';
import { watch } from './watch.ts';

/** Each part comes after those that it refers to. */
export const firstSchema = statements(
  [
    accounts,
    games,
    push,
    tournaments,
    watch,
    scheduling,
    guests,
    stats,
    imports,
    dealer,
    rateLimits,
    eras,
  ].join(''),
);
