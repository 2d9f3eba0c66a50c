import { useEffect, useRef, type ComponentRef } from 'react';
import type { View } from 'react-native';
import { services } from '../../../runtime/services';
import { viewport } from './viewport';

const WHEEL_PER_DOUBLING = 240;

/** A ref for the view over which a wheel scrolls and zooms. The bars begin `barsX` into it. */
export function useWheel(barsX: number) {
  const view = useRef<ComponentRef<typeof View>>(null);
  useEffect(
    () =>
      services().input.onWheel(view.current, ({ deltaX, deltaY, zooms, x }) => {
        const { furthestY, scrollBy, zoomBy } = viewport();
        if (zooms) zoomBy(2 ** (-deltaY / WHEEL_PER_DOUBLING), Math.max(0, x - barsX));
        else if (furthestY() > 0) scrollBy(deltaX, deltaY);
        // With every lane in view, a plain wheel is free to scroll in time.
        else scrollBy(deltaX + deltaY, 0);
      }),
    [barsX],
  );
  return view;
}
