import { sampleAt, type BitWriter } from './BitWriter';
import {
  BITS_PER_SAMPLE,
  BLOCK_FRAMES,
  MAX_RICE_PARAMETER,
  RICE_PARAMETER_BITS,
  SubframeCode,
} from './format';

/** Each sample is predicted to continue the line through the two before it. */
const PREDICTOR_ORDER = 2;
/** A full block is coded in 16 parts, so that a drum hit does not set the cost of the quiet before it. */
const PARTITION_ORDER = 4;
/** Costs are judged from one sample in this many, which spares a second pass over the sound. */
const PROBE_FRAMES = 23;

/** One channel of a block, in place among interleaved samples. */
export interface Channel {
  samples: Int16Array;
  start: number;
  stride: number;
  frames: number;
  /** Stands for left minus right, with `start` on the right channel. */
  side: boolean;
}

const valueAt = ({ samples, start, stride, side }: Channel, frame: number) =>
  sampleAt(samples, start + frame * stride, side);

/** The mean size of the prediction's misses between two frames. */
export function typicalMiss(
  { samples, start, stride, side }: Channel,
  from: number,
  to: number,
  everyFrames = PROBE_FRAMES,
): number {
  let sum = 0;
  let count = 0;
  for (
    let at = start + from * stride, end = start + to * stride;
    at < end;
    at += everyFrames * stride, count++
  ) {
    let miss = samples[at] - 2 * samples[at - stride] + samples[at - 2 * stride];
    if (side) miss -= samples[at - 1] - 2 * samples[at - 1 - stride] + samples[at - 1 - 2 * stride];
    sum += miss < 0 ? -miss : miss;
  }
  return sum / count;
}

function isConstant(channel: Channel): boolean {
  const { samples, start, stride, frames, side } = channel;
  const first = valueAt(channel, 0);
  for (let at = start, end = start + frames * stride; at < end; at += stride) {
    if ((side ? samples[at - 1] - samples[at] : samples[at]) !== first) return false;
  }
  return true;
}

const depthOf = ({ side }: Channel) => BITS_PER_SAMPLE + (side ? 1 : 0);

function writePlain(writer: BitWriter, code: number, channel: Channel, frames: number): void {
  writer.write(code << 1, 8);
  for (let frame = 0; frame < frames; frame++) writer.write(valueAt(channel, frame), depthOf(channel));
}

/** False, having written some of it, if it would not end before `limitBits`. */
function writePredicted(writer: BitWriter, channel: Channel, limitBits: number): boolean {
  const { samples, start, stride, frames, side } = channel;
  const partitionOrder = frames === BLOCK_FRAMES ? PARTITION_ORDER : 0;
  const partitionFrames = frames >> partitionOrder;
  writePlain(writer, SubframeCode.fixed + PREDICTOR_ORDER, channel, PREDICTOR_ORDER);
  writer.write(partitionOrder, 6);

  for (let to = partitionFrames; to <= frames; to += partitionFrames) {
    const from = Math.max(PREDICTOR_ORDER, to - partitionFrames);
    const takeBack = writer.mark();
    const bitsBefore = writer.bitCount;
    const writeFor = (miss: number) => {
      const parameter = Math.min(MAX_RICE_PARAMETER, 32 - Math.clz32(miss * 0.8));
      writer.write(parameter, RICE_PARAMETER_BITS);
      writer.writeMisses(samples, start + from * stride, start + to * stride, stride, side, parameter);
      return parameter;
    };
    const parameter = writeFor(typicalMiss(channel, from, to));
    // A hit that fell between the probes makes long codes. Then every sample is counted.
    if (writer.bitCount - bitsBefore > (to - from) * (parameter + 4)) {
      takeBack();
      writeFor(typicalMiss(channel, from, to, 1));
    }
    if (writer.bitCount >= limitBits) return false;
  }
  return true;
}

/** Writes one channel of a block, predicted if that is shorter and verbatim if not. */
export function writeSubframe(writer: BitWriter, channel: Channel): void {
  if (isConstant(channel)) return writePlain(writer, SubframeCode.constant, channel, 1);
  const takeBack = writer.mark();
  const verbatimEnd = writer.bitCount + channel.frames * depthOf(channel);
  if (channel.frames > PREDICTOR_ORDER && writePredicted(writer, channel, verbatimEnd)) return;
  takeBack();
  writePlain(writer, SubframeCode.verbatim, channel, channel.frames);
}
