import { type Level, levelFaults } from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/choices';
import { FieldGrid } from '../field-grid';
import { numberIn } from '../typed-number';
import { FormSheet } from './form-sheet';
import { NumberField } from './number-field';

const LABELS: Record<keyof Level, string> = {
  small: 'Small blind',
  big: 'Big blind',
  ante: 'Ante',
  minutes: 'Minutes',
  breakMinutes: 'Break after (minutes)',
};
const KEYS = Object.keys(LABELS) as (keyof Level)[];

type LevelForm = Record<keyof Level, string>;

function levelIn(form: LevelForm): Level {
  return Object.fromEntries(KEYS.map((key) => [key, numberIn(form[key]) || 0])) as Record<
    keyof Level,
    number
  >;
}

interface LevelSheetProps {
  readonly levels: readonly Level[];
  readonly index: number;
  readonly onChange: (levels: readonly Level[]) => void;
  readonly onClose: () => void;
}

export function LevelSheet({ levels, index, onChange, onClose }: LevelSheetProps): ReactElement {
  const [setsLater, setSetsLater] = useState(false);
  const { control, handleSubmit, formState } = useForm<LevelForm>({
    mode: 'onTouched',
    defaultValues: Object.fromEntries(KEYS.map((key) => [key, String(levels[index]?.[key] || '')])),
  });
  const isLast = index === levels.length - 1;
  const [earlier, later] = [levels.slice(0, index), levels.slice(index + 1)];
  const finish = (changed: readonly Level[]): void => {
    onChange(changed);
    onClose();
  };
  const saveAs = (copies: 1 | 2): (() => Promise<void>) =>
    handleSubmit((form) => {
      const level = levelIn(form);
      const rest = setsLater ? later.map((other) => ({ ...other, minutes: level.minutes })) : later;
      finish([
        ...earlier,
        ...(copies === 2 ? [{ ...level, breakMinutes: 0 }] : []),
        level,
        ...rest,
      ]);
    });

  return (
    <FormSheet
      title={`Level ${index + 1}`}
      saveLabel="Done"
      isChanged={formState.isDirty}
      error={null}
      onSave={() => saveAs(1)()}
      onClose={onClose}
    >
      <FieldGrid>
        {KEYS.filter((key) => key !== 'breakMinutes' || !isLast).map((key) => {
          const isOptional = key === 'ante' || key === 'breakMinutes';
          return (
            <NumberField
              key={key}
              control={control}
              name={key}
              label={LABELS[key]}
              isOptional={isOptional}
              placeholder={isOptional ? 'None' : undefined}
              check={(_, form) => levelFaults(levelIn(form))[key]}
            />
          );
        })}
      </FieldGrid>
      {!isLast && (
        <Checkbox
          label="These minutes for later levels too"
          checked={setsLater}
          onChange={setSetsLater}
        />
      )}
      <FieldGrid>
        <Button compact label="Repeat level" onPress={() => saveAs(2)()} />
        {levels.length > 1 && (
          <Button
            compact
            kind="danger"
            label="Remove level"
            onPress={() => finish([...earlier, ...later])}
          />
        )}
      </FieldGrid>
    </FormSheet>
  );
}
