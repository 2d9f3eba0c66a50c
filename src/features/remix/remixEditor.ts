import { createStore } from 'zustand';
import { isRefusal, type Refusal, type Rule } from '@/services/core/remix/refusal';
import type { Remix } from '@/services/core/remix/schema';

const MAX_UNDO_STEPS = 500;

export interface EditorState {
  remix: Remix | null;
  past: Remix[];
  future: Remix[];
}

export const closedEditor = (): EditorState => ({ remix: null, past: [], future: [] });

const touched = (remix: Remix): Remix => ({ ...remix, updatedAt: new Date().toISOString() });

/** A remix with its undo history. It knows nothing of storage or sound. */
export function createRemixEditor() {
  const store = createStore(closedEditor);
  /** Gestures that have made their step. There may be several, as when two fingers move two faders. */
  let stepped = new WeakSet<object>();

  function setHistory(history: EditorState): void {
    stepped = new WeakSet();
    store.setState(history);
  }

  return {
    store,
    open: (remix: Remix | null): void => setHistory({ remix, past: [], future: [] }),

    /** Edits that pass the same `gesture` object make one undo step, until an edit with none comes between. */
    edit(rule: Rule, gesture?: object): Refusal | null {
      const { remix, past } = store.getState();
      const outcome = remix && rule(remix);
      if (!remix || !outcome || outcome === remix) return null;
      if (isRefusal(outcome)) return outcome;
      const continues = gesture !== undefined && stepped.has(gesture);
      if (gesture) stepped.add(gesture);
      else stepped = new WeakSet();
      store.setState({
        remix: touched(outcome),
        past: continues ? past : [...past, remix].slice(-MAX_UNDO_STEPS),
        future: [],
      });
      return null;
    },

    undo(): void {
      const { remix, past, future } = store.getState();
      const previous = past.at(-1);
      if (!remix || !previous) return;
      setHistory({ remix: touched(previous), past: past.slice(0, -1), future: [...future, remix] });
    },

    redo(): void {
      const { remix, past, future } = store.getState();
      const next = future.at(-1);
      if (!remix || !next) return;
      setHistory({ remix: touched(next), past: [...past, remix], future: future.slice(0, -1) });
    },
  };
}

export type RemixEditor = ReturnType<typeof createRemixEditor>;
