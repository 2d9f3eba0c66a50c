import { expect, type Page } from '@playwright/test';
import { button } from './steps';

export const review = (page: Page) => page.getByRole('heading', { name: 'Review your recording' });
export const titleField = (page: Page) => page.getByRole('textbox', { name: 'Title' });
export const notice = (page: Page, words: string | RegExp) => page.getByText(words).last();

/** From the Studio. Resolves once the Record key shows this much time or more, and leaves the take running. */
export async function recordFor(page: Page, seconds: number): Promise<void> {
  await button(page, 'Record').click();
  await expect
    .poll(() => recordedSeconds(page), { timeout: 0, intervals: [100] })
    .toBeGreaterThanOrEqual(seconds);
}

export async function recordedSeconds(page: Page): Promise<number> {
  const [minutes, seconds] = (await button(page, 'Finish recording').innerText()).split(':').map(Number);
  return minutes * 60 + seconds;
}

/** From the Studio to Review. */
export async function makeTake(page: Page, seconds = 1): Promise<void> {
  await recordFor(page, seconds);
  await button(page, 'Stop').click();
  await expect(review(page)).toBeVisible();
}

/** Call it before the page opens. The element that plays takes is then `takePlayer` in the page. */
export const watchPlayer = (page: Page) =>
  page.addInitScript(`{
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      this.beganAt = undefined;
      this.onplaying = () => (this.beganAt ??= this.currentTime);
      return play.call((window.takePlayer = this));
    };
  }`);

/** Waits until a take of known length has begun to sound within a second after this place, and has played on. */
export async function hearTake(page: Page, fromS = 0): Promise<void> {
  const playedOn = `{
    const { beganAt, currentTime, duration } = window.takePlayer ?? {};
    Math.floor(beganAt - ${fromS} + 0.05) === 0 && currentTime > beganAt + 0.2 && duration < Infinity;
  }`;
  await expect.poll(() => page.evaluate(playedOn), { intervals: [50] }).toBe(true);
}
