import pLimit from 'p-limit';
import { showNotice } from '@/components/notices';
import { formatDuration } from '@/config/formatDuration';
import { MAX_TAKE_MS, MIN_FREE_BYTES } from '@/config/limits';
import type { BarReport } from '@/services/core/engine/protocol';
import { performanceOf } from '@/services/core/performance/performance';
import { clipLoopIdsOf, clipsOf, songDurationMs } from '@/services/core/remix/extent';
import type { Remix } from '@/services/core/remix/schema';
import { scoreOf } from '@/services/core/remix/score';
import { framesToMs } from '@/services/core/time/musicalTime';
import { catalogue, loopsById } from '../../catalogue/catalogue';
import { useOpenRemix } from '../../remix/openRemix';
import { launchStore, perLaunch } from '../../runtime/launchState';
import { services } from '../../runtime/services';
import { writePerformance } from '../performances';
import { recordings, type Recording } from '../recordings';
import { lacksRoom, NO_SPACE_MESSAGE, RESERVE_BYTES, watchRoom } from '../room';
import { sealTake, whileWriting } from '../sealTake';
import { newRecording, useEndedTake, useTakeUnderWay } from '../take';

const OUT_OF_SPACE = 'Storage is nearly full. Delete some recordings or other files, then try again.';

interface Making {
  songMs: number;
  doneMs: number;
  cancel(): void;
}

export const useMaking = launchStore<{ making: Making | null }>(() => ({ making: null }));

/** A job that was cancelled may still be clearing up when the next is asked for. */
const inTurn = perLaunch(() => pLimit(1));

function refusalFor(remix: Remix): string | null {
  if (useTakeUnderWay.getState()) return 'Finish this recording first.';
  if (clipsOf(remix).length === 0) return 'Place a loop in the grid first. To record the pads, press Rec.';
  const heard = scoreOf(remix, catalogue()).lanes.some(({ gain, clips }) => gain > 0 && clips.length > 0);
  if (!heard) return 'The recording would be silent. Unmute a lane, or switch off a solo.';
  const songMs = songDurationMs(remix);
  if (songMs <= MAX_TAKE_MS) return null;
  return `This song lasts ${formatDuration(songMs)}, and a recording ${MAX_TAKE_MS / 60_000} minutes at most. Play some sections fewer times.`;
}

/** Gives the bars that were rendered. */
async function render(remix: Remix, fileUri: string, job: AbortController): Promise<BarReport[]> {
  const allBars: BarReport[] = [];
  const stopWatching = watchRoom(() => fail(job, OUT_OF_SPACE));
  await services()
    .audio.render({
      score: scoreOf(remix, catalogue()),
      loops: loopsById(clipLoopIdsOf(remix)),
      fileUri,
      signal: job.signal,
      onProgress({ frames, bars }) {
        allBars.push(...bars);
        if (job.signal.aborted) return;
        useMaking.setState(({ making }) => ({ making: making && { ...making, doneMs: framesToMs(frames) } }));
      },
    })
    .finally(stopWatching);
  return allBars;
}

function fail(job: AbortController, reason: string): void {
  if (job.signal.aborted) return;
  job.abort();
  showNotice(`The recording could not be made. ${reason}`);
}

/** Half a song is of no use and the whole is quickly made again, so a job that ends early leaves nothing. */
async function renderAndKeep(remix: Remix, recording: Recording, job: AbortController): Promise<void> {
  const { id, fileUri } = recording;
  // Stored now, so that a crash leaves a take with a title, as it does while playing.
  void recordings.put(id, recording);
  try {
    const bars = await render(remix, fileUri, job);
    if (!job.signal.aborted) await writePerformance(fileUri, performanceOf(bars));
  } catch (error) {
    fail(job, (await lacksRoom(RESERVE_BYTES)) ? OUT_OF_SPACE : (error as Error).message);
  }
  if (job.signal.aborted) {
    await services().takeFiles.remove(fileUri);
    return recordings.remove(id);
  }
  // Ends the wait. From here on it cannot be cancelled.
  job.abort();
  await sealTake(recording, (hasSound) => hasSound && useEndedTake.setState({ recordingId: id }));
}

/** Renders the open remix into a recording, without playing it through, and opens Review. */
export async function makeRecording(): Promise<void> {
  const { remix } = useOpenRemix.getState();
  if (!remix || useMaking.getState().making) return;
  const refusal = refusalFor(remix);
  if (refusal) return showNotice(refusal);

  const { audio, device } = services();
  const job = new AbortController();
  job.signal.addEventListener('abort', () => {
    useMaking.setState({ making: null });
    device.keepAwake(false);
  });
  audio.stop();
  device.keepAwake(true);
  useMaking.setState({ making: { songMs: songDurationMs(remix), doneMs: 0, cancel: () => job.abort() } });

  await inTurn()(async () => {
    if (await lacksRoom(MIN_FREE_BYTES)) fail(job, NO_SPACE_MESSAGE);
    if (job.signal.aborted) return;
    const recording = newRecording(remix);
    await whileWriting(recording.id, () => renderAndKeep(remix, recording, job));
  });
}
