import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Browser, Page } from '@playwright/test';
import { seedBrowser, storedOfKind } from '../durability/support/browserStore';
import { remixOfTone, storedRecording, together } from '../durability/support/samples';
import { PHONE } from './support/chromium';
import { runCli } from './support/server';
import { soundCardOf, tapSoundCard } from './support/soundCard';
import { startStaticHost } from './support/staticHost';
import { button, openTab, openTrack, play } from './support/steps';
import { hearTake, notice, watchPlayer } from './support/takes';
import { expect, soundTest, test } from './support/test';
import { testPackDir } from './support/testPack';

const anotherDevice = async (browser: Browser) =>
  (await browser.newContext({ ...PHONE, bypassCSP: true, serviceWorkers: 'block' })).newPage();

async function firstSecondOf(page: Page): Promise<Int16Array> {
  const sound = soundCardOf(page);
  await play(page);
  const start = async () => (await sound.since()).findIndex((sample) => sample !== 0);
  await expect.poll(start).toBeGreaterThanOrEqual(0);
  await sound.listen(1);
  return (await sound.since()).slice(await start()).slice(0, 48_000);
}

async function remixSteady(page: Page): Promise<void> {
  await openTrack(page, 'Steady');
  await button(page, 'Remix this track').click();
}

async function linkOfSteadyRemix(page: Page): Promise<string> {
  await openTab(page, 'My Remixes');
  await button(page, 'Options for Steady remix').click();
  await button(page, 'Send Steady remix as a link').click();
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
  return page.getByText(/#1\./).innerText();
}

soundTest(
  'a friend hears a link as it was made, and stores nothing until Remix it',
  async ({ page, browser, sound: _ }) => {
    await page.goto('/');
    await remixSteady(page);
    const source = await firstSecondOf(page);
    await button(page, 'Stop').click();
    const link = await linkOfSteadyRemix(page);

    const friend = await anotherDevice(browser);
    await tapSoundCard(friend);
    await friend.goto(link.slice(0, -9));
    await expect(friend.getByText('It was cut short or changed on its way.')).toBeVisible();
    await friend.goto(link);
    await expect(friend.getByRole('heading', { name: 'Steady remix' })).toBeVisible();
    expect((await firstSecondOf(friend)).findIndex((sample, frame) => sample !== source[frame])).toBe(-1);
    expect(await storedOfKind(friend, 'remix')).toEqual([]);

    await button(friend, 'Remix it').dblclick();
    await expect(button(friend, 'Record')).toBeVisible();
    await expect.poll(() => storedOfKind(friend, 'remix')).toMatchObject([{ title: 'Steady remix' }]);
    expect(friend.url()).not.toContain('#');
    await friend.context().close();
  },
);

test('a link made on a static host opens there, in its subfolder', async ({ page, browser }) => {
  const host = await startStaticHost();
  await runCli(['site', '--pack', await testPackDir(), '--out', join(host.root, 'fans')]);
  await page.goto(`${host.url}/fans/`);
  await remixSteady(page);
  const link = await linkOfSteadyRemix(page);
  expect(link).toContain(`${host.url}/fans/#1.`);

  const friend = await anotherDevice(browser);
  await friend.goto(link);
  await play(friend);
  await button(friend, 'Remix it').click();
  await expect.poll(() => storedOfKind(friend, 'remix')).toMatchObject([{ title: 'Steady remix' }]);
  expect(host.missed).toEqual([]);
  await friend.context().close();
  await host.stop();
});

test('one backup file restores everything on another device', async ({ page, browser, baseURL }) => {
  await seedBrowser(page, together(remixOfTone('Tune'), storedRecording('Sound', 1)));
  await page.goto('/remixes');
  await expect(page.getByText('This browser may erase your work')).toBeVisible();
  await button(page, 'Back up').click();
  const saved = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save backup' }).click();
  const buffer = await readFile(await (await saved).path());

  const other = await anotherDevice(browser);
  await watchPlayer(other);
  await other.goto(`${baseURL}/remixes`);
  await button(other, 'Settings').click();
  const chooser = other.waitForEvent('filechooser');
  await button(other, 'Open a file').click();
  await (await chooser).setFiles({ name: 'backup.tar', mimeType: 'application/x-tar', buffer });
  await expect(notice(other, 'Added 1 remix and 1 recording.')).toBeVisible();
  await button(other, 'Back').click();
  await expect(button(other, 'Open Tune')).toBeVisible();
  await button(other, 'Play Sound').click();
  await hearTake(other);
  await other.context().close();
});
