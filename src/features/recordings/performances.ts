import { showNotice } from '@/components/notices';
import type { BarReport } from '@/services/core/engine/protocol';
import { performanceOf, performedBarOf, type Performance } from '@/services/core/performance/performance';
import {
  decodePerformance,
  encodePerformance,
  FIRST_LINE,
  lineOf,
} from '@/services/core/performance/performanceFile';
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
import type { Recording } from './recordings';

/** Null for a recording that has none, such as one from 1.0.0. Its times are the file's, whatever the trim. */
export async function readPerformance({ fileUri, durationMs }: Recording): Promise<Performance | null> {
  const text = await services()
    .takeFiles.readPerformance(fileUri)
    .catch(() => '');
  // After a crash the two files may end at different bars. The sound decides.
  const bars = decodePerformance(text)?.bars.filter(({ startMs }) => startMs < durationMs) ?? [];
  return bars.length > 0 ? { bars } : null;
}

/** For a take that has none yet, and was not played live. */
export const writePerformance = (fileUri: string, performance: Performance): Promise<void> =>
  services().takeFiles.appendPerformance(fileUri, encodePerformance(performance));

/** Stores each bar as it ends, so that a crash loses one at most. The sound comes first: a failed write stops nothing. */
export function keepPerformance(fileUri: string) {
  let unwritten = FIRST_LINE;
  let written = Promise.resolve();
  return {
    add(report: BarReport): void {
      written = written.then(async () => {
        unwritten += lineOf(performedBarOf(report));
        await services()
          .takeFiles.appendPerformance(fileUri, unwritten)
          .then(
            () => (unwritten = ''),
            () => (unwritten = unwritten.startsWith(FIRST_LINE) ? FIRST_LINE : ''),
          );
      });
    },
    written: () => written,
  };
}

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

/** Opens the last 64 bars that were played as a new remix. False, with a notice, if nothing was. */
export function keepJam(): boolean {
  const { audio } = services();
  const { remix } = useOpenRemix.getState();
  const carried = remixFromJam(performanceOf(audio.playedBars), catalogue());
  audio.forgetJam();
  if (!remix || !carried) {
    showNotice('That was too short to keep. Play a bar or more.');
    return false;
  }
  const title = distinctTitle(remix.title, ' live', savedTitles());
  open(carried, { title, pads: padsAlong(remix, carried) }, 'Your jam is now a remix.');
  return true;
}
