import {
  type Amount,
  decimalMark,
  formatForTyping,
  isRefusal,
  parseAmount,
  type Refusal,
  smallestUnit,
} from '@homepoker/core';
import { type ReactElement, useState } from 'react';
import { locale } from '@/platform/locale';
import { money } from './money';
import { NumberPad, type NumberPadProps } from './number-pad';
import { useSave } from './use-save';

export interface TypedAmount {
  readonly currency: string;
  readonly text: string;
  /** Stands in until something is typed. */
  readonly offered: Amount | null;
  readonly parsed: Amount | Refusal;
  readonly error: string | null;
  readonly setText: (text: string) => void;
  /** Hands the amount to `save`, or shows why it was refused. Resolves to whether it was saved. */
  readonly submit: (
    save: (amount: Amount) => Promise<Refusal | null> | Refusal,
  ) => Promise<boolean>;
}

export function useTypedAmount(currency: string, offered: Amount | null = null): TypedAmount {
  const [text, setText] = useState('');
  const { error, clearError, run } = useSave();
  const parsed = text === '' && offered !== null ? offered : parseAmount(text, currency, locale);
  return {
    currency,
    text,
    offered,
    parsed,
    error: error ?? (text !== '' && isRefusal(parsed) ? parsed.message : null),
    setText(next) {
      setText(next);
      clearError();
    },
    submit: (save) => run(() => (isRefusal(parsed) ? parsed : save(parsed))),
  };
}

interface AmountPadProps extends Pick<NumberPadProps, 'label' | 'hint' | 'onEnter'> {
  readonly typed: TypedAmount;
}

export function AmountPad({ typed, ...pad }: AmountPadProps): ReactElement {
  const { currency, text, offered, parsed, error, setText } = typed;
  return (
    <NumberPad
      {...pad}
      text={text}
      placeholder={offered === null ? 'Amount' : formatForTyping(offered, locale)}
      reading={isRefusal(parsed) ? '' : money(parsed, currency)}
      extraKey={smallestUnit(currency) === 1 ? decimalMark(locale) : '00'}
      error={error}
      onChange={setText}
    />
  );
}
