import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { DateTimeInput } from '@/platform/date-time-input';
import { Segmented } from '@/ui/choices';
import { Labelled } from '@/ui/field';
import { type GameForm, nextEvening } from './game-form';

const WHEN = [
  { value: false, label: 'Now' },
  { value: true, label: 'Later' },
];

const GRACE_MS = 3_600_000;

function timeFault(scheduledAt: number | null): string | true {
  if (scheduledAt === null) return true;
  if (Number.isNaN(scheduledAt)) return 'Enter a whole date and time.';
  return scheduledAt > Date.now() - GRACE_MS || 'That time has passed. Choose a later one.';
}

export function WhenField({ control }: { readonly control: Control<GameForm> }): ReactElement {
  const { field, fieldState } = useController({
    control,
    name: 'scheduledAt',
    rules: { validate: timeFault },
  });
  return (
    <Labelled label="When" error={fieldState.error?.message}>
      <Segmented
        label="When"
        options={WHEN}
        value={field.value !== null}
        onChange={(isLater) => field.onChange(isLater ? (field.value ?? nextEvening()) : null)}
      />
      {field.value !== null && (
        <DateTimeInput label="Date and time" value={field.value} onChange={field.onChange} />
      )}
    </Labelled>
  );
}
