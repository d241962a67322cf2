import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { textScale } from '@/platform/type-scale';
import { Row } from './layout';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './touchable';

export interface TileProps {
  readonly label: string;
  readonly figure: string;
  readonly note?: string;
  readonly onPress?: () => void;
}

/** Three to a row on a phone, and fewer when their figures are long. */
export function Tiles({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <Row wrap style={useStyles().tiles}>
      {children}
    </Row>
  );
}

export function Tile({ label, figure, note, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  const tile = {
    testID: label,
    style: styles.tile,
    children: (
      <>
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text figures variant="heading">
          {figure}
        </Text>
        {note && (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        )}
      </>
    ),
  };
  return onPress ? <Touchable {...tile} onPress={onPress} /> : <View {...tile} />;
}

const useStyles = themedStyles((theme) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: `${Math.min(100, 31 * textScale() ** 0.5)}%`,
    maxWidth: '100%',
    gap: 2,
    padding: space.m,
    borderRadius: radius.card,
    backgroundColor: theme.card,
  },
}));
