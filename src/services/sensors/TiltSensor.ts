import type { Vector } from './upward';

export type TiltAccess = 'absent' | 'needsPermission' | 'refused' | 'ready';

export interface TiltSensor {
  /** Says whether tilt can be read, and again whenever that changes. */
  watchAccess(listener: (access: TiltAccess) => void): void;
  /** Call it from a tap. The answer comes through `watchAccess`. */
  askPermission(): void;
  /** Gives the way up, as the screen sees it, until the returned function is called. */
  listen(listener: (up: Vector) => void): () => void;
}
