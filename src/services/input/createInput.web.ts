import type { Input } from './Input';
import { keepTapsAfterFlicks } from './keepTapsAfterFlicks.web';
import { pressWithSecondFinger } from './pressWithSecondFinger.web';
import { pressWithSpace } from './pressWithSpace.web';

const TYPING = 'input:not([readonly]), textarea, select';
const PRESSABLE = 'button, a, [role=button], [role=switch], [role=radio], [role=tab], [role=checkbox]';
const PIXELS_PER_LINE = 16;

function comboOf({ key, ctrlKey, metaKey, altKey, shiftKey }: KeyboardEvent): string {
  const name = key === ' ' ? 'Space' : key.length === 1 ? key.toLowerCase() : key;
  // Keyboards differ in the modifiers that a symbol needs, so only Ctrl and Cmd count for those.
  const symbol = /^[^a-z]$/.test(name);
  const modifiers = [
    (metaKey || (ctrlKey && !altKey)) && 'Mod',
    altKey && !symbol && 'Alt',
    shiftKey && !symbol && 'Shift',
  ];
  return [...modifiers.filter(Boolean), name].join('+');
}

export function createInput(): Input {
  keepTapsAfterFlicks();
  pressWithSecondFinger();
  pressWithSpace();

  // Space presses a control that was reached by Tab, but not one that merely kept the focus after a click.
  let tabbing = false;
  addEventListener('pointerdown', () => (tabbing = false), true);
  addEventListener('keydown', ({ key }) => (tabbing ||= key === 'Tab'), true);

  function isTaken({ key, target, defaultPrevented }: KeyboardEvent): boolean {
    if (defaultPrevented || document.querySelector('[aria-modal=true]')) return true;
    if (!(target instanceof Element)) return false;
    return target.matches(TYPING) || (key === ' ' && tabbing && target.matches(PRESSABLE));
  }

  return {
    onKey(listener) {
      const hear = (event: KeyboardEvent) => {
        if (isTaken(event) || !listener({ combo: comboOf(event), repeated: event.repeat })) return;
        event.preventDefault();
        event.stopPropagation();
      };
      const listening = new AbortController();
      const { signal } = listening;
      // Space is heard before the focused control gets it. Other keys are heard after, unless it used them.
      addEventListener('keydown', (event) => event.key === ' ' && hear(event), { signal, capture: true });
      addEventListener('keydown', (event) => event.key !== ' ' && hear(event), { signal });
      return () => listening.abort();
    },

    onWheel(view, listener) {
      const element = view as HTMLElement;
      const hear = (event: WheelEvent) => {
        // Else the browser would zoom the page, or take a sideways swipe for Back.
        event.preventDefault();
        const scale = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE;
        const [deltaX, deltaY] = event.shiftKey
          ? [event.deltaX + event.deltaY, 0]
          : [event.deltaX, event.deltaY];
        listener({
          deltaX: deltaX * scale,
          deltaY: deltaY * scale,
          zooms: event.ctrlKey || event.metaKey,
          x: event.clientX - element.getBoundingClientRect().left,
        });
      };
      element.addEventListener('wheel', hear, { passive: false });
      return () => element.removeEventListener('wheel', hear);
    },
  };
}
