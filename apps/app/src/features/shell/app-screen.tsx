import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { BlindsBanner } from '@/features/tournament/blinds-banner';
import { setPageTitle } from '@/platform/page';
import { Screen, type ScreenProps } from '@/ui/screen';
import { useIsWide } from '@/ui/theme';
import { CurrentToast } from '@/ui/toast';
import { goBack, TabBar } from './navigation';
import { NewReleaseNotice } from './new-release';
import { NotSavedNotice } from './not-saved';
import { ConnectionBadge, ServerFaultNotice, SignedOutNotice } from './sync-status';

interface AppScreenProps extends Omit<ScreenProps, 'status' | 'tabs' | 'notices'> {
  /** A screen of the tab bar, which has no Back. */
  readonly isTab?: boolean;
}

/** A signed-in screen, with its way back and the state of its sync. */
export function AppScreen({ isTab, ...screen }: AppScreenProps): ReactElement {
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  useEffect(() => {
    if (isFocused) setPageTitle(screen.title);
  }, [isFocused, screen.title]);
  return (
    <Screen
      {...screen}
      onBack={isTab ? undefined : (screen.onBack ?? goBack)}
      tabs={isTab && !isWide && <TabBar />}
      status={<ConnectionBadge />}
      notices={
        isFocused && (
          <>
            {isTab && <NewReleaseNotice />}
            <SignedOutNotice />
            <ServerFaultNotice />
            <NotSavedNotice />
            <BlindsBanner />
            <CurrentToast />
          </>
        )
      }
    />
  );
}
