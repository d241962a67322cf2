import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { textScale } from '@/platform/type-scale';
import { Row } from '@/ui/layout';
import { space } from '@/ui/theme';

const MOST_ACROSS = 5;

interface FieldGridProps {
  readonly narrowest?: number;
  /** A short last row keeps the columns above it, instead of stretching. */
  readonly even?: boolean;
  readonly children: ReactNode;
}

/** Short fields side by side, as many as fit. */
export function FieldGrid({ narrowest = 130, even, children }: FieldGridProps): ReactElement {
  const width = [styles.column, { flexBasis: narrowest * textScale() }];
  return (
    <Row wrap gap="none" style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={[width, styles.cell]}>
          {child}
        </View>
      ))}
      {even && Array.from({ length: MOST_ACROSS - 1 }, (_, at) => <View key={at} style={width} />)}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Margins part the rows, since a gap would also follow a row of empty columns.
  grid: { alignItems: 'flex-start', columnGap: space.m, marginBottom: -space.m },
  column: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  cell: { marginBottom: space.m },
});
