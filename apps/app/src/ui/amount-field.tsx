import { formatForTyping, isRefusal } from '@homepoker/core';
import type { ReactElement } from 'react';
import { locale } from '@/platform/locale';
import type { TypedAmount } from './amount-pad';
import { Field } from './field';
import { money } from './money';

interface AmountFieldProps {
  readonly label: string;
  readonly typed: TypedAmount;
  /** Says back what was understood, before it is saved. */
  readonly reading: (figure: string) => string;
  readonly onEnter: () => unknown;
}

/** An amount among other fields, where a keypad would take their room. */
export function AmountField({ label, typed, reading, onEnter }: AmountFieldProps): ReactElement {
  const { currency, text, offered, parsed, error, setText } = typed;
  return (
    <Field
      label={label}
      inputMode="decimal"
      autoComplete="off"
      value={text}
      placeholder={offered === null ? undefined : formatForTyping(offered, locale)}
      hint={isRefusal(parsed) ? undefined : reading(money(parsed, currency))}
      error={error}
      onChangeText={setText}
      onSubmitEditing={() => void onEnter()}
    />
  );
}
