import { expect, type Page } from '@playwright/test';
import { seedBrowser } from '../../durability/support/browserStore';

export const pad = (page: Page, name: string) => page.getByTestId('pad').and(page.getByLabel(`${name},`));

export const expectPad = (page: Page, name: string, state: string) =>
  expect(pad(page, name)).toHaveAccessibleName(new RegExp(`, ${state}$`));

export const showView = (page: Page, name: 'Pads' | 'Arrange') =>
  page.getByRole('radio', { name, exact: true }).click();

/** Opens the Studio on a stored remix with these loops on pads, lane by lane. A bare name is one of Steady's. */
export async function openPadsWith(page: Page, lanes: string[][], fields = {}) {
  const pads = lanes.flatMap((names, lane) =>
    names.map((name) => ({ loopId: name.includes('/') ? name : `steady/${name}`, lane })),
  );
  const remix = { version: 2, id: 'given', title: 'Given', bpm: 120, pads, ...fields };
  await seedBrowser(page, {
    records: {
      'remix/given': JSON.stringify(remix),
      'openRemix/last': JSON.stringify({ version: 1, remixId: 'given' }),
    },
  });
  await page.goto('/studio');
  await showView(page, 'Pads');
  await expect(page.getByTestId('pad')).toHaveCount(pads.length);
}
