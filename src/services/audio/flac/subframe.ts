import type { BitWriter } from './BitWriter';
import { BLOCK_FRAMES, MAX_RICE_PARAMETER, RICE_PARAMETER_BITS, SubframeCode } from './format';

/** Each sample is predicted to continue the line through the two before it. */
const PREDICTOR_ORDER = 2;
/** A full block is coded in 16 parts, so that a drum hit does not set the cost of the quiet before it. */
const PARTITION_ORDER = 4;

const residuals = new Int32Array(BLOCK_FRAMES);
const riceParameters = new Uint8Array(1 << PARTITION_ORDER);

/** Fills `residuals`, folded so that small errors of either sign are small numbers, and gives their sum. */
function predict(samples: Int32Array, start: number, end: number): number {
  const folded = residuals;
  let previous = samples[start - 1];
  let slope = previous - samples[start - 2];
  let sum = 0;
  for (let index = start; index < end; index++) {
    const sample = samples[index];
    const error = sample - previous - slope;
    slope = sample - previous;
    previous = sample;
    sum += folded[index] = (error << 1) ^ (error >> 31);
  }
  return sum;
}

function riceParameterFor(sum: number, count: number): number {
  let parameter = 0;
  while (parameter < MAX_RICE_PARAMETER && count * (2 << parameter) < sum) parameter++;
  return parameter;
}

function isConstant(samples: Int32Array, frames: number): boolean {
  for (let index = 1; index < frames; index++) if (samples[index] !== samples[0]) return false;
  return true;
}

function writePlain(
  writer: BitWriter,
  code: number,
  samples: Int32Array,
  count: number,
  depth: number,
): void {
  writer.write(code << 1, 8);
  for (let index = 0; index < count; index++) writer.write(samples[index], depth);
}

/** Writes one channel of a block, predicted if that is shorter and verbatim if not. */
export function writeSubframe(writer: BitWriter, samples: Int32Array, frames: number, depth: number): void {
  if (isConstant(samples, frames)) return writePlain(writer, SubframeCode.constant, samples, 1, depth);

  const partitionOrder = frames === BLOCK_FRAMES ? PARTITION_ORDER : 0;
  const partitions = 1 << partitionOrder;
  const partitionFrames = frames >> partitionOrder;

  let predictedBits = PREDICTOR_ORDER * depth + 6;
  for (let partition = 0; partition < partitions; partition++) {
    const start = Math.max(PREDICTOR_ORDER, partition * partitionFrames);
    const end = (partition + 1) * partitionFrames;
    const sum = predict(samples, start, end);
    const parameter = (riceParameters[partition] = riceParameterFor(sum, end - start));
    predictedBits += RICE_PARAMETER_BITS + (end - start) * (parameter + 1) + sum / (1 << parameter);
  }
  if (predictedBits >= frames * depth)
    return writePlain(writer, SubframeCode.verbatim, samples, frames, depth);

  writePlain(writer, SubframeCode.fixed + PREDICTOR_ORDER, samples, PREDICTOR_ORDER, depth);
  writer.write(partitionOrder, 6);
  for (let partition = 0; partition < partitions; partition++) {
    const start = Math.max(PREDICTOR_ORDER, partition * partitionFrames);
    writer.write(riceParameters[partition], RICE_PARAMETER_BITS);
    writer.writeRice(residuals, start, (partition + 1) * partitionFrames, riceParameters[partition]);
  }
}
