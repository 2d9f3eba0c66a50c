import { useDeferredValue, type ReactNode } from 'react';

/** False in a component's first frame, and true as soon as there is time for more. */
export const useIsLater = (): boolean => useDeferredValue(true, false);

/** Keeps what it holds out of the frame that answers a tap. Its parent should keep its place. */
export function Later({ children }: { children: ReactNode }) {
  return useIsLater() ? children : null;
}
