import { clockText } from '../format';

/** Works the players of player.ts. One plays at a time, and the next follows it. */
export const PLAYERS_SCRIPT = `
const clockText = ${clockText};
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
`;
