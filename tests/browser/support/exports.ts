// Recordings to export, and ffmpeg's view of what comes out.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { encodeFlac } from '@/services/core/flac/encodeFlac';

const RATE = 48_000;
export const flacOf = (seconds: number, sample: (frame: number) => number): Uint8Array =>
  encodeFlac(
    [0, 1].map(() => Int16Array.from({ length: seconds * RATE }, (_, frame) => 32767 * sample(frame))),
  );

/** One sound for each term of the gain's rule. */
export const SOUNDS = {
  loudest: (frame: number) => Math.sign(Math.sin(frame / 70)),
  quiet: (frame: number) => Math.sin(frame / 9) / 100,
  /** AAC raises these chirps' peaks so far that they are encoded twice. */
  spiky: (frame: number) => (frame % 24_000 < 400 ? Math.sin((frame % 24_000) ** 2 / 400) / 2 : 0),
  /** Silent until the second bar at 120 BPM. */
  late: (frame: number) => (frame < 2 * RATE ? 0 : Math.sin(frame / 70) / 2),
};

function run(program: string, file: Uint8Array, before: string[], after: string[]) {
  const folder = mkdtempSync(join(tmpdir(), 'music-remix-export-'));
  try {
    writeFileSync(join(folder, 'file'), file);
    const { status, stdout, stderr } = spawnSync(program, [...before, '-i', join(folder, 'file'), ...after], {
      maxBuffer: 2 ** 28,
    });
    if (status !== 0) throw new Error(`${program} failed: ${stderr}`);
    return { stdout, report: String(stderr) };
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export const probe = (file: Uint8Array) =>
  JSON.parse(String(run('ffprobe', file, ['-show_streams', '-show_format', '-of', 'json'], []).stdout));

export function loudness(file: Uint8Array) {
  const { report } = run(
    'ffmpeg',
    file,
    [],
    ['-vn', '-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-'],
  );
  return {
    lufs: Number(/I:\s+(\S+) LUFS/.exec(report)![1]),
    peakDb: Number(/Peak:\s+(\S+)/.exec(report)![1]),
  };
}

/** And nothing after the media, where a longer first attempt would show. */
function expectIndexFirst(file: Uint8Array): void {
  const bytes = Buffer.from(file);
  const boxes: string[] = [];
  let at = 0;
  for (; at < bytes.length && boxes.at(-1) !== 'mdat'; at += bytes.readUInt32BE(at))
    boxes.push(bytes.toString('latin1', at + 4, at + 8));
  expect(boxes.filter((box) => box !== 'free')).toEqual(['ftyp', 'moov', 'mdat']);
  expect(at).toBe(bytes.length);
}

/** The gain is within 1 LU of the least of: what reaches -14 LUFS, 9 dB, and what keeps the file under -1 dBTP. */
export function expectGainRule(source: Uint8Array, file: Uint8Array): void {
  const [before, after] = [loudness(source), loudness(file)];
  const gainDb = after.lufs - before.lufs;
  expect(after.peakDb).toBeLessThan(-1);
  expect(Math.abs(gainDb - Math.min(-14 - before.lufs, 9, gainDb - 1 - after.peakDb))).toBeLessThanOrEqual(1);
}

const AAC = { codec_name: 'aac', profile: 'LC', sample_rate: '48000', channels: 2 };

export function expectM4a(file: Uint8Array, title: string, seconds: number): void {
  const { streams, format } = probe(file);
  expect(streams).toMatchObject([AAC, { codec_name: 'mjpeg', disposition: { attached_pic: 1 } }]);
  expect(format.tags).toMatchObject({ title, comment: expect.stringMatching(/^A remix of music by/) });
  expect(Math.abs(streams[0].duration - seconds)).toBeLessThan(1 / 30);
  expectIndexFirst(file);
}

export function expectVideo(file: Uint8Array, seconds: number): void {
  const { streams } = probe(file);
  expect(streams).toMatchObject([
    {
      codec_name: 'h264',
      pix_fmt: expect.stringMatching(/^yuvj?420p$/),
      width: 720,
      height: 1280,
      avg_frame_rate: '30/1',
      nb_frames: String(Math.ceil(seconds * 30)),
    },
    AAC,
  ]);
  for (const { duration } of streams) expect(Math.abs(duration - seconds)).toBeLessThan(1 / 30);
  expectIndexFirst(file);
}

/** When the sound begins, and when the spectrum along the picture's foot first leaps, each in seconds. */
export function onsets(file: Uint8Array) {
  const pcm = run('ffmpeg', file, [], ['-vn', '-ac', '1', '-f', 's16le', '-']).stdout;
  const samples = new Int16Array(new Uint8Array(pcm).buffer);
  const foot = run(
    'ffmpeg',
    file,
    [],
    ['-an', '-vf', 'crop=720:160:0:1090,scale=1:1:flags=area', '-pix_fmt', 'gray', '-f', 'rawvideo', '-'],
  ).stdout;
  return {
    soundS: samples.findIndex((sample) => Math.abs(sample) > 1000) / RATE,
    pictureS: foot.findIndex((brightness) => brightness > foot[0] + 3) / 30,
  };
}
