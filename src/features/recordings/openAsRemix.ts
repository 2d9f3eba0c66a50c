// What was played, in a recording or a jam, as a remix that can be edited.
import { showNotice } from '@/components/notices';
import { performanceOf } from '@/services/core/performance/performance';
import {
  remixFromJam,
  remixFromPerformance,
  type CarriedOver,
} from '@/services/core/performance/remixFromPerformance';
import { distinctTitle } from '@/services/core/remix/defaultTitle';
import { addPad, padsOf } from '@/services/core/remix/pads';
import { isRefusal } from '@/services/core/remix/refusal';
import { createRemix, type Remix } from '@/services/core/remix/schema';
import { catalogue, loopById } from '../catalogue/catalogue';
import { startNewRemix } from '../remix/newRemix';
import { useOpenRemix } from '../remix/openRemix';
import { savedTitles } from '../remix/saved/savedRemixes';
import { services } from '../runtime/services';
import { readPerformance } from './performances';
import type { Recording } from './recordings';

function open({ fields, losses }: CarriedOver, more: Partial<Remix>, done: string): void {
  startNewRemix({ ...fields, ...more });
  showNotice([done, ...losses].join(' '));
}

/** Opens a new remix of what was played, and leaves the recording as it is. False, with a notice, if it cannot. */
export async function openAsRemix(recording: Recording): Promise<boolean> {
  const performance = await readPerformance(recording);
  const carried = performance && remixFromPerformance(performance, catalogue(), recording.trim);
  if (!carried) {
    showNotice(
      performance
        ? 'No loop plays for half a bar in this part of the recording, so there is nothing to open.'
        : 'This recording holds only its sound, so it cannot be opened as a remix.',
    );
    return false;
  }
  open(carried, { title: distinctTitle(recording.title, ' remix', savedTitles()) }, 'Opened as a new remix.');
  return true;
}

/** The pads of `source` that were not played come too, as far as there is room. */
function padsAlong(source: Remix, { fields }: CarriedOver): Remix['pads'] {
  return padsOf(source).reduce((remix, { loopId, lane }) => {
    const loop = loopById(loopId);
    const outcome = loop ? addPad(loop, catalogue(), lane)(remix) : remix;
    return isRefusal(outcome) ? remix : outcome;
  }, createRemix(fields)).pads;
}

/** Opens the last 64 bars that were played as a new remix. It says so if nothing was. */
export function keepJam(): void {
  const { audio } = services();
  const { remix } = useOpenRemix.getState();
  const carried = remixFromJam(performanceOf(audio.playedBars), catalogue());
  audio.forgetJam();
  if (!remix || !carried) return showNotice('That was too short to keep. Play a bar or more.');
  const title = distinctTitle(remix.title, ' live', savedTitles());
  open(carried, { title, pads: padsAlong(remix, carried) }, 'Your jam is now a remix.');
}
