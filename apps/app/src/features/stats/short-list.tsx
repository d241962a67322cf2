import { type ReactElement, useState } from 'react';
import { Button } from '@/ui/button';
import { List } from '@/ui/layout';

interface ShortListProps {
  /** The rows' plural, such as "rivals". */
  readonly what: string;
  readonly most: number;
  readonly rows: readonly ReactElement[];
}

/** The first rows, and a button for the rest. */
export function ShortList({ what, most, rows }: ShortListProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  // The button would take the room of the one row that it hid.
  const isLong = rows.length > most + 1;
  return (
    <List>
      {isLong && !isOpen ? rows.slice(0, most) : rows}
      {isLong && (
        <Button
          key="more"
          kind="quiet"
          label={isOpen ? `Show fewer ${what}` : `Show ${rows.length - most} more ${what}`}
          onPress={() => setIsOpen(!isOpen)}
        />
      )}
    </List>
  );
}
