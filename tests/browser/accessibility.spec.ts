import type { Locator, Page } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { dockTab, showEffects, toggle } from './support/deck';
import { closeSheet, key, launchWith, sheet, signUpInSettings, test } from './support/online';
import { button, openTab } from './support/steps';
import { makeTake } from './support/takes';
import { expect } from './support/test';
import { tiltSensorOf } from './support/tilt';

async function checkSheet(opener: Locator, screen: string): Promise<void> {
  const page = opener.page();
  await opener.click();
  await expect(sheet(page)).toBeVisible();
  await expectAccessible(page, screen);
  await closeSheet(page);
}

const named = (page: Page, name: RegExp) => page.getByRole('button', { name }).first();

test('axe finds nothing serious from the Library to Recording Review', async ({ page }) => {
  await tiltSensorOf(page);
  await page.goto('/studio');
  await expect(button(page, 'New remix')).toBeVisible();
  await expectAccessible(page, 'Studio with no remix');
  await button(page, 'New remix').click();
  await expectAccessible(page, 'Studio with empty lanes');

  await openTab(page, 'Library');
  await expectAccessible(page, 'Library');
  await named(page, /BPM/).click();
  await expect(button(page, 'Remix this track')).toBeVisible();
  await expectAccessible(page, 'Track Detail');
  await button(page, 'Remix this track').click();

  await checkSheet(button(page, 'Add loops'), 'Add loops');
  await button(page, 'Mixer').click();
  await expectAccessible(page, 'Mixer');
  await button(page, 'Close').click();
  await checkSheet(named(page, /^Rename /), 'Rename');
  await checkSheet(named(page, /^Tempo,/), 'Tempo');
  await checkSheet(named(page, /^Key,/), 'Key');
  await page.getByTestId('clip').first().focus();
  await expectAccessible(page, 'Studio with a clip selected');
  await checkSheet(named(page, /^Edit /), 'Clip');
  await page.getByTestId('section').first().focus();
  await checkSheet(named(page, /^Edit /), 'Section');
  await button(page, 'Deselect').click();
  await page.keyboard.press('Escape');

  await expectAccessible(page, 'Studio with the XY pad');
  await showEffects(page);
  await dockTab(page, 'Motion').click();
  await toggle(page, 'Motion').click();
  await expectAccessible(page, 'Studio');
  const phone = page.viewportSize()!;
  await page.setViewportSize({ width: 1600, height: 800 });
  await expect(toggle(page, 'High filter')).toBeVisible();
  await expectAccessible(page, 'Studio with every effect');
  await page.setViewportSize(phone);

  await makeTake(page);
  await expectAccessible(page, 'Recording Review');
  await button(page, 'Discard').click();
  await expect(button(page, 'Discard recording')).toBeVisible();
  await expectAccessible(page, 'Discarding a take');
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await named(page, /^Options for .* remix$/).click();
  await expectAccessible(page, 'My Remixes');
});

test('axe finds nothing serious in Settings, sharing and the contest', async ({ page }) => {
  await page.goto('/remixes');
  await expect(page.getByText('No remixes yet')).toBeVisible();
  await expectAccessible(page, 'My Remixes with nothing in it');

  await launchWith(page, [{ title: 'Take', seconds: 1 }]);
  await button(page, 'Settings').click();
  await expect(button(page, 'Back')).toBeVisible();
  await expectAccessible(page, 'Settings');
  await button(page, 'Back').click();
  await checkSheet(button(page, 'Share'), 'Share');
  await checkSheet(button(page, 'Upload'), 'Upload, signed out');
  await signUpInSettings(page);
  await checkSheet(button(page, 'Upload'), 'Upload');

  await openTab(page, 'Contest');
  await expect(button(page, 'Enter')).toBeEnabled();
  await expectAccessible(page, 'Contest');
  await checkSheet(button(page, 'Official rules'), 'Official rules');
  await button(page, 'Enter').click();
  await expect(button(page, 'Choose Take')).toBeVisible();
  await expectAccessible(page, 'Choosing a recording');
  await button(page, 'Choose Take').click();
  await sheet(page).getByRole('checkbox').first().click();
  await expectAccessible(page, 'Entry form');
  await key(sheet(page), 'Submit').click();
  await expect(key(sheet(page), 'Done')).toBeVisible();
  await expectAccessible(page, 'Entry status');
});
