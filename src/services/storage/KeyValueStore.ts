/** What each platform gives the store: text under keys. Calls take effect in the order in which they are made. */
export interface KeyValueStore {
  entries(prefix: string): Promise<[key: string, text: string][]>;
  get(key: string): Promise<string | null>;
  /** Reads and writes as one step, which no other tab can come between. Null stands for no text. */
  update(key: string, change: (text: string | null) => string | null): Promise<void>;
  /** False where the platform may erase it all unasked. */
  isKeptForGood(): Promise<boolean>;
  /** Tells of keys that another tab has written. */
  onChangeElsewhere(listener: (key: string) => void): void;
  /** Does the work unless the name is held already, here or in another tab. A tab that dies lets go. */
  whileHolding(name: string, work: () => Promise<void>): Promise<void>;
}
