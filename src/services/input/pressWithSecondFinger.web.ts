const KEYS = 'button, [role=button], [role=switch]';
/** A finger that travels further than this is scrolling or pinching. */
const TAP_REACH = 12;

/**
 * A browser makes no click of a tap that shares the screen with another finger. So Stop, or a lane's mute, would
 * be dead while the other thumb is on Hold or a slider. This makes the missing click, unless the view declined it.
 */
export function pressWithSecondFinger(): void {
  const landings = new Map<number, { x: number; y: number }>();

  addEventListener('touchstart', ({ touches }) => {
    if (touches.length === 1) return landings.clear();
    for (const { identifier, clientX, clientY } of touches) {
      if (!landings.has(identifier)) landings.set(identifier, { x: clientX, y: clientY });
    }
  });

  addEventListener('touchend', (event) => {
    for (const { identifier, target, clientX, clientY } of event.changedTouches) {
      if (target !== event.target) continue;
      const from = landings.get(identifier);
      landings.delete(identifier);
      if (!from || event.defaultPrevented || Math.hypot(clientX - from.x, clientY - from.y) > TAP_REACH)
        continue;
      // A browser that does make this click must not press the button again.
      if (event.cancelable) event.preventDefault();
      if (target instanceof Element) target.closest<HTMLElement>(KEYS)?.click();
    }
  });
}
