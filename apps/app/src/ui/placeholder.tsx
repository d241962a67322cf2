import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { type Glyph, Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { radius, space, themedStyles, useTheme } from './theme';

interface PlaceholderProps {
  readonly icon: Glyph;
  readonly title: string;
  readonly detail?: string;
  readonly children?: ReactNode;
}

/** What a screen shows when it is empty or has failed. It says what to do next. */
export function Placeholder({ icon, title, detail, children }: PlaceholderProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="m" align="centred" style={styles.middle}>
      <View style={styles.disc}>
        <Icon glyph={icon} tone="accent" size={32} />
      </View>
      <Text variant="heading" centred>
        {title}
      </Text>
      {detail && (
        <Text tone="muted" centred>
          {detail}
        </Text>
      )}
      {children}
    </Column>
  );
}

export function Loading(): ReactElement {
  const { muted } = useTheme();
  return (
    <View style={useStyles().middle}>
      <ActivityIndicator aria-label="Loading" size="large" color={muted} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  middle: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
  disc: { padding: 20, borderRadius: radius.round, backgroundColor: theme.card },
}));
