import { getRandomValues } from 'expo-crypto';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_-';

/** 96 random bits. `randomUUID` is not used because browsers withhold it over plain HTTP. */
export function newId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => ALPHABET[byte % 64]).join('');
}
