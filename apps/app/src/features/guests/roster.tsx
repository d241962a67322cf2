import { distinctNames } from '@homepoker/core';
import type { Table } from '@homepoker/protocol';
import { memo, type ReactElement, useState } from 'react';
import { useUser } from '@/data/session';
import { Chip } from '@/ui/choices';
import { Card, Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTopFirst } from '@/ui/use-top-first';
import { GuestSheet } from './guest-sheet';

/** A table's guests. Its host can rename and merge them. */
export const Roster = memo(function Roster({
  table,
}: {
  readonly table: Table;
}): ReactElement | null {
  const isHost = useUser().id === table.hostId;
  const [openId, setOpenId] = useState<string | null>(null);
  const labels = distinctNames(table.guests);
  const chips = useTopFirst([...labels]);
  const open = table.guests.find(({ id }) => id === openId);
  if (labels.size === 0) return null;
  return (
    <Section title="Guests">
      <Card>
        {isHost ? (
          <>
            <Text variant="caption" tone="muted">
              Tap a name to change or remove it, or to merge two that are one person.
            </Text>
            <Row wrap>
              {chips.map(([id, label]) => (
                <Chip
                  key={id}
                  label={label}
                  spoken={`Edit ${label}`}
                  onPress={() => setOpenId(id)}
                />
              ))}
            </Row>
          </>
        ) : (
          <Text>{[...labels.values()].join(', ')}</Text>
        )}
      </Card>
      {open && <GuestSheet table={table} guest={open} onClose={() => setOpenId(null)} />}
    </Section>
  );
});
