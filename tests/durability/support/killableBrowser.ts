import { chromium } from '@playwright/test';
import { launchOptions, PHONE } from '../../browser/support/chromium';

/** A real browser on a real profile folder, which outlives it. */
export async function launchOnProfile(profileDir: string, baseURL: string, extraArgs: string[] = []) {
  const { executablePath, args } = launchOptions();
  const context = await chromium.launchPersistentContext(profileDir, {
    ...PHONE,
    executablePath,
    args: [...args, ...extraArgs],
    baseURL,
    bypassCSP: true,
    serviceWorkers: 'block',
  });
  const cdp = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await cdp.send('SystemInfo.getProcessInfo');
  const { id: browserPid } = processInfo.find(({ type }) => type === 'browser')!;
  const closed = new Promise((resolve) => context.once('close', resolve));

  return {
    context,
    page: context.pages()[0],
    /** Ends all of its processes at once, with no chance to write anything. Playwright gives them a group of their own. */
    async kill(): Promise<void> {
      process.kill(-browserPid, 'SIGKILL');
      await closed;
    },
  };
}
