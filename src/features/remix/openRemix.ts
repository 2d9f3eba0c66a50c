import { create } from 'zustand';
import { showNotice } from '@/components/notices';
import { isRefusal, REFUSAL_MESSAGES, type Rule } from '@/services/remix/refusal';
import type { Remix } from '@/services/remix/schema';

const MAX_UNDO_STEPS = 500;

interface OpenRemixState {
  remix: Remix | null;
  past: Remix[];
  future: Remix[];
  /** The gesture that made the latest step, while it may still add to it. */
  gesture: object | null;
}

export const useOpenRemix = create<OpenRemixState>(() => ({
  remix: null,
  past: [],
  future: [],
  gesture: null,
}));

export const openRemix = (remix: Remix | null): void =>
  useOpenRemix.setState({ remix, past: [], future: [], gesture: null });

const touched = (remix: Remix): Remix => ({ ...remix, updatedAt: new Date().toISOString() });

/**
 * Applies a rule to the open remix, or shows its refusal and gives false.
 * Edits in a row that pass the same `gesture` object are one undo step.
 */
export function editRemix(rule: Rule, gesture: object | null = null): boolean {
  const { remix, past, gesture: latest } = useOpenRemix.getState();
  if (!remix) return false;
  const outcome = rule(remix);
  if (isRefusal(outcome)) {
    showNotice(REFUSAL_MESSAGES[outcome]);
    return false;
  }
  if (outcome === remix) return true;
  const continues = gesture !== null && gesture === latest;
  useOpenRemix.setState({
    remix: touched(outcome),
    past: continues ? past : [...past, remix].slice(-MAX_UNDO_STEPS),
    future: [],
    gesture,
  });
  return true;
}

export function undo(): void {
  const { remix, past, future } = useOpenRemix.getState();
  const previous = past.at(-1);
  if (!remix || !previous) return;
  useOpenRemix.setState({
    remix: touched(previous),
    past: past.slice(0, -1),
    future: [...future, remix],
    gesture: null,
  });
}

export function redo(): void {
  const { remix, past, future } = useOpenRemix.getState();
  const next = future.at(-1);
  if (!remix || !next) return;
  useOpenRemix.setState({
    remix: touched(next),
    past: [...past, remix],
    future: future.slice(0, -1),
    gesture: null,
  });
}
