import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { Field, type FieldProps } from './field';

interface FormFieldProps<Values extends FieldValues> extends FieldProps {
  readonly control: Control<Values>;
  readonly name: Path<Values>;
  /** One of core's checks, so that the form refuses what the server would. */
  readonly check: (typed: string, values: Values) => { message: string } | null;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  check,
  ...rest
}: FormFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (typed: string, values) => check(typed, values)?.message ?? true },
  });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      {...rest}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
