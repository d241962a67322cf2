import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useHomeQuery, useTable } from '@/data/home';
import { useUser } from '@/data/session';
import { AppScreen } from '@/features/shell/app-screen';
import { QueryState } from '@/features/shell/query-state';
import { Placeholder } from '@/ui/placeholder';
import { loadChunk } from './load-chunk';

export function LazyImportScreen(): ReactElement {
  const table = useTable(useLocalSearchParams<{ tableId: string }>().tableId);
  const isHost = useUser().id === table?.hostId;
  const home = useHomeQuery();
  const chunk = useQuery({
    queryKey: ['import script'],
    queryFn: loadChunk,
    structuralSharing: false,
  });
  if (table && isHost && chunk.data) return <chunk.data.ImportScreen table={table} />;
  return (
    <AppScreen title="Import games">
      {home.data && !isHost ? (
        <Placeholder icon={Lock} title="Only a table’s host can import games" />
      ) : (
        <QueryState query={home.data ? chunk : home} />
      )}
    </AppScreen>
  );
}
