import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: 'Library' | 'Studio' | 'My Remixes' | 'Contest') =>
  page.getByRole('tab', { name, exact: true }).click();

export async function openTrack(page: Page, title: string): Promise<void> {
  await openTab(page, 'Library');
  await page.getByRole('button', { name: `${title},` }).click();
}

/** From any tab, adds a track's loops by name, and ends in the Studio. */
export async function addLoops(page: Page, title: string, names: string[]): Promise<void> {
  await openTrack(page, title);
  for (const name of names) await button(page, `Add to remix: ${name}`).click();
  await button(page, 'Open Studio').click();
}

export async function play(page: Page): Promise<void> {
  await button(page, 'Play').click();
  await expect(button(page, 'Stop')).toBeVisible();
}

/** From Recording Review. */
export async function saveTake(page: Page, title: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await button(page, 'Save').click();
  await expect(button(page, `Options for ${title}`)).toBeVisible();
}
