import { showNotice } from '@/components/notices';
import { loopIdsOf } from '@/services/core/remix/extent';
import { createRemix, type Remix } from '@/services/core/remix/schema';
import { scoreOf, withLooperReleased } from '@/services/core/remix/score';
import { catalogue, loopsById } from '../catalogue/catalogue';
import { useOpenRemix } from '../remix/openRemix';
import { onLaunchEnd } from '../runtime/launchState';
import { services } from '../runtime/services';
import { followSound } from './followSound';
import { endTastesWithTheirSound, useTaste } from './taste';

const SILENCE = createRemix();
const LEFT_WHILE_RECORDING = 'Its remix was closed, so recording stopped. Everything up to then is here.';

function sendScore(remix: Remix): void {
  const loops = loopsById(loopIdsOf(remix));
  services().audio.setScore(scoreOf(withLooperReleased(remix), catalogue()), loops);
}

/** Keeps the sound in step with the open remix. */
export function startTransport(): void {
  const { audio } = services();
  const wanted = () => useTaste.getState().taste?.remix ?? useOpenRemix.getState().remix ?? SILENCE;
  let playing = wanted();

  function follow(): void {
    const [remix, previous] = [wanted(), playing];
    if (remix === previous) return;
    playing = remix;
    if (remix.id !== previous.id) {
      if (audio.state.take === 'recording') showNotice(LEFT_WHILE_RECORDING);
      audio.stop();
      audio.seek(0);
      audio.forgetJam();
    }
    sendScore(remix);
  }

  sendScore(playing);
  useTaste.subscribe(follow);
  useOpenRemix.subscribe(({ remix }, before) => {
    if (remix?.id !== before.remix?.id) useTaste.setState({ taste: null });
    follow();
  });
  endTastesWithTheirSound();
  onLaunchEnd(audio.on('problem', showNotice));
  onLaunchEnd(audio.on('takeRanOut', () => showNotice('The song ended, so recording stopped.')));
  followSound();
}
