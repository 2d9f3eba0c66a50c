import { showNotice } from '@/components/notices';
import { REFUSAL_MESSAGES, type Rule } from '@/services/core/remix/refusal';
import type { Remix } from '@/services/core/remix/schema';
import { launchStore, perLaunch } from '../runtime/launchState';
import { closedEditor, createRemixEditor, type RemixEditor } from './remixEditor';

/** The remix that is seen and heard: the user's own, or one that is being visited. */
export const useOpenRemix = launchStore(closedEditor);

const editors = perLaunch(() => {
  const own = createEditor();
  return { own, active: own };
});

function createEditor(): RemixEditor {
  const editor = createRemixEditor();
  editor.store.subscribe((state) => editors().active === editor && useOpenRemix.setState(state));
  return editor;
}

function activate(editor: RemixEditor): void {
  if (editors().active === editor) return;
  editors().active = editor;
  useOpenRemix.setState(editor.store.getState());
}

/** The one editor whose remix is saved. */
export const ownEditor = (): RemixEditor => editors().own;

export function openRemix(remix: Remix | null): void {
  ownEditor().open(remix);
  activate(ownEditor());
}

/** Shows and plays a remix without saving it. Ending the visit brings back the user's own, with its history. */
export function visitRemix(remix: Remix): () => void {
  const guest = createEditor();
  guest.open(remix);
  activate(guest);
  return () => {
    if (editors().active === guest) activate(ownEditor());
  };
}

/** Applies a rule to the open remix, or shows its refusal and gives false. See `RemixEditor.edit` for `gesture`. */
export function editRemix(rule: Rule, gesture?: object): boolean {
  if (!useOpenRemix.getState().remix) return false;
  const refusal = editors().active.edit(rule, gesture);
  if (refusal) showNotice(REFUSAL_MESSAGES[refusal]);
  return refusal === null;
}

export const undo = (): void => editors().active.undo();
export const redo = (): void => editors().active.redo();
