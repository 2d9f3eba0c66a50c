import type { KeyValueStore } from './KeyValueStore';
import { decodeRecord, encodeRecord, type Reading, type RecordKind } from './recordKind';

/** Stands for exactly what was stored at one moment. Null when nothing was. */
export type Stamp = string | null;

/** The records of one kind. Only `remove` ever touches a record that cannot be read. */
export interface Collection<Value> {
  list(): Promise<Map<string, Reading<Value>>>;
  read(id: string): Promise<(Reading<Value> & { stamp: Stamp }) | null>;
  /** Changes what is stored at that very moment. Giving null writes nothing. */
  update(id: string, change: (stored: Value | null) => Value | null): Promise<void>;
  /** Writes unless someone else has since `stamp`, and gives the new stamp if so. */
  replace(id: string, stamp: Stamp, value: Value): Promise<Stamp | 'conflict'>;
  remove(id: string): Promise<void>;
  /** Tells of records written by another tab, or through another collection. */
  watch(listener: (id: string) => void): () => void;
}

export interface Storage extends Pick<KeyValueStore, 'whileHolding' | 'isKeptForGood'> {
  collection<Value extends object>(kind: RecordKind<Value>): Collection<Value>;
}

export function storageOn(keyValues: KeyValueStore): Storage {
  const watchers = new Set<{ owner: object; prefix: string; listener: (id: string) => void }>();
  function announce(key: string, writer?: object): void {
    for (const { owner, prefix, listener } of watchers) {
      if (owner !== writer && key.startsWith(prefix)) listener(key.slice(prefix.length));
    }
  }
  keyValues.onChangeElsewhere(announce);

  function collection<Value extends object>(kind: RecordKind<Value>): Collection<Value> {
    const prefix = `${kind.name}/`;
    async function write(id: string, change: (text: string | null) => string | null): Promise<void> {
      await keyValues.update(prefix + id, change);
      announce(prefix + id, records);
    }

    const records: Collection<Value> = {
      async list() {
        const entries = await keyValues.entries(prefix);
        return new Map(entries.map(([key, text]) => [key.slice(prefix.length), decodeRecord(kind, text)]));
      },
      async read(id) {
        const text = await keyValues.get(prefix + id);
        return text === null ? null : { ...decodeRecord(kind, text), stamp: text };
      },
      update: (id, change) =>
        write(id, (text) => {
          const stored = text === null ? null : decodeRecord(kind, text);
          const value = stored?.flaw ? null : change(stored?.value ?? null);
          return value ? encodeRecord(kind, value) : text;
        }),
      async replace(id, stamp, value) {
        const next = encodeRecord(kind, value);
        let conflict = false;
        await write(id, (text) => {
          conflict = text !== null && text !== stamp;
          return conflict ? text : next;
        });
        return conflict ? 'conflict' : next;
      },
      remove: (id) => write(id, () => null),
      watch(listener) {
        const watcher = { owner: records, prefix, listener };
        watchers.add(watcher);
        return () => void watchers.delete(watcher);
      },
    };
    return records;
  }

  return { collection, whileHolding: keyValues.whileHolding, isKeptForGood: keyValues.isKeptForGood };
}
