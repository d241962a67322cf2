import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setPageTitle } from '@/platform/page';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, themedStyles, useIsWide } from '@/ui/theme';
import { Logo } from '@/ui/logo';

interface WelcomeProps {
  readonly message: string;
  readonly children: ReactNode;
}

/** The frame of the screens that come before an account. */
export function Welcome({ message, children }: WelcomeProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  useEffect(() => setPageTitle('Sign in'), []);
  return (
    <ScrollView
      role="main"
      keyboardShouldPersistTaps="handled"
      style={styles.page}
      contentContainerStyle={styles.middle}
    >
      <Column
        gap="l"
        style={[styles.column, isWide && styles.compact, { marginTop: top, marginBottom: bottom }]}
      >
        <Column gap="s" align="centred" style={styles.hero}>
          <Logo size={104} />
          <Text role="heading" aria-level={1} variant="title" centred>
            Home Poker
          </Text>
          <Text tone="muted" centred>
            {message}
          </Text>
        </Column>
        {children}
        <Text variant="small" tone="muted" centred>
          A scorekeeper only. It never holds or moves money.
        </Text>
      </Column>
    </ScrollView>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { backgroundColor: theme.page },
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.l },
  column: { flexGrow: 1, width: '100%', maxWidth: 400 },
  compact: { flexGrow: 0 },
  hero: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.l },
}));
