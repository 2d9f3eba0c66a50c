import { formatDuration } from '../../src/config/formatDuration';
import { decodeTake } from '../durability/support/decodeTake';
import { showEffects, slider } from './support/deck';
import { firstSound, lastSound, levelAt, rms, storedTake } from './support/measure';
import { addLoops, button, openTab, openTrack, play, saveTake } from './support/steps';
import { recordedSeconds, recordFor, watchPlayer } from './support/takes';
import { expect, soundTest, test } from './support/test';

const SECOND = 48_000;

test('acceptance check 1: a new remix is an empty 8-lane grid at 128 BPM, listed in My Remixes', async ({
  page,
}) => {
  await page.goto('/');
  await openTab(page, 'Studio');
  await button(page, 'New remix').click();

  await expect(page.getByRole('switch', { name: /^Mute lane \d/ })).toHaveCount(8);
  await expect(page.getByTestId('clip')).toHaveCount(0);
  await expect(button(page, 'Tempo, 128 BPM')).toBeVisible();
  const title = await page.getByRole('heading').first().getAttribute('aria-label');

  await openTab(page, 'My Remixes');
  await expect(button(page, `Open ${title}`)).toBeVisible();
});

test('acceptance check 2: a 17th loop is refused with the cap’s message, and the count stays 16', async ({
  page,
}) => {
  await page.goto('/');
  await openTrack(page, 'Steady');
  const adds = page.getByRole('button', { name: /^(Add to|In the) remix/ });
  await expect(adds).toHaveCount(17);
  for (let loop = 0; loop < 16; loop++) await adds.nth(loop).click();

  await expect(adds.last()).toBeDisabled();
  await adds.last().click({ force: true });
  await expect(page.getByRole('alert')).toContainText('16 different loops at most');
  await expect(page.getByText('16 of 16 loops')).toBeVisible();
  await expect(adds.first()).toBeEnabled();
});

soundTest('acceptance check 4: a 4-bar clip lasts 8.0 s at 120 BPM', async ({ page, sound }) => {
  await page.goto('/');
  // This loop was made at 150 BPM, so its length comes from the stretcher.
  await addLoops(page, 'Swift', ['High Tone']);
  await page.getByTestId('clip').press('Shift+ArrowLeft');
  await button(page, 'Tempo, 128 BPM').click();
  for (let bpm = 128; bpm > 120; bpm--) await button(page, 'Slower').click();
  await button(page, 'Close').click();
  await page.getByRole('switch', { name: 'Looping' }).click();

  await play(page);
  await expect(button(page, 'Play')).toBeVisible();

  const heard = await sound.since(0);
  expect(Math.abs(lastSound(heard) - firstSound(heard) - 8 * SECOND)).toBeLessThan(0.02 * SECOND);
  expect(levelAt(heard.subarray(2 * SECOND, 2.2 * SECOND), 987.5)).toBeCloseTo(0.25, 1);
});

soundTest(
  'acceptance check 6: a 30 s take is saved, and plays back with its effect moves',
  async ({ page, sound }) => {
    await watchPlayer(page);
    await page.goto('/');
    await addLoops(page, 'Steady', ['Tone']);
    await showEffects(page);
    await play(page);

    // Times are read from the sound and the Record key, as a busy machine may deliver any press late.
    const start = await sound.frames();
    await recordFor(page, 3);
    await slider(page, 'Low filter cutoff').press('Home');
    const muffledByS = ((await sound.frames()) - start) / SECOND + 1;
    await expect
      .poll(() => recordedSeconds(page), { timeout: 0, intervals: [100] })
      .toBeGreaterThanOrEqual(30);
    await button(page, 'Stop').click();
    await saveTake(page, 'Into the deep');

    const stored = decodeTake(await storedTake(page));
    expect(stored.length).toBeGreaterThanOrEqual(30 * SECOND);
    expect(stored.length).toBeLessThan(lastSound(await sound.since(start)) + 0.1 * SECOND);

    await page.reload();
    await expect(
      page.getByText(` · ${formatDuration((1000 * stored.length) / SECOND)}`).last(),
    ).toBeVisible();
    await sound.tapPlayer();
    await button(page, 'Play Into the deep').click();
    await page.waitForFunction((seconds) => window.takePlayer?.currentTime > seconds, muffledByS + 1, {
      timeout: 0,
    });
    const muffled = await sound.listen(1);

    const heard = await sound.since(0);
    const tenths = Array.from({ length: 20 }, (_, tenth) =>
      heard.subarray(firstSound(heard) + tenth * 4800).subarray(0, 4800),
    );
    expect(Math.max(...tenths.map((tenth) => levelAt(tenth, 440)))).toBeCloseTo(0.25, 1);
    expect(rms(muffled)).toBeGreaterThan(0);
    expect(rms(muffled)).toBeLessThan(Math.max(...tenths.map(rms)) / 50);
  },
);

soundTest('one preview plays at a time, and leaving the track ends it', async ({ page, sound }) => {
  await page.goto('/');
  await openTrack(page, 'Steady');
  const hears = (hz: number) => expect.poll(async () => levelAt(await sound.listen(0.2), hz));

  await page.getByRole('switch', { name: /^Preview Tone/ }).click();
  await hears(440).toBeGreaterThan(0.2);
  await page.getByRole('switch', { name: /^Preview Voice/ }).click();
  await hears(660).toBeGreaterThan(0.2);
  await hears(440).toBeLessThan(0.001);
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(1);

  await button(page, 'Back').click();
  await expect.poll(() => page.evaluate('engineNode.context.state')).toBe('suspended');
});

soundTest(
  'a damaged loop file is named, and the rest of the remix plays',
  async ({ page, sound, request }) => {
    const { tracks } = await (await request.get('/pack/pack.json')).json();
    const { audioAsset } = tracks[0].loops.find(({ name }) => name === 'Voice');
    await page.route(`**/${audioAsset}`, async (route) => {
      const file = await (await route.fetch()).body();
      await route.fulfill({ body: file.subarray(0, file.length / 2) });
    });

    await page.goto('/');
    await addLoops(page, 'Steady', ['Tone', 'Voice']);
    await play(page);
    await expect(
      page.getByText('“Voice” could not be loaded, so it is silent. Its file is damaged.'),
    ).toBeVisible();
    await expect.poll(async () => levelAt(await sound.listen(0.2), 440)).toBeGreaterThan(0.2);
  },
);

test('with no pack to be had, the app says so and can try again', async ({ page }) => {
  await page.route('**/pack.json', (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await expect(page.getByText('The server cannot be reached.')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

soundTest(
  'when the system takes the sound away, the take is kept and Play works again',
  async ({ page, sound }) => {
    await page.goto('/');
    await addLoops(page, 'Steady', ['Tone']);
    await recordFor(page, 2);
    await page.evaluate('engineNode.context.suspend()');

    await saveTake(page, 'Cut short');
    const take = decodeTake(await storedTake(page));
    expect(take.length).toBeGreaterThanOrEqual(2 * SECOND);
    expect(take.at(-1)).toBe(0);

    await openTab(page, 'Studio');
    await play(page);
    await expect.poll(async () => levelAt(await sound.listen(0.2), 440)).toBeGreaterThan(0.2);
  },
);

test('a page opened without HTTPS says why it cannot play', async ({ page, server }) => {
  // Loopback counts as secure, so the app is given another name. The route answers it from the local server.
  await page.route('http://insecure.test/**', async (route) => {
    const response = await fetch(server.url + new URL(route.request().url()).pathname);
    await route.fulfill({
      contentType: response.headers.get('content-type')!,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.goto('http://insecure.test/');
  await expect(page.getByText(/only on a page opened over HTTPS/)).toBeVisible();
});
