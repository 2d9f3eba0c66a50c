import { setTimeout as pause } from 'node:timers/promises';
import { expect, type Page } from '@playwright/test';
import { slider } from '../browser/support/deck';
import { soundCardOf, tapSoundCard } from '../browser/support/soundCard';
import { button, openTab, saveTake } from '../browser/support/steps';
import { recordFor, review } from '../browser/support/takes';
import { decodeTake } from './support/decodeTake';
import { seedBrowser, storedFile, storedFileNames, storedOfKind, storedTexts } from './support/browserStore';
import { test } from './support/durabilityTest';
import { lastOpen, RATE, remixOfTone, seeded, statedFrames, together } from './support/samples';

const KILLS = 20;

const tempoKey = (page: Page) => page.locator('[aria-label^="Tempo,"]');
const numberIn = (text: string | null) => Number(/\d+/.exec(text!)![0]);

/**
 * Resolves a little under a second from now by the page's own timers, plus however long the disk takes over the writes
 * begun by then. So a machine that stalls is not taken for an app that saves late.
 */
async function aSecondLater(page: Page): Promise<void> {
  await page.evaluate('new Promise((resolve) => setTimeout(resolve, 900))');
  // A read waits for the write under way, and a second read for the write that was queued behind it.
  await storedTexts(page);
  await storedTexts(page);
}

/** Steps the tempo with no pause, always to a new value. Gives each value, which turns `due` when it must be safe. */
async function editNonstop(page: Page, forMs: number) {
  await tempoKey(page).click();
  const shown = async () => numberIn(await tempoKey(page).getAttribute('aria-label'));
  const edits = [{ bpm: await shown(), due: true }];
  const key = edits[0].bpm < 125 ? 'ArrowRight' : 'ArrowLeft';
  for (const end = Date.now() + forMs; Date.now() < end; await pause(100)) {
    await slider(page, 'Tempo').press(key);
    const edit = { bpm: await shown(), due: false };
    edits.push(edit);
    aSecondLater(page).then(
      () => (edit.due = true),
      // The browser was killed first.
      () => {},
    );
  }
  return edits;
}

test(`killed at ${KILLS} seeded moments, the app loses at most 1 s of edits or 2 s of a take`, async ({
  launch,
}) => {
  test.slow();
  const random = seeded(6);
  const savedTakes = new Map<string, Buffer>();
  let browser = await launch();
  await seedBrowser(browser.page, together(remixOfTone('Tune'), lastOpen('Tune')));
  await tapSoundCard(browser.page);
  await browser.page.goto('/studio');

  for (let kill = 0; kill < KILLS; kill++) {
    const recording = kill % 2 === 1;
    // The first is the longest: five seconds of edits that never pause.
    const busyMs = kill === 0 ? 5000 : 200 + random() * 2300;
    if (recording) await recordFor(browser.page, 1);
    const edits = await editNonstop(browser.page, busyMs);
    const heard = recording ? await soundCardOf(browser.page).since(0) : new Int16Array();
    const allowed = edits.slice(edits.findLastIndex(({ due }) => due)).map(({ bpm }) => bpm);
    await browser.kill();

    browser = await launch();
    const { page } = browser;
    await tapSoundCard(page);
    await page.goto('/studio');

    if (recording) {
      await expect(review(page)).toBeVisible();
      await saveTake(page, `Kill ${kill}`);
      const stored = async () =>
        (await storedOfKind(page, 'recording')).find(({ title }) => title === `Kill ${kill}`);
      await expect.poll(stored).toMatchObject({ status: 'saved' });
      const file = await storedFile(page, (await stored()).fileUri);
      const samples = decodeTake(file);
      expect(statedFrames(file)).toBe(samples.length);
      const sounded = heard.length - heard.findIndex((sample) => sample !== 0);
      expect(sounded - samples.length, `frames lost in kill ${kill}`).toBeLessThan(2 * RATE);
      savedTakes.set((await stored()).fileUri, file);
      await openTab(page, 'Studio');
    }

    expect(allowed, `tempo after kill ${kill}`).toContain(
      numberIn(await tempoKey(page).getAttribute('aria-label')),
    );
    expect(await storedOfKind(page, 'recording')).toHaveLength(savedTakes.size);
  }

  const { page } = browser;
  for (const [fileUri, file] of savedTakes) expect((await storedFile(page, fileUri)).equals(file)).toBe(true);
  // A take that was killed in its first bar has no performance.
  const names = (await storedFileNames(page)).filter((name) => !name.endsWith('.performance'));
  expect(names).toHaveLength(2 * savedTakes.size);
  await openTab(page, 'My Remixes');
  await expect(button(page, 'Open Tune')).toBeVisible();
  expect(await storedOfKind(page, 'remix')).toHaveLength(1);
});
