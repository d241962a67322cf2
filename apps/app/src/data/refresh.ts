import type { QueryClient } from '@tanstack/react-query';

/** Reads again everything that is on screen. */
export async function refresh(queries: QueryClient): Promise<void> {
  // A first read that is under way is not restarted, and its answer may be from before the change.
  const firstReads = queries
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
  await queries.invalidateQueries();
  await queries.invalidateQueries({ predicate: (query) => firstReads.includes(query) });
}
