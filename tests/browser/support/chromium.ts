import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };

function findChromium(): string {
  const folders = process.env.PATH!.split(delimiter);
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));
  if (!found) throw new Error('Chromium was not found. Install it, or set CHROMIUM to its path.');
  return found;
}

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});
