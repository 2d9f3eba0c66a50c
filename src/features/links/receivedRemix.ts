// A remix that has come from someone else, in a link or a file.
import { distinctTitle } from '@/services/core/remix/defaultTitle';
import { loopIdsOf } from '@/services/core/remix/extent';
import type { Remix } from '@/services/core/remix/schema';
import { catalogue } from '../catalogue/catalogue';
import { startNewRemix } from '../remix/newRemix';
import { copyOf } from '../remix/saved/copyOf';
import { savedTitles } from '../remix/saved/savedRemixes';
import { useSettings } from '../settings/settings';

const LONGEST_NAME = 40;

/** Null when the pack has every loop. */
export function describeMissing(remix: Remix): string | null {
  const loopIds = loopIdsOf(remix);
  const missing = [...loopIds].filter((loopId) => !catalogue().entries.has(loopId));
  if (missing.length === 0) return null;
  if (missing.length === loopIds.size)
    return 'This remix is silent here: the app has none of its loops. It may be from another artist’s app.';
  const names = missing.map((loopId) => `“${loopId.slice(0, LONGEST_NAME)}”`).join(', ');
  return `This app does not have ${names}, so it plays without ${missing.length === 1 ? 'that loop' : 'those loops'}.`;
}

/** Makes it the user's own, under ids of its own, so that it can never replace one of theirs. */
export function adoptRemix(remix: Remix): void {
  const title = distinctTitle(remix.title, '', savedTitles());
  startNewRemix({ ...copyOf(remix), title, sensitivity: useSettings.getState().sensitivity });
}
