import { showNotice } from '@/components/notices';
import { counted } from '@/config/counted';
import { megabytes } from '@/config/megabytes';
import { BackupFlaw, isBackup } from '@/services/backup/format';
import type { ExportedFile, Watch } from '@/services/export/Exporter';
import { openRemixFile } from '../links/remixFile';
import { launchStore } from '../runtime/launchState';
import { services } from '../runtime/services';
import { makeBackup, type MadeBackup } from './backUp';
import { NoRoom, restoreBackup } from './restore';

type BackupWork =
  | { step: 'idle' }
  | { step: 'working'; label: string; fraction: number; cancel(): void }
  /** A share sheet opens only from a press, and making the file has used the first one up. */
  | ({ step: 'ready' } & MadeBackup);

export const useBackupWork = launchStore<BackupWork>(() => ({ step: 'idle' }));

function show(work: BackupWork): void {
  const before = useBackupWork.getState();
  if (before.step === 'ready') before.discard();
  useBackupWork.setState(work, true);
}

const FLAWS = {
  damaged: 'This backup is cut short or damaged, so nothing was changed.',
  newer: 'This backup was made by a newer version of the app. Update the app to restore it.',
  tooLarge: 'This file lists far more than any backup does, so nothing was changed.',
};

function describeFailure(error: unknown): string {
  if (error instanceof BackupFlaw) return FLAWS[error.flaw];
  if (error instanceof NoRoom)
    return `Its recordings need ${megabytes(error.neededBytes)} of free storage. Nothing was changed.`;
  return `That did not work, and nothing was changed. ${(error as Error).message}`;
}

async function run(label: string, work: (watch: Watch) => Promise<BackupWork>): Promise<void> {
  if (useBackupWork.getState().step === 'working') return;
  const attempt = new AbortController();
  const onProgress = (fraction: number) =>
    show({ step: 'working', label, fraction, cancel: () => attempt.abort() });
  onProgress(0);
  try {
    show(await work({ signal: attempt.signal, onProgress }));
  } catch (error) {
    show({ step: 'idle' });
    if (!attempt.signal.aborted) showNotice(describeFailure(error));
  }
}

export const backUp = (): Promise<void> =>
  run('Backing up', async (watch) => ({ step: 'ready', ...(await makeBackup(watch)) }));

export async function saveBackup(file: ExportedFile): Promise<void> {
  const delivery = await services()
    .exporter.send(file, '')
    .catch((error) => showNotice(describeFailure(error)));
  if (delivery === 'saved') showNotice('The backup is in your downloads.');
  if (delivery === 'saved' || delivery === 'shared') show({ step: 'idle' });
}

/** Restores a backup, or opens a remix file. True if a remix is now open. */
export async function openFile(): Promise<boolean> {
  const file = await services().pickFile();
  let opened = false;
  if (!file) return opened;
  await run('Restoring', async (watch) => {
    if (!(await isBackup(file))) {
      opened = await openRemixFile(file);
      return { step: 'idle' };
    }
    const { remixCount, recordingCount, unreadable } = await restoreBackup(file, watch);
    const added = `Added ${counted(remixCount, 'remix', 'remixes')} and ${counted(recordingCount, 'recording')}.`;
    const leftOut = unreadable > 0 ? ` Left out: ${counted(unreadable, 'damaged item')}.` : '';
    showNotice(
      (remixCount + recordingCount > 0 ? added : 'Everything in this backup is here already.') + leftOut,
    );
    return { step: 'idle' };
  });
  return opened;
}
