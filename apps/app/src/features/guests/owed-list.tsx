import { magnitude } from '@homepoker/core';
import type { Claim } from '@homepoker/protocol';
import type { ReactElement } from 'react';
import { Avatar } from '@/ui/avatar';
import { List, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { money } from '@/ui/money';

interface OwedListProps {
  readonly title: string;
  readonly payments: Claim['openPayments'];
}

/** Open payments to read before a step that cannot be undone. */
export function OwedList({ title, payments }: OwedListProps): ReactElement | null {
  if (payments.length === 0) return null;
  return (
    <Section title={title}>
      <List>
        {payments.map(({ personName, amount, currency }, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={personName} />}
            title={`${amount > 0 ? `${personName} owes you` : `You owe ${personName}`} ${money(magnitude(amount), currency)}`}
          />
        ))}
      </List>
    </Section>
  );
}
