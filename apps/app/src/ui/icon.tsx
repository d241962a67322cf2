import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { type Tone, useTheme } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index is very large. */
export type Glyph = LucideIcon;

interface IconProps {
  readonly glyph: Glyph;
  readonly tone?: Tone;
  readonly size?: number;
}

export const Icon = memo(function Icon({
  glyph: Shape,
  tone = 'text',
  size = 20,
}: IconProps): ReactElement {
  const colour = useTheme()[tone];
  return (
    <View aria-hidden>
      <Shape color={colour} size={size} />
    </View>
  );
});
