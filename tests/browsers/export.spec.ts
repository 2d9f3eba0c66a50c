import { expect, test } from '@playwright/test';
import { expectGainRule, expectM4a, expectVideo, flacOf, onsets, SOUNDS } from '../browser/support/exports';
import { startServer } from '../browser/support/server';
import { testPackDir } from '../browser/support/testPack';
import { seedBrowser } from '../durability/support/browserStore';
import { recordingRecord } from '../durability/support/samples';
import { openFirefox, type Driver } from './support/drivers';

const WATCH_DOWNLOADS = `void (HTMLAnchorElement.prototype.click = async function () {
  window.downloaded = new Uint8Array(await (await fetch(this.href)).arrayBuffer()).toBase64();
})`;

async function press(driver: Driver, ...names: string[]): Promise<void> {
  for (const name of names) {
    const selector = `[aria-label="${name}"]`;
    const found = () => driver.run(`!!document.querySelector('${selector}') || document.body.innerText`);
    await expect.poll(found, { message: name, timeout: 120_000 }).toBe(true);
    await driver.run(`document.querySelector('${selector}').click()`);
  }
}

async function download(driver: Driver, key: string): Promise<Buffer> {
  await driver.run('void (window.downloaded = null)');
  await press(driver, key);
  await expect.poll(() => driver.run('window.downloaded !== null')).toBe(true);
  return Buffer.from(await driver.run<string>('window.downloaded'), 'base64');
}

test('Firefox makes a video and an M4A', async () => {
  const flac = flacOf(4, SOUNDS.late);
  const server = await startServer({ packDir: await testPackDir() });
  const driver = await openFirefox(process.env as Record<string, string>);
  try {
    const evaluate = (code, argument) =>
      driver.run(typeof code === 'string' ? code : `(${code})(${JSON.stringify(argument)})`);
    const { records } = recordingRecord('one', { title: 'Late', durationMs: 4000 });
    await driver.open(`${server.url}/licences.txt`);
    await seedBrowser({ goto: async () => {}, evaluate }, { records, files: { 'takes/one.flac': flac } });
    await driver.open(`${server.url}/remixes`);
    await driver.run(WATCH_DOWNLOADS);

    await press(driver, 'Share');
    const video = await download(driver, 'Download video');
    expectVideo(video, 4);
    expectGainRule(flac, video);
    const { soundS, pictureS } = onsets(video);
    expect(Math.abs(pictureS - soundS)).toBeLessThanOrEqual(1 / 30);

    await press(driver, 'More', 'Make M4A');
    const m4a = await download(driver, 'Download M4A');
    expectM4a(m4a, 'Late', 4);
    expectGainRule(flac, m4a);
  } finally {
    await driver.quit();
    await server.stop();
  }
});
