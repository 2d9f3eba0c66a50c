import { resolve } from 'node:path';
import { renderUnicodeCompact } from 'uqr';
import { publisher } from '@/config/publisher';
import { readPack } from '../../packs/readPack';
import { createLog, logStrayOutput } from '../../server/log';
import { readSettings, servesApp, type Settings } from '../../server/settings';
import type { AppFolders } from '../../server/site/appFiles';
import type { RunningServer } from '../../server/startServer';
import { DEMO_PACK_DIR, requireWebApp, WEB_APP_DIR } from '../packagePaths';

async function servePhone(settings: Settings, folders: AppFolders): Promise<RunningServer> {
  const { startPhoneTrial } = await import('../../server/startPhoneTrial');
  const server = await startPhoneTrial(settings, folders);
  console.log(
    [
      renderUnicodeCompact(server.url, { border: 2 }),
      `${publisher.appName} is at ${server.url}`,
      'Scan the code with a phone on the same network. Its browser warns of a certificate that this',
      'machine made: choose to continue. Anyone on this network can play the app and its loops.',
    ].join('\n'),
  );
  return server;
}

export async function serve(options: { pack?: string; phone?: boolean }): Promise<void> {
  const settings = readSettings(process.env);
  const folders = { webDir: WEB_APP_DIR, packDir: resolve(options.pack ?? DEMO_PACK_DIR) };
  if (options.phone || servesApp(settings)) requireWebApp();
  const pack = await readPack(folders.packDir);

  let server: RunningServer;
  if (options.phone) {
    server = await servePhone(settings, folders);
  } else {
    const { startServer } = await import('../../server/startServer');
    const log = createLog(settings);
    logStrayOutput(log);
    server = await startServer({ settings, ...folders });
    // A public server's output is all log, which a service manager reads as one stream.
    if (!settings.PUBLIC_URL) console.log(`${publisher.appName} is at ${server.url}`);
    else if (!options.pack)
      log.warn(`uploads are credited to ${pack.artist}: for your own artist, pass --pack`);
  }

  // npm and tsx pass on a signal that the terminal has already sent, so a second one must do no harm.
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.stop();
}
