/** Long enough to cover a double tap, and short enough to let a post that was stopped be sent again. */
const BUSY_MS = 5000;

/** Sends a form once for a double tap, and asks before long typing is left unsaved. */
export function startForms(): void {
  addEventListener('submit', (event) => {
    const form = event.target as HTMLFormElement;
    if (event.defaultPrevented) return;
    if (form.ariaBusy) return event.preventDefault();
    form.ariaBusy = 'true';
    setTimeout(() => (form.ariaBusy = null), BUSY_MS);
  });

  for (const form of document.querySelectorAll<HTMLFormElement>('form[data-unsaved]')) {
    form.addEventListener('input', () => (form.dataset.unsaved = 'true'));
    addEventListener('beforeunload', (event) => {
      if (form.dataset.unsaved === 'true' && !form.ariaBusy) event.preventDefault();
    });
  }
}
