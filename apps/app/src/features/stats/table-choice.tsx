import type { ReactElement } from 'react';
import { useTables } from '@/data/home';
import { ChipChoice } from '@/ui/choices';
import { Section } from '@/ui/layout';
import { choose, tableOptions, useChoices } from './filter';

export function TableChoice({ onChosen }: { readonly onChosen?: () => void }): ReactElement {
  return (
    <Section title="Table">
      <ChipChoice
        label="Table"
        options={tableOptions(useTables())}
        value={useChoices().table}
        onChange={(table) => {
          onChosen?.();
          choose({ table });
        }}
      />
    </Section>
  );
}
