import { clamp } from '@/config/clamp';
import { formatDuration } from '@/config/formatDuration';

const SEEK_SECONDS: Record<string, number | undefined> = { ArrowLeft: -5, ArrowRight: 5 };

/** A media element does not say why it failed, so the server is asked. */
async function explainFailure(src: string): Promise<string> {
  const answer = await fetch(src, { headers: { Range: 'bytes=0-0' } }).catch(() => null);
  if (answer?.status === 404 || answer?.status === 410) return 'This remix has been removed.';
  if (answer?.redirected) return 'You are signed out. Reload the page to sign in.';
  if (answer && !answer.ok) return 'The server could not send this remix. Try again later.';
  return 'This could not be played. Check your connection, then press Play again.';
}

function startPlayer(player: HTMLElement, next: HTMLElement | undefined): void {
  const audio = player.querySelector('audio')!;
  const button = player.querySelector('button')!;
  const seek = player.querySelector('input')!;
  const position = player.querySelector('.position')!;
  const problem = player.querySelector('.error')!;
  const lengthSeconds = Number(seek.max);
  const show = (seconds: number) => {
    seek.valueAsNumber = seconds;
    seek.ariaValueText = position.textContent = formatDuration(Math.floor(seconds) * 1000);
    player.style.setProperty('--played', (100 * seconds) / lengthSeconds + '%');
  };
  const showState = () => {
    player.classList.toggle('playing', !audio.paused);
    player.classList.toggle('waiting', !audio.paused && audio.readyState < audio.HAVE_FUTURE_DATA);
    button.ariaLabel = (audio.paused ? 'Play ' : 'Pause ') + player.dataset.title;
  };

  button.addEventListener('click', () => {
    if (!audio.paused) return audio.pause();
    problem.textContent = '';
    if (audio.error) audio.load();
    // A failure to load is reported by the error event.
    audio.play().catch(() => {});
  });
  seek.addEventListener('input', () => show((audio.currentTime = seek.valueAsNumber)));
  seek.addEventListener('keydown', (event) => {
    const seconds = SEEK_SECONDS[event.key];
    if (!seconds) return;
    event.preventDefault();
    show((audio.currentTime = clamp(audio.currentTime + seconds, 0, lengthSeconds)));
  });
  for (const change of ['play', 'pause', 'waiting', 'playing']) audio.addEventListener(change, showState);
  audio.addEventListener('timeupdate', () => show(audio.currentTime));
  audio.addEventListener('play', () => {
    for (const other of document.querySelectorAll('audio')) if (other !== audio) other.pause();
  });
  audio.addEventListener('ended', () => next?.querySelector('button')?.click());
  audio.addEventListener('error', async () => {
    audio.pause();
    problem.textContent = await explainFailure(audio.src);
  });
}

/** Works the players of player.ts. One plays at a time, and the next follows it. */
export function startPlayers(): void {
  const players = [...document.querySelectorAll<HTMLElement>('.player')];
  players.forEach((player, index) => startPlayer(player, players[index + 1]));
}
