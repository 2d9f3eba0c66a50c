import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { stringify } from 'yaml';
import { buildPack } from '../../packs/builder/buildPack';
import { peakOf } from '../../packs/builder/sound';
import { dot } from '../../packs/builder/statistics';
import { readPack, readSamples } from '../../packs/readPack';

/** A folder with album/, formats/ and loops/, as docs/developers/contributing.md describes. */
export const REAL_AUDIO = process.env.REAL_AUDIO ?? '';

/** For `describe.skipIf`. Says why, so that a skipped suite is not taken for a passed one. */
export function withoutRealAudio(subject: string): boolean {
  if (!REAL_AUDIO) console.warn(`Skipped ${subject}: REAL_AUDIO is not set.`);
  return !REAL_AUDIO;
}

export const ffmpeg = (args: (string | number)[], input?: Uint8Array) =>
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...args.map(String)], { input, maxBuffer: Infinity });

/** Saves mono samples in the form that the file's extension and ffmpeg's options ask for. */
export function saveAudio(file: string, samples: Float32Array, options = '', rate = 48_000): string {
  const input = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
  ffmpeg(
    ['-f', 'f32le', '-ar', rate, '-i', '-', ...options.split(' ').filter(Boolean), `file:${file}`],
    input,
  );
  return file;
}

export function saveManifest(folder: string, tracks: object[]): string {
  const file = join(folder, 'pack.yaml');
  const filled = tracks.map((track) => ({ title: 'Song', bpm: 120, key: 'Am', ...track }));
  writeFileSync(file, stringify({ artist: 'Test', licence: 'CC0-1.0', tracks: filled }));
  return file;
}

/** The sound of every loop in a pack, by id. */
export async function soundsIn(dir: string): Promise<Record<string, Float32Array[]>> {
  const sounds = {};
  for (const loop of (await readPack(dir)).tracks.flatMap((track) => track.loops)) {
    const { left, right } = await readSamples(dir, loop);
    sounds[loop.id] = [left, right].map((channel) =>
      new Float32Array(channel).map((sample) => sample / 32768),
    );
  }
  return sounds;
}

/** Builds a pack of one listed loop, and gives its two channels. */
export async function builtLoop(folder: string, loop: object, track = {}): Promise<Float32Array[]> {
  const manifest = saveManifest(folder, [
    { ...track, loops: [{ name: 'Loop', part: 'lead', bars: 1, ...loop }] },
  ]);
  await buildPack(manifest, join(folder, 'out'));
  return (await soundsIn(join(folder, 'out')))['song/loop'];
}

/** The difference between two sounds, in dB relative to the expected one. */
export function errorDb(actual: Float32Array, expected: Float32Array): number {
  const error = expected.map((sample, frame) => actual[frame] - sample);
  return 10 * Math.log10(dot(error, error) / dot(expected, expected));
}

/** When a loop first comes within 12 dB of its peak. */
export function firstHitMs(sound: Float32Array[]): number {
  const least = peakOf(sound) / 4;
  return sound[0].findIndex((sample) => Math.abs(sample) > least) / 48;
}
