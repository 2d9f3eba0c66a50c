import { expect, test as base } from '@playwright/test';
import { levelAt, rms } from '../browser/support/measure';
import { storedTexts } from '../durability/support/browserStore';
import { openChromium, openFirefox, openWebKit, type Driver } from './support/drivers';
import { startPlaces } from './support/places';
import { startSoundCard, type SoundCard } from './support/soundCard';

const EVERYWHERE = ['on its server', 'in a frame of another site', 'from a subfolder of a static host'];

const BROWSERS = [
  { name: 'Chromium', open: openChromium, places: EVERYWHERE },
  { name: 'Firefox', open: openFirefox, places: EVERYWHERE },
  {
    name: 'A private Firefox',
    open: (env) => openFirefox(env, { isPrivate: true }),
    places: [EVERYWHERE[0]],
    forgets: true,
  },
  { name: 'WebKit', open: openWebKit, places: EVERYWHERE, forgets: true },
];

const test = base.extend<object, { card: SoundCard; places: Awaited<ReturnType<typeof startPlaces>> }>({
  card: [
    async ({ browserName: _ }, provide) => {
      const card = await startSoundCard();
      await provide(card);
      await card.stop();
    },
    { scope: 'worker' },
  ],
  places: [
    async ({ browserName: _ }, provide) => {
      const places = await startPlaces();
      await provide(places);
      await places.stop();
    },
    { scope: 'worker' },
  ],
});

/** Clicks the control whose name begins so, once it is in sight and nothing lies over it. */
async function press(driver: Driver, name: string): Promise<void> {
  const mark = `(() => {
    document.querySelector('[data-next]')?.removeAttribute('data-next');
    const control = [...document.querySelectorAll('[role=button], [role=tab]')].find((each) => {
      if (!((each.getAttribute('aria-label') ?? each.textContent) + '|').startsWith(${JSON.stringify(name)})) return false;
      each.scrollIntoView({ block: 'nearest' });
      const { x, y, width, height } = each.getBoundingClientRect();
      return width > 0 && each.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });
    control?.setAttribute('data-next', '');
    return control ? 'ready' : document.body.innerText;
  })()`;
  await expect.poll(() => driver.run(mark).catch(String), { message: name, intervals: [50] }).toBe('ready');
  await driver.click('[data-next]');
}

const pressAll = async (driver: Driver, ...names: string[]) => {
  for (const name of names) await press(driver, name);
};

const expectText = (driver: Driver, words: string) =>
  expect
    .poll(() => driver.run('document.body.innerText.toLowerCase()').catch(String), { intervals: [50] })
    .toContain(words.toLowerCase());

/** The second tone is stretched and shifted down from 987.5 Hz, so it sounds only if the planner works. */
const holdsRemix = (sound: Int16Array) => levelAt(sound, 440) > 0.15 && levelAt(sound, 880) > 0.15;

const SHOWN = `[...document.querySelectorAll('[aria-label=Transport] [role=button], [role=alert]')]
  .map((each) => each.ariaLabel ?? each.innerText).join(', ')`;

/** A failure shows what was on the screen meanwhile. */
async function hear(card: SoundCard, driver: Driver, what: (sound: Int16Array) => boolean): Promise<void> {
  const heard = async () => {
    const sound = await card.listen(0.2);
    return what(sound) || `Level ${rms(sound)}, with ${await driver.run(SHOWN)}`;
  };
  await expect.poll(heard, { message: what.name, intervals: [0] }).toBe(true);
}

const isSilent = (sound: Int16Array) => sound.every((sample) => Math.abs(sample) < 10);

for (const { name, open, places: placeNames, forgets = false } of BROWSERS) {
  test.describe(name, () => {
    let driver: Driver;
    test.beforeAll(async ({ card }) => void (driver = await open(card.env)));
    test.afterAll(() => driver?.quit());

    for (const place of placeNames) {
      test(`remixes, plays, records and keeps a recording ${place}`, async ({ card, places }) => {
        const url = places.urls[place];
        await driver.open(url);
        await pressAll(
          driver,
          'Steady,',
          'Add to remix: Tone|',
          'Back|',
          'Swift,',
          'Add to remix: High Tone|',
          'Open Studio|',
        );
        expect(await driver.run('typeof SharedArrayBuffer')).toBe('undefined');
        expect(await driver.run(`[...document.fonts].map(({ status }) => status).join()`)).toBe(
          'loaded,loaded,loaded',
        );

        await press(driver, 'Play|');
        await hear(card, driver, holdsRemix);
        await press(driver, 'Stop|');
        await hear(card, driver, isSilent);

        await press(driver, 'Record|');
        await hear(card, driver, holdsRemix);
        const blockedFrom = card.frames();
        await driver.run('(() => { for (const end = Date.now() + 2000; Date.now() < end; ); })()');
        expect(
          holdsRemix(card.between(blockedFrom + 48_000, blockedFrom + 57_600)),
          'sound under a blocked page',
        ).toBe(true);
        await press(driver, 'Stop|');
        if (forgets) await expectText(driver, 'This private window forgets your recordings');
        await press(driver, 'Save|');
        await expect
          .poll(async () => Object.values(await storedTexts({ evaluate: driver.run })).join())
          .toContain('"saved"');
        await hear(card, driver, isSilent);

        // A frame begins again at the Library, and a page of its own where it was.
        await driver.open(url.endsWith('.html') ? url : await driver.run('location.href'));
        if (url.endsWith('.html')) await press(driver, 'My Remixes');
        await press(driver, 'Play ');
        await hear(card, driver, holdsRemix);
        await hear(card, driver, isSilent);
        expect(await driver.run('document.body.innerText')).not.toMatch(/storage|private window/);
        expect(places.missed).toEqual([]);
      });
    }
  });
}
