/** Gesture Handler marks each view that it watches with a touch action. */
const GESTURE_VIEW = '[style*="touch-action: none"], [style*="touch-action: pan-y"]';

/**
 * Chromium ends a quick drag with a fling even where nothing scrolls, and then spends the next tap on stopping it.
 * So Record, pressed just after a flick of a slider, would be lost. A drag whose moves are claimed makes no fling.
 */
export function keepTapsAfterFlicks(): void {
  const landings = new WeakMap<EventTarget, PointerEvent>();

  function claim(this: HTMLElement, event: TouchEvent) {
    const landing = landings.get(this)!;
    const { clientX, clientY } = event.changedTouches[0]!;
    const sideways = Math.abs(clientX - landing.clientX) > Math.abs(clientY - landing.clientY);
    // A slider in a sheet leaves upright drags to the scrolling.
    if (event.cancelable && (sideways || this.style.touchAction === 'none')) event.preventDefault();
  }

  addEventListener('pointerdown', (event) => {
    const view = event.target instanceof Element && event.target.closest<HTMLElement>(GESTURE_VIEW);
    if (!view) return;
    landings.set(view, event);
    view.addEventListener('touchmove', claim, { passive: false });
  });
}
