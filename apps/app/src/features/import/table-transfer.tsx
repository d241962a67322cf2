import type { Table } from '@homepoker/protocol';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useSession, useUser } from '@/data/session';
import { ExportRow } from '@/features/export/export-row';
import { Icon } from '@/ui/icon';
import { List, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';

/** The ways in and out, on Table detail. */
export function TableTransfer({ table }: { readonly table: Table }): ReactElement {
  const { api } = useSession();
  const isHost = useUser().id === table.hostId;
  const params = { tableId: table.id };
  return (
    <Section title="Spreadsheets">
      <List>
        {isHost && (
          <ListRow
            title="Import games"
            detail="From a spreadsheet or a PokerNow ledger"
            leading={<Icon glyph={FileUp} tone="muted" />}
            trailing={<Icon glyph={ChevronRight} tone="muted" />}
            onPress={() => router.push(`/import/${table.id}`)}
          />
        )}
        <ExportRow
          title="Export games"
          detail="Every result at this table, as CSV"
          save={({ exportPages }) =>
            exportPages(table.name, (before) =>
              api('GET /api/tables/:tableId/results', { params, query: { before } }),
            )
          }
        />
      </List>
    </Section>
  );
}
