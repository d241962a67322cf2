import * as SecureStore from 'expo-secure-store';
import { KEYCHAIN } from './keychain';
import { serverOrigin } from './server-origin';

/** Storage for secrets. */
export interface Vault {
  get<Value>(key: string): Promise<Value | undefined>;
  set(key: string, value: unknown): Promise<unknown>;
}

/** Secure storage takes few characters in a key. No two servers may end up with the same one. */
function keyFor(key: string): string {
  return `${serverOrigin()} ${key}`.replace(/[^a-z0-9.-]/gi, (mark) => `_${mark.charCodeAt(0)}_`);
}

export const vault: Vault = {
  async get<Value>(key: string) {
    const text = await SecureStore.getItemAsync(keyFor(key));
    return text === null ? undefined : (JSON.parse(text) as Value);
  },
  set: (key, value) => SecureStore.setItemAsync(keyFor(key), JSON.stringify(value), KEYCHAIN),
};
