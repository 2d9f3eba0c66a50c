export interface KeyPress {
  /** As "Space", "Shift+ArrowLeft" or "Mod+z", where Mod is Ctrl or Cmd. */
  combo: string;
  /** The key is being held. */
  repeated: boolean;
}

interface WheelTurn {
  deltaX: number;
  deltaY: number;
  /** Ctrl or Cmd is down, or two fingers pinch a trackpad. */
  zooms: boolean;
  /** The pointer's distance from the view's left edge. */
  x: number;
}

/** A computer's keyboard and wheel. Each method gives a function that stops listening. */
export interface Input {
  /** Hears keys that no text field, dialog or control needs. The listener gives true for a key that it used. */
  onKey(listener: (press: KeyPress) => boolean): () => void;
  /** `view` is the ref of a mounted View. */
  onWheel(view: unknown, listener: (turn: WheelTurn) => void): () => void;
}
