/** Small things that only the device can do. */
export interface Device {
  keepAwake(awake: boolean): void;
  /** A light tap under the finger: `snap` as a clip meets a bar line, `pad` as one is struck, `record` as a take starts or ends. */
  haptic(kind: 'snap' | 'pad' | 'record'): void;
  /** The app's memory and the device's, where the platform tells. */
  readMemory(): Promise<{ usedBytes: number; totalBytes: number } | null>;
  /** This and `onLeaving` give the function that stops listening. */
  onLowMemory(listener: () => void): () => void;
  /** The app is going out of sight, and may not come back. */
  onLeaving(listener: () => void): () => void;
}
