import { showNotice } from '@/components/notices';
import { songBars } from '@/services/core/remix/extent';
import { useOpenRemix } from '../remix/openRemix';
import { services } from '../runtime/services';

export function togglePlay(): void {
  const { audio } = services();
  const { remix } = useOpenRemix.getState();
  if (audio.state.transport !== 'stopped') audio.stop();
  else if (remix && songBars(remix) > 0) void audio.play();
  else showNotice('Add a loop first, then play.');
}
