import { join } from 'node:path';
import type { DestinationStream, Logger } from 'pino';
import { createAuth } from './accounts/createAuth';
import { createMailer } from './accounts/mail';
import { readSecret } from './accounts/secret';
import type { AudioStore } from './audio/AudioStore';
import { openFolderStore } from './audio/folderStore';
import type { Backend } from './Backend';
import { settleDemoContest } from './contests/demoContest';
import { createApp } from './createApp';
import { openDatabase } from './database/openDatabase';
import { startHousekeeping } from './housekeeping';
import { listen } from './http/listen';
import { createLog } from './log';
import { originsOf, rememberPort } from './origins';
import { DEFAULT_PORT, type Settings } from './settings';
import type { AppFolders } from './site/appFiles';
import { followPack } from './site/packFiles';

interface ServerOptions extends AppFolders {
  settings: Settings;
  now?: () => Date;
  logStream?: DestinationStream;
}

export interface RunningServer {
  /** Where people reach it. */
  url: string;
  port: number;
  stop(): Promise<void>;
}

async function openStore(settings: Settings, log: Logger): Promise<AudioStore> {
  // The S3 library is slow to load, and most runs do not need it.
  const store = settings.S3_BUCKET
    ? (await import('./audio/bucketStore')).openBucketStore(settings)
    : await openFolderStore(join(settings.DATA_DIR, 'audio'));
  await store.check().catch((cause) => {
    // What is stored can still be heard, and deleted to make room.
    if (cause.code === 'ENOSPC') return log.error('the disk is full, so uploads fail');
    const remedy = settings.S3_BUCKET
      ? 'Check the S3 settings, and that the bucket exists'
      : 'Check DATA_DIR';
    throw new Error(`Audio cannot be stored (${cause.code ?? cause.name}). ${remedy}.`, { cause });
  });
  return store;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, packDir, webDir, now = () => new Date() } = options;
  const { PUBLIC_URL, HOST: host = '127.0.0.1', PORT: port = DEFAULT_PORT } = settings;
  if (!PUBLIC_URL && host !== '127.0.0.1') {
    throw new Error(
      'HOST needs PUBLIC_URL: without it the server is for this machine alone. To try the app on a phone, use --phone.',
    );
  }

  const log = createLog(settings, options.logStream);
  const readPack = await followPack(packDir);
  const store = await openStore(settings, log);
  const db = await openDatabase(settings, log);
  try {
    const secret = await readSecret(settings);
    if (!PUBLIC_URL) await settleDemoContest(db, now());
    const mailer = createMailer(settings, log);
    // A failure is only logged: those who are signed in can still enter while the mail is down.
    await mailer?.check();
    const listener = await listen({ host, port });
    const origins = originsOf(settings, listener.port);
    const auth = createAuth({ settings, origins, db, secret, log });
    const backend: Backend = { settings, origins, db, store, auth, mailer, readPack, packDir, log, now };
    listener.serve(createApp(backend, webDir));
    const stopHousekeeping = startHousekeeping(backend);
    await rememberPort(settings, listener.port);
    log.info({ url: origins[0], host, port: listener.port }, 'listening');

    return {
      url: origins[0],
      port: listener.port,
      async stop() {
        await listener.close();
        await stopHousekeeping();
        await db.destroy();
        log.info('stopped');
      },
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
