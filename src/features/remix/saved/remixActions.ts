import { showNotice } from '@/components/notices';
import type { Remix } from '@/services/core/remix/schema';
import { setTitle } from '@/services/core/remix/settingRules';
import { ownEditor } from '../openRemix';
import { abandonRemix, saveNow } from './autosave';
import { copyOf } from './copyOf';
import { savedRemixes } from './savedRemixes';

export function renameRemix(id: string, title: string): Promise<void> {
  if (ownEditor().store.getState().remix?.id !== id) return savedRemixes.change(id, { title });
  ownEditor().edit(setTitle(title));
  return saveNow();
}

export function duplicateRemix(remix: Remix): Promise<void> {
  const open = ownEditor().store.getState().remix;
  const copy = copyOf(open?.id === remix.id ? open : remix);
  showNotice(`Made “${copy.title}”.`);
  return savedRemixes.put(copy.id, copy);
}

export function deleteRemix(id: string): Promise<void> {
  abandonRemix(id);
  return savedRemixes.remove(id);
}
