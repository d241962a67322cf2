import { type Storage, takingTurns } from '@homepoker/sync';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverOrigin } from './server-origin';

// Each server has storage of its own, as it would in a browser.
const PREFIX = `${serverOrigin()} `;

async function get<Value>(key: string): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(PREFIX + key);
  return text === null ? undefined : (JSON.parse(text) as Value);
}

// A phone runs one copy of the app, so taking turns is all that an update needs.
const inTurn = takingTurns();

export const storage: Storage = {
  get,
  keys: async () =>
    (await AsyncStorage.getAllKeys()).flatMap((key) =>
      key.startsWith(PREFIX) ? key.slice(PREFIX.length) : [],
    ),
  update: <Value>(key: string, change: (value: Value | undefined) => Value) =>
    inTurn(async () => {
      const value = change(await get<Value>(key));
      await AsyncStorage.setItem(PREFIX + key, JSON.stringify(value));
      return value;
    }),
  remove: (key) => inTurn(() => AsyncStorage.removeItem(PREFIX + key)),
  onChangeElsewhere: () => () => undefined,
};
