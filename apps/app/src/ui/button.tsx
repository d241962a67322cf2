import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { hasLargeText, radius, size, space, themedStyles, type Tone, useTheme } from './theme';
import { Touchable } from './touchable';

const TONES = {
  gold: 'onGold',
  plain: 'text',
  quiet: 'accent',
  danger: 'down',
} as const satisfies Record<string, Tone>;

export interface ButtonProps {
  readonly label: string;
  /** What a screen reader says, where the label alone does not say enough. It includes the label. */
  readonly spoken?: string;
  /** A second, smaller line. */
  readonly note?: string;
  readonly onPress: () => unknown;
  /** One gold button a screen. */
  readonly kind?: keyof typeof TONES;
  /** Left out with large text, where the words need its room. */
  readonly icon?: Glyph;
  /** For use inside a row. */
  readonly compact?: boolean;
  readonly grow?: boolean;
  readonly disabled?: boolean;
  readonly busy?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, spoken, note, onPress, kind = 'plain', icon, grow, disabled, busy } = props;
  const compact = props.compact ?? kind === 'quiet';
  const styles = useStyles();
  const tone = TONES[kind];
  const spinnerColour = useTheme()[tone];
  return (
    <Touchable
      aria-label={spoken}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      style={[styles.button, styles[kind], compact && styles.compact, grow && styles.grow]}
    >
      {busy && <ActivityIndicator aria-label="Working" color={spinnerColour} />}
      {icon && !busy && !hasLargeText() && (
        <Icon glyph={icon} tone={tone} size={compact ? 18 : 20} />
      )}
      <Column style={styles.words}>
        <Text variant={compact ? 'label' : 'strong'} tone={tone} centred>
          {label}
        </Text>
        {note && (
          <Text variant="small" tone={tone} centred>
            {note}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

interface IconButtonProps {
  readonly label: string;
  readonly icon: Glyph;
  readonly onPress: () => unknown;
  readonly tone?: Tone;
}

export function IconButton({ label, icon, onPress, tone }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => void onPress()} style={useStyles().iconButton}>
      <Icon glyph={icon} tone={tone} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    minHeight: size.live,
    paddingHorizontal: hasLargeText() ? space.s : space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  words: { flexShrink: 1 },
  compact: { minHeight: size.tap, minWidth: size.tap, gap: 6 },
  // Large words stay whole only if each button starts from the width that it needs.
  grow: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: hasLargeText() ? 'auto' : 0,
    alignSelf: 'stretch',
  },
  gold: { backgroundColor: theme.gold },
  plain: { backgroundColor: theme.control },
  quiet: {},
  danger: { backgroundColor: theme.downWash },
  iconButton: {
    width: size.tap,
    height: size.tap,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
}));
