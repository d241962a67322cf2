import { type ReactElement, useState } from 'react';
import { Button } from '@/ui/button';
import { List } from '@/ui/layout';
import { count } from '@/ui/words';

const FIRST_PAGE = 12;
const PAGE = 50;

interface PagedListProps<Item> {
  readonly items: readonly Item[];
  /** What one of them is called. */
  readonly what: string;
  readonly row: (item: Item) => ReactElement;
}

/** A file can hold thousands of games, so they are drawn as they are asked for. */
export function PagedList<Item>({ items, what, row }: PagedListProps<Item>): ReactElement {
  const [shown, setShown] = useState(FIRST_PAGE);
  const more = Math.min(items.length - shown, PAGE);
  return (
    <List>
      {items.slice(0, shown).map(row)}
      {more > 0 && (
        <Button
          key="more"
          kind="quiet"
          label={`Show ${count(more, `more ${what}`)}`}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </List>
  );
}
