import type { Page } from '@playwright/test';
import { parseRemix } from '../../src/services/core/remix/parseRemix';
import { isRefusal } from '../../src/services/core/remix/refusal';
import { expectReading, showEffects, slider } from '../browser/support/deck';
import { fingersOn, pointOn } from '../browser/support/fingers';
import { button, openTab, play } from '../browser/support/steps';
import { hearTake, notice, titleField, watchPlayer } from '../browser/support/takes';
import { expect, soundTest, test } from '../browser/support/test';
import { seedBrowser, storedOfKind, storedTexts } from './support/browserStore';
import { FLAWED_RECORDS, flawedData } from './support/flawedData';
import { randomEdits } from './support/randomEdits';
import { releases } from './support/releases';
import { lastOpen, remixOfTone, storedRemix, together } from './support/samples';

const inStudio = together(remixOfTone('Tune'), lastOpen('Tune'));
const storedTune = async (page: Page) => (await storedOfKind(page, 'remix'))[0];

for (const { name, stored } of releases) {
  test(`everything that release ${name} stored opens`, async ({ page }) => {
    await watchPlayer(page);
    await seedBrowser(page, stored);
    await page.goto('/remixes');
    await expect(titleField(page)).toHaveValue('Cut-off take');
    await button(page, 'Save').click();
    for (const title of ['Cut-off take', 'Unsaved take', 'Saved take']) {
      await page.evaluate('window.takePlayer = undefined');
      await button(page, `Play ${title}`).click();
      await hearTake(page);
    }
    await expect(page.getByText('Link is live')).toBeVisible();
    await expect(page.getByText(/damaged|newer version/)).toHaveCount(0);
    await expect(button(page, 'Open Velvet Orbit')).toBeVisible();
    await expect(button(page, 'Open Nuit d’été 夜 🎧')).toContainText(/In the Studio.*2:38/);

    await openTab(page, 'Studio');
    await expect(button(page, 'Tempo, 97 BPM')).toBeVisible();
    await showEffects(page);
    await expectReading(page, 'Low filter resonance', /4/);
    await openTab(page, 'My Remixes');
    await button(page, 'Settings').click();
    await expect(page.getByRole('combobox', { name: 'Audio buffer size' })).toHaveValue('43');
  });
}

test('damaged and newer records are reported and kept byte for byte, while all else opens', async ({
  page,
}) => {
  await watchPlayer(page);
  await seedBrowser(page, together(flawedData(), lastOpen('Torn')));
  await page.goto('/remixes');
  await expect(titleField(page)).toHaveValue('Recovered recording');
  await button(page, 'Play').click();
  await hearTake(page);
  await button(page, 'Save').click();
  await button(page, 'Settings').click();
  await slider(page, 'Motion sensitivity').press('End');
  await expect.poll(async () => Object.values(await storedTexts(page)).join()).not.toContain('unsaved');

  await page.goto('/remixes');
  const list = page.getByRole('main');
  await expect(list.getByText('One remix is damaged')).toHaveCount(2);
  await expect(list.getByText('One recording is damaged')).toHaveCount(1);
  await expect(list.getByText('saved by a newer version')).toHaveCount(2);
  await expect(button(page, 'Play Recovered recording')).toHaveCount(1);
  await button(page, 'Open Orphan').click();
  await expect(page.getByText(/^Missing: /)).toBeVisible();
  expect(await storedTexts(page)).toMatchObject(FLAWED_RECORDS);
});

soundTest(
  'a clip whose loop has left the pack is marked and silent, and plays when it returns',
  async ({ page, sound }) => {
    await seedBrowser(page, inStudio);
    await page.route('**/pack.json', async (route) => {
      const pack = await (await route.fetch()).json();
      pack.tracks[0].loops = pack.tracks[0].loops.filter(({ id }) => id !== 'steady/tone');
      await route.fulfill({ json: pack });
    });
    await page.goto('/studio');
    await expect(page.getByText(/^Missing: /)).toBeVisible();
    await play(page);
    expect(Math.max(...(await sound.listen(0.5)))).toBe(0);
    await showEffects(page);
    await slider(page, 'Low filter resonance').press('PageUp');
    await expect.poll(async () => (await storedTune(page)).effects?.lowFilter.enabled).toBe(true);

    await page.unroute('**/pack.json');
    await page.reload();
    await play(page);
    expect(Math.max(...(await sound.listen(0.5)))).toBeGreaterThan(4000);
    await expect(page.getByText(/^Missing: /)).toBeHidden();
  },
);

test('a failed write is shown, and is tried again until there is room', async ({ page }) => {
  await seedBrowser(page, inStudio);
  await page.addInitScript(`{
    const put = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = function (...entry) {
      if (!window.hasRoom) throw new DOMException('The disk is full.', 'QuotaExceededError');
      return put.apply(this, entry);
    };
  }`);
  await page.goto('/studio');
  await showEffects(page);
  await slider(page, 'Low filter cutoff').press('Home');
  await expect(notice(page, 'Your latest changes could not be saved.')).toBeVisible();
  await openTab(page, 'My Remixes');
  await expect(page.getByRole('main').getByText('could not be saved')).toBeVisible();

  await page.evaluate('window.hasRoom = true');
  await expect(notice(page, 'Everything is saved again.')).toBeVisible();
  expect((await storedTune(page)).effects.lowFilter.cutoffHz).toBe(20);
});

test('an edit made just before a reload is saved as the reload begins', async ({ page, context }) => {
  const onlooker = await context.newPage();
  await seedBrowser(onlooker, inStudio);
  await page.goto('/studio');
  await showEffects(page);
  await slider(page, 'Low filter cutoff').focus();
  // With its timers stopped, only leaving can make the app save. The next page waits until it has.
  await page.evaluate('void (window.setTimeout = () => 0)');
  await page.route('**/studio', async (route) => {
    await expect.poll(async () => (await storedTune(onlooker)).effects?.lowFilter.cutoffHz).toBe(20);
    await route.continue();
  });
  await page.keyboard.press('Home');
  await page.reload();
  await expectReading(page, 'Low filter cutoff', '20 Hz');
});

test('one gesture is one undo step, and undoing it stores the start again', async ({ page }) => {
  await seedBrowser(page, inStudio);
  await page.goto('/studio');
  await showEffects(page);
  const cutoff = slider(page, 'Low filter cutoff');
  const lowFilter = async () => (await storedTune(page)).effects?.lowFilter;
  const finger = await (await fingersOn(page))(await pointOn(cutoff, 0.7));
  await expect.poll(lowFilter).toMatchObject({ enabled: true });
  await finger.slideTo(await pointOn(cutoff, 0));
  await finger.lift();
  await expect.poll(lowFilter).toMatchObject({ cutoffHz: 20 });

  await button(page, 'Undo').click();
  await expect(button(page, 'Undo')).toBeDisabled();
  await expect.poll(lowFilter).toMatchObject({ enabled: false, cutoffHz: 20_000 });
});

test('what 10,000 random edits leave has no overlap, and opens as it was stored', async ({ page }) => {
  const start = parseRemix(JSON.parse(inStudio.records['remix/Tune'])).remix;
  const edited = randomEdits(10_000).reduce((remix, rule) => {
    const outcome = rule(remix);
    return isRefusal(outcome) ? remix : outcome;
  }, start);
  await seedBrowser(page, together(storedRemix('Tune', edited), lastOpen('Tune')));
  await page.goto('/studio');
  await showEffects(page);
  // The store refuses to read or write a remix whose clips overlap or pass the last bar.
  await slider(page, 'Low filter cutoff').press('Home');
  await expect
    .poll(() => storedTune(page))
    .toMatchObject({ lanes: edited.lanes, effects: { lowFilter: { cutoffHz: 20 } } });
});
