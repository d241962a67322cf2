import type { GameSetup } from '@homepoker/core';
import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { draftFaults, hasFaults } from '@/features/scheduling/schedule-draft';
import { ScheduleFields } from '@/features/scheduling/schedule-fields';
import { type GameForm, scheduleDraft } from './game-form';

interface WhenFieldProps {
  readonly control: Control<GameForm>;
  readonly last: GameSetup | undefined;
}

export function WhenField({ control, last }: WhenFieldProps): ReactElement {
  const tableId = useWatch({ control, name: 'tableId' });
  const { field, fieldState } = useController({
    control,
    name: 'schedule',
    rules: { validate: (changes) => !hasFaults(draftFaults(scheduleDraft(changes, last))) },
  });
  const draft = scheduleDraft(field.value, last);
  return (
    <ScheduleFields
      draft={draft}
      faults={fieldState.invalid ? draftFaults(draft) : {}}
      canRepeat={tableId !== null}
      onChange={(changes) => field.onChange({ ...field.value, ...changes })}
    />
  );
}
