// No one library drives all three browsers, so each gives the same four calls.
import { once } from 'node:events';
import { chromium, expect } from '@playwright/test';
import puppeteer from 'puppeteer-core';
import { freePorts } from '../../../server/testing/freePorts';
import { launchOptions, PHONE } from '../../browser/support/chromium';
import { startProgram } from './programs';

/** `run` and `click` act on the app, which is in the page's frame if it has one. */
export interface Driver {
  open(url: string): Promise<void>;
  run<Result>(expression: string): Promise<Result>;
  click(selector: string): Promise<void>;
  quit(): Promise<void>;
}

type Env = Record<string, string>;

/** Playwright's pages and Puppeteer's agree on this much. */
const driverOf = (page, browser): Driver => ({
  open: async (url) => void (await page.goto(url)),
  run: (expression) => page.frames().at(-1).evaluate(expression),
  click: (selector) => page.frames().at(-1).click(selector),
  quit: () => browser.close(),
});

export async function openChromium(env: Env): Promise<Driver> {
  const { executablePath, args } = launchOptions();
  // Playwright would turn off the partitioning of storage, and with it all storage in a frame.
  const browser = await chromium.launch({
    executablePath,
    args: [...args, '--disable-features='],
    env,
    ignoreDefaultArgs: ['--mute-audio'],
  });
  return driverOf(await browser.newPage({ ...PHONE, serviceWorkers: 'allow' }), browser);
}

export async function openFirefox(env: Env, { isPrivate = false } = {}): Promise<Driver> {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: process.env.FIREFOX ?? '/usr/bin/firefox-esr',
    defaultViewport: PHONE.viewport,
    extraPrefsFirefox: { 'browser.privatebrowsing.autostart': isPrivate },
    env,
  });
  return driverOf((await browser.pages())[0], browser);
}

/** A session of WebKit's WebDriver is always a private window. */
export async function openWebKit(env: Env): Promise<Driver> {
  const screen = await startProgram('Xvfb', [
    '-displayfd',
    '1',
    '-screen',
    '0',
    '1280x1200x24',
    '-nolisten',
    'tcp',
  ]);
  const DISPLAY = `:${String((await once(screen.output, 'data'))[0]).trim()}`;
  const [port] = await freePorts(1);
  const webDriver = await startProgram('WebKitWebDriver', ['--host=127.0.0.1', `--port=${port}`], {
    env: { ...env, DISPLAY },
  });
  let address = `http://127.0.0.1:${port}`;

  async function post(path: string, body: object) {
    const response = await fetch(address + path, { method: 'POST', body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`WebKit answered ${path} with ${value.error}: ${value.message}`);
    return value;
  }
  const run = (expression: string) =>
    post('/execute/async', { script: `Promise.resolve(${expression}).then(arguments[0])`, args: [] });

  await expect(() => fetch(`${address}/status`)).toPass();
  const { sessionId } = await post('/session', { capabilities: {} });
  address += `/session/${sessionId}`;
  await post('/window/rect', { width: 500, height: 950 });

  return {
    async open(url) {
      await post('/url', { url });
      if (await run('frames.length')) await post('/frame', { id: 0 });
    },
    run,
    async click(value) {
      const [element] = Object.values(await post('/element', { using: 'css selector', value }));
      await post(`/element/${element}/click`, {});
    },
    async quit() {
      await fetch(address, { method: 'DELETE' });
      await webDriver.stop();
      await screen.stop();
    },
  };
}
