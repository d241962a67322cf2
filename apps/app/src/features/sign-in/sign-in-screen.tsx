import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { serverName } from '@/features/servers/links';
import { HOME_ORIGIN, serverOrigin, switchServer } from '@/platform/server-origin';
import { Button } from '@/ui/button';
import { AppleReminder } from './apple-reminder';
import { SignInChoices } from './sign-in-choices';
import { Welcome } from './welcome';

/** Why to sign in, by the first part of the address that someone followed. */
const REASONS = new Map([
  ['join', 'You have been invited to play. Sign in to join.'],
  ['claim', 'Sign in, or create an account, to keep your results from games as a guest.'],
  ['delete-account', 'Sign in to the account that you want to delete.'],
]);

export function SignInScreen(): ReactElement {
  const [, place = ''] = usePathname().split('/');
  return (
    <Welcome
      message={
        REASONS.get(place) ?? 'Buy-ins, cash-outs and who pays whom, for poker among friends.'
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
