import type { Rivalry } from '@homepoker/protocol';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { radius, useTheme } from '@/ui/theme';

interface RecordBarProps {
  readonly rivalry: Rivalry;
  readonly width: ViewStyle['width'];
}

/** Ahead, level and behind in proportion. Words beside it say the same. */
export function RecordBar({ rivalry, width }: RecordBarProps): ReactElement {
  const { up, outline, down } = useTheme();
  const { games, ahead, behind } = rivalry;
  const parts = [
    { flex: ahead, backgroundColor: up },
    { flex: games - ahead - behind, backgroundColor: outline },
    { flex: behind, backgroundColor: down },
  ];
  return (
    <View aria-hidden style={{ width, height: 8, flexDirection: 'row', gap: 2 }}>
      {parts
        .filter(({ flex }) => flex > 0)
        .map((part) => (
          <View key={part.backgroundColor} style={[part, { borderRadius: radius.round }]} />
        ))}
    </View>
  );
}
