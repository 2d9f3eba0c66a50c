import { showLocalTimes } from './times';

function revealForm({ target }: Event): void {
  if (!(target instanceof HTMLDetailsElement) || !target.open) return;
  target.querySelector('form')?.scrollIntoView({ block: 'nearest' });
  target.querySelector('textarea')?.focus();
}

async function decide(event: SubmitEvent): Promise<void> {
  const form = event.target as HTMLFormElement;
  const row = form.closest('[data-decides]');
  if (!row) return;
  event.preventDefault();
  const fields = Array.from(new FormData(form, event.submitter), ([name, value]) => [name, String(value)]);
  const problem = row.querySelector('[role=alert]')!;
  try {
    const body = new URLSearchParams(fields);
    const response = await fetch(form.action, { method: 'POST', body, headers: { 'X-Partial': 'true' } });
    const answer = new DOMParser().parseFromString(await response.text(), 'text/html');
    if (!response.ok) return void (problem.textContent = answer.querySelector('main p')!.textContent);
    showLocalTimes(answer);
    for (const part of answer.querySelectorAll('body > [id]'))
      document.getElementById(part.id)?.replaceWith(part);
    row.querySelector<HTMLElement>('.asks .key')?.focus();
  } catch {
    problem.textContent = 'That was not saved. Check your connection and try again.';
  }
}

/** A decision is posted in the background and its parts of the page are swapped, so the music plays on. */
export function startDecisions(): void {
  document.addEventListener('toggle', revealForm, { capture: true });
  document.addEventListener('submit', decide);
}
