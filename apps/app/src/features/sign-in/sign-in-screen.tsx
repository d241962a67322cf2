import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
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
      <SignInChoices />
    </Welcome>
  );
}
