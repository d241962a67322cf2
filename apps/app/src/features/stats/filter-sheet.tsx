import type { ReactElement } from 'react';
import { useTables } from '@/data/home';
import { TYPE_NAMES } from '@/features/game/wording';
import { Button } from '@/ui/button';
import { ChipChoice } from '@/ui/choices';
import { Row, Section } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { choose, clearChoices, periodOptions, useChoices } from './filter';
import { TableChoice } from './table-choice';
import { useStats } from './use-stats';

/** It offers only the years and types that the user has played. */
export function FilterSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const choices = useChoices();
  const tables = useTables();
  const { years = [], types = [] } = useStats({}).data?.reply ?? {};
  return (
    <Sheet
      title="Games to count"
      onClose={onClose}
      footer={
        <Row>
          <Button grow label="Count all" onPress={clearChoices} />
          <Button grow kind="gold" label="Done" onPress={onClose} />
        </Row>
      }
    >
      <Section title="Period">
        <ChipChoice
          label="Period"
          options={periodOptions(years)}
          value={choices.period}
          onChange={(period) => choose({ period })}
        />
      </Section>
      {tables.length > 0 && <TableChoice />}
      {types.length > 1 && (
        <Section title="Type">
          <ChipChoice
            label="Type"
            options={[
              { value: undefined, label: 'All types' },
              ...types.map((value) => ({ value, label: TYPE_NAMES[value] })),
            ]}
            value={choices.type}
            onChange={(type) => choose({ type })}
          />
        </Section>
      )}
    </Sheet>
  );
}
