import { showNotice } from '@/components/notices';
import { loopIdsOf } from '@/services/core/remix/extent';
import { useOpenRemix } from '../remix/openRemix';
import { services } from '../runtime/services';

export function togglePlay(): void {
  const { audio } = services();
  const { remix } = useOpenRemix.getState();
  if (audio.state.transport !== 'stopped') audio.stop();
  else if (remix && loopIdsOf(remix).size > 0) void audio.play();
  else showNotice('Add a loop first, then play.');
}
