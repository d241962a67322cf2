import * as SecureStore from 'expo-secure-store';

/** Storage for secrets. */
export interface Vault {
  get<Value>(key: string): Promise<Value | undefined>;
  set(key: string, value: unknown): Promise<unknown>;
}

export const vault: Vault = {
  async get<Value>(key: string) {
    const text = await SecureStore.getItemAsync(key);
    return text === null ? undefined : (JSON.parse(text) as Value);
  },
  set: (key, value) => SecureStore.setItemAsync(key, JSON.stringify(value)),
};
