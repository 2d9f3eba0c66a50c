import { expect, type Page } from '@playwright/test';
import { seedBrowser } from '../../durability/support/browserStore';
import { secondTapGuardGone, type Point } from './fingers';

export const clipOf = (loopId: string, loopBars: number, startBar: number, repeats = 1) => ({
  loopId,
  loopBars,
  startBar,
  repeats,
});

/** Opens the Studio on a stored remix with these clips, lane by lane. */
export async function openStudioWith(page: Page, lanes: ReturnType<typeof clipOf>[][], fields = {}) {
  const remix = { version: 1, id: 'given', title: 'Given', bpm: 120, updatedAt: new Date().toISOString() };
  await seedBrowser(page, {
    records: {
      'remix/given': JSON.stringify({ ...remix, lanes: lanes.map((clips) => ({ clips })), ...fields }),
      'openRemix/last': JSON.stringify({ version: 1, remixId: 'given' }),
    },
  });
  await page.goto('/studio');
  await expect(page.getByTestId('clip')).toHaveCount(lanes.flat().length);
  // The clips come first, and the rest of the screen a frame later.
  await expect(page.getByRole('slider', { name: 'Playhead' })).toBeVisible();
}

/** Each clip in the words that a screen reader says. */
export const clipLabels = (page: Page) =>
  page.getByTestId('clip').evaluateAll((clips) => clips.map((clip) => clip.ariaLabel));

export const expectClips = (page: Page, labels: string[]) =>
  expect.poll(() => clipLabels(page)).toEqual(labels);

/** Where a bar of a lane is on the screen now. Both count from 0, and lane -1 is the ruler. */
export async function spotOn(page: Page, lane: number, bar: number): Promise<Point> {
  await secondTapGuardGone(page);
  const { x, y, width, height } = (await page.getByTestId('all bars').boundingBox())!;
  const ruler = (await page.getByRole('slider', { name: 'Playhead' }).boundingBox())!;
  return {
    x: x + (bar * width) / 64,
    y: lane < 0 ? ruler.y + ruler.height / 2 : y + ((lane + 0.5) * height) / 8,
  };
}
