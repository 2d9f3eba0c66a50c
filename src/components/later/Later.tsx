import { useEffect, useState, type ReactNode } from 'react';
import { takeTurn, takeTurnAfterDrawing } from './turns';

/** How many of `total` items to draw: `first` at once, and `step` more at each turn. From then on, all that there are. */
export function useGrowingCount(total: number, first: number, step: number): number {
  const [count, setCount] = useState(total > first ? first : Infinity);
  useEffect(() => {
    if (count === Infinity) return;
    const grow = () => setCount(count + step < total ? count + step : Infinity);
    return count === first ? takeTurnAfterDrawing(grow) : takeTurn(grow);
  }, [count, total, first, step]);
  return count;
}

/** False until a component has been drawn, is `ready` and has had its turn, so that a tap is answered before costly parts are rendered. */
export function useLater(ready = true): boolean {
  const [come, setCome] = useState(false);
  useEffect(() => (ready && !come ? takeTurnAfterDrawing(() => setCome(true)) : undefined), [ready, come]);
  return come;
}

/** Keeps what it holds out of the frame that answers a tap. Its parent should keep its place. */
export function Later({ children }: { children: ReactNode }) {
  return useLater() ? children : null;
}
