import type { Table } from '@homepoker/protocol';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Card, List, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { count, dotted } from '@/ui/words';

export function describeTable({ members, guests }: Table): string {
  return dotted(
    count(members.length, 'member'),
    guests.length > 0 && count(guests.length, 'guest'),
  );
}

interface TableListProps {
  readonly tables: readonly Table[];
  readonly onNew: () => void;
}

export function TableList({ tables, onNew }: TableListProps): ReactElement {
  return (
    <Section title="Tables" action={<Button kind="quiet" label="Create a table" onPress={onNew} />}>
      {tables.length === 0 ? (
        <Card>
          <Text tone="muted">Play with the same people often? A table keeps them together.</Text>
        </Card>
      ) : (
        <List>
          {tables.map((table) => (
            <ListRow
              key={table.id}
              leading={<Avatar name={table.name} />}
              title={table.name}
              detail={describeTable(table)}
              trailing={<Icon glyph={ChevronRight} tone="muted" />}
              onPress={() => router.push(`/table/${table.id}`)}
            />
          ))}
        </List>
      )}
    </Section>
  );
}
