import { showNotice } from '@/components/notices';
import { loopIdsOf } from '@/services/core/remix/extent';
import { createRemix, type Remix } from '@/services/core/remix/schema';
import { scoreOf, withLooperReleased } from '@/services/core/remix/score';
import { catalogue } from '../catalogue/catalogue';
import { useOpenRemix } from '../remix/openRemix';
import { onLaunchEnd } from '../runtime/launchState';
import { services } from '../runtime/services';
import { followSound } from './followSound';

const SILENCE = createRemix();

function sendScore(remix: Remix): void {
  const loops = [...loopIdsOf(remix)].flatMap((loopId) => catalogue().entries.get(loopId)?.loop ?? []);
  services().audio.setScore(scoreOf(withLooperReleased(remix), catalogue()), loops);
}

/** Keeps the sound in step with the open remix. */
export function startTransport(): void {
  const { audio } = services();
  sendScore(useOpenRemix.getState().remix ?? SILENCE);
  useOpenRemix.subscribe((state, before) => {
    const [remix, previous] = [state.remix ?? SILENCE, before.remix ?? SILENCE];
    if (remix.id !== previous.id) {
      audio.stop();
      audio.seek(0);
    }
    if (remix !== previous) sendScore(remix);
  });
  onLaunchEnd(audio.on('problem', showNotice));
  followSound();
}
