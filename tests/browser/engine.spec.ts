import { levelAt } from './support/measure';
import { addLoops, button, openTab, play } from './support/steps';
import { expect, soundTest } from './support/test';

soundTest(
  'Play says when the planner did not load, and a new buffer size keeps the remix',
  async ({ page, sound }) => {
    const hearsTone = () =>
      expect.poll(async () => levelAt(await sound.listen(0.2), 440)).toBeGreaterThan(0.2);
    const callbackSeconds = () => page.evaluate<number>('engineNode.context.baseLatency');
    await page.route('**/workers/planner.js', (route) => route.abort());
    await page.goto('/');
    await addLoops(page, 'Steady', ['Tone']);

    await button(page, 'Play').click();
    await expect(page.getByText(/Part of the app did not load/)).toBeVisible();
    await page.unrouteAll();
    await play(page);
    await hearsTone();

    const before = await callbackSeconds();
    await button(page, 'Stop').click();
    await expect.poll(() => page.evaluate('engineNode.context.state')).toBe('suspended');
    await openTab(page, 'My Remixes');
    await button(page, 'Settings').click();
    await page.getByRole('combobox', { name: 'Audio buffer size' }).selectOption('171');
    await button(page, 'Back').click();
    await openTab(page, 'Studio');
    await play(page);
    await hearsTone();
    expect(await callbackSeconds()).toBeGreaterThan(before);
  },
);
