import { clockText } from './format';

/** All the script that the pages have. Without it they still work, with the browser's own player and UTC. */
export const PAGE_SCRIPT = `
const clockText = ${clockText};
const localTime = new Intl.DateTimeFormat(undefined, {
  year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit', timeZoneName: 'short',
});

for (const time of document.querySelectorAll('time')) time.textContent = localTime.format(new Date(time.dateTime));

for (const input of document.querySelectorAll('[type=datetime-local]:not([aria-invalid])')) {
  const explain = () => {
    const time = new Date(input.value + 'Z');
    input.nextElementSibling.textContent = isNaN(time) ? '' : 'For you: ' + localTime.format(time);
  };
  input.addEventListener('input', explain);
  explain();
}

const players = [...document.querySelectorAll('.player')];
for (const [index, player] of players.entries()) {
  const [audio, key, seek, position, problem] = ['audio', 'button', 'input', '.position', '.error'].map((part) =>
    player.querySelector(part),
  );
  const show = (seconds) => {
    seek.value = seconds;
    seek.ariaValueText = position.textContent = clockText(seconds);
    player.style.setProperty('--played', (100 * seconds) / seek.max + '%');
  };
  const showState = () => {
    player.classList.toggle('playing', !audio.paused);
    player.classList.toggle('waiting', !audio.paused && audio.readyState < audio.HAVE_FUTURE_DATA);
    key.ariaLabel = (audio.paused ? 'Play ' : 'Pause ') + player.dataset.title;
  };

  key.addEventListener('click', () => {
    if (!audio.paused) return audio.pause();
    problem.textContent = '';
    if (audio.error) audio.load();
    // A failure to load is reported by the error event.
    audio.play().catch(() => {});
  });
  seek.addEventListener('input', () => show((audio.currentTime = seek.valueAsNumber)));
  seek.addEventListener('keydown', (event) => {
    const seconds = { ArrowLeft: -5, ArrowRight: 5 }[event.key];
    if (!seconds) return;
    event.preventDefault();
    show((audio.currentTime = Math.max(0, Math.min(seek.max, audio.currentTime + seconds))));
  });
  for (const change of ['play', 'pause', 'waiting', 'playing']) audio.addEventListener(change, showState);
  audio.addEventListener('timeupdate', () => show(audio.currentTime));
  audio.addEventListener('play', () => {
    for (const other of document.querySelectorAll('audio')) if (other !== audio) other.pause();
  });
  audio.addEventListener('ended', () => players[index + 1]?.querySelector('button').click());
  audio.addEventListener('error', () => {
    audio.pause();
    problem.textContent = 'This could not be played. Check your connection, then press Play again.';
  });
}

document.addEventListener('toggle', ({ target }) => {
  if (!target.open) return;
  target.querySelector('form').scrollIntoView({ block: 'nearest' });
  target.querySelector('textarea')?.focus();
}, { capture: true });

// A decision is posted in the background and its parts of the page are swapped, so the music plays on.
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
    for (const part of answer.querySelectorAll('body > [id]')) document.getElementById(part.id).replaceWith(part);
    row.querySelector('.asks .key').focus();
  } catch {
    problem.textContent = 'That was not saved. Check your connection and try again.';
  }
});
`;
