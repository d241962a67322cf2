import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text, type TextProps } from '@/ui/text';
import { useTheme } from '@/ui/theme';

export const TV = { width: 1920, height: 1080, margin: 56 } as const;

/** Turns a length on a 1920 × 1080 screen into one on this screen. */
export function useTvScale(): (pixels: number) => number {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width / TV.width, height / TV.height);
  return (pixels) => pixels * scale;
}

// Inter's bold figures are about this wide for their height.
const LETTER_WIDTH = 0.62;
// Larger text is only figures, and needs no room for the tail of a g.
const LARGEST_WITH_WORDS = 140;

export function textWidth(text: string, size: number): number {
  return text.length * LETTER_WIDTH * size;
}

interface TvTextProps extends Omit<TextProps, 'children'> {
  readonly size: number;
  /** It shrinks to stay within this width. */
  readonly within?: number;
  /** It shrinks no further, and is cut short instead. */
  readonly smallest?: number;
  readonly children: string;
}

/** One line, sized for across a room and not by the device's text setting. */
export function TvText({
  size,
  within = Infinity,
  smallest = 0,
  variant = 'strong',
  style,
  children,
  ...text
}: TvTextProps): ReactElement {
  const scaled = useTvScale();
  const fontSize = scaled(Math.max(smallest, Math.min(size, within / textWidth(children, 1))));
  const lineHeight = scaled(size * (size > LARGEST_WITH_WORDS ? 1.05 : 1.25));
  return (
    <Text
      figures={variant !== 'body'}
      allowFontScaling={false}
      numberOfLines={1}
      variant={variant}
      {...text}
      style={[{ fontSize, lineHeight, letterSpacing: 0 }, style]}
    >
      {children}
    </Text>
  );
}

interface TvFigureProps {
  readonly label: string;
  readonly figure: string;
  readonly note?: string;
}

const PANEL = { width: 410, padding: 32 } as const;

export function TvFigure({ label, figure, note }: TvFigureProps): ReactElement {
  return (
    <View testID={label}>
      <TvText size={34} variant="body" tone="muted">
        {label}
      </TvText>
      <TvText size={76} within={PANEL.width - 2 * PANEL.padding} variant="display">
        {figure}
      </TvText>
      {note && (
        <TvText size={34} variant="body" tone="muted">
          {note}
        </TvText>
      )}
    </View>
  );
}

export function TvPanel({
  spread,
  children,
}: {
  readonly spread?: boolean;
  readonly children: ReactNode;
}): ReactElement {
  const scaled = useTvScale();
  return (
    <View
      style={{
        width: scaled(PANEL.width),
        padding: scaled(PANEL.padding),
        gap: scaled(14),
        borderRadius: scaled(32),
        justifyContent: spread ? 'space-between' : 'flex-start',
        backgroundColor: useTheme().card,
      }}
    >
      {children}
    </View>
  );
}
