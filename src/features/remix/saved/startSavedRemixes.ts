import { z } from 'zod';
import { createRecordStore } from '../../runtime/recordStore';
import { ownEditor } from '../openRemix';
import { openSavedRemix, startAutosave } from './autosave';
import { savedRemixes } from './savedRemixes';

const ID = 'last';

const bookmarks = createRecordStore({
  name: 'openRemix',
  noun: 'note of the open remix',
  schema: z.object({ remixId: z.string().nullable() }),
});

/** Reopens the remix that was open last, and from then on saves every edit. */
export async function startSavedRemixes(): Promise<void> {
  startAutosave();
  await Promise.all([bookmarks.load(), savedRemixes.load()]);
  const lastId = bookmarks.get(ID)?.remixId;
  if (lastId) await openSavedRemix(lastId);

  ownEditor().store.subscribe(({ remix }, before) => {
    if (remix?.id !== before.remix?.id) void bookmarks.put(ID, { remixId: remix?.id ?? null });
  });
}
