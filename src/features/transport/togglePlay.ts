import { services } from '../runtime/services';

export function togglePlay(): void {
  const { audio } = services();
  if (audio.state.transport === 'stopped') void audio.play();
  else audio.stop();
}
