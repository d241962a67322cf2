import type { Refusal } from '@homepoker/core';
import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import type { FieldProps } from '@/ui/field';
import { FormField } from '@/ui/form-field';
import { numberFault } from '../typed-number';

interface NumberFieldProps<Values extends FieldValues> extends FieldProps {
  readonly control: Control<Values>;
  readonly name: Path<Values>;
  readonly check: (number: number, values: Values) => Refusal | null;
  readonly isOptional?: boolean;
}

export function NumberField<Values extends FieldValues>({
  check,
  isOptional,
  ...field
}: NumberFieldProps<Values>): ReactElement {
  return (
    <FormField
      inputMode="numeric"
      autoComplete="off"
      selectTextOnFocus
      {...field}
      check={(typed, values) =>
        isOptional && typed.trim() === ''
          ? null
          : numberFault(typed, (number) => check(number, values))
      }
    />
  );
}
