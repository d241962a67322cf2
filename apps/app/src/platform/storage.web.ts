import type { Storage } from '@homepoker/sync';
import * as idb from 'idb-keyval';

const store = idb.createStore('homepoker', 'values');
const otherTabs = new BroadcastChannel('homepoker');

// Values are kept as JSON, since IndexedDB is several times slower to copy a long log as objects.
function parse<Value>(text: string | undefined): Value | undefined {
  return text === undefined ? undefined : (JSON.parse(text) as Value);
}

export const storage: Storage = {
  keys: () => idb.keys<string>(store),
  get: async (key) => parse(await idb.get<string>(key, store)),

  async update<Value>(key: string, change: (value: Value | undefined) => Value) {
    let written: Value | undefined;
    await idb.update<string>(
      key,
      (text) => JSON.stringify((written = change(parse<Value>(text)))),
      store,
    );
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
