import { expect, type Page } from '@playwright/test';
import FFT from 'fft.js';
import { clipOf, openStudioWith } from './grid';
import { button, play } from './steps';

export const slider = (page: Page, name: string) => page.getByRole('slider', { name, exact: true });
export const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });
export const dockTab = (page: Page, name: string) => page.getByRole('tab', { name: `${name},` });

export const expectReading = (page: Page, name: string, reading: string | RegExp) =>
  expect(slider(page, name)).toHaveAttribute('aria-valuetext', reading);

/** Turns the deck to its sliders. A wide window shows them already. */
export async function showEffects(page: Page): Promise<void> {
  await button(page, 'Hold to loop').waitFor();
  if (await toggle(page, 'Effects').isVisible()) await toggle(page, 'Effects').check();
}

export async function newRemix(page: Page): Promise<void> {
  await page.goto('/studio');
  await button(page, 'New remix').tap();
  await showEffects(page);
}

/** Opens the app and plays a four-bar loop of the test pack, untouched. */
export async function playLoop(page: Page, name: 'noise' | 'tone'): Promise<void> {
  await openStudioWith(page, [[clipOf(`steady/${name}`, 4, 0)]]);
  await showEffects(page);
  await play(page);
  // Stop shows while the loop is still being decoded. The position moves only once it sounds.
  await expect(page.getByRole('timer').locator('input')).not.toHaveValue('1.1');
}

const WINDOW = 4096;

/** The mean power between two frequencies, in decibels from an arbitrary zero. */
export function bandDb(samples: Int16Array, fromHz: number, toHz: number): number {
  const fft = new FFT(WINDOW);
  const spectrum = fft.createComplexArray();
  const [first, last] = [fromHz, toHz].map((hz) => Math.round((hz * WINDOW) / 48_000));
  const powers: number[] = [];
  for (let start = 0; start + WINDOW <= samples.length; start += WINDOW / 2) {
    const hann = (index: number) => Math.sin((Math.PI * index) / WINDOW) ** 2;
    fft.realTransform(
      spectrum,
      Array.from({ length: WINDOW }, (_, index) => samples[start + index] * hann(index)),
    );
    for (let bin = first; bin <= last; bin++)
      powers.push(spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2);
  }
  return 10 * Math.log10(powers.reduce((sum, power) => sum + power) / powers.length);
}

/** How alike a sound is to itself this much later: 1 for an exact repeat, and near 0 for noise. */
export function likeness(samples: Int16Array, seconds: number): number {
  const lag = Math.round(seconds * 48_000);
  let [product, power] = [0, 0];
  for (let frame = lag; frame < samples.length; frame++) {
    product += samples[frame] * samples[frame - lag];
    power += samples[frame] ** 2;
  }
  return product / power;
}
