import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Page } from '@playwright/test';
import { storedFile, storedFileNames } from '../../durability/support/browserStore';

export const firstSound = (samples: Int16Array, level = 1) =>
  samples.findIndex((sample) => Math.abs(sample) >= level);
export const lastSound = (samples: Int16Array, level = 1) =>
  samples.findLastIndex((sample) => Math.abs(sample) >= level);

export const rms = (samples: Int16Array) =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);

/** The amplitude of one frequency, where full scale is 1. */
export function levelAt(samples: Int16Array, hz: number): number {
  let [real, imaginary] = [0, 0];
  samples.forEach((sample, frame) => {
    const windowed = sample * Math.sin((Math.PI * frame) / samples.length) ** 2;
    real += windowed * Math.cos((2 * Math.PI * hz * frame) / 48000);
    imaginary += windowed * Math.sin((2 * Math.PI * hz * frame) / 48000);
  });
  return (4 * Math.hypot(real, imaginary)) / samples.length / 32768;
}

/** The bytes of the one take that the browser has stored. */
export async function storedTake(page: Page): Promise<Buffer> {
  const names = await storedFileNames(page);
  return storedFile(page, `takes/${names.find((name) => name.endsWith('.flac'))}`);
}

/** Both channels as ffmpeg reads them. It checks every checksum, and any complaint is an error. */
export async function decodeWithFfmpeg(file: Buffer): Promise<Int16Array[]> {
  const args = ['-v', 'warning', '-err_detect', 'crccheck+explode', '-i', '-', '-f', 's16le', '-'];
  const run = promisify(execFile)('ffmpeg', args, { encoding: 'buffer', maxBuffer: 2 ** 28 });
  run.child.stdin!.end(file);
  const { stdout, stderr } = await run;
  if (stderr.length > 0) throw new Error(`ffmpeg: ${stderr}`);
  const both = new Int16Array(new Uint8Array(stdout).buffer);
  return [0, 1].map((channel) =>
    new Int16Array(both.length / 2).map((_, frame) => both[2 * frame + channel]),
  );
}
