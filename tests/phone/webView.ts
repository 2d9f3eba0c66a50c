// Chromium in place of a phone's web view: it opens the exported page from a file, and speaks Expo's DOM bridge.
import { readFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import { DOM_READY, getInjectEventScript, NATIVE_ACTION, NATIVE_ACTION_RESULT } from 'expo/src/dom/injection';
import type { Job } from '@/services/export/job';
import { bridgeTo } from '@/services/export/phone/bridge';
import { memoryPort } from '@/services/export/testing/memoryPort';
import { launchOptions } from '../browser/support/chromium';

/** Runs one job, whose assets are paths. Gives its file, and the longest message that crossed the bridge. */
export async function exportInWebView(pageFile: string, job: Job, sound: Uint8Array) {
  const { port, written } = memoryPort(sound, async (path) => new Uint8Array(await readFile(path as string)));
  const browser = await chromium.launch(launchOptions());
  let longestMessage = 0;
  try {
    const page = await browser.newPage({ offline: true, viewport: { width: 1, height: 1 } });
    await new Promise<void>((resolve, reject) => {
      const actions = {
        ...bridgeTo(port),
        onEnd: (failure) => (failure === null ? resolve() : reject(new Error(failure))),
      };
      const initialProps = { names: Object.keys(actions), props: { job } };
      async function inject(detail) {
        const script = getInjectEventScript(detail);
        longestMessage = Math.max(longestMessage, script.length);
        await page.evaluate(script);
      }
      async function onMessage(text: string) {
        longestMessage = Math.max(longestMessage, text.length);
        const { type, data } = JSON.parse(text);
        // As Expo does, which must not start the job twice.
        if (type === DOM_READY) await inject({ type: '$$props', data: initialProps });
        if (type !== NATIVE_ACTION) return;
        const { uid, actionId, args } = data;
        await inject({
          type: NATIVE_ACTION_RESULT,
          data: { uid, actionId, result: await actions[actionId](...args) },
        });
      }
      async function open() {
        page.on('pageerror', reject);
        await page.exposeFunction('postToApp', (text: string) => void onMessage(text).catch(reject));
        const injected = JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps });
        await page.addInitScript(`window.ReactNativeWebView = {
          postMessage: (text) => void postToApp(text),
          injectedObjectJson: () => ${JSON.stringify(injected)},
        }`);
        await page.goto(pathToFileURL(pageFile).href);
      }
      open().catch(reject);
    });
    return { file: written(), longestMessage };
  } finally {
    await browser.close();
  }
}
