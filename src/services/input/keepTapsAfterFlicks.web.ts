/** Gesture Handler marks each view that it watches with this. */
const GESTURE_VIEW = '[style*="touch-action: none"]';

const claim = (event: Event) => event.cancelable && event.preventDefault();

/**
 * Chromium ends a quick drag with a fling even where nothing scrolls, and then spends the next tap on stopping it.
 * So Record, pressed just after a flick of a slider, would be lost. A drag whose moves are claimed makes no fling.
 */
export function keepTapsAfterFlicks(): void {
  addEventListener('pointerdown', ({ target }) => {
    if (!(target instanceof Element)) return;
    target.closest(GESTURE_VIEW)?.addEventListener('touchmove', claim, { passive: false });
  });
}
