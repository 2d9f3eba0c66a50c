import type { Reading, RecordKind } from '@/services/storage/recordKind';
import { launchStore, onLaunchEnd, perLaunch } from './launchState';
import { queueWrite, readWhenWritten } from './pendingWrites';
import { services } from './services';
import { forgetUnreadable, reportUnreadable } from './unreadableRecords';

/**
 * The records of one kind, held in memory and kept in step with storage and with other tabs.
 * A change shows at once. Its promise resolves when it is stored, which may take many tries, and never rejects.
 */
export function createRecordStore<Value extends object>(kind: RecordKind<Value>) {
  const useRecords = launchStore<ReadonlyMap<string, Value>>(() => new Map());
  const stored = perLaunch(() => services().storage.collection(kind));

  const keyOf = (id: string) => `${kind.name}/${id}`;
  const get = (id: string): Value | undefined => useRecords.getState().get(id);

  function show(id: string, value: Value | undefined): void {
    const records = new Map(useRecords.getState());
    if (value) records.set(id, value);
    else records.delete(id);
    useRecords.setState(records, true);
  }

  function report(id: string, { flaw }: Reading<Value>): void {
    if (flaw) reportUnreadable({ key: keyOf(id), noun: kind.noun, flaw, remove: () => remove(id) });
  }

  async function refresh(id: string): Promise<void> {
    const reading = await readWhenWritten(keyOf(id), () => stored().read(id));
    forgetUnreadable(keyOf(id));
    if (reading) report(id, reading);
    show(id, reading?.value);
  }

  async function load(): Promise<void> {
    onLaunchEnd(stored().watch(refresh));
    const records = new Map<string, Value>();
    for (const [id, reading] of await stored().list()) {
      if (reading.value) records.set(id, reading.value);
      else report(id, reading);
    }
    useRecords.setState(records, true);
  }

  function put(id: string, value: Value): Promise<void> {
    show(id, value);
    return queueWrite(keyOf(id), () => stored().update(id, () => value));
  }

  /** Writes these fields alone, so what another tab did to the others stands. */
  async function change(id: string, fields: Partial<Value>): Promise<void> {
    const shown = get(id);
    if (!shown) return;
    show(id, { ...shown, ...fields });
    await queueWrite(keyOf(id), () => stored().update(id, (value) => value && { ...value, ...fields }));
  }

  function remove(id: string): Promise<void> {
    show(id, undefined);
    forgetUnreadable(keyOf(id));
    return queueWrite(keyOf(id), () => stored().remove(id));
  }

  /** What storage holds this moment, which this tab may not have heard of yet. */
  const readStored = (id: string) => stored().read(id);

  return { useRecords, get, readStored, load, put, change, remove };
}
