import {
  type ComponentRef,
  createContext,
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/platform/announce';
import { Column, Row } from './layout';
import { Text, typeStyles } from './text';
import { radius, size, space, themedStyles, useTheme } from './theme';

interface LabelledProps {
  readonly label: string;
  readonly hint?: string;
  readonly error?: string | null;
  readonly children: ReactNode;
}

export function ErrorText({
  children,
}: {
  readonly children: string | null | undefined;
}): ReactElement | null {
  useAnnouncement(children);
  if (!children) return null;
  return (
    <Text role="alert" variant="caption" tone="down">
      {children}
    </Text>
  );
}

/** A label above any input, and its error or hint below. */
export function Labelled({ label, hint, error, children }: LabelledProps): ReactElement {
  return (
    <Column gap="s">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      <ErrorText>{error}</ErrorText>
      {hint && !error && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** Saves the form that a field stands in. */
export const SubmitContext = createContext<(() => unknown) | undefined>(undefined);

/** Tells the sheet that a field stands in that something has been typed. */
export const TypingContext = createContext<(() => void) | undefined>(undefined);

export interface FieldProps extends Omit<LabelledProps, 'children'>, Omit<TextInputProps, 'style'> {
  readonly ref?: Ref<ComponentRef<typeof TextInput>>;
  /** A button beside the input. */
  readonly action?: ReactNode;
}

/** A field with no label above it, for a search whose placeholder says what it is. */
export function BareField({
  label,
  error,
  action,
  ...input
}: Omit<FieldProps, 'hint'>): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const noteTyping = use(TypingContext);
  return (
    <Row>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={theme.muted}
        keyboardAppearance={theme.scheme}
        autoCorrect={false}
        onChange={noteTyping}
        {...input}
        style={[typeStyles.body, styles.input, Boolean(error) && styles.invalid]}
      />
      {action}
    </Row>
  );
}

export function Field({ hint, ...field }: FieldProps): ReactElement {
  const submit = use(SubmitContext);
  return (
    <Labelled label={field.label} hint={hint} error={field.error}>
      <BareField onSubmitEditing={submit && (() => void submit())} {...field} />
    </Labelled>
  );
}

const useStyles = themedStyles((theme) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: radius.control,
    color: theme.text,
  },
  invalid: { borderColor: theme.down },
}));
