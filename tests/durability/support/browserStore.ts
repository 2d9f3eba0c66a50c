// Reads and writes a browser's stored data behind the app's back.
import type { Page } from '@playwright/test';
import type { Stored } from './samples';

// Given as text, so that no compiler's helpers get into what runs in the page.
const withStore = (mode: string, work: string) => `new Promise((resolve, reject) => {
  const opening = indexedDB.open('music-remix', 1);
  opening.onupgradeneeded = () => opening.result.createObjectStore('records');
  opening.onerror = () => reject(opening.error);
  opening.onsuccess = () => {
    const transaction = opening.result.transaction('records', '${mode}');
    const store = transaction.objectStore('records');
    const answer = (() => { ${work} })();
    transaction.onabort = () => reject(transaction.error);
    transaction.oncomplete = () => { opening.result.close(); resolve(answer?.()); };
  };
})`;

/** A page of the app's origin on which the app does not run. */
const stepOutOfApp = (page: Page, origin = '') => page.goto(`${origin}/pack/pack.json`);

/** Leaves the page outside the app, so that the next visit starts with this data. */
export async function seedBrowser(
  page: Page,
  { records = {}, files = {} }: Stored,
  origin = '',
): Promise<void> {
  await stepOutOfApp(page, origin);
  const puts = `for (const [key, text] of ${JSON.stringify(Object.entries(records))}) store.put(text, key);`;
  await page.evaluate(withStore('readwrite', puts));
  for (const [path, bytes] of Object.entries(files)) {
    await page.evaluate(
      async ([name, base64]) => {
        const takes = await (
          await navigator.storage.getDirectory()
        ).getDirectoryHandle('takes', { create: true });
        const writer = await (await takes.getFileHandle(name, { create: true })).createWritable();
        await writer.write(Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)));
        await writer.close();
      },
      [path.replace('takes/', ''), Buffer.from(bytes).toString('base64')],
    );
  }
}

export const storedTexts = (page: Page): Promise<Record<string, string>> =>
  page.evaluate(
    withStore(
      'readonly',
      `const keys = store.getAllKeys(), texts = store.getAll();
       return () => Object.fromEntries(keys.result.map((key, index) => [key, texts.result[index]]));`,
    ),
  );

export const storedOfKind = async (page: Page, kind: string) =>
  Object.entries(await storedTexts(page))
    .filter(([key]) => key.startsWith(`${kind}/`))
    .map(([, text]) => JSON.parse(text));

export const storedFileNames = (page: Page): Promise<string[]> =>
  page.evaluate(async () => {
    const takes = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('takes', { create: true });
    return (await Array.fromAsync(takes.keys())).sort();
  });

export async function storedFile(page: Page, path: string): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    async (name) => {
      const takes = await (await navigator.storage.getDirectory()).getDirectoryHandle('takes');
      const reader = new FileReader();
      reader.readAsDataURL(await (await takes.getFileHandle(name)).getFile());
      await new Promise((resolve) => reader.addEventListener('loadend', resolve));
      return reader.result as string;
    },
    path.replace('takes/', ''),
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}
