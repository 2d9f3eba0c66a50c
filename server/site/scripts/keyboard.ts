const STEPS: Record<string, number | undefined> = { J: 1, K: -1 };

const togglePlay = (row: HTMLElement) => row.querySelector<HTMLElement>('.player button')!.click();

function moveTo(row: HTMLElement): void {
  row.focus({ preventScroll: true });
  row.scrollIntoView({ block: 'nearest' });
}

/** The music follows the judge, and past either end of the list the page is turned. */
function step(rows: HTMLElement[], from: HTMLElement | null, by: number): void {
  const next = from ? rows[rows.indexOf(from) + by] : rows[0];
  if (!next) return document.querySelector<HTMLElement>(by > 0 ? '[rel=next]' : '[rel=prev]')?.click();
  moveTo(next);
  const playing = document.querySelector('.player.playing');
  if (playing && !next.contains(playing)) togglePlay(next);
}

/** Escape leaves a question, and Ctrl or Cmd with Enter answers it from its text field. */
function answerQuestion({ key, ctrlKey, metaKey }: KeyboardEvent, question: HTMLDetailsElement): void {
  if (key === 'Enter' && (ctrlKey || metaKey)) question.querySelector('button')!.click();
  if (key !== 'Escape') return;
  question.open = false;
  (question.closest<HTMLElement>('[data-decides]') ?? question.querySelector('summary')!).focus();
}

/** Gives whether the press meant anything in this row. */
function act(event: KeyboardEvent, row: HTMLElement): boolean {
  const onRow = event.target === row;
  if (onRow && event.key.startsWith('Arrow')) {
    const seek = new KeyboardEvent('keydown', { key: event.key, cancelable: true });
    return !row.querySelector('input')!.dispatchEvent(seek);
  }
  if (onRow && event.key === ' ') {
    if (!event.repeat) togglePlay(row);
    return true;
  }
  const controls = [...row.querySelectorAll<HTMLElement>('[aria-keyshortcuts]')];
  const control = controls.find(({ ariaKeyShortcuts }) => ariaKeyShortcuts === event.key.toUpperCase());
  if (!control || event.repeat) return false;
  control.click();
  control.closest('details')?.querySelector<HTMLElement>('textarea, button')?.focus();
  return true;
}

/** Judging without a mouse. A letter decides only on the entry that has the focus. */
export function startKeyboard(): void {
  const rows = [...document.querySelectorAll<HTMLElement>('[data-decides]')];

  document.addEventListener('keydown', (event) => {
    const target = event.target as HTMLElement;
    const question = target.closest<HTMLDetailsElement>('details[open]');
    if (question) return answerQuestion(event, question);
    if (rows.length === 0 || event.ctrlKey || event.metaKey || event.altKey) return;

    const row = target.closest<HTMLElement>('[data-decides]');
    const by = STEPS[event.key.toUpperCase()];
    if (by) step(rows, row, by);
    else if (row && act(event, row)) event.preventDefault();
  });

  // When the next entry starts by itself, the focus goes along, unless the judge is doing something else.
  rows.forEach((row, index) =>
    row.querySelector('audio')!.addEventListener('ended', () => {
      const listening = [row, row.querySelector('.player button')].includes(document.activeElement);
      if (listening && rows[index + 1]) moveTo(rows[index + 1]);
    }),
  );
}
