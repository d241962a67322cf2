import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { serverName } from '@/features/servers/links';
import { HOME_ORIGIN, serverOrigin, switchServer } from '@/platform/server-origin';
import { Button } from '@/ui/button';
import { AppleReminder } from './apple-reminder';
import { SignInChoices } from './sign-in-choices';
import { Welcome } from './welcome';

export function SignInScreen(): ReactElement {
  const isInvited = usePathname().startsWith('/join/');
  return (
    <Welcome
      message={
        isInvited
          ? 'You have been invited to play. Sign in to join.'
          : 'Buy-ins, cash-outs and who pays whom, for poker among friends.'
      }
    >
      <AppleReminder />
      <SignInChoices />
      {switchServer && (
        <Button
          kind="quiet"
          label="Use my group's own server"
          note={serverOrigin() === HOME_ORIGIN ? undefined : `Now on ${serverName(serverOrigin())}`}
          onPress={() => router.push('/server')}
        />
      )}
    </Welcome>
  );
}
