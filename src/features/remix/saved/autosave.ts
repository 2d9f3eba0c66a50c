import { showNotice } from '@/components/notices';
import type { Remix } from '@/services/core/remix/schema';
import type { Stamp } from '@/services/storage/Storage';
import { onLaunchEnd, perLaunch } from '../../runtime/launchState';
import { queueWrite, readWhenWritten } from '../../runtime/pendingWrites';
import { services } from '../../runtime/services';
import { ownEditor } from '../openRemix';
import { copyOf } from './copyOf';
import { remixKind } from './savedRemixes';

/** Counted from the first unsaved edit, so that edits which never pause are saved all the same. */
const SAVE_DELAY_MS = 400;

/** A remix that this tab has opened, and how far storage has kept up with it. */
interface Draft {
  latest: Remix;
  saved: Remix | null;
  stamp: Stamp;
}

const drafts = perLaunch(() => new Map<string, Draft>());
const stored = perLaunch(() => services().storage.collection(remixKind));
const nextSave = perLaunch<{ timer?: ReturnType<typeof setTimeout> }>(() => ({}));

const keyOf = (id: string) => `${remixKind.name}/${id}`;
const isOpen = (id: string) => ownEditor().store.getState().remix?.id === id;
const isSaved = (draft: Draft) => draft.latest === draft.saved;

/** Two tabs changed one remix at once. Neither may lose, so this tab's version goes on as a copy. */
function branchOff({ latest }: Draft): void {
  const copy = copyOf(latest);
  drafts().delete(latest.id);
  drafts().set(copy.id, { latest: copy, saved: null, stamp: null });
  if (isOpen(latest.id)) ownEditor().open(copy);
  void save(copy.id);
  showNotice(`Another tab changed “${latest.title}” too. Your changes here are kept as “${copy.title}”.`);
}

const save = (id: string): Promise<void> =>
  queueWrite(keyOf(id), async () => {
    const draft = drafts().get(id);
    if (!draft) return;
    if (!isSaved(draft)) {
      const remix = draft.latest;
      const stamp = await stored().replace(id, draft.stamp, remix);
      if (stamp === 'conflict') return branchOff(draft);
      Object.assign(draft, { saved: remix, stamp });
    }
    if (isSaved(draft) && !isOpen(id)) drafts().delete(id);
  });

/** Writes every unsaved edit at once, and resolves when they are stored. */
export async function saveNow(): Promise<void> {
  clearTimeout(nextSave().timer);
  nextSave().timer = undefined;
  await Promise.all(Array.from(drafts().keys(), save));
}

/** Opens the remix as it is stored, or with the edits that still wait to be. False when it cannot be read. */
export async function openSavedRemix(id: string): Promise<boolean> {
  const reading = await stored().read(id);
  const draft = drafts().get(id);
  if (draft && !isSaved(draft)) {
    if (!isOpen(id)) ownEditor().open(draft.latest);
    return true;
  }
  if (!reading?.value) return false;
  if (isOpen(id) && reading.stamp === draft?.stamp) return true;
  drafts().set(id, { latest: reading.value, saved: reading.value, stamp: reading.stamp });
  ownEditor().open(reading.value);
  return true;
}

/** Closes the remix and drops its unsaved edits, which would otherwise bring it back after a delete. */
export function abandonRemix(id: string): void {
  drafts().delete(id);
  if (isOpen(id)) ownEditor().open(null);
}

async function followChangeElsewhere(id: string): Promise<void> {
  if (!isOpen(id)) return;
  const reading = await readWhenWritten(keyOf(id), () => stored().read(id));
  const draft = drafts().get(id);
  if (!draft || !isSaved(draft) || !isOpen(id) || reading?.stamp === draft.stamp) return;
  if (reading?.value) {
    Object.assign(draft, { latest: reading.value, saved: reading.value, stamp: reading.stamp });
    ownEditor().open(reading.value);
  } else if (!reading) {
    abandonRemix(id);
    showNotice(`“${draft.latest.title}” was deleted in another tab.`);
  }
}

export function startAutosave(): void {
  onLaunchEnd(stored().watch(followChangeElsewhere));
  onLaunchEnd(services().device.onLeaving(saveNow));

  ownEditor().store.subscribe(({ remix }, before) => {
    if (remix === before.remix) return;
    if (remix) {
      const draft = drafts().get(remix.id) ?? { latest: remix, saved: null, stamp: null };
      drafts().set(remix.id, Object.assign(draft, { latest: remix }));
    }
    if (remix?.id === before.remix?.id) nextSave().timer ??= setTimeout(saveNow, SAVE_DELAY_MS);
    else void saveNow();
  });
}
