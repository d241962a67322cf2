import { type Amount, formatMoney, formatSigned } from '@homepoker/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { locale } from '@/platform/locale';
import { Text, type TextProps, type TextVariant } from './text';
import { hasLargeText, type Tone } from './theme';

/** An amount for use inside a sentence. */
export function money(amount: Amount, currency: string): string {
  return formatMoney(amount, currency, locale);
}

/** A result for use inside a sentence. */
export function signedMoney(amount: Amount, currency: string): string {
  return formatSigned(amount, currency, locale);
}

interface MoneyProps extends Omit<TextProps, 'children'> {
  readonly amount: Amount;
  readonly currency: string;
  /** A result: signed, and coloured by its sign. */
  readonly signed?: boolean;
}

function toneOf(amount: Amount): Tone {
  if (amount === 0) return 'muted';
  return amount > 0 ? 'up' : 'down';
}

/** A long figure steps down in size, so that it stays on one line. */
function fitted(variant: TextVariant, figure: string): TextVariant {
  if (figure.length <= 9) return variant;
  if (hasLargeText() && ['display', 'title', 'figure'].includes(variant)) return 'heading';
  return variant === 'display' ? 'title' : variant;
}

export function Money({
  amount,
  currency,
  signed,
  variant = 'strong',
  style,
  ...rest
}: MoneyProps): ReactElement {
  const text = signed ? signedMoney(amount, currency) : money(amount, currency);
  return (
    <Text
      figures
      variant={fitted(variant, text)}
      tone={signed ? toneOf(amount) : 'text'}
      {...rest}
      style={[styles.whole, style]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ whole: { flexShrink: 0, maxWidth: '100%' } });
