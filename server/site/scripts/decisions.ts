/** A decision is posted in the background and its parts of the page are swapped, so the music plays on. */
export const DECISIONS_SCRIPT = `
document.addEventListener('toggle', ({ target }) => {
  if (!target.open) return;
  target.querySelector('form').scrollIntoView({ block: 'nearest' });
  target.querySelector('textarea')?.focus();
}, { capture: true });

document.addEventListener('submit', async (event) => {
  const form = event.target;
  const row = form.closest('[data-decides]');
  if (!row) return;
  event.preventDefault();
  const body = new URLSearchParams(new FormData(form, event.submitter));
  const problem = row.querySelector('[role=alert]');
  try {
    const response = await fetch(form.action, { method: 'POST', body, headers: { 'X-Partial': 'true' } });
    const answer = new DOMParser().parseFromString(await response.text(), 'text/html');
    if (!response.ok) return void (problem.textContent = answer.querySelector('main p').textContent);
    showLocalTimes(answer);
    for (const part of answer.querySelectorAll('body > [id]')) document.getElementById(part.id).replaceWith(part);
    row.querySelector('.asks .key').focus();
  } catch {
    problem.textContent = 'That was not saved. Check your connection and try again.';
  }
});
`;
