import { dismissNotice, showNotice, useNotice } from '@/components/notices';
import { soundingKey } from '@/services/core/remix/keyMatching';
import { REFUSAL_MESSAGES, type Rule } from '@/services/core/remix/refusal';
import type { Remix } from '@/services/core/remix/schema';
import { catalogue } from '../catalogue/catalogue';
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

/** The auto key follows the first pitched loop, so taking that away retunes all the others. */
function keyChangeInWords(before: Remix): string | null {
  const after = useOpenRemix.getState().remix;
  if (
    before.key !== 'auto' ||
    after?.key !== 'auto' ||
    (after.lanes === before.lanes && after.pads === before.pads)
  )
    return null;
  const [was, is] = [before, after].map((remix) => soundingKey(remix, catalogue()));
  return was && is && was !== is ? `The loop that set the key is gone, so the key is now ${is}.` : null;
}

/** Applies a rule to the open remix, or shows its refusal and gives false. See `RemixEditor.edit` for `gesture`. */
export function editRemix(rule: Rule, gesture?: object): boolean {
  const { remix } = useOpenRemix.getState();
  if (!remix) return false;
  const refusal = editors().active.edit(rule, gesture);
  const message = refusal ? REFUSAL_MESSAGES[refusal] : keyChangeInWords(remix);
  if (message) showNotice(message);
  return refusal === null;
}

/** An edit that takes something away: it says what it `did`, and offers to undo that. */
export function editAndOfferUndo(rule: Rule, did: string): void {
  const { remix } = useOpenRemix.getState();
  if (!remix || !editRemix(rule)) return;
  showNotice(`${did} ${keyChangeInWords(remix) ?? ''}`.trim(), { label: 'Undo', onPress: undo });
  // After any other change, that Undo would take back the wrong thing.
  const { notice } = useNotice.getState();
  const stopWatching = useOpenRemix.subscribe(() => {
    stopWatching();
    if (useNotice.getState().notice === notice) dismissNotice();
  });
}

export const undo = (): void => editors().active.undo();
export const redo = (): void => editors().active.redo();
