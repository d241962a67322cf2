import {
  type Amount,
  decimalMark,
  formatForTyping,
  isRefusal,
  parseAmount,
  type Refusal,
  smallestUnit,
} from '@homepoker/core';
import Delete from 'lucide-react-native/icons/delete';
import { type ReactElement, useState } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { locale } from '@/platform/locale';
import { ErrorText } from './field';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { money } from './money';
import { Text, typeStyles } from './text';
import { radius, size, space, themedStyles, useTheme } from './theme';
import { Touchable } from './touchable';

export interface TypedAmount {
  readonly currency: string;
  readonly text: string;
  /** Stands in until something is typed. */
  readonly offered: Amount | null;
  readonly parsed: Amount | Refusal;
  readonly error: string | null;
  readonly setText: (text: string) => void;
  /** Hands the amount to `save`, or shows why it was refused. Resolves to whether it was saved. */
  readonly submit: (save: (amount: Amount) => Promise<Refusal | null>) => Promise<boolean>;
}

export function useTypedAmount(currency: string, offered: Amount | null = null): TypedAmount {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const parsed = text === '' && offered !== null ? offered : parseAmount(text, currency, locale);
  return {
    currency,
    text,
    offered,
    parsed,
    error: error ?? (text !== '' && isRefusal(parsed) ? parsed.message : null),
    setText(next) {
      setText(next);
      setError(null);
    },
    async submit(save) {
      if (isSaving) return false;
      setIsSaving(true);
      const refusal = isRefusal(parsed) ? parsed : await save(parsed);
      setError(refusal?.message ?? null);
      setIsSaving(false);
      return refusal === null;
    },
  };
}

interface AmountPadProps {
  readonly label: string;
  readonly typed: TypedAmount;
  /** Shown under the amount while there is no error. */
  readonly hint?: string;
  readonly onEnter: () => unknown;
}

const ERASE = 'Delete';

/** An amount with its own keypad, so that no keyboard covers the screen. A real keyboard works too. */
export function AmountPad({ label, typed, hint, onEnter }: AmountPadProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const isShort = useWindowDimensions().height < 700;
  const { currency, text, offered, parsed, error, setText } = typed;
  const mark = smallestUnit(currency) === 1 ? decimalMark(locale) : '00';
  const press = (key: string): void => {
    if (key === ERASE) setText(text.slice(0, -1));
    else setText(text === '' && key === decimalMark(locale) ? `0${key}` : text + key);
  };
  return (
    <Column gap="s">
      <Row spread style={styles.readout}>
        <TextInput
          autoFocus
          aria-label={label}
          inputMode="none"
          showSoftInputOnFocus={false}
          autoComplete="off"
          submitBehavior="submit"
          value={text}
          placeholder={offered === null ? 'Amount' : formatForTyping(offered, locale)}
          placeholderTextColor={theme.muted}
          onChangeText={setText}
          onSubmitEditing={() => void onEnter()}
          style={[typeStyles.title, styles.input]}
        />
        <Text figures variant="heading" tone="accent">
          {isRefusal(parsed) ? '' : money(parsed, currency)}
        </Text>
      </Row>
      <Column style={styles.message}>
        <ErrorText>{error}</ErrorText>
        {!error && hint && (
          <Text figures variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </Column>
      {[
        ['1', '2', '3'],
        ['4', '5', '6'],
        ['7', '8', '9'],
        [mark, '0', ERASE],
      ].map((keys) => (
        <Row key={keys[0]}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={key}
              tabIndex={-1}
              onPress={() => press(key)}
              style={[styles.key, isShort && styles.shortKey]}
            >
              {key === ERASE ? (
                <Icon glyph={Delete} size={24} />
              ) : (
                <Text variant="figure">{key}</Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  readout: { borderBottomWidth: 2, borderColor: theme.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.tap,
    color: theme.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  message: { minHeight: 20, marginBottom: space.xs },
  key: {
    flex: 1,
    minHeight: size.live,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: theme.control,
  },
  shortKey: { minHeight: size.tap },
}));
