// Video and M4A get one gain and no limiter, so the mix is as it was played.
import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { AudioSample, AudioSampleSource, Mp4OutputFormat, NullTarget, Output } from 'mediabunny';
import { SAMPLE_RATE } from '@/config/limits';
import { LoudnessMeter } from '../../core/dsp/LoudnessMeter';
import { frameCountOf, type Excerpt } from '../excerpt';
import type { Port } from '../job';
import { createPeakMeter } from './createPeakMeter';
import { PacketStore } from './PacketStore';
import { readExcerpt, type Stereo } from './readExcerpt';

export const AAC_PACKET_FRAMES = 1024;

const BITS_PER_SECOND = 192_000;
const BLOCK_FRAMES = 4 * AAC_PACKET_FRAMES;
const FORMAT = { numberOfChannels: 2, sampleRate: SAMPLE_RATE };

/** What streaming services play at. */
const TARGET_LUFS = -14;
const MOST_GAIN_DB = 9;
/** A little under -1, since no two true peak meters quite agree. */
const CEILING_DB = -1.15;
/** AAC raises peaks: most by under the first of these, and those of hard drums by nearly the second. */
const OVERSHOOT_DB = { usual: 0.5, worst: 2.5 };
const RETRY_MARGIN_DB = 0.3;

type Report = (share: number) => void;

export interface EncodedSound {
  packets: PacketStore;
  config: AudioDecoderConfig;
}

async function* readReporting(excerpt: Excerpt, port: Port, report: Report) {
  let frames = 0;
  for await (const block of readExcerpt(port, excerpt, BLOCK_FRAMES)) {
    yield { block, firstFrame: frames };
    frames += block[0].length;
    report(frames / frameCountOf(excerpt));
  }
}

const canDecode = async () =>
  'AudioDecoder' in globalThis &&
  (await AudioDecoder.isConfigSupported({ codec: 'mp4a.40.2', ...FORMAT })).supported;

/** The least of what reaches the target loudness, the most gain, and what is expected to keep under the ceiling. */
export async function plannedGainDb(excerpt: Excerpt, port: Port, report: Report): Promise<number> {
  const [loudness, peak] = [new LoudnessMeter(), createPeakMeter()];
  for await (const { block } of readReporting(excerpt, port, report)) {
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

async function encode(excerpt: Excerpt, port: Port, gainDb: number, report: Report): Promise<EncodedSound> {
  // Always this encoder, never the system's, so that every device makes the same sound.
  registerAacEncoder();
  const packets = new PacketStore();
  let config: AudioDecoderConfig | undefined;
  const source = new AudioSampleSource({
    codec: 'aac',
    bitrate: BITS_PER_SECOND,
    onEncodedPacket(packet, meta) {
      packets.add(packet);
      config ??= meta?.decoderConfig;
    },
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'fragmented' }),
    target: new NullTarget(),
  });
  output.addAudioTrack(source);
  await output.start();
  for await (const { block, firstFrame } of readReporting(excerpt, port, report)) {
    const [left, right] = amplify(block, gainDb);
    const data = new Float32Array(2 * left.length);
    data.set(left);
    data.set(right, left.length);
    const sample = new AudioSample({
      data,
      format: 'f32-planar',
      ...FORMAT,
      timestamp: firstFrame / SAMPLE_RATE,
    });
    await source.add(sample);
    sample.close();
  }
  await output.finalize();
  return { packets, config: config! };
}

async function decodedPeakDb({ packets, config }: EncodedSound): Promise<number> {
  const peak = createPeakMeter();
  let wake = () => {};
  // Used again, since decoding is so fast that the garbage would pile up.
  let sides = [new Float32Array(), new Float32Array()];
  const decoder = new AudioDecoder({
    output(data) {
      if (sides[0].length !== data.numberOfFrames)
        sides = sides.map(() => new Float32Array(data.numberOfFrames));
      sides.forEach((side, planeIndex) => data.copyTo(side, { planeIndex, format: 'f32-planar' }));
      data.close();
      peak.add(sides);
    },
    // The calls below throw it too.
    error: () => wake(),
  });
  decoder.ondequeue = () => wake();
  decoder.configure(config);
  for (const packet of packets) {
    decoder.decode(packet.toEncodedAudioChunk());
    if (decoder.decodeQueueSize > 32) await new Promise<void>((resolve) => (wake = resolve));
  }
  await decoder.flush();
  decoder.close();
  return peak.db();
}

/** Encodes, listens to the result, and does it again more quietly for as long as that passes the ceiling. */
export async function encodeSound(
  excerpt: Excerpt,
  port: Port,
  gainDb: number,
  report: Report,
): Promise<EncodedSound> {
  const sound = await encode(excerpt, port, gainDb, report);
  const excessDb = (await canDecode()) ? (await decodedPeakDb(sound)) - CEILING_DB : 0;
  if (excessDb <= 0) return sound;
  sound.packets.clear();
  return encodeSound(excerpt, port, gainDb - excessDb - RETRY_MARGIN_DB, report);
}
