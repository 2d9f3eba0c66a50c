import { barsToMs } from '@/services/core/time/musicalTime';
import { decodeAtOwnRate } from '../decode/decode';
import type { Finding } from '../finding';
import type { Job } from '../job';
import { isCut } from '../loadLoops';
import { TRACK_BPM, type ManifestLoop } from '../manifest/schema';
import { Problem } from '../problems';
import { framesOf } from '../sound';

/** How far a file's length may be from the truth. Lossy encoders fill their last blocks with silence. */
const SLACK_MS = { lossless: 0.1, lossy: 50 };

/** The roundest tempo at which a file that holds one loop is its bars long. Undefined if the track lists none. */
export async function tempoFromLength(
  job: Job,
  loops: readonly ManifestLoop[],
): Promise<Finding<number> | undefined> {
  const whole = await Promise.all(
    loops.filter((loop) => !isCut(loop)).map(async (loop) => ({ ...loop, audio: await job.open(loop) })),
  );
  const [best] = whole.sort((a, b) => Number(a.audio.lossy) - Number(b.audio.lossy) || b.bars - a.bars);
  if (!best) return undefined;
  const { audio, bars } = best;
  const lengthMs = (1000 * framesOf(await decodeAtOwnRate(audio))) / audio.rate;
  const tempos = [0, 1, 2, 3].map((places) => Number((barsToMs(bars, 1) / lengthMs).toFixed(places)));
  const slackMs = audio.lossy ? SLACK_MS.lossy : SLACK_MS.lossless;
  const bpm = tempos.find((tempo) => Math.abs(barsToMs(bars, tempo) - lengthMs) < slackMs) ?? tempos[3];
  if (bpm >= TRACK_BPM.min && bpm <= TRACK_BPM.max)
    return { value: bpm, sureness: audio.lossy ? 'fairly sure' : 'sure' };
  throw new Problem(
    `${audio.path} would be at ${tempos[0]} BPM. Check its "bars", or give the track's "bpm".`,
  );
}
