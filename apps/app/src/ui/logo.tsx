import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { DARK } from './theme';

const SPADE =
  'M0-80c-22 30-68 54-68 92a35 35 0 0 0 59 25c-2 15-8 27-18 37h54c-10-10-16-22-18-37a35 35 0 0 0 59-25c0-38-46-62-68-92z';

/** A gold chip, the same in both themes. */
export function Logo({ size }: { readonly size: number }): ReactElement {
  const { gold, page } = DARK;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-190 -190 380 380">
        <Circle r={190} fill={gold} />
        <Circle
          r={160}
          fill="none"
          stroke={page}
          strokeWidth={38}
          strokeDasharray="44 81.66"
          strokeDashoffset={22}
        />
        <Circle r={118} fill={page} />
        <Path d={SPADE} fill={gold} />
      </Svg>
    </View>
  );
}
