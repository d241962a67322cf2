import { Children, Fragment, isValidElement, memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SKIPPED_OFF_SCREEN } from '@/platform/off-screen';
import { sameElements } from './same-elements';
import { Text } from './text';
import { hasLargeText, radius, size, type Space, space, themedStyles } from './theme';
import { useTopFirst } from './use-top-first';

interface BoxProps extends ViewProps {
  readonly gap?: Space | 'none';
  /** Takes the room that its neighbours leave. */
  readonly grow?: boolean;
}

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  s: { gap: space.s },
  m: { gap: space.m },
  l: { gap: space.l },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
});

export const boxStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  centred: { alignItems: 'center' },
  trailing: { alignItems: 'flex-end' },
});

export function Column({
  gap = 'none',
  grow,
  align,
  style,
  ...rest
}: BoxProps & { readonly align?: 'centred' | 'trailing' }): ReactElement {
  return (
    <View {...rest} style={[gaps[gap], grow && boxStyles.grow, align && boxStyles[align], style]} />
  );
}

interface RowProps extends BoxProps {
  readonly wrap?: boolean;
  readonly spread?: boolean;
}

export function Row({ gap = 's', grow, wrap, spread, style, ...rest }: RowProps): ReactElement {
  return (
    <View
      {...rest}
      style={[
        boxStyles.row,
        gaps[gap],
        grow && boxStyles.grow,
        wrap && boxStyles.wrap,
        spread && boxStyles.spread,
        style,
      ]}
    />
  );
}

export function Card({ style, ...rest }: BoxProps): ReactElement {
  const styles = useStyles();
  return <Column gap="m" {...rest} style={[styles.card, styles.padded, style]} />;
}

const ROWS_PER_BLOCK = 10;
const MOST_ROWS_UNBLOCKED = 30;

function withDividers(rows: readonly ReactNode[], isAtTop: boolean): ReactElement[] {
  return rows.map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {(index > 0 || !isAtTop) && <Divider />}
      {row}
    </Fragment>
  ));
}

interface BlockProps {
  readonly rows: readonly ReactNode[];
  readonly isAtTop: boolean;
}

/** An entry changes one row of a long list, and the other blocks are passed over whole. */
const Block = memo(
  function Block({ rows, isAtTop }: BlockProps): ReactElement {
    return <View style={useStyles().block}>{withDividers(rows, isAtTop)}</View>;
  },
  (before, after) => sameElements(before.rows, after.rows),
);

/** A card of rows, with a line between each. */
export function List({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  const all = Children.toArray(children);
  const rows = useTopFirst(all);
  if (all.length <= MOST_ROWS_UNBLOCKED)
    return <View style={styles.card}>{withDividers(rows, true)}</View>;
  return (
    <View style={styles.card}>
      {Array.from({ length: Math.ceil(rows.length / ROWS_PER_BLOCK) }, (_, block) => (
        <Block
          key={block}
          isAtTop={block === 0}
          rows={rows.slice(block * ROWS_PER_BLOCK, (block + 1) * ROWS_PER_BLOCK)}
        />
      ))}
    </View>
  );
}

/** Rows in a sheet, lined up with its title. */
export function SheetList({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().flush}>
      <List>{children}</List>
    </View>
  );
}

const Divider = memo(function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
});

interface SectionProps {
  readonly title: string;
  readonly action?: ReactNode;
  readonly children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="region" aria-label={title} style={gaps.s}>
      <Row spread wrap={hasLargeText()} style={styles.sectionHead}>
        <Text role="heading" aria-level={2} variant="label" tone="muted">
          {title}
        </Text>
        {action && <View style={styles.sectionAction}>{action}</View>}
      </Row>
      {children}
    </View>
  );
}

const SECTION_HEAD = 32;

const useStyles = themedStyles((theme) => ({
  card: { backgroundColor: theme.card, borderRadius: radius.card },
  flush: { marginHorizontal: -space.l },
  block: SKIPPED_OFF_SCREEN,
  padded: { padding: space.l },
  divider: { height: 1, marginHorizontal: space.l, backgroundColor: theme.line },
  sectionHead: { minHeight: SECTION_HEAD },
  // A full-sized tap target that does not make the heading taller.
  sectionAction: {
    marginVertical: (SECTION_HEAD - size.tap) / 2,
    marginRight: hasLargeText() ? -space.s : -space.m,
    flexShrink: 1,
  },
}));
