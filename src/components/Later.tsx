import type { ReactNode } from 'react';
import { useDrawnOnce } from './useDrawnOnce';

/** Keeps what it holds out of the frame that answers a tap. Its parent should keep its place. */
export function Later({ children }: { children: ReactNode }) {
  return useDrawnOnce() ? children : null;
}
