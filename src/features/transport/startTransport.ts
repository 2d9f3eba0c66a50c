import { showNotice } from '@/components/notices';
import { loopIdsOf } from '@/services/remix/extent';
import { createRemix, type Remix } from '@/services/remix/schema';
import { scoreOf } from '@/services/remix/score';
import { catalogue } from '../catalogue/catalogue';
import { useOpenRemix } from '../remix/openRemix';
import { services } from '../runtime/services';
import { followSound } from './followSound';

const SILENCE = createRemix();

const soundsTheSame = (a: Remix, b: Remix) =>
  a.lanes === b.lanes &&
  a.bpm === b.bpm &&
  a.key === b.key &&
  a.looping === b.looping &&
  a.region === b.region;

function sendScore(remix: Remix): void {
  const loops = [...loopIdsOf(remix)].flatMap((loopId) => catalogue().entries.get(loopId)?.loop ?? []);
  services().audio.setScore(scoreOf(remix, catalogue()), loops);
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
    if (!soundsTheSame(remix, previous)) sendScore(remix);
  });
  audio.subscribe((event) => {
    if (event.type === 'problem') showNotice(event.message);
  });
  followSound();
}
