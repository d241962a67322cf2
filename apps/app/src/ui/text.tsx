import { memo, type ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';
import { FONT_FAMILY, textSize } from '@/platform/type-scale';
import { themedStyles, type Tone } from './theme';

function type(
  points: number,
  line: number,
  fontWeight: '400' | '600' | '700',
  letterSpacing = 0,
): TextStyle {
  return {
    fontFamily: FONT_FAMILY,
    fontSize: textSize(points),
    lineHeight: textSize(line),
    fontWeight,
    letterSpacing,
  };
}

export const typeStyles = StyleSheet.create({
  // As large as doubled text already. Any larger, and a figure would break across lines.
  display: { ...type(52, 58, '700', -1.5), fontSize: 52, lineHeight: 58 },
  title: type(28, 34, '700', -0.6),
  figure: type(26, 32, '600', -0.3),
  heading: type(18, 24, '600', -0.2),
  strong: type(16, 22, '600'),
  body: type(16, 22, '400'),
  label: type(14, 20, '600'),
  caption: type(14, 20, '400'),
  small: type(12, 16, '400'),
});

export type TextVariant = keyof typeof typeStyles;

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly tone?: Tone;
  /** Digits of one width, for amounts and clocks. */
  readonly figures?: boolean;
  readonly centred?: boolean;
}

/** Most text is the same after a tap as before it, and is then not drawn again. */
export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  figures,
  centred,
  style,
  ...rest
}: TextProps): ReactElement {
  const styles = useStyles();
  return (
    <NativeText
      allowFontScaling={variant !== 'display'}
      {...rest}
      style={[
        typeStyles[variant],
        styles.fits,
        styles[tone],
        figures && styles.figures,
        centred && styles.centred,
        style,
      ]}
    />
  );
});

const useStyles = themedStyles((theme) => ({
  // The web would set a right-to-left name against the far edge, away from its row's other words.
  fits: { flexShrink: 1, minWidth: 0, textAlign: 'left' },
  figures: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
  text: { color: theme.text },
  muted: { color: theme.muted },
  accent: { color: theme.accent },
  onGold: { color: theme.onGold },
  up: { color: theme.up },
  down: { color: theme.down },
  pending: { color: theme.pending },
}));
