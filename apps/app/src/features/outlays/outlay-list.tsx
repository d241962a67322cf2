import { flowOf, isUndone } from '@homepoker/core';
import type { ReactElement } from 'react';
import { useCurrentGame } from '@/features/game/current-game';
import { entryWords } from '@/features/game/entry-words';
import { Card, Row, Section } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Text } from '@/ui/text';

/** Why the payments differ from the results. */
export function OutlayList(): ReactElement | null {
  const current = useCurrentGame();
  const { entries, currency } = current.game;
  const outlays = entries.filter((entry) => flowOf(entry) === 'aside' && !isUndone(entry));
  if (outlays.length === 0) return null;
  return (
    <Section title="Already paid">
      <Card>
        {outlays.map((entry) => (
          <Row key={entry.id} spread wrap testID="already paid">
            <Text>{entryWords(entry, current).words.replace(/:$/, '')}</Text>
            <Money amount={entry.amount} currency={currency} />
          </Row>
        ))}
      </Card>
    </Section>
  );
}
