import type { BrowserContext, Page } from '@playwright/test';
import { slider } from '../browser/support/deck';
import { button, openTab } from '../browser/support/steps';
import { notice, recordFor, review, titleField } from '../browser/support/takes';
import { decodeTake } from './support/decodeTake';
import { expect, test } from '../browser/support/test';
import { seedBrowser, storedFile, storedOfKind } from './support/browserStore';
import { lastOpen, RATE, remixOfTone, storedRecording, together } from './support/samples';

const tempoKey = (page: Page) => page.getByRole('button', { name: 'Tempo,' });
const tempos = async (page: Page) =>
  Object.fromEntries((await storedOfKind(page, 'remix')).map(({ title, bpm }) => [title, bpm]));

async function stepTempo(page: Page, key: string): Promise<void> {
  await tempoKey(page).click();
  await slider(page, 'Tempo').press(key);
  await button(page, 'Close').click();
}

/** A deaf tab hears of no other tab's writes, like one that the browser has frozen or one that acts at the same instant. */
async function secondTab(context: BrowserContext, path: string, { deaf = false } = {}): Promise<Page> {
  const page = await context.newPage();
  if (deaf) await page.addInitScript('BroadcastChannel.prototype.addEventListener = () => {}');
  await page.goto(path);
  await expect(page.getByRole('tab', { name: 'Studio' })).toBeVisible();
  return page;
}

test.beforeEach(async ({ page }) => {
  await seedBrowser(
    page,
    together(remixOfTone('Tune'), lastOpen('Tune'), storedRecording('Take', 1, { remixId: 'Tune' })),
  );
  await page.goto('/studio');
});

test('two tabs follow each other’s edits to one remix, and its deletion', async ({ page, context }) => {
  const other = await secondTab(context, '/studio');
  await stepTempo(page, 'ArrowRight');
  await expect(tempoKey(other)).toHaveAccessibleName(/121/);
  await stepTempo(other, 'ArrowRight');
  await expect(tempoKey(page)).toHaveAccessibleName(/122/);
  expect(await tempos(page)).toEqual({ Tune: 122 });

  await openTab(other, 'My Remixes');
  await button(other, 'Options for Tune').click();
  await button(other, 'Delete Tune').click();
  await button(other, 'Delete remix').click();
  await expect(notice(page, '“Tune” was deleted in another tab.')).toBeVisible();
  await expect(button(page, 'New remix')).toBeVisible();
});

test('when two tabs change one remix at once, both versions are kept', async ({ page, context }) => {
  const other = await secondTab(context, '/studio', { deaf: true });
  await stepTempo(page, 'End');
  await expect.poll(() => tempos(page)).toEqual({ Tune: 180 });
  // The sheet closes by itself as the copy opens.
  await tempoKey(other).click();
  await slider(other, 'Tempo').press('Home');
  await expect(notice(other, 'Your changes here are kept as “Tune copy”.')).toBeVisible();
  await stepTempo(other, 'ArrowRight');
  await expect.poll(() => tempos(page)).toEqual({ Tune: 180, 'Tune copy': 71 });
});

test('changes by two tabs to different fields of a recording both stand', async ({ page, context }) => {
  const other = await secondTab(context, '/remixes', { deaf: true });
  await openTab(page, 'My Remixes');
  await button(page, 'Options for Tune').click();
  await button(page, 'Delete Tune').click();
  await button(page, 'Delete remix').click();
  await button(other, 'Rename Take').click();
  await titleField(other).fill('Renamed');
  await button(other, 'Save').click();
  await expect
    .poll(() => storedOfKind(page, 'recording'))
    .toMatchObject([{ title: 'Renamed', remixId: null }]);
  await expect(button(page, 'Play Renamed')).toBeVisible();
});

test('a new tab leaves alone the take that another is still writing', async ({ page, context }) => {
  await recordFor(page, 1);
  const other = await secondTab(context, '/remixes');
  await expect(button(other, 'Play Take')).toBeVisible();
  await expect(button(page, 'Finish recording')).not.toHaveText(/0:0[0-2]/);
  await expect(button(other, 'Play Tune recording')).toBeHidden();

  await button(page, 'Stop').click();
  await expect(review(page)).toBeVisible();
  await expect(button(other, 'Play Tune recording')).toBeVisible();
  await expect(review(other)).toBeHidden();
  await expect(other.getByText('could not be saved')).toBeHidden();
  const { fileUri } = (await storedOfKind(page, 'recording')).find(({ title }) => title === 'Tune recording');
  expect(decodeTake(await storedFile(page, fileUri)).length).toBeGreaterThanOrEqual(3 * RATE);
});
