import { showNotice } from '@/components/notices';
import type { Remix } from '@/services/remix/schema';
import { setTitle } from '@/services/remix/settingRules';
import { editRemix, useOpenRemix } from '../openRemix';
import { abandonRemix, saveNow } from './autosave';
import { copyOf } from './copyOf';
import { savedRemixes } from './savedRemixes';

export function renameRemix(id: string, title: string): Promise<void> {
  if (useOpenRemix.getState().remix?.id !== id) return savedRemixes.change(id, { title });
  editRemix(setTitle(title));
  return saveNow();
}

export function duplicateRemix(remix: Remix): Promise<void> {
  const open = useOpenRemix.getState().remix;
  const copy = copyOf(open?.id === remix.id ? open : remix);
  showNotice(`Made “${copy.title}”.`);
  return savedRemixes.put(copy.id, copy);
}

export function deleteRemix(id: string): Promise<void> {
  abandonRemix(id);
  return savedRemixes.remove(id);
}
