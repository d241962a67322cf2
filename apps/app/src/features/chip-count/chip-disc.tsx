import type { ChipColour } from '@homepoker/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '@/ui/theme';

// The clay's own colours, the same in either theme.
const CLAY: Record<ChipColour, string> = {
  white: '#F4F2EB',
  red: '#D0342C',
  blue: '#2563C9',
  green: '#1E8A4C',
  black: '#16181A',
  purple: '#7C4DC4',
  yellow: '#F2CE3D',
  orange: '#EE8430',
  pink: '#F08FB8',
  grey: '#8A9199',
};

export function colourName(colour: ChipColour): string {
  return colour.charAt(0).toUpperCase() + colour.slice(1);
}

export function ChipDisc({ colour }: { readonly colour: ChipColour }): ReactElement {
  return <View style={[useStyles().disc, { backgroundColor: CLAY[colour] }]} />;
}

const useStyles = themedStyles((theme) => ({
  disc: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: theme.outline,
  },
}));
