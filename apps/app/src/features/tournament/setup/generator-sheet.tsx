import { chipsFault, rangeFault, type Refusal } from '@homepoker/core';
import type { StructureWish } from '@homepoker/core/tournament';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { FieldGrid } from '../field-grid';
import { numberIn } from '../typed-number';
import { playersFault } from './editing';
import { FormSheet } from './form-sheet';
import { NumberField } from './number-field';

// With fewer of the smallest chip, the first blinds already take a tenth of a stack.
const FEWEST_CHIPS = 20;

type WishForm = Record<keyof StructureWish, string>;

function smallestChipFault(chip: number, { startingStack }: WishForm): Refusal | null {
  const largest = Math.max(1, Math.floor(numberIn(startingStack) / FEWEST_CHIPS) || chip);
  return rangeFault('The smallest chip', chip, 1, largest);
}

interface GeneratorSheetProps {
  readonly wish: StructureWish;
  readonly onGenerate: (wish: StructureWish) => void;
  readonly onClose: () => void;
}

export function GeneratorSheet({ wish, onGenerate, onClose }: GeneratorSheetProps): ReactElement {
  const { control, handleSubmit, formState } = useForm<WishForm>({
    mode: 'onTouched',
    defaultValues: Object.fromEntries(
      Object.entries(wish).map(([key, number]) => [key, String(number)]),
    ),
  });
  const generate = handleSubmit((form) =>
    onGenerate({
      players: numberIn(form.players),
      startingStack: numberIn(form.startingStack),
      smallestChip: numberIn(form.smallestChip),
      targetMinutes: numberIn(form.targetMinutes),
    }),
  );
  return (
    <FormSheet
      title="Fit the blinds to your night"
      saveLabel="Make the levels"
      isChanged={formState.isDirty}
      error={null}
      onSave={() => generate()}
      onClose={onClose}
    >
      <FieldGrid>
        <NumberField control={control} name="players" label="Players" check={playersFault} />
        <NumberField
          control={control}
          name="targetMinutes"
          label="Length in minutes"
          check={(minutes) => rangeFault('The length', minutes, 30, 720)}
        />
        <NumberField
          control={control}
          name="startingStack"
          label="Starting stack"
          check={(chips) => chipsFault('The starting stack', chips)}
        />
        <NumberField
          control={control}
          name="smallestChip"
          label="Smallest chip"
          check={smallestChipFault}
        />
      </FieldGrid>
    </FormSheet>
  );
}
