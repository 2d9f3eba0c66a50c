import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { seedBrowser, storedFileNames, storedOfKind } from '../durability/support/browserStore';
import { decodeTake } from '../durability/support/decodeTake';
import {
  lastOpen,
  RATE,
  remixOfTone,
  storedRecording,
  storedRemix,
  takeSample,
  together,
} from '../durability/support/samples';
import { expectReading, slider } from './support/deck';
import { button, openTab, play, saveTake } from './support/steps';
import { hearTake, makeTake, notice, recordFor, review, titleField, watchPlayer } from './support/takes';
import { expect, test } from './support/test';

const inStudio = together(remixOfTone('Tune'), lastOpen('Tune'));

test.beforeEach(({ page }) => watchPlayer(page));

test('acceptance check 10: a deleted remix leaves both of its recordings, and they play', async ({
  page,
}) => {
  await seedBrowser(page, inStudio);
  await page.goto('/studio');
  for (const title of ['First', 'Second']) {
    await openTab(page, 'Studio');
    await makeTake(page, 2);
    await saveTake(page, title);
  }
  const remixIds = async () => (await storedOfKind(page, 'recording')).map(({ remixId }) => remixId);
  expect(await remixIds()).toEqual(['Tune', 'Tune']);

  await button(page, 'Options for Tune').click();
  await button(page, 'Delete Tune').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete Tune').click();
  await button(page, 'Delete remix').click();
  await expect.poll(() => storedOfKind(page, 'remix')).toEqual([]);
  await expect.poll(remixIds).toEqual([null, null]);

  for (const title of ['First', 'Second']) {
    await page.reload();
    await button(page, `Play ${title}`).click();
    await hearTake(page);
  }
  await expect(button(page, 'Open Tune')).toBeHidden();
});

test('a remix is made, duplicated, renamed in any script and opened again', async ({ page }) => {
  await page.addInitScript('navigator.storage.persist = async () => (window.askedToPersist = true)');
  await page.goto('/remixes');
  await expect(page.getByRole('heading', { name: 'No remixes yet' })).toBeVisible();
  await expect(page).toHaveTitle('My Remixes · Music Remix');
  await button(page, 'New remix').click();
  await expect.poll(() => storedOfKind(page, 'remix')).toHaveLength(1);
  expect(await page.evaluate('askedToPersist')).toBe(true);
  const [{ title }] = await storedOfKind(page, 'remix');

  await openTab(page, 'My Remixes');
  await expect(button(page, `Open ${title}`)).toContainText(/Today, .* · 0:00/);
  await button(page, `Options for ${title}`).click();
  await button(page, `Duplicate ${title}`).click();
  await button(page, `Options for ${title} copy`).click();
  await button(page, `Rename ${title} copy`).click();

  const longest = `<b>夜</b> ليل ${'🎧'.repeat(47)}`;
  for (const [typed, error] of [
    ['  ', 'Give it a title.'],
    [`${longest}!`, 'Keep the title to 60 characters.'],
  ]) {
    await titleField(page).fill(typed);
    await expect(page.getByText(error)).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
  }
  await titleField(page).fill(longest);
  await button(page, 'Close').click();
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await button(page, `Open ${longest}`).click();
  await expect(page).toHaveURL('/studio');

  await expect
    .poll(async () => (await storedOfKind(page, 'openRemix'))[0].remixId)
    .toBe((await storedOfKind(page, 'remix')).find((remix) => remix.title === longest).id);
  await page.goto('/remixes');
  await expect(button(page, `Open ${longest}`)).toContainText('In the Studio');
  await expect(button(page, `Open ${title}`)).not.toContainText('In the Studio');
});

test('many remixes never bury the recordings', async ({ page }) => {
  const remixes = Array.from({ length: 40 }, (_, day) =>
    storedRemix(`Day${day}`, { updatedAt: new Date(2026, 0, day).toISOString() }),
  );
  await seedBrowser(page, together(...remixes, storedRecording('Take', 1)));
  await page.goto('/remixes');
  await expect(button(page, 'Play Take')).toBeInViewport();
  await expect(page.getByRole('button', { name: /^Open Day/ })).toHaveText([/Day39/, /Day38/, /Day37/]);
  await button(page, 'Show all').click();
  await expect(button(page, 'Open Day33')).toBeVisible();
});

test('a recording seeks, and never sounds with the Studio', async ({ page }) => {
  await seedBrowser(page, together(inStudio, storedRecording('Take', 60)));
  await page.goto('/studio');
  await play(page);
  await openTab(page, 'My Remixes');
  await button(page, 'Play Take').click();
  await hearTake(page);
  await slider(page, 'Position').click();
  await hearTake(page, 30);

  await openTab(page, 'Studio');
  await expect(button(page, 'Play')).toBeVisible();
  expect(await page.evaluate('takePlayer.paused')).toBe(true);

  await openTab(page, 'My Remixes');
  await button(page, 'Play Take').click();
  await slider(page, 'Position').press('End');
  await expectReading(page, 'Position', '1:00 of 1:00');
  await button(page, 'Play Take').click();
  await hearTake(page);
});

test('a recording is renamed, saved as a tagged file, and deleted after a question', async ({ page }) => {
  await seedBrowser(page, storedRecording('Take', 2));
  await page.goto('/remixes');
  for (const unfolded of ['false', 'true']) {
    await page.getByText('Take', { exact: true }).tap();
    await expect(button(page, 'Options for Take')).toHaveAttribute('aria-expanded', unfolded);
  }
  await button(page, 'Rename Take').click();
  await titleField(page).fill('../Nuit: été 夜');
  await titleField(page).press('Enter');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save or send file').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Nuit été 夜.flac');
  const probe = execFileSync('ffprobe', [
    '-v',
    'error',
    '-of',
    'json',
    '-show_format',
    await download.path(),
  ]);
  const { tags, duration } = JSON.parse(String(probe)).format;
  expect(Number(duration)).toBe(2);
  expect(Object.values(tags)).toEqual([
    '../Nuit: été 夜',
    'Test Signals',
    expect.stringMatching(/Test Signals, made with /),
  ]);
  const samples = decodeTake(await readFile(await download.path()));
  expect(samples).toEqual(Int16Array.from({ length: 2 * RATE }, (_, frame) => takeSample(frame)));

  await button(page, 'Delete ../Nuit: été 夜').click();
  expect(await storedFileNames(page)).toHaveLength(2);
  await button(page, 'Delete recording').click();
  await expect.poll(() => storedOfKind(page, 'recording')).toEqual([]);
  expect(await storedFileNames(page)).toEqual([]);
});

test('only Discard drops a take', async ({ page }) => {
  const statuses = async () =>
    Object.fromEntries((await storedOfKind(page, 'recording')).map(({ title, status }) => [title, status]));
  await seedBrowser(page, inStudio);
  await page.goto('/studio');

  await makeTake(page);
  await titleField(page).fill('By Back');
  await button(page, 'Back').click();
  await expect(notice(page, '“By Back” is kept in My Remixes.')).toHaveCSS('pointer-events', 'none');

  await makeTake(page);
  await titleField(page).fill('T');
  await titleField(page).fill('');
  await page.goBack();

  await makeTake(page);
  await titleField(page).fill('By closing');
  await expect
    .poll(statuses)
    .toEqual({ 'By Back': 'saved', 'Tune recording': 'saved', 'By closing': 'unsaved' });
  await page.goto('/studio');
  await expect(titleField(page)).toHaveValue('By closing');

  await button(page, 'Discard').click();
  await button(page, 'Cancel').click();
  expect(await storedFileNames(page)).toHaveLength(9);
  await button(page, 'Discard').click();
  await button(page, 'Discard recording').click();
  await expect.poll(statuses).toEqual({ 'By Back': 'saved', 'Tune recording': 'saved' });
  expect(await storedFileNames(page)).toHaveLength(6);
});

test('Record, pressed again, ends the take after a bar line', async ({ page }) => {
  await seedBrowser(page, inStudio);
  await page.goto('/studio');
  await recordFor(page, 1);
  await button(page, 'Finish recording').click();
  await expect(review(page)).toBeVisible();
  await expect.poll(async () => (await storedOfKind(page, 'recording'))[0].status).toBe('unsaved');
  const [{ durationMs }] = await storedOfKind(page, 'recording');
  // A bar lasts 2 s, and with no delay on only a short fade follows it.
  expect(durationMs).toBeGreaterThanOrEqual(2000);
  expect(durationMs % 2000).toBeLessThan(300);
});

test('Settings shows memory and credits, and keeps what is chosen', async ({ page }) => {
  await seedBrowser(page, inStudio);
  await page.goto('/remixes');
  await button(page, 'Settings').click();
  await expect(page.getByText('1 of 16')).toBeVisible();
  await expect(page.getByText('1.5 of 120 MB')).toBeVisible();
  await expect(page.getByText('Music by Test Signals')).toBeVisible();

  await page.getByRole('combobox', { name: 'Audio buffer size' }).selectOption('171');
  await slider(page, 'Motion sensitivity').press('End');
  await expect.poll(async () => (await storedOfKind(page, 'settings'))[0]?.sensitivity).toBe(2);
  await page.reload();
  await expect(page.getByRole('combobox', { name: 'Audio buffer size' })).toHaveValue('171');

  await button(page, 'Back').click();
  await openTab(page, 'My Remixes');
  await button(page, 'New remix').click();
  // The remix that was open is stored as it was seeded, with none.
  await expect
    .poll(async () => (await storedOfKind(page, 'remix')).map((remix) => remix.sensitivity).sort())
    .toEqual([2, undefined]);
});
