import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TvBoard } from './tv-board';
import { NothingToWatch, useWatchedGame, WatchedGame } from '@/features/watch/watched-game';
import { fillScreen } from '@/platform/full-screen';
import { useKeepAwake } from '@/platform/keep-awake';
import { setPageTitle } from '@/platform/page';
import { IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { DARK, space, ThemeContext } from '@/ui/theme';

/** A watch link on a big screen. It is always dark, since it lights a dim room all night. */
export function TvScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  const { game, connection, clock } = useWatchedGame(code);
  const title = game?.name ?? 'TV view';
  useEffect(() => setPageTitle(title), [title]);
  useKeepAwake();
  const { top, left } = useSafeAreaInsets();
  return (
    <ThemeContext value={DARK}>
      <StatusBar hidden />
      <View
        role="main"
        style={styles.room}
        onStartShouldSetResponder={() => true}
        onResponderRelease={fillScreen}
      >
        {game ? (
          <WatchedGame game={game} clock={clock}>
            <TvBoard isOffline={connection === 'offline'} />
          </WatchedGame>
        ) : (
          <>
            <Text role="heading" aria-level={1} variant="heading" style={styles.title}>
              {title}
            </Text>
            <NothingToWatch connection={connection} />
          </>
        )}
        <View style={{ position: 'absolute', top, left }}>
          <IconButton
            label="Leave the TV view"
            icon={ChevronLeft}
            tone="muted"
            onPress={() => router.replace(`/watch/${code}`)}
          />
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: DARK.page },
  title: { paddingTop: space.m },
});
