import type { ReactElement } from 'react';
import { useSession } from '@/data/session';
import { ExportRow } from './export-row';

export function ExportOwnResultsRow(): ReactElement {
  const { api } = useSession();
  return (
    <ExportRow
      title="Export my results"
      detail="A row a game, for a spreadsheet"
      save={({ exportPages }) =>
        exportPages('My poker results', (before) => api('GET /api/results', { query: { before } }))
      }
    />
  );
}
