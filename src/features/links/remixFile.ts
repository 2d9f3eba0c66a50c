import { showNotice } from '@/components/notices';
import { MAX_REMIX_BYTES } from '@/config/limits';
import { bareDocument } from '@/services/core/remix/bareDocument';
import { parseRemix } from '@/services/core/remix/parseRemix';
import type { Remix } from '@/services/core/remix/schema';
import { fileNameFor } from '@/services/files/fileName';
import type { PickedFile } from '@/services/files/PickedFile';
import { catalogue } from '../catalogue/catalogue';
import { services } from '../runtime/services';
import { adoptRemix, describeMissing } from './receivedRemix';

export async function saveRemixFile(remix: Remix): Promise<void> {
  const { exporter } = services();
  try {
    const draft = exporter.draft(`${fileNameFor(remix.title)}.json`, 'application/json');
    await draft.write(0, new TextEncoder().encode(JSON.stringify(bareDocument(remix), null, 2)));
    if ((await exporter.send(draft.finish(), '')) === 'saved') showNotice('The remix is in your downloads.');
    draft.discard();
  } catch {
    showNotice('The file could not be made. Free some storage space and try again.');
  }
}

const REFUSALS = {
  damaged: 'is not a remix that this app can open',
  newer: 'was made by a newer version of the app. Update the app to open it',
  tooLarge: `is not a remix: it is over the limit of ${MAX_REMIX_BYTES / 1e6} MB`,
};

async function readRemixFile(file: PickedFile) {
  if (file.sizeBytes > MAX_REMIX_BYTES) return { flaw: 'tooLarge' } as const;
  try {
    const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
    return parseRemix(JSON.parse(legacyHookDecode(await file.read(0, file.sizeBytes))), catalogue());
  } catch {
    return { flaw: 'damaged' } as const;
  }
}

/** Opens it as a new remix. False if it was refused, which it says. */
export async function openRemixFile(file: PickedFile): Promise<boolean> {
  const parsed = await readRemixFile(file);
  if (parsed.flaw) {
    showNotice(`“${file.name}” ${REFUSALS[parsed.flaw]}.`);
    return false;
  }
  adoptRemix(parsed.remix);
  const missing = describeMissing(parsed.remix);
  if (missing) showNotice(missing);
  return true;
}
