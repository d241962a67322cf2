import { storage } from './storage';
import type { Vault } from './vault';

/** A browser has nothing safer than the site's own storage. */
export const vault: Vault = {
  get: (key) => storage.get(key),
  set: (key, value) => storage.update(key, () => value),
};
