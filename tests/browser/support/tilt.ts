import type { Page } from '@playwright/test';

/** Gives the page an orientation sensor, lying flat. Call it before the page opens. */
export async function tiltSensorOf(page: Page) {
  const session = await page.context().newCDPSession(page);
  /** In degrees: `forward` tips the top edge away, and `right` the right edge down. */
  const tilt = ({ forward = 0, right = 0 }) =>
    session.send('DeviceOrientation.setDeviceOrientationOverride', {
      alpha: 0,
      beta: -forward,
      gamma: right,
    });
  await tilt({});
  return tilt;
}
