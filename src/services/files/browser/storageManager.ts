/** Some WebKit browsers have none, and Safari before 17 only part of one. */
export const storageManager = (): Partial<StorageManager> => navigator.storage ?? {};

/** A browser that will not say is taken to have room. A write that fails then tells. */
export async function freeBytes(): Promise<number> {
  const { quota = Infinity, usage = 0 } = (await storageManager().estimate?.()) ?? {};
  return quota - usage;
}
