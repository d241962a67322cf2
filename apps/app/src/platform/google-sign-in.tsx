import type { Credential, SignInOptions } from '@homepoker/protocol';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn, GoogleSignInButton } from 'react-native-nitro-google-signin';
import { useTheme } from '@/ui/theme';

type GoogleClient = NonNullable<SignInOptions['googleClient']>;

export interface GoogleButtonProps {
  readonly client: GoogleClient;
  readonly newNonce: () => Promise<string>;
  /** Runs one attempt, which resolves to null if the user cancels. */
  readonly attempt: (ask: () => Promise<Credential | null>) => unknown;
  /** Shown while Google's own button cannot be. */
  readonly standIn: (onPress: () => void) => ReactElement;
  /** False while a tap must not reach Google. */
  readonly isAllowed: boolean;
}

/** On iOS, Google's library stops the app if the build lacks the client's URL scheme. */
export function supportsGoogle({ iosClientId }: GoogleClient): boolean {
  const builtFor = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  return Platform.OS !== 'ios' || (iosClientId !== undefined && iosClientId === builtFor);
}

async function ask(client: GoogleClient, nonce: string): Promise<Credential | null> {
  const { webClientId, iosClientId } = client;
  // The nonce is part of the configuration, so each attempt configures again.
  GoogleOneTapSignIn.configure({ webClientId, iosClientId, nonce });
  await GoogleOneTapSignIn.checkPlayServices();
  const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (type === 'cancelled') return null;
  if (!data) throw new Error('This phone has no Google account.');
  // Only the token was wanted, and the next person may choose another account.
  GoogleOneTapSignIn.signOut().catch(() => undefined);
  return { provider: 'google', token: data.idToken };
}

export function GoogleButton({ client, newNonce, attempt }: GoogleButtonProps): ReactElement {
  return (
    <GoogleSignInButton
      size="wide"
      colorScheme={useTheme().scheme}
      disabled={false}
      signInBehavior="none"
      accessibilityRole="button"
      accessibilityLabel="Sign in with Google"
      style={{ alignSelf: 'center' }}
      onPress={() => void attempt(async () => ask(client, await newNonce()))}
    />
  );
}
