import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Steady } from './steady';
import { Text } from './text';
import { hasLargeText, size, space, themedStyles, useIsWide } from './theme';

export interface ScreenProps {
  readonly title: string;
  readonly subtitle?: ReactNode;
  /** Without it the screen is a top-level one, with a large title. */
  readonly onBack?: () => void;
  /** A badge before the subtitle, where it takes no room from the title. */
  readonly status?: ReactNode;
  readonly actions?: ReactNode;
  /** Stays under the header while the rest scrolls, unless large text needs the room. */
  readonly pinned?: ReactNode;
  readonly children: ReactNode;
  /** A second column on a wide screen; on a phone it follows the first. */
  readonly aside?: ReactNode;
  /** Messages. They sit above the footer, so that nothing moves under a thumb when one appears. */
  readonly notices?: ReactNode;
  readonly footer?: ReactNode;
  readonly tabs?: ReactNode;
}

function Header({ title, subtitle, status, onBack, actions }: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.header, !onBack && styles.topLevelHeader]}>
      {onBack && <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}
      <Column grow>
        <Text
          role="heading"
          aria-level={1}
          variant={onBack || hasLargeText() ? 'heading' : 'title'}
          numberOfLines={1}
        >
          {title}
        </Text>
        <Row>
          {status}
          {subtitle && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Row>
      </Column>
      {actions}
    </Row>
  );
}

function Scroller({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

export function Screen(props: ScreenProps): ReactElement {
  const { pinned, children, aside, notices, footer, tabs } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTwoColumns = useIsWide() && Boolean(aside);
  const clearOfEdges = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.page, clearOfEdges]}>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        style={[styles.frame, hasTwoColumns && styles.wideFrame]}
      >
        <Header {...props} />
        <View style={styles.columns}>
          <Column grow>
            {pinned && !hasLargeText() && <View style={styles.pinned}>{pinned}</View>}
            <Scroller>
              {hasLargeText() && pinned}
              {children}
              {!hasTwoColumns && aside}
            </Scroller>
            <Column gap="s" style={styles.footer}>
              {notices}
              {footer && <Steady>{footer}</Steady>}
            </Column>
          </Column>
          {hasTwoColumns && (
            <Column grow>
              <Scroller>{aside}</Scroller>
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
      {tabs}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.page },
  frame: { flex: 1, width: '100%', maxWidth: size.column + 2 * space.l, alignSelf: 'center' },
  wideFrame: { maxWidth: 2 * size.column, paddingHorizontal: space.l, paddingVertical: space.m },
  header: { minHeight: 64, paddingHorizontal: space.xs, paddingTop: space.xs },
  topLevelHeader: { minHeight: 76, paddingHorizontal: space.l },
  columns: { flex: 1, flexDirection: 'row' },
  pinned: { paddingHorizontal: space.l, paddingVertical: space.xs },
  scroller: { outlineOffset: -2 },
  content: {
    flexGrow: 1,
    gap: space.m,
    paddingHorizontal: space.l,
    paddingTop: space.xs,
    paddingBottom: space.s,
  },
  footer: { paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.m },
}));
