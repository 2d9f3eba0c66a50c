import { openDB, type IDBPDatabase } from 'idb';
import { storageManager } from '../files/browser/storageManager';
import type { KeyValueStore } from './KeyValueStore';

const DATABASE = 'music-remix';
const STORE = 'records';

type Schema = { [STORE]: { key: string; value: string } };

/** IndexedDB, because localStorage loses its last seconds when the browser is killed. */
export function createKeyValueStore(): KeyValueStore {
  let connection: Promise<IDBPDatabase<Schema>> | undefined;
  // A browser may drop the connection, as on a full disk. The next call then makes a new one.
  const forget = () => (connection = undefined);
  const database = () =>
    (connection ??= openDB<Schema>(DATABASE, 1, {
      upgrade: (created) => created.createObjectStore(STORE),
      terminated: forget,
    }).catch((error: Error) => {
      forget();
      throw new Error(`This browser will not let the app keep your work. ${error.message}`);
    }));
  const otherTabs = new BroadcastChannel(DATABASE);
  let askedToPersist: Promise<boolean> | undefined;

  return {
    async entries(prefix) {
      const { store } = (await database()).transaction(STORE);
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const [keys, texts] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return keys.map((key, index) => [key, texts[index]]);
    },
    get: async (key) => (await (await database()).get(STORE, key)) ?? null,
    async update(key, change) {
      // Some browsers put the question to the user, so it waits until there is something to keep.
      askedToPersist ??= storageManager().persist?.();
      const transaction = (await database()).transaction(STORE, 'readwrite', { durability: 'strict' });
      const { store, done } = transaction;
      const write = async () => {
        const before = (await store.get(key)) ?? null;
        const after = change(before);
        if (after === before) return false;
        const written = after === null ? store.delete(key) : store.put(after, key);
        // From here the browser finishes the write even if the page ends.
        transaction.commit();
        await written;
        return true;
      };
      const [changed] = await Promise.all([write(), done]);
      if (changed) otherTabs.postMessage(key);
    },
    isKeptForGood: async () => (await (askedToPersist ?? storageManager().persisted?.())) ?? false,
    onChangeElsewhere: (listener) => otherTabs.addEventListener('message', ({ data }) => listener(data)),
    async whileHolding(name, work) {
      await navigator.locks.request(name, { ifAvailable: true }, (lock) => lock && work());
    },
  };
}
