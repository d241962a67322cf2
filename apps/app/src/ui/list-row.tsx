import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { textScale } from '@/platform/type-scale';
import { Column } from './layout';
import { Text } from './text';
import { hasLargeText, radius, size, space } from './theme';
import { Touchable } from './touchable';

export interface ListRowProps extends Pick<
  ViewProps,
  'role' | 'aria-checked' | 'aria-label' | 'testID'
> {
  readonly title: ReactNode;
  readonly detail?: ReactNode;
  readonly leading?: ReactNode;
  /** Shown at the end, as part of the row. */
  readonly trailing?: ReactNode;
  /** Buttons of its own, beside the row. With large text they move under it. */
  readonly actions?: ReactNode;
  readonly onPress?: () => unknown;
}

export function ListRow({
  title,
  detail,
  leading,
  trailing,
  actions,
  onPress,
  testID,
  ...access
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column style={styles.words}>
        {typeof title === 'string' ? <Text variant="strong">{title}</Text> : title}
        {typeof detail === 'string' ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </Column>
      {trailing}
    </>
  );
  const mainStyle = [styles.main, Boolean(actions) && styles.besideActions];
  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Touchable {...access} onPress={() => void onPress()} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: (hasLargeText() ? 140 : 120) * textScale(),
    minWidth: 0,
    flexDirection: 'row',
    flexWrap: hasLargeText() ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.m,
    minHeight: size.live + space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.card,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: (hasLargeText() ? 100 : 80) * textScale(),
    minWidth: 0,
  },
  // A third line of text fits beside the buttons, so that no row moves when one appears.
  besideActions: { paddingRight: space.xs, paddingVertical: space.xs },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingVertical: space.s,
    paddingRight: space.m,
  },
});
