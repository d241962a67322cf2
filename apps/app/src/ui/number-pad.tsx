import Delete from 'lucide-react-native/icons/delete';
import { type ComponentRef, type ReactElement, use, useRef } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { ErrorText, TypingContext } from './field';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text, typeStyles } from './text';
import { hasLargeText, radius, size, space, themedStyles, useTheme } from './theme';
import { Touchable } from './touchable';

export interface NumberPadProps {
  readonly label: string;
  readonly text: string;
  readonly placeholder: string;
  /** What the text was understood as. */
  readonly reading: string;
  /** The key beside 0. */
  readonly extraKey: '.' | ',' | '00';
  readonly error: string | null;
  /** Shown under the number while there is no error. */
  readonly hint?: string;
  readonly onChange: (text: string) => void;
  readonly onEnter: () => unknown;
}

const ERASE = 'Delete';

/** A number with its own keypad, so that no keyboard covers the screen. A real keyboard works too. */
export function NumberPad(props: NumberPadProps): ReactElement {
  const { label, text, placeholder, reading, extraKey, error, hint, onChange, onEnter } = props;
  const styles = useStyles();
  const theme = useTheme();
  const isShort = useWindowDimensions().height < 700;
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const noteTyping = use(TypingContext);
  const press = (key: string): void => {
    noteTyping?.();
    // Or Enter would press this key again.
    input.current?.focus();
    if (key === ERASE) onChange(text.slice(0, -1));
    else onChange(text === '' && /\D/.test(key) ? `0${key}` : text + key);
  };
  return (
    <Column gap="s">
      <Row spread style={styles.readout}>
        <TextInput
          ref={input}
          autoFocus
          aria-label={label}
          inputMode="none"
          showSoftInputOnFocus={false}
          autoComplete="off"
          submitBehavior="submit"
          blurOnSubmit={false}
          value={text}
          placeholder={placeholder}
          placeholderTextColor={theme.muted}
          onChange={noteTyping}
          onChangeText={onChange}
          onSubmitEditing={() => void onEnter()}
          style={[hasLargeText() ? typeStyles.heading : typeStyles.title, styles.input]}
        />
        <Text figures variant="heading" tone="accent">
          {reading}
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
        [extraKey, '0', ERASE],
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
    alignSelf: 'stretch',
    flex: 1,
    minHeight: size.live,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: theme.control,
  },
  shortKey: { minHeight: size.tap },
}));
