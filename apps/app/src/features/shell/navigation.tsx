import { router, usePathname } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Spade from 'lucide-react-native/icons/spade';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { textScale } from '@/platform/type-scale';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Logo } from '@/ui/logo';
import { Text } from '@/ui/text';
import { hasLargeText, radius, size, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

export const TABS = [
  { route: 'index', path: '/', label: 'Home', icon: House },
  { route: 'history', path: '/history', label: 'History', icon: History },
  { route: 'stats', path: '/stats', label: 'Stats', icon: ChartLine },
  { route: 'public', path: '/public', label: 'Public', icon: Spade },
  { route: 'settings', path: '/settings', label: 'Settings', icon: Settings },
] as const;

/** After a reload or a link there is nothing to go back to, so Back leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  router.dismissTo('/');
}

function TabLinks({ upright }: { readonly upright: boolean }): ReactElement[] {
  const styles = useStyles();
  const pathname = usePathname();
  return TABS.map(({ path, label, icon }) => {
    const isCurrent = pathname === path;
    const tone = isCurrent ? 'accent' : 'muted';
    return (
      <Touchable
        key={path}
        role="link"
        aria-current={isCurrent ? 'page' : undefined}
        onPress={() => (path === '/' ? goHome() : router.navigate(path))}
        style={upright ? [styles.sideLink, isCurrent && styles.currentSideLink] : styles.tab}
      >
        <Icon glyph={icon} tone={tone} size={22} />
        <Text
          variant={upright ? 'strong' : 'small'}
          tone={tone}
          numberOfLines={1}
          allowFontScaling={upright}
          style={!upright && styles.tabLabel}
        >
          {label}
        </Text>
      </Touchable>
    );
  });
}

export function TabBar(): ReactElement {
  return (
    <View role="navigation" style={useStyles().tabBar}>
      <TabLinks upright={false} />
    </View>
  );
}

export function SideBar(): ReactElement {
  const styles = useStyles();
  return (
    <View role="navigation" style={styles.sideBar}>
      <Row gap="m" style={styles.brand}>
        <Logo size={28} />
        <Text variant="heading">Home Poker</Text>
      </Row>
      <TabLinks upright />
    </View>
  );
}

// Five labels any larger than this do not fit across a small phone.
const TAB_SCALE = Math.min(textScale(), 1.7);

const useStyles = themedStyles((theme) => ({
  tabBar: { flexDirection: 'row', borderTopWidth: 1, borderColor: theme.line },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    // Large labels fit only if each takes the width that it needs.
    flexBasis: hasLargeText() ? 'auto' : 0,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    outlineOffset: -2,
  },
  tabLabel: { fontSize: 12 * TAB_SCALE, lineHeight: 16 * TAB_SCALE },
  sideBar: {
    width: size.sidebar,
    gap: space.xs,
    padding: space.m,
    borderRightWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.page,
  },
  brand: { minHeight: 76, paddingHorizontal: space.m },
  sideLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.tap,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
  currentSideLink: { backgroundColor: theme.card },
}));
