import { showLocalTimes } from './times';

/** Longer than the gap in a double click, whose second half would land on Undo. */
const SETTLE_MS = 500;
/** The buttons that decide without asking first. */
const AT_ONCE = '[data-decides] .asks > form button';

function revealForm({ target }: Event): void {
  if (!(target instanceof HTMLDetailsElement) || !target.open) return;
  target.querySelector('form')?.scrollIntoView({ block: 'nearest' });
  target.querySelector('textarea')?.focus();
}

function ignoreSecondClick(event: MouseEvent): void {
  const control = (event.target as Element).closest(AT_ONCE);
  // A click from the keyboard counts 0.
  if (control && event.detail > (control.ariaDisabled ? 0 : 1)) event.preventDefault();
}

function showDecided(row: HTMLElement, answer: Document): void {
  const hadFocus = row.contains(document.activeElement);
  const reason = answer.querySelector('textarea');
  if (reason) reason.value = row.querySelector('textarea')?.value ?? '';
  showLocalTimes(answer);
  for (const part of answer.querySelectorAll('body > [id]'))
    document.getElementById(part.id)?.replaceWith(part);
  if (hadFocus) row.focus({ preventScroll: true });
  for (const control of row.querySelectorAll(AT_ONCE)) {
    control.ariaDisabled = 'true';
    setTimeout(() => (control.ariaDisabled = null), SETTLE_MS);
  }
}

async function decide(event: SubmitEvent): Promise<void> {
  const form = event.target as HTMLFormElement;
  const row = form.closest<HTMLElement>('[data-decides]');
  if (!row) return;
  event.preventDefault();
  if (row.ariaBusy) return;
  row.ariaBusy = 'true';
  const fields = Array.from(new FormData(form, event.submitter), ([name, value]) => [name, String(value)]);
  const problem = row.querySelector('[role=alert]')!;
  try {
    const body = new URLSearchParams(fields);
    const response = await fetch(form.action, { method: 'POST', body, headers: { 'X-Partial': 'true' } });
    const answer = new DOMParser().parseFromString(await response.text(), 'text/html');
    if (answer.getElementById('tabs')) showDecided(row, answer);
    else problem.textContent = answer.querySelector('main p')!.textContent;
  } catch {
    problem.textContent = 'That may not have been saved. Check your connection and try again.';
  } finally {
    row.ariaBusy = null;
  }
}

/** A decision is posted in the background and its parts of the page are swapped, so the music plays on. */
export function startDecisions(): void {
  document.addEventListener('toggle', revealForm, { capture: true });
  document.addEventListener('click', ignoreSecondClick);
  document.addEventListener('submit', decide);
}
