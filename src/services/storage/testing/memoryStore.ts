import type { KeyValueStore } from '../KeyValueStore';

/** A store whose texts the test can see and change, and whose writes it can make fail. */
export function memoryStore(initial: Record<string, string> = {}) {
  const texts = new Map(Object.entries(initial));
  const listeners: ((key: string) => void)[] = [];
  const keyValues = {
    texts,
    full: false,
    entries: async (prefix) => [...texts].filter(([key]) => key.startsWith(prefix)),
    get: async (key) => texts.get(key) ?? null,
    async update(key, change) {
      const text = change(texts.get(key) ?? null);
      if (text === null) texts.delete(key);
      else if (keyValues.full) throw new Error('The disk is full.');
      else texts.set(key, text);
    },
    onChangeElsewhere: (listener) => void listeners.push(listener),
    whileHolding: (_name, work) => work(),
    writeElsewhere(key: string, value: object) {
      texts.set(key, JSON.stringify(value));
      listeners.forEach((listener) => listener(key));
    },
  } satisfies KeyValueStore & Record<string, unknown>;
  return keyValues;
}
