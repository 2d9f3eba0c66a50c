// Video and M4A get one gain and no limiter, so the mix is as it was played.
import { LoudnessMeter } from '../../core/dsp/LoudnessMeter';
import { frameCountOf, type Excerpt } from '../excerpt';
import type { Port } from '../job';
import { createAacMeter } from './createAacMeter';
import { createPeakMeter } from './createPeakMeter';
import { AAC_FORMAT, AAC_PACKET_FRAMES, encodeAac, type Packet } from './encodeAac';
import { readExcerpt, type Stereo } from './readExcerpt';

/** What streaming services play at. */
const TARGET_LUFS = -14;
const MOST_GAIN_DB = 9;
/** A little under -1, since no two true peak meters quite agree. */
const CEILING_DB = -1.15;
/** AAC raises peaks: most by under the first of these, and those of hard drums by nearly the second. */
const OVERSHOOT_DB = { usual: 0.5, worst: 2.5 };
const RETRY_MARGIN_DB = 0.3;

type Report = (share: number) => void;

interface Reading {
  excerpt: Excerpt;
  port: Port;
  gainDb: number;
  report: Report;
}

async function* readReporting({ excerpt, port, gainDb, report }: Reading) {
  let frames = 0;
  for await (const block of readExcerpt(port, excerpt, AAC_PACKET_FRAMES)) {
    yield amplify(block, gainDb);
    frames += block[0].length;
    report(frames / frameCountOf(excerpt));
  }
}

const canDecode = async () =>
  'AudioDecoder' in globalThis && (await AudioDecoder.isConfigSupported(AAC_FORMAT)).supported;

/** The least of what reaches the target loudness, the most gain, and what is expected to keep under the ceiling. */
export async function plannedGainDb(excerpt: Excerpt, port: Port, report: Report): Promise<number> {
  const [loudness, peak] = [new LoudnessMeter(), createPeakMeter()];
  for await (const block of readReporting({ excerpt, port, gainDb: 0, report })) {
    loudness.add(block);
    peak.add(block);
  }
  // Where the result cannot be checked, it must be right the first time.
  const overshootDb = (await canDecode()) ? OVERSHOOT_DB.usual : OVERSHOOT_DB.worst;
  return Math.min(TARGET_LUFS - loudness.lufs, MOST_GAIN_DB, CEILING_DB - overshootDb - peak.db());
}

export function amplify(block: Stereo, gainDb: number): Stereo {
  const gain = 10 ** (gainDb / 20);
  for (const side of block) for (let at = 0; at < side.length; at++) side[at] *= gain;
  return block;
}

/**
 * Gives `keep` the packets while listening to them, and does it again more quietly for as long as they pass the
 * ceiling. So only the last call of `keep` counts, and its result is given.
 */
export async function encodeSound<Kept>(
  reading: Reading,
  keep: (packets: AsyncIterable<Packet>) => Promise<Kept>,
): Promise<Kept> {
  const meter = (await canDecode()) ? createAacMeter() : null;
  async function* metered() {
    for await (const packet of encodeAac(readReporting(reading))) {
      await meter?.add(packet);
      yield packet;
    }
  }
  const kept = await keep(metered());
  const excessDb = meter ? (await meter.finalDb()) - CEILING_DB : 0;
  if (excessDb <= 0) return kept;
  return encodeSound({ ...reading, gainDb: reading.gainDb - excessDb - RETRY_MARGIN_DB }, keep);
}
