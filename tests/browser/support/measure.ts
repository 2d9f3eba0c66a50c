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
