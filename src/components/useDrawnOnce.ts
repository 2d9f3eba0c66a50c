import { useEffect, useState } from 'react';

/**
 * False for a component's first frame, so that a tap is answered before costly parts are rendered. A deferred
 * value would not do: while music plays, each update of a readout begins its render again.
 */
export function useDrawnOnce(): boolean {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    // The first frame draws the component, and the second follows that.
    let request = requestAnimationFrame(
      () => (request = requestAnimationFrame(() => setTimeout(setDrawn, 0, true))),
    );
    return () => cancelAnimationFrame(request);
  }, []);
  return drawn;
}
