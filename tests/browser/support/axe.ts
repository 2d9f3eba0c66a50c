import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const RULES = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];

/** Spinners never end, so they are not waited for. */
export const sheetsHaveFadedIn = (page: Page) =>
  page.waitForFunction(() =>
    document.getAnimations().every(({ effect }) => effect!.getTiming().iterations === Infinity),
  );

/** Soft, so that one run lists every screen's faults. */
export async function expectAccessible(page: Page, screen: string): Promise<void> {
  await sheetsHaveFadedIn(page);
  const { violations } = await new AxeBuilder({ page }).withTags(RULES).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(serious, screen).toEqual([]);
}
