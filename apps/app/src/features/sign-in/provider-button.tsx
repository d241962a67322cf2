import type { Credential, SignInOptions } from '@homepoker/protocol';
import { usePathname } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ApiError } from '@/data/api';
import { nativeApple } from '@/platform/apple-sign-in';
import { GoogleButton, supportsGoogle } from '@/platform/google-sign-in';
import { HOME_ORIGIN, serverOrigin } from '@/platform/server-origin';
import { Button } from '@/ui/button';
import { ErrorText } from '@/ui/field';
import type { AgeCheck } from './age-check';
import { leaveForApple, newNonce, present, type Purpose } from './credentials';
import { TestNameSheet } from './token-sheets';
import { SignInError, useAttempts } from './use-sign-in';

type Provider = Credential['provider'];

export const PROVIDER_NAMES: Record<Provider, string> = { apple: 'Apple', google: 'Google' };

/** Why the provider cannot be used here, if it cannot. */
function obstacle(provider: Provider, options: SignInOptions): string | undefined {
  if (options[provider] === 'test') return undefined;
  if (options[provider] === 'off') return 'Not set up on this server';
  // A token made for this app would also open the user's account on the app's own server.
  if (serverOrigin() !== HOME_ORIGIN) return 'Use it in a browser, then add this device';
  const { appleFlows, googleClient } = options;
  const isSetUp =
    provider === 'apple'
      ? appleFlows?.[nativeApple ? 'ios' : 'browser']
      : googleClient && supportsGoogle(googleClient);
  return isSetUp ? undefined : 'Not set up for this kind of device';
}

/** Google's library gives no code, only a message. On Android that is a Java class and its stack. */
function providerFault(provider: Provider, { message }: Error): SignInError {
  const cause = message.split('\n')[0]?.replace(/^[\w.]+Exception: /, '');
  return new SignInError(`${PROVIDER_NAMES[provider]} could not sign you in. ${cause}`);
}

interface ProviderButtonProps {
  readonly provider: Provider;
  readonly options: SignInOptions | undefined;
  readonly purpose: Purpose;
  readonly age?: AgeCheck;
}

/** Signs in with Apple or Google, by whichever flow this device has. Cancelling shows nothing. */
export function ProviderButton({
  provider,
  options,
  purpose,
  age,
}: ProviderButtonProps): ReactElement {
  const { isBusy, error, run } = useAttempts();
  const [isTesting, setIsTesting] = useState(false);
  const pathname = usePathname();
  const guard = age?.guard ?? ((proceed: () => unknown) => () => void proceed());
  const note = options && obstacle(provider, options);

  const attempt = (ask: () => Promise<Credential | null>): void => {
    const work = async (): Promise<void> => {
      const credential = await ask().catch((failure: unknown) => {
        throw failure instanceof Error && !(failure instanceof ApiError)
          ? providerFault(provider, failure)
          : failure;
      });
      if (credential) await present(credential, purpose);
    };
    if (!isBusy) guard(() => run(work))();
  };
  const plain = (onPress: () => void): ReactElement => (
    <Button
      label={`Sign in with ${PROVIDER_NAMES[provider]}`}
      note={note}
      busy={isBusy}
      disabled={!options || note !== undefined}
      onPress={onPress}
    />
  );

  function button(): ReactElement {
    if (options?.[provider] !== 'on' || note) return plain(guard(() => setIsTesting(true)));
    if (provider === 'google' && options.googleClient) {
      return (
        <GoogleButton
          client={options.googleClient}
          newNonce={newNonce}
          attempt={attempt}
          standIn={plain}
          isAllowed={age?.isAdult ?? true}
        />
      );
    }
    if (!nativeApple) return plain(guard(() => run(() => leaveForApple(purpose, pathname))));
    const { Button: AppleButton, ask } = nativeApple;
    return <AppleButton onPress={() => attempt(async () => ask(await newNonce()))} />;
  }

  return (
    <>
      {button()}
      <ErrorText>{error}</ErrorText>
      {isTesting && (
        <TestNameSheet
          onSubmit={(name) => present({ provider, token: `test:${name}` }, purpose)}
          onClose={() => setIsTesting(false)}
        />
      )}
    </>
  );
}
