import { SAMPLE_RATE } from '@/config/limits';
import { Problem } from '../problems';
import { framesOf, type Sound } from '../sound';
import { inputArguments, runFfmpeg } from './ffmpeg';
import type { AudioFile } from './probe';

/** Decoded sound is held in memory, at 23 MB a minute. */
const MAX_FILE_MINUTES = 20;
const MAX_FILE_SECONDS = MAX_FILE_MINUTES * 60;

const RESAMPLE = `aresample=${SAMPLE_RATE}:filter_size=128:cutoff=0.97`;
const RAW_OUTPUT = ['-f', 'f32le', 'pipe:1'];

/** ffmpeg knows where the speakers of up to eight channels stand. More are taken as left and right by turns. */
function toStereo(channels: number): string {
  if (channels <= 8) return 'aformat=sample_fmts=flt:channel_layouts=mono|stereo';
  const names = Array.from({ length: channels }, (_, index) => `c${index}`);
  const side = (parity: number) => names.filter((_, index) => index % 2 === parity).join('+');
  return `aformat=sample_fmts=flt,pan=stereo|c0=${side(0)}|c1=${side(1)}`;
}

/** Drops the encoder's delay, then applies `filters`, which give sound of the stated rate and channels. */
async function decode(file: AudioFile, rate: number, channels: number, filters: string[]): Promise<Sound> {
  const tooLong = () => new Problem(`${file.path} is longer than the limit of ${MAX_FILE_MINUTES} minutes.`);
  if ((file.seconds ?? 0) > MAX_FILE_SECONDS) throw tooLong();

  // Large blocks go through the filters and the pipe much faster than a codec's small ones.
  const first = [
    `atrim=start_sample=${file.delayFrames}`,
    'asetnsamples=65536:pad=0',
    toStereo(file.channels),
  ];
  const args = [
    ...['-t', MAX_FILE_SECONDS + 1],
    // Plain samples cannot be checked, and ffmpeg would call a WAV corrupt for having been written as a stream.
    ...(file.codec.startsWith('pcm_') ? [] : ['-xerror', '-err_detect', 'crccheck+explode']),
    // ffmpeg takes 24 bits stored in 32 for a floating-point format, and garbles them without a word.
    ...(file.codec === 'pcm_f24le' ? ['-c:a', 'pcm_s32le'] : []),
    ...inputArguments(file.path),
    ...['-map', `0:a:${file.stream}`, '-af', [...first, ...filters].join(), '-ac', channels, ...RAW_OUTPUT],
  ];
  const sound = split(await runFfmpeg('ffmpeg', args, `${file.path} is damaged`), channels);
  if (framesOf(sound) > MAX_FILE_SECONDS * rate) throw tooLong();
  return sound;
}

const channelsKept = (file: AudioFile) => Math.min(file.channels, 2);

/** Split stereo is decoded one side at a time, and the shorter side sets the length. */
async function withBothSides(
  file: AudioFile,
  decodeSide: (side: AudioFile) => Promise<Sound>,
): Promise<Sound> {
  const sound = await decodeSide(file);
  if (!file.right) return sound;
  const sides = [sound[0], (await decodeSide(file.right))[0]];
  return sides.map((side) => side.subarray(0, Math.min(sides[0].length, sides[1].length)));
}

export const decodeAtOwnRate = (file: AudioFile): Promise<Sound> =>
  withBothSides(file, (side) => decode(side, side.rate, channelsKept(side), []));

/** Part of a file at the engine's rate. It is shorter than asked if the file ends first. */
export const decodeSpan = (file: AudioFile, fromFrame: number, toFrame: number): Promise<Sound> =>
  // Seeking would be quicker, but it does not land on the exact frame in every format.
  withBothSides(file, (side) =>
    decode(side, SAMPLE_RATE, channelsKept(side), [
      RESAMPLE,
      `atrim=start_sample=${fromFrame}:end_sample=${toFrame}`,
    ]),
  );

/** A quick, rough copy that is good enough to measure. */
export async function decodeMono(file: AudioFile, rate: number): Promise<Float32Array> {
  const [left, right] = await withBothSides(file, (side) =>
    decode(side, rate, 1, [`aresample=${rate}:filter_size=8`, 'aformat=channel_layouts=mono']),
  );
  return right ? left.map((sample, frame) => (sample + right[frame]) * Math.SQRT1_2) : left;
}

/** Takes one pass of a loop to the engine's rate. The resampler hears the loop go round, so the seam stays whole. */
export async function resampleLoop(loop: Sound, file: AudioFile, frames: number): Promise<Sound> {
  const length = framesOf(loop);
  // A second on each side is a whole number of frames at both rates.
  const padded = new Float32Array((length + 2 * file.rate) * loop.length);
  loop.forEach((channel, index) => {
    for (let frame = -file.rate, at = index; at < padded.length; frame++, at += loop.length) {
      padded[at] = channel[((frame % length) + length) % length];
    }
  });
  const args = ['-f', 'f32le', '-ar', file.rate, '-ac', loop.length, '-i', 'pipe:0', '-af', RESAMPLE];
  const failure = `${file.path} could not be resampled`;
  const output = await runFfmpeg('ffmpeg', [...args, ...RAW_OUTPUT], failure, new Uint8Array(padded.buffer));
  return split(output, loop.length).map((channel) => channel.subarray(SAMPLE_RATE, SAMPLE_RATE + frames));
}

function split(raw: Buffer, channels: number): Sound {
  const interleaved = new Float32Array(raw.buffer, raw.byteOffset, raw.length / 4);
  if (channels === 1) return [interleaved];
  return Array.from({ length: channels }, (_, index) => {
    const channel = new Float32Array(interleaved.length / channels);
    for (let frame = 0; frame < channel.length; frame++)
      channel[frame] = interleaved[frame * channels + index];
    return channel;
  });
}
