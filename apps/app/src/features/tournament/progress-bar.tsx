import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/ui/theme';
import type { Outlook } from './words';

export function ProgressBar({
  outlook,
  height,
}: {
  readonly outlook: Outlook;
  readonly height: number;
}): ReactElement {
  const { control, gold, down } = useTheme();
  const bar = { height, borderRadius: height / 2 };
  return (
    <View style={[bar, { alignSelf: 'stretch', backgroundColor: control }]}>
      <View
        style={[
          bar,
          {
            width: `${outlook.progress * 100}%`,
            backgroundColor: outlook.isLastMinute ? down : gold,
          },
        ]}
      />
    </View>
  );
}
