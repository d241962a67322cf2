import type { ReactElement } from 'react';
import { Card, Column, Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { hasLargeText } from '@/ui/theme';

const EXAMPLES = [
  {
    title: 'A row a player',
    rows: [
      ['Date', 'Name', 'Buy-in', 'Cash-out'],
      ['8 Jan 26', 'Asha', '20', '80'],
      ['8 Jan 26', 'Ben', '60', '0'],
    ],
  },
  {
    title: 'A row a night',
    rows: [
      ['Date', 'Asha', 'Ben', 'Carla'],
      ['8 Jan 26', '60', '−60', ''],
      ['15 Jan 26', '−15', '5', '10'],
    ],
  },
];

function Example({ rows }: { readonly rows: readonly string[][] }): ReactElement {
  if (hasLargeText())
    return (
      <Text variant="caption" tone="muted">
        {rows[0]?.join(', ')}
      </Text>
    );
  return (
    <Column gap="xs">
      {rows.map((cells, row) => (
        <Row key={cells.join()}>
          {cells.map((cell) => (
            <Column grow key={cell}>
              <Text figures variant="small" tone={row === 0 ? 'accent' : 'muted'}>
                {cell}
              </Text>
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

/** What can be imported. */
export function Layouts(): ReactElement {
  return (
    <Section title="What it reads">
      <Card gap="xs">
        <Text variant="strong">A PokerNow ledger</Text>
        <Text variant="caption" tone="muted">
          Download it from the game’s Ledger. Tonight’s can go straight to Settle up.
        </Text>
      </Card>
      {EXAMPLES.map(({ title, rows }) => (
        <Card key={title} gap="s">
          <Text variant="strong">{title}</Text>
          <Example rows={rows} />
        </Card>
      ))}
    </Section>
  );
}
