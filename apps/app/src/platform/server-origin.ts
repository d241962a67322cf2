// A phone talks to one server for as long as the app runs, and restarts to change it. So no
// request, retry or write can carry one server's sign-in or entries to another.
import { reloadAppAsync } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { KEYCHAIN } from './keychain';

const KEY = 'server';

interface Choice {
  /** Null for the build's own, so that an update may move it. */
  readonly origin: string | null;
  /** Where the app opens after the restart. */
  readonly path?: string;
}

function save(choice: Choice): void {
  SecureStore.setItem(KEY, JSON.stringify(choice), KEYCHAIN);
}

const chosen = JSON.parse(SecureStore.getItem(KEY) ?? '{"origin":null}') as Choice;
if (chosen.path) save({ origin: chosen.origin });

/** The server that this build was made for. */
export const HOME_ORIGIN: string = new URL(
  process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost:8080',
).origin;

export const pathAfterSwitch: string | undefined = chosen.path;

export function serverOrigin(): string {
  return chosen.origin ?? HOME_ORIGIN;
}

/** Null in a browser, whose address is its server. */
export const switchServer: ((origin: string, path: string) => Promise<void>) | null = async (
  origin,
  path,
) => {
  save({ origin: origin === HOME_ORIGIN ? null : origin, path });
  await reloadAppAsync('The server changed');
};
