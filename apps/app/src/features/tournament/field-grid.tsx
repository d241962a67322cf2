import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { textScale } from '@/platform/type-scale';
import { Row } from '@/ui/layout';

/** Short fields side by side, as many as fit. */
export function FieldGrid({
  narrowest = 130,
  children,
}: {
  readonly narrowest?: number;
  readonly children: ReactNode;
}): ReactElement {
  return (
    <Row wrap gap="m" style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={[styles.cell, { flexBasis: narrowest * textScale() }]}
        >
          {child}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
