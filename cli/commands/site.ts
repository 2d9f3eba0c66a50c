import { printable } from '../../packs/builder/wording';
import { DEMO_PACK_DIR, requireWebApp, WEB_APP_DIR } from '../packagePaths';
import { writeSite } from '../site/writeSite';

export async function site(options: { pack?: string; out: string }): Promise<void> {
  requireWebApp();
  const { artist } = await writeSite({
    webDir: WEB_APP_DIR,
    packDir: options.pack ?? DEMO_PACK_DIR,
    outDir: options.out,
  });
  console.log(printable(`The app, with the loops of ${artist}, is in ${options.out}.`));
  console.log('Put it on any HTTPS host, in any folder. Contests and listen links need `music-remix serve`.');
}
