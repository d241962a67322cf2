import type { Credential } from '@homepoker/protocol';
import * as Apple from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { radius, size, useTheme } from '@/ui/theme';

export interface NativeApple {
  readonly Button: (props: { readonly onPress: () => void }) => ReactElement;
  /** Null if the user cancels. */
  readonly ask: (nonce: string) => Promise<Credential | null>;
}

const { BLACK, WHITE } = Apple.AppleAuthenticationButtonStyle;

function AppleButton({ onPress }: { readonly onPress: () => void }): ReactElement {
  const { scheme } = useTheme();
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={scheme === 'dark' ? WHITE : BLACK}
      cornerRadius={radius.control}
      style={{ height: size.live }}
      onPress={onPress}
    />
  );
}

async function ask(nonce: string): Promise<Credential | null> {
  try {
    const requestedScopes = [Apple.AppleAuthenticationScope.FULL_NAME];
    const answer = await Apple.signInAsync({ nonce, requestedScopes });
    return {
      provider: 'apple',
      token: answer.identityToken ?? '',
      code: answer.authorizationCode ?? undefined,
      name: answer.fullName?.givenName ?? undefined,
    };
  } catch (error) {
    if ((error as { code?: unknown }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** Null where Apple is reached through a browser instead. */
export const nativeApple: NativeApple | null =
  Platform.OS === 'ios' ? { Button: AppleButton, ask } : null;

export const APPLE_RETURNS_TO: 'web' | 'app' = 'app';

/** The answer comes as a link to `/apple-return`, even if Android has closed the app meanwhile. */
export async function openApplePage(url: string): Promise<void> {
  await openAuthSessionAsync(url, 'homepoker://apple-return');
}
