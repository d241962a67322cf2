import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AppScreen } from '@/features/shell/app-screen';
import { QueryState } from '@/features/shell/query-state';
import type * as Chunk from './chunk';

let loaded: typeof Chunk | undefined;

async function load(): Promise<typeof Chunk> {
  loaded = await import('./chunk').catch(() => {
    throw new Error('This needs a connection the first time.');
  });
  return loaded;
}

// Every route is fetched in the background, and this with them, before the signal goes.
load().catch(() => undefined);

function useChunk(): UseQueryResult<typeof Chunk> {
  return useQuery({
    queryKey: ['stats script'],
    queryFn: load,
    initialData: loaded,
    structuralSharing: false,
  });
}

function lazyScreen(name: 'History' | 'Stats' | 'Rival'): () => ReactElement {
  return function LazyScreen() {
    const query = useChunk();
    const Screen = query.data?.[`${name}Screen`];
    if (Screen) return <Screen />;
    return (
      <AppScreen isTab={name !== 'Rival'} title={name}>
        <QueryState query={query} />
      </AppScreen>
    );
  };
}

export const HistoryScreen = lazyScreen('History');
export const StatsScreen = lazyScreen('Stats');
export const RivalScreen = lazyScreen('Rival');

export function TableRecords({ tableId }: { readonly tableId: string }): ReactElement {
  const query = useChunk();
  return query.data ? <query.data.TableRecords tableId={tableId} /> : <QueryState query={query} />;
}
