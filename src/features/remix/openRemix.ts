import { create } from 'zustand';
import { showNotice } from '@/components/notices';
import { isRefusal, REFUSAL_MESSAGES, type Rule } from '@/services/remix/refusal';
import type { Remix } from '@/services/remix/schema';

const MAX_UNDO_STEPS = 500;

interface OpenRemixState {
  remix: Remix | null;
  past: Remix[];
  future: Remix[];
}

export const useOpenRemix = create<OpenRemixState>(() => ({ remix: null, past: [], future: [] }));

/** Gestures that have made their step. There may be several, as when two fingers move two faders. */
let stepped = new WeakSet<object>();

function setHistory(history: OpenRemixState): void {
  stepped = new WeakSet();
  useOpenRemix.setState(history);
}

export const openRemix = (remix: Remix | null): void => setHistory({ remix, past: [], future: [] });

const touched = (remix: Remix): Remix => ({ ...remix, updatedAt: new Date().toISOString() });

/**
 * Applies a rule to the open remix, or shows its refusal and gives false.
 * Edits that pass the same `gesture` object make one undo step, until an edit with none comes between.
 */
export function editRemix(rule: Rule, gesture?: object): boolean {
  const { remix, past } = useOpenRemix.getState();
  if (!remix) return false;
  const outcome = rule(remix);
  if (isRefusal(outcome)) {
    showNotice(REFUSAL_MESSAGES[outcome]);
    return false;
  }
  if (outcome === remix) return true;
  const continues = gesture !== undefined && stepped.has(gesture);
  if (gesture) stepped.add(gesture);
  else stepped = new WeakSet();
  useOpenRemix.setState({
    remix: touched(outcome),
    past: continues ? past : [...past, remix].slice(-MAX_UNDO_STEPS),
    future: [],
  });
  return true;
}

export function undo(): void {
  const { remix, past, future } = useOpenRemix.getState();
  const previous = past.at(-1);
  if (!remix || !previous) return;
  setHistory({ remix: touched(previous), past: past.slice(0, -1), future: [...future, remix] });
}

export function redo(): void {
  const { remix, past, future } = useOpenRemix.getState();
  const next = future.at(-1);
  if (!remix || !next) return;
  setHistory({ remix: touched(next), past: [...past, remix], future: future.slice(0, -1) });
}
