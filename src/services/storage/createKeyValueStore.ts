import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import type { KeyValueStore } from './KeyValueStore';

export function createKeyValueStore(): KeyValueStore {
  // AsyncStorage has no transactions, but a phone runs one copy of the app, so taking turns is enough.
  const serially = pLimit(1);
  const held = new Set<string>();

  return {
    entries: (prefix) =>
      serially(async () => {
        const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
        return (await AsyncStorage.multiGet(keys)).map(([key, text]) => [key, text ?? '']);
      }),
    get: (key) => serially(() => AsyncStorage.getItem(key)),
    update: (key, change) =>
      serially(async () => {
        const before = await AsyncStorage.getItem(key);
        const after = change(before);
        if (after === before) return;
        await (after === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, after));
      }),
    isKeptForGood: async () => true,
    onChangeElsewhere() {},
    async whileHolding(name, work) {
      if (held.has(name)) return;
      held.add(name);
      await work().finally(() => held.delete(name));
    },
  };
}
