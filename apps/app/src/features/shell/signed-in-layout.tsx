import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { type Account, accountStore } from '@/data/account';
import { useFollowHome } from '@/data/home';
import { openSession, type Session, SessionContext } from '@/data/session';
import { PhoneAlerts } from '@/features/notifications/on-phone';
import { SignInScreen } from '@/features/sign-in/sign-in-screen';
import { MyAlarms } from '@/features/tournament/my-alarms';
import { useIsWide } from '@/ui/theme';
import { later, useLaterScript } from './later';
import { SideBar, TABS } from './navigation';
import { ReleaseLookout } from './new-release';

const ProfileSetupScreen = later('ProfileSetupScreen');

/** Sign-in takes the place of whatever was asked for, so that an invite link outlasts it. */
export function SignedInLayout(): ReactElement | null {
  const account = useStore(accountStore);
  if (account === undefined) return null;
  return account ? <WithSession key={account.user.id} account={account} /> : <SignedOut />;
}

function SignedOut(): ReactElement {
  useLaterScript();
  return <SignInScreen />;
}

function useOpenSession(userId: string): Session | null {
  const [opened, setOpened] = useState<Session | Error | null>(null);
  useEffect(() => {
    const opening = openSession(userId);
    opening.then(setOpened, setOpened);
    return () =>
      void opening.then(
        (session) => session.close(),
        () => undefined,
      );
  }, [userId]);
  if (opened instanceof Error) throw opened;
  return opened;
}

function WithSession({ account }: { readonly account: Account }): ReactElement | null {
  const { user, newKey } = account;
  const session = useOpenSession(user.id);
  const signedIn = useMemo(() => session && { session, user }, [session, user]);
  if (!signedIn) return null;
  return (
    <SessionContext value={signedIn}>
      <QueryClientProvider client={signedIn.session.queries}>
        {user.hasProfile || account.session === null ? (
          <Screens />
        ) : (
          <ProfileSetupScreen newKey={newKey} />
        )}
      </QueryClientProvider>
    </SessionContext>
  );
}

function Screens(): ReactElement {
  const isWide = useIsWide();
  useFollowHome();
  return (
    <View style={styles.frame}>
      <ReleaseLookout />
      <PhoneAlerts />
      <MyAlarms />
      {isWide && <SideBar />}
      <View style={styles.screens}>
        <Stack screenOptions={{ headerShown: false }}>
          {TABS.map(({ route }) => (
            <Stack.Screen key={route} name={route} options={{ animation: 'none' }} />
          ))}
        </Stack>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1, minWidth: 0 },
});
