import type { SignInOptions } from '@homepoker/protocol';
import { QueryClient, useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { request } from '@/data/api';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { useAgeCheck } from './age-check';
import { ProviderButton } from './provider-button';
import { KeySheet } from './token-sheets';
import { UNAVAILABLE, useSignIn } from './use-sign-in';

const signedOutQueries = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false } },
});

function isClosed(options: SignInOptions | undefined): boolean {
  return options?.apple === 'off' && options.google === 'off' && !options.newKeyAccounts;
}

/** `isReturning` is for someone whose sign-in has ended, and who needs no new account. */
export function SignInChoices({ isReturning }: { readonly isReturning?: boolean }): ReactElement {
  const options = useQuery<SignInOptions>(
    { queryKey: [], queryFn: () => request('GET /auth/options', {}) },
    signedOutQueries,
  );
  const age = useAgeCheck();
  const signIn = useSignIn(age.isAdult);
  const [isEnteringKey, setIsEnteringKey] = useState(false);

  return (
    <Column gap="s">
      {options.isError && (
        <Notice
          tone="down"
          title={UNAVAILABLE}
          action={<Button kind="quiet" label="Retry" onPress={() => options.refetch()} />}
        />
      )}
      {isClosed(options.data) && !isReturning && (
        <Notice
          tone="pending"
          title="This server takes no new accounts"
          detail="Ask whoever runs it, or have the host add you as a guest."
        />
      )}
      {age.field}
      <ProviderButton provider="apple" options={options.data} purpose="signIn" age={age} />
      <ProviderButton provider="google" options={options.data} purpose="signIn" age={age} />
      {options.data?.newKeyAccounts !== false && !isReturning && (
        <Button
          kind="gold"
          label="Create an account"
          busy={signIn.isBusy}
          onPress={age.guard(signIn.withNewKey)}
        />
      )}
      <ErrorText>{signIn.error}</ErrorText>
      <Button
        kind="quiet"
        icon={KeyRound}
        label="I have an account key or code"
        onPress={age.guard(() => setIsEnteringKey(true))}
      />
      {isEnteringKey && <KeySheet onClose={() => setIsEnteringKey(false)} />}
    </Column>
  );
}
