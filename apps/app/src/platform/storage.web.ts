import type { Storage } from '@homepoker/sync';
import * as idb from 'idb-keyval';

const store = idb.createStore('homepoker', 'values');
const otherTabs = new BroadcastChannel('homepoker');

export const storage: Storage = {
  keys: () => idb.keys<string>(store),
  get: (key) => idb.get(key, store),

  async update<Value>(key: string, change: (value: Value | undefined) => Value) {
    let written: Value | undefined;
    await idb.update<Value>(key, (value) => (written = change(value)), store);
    otherTabs.postMessage(key);
    return written as Value;
  },

  async remove(key) {
    await idb.del(key, store);
    otherTabs.postMessage(key);
  },

  onChangeElsewhere(listener) {
    const onMessage = (event: MessageEvent<string>): void => listener(event.data);
    otherTabs.addEventListener('message', onMessage);
    return () => otherTabs.removeEventListener('message', onMessage);
  },
};
