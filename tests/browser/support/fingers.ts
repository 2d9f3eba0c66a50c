import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A point halfway down an element, and this share of the way across it. */
export async function pointOn(element: Locator, across = 0.5): Promise<Point> {
  await secondTapGuardGone(element.page());
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width * across, y: y + height / 2 };
}

/** Locators wait for this by themselves. Input at a bare point must ask. */
export const secondTapGuardGone = (page: Page) =>
  page.getByTestId('second-tap guard').first().waitFor({ state: 'detached' });

/** Real touch input. Each call of the result puts one more finger down. */
export async function fingersOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  const down = new Set<Point & { id: number }>();

  return async function putDown(at: Point) {
    // A touch screen uses its ids again. With ever new ones, Chromium's table of touches fills and the page crashes.
    let id = 0;
    while ([...down].some((other) => other.id === id)) id++;
    const finger = { ...at, id };
    down.add(finger);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [...down] });
    return {
      async slideTo(to: Point, steps = 10) {
        for (let left = steps; left > 0; left--) {
          finger.x += (to.x - finger.x) / left;
          finger.y += (to.y - finger.y) / left;
          await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [...down] });
        }
      },
      async lift() {
        down.delete(finger);
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [finger] });
      },
    };
  };
}
