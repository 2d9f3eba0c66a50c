import { SAMPLE_RATE } from '@/config/limits';
import { Problem } from '../problems';
import { framesOf, type Sound } from '../sound';
import { inputArguments, runFfmpeg } from './ffmpeg';
import type { AudioFile } from './probe';

/** A file is held in memory whole, at 23 MB a minute. */
export const MAX_FILE_MINUTES = 20;

const RESAMPLE = `aresample=${SAMPLE_RATE}:filter_size=128:cutoff=0.97`;
const RAW_OUTPUT = ['-f', 'f32le', 'pipe:1'];

/** ffmpeg knows where the speakers of up to eight channels stand. More are taken as left and right by turns. */
function toStereo(channels: number): string {
  if (channels <= 8) return 'aformat=sample_fmts=flt:channel_layouts=mono|stereo';
  const names = Array.from({ length: channels }, (_, index) => `c${index}`);
  const side = (parity: number) => names.filter((_, index) => index % 2 === parity).join('+');
  return `aformat=sample_fmts=flt,pan=stereo|c0=${side(0)}|c1=${side(1)}`;
}

/** The file's sound without its encoder's delay, in mono or stereo. */
export async function decode(file: AudioFile, rate: 'own rate' | 'engine rate'): Promise<Sound> {
  const tooLong = new Problem(`${file.path} is longer than the limit of ${MAX_FILE_MINUTES} minutes.`);
  const maxSeconds = MAX_FILE_MINUTES * 60;
  if ((file.seconds ?? 0) > maxSeconds) throw tooLong;

  const filters = [`atrim=start_sample=${file.delayFrames}`, toStereo(file.channels)];
  if (rate === 'engine rate') filters.push(RESAMPLE);
  const args = [
    ...['-xerror', '-err_detect', 'crccheck+explode', '-t', maxSeconds + 1],
    // ffmpeg takes 24 bits stored in 32 for a floating-point format, and garbles them without a word.
    ...(file.codec === 'pcm_f24le' ? ['-c:a', 'pcm_s32le'] : []),
    ...inputArguments(file.path),
    ...['-map', '0:a:0', '-af', filters.join(), ...RAW_OUTPUT],
  ];
  const sound = split(await runFfmpeg('ffmpeg', args, `${file.path} is damaged`), Math.min(file.channels, 2));
  if (framesOf(sound) > maxSeconds * (rate === 'own rate' ? file.rate : SAMPLE_RATE)) throw tooLong;
  return sound;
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
  return Array.from({ length: channels }, (_, index) => {
    const channel = new Float32Array(interleaved.length / channels);
    for (let frame = 0; frame < channel.length; frame++)
      channel[frame] = interleaved[frame * channels + index];
    return channel;
  });
}
